import * as Clipboard from 'expo-clipboard';
import { toast } from './toast';

export async function copy(text) {
  const copied = await Clipboard.setStringAsync(text).catch(() => false);
  if (copied) toast.success('Copied.');
  else toast.error("That couldn't be copied.");
}
