import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { ROUTES } from '../constants/routes';
import { useAuth, useSession } from '../context/session';
import { colors } from '../styles/tokens';
import { Alerts } from './Alerts';
import { withHeader } from './AppHeader';
import { guardScreen } from './guardScreen';
import { HEADERS, SIGN_IN_SCREENS, STACKS } from './screens';
import { recordOf, returnToOpenScreens } from './stackRules';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
const NO_HEADER = { headerShown: false };

const toScreen = ({ name, component, title }) => (
  <Stack.Screen
    key={name}
    name={name}
    component={component}
    options={(screen) => ({ title, ...HEADERS[name]?.(screen) })}
    getId={recordOf}
  />
);

export function RootNavigator({ linkingFor, onReady }) {
  const session = useSession();
  const role = session?.role;
  const linking = linkingFor({ session, signedOut: useAuth().signedOut });
  const navigation = useNavigationContainerRef();
  const [ready, setReady] = useState(false);

  function start() {
    setReady(true);
    onReady();
  }

  return (
    <NavigationContainer ref={navigation} theme={THEME} linking={linking} onReady={start}>
      {role ? (
        <Stack.Navigator
          screenOptions={withHeader}
          screenLayout={guardScreen}
          UNSTABLE_router={returnToOpenScreens}
        >
          <Stack.Screen name={ROUTES.tabs} component={Tabs} options={NO_HEADER} />
          {STACKS[role].map(toScreen)}
        </Stack.Navigator>
      ) : (
        <Stack.Navigator screenOptions={NO_HEADER} screenLayout={guardScreen}>
          {SIGN_IN_SCREENS.map(toScreen)}
        </Stack.Navigator>
      )}
      {role && ready && <Alerts navigation={navigation} />}
    </NavigationContainer>
  );
}
