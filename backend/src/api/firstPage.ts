import { createRequire } from 'node:module';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { normalizeCode } from '@guestbook/domain/codes';
import { checkedOutCookie, type FirstPageRenderer } from '@guestbook/domain/guidebook';
import { Refusal } from '../core/errors';
import type { Env } from '../services/context';
import { guidebookOfCode } from '../services/guest/lookup';
import { originOf } from './pipeline/mount';

/** Built beside the web app, and loaded when the first guest comes. */
const RENDERER = '../first-page.cjs';

/** `/g/CODE` answers with the door code in its HTML, before any script or font. Fetching it is not a scan. */
export function serveFirstPage(app: FastifyInstance, env: Env, webDir: string, shell: string): void {
  const draw = () =>
    (createRequire(import.meta.url)(join(webDir, RENDERER)) as { renderer: FirstPageRenderer }).renderer;

  app.get<{ Querystring: { code?: unknown } }>('/g', ({ query }, reply) => {
    const code = normalizeCode(String(query.code ?? ''));
    return reply.redirect(code ? `/g/${encodeURIComponent(code)}` : '/code');
  });

  app.get<{ Params: { code: string } }>('/g/:code', async (request, reply) => {
    void reply.type('text/html; charset=utf-8').header('cache-control', 'no-store');
    if (request.headers.cookie?.includes(checkedOutCookie(normalizeCode(request.params.code)))) return shell;
    try {
      const { code, guidebook } = await guidebookOfCode(env, originOf(request).address, request.params.code);
      return draw().home(shell, code, guidebook);
    } catch (error) {
      if (!(error instanceof Refusal)) {
        // The app may still have a saved copy to show.
        env.log.error({ err: error }, 'could not draw a first page');
        return reply.code(503).send(shell);
      }
      const { retryAfterSeconds } = error.details;
      if (retryAfterSeconds) void reply.header('retry-after', retryAfterSeconds);
      return reply.code(error.status).send(draw().refusal(shell, error.message));
    }
  });
}
