import { SECOND } from '@freelancer-client-work/rules';
import { io } from 'socket.io-client';

/** A socket that stays connected from `connect()` until `disconnect()` or the session's end. */
export function createSocket({ baseUrl, getToken, onUnauthorized }) {
  const socket = io(baseUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    timeout: 8 * SECOND,
    reconnectionDelay: SECOND / 2,
    reconnectionDelayMax: 3 * SECOND,
    auth: (send) => send({ token: getToken() }),
  });

  // Socket.IO gives up after a refused handshake, and when the server closes the socket.
  let comeback;
  const comeBack = () => (comeback = setTimeout(() => socket.connect(), SECOND));

  socket.on('connect_error', ({ message }) => {
    if (message === 'unauthorized') onUnauthorized();
    else if (!socket.active) comeBack();
  });

  socket.on('disconnect', (reason) => {
    // Whatever was buffered would go out on reconnecting, even after it was shown as failed.
    socket.sendBuffer = [];
    if (reason === 'io server disconnect') comeBack();
  });

  const disconnect = socket.disconnect.bind(socket);
  socket.disconnect = () => {
    clearTimeout(comeback);
    return disconnect();
  };
  return socket;
}
