import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { MOBILE } from './tools';

const FACES = [
  { family: 'Lora', weight: 400, range: '400 500' },
  { family: 'Lora', weight: 600, range: '600 900' },
  { family: 'Nunito', weight: 400, range: '400 500' },
  { family: 'Nunito', weight: 700, range: '600 900' },
];

/** Copies the fonts, cut by script so that a browser fetches only what a page uses. Resolves to their CSS, which print pages get as a file. */
export async function writeFonts(webDir: string): Promise<string> {
  let css = '';
  for (const { family, weight, range } of FACES) {
    const name = family.toLowerCase();
    const folder = `node_modules/@fontsource/${name}`;
    const scripts = JSON.parse(await readFile(`${folder}/unicode.json`, 'utf8')) as Record<string, string>;
    for (const script of ['latin-ext', 'latin']) {
      const file = `${name}-${script}-${weight}-normal.woff2`;
      await cp(`${folder}/files/${file}`, join(webDir, 'fonts', file));
      css += `@font-face{font-family:${family};font-weight:${range};font-display:swap;src:url(/fonts/${file});unicode-range:${scripts[script]}}`;
    }
  }
  await writeFile(join(webDir, 'fonts', 'faces.css'), css);
  return css;
}

/** Finishes the page that Expo exports. `apps/mobile/web/sharedChunk.ts` is the other half of the chunk's story. */
export async function finishShell(webDir: string, fontCss: string): Promise<void> {
  const path = join(webDir, 'index.html');
  const shell = await readFile(path, 'utf8');
  const [tag = '', source] = /<script src="([^"]+\/__common-[^"]+)"[^>]*><\/script>/.exec(shell) ?? [];
  const { outputFiles } = await build({
    entryPoints: [`${MOBILE}/web/beforeApp.ts`],
    bundle: true,
    minify: true,
    target: 'es2020',
    write: false,
  });
  const head = `<style>${fontCss}</style>${source ? `<meta name="shared-chunk" content="${source}">` : ''}`;
  // Last in the page, where it cannot hold up the door code.
  const beforeApp = `<script>${outputFiles[0]?.text}</script>`;
  await writeFile(
    path,
    shell
      .replace(tag, '')
      .replace('</head>', (end) => head + end)
      .replace('</body>', (end) => beforeApp + end),
  );
}
