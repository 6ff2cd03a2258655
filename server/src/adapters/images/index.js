import { MINUTE } from '@freelancer-client-work/rules';
import { Piscina } from 'piscina';

/** Prepares images in worker threads, two at a time, which bounds both memory and CPU. */
export function createImages() {
  const pool = new Piscina({
    filename: new URL('prepare.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: MINUTE,
    atomics: 'disabled',
  });
  return {
    async prepare(task) {
      // Unless the main thread holds sharp too, its library is unloaded when a worker ends.
      await import('sharp');
      return pool.run(task);
    },
    close: () => pool.destroy(),
  };
}
