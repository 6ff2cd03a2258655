import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { layout } from '../../styles/layout';
import { colors, motion, radius, size, space } from '../../styles/tokens';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

const RISE = 120;
const DRAG_TO_CLOSE = 80;
const SETTLE = { duration: motion.quick };

function Panel({ visible, title, subtitle, footer, onClose, children }) {
  const { bottom } = useSafeAreaInsets();
  const drop = useSharedValue(RISE);
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  useEffect(() => drop.set(withTiming(visible ? 0 : 2 * RISE, SETTLE)), [drop, visible]);

  const drag = usePanGesture({
    activeOffsetY: space.sm,
    onUpdate: ({ translationY }) => {
      'worklet';
      drop.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY }) => {
      'worklet';
      drop.set(withTiming(0, SETTLE));
      if (translationY > DRAG_TO_CLOSE) scheduleOnRN(onClose);
    },
  });

  return (
    <Animated.View style={[styles.panel, { paddingBottom: space.lg + bottom }, position]}>
      <GestureDetector gesture={drag}>
        <View style={styles.top}>
          <View style={styles.handle} />
          <View style={layout.row}>
            <Text
              role="heading"
              aria-level={2}
              variant="title"
              numberOfLines={2}
              style={[layout.fill, styles.title]}
            >
              {title}
            </Text>
            <IconButton icon="close" label="Close" color="secondary" onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, footer && styles.aboveFooter]}
      >
        {Boolean(subtitle) && <Text color="secondary">{subtitle}</Text>}
        {children}
      </ScrollView>
      {footer && <View style={[layout.divided, styles.footer]}>{footer}</View>}
    </Animated.View>
  );
}

/** A bottom sheet. Its children mount when it opens. `footer` stays in view while they scroll. */
export function Sheet({ onDismiss, ...props }) {
  return (
    <Overlay
      visible={props.visible}
      label={props.title}
      place="flex-end"
      onClose={props.onClose}
      onDismiss={onDismiss}
    >
      <Panel {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  top: { paddingTop: space.sm, paddingLeft: space.lg, paddingRight: space.sm },
  handle: {
    alignSelf: 'center',
    width: size.tile,
    height: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  title: { marginVertical: space.sm },
  content: { gap: space.md, paddingHorizontal: space.lg },
  aboveFooter: { paddingBottom: space.lg },
  footer: { gap: space.sm, paddingHorizontal: space.lg },
});
