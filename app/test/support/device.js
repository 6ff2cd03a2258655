// Stand-ins for the native halves of the pickers, the share sheet and file transfers. Files live in
// expo-file-system's own in-memory mock, and travel to and from the real server.
import { randomUUID } from 'node:crypto';
import { get } from 'node:http';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

const nativeHalf = (library, file) => require(join(require.resolve(library), '..', file)).default;

export const documentPicker = nativeHalf('expo-document-picker', 'ExpoDocumentPicker');
export const fileSystem = nativeHalf('expo-file-system', 'ExpoFileSystem');
export const imagePicker = nativeHalf('expo-image-picker', 'ExponentImagePicker');
export const sharing = nativeHalf('expo-sharing', 'SharingNativeModule');

/** The file parts that the app has handed to the phone's networking. */
export const uploadedParts = [];

globalThis.FormData = class extends FormData {
  append(name, value) {
    if (!value.uri) return super.append(name, value);
    uploadedParts.push(value);
    const blob = new Blob([new File(value.uri).bytesSync()], { type: value.type });
    return super.append(name, blob, value.name);
  }
};

const REFUSAL = { ios: 'response has status ', android: 'response has status: ' };

async function download(url, to, { headers }) {
  const response = await new Promise((resolve, reject) => {
    get(url, { headers }, resolve).on('error', reject);
  });
  const bytes = await buffer(response);
  if (response.statusCode !== 200)
    throw new Error(`Unable to download a file: ${REFUSAL[Platform.OS]}${response.statusCode}`);
  to.writeSync(bytes);
  return to.uri;
}

/** The temporary copy that a picker leaves, under a name of its own making. */
export function pickerCopy(extension, bytes) {
  const copy = new File(Paths.cache, `${randomUUID()}.${extension}`);
  copy.writeSync(bytes);
  return copy.uri;
}

export function storedFiles(folders = [Paths.document, Paths.cache]) {
  return folders
    .flatMap((folder) => folder.list())
    .flatMap((entry) => (entry instanceof Directory ? storedFiles([entry]) : entry.name));
}

beforeEach(() => {
  jest.clearAllMocks();
  uploadedParts.length = 0;
  fileSystem.__resetMockFileSystem();
  fileSystem.downloadFileAsync.mockImplementation(download);
});
