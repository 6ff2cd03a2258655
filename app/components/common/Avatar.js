import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, radius, size as sizes } from '../../styles/tokens';
import { Text } from './Text';

export function Avatar({ name, size = sizes.touch }) {
  const [initial] = name.toUpperCase();
  const circle = {
    width: size,
    height: size,
    borderRadius: radius.round,
    backgroundColor: colors.brand,
  };
  return (
    <View aria-hidden style={[layout.centred, circle]}>
      <Text
        variant="title"
        color="onBrand"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
      >
        {initial}
      </Text>
    </View>
  );
}
