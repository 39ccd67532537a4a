import compress from '@fastify/compress';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { limits } from '@guestbook/domain/limits';
import { API_PREFIX } from '@guestbook/domain/routeKey';
import { version } from '../../../package.json';
import type { Env } from '../services/context';
import { serveInstallFiles } from './installing';
import { serveLive } from './live';
import { openApiDocument } from './openapi';
import { sendFailure } from './pipeline/failures';
import { mountRoutes } from './pipeline/mount';
import { routes } from './routes';
import { addSecurityHeaders } from './securityHeaders';
import { readWebApp, serveWebApp } from './webApp';

function trustedProxies(setting: string | undefined) {
  if (!setting || /^(0|false|off|no)$/i.test(setting)) return false;
  // Only the nearest hop is believed: anything before it is the caller's own claim.
  return /^(1|true|on|yes)$/i.test(setting) ? (_address: string, hop: number) => hop === 0 : setting;
}

/** In place of Fastify's compilers, which are slow to load. */
function noJsonSchemas(): never {
  throw new Error('Routes declare their input in the contract, with Zod');
}

export async function createApp(env: Env, webDir: string | undefined): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: env.log,
    childLoggerFactory: (logger) => logger,
    // Addresses hold codes and signatures, so requests are logged below by their pattern.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: limits.jsonBytes,
    trustProxy: trustedProxies(env.settings.TRUST_PROXY),
    routerOptions: { maxParamLength: 2000 },
    schemaController: { compilersFactory: { buildValidator: noJsonSchemas, buildSerializer: noJsonSchemas } },
    return503OnClosing: false,
    frameworkErrors: (error, request, reply) => void sendFailure(error, request, reply),
  });

  app.setErrorHandler(sendFailure);
  const web = webDir ? await readWebApp(webDir) : undefined;
  addSecurityHeaders(app, env.settings, web?.shell);
  app.addHook('onResponse', (request, reply, done) => {
    const { statusCode: status, elapsedTime } = reply;
    if (status >= 400 || env.settings.LOG_LEVEL === 'debug') {
      const facts = { method: request.method, route: request.routeOptions.url, status, ms: Math.round(elapsedTime) };
      env.log[status >= 400 ? 'info' : 'debug'](facts, 'request');
    }
    done();
  });

  // Many clients send this type with no body on a POST or DELETE that needs none.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body: string, done) =>
    body ? parseJson(request, body, done) : done(null, undefined),
  );
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false, customTypes: /^text\/|json$/ });
  await serveLive(app, env);

  app.get('/health', () => ({ status: 'ok' }));
  app.get('/ready', async () => {
    await sql`select 1`.execute(env.store.db);
    return { status: 'ready' };
  });
  let document: object | undefined;
  app.get(`${API_PREFIX}/openapi.json`, () => (document ??= openApiDocument(routes, version)));
  await mountRoutes(app, env, routes);
  serveInstallFiles(app, env);
  await serveWebApp(app, env, web);
  return app;
}
