import { SIGN_IN_SCREENS } from './screens';

const ENTRANCES = ['/app', '/app/', ...SIGN_IN_SCREENS.map(({ path }) => `/app/${path}`)];

/**
 * The address bar holds a link until it has opened in a session that the server accepts. With
 * linking off, the sign-in screens leave the address alone, so the link also outlasts a reload.
 */
export function createLinkHolder() {
  let opened = false;

  return ({ session, signedOut }) => {
    if (session?.socket.connected) opened = true;
    else session?.socket.once('connect', () => (opened = true));
    const holding = !session && !opened && !signedOut && !ENTRANCES.includes(location.pathname);
    return { enabled: !holding };
  };
}
