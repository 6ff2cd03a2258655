import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, size, space } from '../../styles/tokens';
import { DoubleTapShield } from './DoubleTapShield';
import { ToastHost } from './ToastHost';
import { useCloseOnBlur } from './useCloseOnBlur';

/** The modal layer under sheets and dialogs. A tap outside, Escape and Android's Back close it. */
export function Overlay({ visible, label, place, onClose, onDismiss, children }) {
  const { top, bottom } = useSafeAreaInsets();
  useCloseOnBlur(onClose, visible);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useReducedMotion() ? 'none' : 'fade'}
      aria-label={label}
      visible={visible}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      {/* A view that is flattened away would not hear VoiceOver's escape gesture. */}
      <GestureHandlerRootView collapsable={false} onAccessibilityEscape={onClose}>
        {/* With any tab index, a browser would give the first focus to the scrim. */}
        <Pressable aria-hidden tabIndex={null} onPress={onClose} style={styles.scrim} />
        <KeyboardAvoidingView
          behavior="padding"
          // The keyboard covers the room that a sheet leaves for the home bar.
          keyboardVerticalOffset={-bottom}
          style={[styles.column, { justifyContent: place, paddingTop: top + space.xl }]}
        >
          {children}
        </KeyboardAvoidingView>
        <DoubleTapShield />
        {visible && <ToastHost />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.column,
    pointerEvents: 'box-none',
  },
});
