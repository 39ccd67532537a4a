import { fold, placeBeforeFolding } from './fold';
import type { Range, Term } from './terms';

/** Text in pieces, with those that matched marked. */
export type Marked = { text: string; found: boolean }[];

const LEAD_CHARS = 40;
const PASSAGE_CHARS = 130;
const WORD_CHARS = 20;

export function marked(text: string, terms: Term[]): Marked {
  const folded = fold(text);
  const ranges = terms
    .flatMap((term) => [...term(folded)])
    .map((range) => range.map((place) => placeBeforeFolding(text, place)) as Range)
    .sort(([one], [other]) => one - other);
  const pieces: Marked = [];
  let done = 0;
  for (const [start, end] of ranges) {
    pieces.push({ text: text.slice(done, start), found: false });
    pieces.push({ text: text.slice(Math.max(done, start), end), found: true });
    done = Math.max(done, end);
  }
  return [...pieces, { text: text.slice(done), found: false }].filter((piece) => piece.text);
}

/** The start of the word at `place`, or of its character in writing that has no spaces. */
function cutBefore(text: string, place: number): number {
  if (place >= text.length) return text.length;
  const inWord = /\s(\S*)$/.exec(text.slice(Math.max(0, place - WORD_CHARS), place))?.[1];
  if (inWord !== undefined) return place - inWord.length;
  return /[\uDC00-\uDFFF]/.test(text.charAt(place)) ? place - 1 : place;
}

/** A few lines of `text` around a place in its folded form. */
export function passageAt(text: string, foldedPlace: number): string {
  const place = placeBeforeFolding(text, foldedPlace);
  const line = text.lastIndexOf('\n', place) + 1;
  const start = place - line > LEAD_CHARS + WORD_CHARS ? cutBefore(text, place - LEAD_CHARS) : line;
  const end = cutBefore(text, start + PASSAGE_CHARS);
  const words = text
    .slice(start, end)
    .trim()
    .replace(/([.!?:]?)\s*\n\s*/g, (_, stop: string) => (stop ? `${stop} ` : ' · '));
  return `${start > line ? '…' : ''}${words}${end < text.length ? '…' : ''}`;
}
