import { useLayoutEffect } from 'react';
import { View } from 'react-native';

/** FlashList reuses rows in any order. This gives the Tab key and screen readers the list's own. */
export function ListCell({ ref, index, style, ...props }) {
  useLayoutEffect(() => {
    ref.current.parentElement.style.setProperty('reading-flow', 'source-order');
  }, [ref]);
  return <View ref={ref} style={{ ...style, readingOrder: String(index) }} {...props} />;
}
