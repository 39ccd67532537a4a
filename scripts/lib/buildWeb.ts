import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { buildFirstPage } from './buildFirstPage';
import { buildWorker } from './buildWorker';
import { addIconShapes, compileEagerly } from './finishScript';
import { filesUnder } from './stale';
import { expoEnv, MOBILE, runNode, toolPath } from './tools';
import { finishShell, writeFonts } from './webAssets';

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
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await rm(WEB_DIR, { recursive: true, force: true });
  await rename(`${MOBILE}/dist`, WEB_DIR);
  const shell = await readFile(join(WEB_DIR, 'index.html'), 'utf8');
  for (const script of filesUnder(WEB_DIR).filter((file) => file.endsWith('.js'))) {
    addIconShapes(script);
    if (/^index-/.test(basename(script)) && shell.includes(basename(script))) compileEagerly(script);
  }
  await finishShell(WEB_DIR, await writeFonts(WEB_DIR));
  await buildWorker(WEB_DIR);
  await buildFirstPage();
  await Promise.all(
    filesUnder(WEB_DIR)
      .filter((file) => /\.(js|css|wasm)$/.test(file))
      .map(precompress),
  );
}
