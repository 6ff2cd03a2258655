import { messagePreview } from '@freelancer-client-work/rules';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { useSession } from '../context/session';
import { useStagedFiles } from './files';
import { useDraft } from './useDraft';

const textKey = (conversationId) => `chat:${conversationId}`;
const replyKey = (conversationId) => `reply:${conversationId}`;

/** What was typed in a conversation and not sent, or ''. */
export const useDraftText = (conversationId) => useDraft(textKey(conversationId))[0] ?? '';

/** Gives the function that makes the next message an answer to another. */
export function useStartReply(conversationId) {
  const { drafts } = useSession();
  return (message) => {
    const { id, seq, senderId } = message;
    const body = messagePreview(message);
    drafts.set(replyKey(conversationId), { id, seq, senderId, body, deleted: false });
  };
}

/** The message being answered, and the function that lets it go. Deleting it lets it go too. */
function useReply(conversationId, { timeline }) {
  const [reply, , cancel] = useDraft(replyKey(conversationId));
  const deleted = useSyncExternalStore(
    timeline.subscribe,
    () => reply && timeline.get().entries.findLast(({ id }) => id === reply.id)?.deleted,
  );
  useEffect(() => {
    if (deleted) cancel();
  }, [deleted, cancel]);
  return [reply, cancel];
}

/** The next message: its text, files and quote, each saved as it changes. */
export function useComposer(conversationId, { disabled, onSent }) {
  const { chat, drafts } = useSession();
  const thread = chat.thread(conversationId);
  const key = textKey(conversationId);
  const text = useDraftText(conversationId);
  const staged = useStagedFiles(key, { disabled });
  const [reply, cancelReply] = useReply(conversationId, thread);
  const [problem, setProblem] = useState(null);
  const saving = useRef(false);

  const save = (typed) => (typed ? drafts.set(key, typed) : drafts.remove(key));

  function type(typed) {
    save(typed);
    setProblem(null);
    if (typed) thread.noteTyping();
  }

  // The draft goes only once the outbox has it, and what was typed meanwhile stays.
  function clearSent() {
    const typed = drafts.get(key) ?? '';
    save(typed.startsWith(text) ? typed.slice(text.length) : typed);
    staged.handOver();
    cancelReply();
    setProblem(null);
    onSent();
  }

  async function send() {
    if (saving.current) return;
    saving.current = true;
    await thread
      .send({ body: text, files: staged.files, replyTo: reply })
      .then(clearSent, ({ message }) => setProblem(message));
    saving.current = false;
  }

  return { text, type, staged, reply, cancelReply, problem, send };
}
