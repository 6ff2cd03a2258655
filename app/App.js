import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/common/ErrorBoundary';
import { ICON_FONT } from './components/common/Icon';
import { PhoneColumn } from './components/common/PhoneColumn';
import { ToastHost } from './components/common/ToastHost';
import { SessionProvider } from './context/session';
import { createLinking } from './navigation/linking';
import { RootNavigator } from './navigation/RootNavigator';

SplashScreen.preventAutoHideAsync();

const FONTS = {
  'Inter-Regular': require('./assets/fonts/Inter-Regular.ttf'),
  'Inter-SemiBold': require('./assets/fonts/Inter-SemiBold.ttf'),
  'Inter-Bold': require('./assets/fonts/Inter-Bold.ttf'),
  ...ICON_FONT,
};

function AfterFonts({ children }) {
  const [loaded, failure] = useFonts(FONTS);
  return loaded || failure ? children : null;
}

export function App() {
  const [linkingFor] = useState(createLinking);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="dark" />
          <AfterFonts>
            <PhoneColumn>
              <ErrorBoundary onError={SplashScreen.hideAsync}>
                <SessionProvider>
                  <RootNavigator linkingFor={linkingFor} onReady={SplashScreen.hideAsync} />
                </SessionProvider>
              </ErrorBoundary>
              <ToastHost />
            </PhoneColumn>
          </AfterFonts>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
