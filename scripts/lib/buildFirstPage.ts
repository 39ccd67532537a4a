import { resolve } from 'node:path';
import { build, type BuildOptions } from 'esbuild';
import { addIconShapes } from './finishScript';
import { MOBILE } from './tools';

const OUTPUT = 'dist/first-page.cjs';

/** Bundles the app's own screens to be drawn as HTML, with React Native swapped for its web form as Metro does. */
export const drawingOptions = {
  bundle: true,
  minify: true,
  jsx: 'automatic',
  alias: {
    'react-native': 'react-native-web',
    'react-dom/client': resolve(MOBILE, 'web/firstPage/noClient.ts'),
    // The half that draws to a string, without the half that streams.
    'react-dom/server': resolve('node_modules/react-dom/cjs/react-dom-server-legacy.browser.production.js'),
  },
  mainFields: ['module', 'main'],
  resolveExtensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js'],
  define: { 'process.env.NODE_ENV': '"production"', __DEV__: 'false' },
  logLevel: 'warning',
} satisfies BuildOptions;

export async function buildFirstPage(): Promise<void> {
  await build({
    ...drawingOptions,
    entryPoints: [`${MOBILE}/web/firstPage/fromServer.tsx`],
    outfile: OUTPUT,
    platform: 'node',
    target: 'node20',
  });
  addIconShapes(OUTPUT);
}
