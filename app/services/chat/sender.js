import { EVENTS, isRetryable, SEND_DEADLINE } from '@freelancer-client-work/rules';
import { createTimer, RETRY_PAUSE } from './timing.js';

const TIMED_OUT = { code: 'timeout', message: 'Not sent. Check your connection and try again.' };
// These may pass by themselves. A 401 ends the session, and the outbox waits for the next one.
const WORTH_WAITING = ['unreachable', 'unavailable', 'server_error', 'unauthorized', 'cancelled'];

const needsUpload = (item) => item.file !== null && !item.uploaded;

const waitsFor = (item, uploading) =>
  item.file &&
  item.conversationId === uploading?.conversationId &&
  (needsUpload(item) || item.order >= uploading.order);

/** Sends the outbox: one message at a time in each conversation, so none can pass another. */
export function createSender(env, { outbox, uploads, onSent, onRefused }) {
  const { socket, clock } = env;
  const deadline = createTimer(env);
  // By id, the attempt that an item is waiting on: an ack, or the pause after a failure.
  const attempts = new Map();
  const uploadedAgain = new Set();

  const sending = () => outbox.all().filter((item) => !item.failure);

  function fail(id, { code, message }, retryable = isRetryable(code)) {
    attempts.delete(id);
    outbox.update(id, { failure: { code, message, retryable } });
  }

  function begin(id) {
    const attempt = {};
    attempts.set(id, attempt);
    return () => {
      if (attempts.get(id) === attempt) attempts.delete(id);
      pump();
    };
  }

  function setBack(item, error) {
    if (WORTH_WAITING.includes(error.code)) createTimer(env).set(RETRY_PAUSE, begin(item.id));
    else fail(item.id, error);
  }

  function refused(item, error) {
    if (error.code !== 'attachment_missing') {
      setBack(item, error);
      return onRefused(item.conversationId);
    }
    // The server sweeps a file that waited too long for its message.
    const again = !uploadedAgain.has(item.id);
    uploadedAgain.add(item.id);
    if (!again) fail(item.id, error, true);
    outbox.update(item.id, { uploaded: false });
  }

  async function emit(item) {
    const { id, conversationId, body, file, replyTo } = item;
    const end = begin(id);
    const payload = { id, conversationId, body, attachmentId: file?.id, replyToId: replyTo?.id };
    // It rejects when the link drops, and the item then waits for the next connection.
    const ack = await socket.emitWithAck(EVENTS.messageSend, payload).catch(() => null);
    if (env.signal.aborted) return;
    if (ack?.ok) onSent(ack.message);
    else if (ack) refused(item, ack.error);
    end();
  }

  async function upload(item) {
    const end = begin(item.id);
    const outcome = await uploads.upload(item);
    if (env.signal.aborted) return;
    // Unless the link or the server failed, its time does not count against the files that waited.
    if (!isRetryable(outcome?.error?.code)) {
      const waited = sending().filter((other) => waitsFor(other, item));
      for (const { id } of waited) outbox.update(id, { queuedAt: clock.now() });
    }
    if (outcome?.error) setBack(item, outcome.error);
    else if (outcome) outbox.update(item.id, { uploaded: true });
    end();
  }

  /** Age is read from the clock each time, since timers stop while the app is behind. */
  function failOverdue() {
    let soonest = Infinity;
    for (const item of sending()) {
      if (waitsFor(item, uploads.activeIn(item.conversationId))) continue;
      const left = SEND_DEADLINE - Math.abs(clock.now() - item.queuedAt);
      if (left <= 0) fail(item.id, TIMED_OUT);
      else soonest = Math.min(soonest, left);
    }
    if (soonest < Infinity) deadline.set(soonest, pump);
    else deadline.clear();
  }

  function advance(conversationId) {
    const queue = sending().filter((item) => item.conversationId === conversationId);
    const toUpload = queue.find(needsUpload);
    const isFree = (item) => item && outbox.isSaved(item) && !attempts.has(item.id);
    if (isFree(toUpload) && !uploads.activeIn(conversationId)) upload(toUpload);
    // Text may overtake an upload. Files keep the order that they were picked in.
    const ready = queue.filter((item) => !waitsFor(item, toUpload));
    if (ready.length > 0 && ready.every(({ id }) => !attempts.has(id)) && isFree(ready[0])) {
      emit(ready[0]);
    }
  }

  let due = false;
  /** Runs once the change that asked for it is complete. */
  async function pump() {
    if (due) return;
    due = true;
    await null;
    due = false;
    if (env.signal.aborted) return;
    uploads.cancelUnless(({ id }) => outbox.get(id));
    failOverdue();
    if (socket.connected) new Set(sending().map((item) => item.conversationId)).forEach(advance);
  }

  return {
    pump,
    retry(ids) {
      for (const id of ids.filter((id) => outbox.get(id)?.failure?.retryable)) {
        uploadedAgain.delete(id);
        outbox.update(id, { failure: null, queuedAt: clock.now() });
      }
    },
  };
}
