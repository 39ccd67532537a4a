import { hash } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../core/settings';
import { printButtonSource } from '../services/printButton';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Set on routes that answer only a program, and so need none of the headers that govern a page. */
    answersJson?: boolean;
  }
}

/** The build writes one script into the shell. */
function inlineSourceOf(shell = ''): string {
  const script = /<script>(.*?)<\/script>/s.exec(shell)?.[1];
  return script ? ` 'sha256-${hash('sha256', script, 'base64')}'` : '';
}

const contentPolicy = (shell?: string) =>
  [
    "default-src 'none'",
    // The QR decoder is WebAssembly.
    `script-src 'self' 'wasm-unsafe-eval' ${printButtonSource}${inlineSourceOf(shell)}`,
    // react-native-web writes its styles into the page.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data: blob:",
    "media-src 'self' blob:",
    "font-src 'self' data:",
    "connect-src 'self' data: blob:",
    "worker-src 'self'",
    "manifest-src 'self'",
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; ');

export function addSecurityHeaders(app: FastifyInstance, { PUBLIC_URL }: Settings, shell?: string): void {
  const forData = {
    'x-content-type-options': 'nosniff',
    'cross-origin-resource-policy': 'same-origin',
    ...(PUBLIC_URL?.startsWith('https:') && { 'strict-transport-security': 'max-age=31536000' }),
  };
  const forDocuments = {
    ...forData,
    'content-security-policy': contentPolicy(shell),
    'x-frame-options': 'DENY',
    'referrer-policy': 'no-referrer',
    'x-robots-tag': 'noindex',
  };
  app.addHook('onRequest', (request, reply, done) => {
    void reply.headers(request.routeOptions.config.answersJson ? forData : forDocuments);
    done();
  });
}
