import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { ErrorBoundary } from '../components/common/ErrorBoundary';
import { ROUTES } from '../constants/routes';
import { InFrontContext } from '../context/inFront';
import { layout } from '../styles/layout';

function Scene({ atOnce, children }) {
  const focused = useIsFocused();
  const inFront = useDeferredValue(focused, atOnce && focused);
  // A link opens over a tab, which can wait until it is seen.
  const [drawn, setDrawn] = useState(atOnce);
  if (inFront && !drawn) setDrawn(true);
  return (
    // In a browser, index.html hides what is inert.
    <View inert={!focused} aria-busy={focused && !drawn} style={layout.fill}>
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
