import { copyFile, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import { build } from 'esbuild';
import { getManifest } from 'workbox-build';
import { SHELL_URL, type Release } from '../../apps/mobile/worker/release';
import { drawingOptions } from './buildFirstPage';
import { addIconShapes } from './finishScript';
import { MOBILE } from './tools';

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}\b/;
const STAFF_CHUNK = /\/staff-[0-9a-f]{32}\.js$/;
/** Scanning starts at a server, so the camera's decoder is of no use offline. */
const DECODER = 'qr-decoder.wasm';

/** The files that the shell names, those that they name, and so on, without passing through the staff's chunk. */
async function guestFiles(webDir: string, urls: string[]): Promise<Set<string>> {
  const reached = new Set(urls.filter((url) => !NAMED_BY_CONTENT.test(url)));
  for (const url of reached) {
    if (!/\.(html|js|css)$/.test(url)) continue;
    const text = await readFile(join(webDir, url), 'utf8');
    for (const other of urls) if (!STAFF_CHUNK.test(other) && text.includes(basename(other))) reached.add(other);
  }
  return reached;
}

/** Adds the service worker, which lets the web app start with no network, and the QR decoder that it leaves out. */
export async function buildWorker(webDir: string): Promise<void> {
  const { manifestEntries = [], warnings } = await getManifest({
    globDirectory: webDir,
    globPatterns: ['**/*.{html,js,css,ttf,woff2,svg,png,ico}'],
    globIgnores: ['sw.js'],
    modifyURLPrefix: { '': '/' },
    dontCacheBustURLsMatching: NAMED_BY_CONTENT,
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));

  const urls = manifestEntries.map(({ url }) => url);
  const shell = await readFile(join(webDir, SHELL_URL), 'utf8');
  const entry = urls.find((url) => /\/(entry|index)[.-][^/]+\.js$/.test(url) && shell.includes(url));
  if (!entry || !urls.some((url) => STAFF_CHUNK.test(url)))
    throw new Error('The entry script or the staff chunk is missing');

  const forGuests = await guestFiles(webDir, urls);
  const release: Release = {
    entry,
    files: manifestEntries.map(({ url, revision }) => ({
      url,
      key: revision ? `${url}?revision=${revision}` : url,
      audience: forGuests.has(url) ? 'guest' : 'staff',
    })),
  };
  await build({
    ...drawingOptions,
    entryPoints: [`${MOBILE}/worker/index.ts`],
    outfile: join(webDir, 'sw.js'),
    target: 'safari16',
    define: { ...drawingOptions.define, RELEASE: JSON.stringify(release) },
  });
  addIconShapes(join(webDir, 'sw.js'));
  await copyFile(createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm'), join(webDir, DECODER));
}
