import { useSyncExternalStore } from 'react';

const EMPTY = { subscribe: () => () => {}, get: () => null };

/** The value of a store, or null if there is no store. */
export const useStore = (store = EMPTY) => useSyncExternalStore(store.subscribe, store.get);
