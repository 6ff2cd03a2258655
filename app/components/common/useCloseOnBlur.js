import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

/** A tapped banner or alert opens another screen, which a modal would go on covering. */
export function useCloseOnBlur(onClose, visible = true) {
  const navigation = use(NavigationContext);
  useEffect(
    () => (visible ? navigation?.addListener('blur', onClose) : undefined),
    [navigation, visible, onClose],
  );
}
