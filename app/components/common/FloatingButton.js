import { StyleSheet } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, radius, shadows, size, space } from '../../styles/tokens';
import { Icon } from './Icon';
import { Tap } from './Tap';

/** What a list must leave free under its last row. */
export const FLOATING_BUTTON_ROOM = size.tabBar + space.lg;

export function FloatingButton({ icon, ...props }) {
  return (
    <Tap style={[styles.button, layout.centred]} {...props}>
      <Icon name={icon} size={size.iconLarge + space.xs} color="onBrand" />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: size.tabBar,
    height: size.tabBar,
    borderRadius: radius.round,
    backgroundColor: colors.brand,
    boxShadow: shadows.raised,
  },
});
