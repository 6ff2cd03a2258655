import { EVENTS } from '@freelancer-client-work/rules';
import { createRelay } from './relay.js';

/** Reaches people's sockets, each of which is in the rooms named by its user and its session. */
export function createPublisher(io, config, log) {
  const local = {
    emit: (userIds, event, payload, exceptSocketId) =>
      io.local
        .to(userIds)
        .except(exceptSocketId ?? [])
        .emit(event, payload),
    closeSessions: (sessionIds) => io.local.in(sessionIds).disconnectSockets(true),
  };

  const relay =
    config.databaseUrl &&
    createRelay(io, config, log, {
      onCall: ([name, ...args]) => local[name](...args),
      onLoss: () => io.local.emit(EVENTS.resync),
    });

  const everywhere =
    (name) =>
    (rooms, ...rest) => {
      // To Socket.IO, no room means everyone.
      if (rooms.length === 0) return;
      local[name](rooms, ...rest);
      relay?.send([name, rooms, ...rest]);
    };

  return {
    emit: everywhere('emit'),
    closeSessions: everywhere('closeSessions'),
    close: () => relay?.close(),
  };
}
