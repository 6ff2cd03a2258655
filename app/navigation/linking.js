import Constants from 'expo-constants';
import { Linking } from 'react-native';
import { ROUTES } from '../constants/routes';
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
 * Gives `linkingFor(role)`: `clientwork://app/jobs/…` on a phone, and `/app/jobs/…` in a browser.
 * A phone holds a link until someone signs in, and opens it once, though each session starts a new
 * navigator and the system goes on reporting the link that launched the app.
 */
export function createLinking() {
  let waiting = Linking.getInitialURL();

  return (role) => ({
    prefixes: PREFIXES,
    config: configFor(role),
    getInitialURL() {
      const url = waiting;
      if (role) waiting = null;
      return url;
    },
    subscribe(open) {
      const subscription = Linking.addEventListener('url', ({ url }) => {
        if (!role) waiting = url;
        open(url);
      });
      return () => subscription.remove();
    },
  });
}
