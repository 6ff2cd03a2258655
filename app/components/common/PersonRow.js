import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { useRoomyText } from '../../styles/useRoomyText';
import { Avatar } from './Avatar';
import { Text } from './Text';

/** An avatar, a name and a line under it. `children` go at the far end. */
export function PersonRow({ name, detail, children }) {
  return (
    <View style={[layout.wrap, layout.wideRow]}>
      <Avatar name={name} />
      <View style={useRoomyText()}>
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
        {Boolean(detail) && (
          <Text variant="small" color="muted" numberOfLines={2}>
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
