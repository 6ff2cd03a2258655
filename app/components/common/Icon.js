import Ionicons from '@expo/vector-icons/Ionicons';
import { colors, size as sizes } from '../../styles/tokens';

export const ICON_FONT = Ionicons.font;

/** Decoration only: the control around it carries the name. `color` is a token or a value. */
export function Icon({ name, size = sizes.icon, color = 'text', style }) {
  return (
    <Ionicons aria-hidden name={name} size={size} color={colors[color] ?? color} style={style} />
  );
}
