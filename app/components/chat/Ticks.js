import { View } from 'react-native';
import { size } from '../../styles/tokens';
import { Icon } from '../common/Icon';

export const DELIVERY = {
  sending: { word: 'Sending', icon: 'time-outline', color: 'onBrandMuted' },
  sent: { word: 'Sent', icon: 'checkmark', color: 'onBrandMuted' },
  seen: { word: 'Seen', icon: 'checkmark-done', color: 'seen' },
  failed: { word: 'Failed', icon: 'alert-circle', color: 'dangerTint' },
};

/** How far one of your own messages has got. */
export function Ticks({ state }) {
  const { word, icon, color } = DELIVERY[state];
  return (
    <View accessible role="img" aria-label={word}>
      <Icon name={icon} size={size.iconSmall} color={color} />
    </View>
  );
}
