import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { Linking, Platform } from 'react-native';
import { createSocket } from '../api/socket';
import { serverUrl } from '../services/serverUrl';
import {
  documentPicker,
  fileSystem,
  imagePicker,
  pickerCopy,
  sharing,
  storedFiles,
  uploadedParts,
} from './support/device';
import { launch, sees, signUp, tap } from './support/phone';

const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg==',
  'base64',
);
const PDF = Buffer.from('%PDF-1.7\nA quote');

/** Opens the client's app at a conversation, in which the freelancer has sent `received`. */
async function openChat(received = {}) {
  const [me, peer] = await Promise.all([
    signUp('client', 'Daniel Reed'),
    signUp('freelancer', 'Ama Owusu'),
  ]);
  const { id: conversationId } = await me.http.post('/conversations', { userId: peer.id });
  const socket = createSocket({ baseUrl: serverUrl, getToken: () => peer.token }).connect();
  for (const [fileName, bytes] of Object.entries(received)) {
    const form = new FormData();
    form.append('fileName', fileName);
    form.append('file', { uri: pickerCopy('bin', bytes), name: 'file' });
    const { id: attachmentId } = await peer.http.post('/attachments', form);
    await socket.emitWithAck('message:send', { id: randomUUID(), conversationId, attachmentId });
  }
  socket.disconnect();
  fileSystem.__resetMockFileSystem();
  Linking.getInitialURL.mockResolvedValue(`clientwork://app/messages/${conversationId}`);
  await launch(me);

  /** Waits until the other person has `count` files, and gives them in the order sent. */
  const delivered = (count) =>
    waitFor(async () => {
      const { items } = await peer.http.get(`/conversations/${conversationId}/messages`);
      expect(items).toHaveLength(count);
      return items.map(({ attachment }) => attachment);
    });
  return { me, peer, delivered };
}

const allowPhotos = (granted, accessPrivileges) =>
  imagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted, accessPrivileges });

