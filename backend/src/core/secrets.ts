import { createHmac, hash, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';
import { CODE_ALPHABET, CODE_LENGTH } from '@guestbook/domain/codes';

export const randomToken = () => randomBytes(32).toString('base64url');

export const randomCode = () =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

export const sha256 = (text: string) => hash('sha256', text, 'base64url');

export type Signer = ReturnType<typeof createSigner>;

/** Seals dot-free parts for one purpose, so that a seal made for one use opens for no other. */
export function createSigner(secret: string) {
  const mac = (purpose: string, payload: string) =>
    createHmac('sha256', secret).update(`${purpose}\n${payload}`).digest('base64url').slice(0, 27);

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
