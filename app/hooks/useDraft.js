import { useSyncExternalStore } from 'react';
import { useSession } from '../context/session';

/** Gives `[draft, save, discard]`. The draft is undefined when there is none. */
export function useDraft(key) {
  const { drafts } = useSession();
  const draft = useSyncExternalStore(drafts.subscribe, () => drafts.get(key));
  return [draft, (value) => drafts.set(key, value), () => drafts.remove(key)];
}
