import Constants from 'expo-constants';
import { ROUTES } from '../constants/routes';
import { createLinkHolder } from './linkHolder';
import { SIGN_IN_SCREENS, STACKS, TABS } from './screens';

// Expo Go has no scheme of ours, and takes the path after the dev server's address.
const { hostUri } = Constants.expoConfig ?? {};
const PREFIXES = ['clientwork://', ...(hostUri ? [`exp://${hostUri}/--/`] : [])];

const paths = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

const configFor = (role) => ({
  path: 'app',
  initialRouteName: role ? ROUTES.tabs : ROUTES.signIn,
  screens: role
    ? { [ROUTES.tabs]: { screens: paths(TABS[role]) }, ...paths(STACKS[role]) }
    : paths(SIGN_IN_SCREENS),
});

/**
 * Gives `linkingFor({ session, signedOut })`: `clientwork://app/jobs/…` on a phone, and
 * `/app/jobs/…` in a browser. A link waits for sign-in, and a sign-out drops it.
 */
export function createLinking() {
  const holdLink = createLinkHolder();
  return (auth) => ({
    prefixes: PREFIXES,
    config: configFor(auth.session?.role),
    ...holdLink(auth),
  });
}
