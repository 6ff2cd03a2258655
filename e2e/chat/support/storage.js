/** The app's storage over the Map `disk`. Writes land in order, and none lands after `signal`. */
export function createStorage(disk, gates, signal) {
  let lastWrite = Promise.resolve();

  function write(key, action) {
    const result = lastWrite.then(async () => {
      if (signal.aborted) return new Promise(() => {});
      const through = await gates.pass('write', key);
      // A killed app hears nothing more.
      if (signal.aborted) return new Promise(() => {});
      if (!through) throw new Error('The disk is full.');
      action();
    });
    lastWrite = result.catch(() => {});
    return result;
  }

  const area = (name) => ({
    get: (key) => lastWrite.then(() => JSON.parse(disk.get(name + key) ?? null) ?? undefined),
    set(key, value) {
      const text = JSON.stringify(value);
      return write(name + key, () => disk.set(name + key, text));
    },
    remove: (key) => write(name + key, () => disk.delete(name + key)),
    keys: async (start) =>
      [...disk.keys()]
        .filter((key) => key.startsWith(name + start))
        .map((key) => key.slice(name.length)),
  });
  return { own: area('own/'), cache: area('cache/') };
}
