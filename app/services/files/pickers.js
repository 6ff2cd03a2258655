import * as DocumentPicker from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

/**
 * A picked file is `{ uri, fileName, mimeType, sizeBytes, dispose }`. Both pickers hand over a temporary
 * copy, and may give no name, or the size of something else.
 */
function picked({ uri, mimeType }, name) {
  const copy = new File(uri);
  return {
    uri,
    fileName: /\.\w+$/.test(name) ? name : name + copy.extension,
    mimeType,
    sizeBytes: copy.size,
    dispose: () => copy.exists && copy.delete(),
  };
}

/** Gives null if access to photos is denied. Access to some of them is enough. */
export async function pickImages(limit) {
  const { granted } = await ImagePicker.requestMediaLibraryPermissionsAsync();
  if (!granted) return null;
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
    // Anything less would compress a screenshot again. The server converts HEIC.
    quality: 1,
  });
  return (assets ?? []).map((asset) => picked(asset, asset.fileName || 'Photo'));
}

export async function pickDocuments(limit) {
  const { assets } = await DocumentPicker.getDocumentAsync({ multiple: limit > 1 });
  return (assets ?? []).map((asset) => picked(asset, asset.name || 'File'));
}

/** A phone has no pasting or dropping of files. */
export const watchPasteAndDrop = () => undefined;
