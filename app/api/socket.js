import { io } from 'socket.io-client';

export function createSocket({ baseUrl, getToken, onUnauthorized }) {
  const socket = io(baseUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    auth: (done) => done({ token: getToken() }),
  });
  socket.on('connect_error', ({ message }) => message === 'unauthorized' && onUnauthorized());
  socket.on('disconnect', (reason) => reason === 'io server disconnect' && socket.connect());
  return socket;
}
