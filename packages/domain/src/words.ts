/** `plural(1, 'photo')` is "1 photo"; `plural(3, 'property', 'properties')` is "3 properties". */
export function plural(count: number, one: string, many = `${one}s`): string {
  // A slow phone takes a tenth of a second to format its first number.
  return `${count < 1000 ? count : count.toLocaleString('en-US')} ${count === 1 ? one : many}`;
}

/** "a", "a and b", "a, b and c". Phones have no `Intl.ListFormat`. */
export const listed = (parts: string[]) =>
  [parts.slice(0, -1).join(', '), ...parts.slice(-1)].filter(Boolean).join(' and ');

export const capitalized = (words: string) => words.charAt(0).toUpperCase() + words.slice(1);
