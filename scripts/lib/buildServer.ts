import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import { dependencies } from '../../package.json';

export async function buildServer(): Promise<void> {
  console.log('Building the server…');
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
    // Fastify's JSON Schema compilers are never loaded, since Zod checks the input.
    external: [...Object.keys(dependencies), '@fastify/ajv-compiler', '@fastify/fast-json-stringify-compiler'],
    define: { 'process.env.NODE_ENV': '"production"' },
    // Fastify and React's server renderer are CommonJS, and require Node's own modules.
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
    logLevel: 'warning',
  });
}
