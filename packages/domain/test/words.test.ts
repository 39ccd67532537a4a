import { expect, test } from 'vitest';
import { listed } from '../src/words';

test('a list has commas, and "and" before its last part', () => {
  expect([[], ['a'], ['a', 'b'], ['a', 'b', 'c']].map(listed)).toEqual(['', 'a', 'a and b', 'a, b and c']);
});
