import { createHmac, hash, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { CODE_ALPHABET, CODE_LENGTH } from '@guestbook/domain/codes';

export const randomToken = () => randomBytes(32).toString('base64url');

export const randomCode = () =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

export const sha256 = (content: string | Buffer) => hash('sha256', content, 'base64url');

export type Signer = ReturnType<typeof createSigner>;

/** Seals dot-free parts for one purpose, so that a seal made for one use opens for no other. */
export function createSigner(secret: string) {
  const mac = (purpose: string, payload: string) =>
    createHmac('sha256', secret).update(`${purpose}\n${payload}`).digest('base64url').slice(0, 27);

  function isGenuine(purpose: string, sealed: string): boolean {
    const cut = sealed.lastIndexOf('.');
    const given = Buffer.from(sealed.slice(cut + 1));
    const wanted = Buffer.from(mac(purpose, sealed.slice(0, cut)));
    return given.length === wanted.length && timingSafeEqual(given, wanted);
  }

  // A guest's every request opens one seal and makes another, always the same two.
  const made = new LRUCache<string, { purpose: string; sealed: string }>({ max: 2000 });
  const opened = new LRUCache<string, { purpose: string; parts: readonly string[] }>({ max: 2000 });

  return {
    /** For hashes that are stored, so it never changes. */
    salt: `.${mac('fingerprint', '')}`,
    seal(purpose: string, parts: (string | number)[]): string {
      const payload = parts.join('.');
      const known = made.get(payload);
      if (known?.purpose === purpose) return known.sealed;
      const sealed = `${payload}.${mac(purpose, payload)}`;
      made.set(payload, { purpose, sealed });
      return sealed;
    },
    open(purpose: string, sealed: string): readonly string[] | undefined {
      const known = opened.get(sealed);
      if (known?.purpose === purpose) return known.parts;
      if (!isGenuine(purpose, sealed)) return undefined;
      const parts = sealed.split('.').slice(0, -1);
      opened.set(sealed, { purpose, parts });
      return parts;
    },
  };
}
