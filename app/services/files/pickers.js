import * as DocumentPicker from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { present } from './present';

/**
 * A picked file is `{ uri, fileName, mimeType, sizeBytes, dispose }`. Either picker may give no
 * name, or the size of something else.
 */
function picked({ uri, mimeType, size }, name) {
  // Android's address for the original, which must never be disposed of. Its size may be unknown.
  if (uri.startsWith('content:'))
    return { uri, fileName: name, mimeType, sizeBytes: size || null, dispose() {} };
  const copy = new File(uri);
  return {
    uri,
    fileName: /\.\w+$/.test(name) ? name : name + copy.extension,
    mimeType,
    sizeBytes: copy.size,
    dispose: () => copy.exists && copy.delete(),
  };
}

async function choose(picker, standInName, options) {
  const assets = (await present(() => picker(options)))?.assets ?? [];
  return assets.map((asset) => picked(asset, asset.fileName || asset.name || standInName));
}

/** Gives null if access to photos is denied. Access to some of them is enough. */
export async function pickImages(limit) {
  const { granted } = await ImagePicker.requestMediaLibraryPermissionsAsync();
  if (!granted) return null;
  return choose(ImagePicker.launchImageLibraryAsync, 'Photo', {
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
    // Anything less would compress a screenshot again. The server converts HEIC.
    quality: 1,
  });
}

export function pickDocuments(limit) {
  return choose(DocumentPicker.getDocumentAsync, 'File', {
    multiple: limit > 1,
    // On Android it copies on the main thread, to a folder that Expo Go lets no project read.
    copyToCacheDirectory: Platform.OS !== 'android',
  });
}

/** A phone has no pasting or dropping of files. */
export const watchPasteAndDrop = () => undefined;
