import { createRequire } from 'node:module';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { normalizeCode } from '@guestbook/domain/codes';
import type { Guidebook } from '@guestbook/domain/contract/guest';
import { checkedOutCookie, pageOutline, type FirstPageRenderer } from '@guestbook/domain/guidebook';
import { Refusal } from '../core/errors';
import type { Env } from '../services/context';
import { guidebookOfCode } from '../services/guest/lookup';
import { originOf } from './pipeline/mount';

/** Built beside the web app, and loaded when the first guest comes. */
const RENDERER = '../first-page.cjs';

const escapeHtml = (text: string) => text.replace(/[&<>"]/g, (mark) => `&#${mark.charCodeAt(0)};`);

/** Only what the home screen shows, so that a long guidebook does not delay its door code. */
const homePart = (guidebook: Guidebook) => ({
  ...guidebook,
  pages: guidebook.pages.map((page) => ({
    ...pageOutline(page),
    excerpt: page.excerpt,
    images: page.images.slice(0, 1),
  })),
});

/** The app's shell with a drawing laid over its root. The app removes the drawing once it has drawn the same. */
function compose(shell: string, title: string, { html, css }: { html: string; css: string }, data = '') {
  const name = escapeHtml(title);
  const head = `<title>${name}</title><meta property="og:title" content="${name}"><meta name="robots" content="noindex"><meta name="referrer" content="no-referrer">`;
  return shell
    .replace(/<title>.*<\/title>/, () => head)
    .replace('</head>', () => `${css}</head>`)
    .replace('<div id="root"></div>', (root) => `${root}<div id="first">${html}</div>${data}`);
}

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
      const first = { code, guidebook: homePart(guidebook) };
      const data = `<script type="application/json" id="first-guidebook">${JSON.stringify(first).replaceAll('<', '\\u003c')}</script>`;
      return compose(shell, guidebook.property.name, draw().home(first.guidebook), data);
    } catch (error) {
      if (!(error instanceof Refusal)) {
        // The app may still have a saved copy to show.
        env.log.error({ err: error }, 'could not draw a first page');
        return reply.code(503).send(shell);
      }
      const { retryAfterSeconds } = error.details;
      if (retryAfterSeconds) void reply.header('retry-after', retryAfterSeconds);
      return reply.code(error.status).send(compose(shell, 'Guestbook', draw().refusal(error.message)));
    }
  });
}
