import multipart from '@fastify/multipart';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { idempotencyKey } from '@guestbook/domain/contract/batch';
import { limits, megabytes } from '@guestbook/domain/limits';
import { API_PREFIX, resolveRoute } from '@guestbook/domain/routeKey';
import { badInput, tooLarge } from '../../core/errors';
import { nextTurn } from '../../core/nextTurn';
import { callerOfSignature, callerOfToken } from '../../services/callers';
import { nobody, type Caller, type Env } from '../../services/context';
import { addressOf, createThrottle } from '../throttle';
import { admit, endpointOf, isWrite, parse, parseInput, runOperation, successStatus } from './operation';
import { RawReply, type Origin, type Route } from './route';

const DISCARD_MILLISECONDS = 120_000;

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

export const originOf = (request: FastifyRequest): Origin => ({
  address: addressOf(request),
  headers: request.headers,
});

const sendRaw = (reply: FastifyReply, { status, headers, body }: RawReply) =>
  reply.code(status).headers(headers).send(body);

function identify(env: Env, route: Route, request: FastifyRequest): Promise<Caller> | Caller {
  if (route.caller === 'anyone') return nobody;
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (token) return callerOfToken(env, token);
  const { sig } = request.query as { sig?: unknown };
  const scope = route.signedScope?.(request.params as never);
  return scope && typeof sig === 'string' ? callerOfSignature(env, sig, scope) : nobody;
}

function rateKey(request: FastifyRequest) {
  const { caller } = request;
  if (caller?.kind === 'staff') return caller.userId;
  return caller?.kind === 'guest' ? caller.stayId : addressOf(request);
}

/** The form's fields come before its file, so access is checked before any of the file is read. */
async function readForm(request: FastifyRequest) {
  if (Number(request.headers['content-length']) > limits.videoBytes + limits.jsonBytes) {
    throw tooLarge(`This file is over the ${megabytes(limits.videoBytes)} limit.`);
  }
  const part = request.isMultipart() ? await request.file().catch(() => undefined) : undefined;
  if (part?.fieldname !== 'file') throw badInput('Send a multipart form with its fields first, then "file".', 'file');
  const fields = Object.entries(part.fields).flatMap(([name, field]) =>
    field && 'value' in field && field.value !== '' ? [[name, field.value] as const] : [],
  );
  return { body: Object.fromEntries(fields), file: part.file };
}

/**
 * A browser reads no answer until it has sent its whole upload, and would take a refusal for a
 * stalled network. So the rest of a refused file is thrown away, for a while.
 */
async function discardUnread({ raw }: FastifyRequest) {
  if (raw.complete) return;
  const timer = setTimeout(() => raw.destroy(), DISCARD_MILLISECONDS);
  raw.once('close', () => clearTimeout(timer));
  raw.unpipe().resume();
}

export async function mountRoutes(app: FastifyInstance, env: Env, routes: Route[]): Promise<void> {
  app.decorateRequest('caller', null);
  const throttle = createThrottle(env.settings.RATE_LIMIT_PER_MINUTE, 'Too many requests. Wait a moment.');

  function mount(scope: FastifyInstance, route: Route) {
    const { method, path } = resolveRoute(route.key);
    const endpoint = endpointOf(route.key);
    scope.route({
      method,
      url: API_PREFIX + path,
      config: { answersJson: route.caller !== 'anyone' && !endpoint.produces },
      exposeHeadRoute: !isWrite(route),
      ...(endpoint.multipart && { onResponse: discardUnread }),
      async onRequest(request, reply) {
        void reply.header('cache-control', 'no-store');
        await nextTurn();
        try {
          request.caller = await identify(env, route, request);
          admit(route, request.caller);
        } finally {
          throttle(rateKey(request));
        }
      },
      async handler(request, reply) {
        const { body, file } = endpoint.multipart ? await readForm(request) : { body: request.body, file: undefined };
        const input = parseInput(route, originOf(request), { params: request.params, query: request.query, body });
        const header = request.headers['idempotency-key'];
        const key = header === undefined ? undefined : parse(idempotencyKey, header);
        input.file = file;
        const result = await runOperation(env, request.caller ?? nobody, route, input, key);
        if (result instanceof RawReply) return sendRaw(reply, result);
        return reply.code(successStatus(route, result)).send(result);
      },
    });
  }

  const isForm = ({ key }: Route) => endpointOf(key).multipart;
  for (const route of routes) if (!isForm(route)) mount(app, route);
  // In a scope of their own, so that no other route pays for the form reader's hooks.
  await app.register(async (scope) => {
    await scope.register(multipart, {
      fileHwm: 1024 * 1024,
      limits: { files: 1, fields: 10, fieldSize: 1000, fileSize: limits.videoBytes + 1 },
    });
    for (const route of routes) if (isForm(route)) mount(scope, route);
  });
}
