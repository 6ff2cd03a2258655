import { useEffect } from 'react';
import { View } from 'react-native';
import { announceShown } from '../../utils/announce';

/** Something that went wrong, which a screen reader says as it appears. `text` is its words. */
export function Announced({ text, ...props }) {
  useEffect(() => announceShown(text), [text]);
  return <View role="alert" {...props} />;
}
