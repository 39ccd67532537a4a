import { fold } from './fold';

const plain = (words: string) => fold(words).replaceAll('-', '');

/** Those whose texts hold every word searched for, whatever the case or accents. */
export function matching<Each>(all: Each[], search: string, textsOf: (each: Each) => (string | null)[]): Each[] {
  const words = plain(search).split(/\s+/).filter(Boolean);
  if (words.length === 0) return all;
  return all.filter((each) => {
    const text = plain(textsOf(each).join(' '));
    return words.every((word) => text.includes(word));
  });
}
