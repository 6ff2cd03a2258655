async function save(uri, { fileName }) {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

async function preview(uri, file) {
  const isShown = file.mimeType === 'application/pdf' || file.mimeType.startsWith('text/plain');
  // After a slow download the browser no longer lets the tap open a window.
  if (!isShown || !window.open(uri)) await save(uri, file);
}

export const handOff = { preview, save };
