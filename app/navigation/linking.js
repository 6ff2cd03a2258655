import { ROUTES } from '../constants/routes';
import { SIGN_IN_SCREENS, STACKS, TABS } from './screens';

const paths = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

/** `clientwork://app/jobs/…` on a phone, and `/app/jobs/…` in a browser. */
export const linkingFor = (role) => ({
  prefixes: ['clientwork://'],
  config: {
    path: 'app',
    initialRouteName: role ? ROUTES.tabs : ROUTES.signIn,
    screens: role
      ? { [ROUTES.tabs]: { screens: paths(TABS[role]) }, ...paths(STACKS[role]) }
      : paths(SIGN_IN_SCREENS),
  },
});
