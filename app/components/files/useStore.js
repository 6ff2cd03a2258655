import { useEffect, useSyncExternalStore } from 'react';

const EMPTY = { subscribe: () => () => {}, get: () => null };

/** The value of a store, or null if there is no store. */
export const useStore = (store = EMPTY) => useSyncExternalStore(store.subscribe, store.get);

/** The `{ uri, progress, error }` of a file's copy, which loads while this component is shown. */
export function useShownCopy(copy) {
  useEffect(() => copy?.show(), [copy]);
  return useStore(copy);
}
