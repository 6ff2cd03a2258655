import { randomUUID } from 'node:crypto';
import { attachmentsById } from '../attachments/records.js';
import { findMessage } from './messages.js';

/** Reporting a message again keeps the first report. */
export async function reportMessage(ctx, user, messageId, { reason }) {
  const { body, attachmentId } = (await findMessage(ctx, user, messageId)).message;
  const files = await attachmentsById(ctx, attachmentId ? [attachmentId] : []);
  await ctx.db
    .insertInto('reports')
    .values({
      id: randomUUID(),
      reporterId: user.id,
      messageId,
      reason,
      body,
      fileName: files.get(attachmentId)?.fileName,
      createdAt: ctx.clock.now(),
    })
    .onConflict((clash) => clash.columns(['messageId', 'reporterId']).doNothing())
    .execute();
}
