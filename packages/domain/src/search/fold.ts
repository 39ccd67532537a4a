/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };

/**
 * Text without case or accents, and with a hyphen for every punctuation mark.
 * Each character folds alone, so a place in the result can be traced back.
 */
export const fold = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(/[\p{P}$+<=>^`|~]/gu, '-')
    .replace(/[ßæœøłđıς]/g, (letter) => PLAIN[letter] ?? letter);

/** The place in `text` that became `place` in its folded form. */
export function placeBeforeFolding(text: string, place: number): number {
  let [low, high] = [0, text.length];
  let foldedToLow = 0;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    const end = /[\uD800-\uDBFF]/.test(text.charAt(middle - 1)) && middle < high ? middle + 1 : middle;
    const length = foldedToLow + fold(text.slice(low, end)).length;
    if (length <= place) [low, foldedToLow] = [end, length];
    else high = middle - 1;
  }
  return low;
}
