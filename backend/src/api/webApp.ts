import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../core/errors';
import type { Env } from '../services/context';
import { serveFirstPage } from './firstPage';

export const readWebApp = async (webDir: string) => ({
  webDir,
  shell: await readFile(join(webDir, 'index.html'), 'utf8'),
});

/** Serves the built web app. Any other page address gets its shell, and the app's router takes it from there. */
export async function serveWebApp(
  app: FastifyInstance,
  env: Env,
  web?: { webDir: string; shell: string },
): Promise<void> {
  if (web) {
    const { webDir, shell } = web;
    serveFirstPage(app, env, webDir, shell);
    await app.register(fastifyStatic, {
      root: webDir,
      wildcard: false,
      preCompressed: true,
      cacheControl: false,
      globIgnore: ['**/*.br', '**/*.gz'],
      setHeaders(response, path) {
        const named = /[.-][0-9a-f]{32}\b/.test(path);
        response.setHeader('cache-control', named ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    });
  }

  app.setNotFoundHandler((request, reply) => {
    const isPage = request.method === 'GET' && !/^\/(api|_expo|assets|\.well-known)\//.test(request.url);
    if (!web || !isPage) throw new Refusal(404, 'no_such_route', 'There is nothing at this address.');
    return reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache').send(web.shell);
  });
}
