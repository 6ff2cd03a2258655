import { useRef } from 'react';
import { Platform } from 'react-native';
import { motion } from '../../styles/tokens';

/**
 * For what follows an Overlay: close it, call `whenGone(action)`, and give it `onDismiss`. While a
 * modal is leaving, iOS presents no other and Android opens no keyboard. Only iOS says when it left.
 */
export function useWhenGone() {
  const waiting = useRef(null);

  function onDismiss() {
    waiting.current?.();
    waiting.current = null;
  }

  function whenGone(action, { movesFocus } = {}) {
    waiting.current = action;
    if (Platform.OS === 'android') setTimeout(onDismiss, motion.quick);
    // A browser lets a page copy or download only during the click, but holds focus in the modal.
    if (Platform.OS === 'web' && !movesFocus) onDismiss();
  }

  return { whenGone, onDismiss };
}
