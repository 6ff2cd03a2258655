import { createStore, del, delMany, get, keys, set } from 'idb-keyval';
import { attachmentPath } from '../../api/attachments';

const blobs = createStore('files', 'blobs');
const addresses = new Map();

function revoke(name) {
  URL.revokeObjectURL(addresses.get(name));
  addresses.delete(name);
}

export async function wipeDisk(userId, { keepOwn } = {}) {
  const prefix = keepOwn ? `${userId}/cache/` : `${userId}/`;
  const names = (await keys(blobs)).filter((name) => name.startsWith(prefix));
  names.forEach(revoke);
  await delMany(names, blobs);
}

export function openDisk({ userId, api }) {
  const nameOf = ({ key, file }) => `${userId}/${file?.local ? 'own' : 'cache'}/${key}`;

  return {
    async find(copy) {
      const name = nameOf(copy);
      const blob = await get(name, blobs);
      if (!blob) return null;
      if (!addresses.has(name)) addresses.set(name, URL.createObjectURL(blob));
      return addresses.get(name);
    },

    remove(copy) {
      revoke(nameOf(copy));
      return del(nameOf(copy), blobs);
    },

    async keep(copy, picked) {
      // A picked File only points at the original, which may change or go.
      const bytes = await picked.blob.arrayBuffer();
      await set(nameOf(copy), new Blob([bytes], { type: copy.file.mimeType }), blobs);
      return bytes.byteLength;
    },

    uploadPart: (copy) => get(nameOf(copy), blobs),

    async download(copy, options) {
      const path = attachmentPath(copy.file.id, copy.thumbnail);
      await set(nameOf(copy), await api.attachments.download(path, options), blobs);
    },
  };
}
