type Rgb = number[];

const READABLE = 4.6;
const DEEPENING = 6;
const PALEST_TINT = 0.88;
const BRIGHT_ENOUGH = 170;
const WHITE: Rgb = [255, 255, 255];
const BLACK: Rgb = [0, 0, 0];

const rgbOf = (hex: string): Rgb => [1, 3, 5].map((at) => Number.parseInt(hex.slice(at, at + 2), 16));
const hexOf = (rgb: Rgb) => `#${rgb.map((part) => part.toString(16).padStart(2, '0')).join('')}`;
const mix = (from: Rgb, to: Rgb, share: number) =>
  from.map((part, index) => Math.round(part + ((to[index] ?? 0) - part) * share));

/** As WCAG defines them. */
function luminance(rgb: Rgb): number {
  const [red = 0, green = 0, blue = 0] = rgb.map((part) =>
    part <= 10 ? part / 255 / 12.92 : ((part / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one: Rgb, other: Rgb): number {
  const ratio = (luminance(one) + 0.05) / (luminance(other) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** The color, darkened by `from` or more, until it can be read on `ground`. */
function darkenedFor(ground: Rgb, color: Rgb, from = 0): Rgb {
  for (let share = from; share < 1; share += 0.04) {
    // Black alone would turn a pale color gray; the curve deepens its hue.
    const darker = mix(
      color.map((part) => 255 * (part / 255) ** (1 + share * DEEPENING)),
      BLACK,
      share,
    );
    if (contrast(darker, ground) >= READABLE) return darker;
  }
  return BLACK;
}

/** A pale wash of the color that stays darker than the page, so that what is readable on it is readable there too. */
function tintOf(color: Rgb): Rgb {
  // White alone would turn a dark color gray, so it is brightened first.
  const gain = Math.max(1, BRIGHT_ENOUGH / Math.max(...color, 1));
  const bright = color.map((part) => part * gain);
  for (let share = 0.88; share > 0; share -= 0.04) {
    const pale = mix(bright, WHITE, share);
    if (luminance(pale) <= PALEST_TINT) return pale;
  }
  return mix(color, BLACK, 0.06);
}

/** Colors made from the host's own, such that text keeps a contrast of 4.5:1 whichever they pick. */
export function paletteOf(themeColor: string) {
  const main = rgbOf(themeColor);
  const tint = tintOf(main);
  return {
    main: themeColor,
    onMain: hexOf(contrast(main, WHITE) >= 4.5 ? WHITE : darkenedFor(main, main, 0.8)),
    accent: hexOf(darkenedFor(tint, main)),
    tint: hexOf(tint),
  };
}
