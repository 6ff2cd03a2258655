import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { BAR_TEXT_SCALE, size } from '../../styles/tokens';
import { Avatar } from '../common/Avatar';
import { Text } from '../common/Text';

/** Who the conversation is with, in the header. */
export function PeerTitle({ name, detail, typing }) {
  return (
    <View style={layout.row}>
      <Avatar name={name} size={size.tile} />
      <View style={layout.fill}>
        <Text
          role="heading"
          aria-level={1}
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          style={{ textAlign: 'left' }}
        >
          {name}
        </Text>
        <Text
          variant={typing ? 'tag' : 'caption'}
          color={typing ? 'action' : 'muted'}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
        >
          {typing ? 'typing…' : detail}
        </Text>
      </View>
    </View>
  );
}
