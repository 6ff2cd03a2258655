import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { motion } from '../../styles/tokens';

/**
 * Covers its parent for a moment after it appears. The second half of a double tap on Reject
 * would otherwise land on the "Reject invitation" that has just taken its place.
 */
export function DoubleTapShield() {
  const [up, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), motion.doubleTap);
    return () => clearTimeout(timer);
  }, []);
  return up && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
