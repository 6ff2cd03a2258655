import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { layout } from '../../styles/layout';
import { colors, radius, shadows, size, space } from '../../styles/tokens';
import { hideToast, resumeToast } from '../../utils/toast';
import { IconTile } from './IconTile';
import { Tap } from './Tap';
import { Text } from './Text';

const LOOKS = {
  success: { icon: 'checkmark-circle', tone: 'success' },
  error: { icon: 'alert-circle', tone: 'danger' },
  notice: { icon: 'notifications', tone: 'info' },
};

function renderToast({ type, isVisible, text1, text2, props: { icon, onPress } }) {
  // The library only slides it out of sight, where a screen reader would still find it.
  if (!isVisible) return null;

  function press() {
    hideToast();
    onPress?.();
  }

  return (
    <View role="alert" style={styles.frame}>
      <Tap style={[layout.wideRow, styles.toast]} onPress={press}>
        <IconTile icon={icon ?? LOOKS[type].icon} tone={LOOKS[type].tone} />
        <View style={layout.fill}>
          <Text variant="label">{text1}</Text>
          {Boolean(text2) && (
            <Text variant="small" color="secondary" numberOfLines={2}>
              {text2}
            </Text>
          )}
        </View>
      </Tap>
    </View>
  );
}

const NO_SLIDE = { type: 'timing', duration: 0 };

const RENDERERS = { success: renderToast, error: renderToast, notice: renderToast };

/** Where toasts appear. A modal needs its own, and hands back a toast that outlasts it. */
export function ToastHost() {
  const top = useSafeAreaInsets().top + size.header + space.xs;
  // Not its parent's height, which in the image viewer is only the header's.
  const height = useWindowDimensions().height - top;
  const motion = useReducedMotion() ? { animationConfig: NO_SLIDE } : null;
  useEffect(() => resumeToast, []);
  return (
    <View style={[styles.stage, { top, height }]}>
      <Toast config={RENDERERS} topOffset={space.xs} {...motion} />
    </View>
  );
}

const styles = StyleSheet.create({
  // A toast slides out from under the header, so that Back and the bell stay within reach.
  stage: {
    position: 'absolute',
    left: 0,
    right: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  frame: { width: '100%', maxWidth: size.column, paddingHorizontal: space.md },
  toast: {
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
});
