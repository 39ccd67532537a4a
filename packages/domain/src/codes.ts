/** Guest and invitation codes leave out 0, O, 1 and I, which people mix up. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
export const CODE_LENGTH = 8;

const CODE = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);
const CODE_IN_LINK = /(?:^|\/)(?:g|join|p)\/([\p{L}\p{N}-]+)/iu;

/** The code in what someone typed or pasted: any case, with spaces or dashes, or inside a link. */
export function normalizeCode(input: string): string {
  const text = input.normalize('NFKC');
  return (CODE_IN_LINK.exec(text)?.[1] ?? text).replace(/[^\p{L}\p{N}]/gu, '').toUpperCase();
}

export const isCode = (code: string) => CODE.test(code);

export function codeNotFoundMessage(code: string): string {
  return /[0O1I]/.test(code) ? 'Code not found. Codes never hold 0, O, 1 or I.' : 'Code not found';
}

/** `K7MPX4QD` as `K7MP X4QD`, for reading aloud. */
export const spacedCode = (code: string) => `${code.slice(0, 4)} ${code.slice(4)}`;

/** The code in a guidebook's QR code, which holds a link to it on `origin`. Any other QR code has none. */
export function guestCodeInQr(text: string, origin: string): string | undefined {
  const link = text.trim().toLowerCase();
  const code =
    [`${origin.toLowerCase()}/g/`, 'guestbook://g/'].some((start) => link.startsWith(start)) && normalizeCode(link);
  return code && isCode(code) ? code : undefined;
}
