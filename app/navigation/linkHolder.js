import { Linking } from 'react-native';

/**
 * Holds a link until it has opened in a session that the server accepts, since a saved session may
 * turn out to have ended. Each session starts a new navigator, and the system would go on giving
 * each of them the link that launched the app.
 */
export function createLinkHolder() {
  let held = Linking.getInitialURL();
  const drop = () => (held = null);

  return ({ session, signedOut }) => ({
    getInitialURL() {
      if (signedOut) drop();
      return held;
    },
    subscribe(open) {
      const socket = session?.socket;
      if (socket?.connected) drop();
      socket?.on('connect', drop);
      const subscription = Linking.addEventListener('url', ({ url }) => {
        if (!socket?.connected) held = url;
        open(url);
      });
      return () => {
        socket?.off('connect', drop);
        subscription.remove();
      };
    },
  });
}
