import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, radius, size } from '../../styles/tokens';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Tap } from './Tap';

/** `boxed` sets the icon in a grey square. `count` adds a red number. */
export function IconButton({ icon, color, boxed, count, style, ...props }) {
  return (
    <Tap style={[layout.centred, style]} {...props}>
      <View style={boxed && [styles.box, layout.centred]}>
        <Icon name={icon} size={size.iconLarge} color={props.disabled ? 'inputEdge' : color} />
      </View>
      <CountBadge count={count} style={styles.count} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  box: {
    width: size.tile,
    height: size.tile,
    borderRadius: radius.small,
    backgroundColor: colors.sunken,
  },
  count: { position: 'absolute', top: 2, right: 0 },
});
