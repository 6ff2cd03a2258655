import { createStore as createPlainStore } from '../../utils/store.js';

/** Whether two values are the same, or are lists or records that hold the same values. */
function alike(a, b) {
  if (a === b) return true;
  if (!(a instanceof Object && b instanceof Object)) return false;
  const keys = Object.keys(a);
  return keys.length === Object.keys(b).length && keys.every((key) => a[key] === b[key]);
}

/** `next`, unless `previous` is alike and can keep its identity. */
export const stable = (previous, next) => (alike(previous, next) ? previous : next);

/** A value for React's `useSyncExternalStore`. Setting one that is alike changes nothing. */
export function createStore(value) {
  const store = createPlainStore(value);
  return {
    ...store,
    set(next) {
      if (!alike(store.get(), next)) store.set(next);
    },
  };
}

/** Gives a function that makes the value for a key when first asked, and keeps it in `made`. */
export function keyed(make) {
  const made = new Map();
  function get(key) {
    if (!made.has(key)) made.set(key, make(key));
    return made.get(key);
  }
  return Object.assign(get, { made });
}
