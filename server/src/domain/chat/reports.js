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

/** For the operator, newest first. */
export const listReports = ({ db }) =>
  db
    .selectFrom('reports')
    .innerJoin('messages', 'messages.id', 'reports.messageId')
    .innerJoin('users as reporter', 'reporter.id', 'reports.reporterId')
    .innerJoin('users as sender', 'sender.id', 'messages.senderId')
    .select([
      'reports.createdAt',
      'reporter.displayName as reporter',
      'reporter.email as reporterEmail',
      'reports.reason',
      'sender.displayName as sender',
      'sender.email as senderEmail',
      'reports.body as message',
      'reports.fileName',
    ])
    .orderBy('reports.n', 'desc')
    .execute();
