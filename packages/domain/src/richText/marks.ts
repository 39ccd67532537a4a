import type { Span } from '../contract/pages';

export type Marks = Omit<Span, 'text'>;

export const markTags = { bold: 'strong', italic: 'em', underline: 'u', strike: 's' } as const;
export const markNames = Object.keys(markTags) as (keyof typeof markTags)[];

const LONGEST_LINK = 2000;

/** The address, if it is one that a guest may safely follow. */
export function safeLink(href: string): string | undefined {
  const address = href.replace(/\p{Cc}/gu, '').trim();
  return address.length <= LONGEST_LINK && /^(https?:\/\/|mailto:|tel:)\S/i.test(address) ? address : undefined;
}

/** The link that a host means by typing a site, an email address or a phone number. */
export function linkFromTyped(typed: string): string | undefined {
  const text = typed.trim();
  if (/^[^\s@/:]+@[^\s@/]+$/.test(text)) return safeLink(`mailto:${text}`);
  if (/^\+?[\d\s().-]{3,}$/.test(text)) return safeLink(`tel:${text.replace(/[^\d+]/g, '')}`);
  return safeLink(/^[\p{L}\d-]+(\.[\p{L}\d-]+)+([/?#]\S*)?$/u.test(text) ? `https://${text}` : text);
}

/** The marks inside an element. Its style outranks its tag: Google Docs wraps everything in a `<b>` of normal weight. */
export function marksInside(outer: Marks, tag: string, { style = '', href }: Record<string, string>): Marks {
  const weight = /font-weight\s*:\s*(\w+)/i.exec(style)?.[1];
  const slant = /font-style\s*:\s*(\w+)/i.exec(style)?.[1];
  const lines = /text-decoration(?:-line)?\s*:([^;]*)/i.exec(style)?.[1] ?? '';
  const link = tag === 'a' ? safeLink(href ?? '') : outer.href;
  const on = {
    bold: weight ? /^(bold|[6-9]00)/i.test(weight) : outer.bold || tag === 'b' || tag === 'strong',
    italic: slant ? /^(italic|oblique)/i.test(slant) : outer.italic || tag === 'i' || tag === 'em',
    underline: !link && (outer.underline || tag === 'u' || lines.includes('underline')),
    strike: outer.strike || /^(s|strike|del)$/.test(tag) || lines.includes('line-through'),
  };
  const marks: Marks = link ? { href: link } : {};
  for (const name of markNames) if (on[name]) marks[name] = true;
  return marks;
}

export const sameMarks = (one: Marks, other: Marks) =>
  one.href === other.href && markNames.every((name) => one[name] === other[name]);
