import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { useRoomyText } from '../../styles/useRoomyText';
import { Text } from './Text';

/** The heading of a group of cards. `children` go at the far end. */
export function SectionTitle({ title, children }) {
  return (
    <View style={layout.wrap}>
      <Text role="heading" aria-level={2} variant="title" style={useRoomyText()}>
        {title}
      </Text>
      {children}
    </View>
  );
}
