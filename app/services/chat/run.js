// A run is a list of a conversation's entries whose numbers follow one another with no gap.
import { quoteOf } from '@freelancer-client-work/rules';

export const firstSeq = (run) => run[0]?.seq ?? 1;
export const lastSeq = (run) => run.at(-1)?.seq ?? 0;

export const isMessage = ({ kind }) => kind === 'message';

export const touches = (a, b) => firstSeq(a) <= lastSeq(b) + 1 && firstSeq(b) <= lastSeq(a) + 1;

/** `run`, with what `more` adds at either end. What it already has is left as it is. */
export function extend(run, more) {
  if (!touches(run, more)) return run;
  const older = more.filter(({ seq }) => seq < firstSeq(run));
  const newer = more.filter(({ seq }) => seq > lastSeq(run));
  return older.length + newer.length > 0 ? older.concat(run, newer) : run;
}

/** The ids of the messages that these entries show to be deleted. */
export const deletedBy = (entries) =>
  entries.flatMap(({ id, targetId, deleted }) => targetId ?? (deleted ? id : []));

/** `entry` as the server would give it, now that the messages in the set `deletedIds` are gone. */
export function erase(entry, deletedIds) {
  const { id, deleted, replyTo } = entry;
  if (!deleted && deletedIds.has(id)) {
    const emptied = { body: null, attachmentId: null, attachment: null, replyTo: null };
    return { ...entry, ...emptied, deleted: true };
  }
  if (replyTo && !replyTo.deleted && deletedIds.has(replyTo.id)) {
    return { ...entry, replyTo: quoteOf({ ...replyTo, deleted: true }) };
  }
  return entry;
}
