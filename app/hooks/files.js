import { LARGEST_PAGE } from '@freelancer-client-work/rules';
import { useSyncExternalStore } from 'react';
import { useSession } from '../context/session';
import { useList } from './queries';

export { useSingleAttachment } from './useSingleAttachment';
export { useStagedFiles } from './useStagedFiles';

const NO_TIMELINE = { subscribe: () => () => {}, get: () => ({ entries: [] }) };

const hasImage = ({ attachment }) => Boolean(attachment?.width);

/** The messages of a conversation that have a file, newest first. */
export function useConversationFiles(id, options) {
  const { chat } = useSession();
  const fetchPage = ({ cursor }) => chat.thread(id).fetchFiles({ cursor, limit: LARGEST_PAGE });
  return useList('file', fetchPage, { id }, { staleTime: 0, ...options });
}

const hidesImages = ({ entries, hasOlder, hasNewer }) =>
  Boolean(hasOlder || hasNewer) && entries.some(hasImage);

/** The props of a FileHost. In a conversation, its viewer swipes through the other images. */
export function useFileHost(conversationId) {
  const { files, chat } = useSession();
  const timeline = conversationId ? chat.thread(conversationId).timeline : NO_TIMELINE;
  const enabled = useSyncExternalStore(timeline.subscribe, () => hidesImages(timeline.get()));
  const listed = useConversationFiles(conversationId, { enabled }).data?.items;

  function getImages() {
    const { entries } = timeline.get();
    // Where both have a message, the timeline is the one that hears of its deletion.
    const messages = new Map([...(listed ?? []), ...entries].map((entry) => [entry.id, entry]));
    return [...messages.values()]
      .filter(hasImage)
      .sort((a, b) => a.seq - b.seq)
      .map(({ attachment }) => attachment);
  }

  return { files, getImages };
}
