import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion, size, space } from '../../styles/tokens';
import { Icon } from '../common/Icon';

const REPLY_AT = 56;
const FURTHEST = 80;
const SETTLE = { duration: motion.quick };
// The screen's edge belongs to the gesture that goes back.
const CLEAR_OF_EDGE = { left: -space.xl };

/** A row that is pulled to the right to answer it. */
export function SwipeToReply({ enabled, onReply, style, children }) {
  const pulled = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: pulled.get() }] }));
  // The row is reused for other messages, and a new callback would set its gesture up again.
  const latest = useRef(onReply);
  useEffect(() => {
    latest.current = onReply;
  });
  const reply = () => latest.current();

  const swipe = usePanGesture({
    enabled,
    hitSlop: CLEAR_OF_EDGE,
    activeOffsetX: space.lg,
    failOffsetY: [-space.md, space.md],
    onUpdate: ({ translationX }) => {
      'worklet';
      pulled.set(Math.min(FURTHEST, Math.max(0, translationX)));
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      if (!canceled && pulled.get() >= REPLY_AT) scheduleOnRN(reply);
      pulled.set(withTiming(0, SETTLE));
    },
  });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y" enableContextMenu>
      <Animated.View style={[style, slide]}>
        <View style={styles.hint}>
          <Icon name="arrow-undo" color="brand" />
        </View>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  hint: { position: 'absolute', top: 0, bottom: 0, left: -size.tile, justifyContent: 'center' },
});
