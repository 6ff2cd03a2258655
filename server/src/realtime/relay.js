// Carries calls to the other processes, through Socket.IO's PostgreSQL adapter. The adapter drops
// whatever is sent while a connection is down, and a killed process takes its last calls with it.
// So calls travel in numbered batches, with empty ones as a pulse: a missing number or a silence
// tells a process that its apps may have missed something.
import { randomUUID } from 'node:crypto';
import { SECOND } from '@freelancer-client-work/rules';
import { createAdapter } from '@socket.io/postgres-adapter';
import { createPool } from '../db/postgres.js';

const GATHER = 5;
const PULSE = SECOND;
const SILENT_PULSES = 4;

/** One connection listens and one sends, which keeps batches in order. */
function adapterPool(config, log) {
  const pool = createPool(config, log, 2);
  // The adapter never gives back a listening connection that has dropped.
  const held = new Set();
  pool.on('acquire', (client) => held.add(client));
  pool.on('release', (_error, client) => held.delete(client));
  pool.on('connect', (client) =>
    client.once('end', () => held.has(client) && client.release(true)),
  );
  // Nor does it stop reconnecting if it is closed while it connects.
  const never = new Promise(() => {});
  pool.on('acquire', (client) => pool.ending && client.end());
  return {
    query: (...args) => pool.query(...args),
    connect: () => (pool.ending ? never : pool.connect()),
    async close() {
      const ended = pool.end();
      for (const client of held) client.end();
      await ended;
    },
  };
}

export function createRelay(io, config, log, { onCall, onLoss }) {
  const connections = adapterPool(config, log);
  io.adapter(createAdapter(connections, { errorHandler: (error) => log.debug(error.message) }));

  const from = randomUUID();
  const peers = new Map();
  let calls = [];
  let sent = 0;
  let gathering = null;

  function flush() {
    clearTimeout(gathering);
    gathering = null;
    // As text, so that the adapter need not walk it.
    io.serverSideEmit('batch', from, ++sent, JSON.stringify(calls));
    calls = [];
  }

  io.on('batch', (sender, number, batch) => {
    const peer = peers.get(sender) ?? { highest: 0, heard: 0, missing: 0 };
    peers.set(sender, {
      ...peer,
      highest: Math.max(peer.highest, number),
      heard: peer.heard + 1,
      silent: 0,
    });
    JSON.parse(batch).forEach(onCall);
  });

  function checkPeers() {
    let lost = false;
    for (const [sender, peer] of peers) {
      // A large batch takes longer to arrive than a small one after it, so a gap gets one pulse.
      const missing = peer.highest - peer.heard;
      const gap = missing > 0 && peer.missing > 0;
      peer.missing = gap ? 0 : missing;
      if (gap) peer.heard = peer.highest;
      const gone = ++peer.silent > SILENT_PULSES;
      if (gone) peers.delete(sender);
      lost ||= gap || gone;
    }
    if (lost) onLoss();
  }

  const pulse = setInterval(() => {
    flush();
    checkPeers();
  }, PULSE);

  return {
    send(call) {
      calls.push(call);
      gathering ??= setTimeout(flush, GATHER);
    },
    close() {
      clearInterval(pulse);
      clearTimeout(gathering);
      return connections.close();
    },
  };
}