test('denied photo access is explained, with the way to Settings and to the file picker', async () => {
  await openChat();
  expect(imagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  allowPhotos(false, 'none');
  await tap('Attach a photo');
  await sees('Photo access is off');
  await tap(/Open Settings$/);
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());

  const assets = [{ uri: pickerCopy('png', PNG), name: 'shot.png' }];
  documentPicker.getDocumentAsync.mockResolvedValue({ assets });
  await tap('Attach a photo');
  await tap(/Choose a file instead$/);
  await sees('shot.png');
  expect(imagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
});

test('with limited access, a photo with no name and a wrong size is sent', async () => {
  const { delivered } = await openChat();
  allowPhotos(true, 'limited');
  const assets = [{ uri: pickerCopy('png', PNG), fileName: null, fileSize: 99_000_000 }];
  imagePicker.launchImageLibraryAsync.mockResolvedValue({ assets });
  await tap('Attach a photo');
  await sees(`PNG · ${PNG.length} B`);
  await tap('Send');

  expect(await delivered(1)).toMatchObject([{ fileName: 'Photo.png', width: 1 }]);
  // The picker's copy and the outbox's are gone.
  await waitFor(() => expect(storedFiles()).toEqual(['thumbnail.webp']));
});

test('documents go up as typed parts under their real names, and a refusal stops no other', async () => {
  const { delivered } = await openChat();
  const assets = [
    { uri: pickerCopy('zip', Buffer.alloc(30 * 2 ** 20)), name: 'source.zip' },
    {
      uri: pickerCopy('pdf', PDF),
      name: '見積書 [v2] #1.pdf',
      mimeType: 'application/octet-stream',
    },
  ];
  documentPicker.getDocumentAsync.mockResolvedValue({ assets });
  await tap('Attach a file');
  await sees(/source\.zip.*too large/);
  await tap('Send');

  expect(await delivered(1)).toMatchObject([
    { fileName: '見積書 [v2] #1.pdf', sizeBytes: PDF.length },
  ]);
  // Android fails a part that has no type, or an address that java.net.URI cannot parse.
  expect(uploadedParts).toMatchObject([{ type: 'application/pdf' }]);
  expect(uploadedParts[0].uri).toMatch(/^file:\/\/[\w/%.-]+$/);
  await waitFor(() => expect(storedFiles()).toEqual([]));
});

test('a file whose copy has gone fails with the reason', async () => {
  await openChat();
  const assets = [{ uri: pickerCopy('pdf', PDF), name: 'quote.pdf' }];
  documentPicker.getDocumentAsync.mockResolvedValue({ assets });
  await tap('Attach a file');
  await sees('quote.pdf');
  new Directory(Paths.document, 'files').delete();
  await tap('Send');
  await sees(/no longer on this device/);
});

test('a document is downloaded once, and previewed or shared under its name', async () => {
  const { me } = await openChat({ '見積書 v2.pdf': PDF });
  const preview = jest.spyOn(File.prototype, 'preview');
  await tap(/^Open 見積書 v2\.pdf/);
  await waitFor(() => expect(preview).toHaveBeenCalled());
  const [copy] = preview.mock.contexts;
  expect([copy.name, await copy.text()]).toEqual(['見積書 v2.pdf', String(PDF)]);

  jest.spyOn(File.prototype, 'canPreview').mockResolvedValueOnce(false);
  await tap(/^Open 見積書 v2\.pdf/);
  await waitFor(() => expect(sharing.shareAsync).toHaveBeenCalledTimes(1));
  await tap('Save or share 見積書 v2.pdf');
  await tap(Platform.select({ ios: /Share or save$/, android: /Share$/ }));
  await waitFor(() => expect(sharing.shareAsync).toHaveBeenCalledTimes(2));
  expect(sharing.shareAsync.mock.lastCall).toEqual([
    copy.uri,
    { mimeType: Platform.select({ android: 'application/pdf' }), dialogTitle: copy.name },
  ]);

  expect(fileSystem.downloadFileAsync).toHaveBeenCalledTimes(1);
  expect(fileSystem.downloadFileAsync.mock.lastCall[0]).not.toContain(me.token);
});

/** A document as Android's picker gives it: in another app's keeping. */
function provided(bytes) {
  const original = new File(`content://downloads/document/msf%3A${randomUUID()}`);
  original.create({ intermediates: true });
  original.writeSync(bytes);
  return original;
}

if (Platform.OS === 'android') {
  test('a document is sent from Expo Go too, and its original stays', async () => {
    const { delivered } = await openChat();
    const original = provided(PDF);
    // The picker's own copy lands outside the folders that Expo Go lets a project read.
    documentPicker.getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory }) => {
      const uri = copyToCacheDirectory ? 'file:///out-of-reach/copy.pdf' : original.uri;
      return { assets: [{ uri, name: 'quote.pdf' }] };
    });
    await tap('Attach a file');
    await sees('quote.pdf');
    await tap('Send');

    expect(await delivered(1)).toMatchObject([{ fileName: 'quote.pdf', sizeBytes: PDF.length }]);
    await waitFor(() => expect(storedFiles()).toEqual([]));
    expect(original.exists).toBe(true);
  });

  test('a document that cannot be read stops no other', async () => {
    await openChat();
    const assets = [
      { uri: 'content://cloud/document/offline', name: 'brief.pdf', size: 900 },
      { uri: provided(PDF).uri, name: 'quote.pdf', size: PDF.length },
    ];
    documentPicker.getDocumentAsync.mockResolvedValue({ assets });
    await tap('Attach a file');
    await sees(/brief\.pdf.*couldn't be copied/);
    await sees('quote.pdf');
    expect(storedFiles()).toEqual(['quote.pdf']);
  });

  test('a document that is too large is refused, uncopied if its size is known', async () => {
    await openChat();
    const copy = jest.spyOn(File.prototype, 'copy');
    const bytes = Buffer.alloc(30 * 2 ** 20);
    const assets = [
      { uri: provided(bytes).uri, name: 'known.zip', size: bytes.length },
      { uri: provided(bytes).uri, name: 'unknown.zip', size: null },
    ];
    documentPicker.getDocumentAsync.mockResolvedValue({ assets });
    await tap('Attach a file');
    await sees(/known\.zip.*too large.*unknown\.zip.*too large/);
    expect(copy.mock.contexts.map(({ uri }) => uri)).toEqual([assets[1].uri]);
    expect(storedFiles()).toEqual([]);
  });

  test('Save writes the file into the folder that was chosen', async () => {
    await openChat({ 'quote.pdf': PDF });
    const folder = new Directory(Paths.document, 'chosen');
    folder.create();
    fileSystem.pickDirectoryAsync.mockResolvedValueOnce(folder);
    await tap('Save or share quote.pdf');
    await tap(/Save$/);
    await sees('File saved.');
    expect(await new File(folder, 'quote.pdf').text()).toBe(String(PDF));
  });
}

test('a download that breaks leaves no half file, and one that is refused signs out', async () => {
  await openChat({ 'quote.pdf': PDF });
  fileSystem.downloadFileAsync.mockImplementationOnce(async (_url, to) => {
    to.writeSync('%PDF');
    throw new Error('unexpected end of stream');
  });
  await tap(/^Open quote\.pdf/);
  await sees(/Can't reach the server/);
  expect(storedFiles()).toEqual([]);

  const real = fileSystem.downloadFileAsync.getMockImplementation();
  fileSystem.downloadFileAsync.mockImplementationOnce((url, to) => real(url, to, { headers: {} }));
  await tap(/^Open quote\.pdf/);
  await sees('Your session has ended');
});

test('the viewer shows a local copy, which goes when the session ends', async () => {
  const { me } = await openChat({ 'first.png': PNG, 'second.png': PNG });
  await tap('Open image second.png');
  await sees(/^2 of 2/);
  await waitFor(() => {
    const shown = screen.container.queryAll(({ props }) =>
      /^file:.*second\.png$/.test(props.source?.uri),
    );
    expect(shown).toHaveLength(1);
  });
  await tap('Close image');

  await me.http.post('/auth/sign-out');
  await sees('Your session has ended');
  await waitFor(() => expect(storedFiles()).toEqual([]));
});
