import { createHmac, hash, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { CODE_ALPHABET, CODE_LENGTH } from '@guestbook/domain/codes';

export const randomToken = () => randomBytes(32).toString('base64url');

export const randomCode = () =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

export const sha256 = (text: string) => hash('sha256', text, 'base64url');

export type Signer = ReturnType<typeof createSigner>;

/** Seals dot-free parts for one purpose, so that a seal made for one use opens for no other. */
export function createSigner(secret: string) {
  // A guest's every request checks one seal and makes another, always the same two.
  const macs = new LRUCache<string, string>({
    max: 5000,
    memoMethod: (message) => createHmac('sha256', secret).update(message).digest('base64url').slice(0, 27),
    maxSize: 1_000_000,
    sizeCalculation: (_mac, message) => message.length,
  });
  const mac = (purpose: string, payload: string) => macs.memo(`${purpose}\n${payload}`);

  return {
    seal(purpose: string, parts: (string | number)[]): string {
      const payload = parts.join('.');
      return `${payload}.${mac(purpose, payload)}`;
    },
    open(purpose: string, sealed: string): string[] | undefined {
      const cut = sealed.lastIndexOf('.');
      const payload = sealed.slice(0, cut);
      const given = Buffer.from(sealed.slice(cut + 1));
      const wanted = Buffer.from(mac(purpose, payload));
      return given.length === wanted.length && timingSafeEqual(given, wanted) ? payload.split('.') : undefined;
    },
  };
}
