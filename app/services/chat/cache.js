import { SECOND } from '@freelancer-client-work/rules';
import { lastSeq } from './run.js';
import { createTimer } from './timing.js';

const VERSION = 1;
const PREFIX = 'chat:';
const RUN = 'run:';
const WRITE_AFTER = SECOND / 2;

// Android gives an app 6 MB of this storage in all. These come to about 1 MB of English.
const SAVED_CONVERSATIONS = 20;
const SAVED_ENTRIES = 100;
const SAVED_CHARACTERS = 60_000;

function newestPart(run) {
  const part = run.slice(-SAVED_ENTRIES);
  let size = JSON.stringify(part).length;
  while (size > SAVED_CHARACTERS && part.length > 1) size -= JSON.stringify(part.shift()).length;
  return part;
}

/** What is kept for reading offline. The server has all of it, so a failed write loses nothing. */
export function createCache(env) {
  const storage = env.storage.cache;
  const timer = createTimer(env);
  const unwritten = new Map();
  // The last number in each saved run, from the least recently changed.
  let savedRuns = new Map();

  async function load(name) {
    const stored = await storage.get(PREFIX + name);
    return stored?.version === VERSION ? stored.value : undefined;
  }

  function flush() {
    if (env.signal.aborted) return;
    for (const [name, read] of unwritten) {
      const value = read();
      const key = PREFIX + name;
      (value ? storage.set(key, { version: VERSION, value }) : storage.remove(key)).catch(() => {});
    }
    unwritten.clear();
  }

  /** `read` gives the value when it is time to write, or null to remove it. */
  function save(name, read) {
    if (unwritten.size === 0) timer.set(WRITE_AFTER, flush);
    unwritten.set(name, read);
  }

  function saveRun(id, run) {
    savedRuns.delete(id);
    if (run) savedRuns.set(id, lastSeq(run));
    save(RUN + id, () => run && newestPart(run));
    save('runs', () => [...savedRuns]);
    if (savedRuns.size > SAVED_CONVERSATIONS) saveRun([...savedRuns.keys()][0], null);
  }

  return {
    load,
    save,
    flush,
    saveRun,
    savedRuns: () => [...savedRuns],
    loadRun: async (id) => savedRuns.has(id) && load(RUN + id),

    async start() {
      const [index, keys] = await Promise.all([load('runs'), storage.keys(PREFIX + RUN)]);
      savedRuns = new Map(index);
      // An app killed between two writes leaves a run that the index does not name.
      for (const id of keys.map((key) => key.slice((PREFIX + RUN).length))) {
        if (!savedRuns.has(id)) saveRun(id, null);
      }
    },
  };
}
