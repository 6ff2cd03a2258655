import { getDocumentAsync } from 'expo-document-picker';

const picked = (blob, uri = URL.createObjectURL(blob)) => ({
  uri,
  blob,
  fileName: blob.name,
  mimeType: blob.type,
  sizeBytes: blob.size,
  dispose: () => URL.revokeObjectURL(uri),
});

async function choose(type, limit) {
  const { assets } = await getDocumentAsync({ type, multiple: limit > 1, base64: false });
  return (assets ?? []).map(({ file, uri }) => picked(file, uri));
}

// The image picker's web build drops a whole selection over one file whose type the browser
// does not know, which HEIC often is.
export const pickImages = (limit) => choose(['image/*', '.heic', '.heif'], limit);

export const pickDocuments = (limit) => choose('*/*', limit);

export function watchPasteAndDrop(onPicked) {
  const listening = new AbortController();
  const on = (type, listener) =>
    document.addEventListener(type, listener, { signal: listening.signal });

  function take(event, { files }) {
    if (files.length === 0) return;
    event.preventDefault();
    onPicked([...files].map((file) => picked(file)));
  }

  on('paste', (event) => {
    // Office programs copy a picture of the text along with the text.
    if (!event.clipboardData.types.includes('text/rtf')) take(event, event.clipboardData);
  });
  on('dragover', (event) => event.dataTransfer.types.includes('Files') && event.preventDefault());
  on('drop', (event) => take(event, event.dataTransfer));
  return () => listening.abort();
}
