import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { layout } from '../../styles/layout';
import { colors, motion, radius, size, space } from '../../styles/tokens';
import { Card } from './Card';

/** Cards in outline, for a first load. */
export function Skeleton({ cards = 3 }) {
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.55, { duration: motion.slow }), -1, true)),
    [opacity],
  );

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[layout.stack, pulse]}>
      {Array.from({ length: cards }, (_, place) => (
        <Card key={place}>
          <View style={layout.wideRow}>
            <View style={[styles.bone, styles.avatar]} />
            <View style={[styles.bone, { width: '45%' }]} />
          </View>
          <View style={styles.bone} />
          <View style={[styles.bone, { width: '70%' }]} />
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bone: { height: space.md, borderRadius: radius.round, backgroundColor: colors.border },
  avatar: { width: size.touch, height: size.touch },
});
