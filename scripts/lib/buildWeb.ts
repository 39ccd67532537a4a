import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { buildWorker } from './buildWorker';
import { filesUnder } from './stale';
import { expoEnv, MOBILE, runNode, toolPath } from './tools';
import { finishShell, writeFonts, writeIconSprite } from './webAssets';

const WEB_DIR = resolve('dist/web');

/** `QUICK_BUILD=1` trades about a sixth more bytes for a faster build while developing. */
const BROTLI_QUALITY = process.env.QUICK_BUILD ? 4 : 11;

/** Browsers accept Brotli only over HTTPS and on localhost, so both forms are made. */
async function precompress(file: string) {
  const content = await readFile(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(content));
}

export async function buildWeb(): Promise<void> {
  console.log('Building the web app…');
  await runNode([toolPath('expo'), 'export', '--platform', 'web', '--output-dir', 'dist'], {
    cwd: MOBILE,
    env: expoEnv,
  });
  await rm(WEB_DIR, { recursive: true, force: true });
  await rename(`${MOBILE}/dist`, WEB_DIR);
  await writeIconSprite(WEB_DIR);
  await finishShell(WEB_DIR, await writeFonts(WEB_DIR));
  await buildWorker(WEB_DIR);
  await Promise.all(
    filesUnder(WEB_DIR)
      .filter((file) => /\.(js|css|svg|wasm)$/.test(file))
      .map(precompress),
  );
}
