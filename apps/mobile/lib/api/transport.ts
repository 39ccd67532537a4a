import type { BatchOperation } from '@guestbook/domain/contract/batch';
import type { MediaTarget } from '@guestbook/domain/contract/media';
import { call } from './client';
import { ApiError, unreachable } from './errors';
import { uploadMedia } from './media';

/** The token of whoever the work belongs to, or undefined while they are signed out. */
export type TokenSource = () => string | undefined;

/** A call with no token would go out as whoever is signed in now. */
export function requireToken(source: TokenSource): string {
  const token = source();
  if (!token) throw new ApiError(401, { code: 'signed_out', message: 'Sign in again.' });
  return token;
}

/** How a queue reaches the server, always as its owner. */
export const transportFor = (source: TokenSource) => ({
  async send(operations: BatchOperation[], sentAt: string) {
    const { results } = await call('POST /batch', { body: { operations, sentAt }, token: requireToken(source) });
    // Some WiFi sign-in pages answer 200 with JSON of their own.
    if (!Array.isArray(results)) throw unreachable();
    return results;
  },

  async upload(target: MediaTarget & { id: string }, uri: string, onProgress: (fraction: number) => void) {
    const { id } = await uploadMedia(target, uri, { token: requireToken(source), onProgress });
    if (id !== target.id) throw unreachable();
  },
});

export type Transport = ReturnType<typeof transportFor>;
