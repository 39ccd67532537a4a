import type { FastifyReply, FastifyRequest } from 'fastify';
import { limits, megabytes } from '@guestbook/domain/limits';
import { badInput, Refusal, tooLarge } from '../../core/errors';

const DISK_FULL = new Set(['ENOSPC', 'EDQUOT', 'SQLITE_FULL', '53100']);

/** What the caller is told about any error. Only a `Refusal`'s own words ever leave the server. */
export function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const { code = '', statusCode = 500 } = error as { code?: string; statusCode?: number };
  if (statusCode === 413) return tooLarge(`This is over the ${megabytes(limits.jsonBytes)} limit for one request.`);
  if (statusCode === 415) return new Refusal(415, 'unsupported_body', 'Send the body as JSON.');
  if (statusCode < 500) return badInput('This request could not be read.');
  if (DISK_FULL.has(code)) {
    return new Refusal(507, 'server_full', "The server's storage is full, so this was not saved. Try again later.", {
      retryAfterSeconds: 60,
    });
  }
  return new Refusal(503, 'server_trouble', 'The server had a problem. Try again in a moment.');
}

export function sendFailure(error: unknown, request: FastifyRequest, reply: FastifyReply) {
  const refusal = asRefusal(error);
  if (refusal.status >= 500) request.log.error({ err: error }, 'request failed');
  const { retryAfterSeconds } = refusal.details;
  if (retryAfterSeconds) void reply.header('retry-after', retryAfterSeconds);
  return reply.code(refusal.status).type('application/json').send(refusal.toBody());
}
