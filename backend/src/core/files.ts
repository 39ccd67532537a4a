import { randomUUID } from 'node:crypto';
import { closeSync, createReadStream, existsSync, fsync, openSync } from 'node:fs';
import { access, mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';

type Content = Buffer | AsyncIterable<Buffer>;

/** Where media bytes live. Both ways of writing are durable. */
export interface FileStore {
  /** For a new key, which nothing reads until this has resolved. */
  add(key: string, content: Content): Promise<void>;
  /** Atomic: the key names a whole file or none. */
  put(key: string, content: Content): Promise<void>;
  has(key: string): Promise<boolean>;
  bytes(key: string): Promise<Buffer>;
  /** `end` is inclusive. */
  stream(key: string, range?: { start: number; end: number }): Readable;
  remove(key: string): Promise<void>;
  /** Every file last written before a time, half-written ones included. */
  keysBefore(time: Date): AsyncIterable<string>;
}

const flush = promisify(fsync);

export async function syncFolder(path: string) {
  // Windows cannot open a folder, and journals the rename itself.
  if (process.platform === 'win32') return;
  const folder = openSync(path, 'r');
  await flush(folder).finally(() => closeSync(folder));
}

export const filePath = (root: string, key: string) => join(root, key.slice(0, 2), key);

export function createDiskFiles(root: string): FileStore {
  const pathOf = (key: string) => filePath(root, key);

  async function write(path: string, content: Content, finish: () => Promise<void>) {
    if (!existsSync(dirname(path)) && (await mkdir(dirname(path), { recursive: true }))) await syncFolder(root);
    try {
      await writeFile(path, content, { flush: true });
      await finish();
    } catch (error) {
      await rm(path, { force: true });
      throw error;
    }
  }

  return {
    add: (key, content) => write(pathOf(key), content, () => syncFolder(dirname(pathOf(key)))),
    put(key, content) {
      const path = pathOf(key);
      const draft = `${path}.${randomUUID()}.part`;
      return write(draft, content, () => rename(draft, path).then(() => syncFolder(dirname(path))));
    },
    has: (key) =>
      access(pathOf(key)).then(
        () => true,
        () => false,
      ),
    bytes: (key) => readFile(pathOf(key)),
    stream: (key, range) => createReadStream(pathOf(key), range),
    remove: (key) => rm(pathOf(key), { force: true }),
    async *keysBefore(time) {
      for (const shard of await readdir(root, { withFileTypes: true })) {
        if (!shard.isDirectory() || shard.name.length !== 2) continue;
        for (const key of await readdir(join(root, shard.name))) {
          const info = await stat(pathOf(key)).catch(() => undefined);
          if (info && info.mtime < time) yield key;
        }
      }
    },
  };
}

export function createMemoryFiles(): FileStore {
  const files = new Map<string, { content: Buffer; at: Date }>();
  const contentOf = (key: string) => {
    const file = files.get(key);
    if (!file) throw new Error('No such file');
    return file.content;
  };
  async function put(key: string, content: Content) {
    files.set(key, { content: Buffer.isBuffer(content) ? content : await buffer(content), at: new Date() });
  }
  return {
    add: put,
    put,
    has: async (key) => files.has(key),
    bytes: async (key) => contentOf(key),
    stream: (key, range) => Readable.from(contentOf(key).subarray(range?.start, range && range.end + 1)),
    remove: async (key) => void files.delete(key),
    async *keysBefore(time) {
      for (const [key, { at }] of files) if (at < time) yield key;
    },
  };
}
