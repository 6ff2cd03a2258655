import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { present } from './present';

function share(uri, file) {
  // Given a type, iOS would add that type's own extension: photo.jpg.jpeg.
  const mimeType = Platform.select({ android: file.mimeType });
  return present(() => shareAsync(uri, { mimeType, dialogTitle: file.fileName }));
}

async function preview(uri, file) {
  const copy = new File(uri);
  const { fileName: title, mimeType } = file;
  // With no app that shows this type, the share sheet can still take it somewhere.
  if (await copy.canPreview({ mimeType })) await present(() => copy.preview({ title, mimeType }));
  else await share(uri, file);
}

async function save(uri, { mimeType }) {
  const folder = await present(() => Directory.pickDirectoryAsync()).catch((error) => {
    if (error.code !== 'ERR_PICKER_CANCELLED') throw error;
  });
  if (!folder) return undefined;
  const copy = new File(uri);
  // The system numbers the name if it is taken.
  await folder.createFile(copy.name, mimeType).write(await copy.bytes());
  return 'File saved.';
}

/**
 * The ways in which a downloaded file can leave the app. Each takes its address and its record,
 * and may give a confirmation to show. On iOS, saving is part of the share sheet.
 */
export const handOff = Platform.OS === 'ios' ? { preview, share } : { preview, save, share };
