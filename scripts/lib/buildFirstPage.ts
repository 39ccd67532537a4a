import { build } from 'esbuild';
import { MOBILE } from './tools';

/** The app's own home screen as one file for Node, with React Native swapped for its web form as Metro does. */
export async function buildFirstPage(): Promise<void> {
  await build({
    entryPoints: [`${MOBILE}/web/firstPage.tsx`],
    outfile: 'dist/first-page.cjs',
    bundle: true,
    minify: true,
    platform: 'node',
    target: 'node20',
    jsx: 'automatic',
    alias: { 'react-native': 'react-native-web' },
    mainFields: ['module', 'main'],
    resolveExtensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js'],
    define: { 'process.env.NODE_ENV': '"production"', __DEV__: 'false' },
    logLevel: 'warning',
  });
}
