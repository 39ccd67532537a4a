/** The link that dials the main number of a phone field, however it was typed: no extension, note or second number. */
export function dialLink(typed: string): string | undefined {
  const text = typed
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/(\+\d+\s*)\(0\)/, '$1')
    .replace(/^(\(?0\d{1,4}\)?)\s?\/\s?(?=\d)/, '$1');
  const runs = text.match(/\+?\d(?:[ .)\u2010-\u2015-]*(?:\(\d+\)|\d))*/g) ?? [];
  const number = runs.map((run) => run.replace(/[^\d+]/g, '')).find(({ length }) => length >= 3);
  return number && `tel:${number}`;
}
