import { EVENTS } from '@freelancer-client-work/rules';
import { closedReason, findConversation, sidesOf } from './sides.js';

export async function tellTyping(ctx, user, { conversationId }) {
  const conversation = await findConversation(ctx, user, conversationId);
  if (closedReason(conversation, user)) return;
  const peerId = conversation[sidesOf(user).theirs.id];
  ctx.publisher.emit([peerId], EVENTS.typing, { conversationId, userId: user.id });
}
