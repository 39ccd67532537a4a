import { fold } from './fold';

export type Range = [start: number, end: number];

/** Yields the places of one word of a search in folded text. */
export type Term = (folded: string) => Generator<Range>;

const WORD_CHAR = /[\p{L}\p{N}]/u;
/** From Thai onwards, Unicode's scripts mostly write no spaces between words. */
const FIRST_UNSPACED = '\u0E00';
/** A word this long is also found inside another, as "washer" is in "dishwasher". */
const INNER_CHARS = 4;
const FRAGMENT_CHARS = 2;

/** Finds the letters of `word` with any spaces or punctuation between them, so "wifi" finds "Wi-Fi" and "wi fi". */
function termOf(word: string, between = ' -'): Term {
  const pattern = new RegExp([...word].join(`[${between}]{0,3}`), 'gu');
  const unspaced = word >= FIRST_UNSPACED;
  return function* (folded) {
    for (const { 0: found, index } of folded.matchAll(pattern)) {
      const end = index + found.length;
      const startsWord = !WORD_CHAR.test(folded.charAt(index - 1));
      const wholeWords = startsWord && !WORD_CHAR.test(folded.charAt(end));
      // Across a space only whole words count, or "there" would find "the red".
      const fits = /\s/.test(found) ? wholeWords : startsWord || (found === word && word.length >= INNER_CHARS);
      if (unspaced || fits) yield [index, end];
    }
  };
}

export const firstPlace = (term: Term, folded: string): Range | undefined => term(folded).next().value;

/**
 * The words of a search. Neighbors become one when the guidebook writes them as one or both are fragments,
 * which makes "wi fi" the same search as "wifi".
 */
export function termsOf(query: string, occurs: (term: Term) => boolean): Term[] {
  const words: string[] = [];
  for (const word of fold(query).replaceAll('-', '').match(/\S+/g) ?? []) {
    const last = words.at(-1);
    const fragments = last && last < FIRST_UNSPACED && Math.max(last.length, word.length) <= FRAGMENT_CHARS;
    if (last && (fragments || occurs(termOf(last + word, '-')))) words[words.length - 1] = last + word;
    else words.push(word);
  }
  return [...new Set(words)].map((word) => termOf(word));
}
