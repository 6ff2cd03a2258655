import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { View } from 'react-native';
import { ErrorBoundary } from '../components/common/ErrorBoundary';
import { ROUTES } from '../constants/routes';
import { InFrontContext } from '../context/inFront';
import { layout } from '../styles/layout';

function Scene({ atOnce, children }) {
  const inFront = useDeferredValue(useIsFocused());
  const drawn = useDeferredValue(true, atOnce);
  return (
    <View aria-busy={!drawn} style={layout.fill}>
      <InFrontContext value={inFront}>
        <ErrorBoundary>{drawn && children}</ErrorBoundary>
      </InFrontContext>
    </View>
  );
}

/**
 * A screen answers its tap with the header alone, and draws the rest while it slides in. One that
 * fails leaves the header and tabs standing, so there is a way out.
 */
export function guardScreen({ route, children }) {
  return <Scene atOnce={route.name === ROUTES.tabs}>{children}</Scene>;
}
