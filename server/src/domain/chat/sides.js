import { prepared } from '../../db/prepared.js';
import { notFound } from '../errors.js';

const columnsOf = (role) => ({
  id: `${role}Id`,
  name: `${role}Name`,
  readSeq: `${role}ReadSeq`,
  readAt: `${role}ReadAt`,
  unread: `${role}Unread`,
  blocks: `${role}Blocks`,
});

const client = columnsOf('client');
const freelancer = columnsOf('freelancer');

const SIDES = {
  client: { mine: client, theirs: freelancer },
  freelancer: { mine: freelancer, theirs: client },
};

/** The names of a conversation's columns for this person, `mine`, and for the other, `theirs`. */
export const sidesOf = (user) => SIDES[user.role];

export const membersOf = (conversation) => [conversation.clientId, conversation.freelancerId];

export const isMember = (conversation, user) => conversation?.[sidesOf(user).mine.id] === user.id;

/** Why `user` cannot send here, or null. */
export function closedReason(conversation, user) {
  const { mine, theirs } = sidesOf(user);
  if (conversation.deserted) return 'peer_deleted';
  if (conversation[mine.blocks]) return 'blocked_by_you';
  return conversation[theirs.blocks] ? 'blocked_by_peer' : null;
}

const conversationById = prepared((db, $) =>
  db
    .selectFrom('conversations')
    .selectAll()
    .where('id', '=', $.id)
    .$if($.lock, (query) => query.forNoKeyUpdate()),
);

/** The row of a conversation that `user` is in. */
export async function findConversation(ctx, user, id, { lock } = {}) {
  const [row] = await conversationById(ctx, { id, lock });
  if (!isMember(row, user)) throw notFound('conversation');
  return row;
}
