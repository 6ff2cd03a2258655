import { Linking } from 'react-native';
import { toast } from '../../utils/toast';

/** What makes a Text open `url`. */
export const linkProps = (url) => ({
  role: 'link',
  onPress: () => Linking.openURL(url).catch(() => toast.error("That link couldn't be opened.")),
});
