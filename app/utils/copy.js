import * as Clipboard from 'expo-clipboard';
import { Platform } from 'react-native';
import { toast } from './toast';

// Android 13 and later shows a confirmation of its own.
const systemConfirms = () => Platform.OS === 'android' && Platform.Version >= 33;

export async function copy(text) {
  const copied = await Clipboard.setStringAsync(text).catch(() => false);
  if (!copied) toast.error("That couldn't be copied.");
  else if (!systemConfirms()) toast.success('Copied.');
}
