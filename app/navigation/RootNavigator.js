import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { ROUTES } from '../constants/routes';
import { useSession } from '../context/session';
import { colors } from '../styles/tokens';
import { Alerts } from './Alerts';
import { withHeader } from './AppHeader';
import { guardScreen } from './guardScreen';
import { linkingFor } from './linking';
import { SIGN_IN_SCREENS, STACKS } from './screens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
const NO_HEADER = { headerShown: false };

// Another record of the same kind is another screen, with a state of its own.
const recordOf = ({ params }) => params?.id ?? params?.jobId;

const toScreen = ({ name, component, title }) => (
  <Stack.Screen key={name} name={name} component={component} options={{ title }} getId={recordOf} />
);

export function RootNavigator() {
  const role = useSession()?.role;
  const navigation = useNavigationContainerRef();
  const [ready, setReady] = useState(false);
  return (
    <NavigationContainer
      ref={navigation}
      theme={THEME}
      linking={linkingFor(role)}
      onReady={() => setReady(true)}
    >
      {role ? (
        <Stack.Navigator screenOptions={withHeader} screenLayout={guardScreen}>
          <Stack.Screen name={ROUTES.tabs} component={Tabs} options={NO_HEADER} />
          {STACKS[role].map(toScreen)}
        </Stack.Navigator>
      ) : (
        <Stack.Navigator screenOptions={NO_HEADER}>{SIGN_IN_SCREENS.map(toScreen)}</Stack.Navigator>
      )}
      {role && ready && <Alerts navigation={navigation} />}
    </NavigationContainer>
  );
}
