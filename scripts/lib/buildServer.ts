import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import { dependencies } from '../../package.json';
import { buildFirstPage } from './buildFirstPage';

export async function buildServer(): Promise<void> {
  console.log('Building the server…');
  await buildFirstPage();
  await rm('dist/server', { recursive: true, force: true });
  await build({
    entryPoints: { guestbook: 'backend/src/cli/main.ts' },
    outdir: 'dist',
    chunkNames: 'server/[name]-[hash]',
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    // Libraries made of many small modules are dev dependencies: bundled, they start sooner and hold less memory.
    external: Object.keys(dependencies),
    define: { 'process.env.NODE_ENV': '"production"' },
    // React's server renderer is CommonJS, and requires Node's own modules.
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
    logLevel: 'warning',
  });
}
