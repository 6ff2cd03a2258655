import AsyncStorage from '@react-native-async-storage/async-storage';

// One line of writes for the whole app, so that a wipe always lands after what came before it.
let lastWrite = Promise.resolve();

function inTurn(write) {
  const result = lastWrite.then(write);
  lastWrite = result.catch(() => {});
  return result;
}

const keysUnder = async (prefix) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

function area(prefix, signal) {
  const write = async (action) => (signal.aborted ? undefined : inTurn(action));
  return {
    /** A value that is absent or damaged reads as undefined. */
    get: (key) =>
      lastWrite
        .then(() => AsyncStorage.getItem(prefix + key))
        .then((text) => JSON.parse(text) ?? undefined)
        .catch(() => undefined),
    set(key, value) {
      const text = JSON.stringify(value);
      return write(() => AsyncStorage.setItem(prefix + key, text));
    },
    remove: (key) => write(() => AsyncStorage.removeItem(prefix + key)),
    keys: (start) =>
      lastWrite
        .then(() => keysUnder(prefix + start))
        .then((keys) => keys.map((key) => key.slice(prefix.length))),
  };
}

/**
 * A user's saved values: their `own` (outbox, drafts), which nothing else has, and the `cache`,
 * which the server can replace. Once `signal` aborts, writes do nothing.
 */
export const createStorage = (userId, signal) => ({
  own: area(`${userId}/own/`, signal),
  cache: area(`${userId}/cache/`, signal),
});

export const wipeStorage = (userId, { keepOwn } = {}) =>
  inTurn(async () => {
    const keys = await keysUnder(keepOwn ? `${userId}/cache/` : `${userId}/`);
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  });
