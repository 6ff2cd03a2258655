import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { ApiError } from '../../../app/api/errors.js';
import { createApi } from '../../../app/api/index.js';
import { createSocket } from '../../../app/api/socket.js';

const unreachable = () => new ApiError({ code: 'unreachable', message: "Can't reach the server." });

/** The app's real socket and API client, behind `gates`. It starts cut. */
export function createLink(options, gates) {
  const real = createSocket(options);
  const api = createApi(options);
  const socket = new EventEmitter();
  const tell = socket.emit.bind(socket);
  const underWay = new Set();
  let up = false;

  function track(promise) {
    const settled = promise.catch(() => {}).then(() => underWay.delete(settled));
    underWay.add(settled);
    return promise;
  }

  const pass = async (kind, detail) => up && (await gates.pass(kind, detail)) && up;

  for (const event of ['connect', 'connect_error', 'disconnect']) real.on(event, () => tell(event));
  real.onAny(async (event, payload) => {
    if (await pass(`event ${event}`, payload)) tell(event, payload);
  });

  function emitWithAck(event, payload) {
    assert.ok(real.connected, `${event} was emitted into Socket.IO's buffer`);
    return new Promise((resolve, reject) => {
      const dropped = () => reject(new Error('socket has been disconnected'));
      socket.once('disconnect', dropped);
      async function travel() {
        if (!(await pass(event, payload)) || !real.connected) return;
        const ack = await track(real.emitWithAck(event, payload));
        if (!(await pass(`ack ${event}`, ack))) return;
        socket.off('disconnect', dropped);
        resolve(ack);
      }
      travel().catch(reject);
    });
  }

  socket.setMaxListeners(0);
  Object.defineProperty(socket, 'connected', { get: () => real.connected });
  Object.assign(socket, {
    emitWithAck,
    emit: (event, payload) => void emitWithAck(event, payload).catch(() => {}),
  });

  async function request(kind, detail, call) {
    if (!(await pass(kind, detail))) throw unreachable();
    const answer = track(call());
    await answer.catch(() => {});
    if (!(await pass(`answer ${kind}`, detail))) throw unreachable();
    return answer;
  }

  function gated(resource) {
    const gate = ([name, call]) => [name, (...args) => request(name, args, () => call(...args))];
    return Object.fromEntries(Object.entries(resource).map(gate));
  }

  return {
    socket,
    api: { conversations: gated(api.conversations), messages: gated(api.messages) },
    request,
    /** Resolves once the server has answered all that has reached it, to whether anything had. */
    answered: async () => (await Promise.all(underWay)).length > 0,
    /** Resolves once all that the server has emitted so far is at its gate. */
    drained: () => real.connected && real.emitWithAck('typing', null),
    /** Acts as if the server had emitted this. */
    hear: tell,

    cut() {
      up = false;
      real.disconnect();
      for (const packet of gates.waiting) if (packet.kind !== 'write') packet.lose();
    },

    async mend() {
      up = true;
      if (real.connected) return;
      real.connect();
      await once(socket, 'connect');
    },
  };
}
