import { createStore, del, delMany, get, promisifyRequest, set } from 'idb-keyval';
import type { files as native } from './files';

const store = createStore('guestbook', 'files');
const openUris = new Map<string, string>();

function forget(path: string) {
  const uri = openUris.get(path);
  if (uri) URL.revokeObjectURL(uri);
  openUris.delete(path);
}

export const pathsUnder = (folder: string) =>
  store('readonly', (table) =>
    promisifyRequest(table.getAllKeys(IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`))),
  ) as Promise<string[]>;

// Bytes, not blobs: Safari's private windows cannot store a blob.
async function write(path: string, content: string | Uint8Array<ArrayBuffer>) {
  await set(path, content, store);
  forget(path);
}

export const files: typeof native = {
  write,
  keep: async (path, uri) => write(path, new Uint8Array(await (await fetch(uri)).arrayBuffer())),
  readText: (path) => get<string>(path, store),

  async uri(path) {
    if (!openUris.has(path)) {
      const content = await get<BlobPart>(path, store);
      if (content && !openUris.has(path))
        openUris.set(path, URL.createObjectURL(new Blob([content], { type: 'image/jpeg' })));
    }
    return openUris.get(path);
  },

  list: async (folder) => (await pathsUnder(folder)).filter((path) => !path.includes('/', folder.length + 1)),

  async remove(path) {
    await del(path, store);
    forget(path);
  },

  async removeFolder(folder) {
    const paths = await pathsUnder(folder);
    await delMany(paths, store);
    paths.forEach(forget);
  },
};
