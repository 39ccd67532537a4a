import fc from 'fast-check';
import { expect, test } from 'vitest';
import { paletteOf } from '../src/palette';

function contrast(...pair) {
  const [dark, light] = pair
    .map((hex) => hex.match(/\w\w/g).map((part) => parseInt(part, 16) / 255))
    .map((rgb) => rgb.map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4)))
    .map(([red, green, blue]) => 0.2126 * red + 0.7152 * green + 0.0722 * blue)
    .sort((one, other) => one - other);
  return (light + 0.05) / (dark + 0.05);
}

test('text is readable on any color that a host picks', () => {
  const color = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);
  fc.assert(
    fc.property(color, (themeColor) => {
      const { main, onMain, accent, tint } = paletteOf(themeColor);
      const ratios = [contrast(main, onMain), contrast(accent, tint), contrast(accent, '#F8FAFC')];
      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 3, numRuns: 2000, examples: [['#FFFFFF'], ['#000000'], ['#777777'], ['#FFFF00']] },
  );
});

test('the wash of a very dark color keeps its hue', () => {
  const [red, , blue] = paletteOf('#14213D')
    .tint.match(/\w\w/g)
    .map((part) => parseInt(part, 16));
  expect(blue - red).toBeGreaterThan(10);
});
