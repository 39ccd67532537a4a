import sharp from 'sharp';
import { colors, tones } from '../apps/mobile/constants/tokens';

/** An open book under a roof, in a 100-unit square. */
const emblem = `
  <path d="M20 45 50 21l30 24" fill="none" stroke="${tones.attention.line}" stroke-width="6.5" stroke-linecap="round" stroke-linejoin="round"/>
  <path d="M27 52c8-3 15-2 21 2.500v24c-6-4.500-13-5.500-21-2.500z" fill="${colors.onMain}"/>
  <path d="M73 52c-8-3-15-2-21 2.500v24c6-4.500 13-5.500 21-2.500z" fill="${colors.linkTint}"/>`;

const tile = (corner: number) => `<rect width="100" height="100" rx="${corner}" fill="${colors.main}"/>${emblem}`;

const pictures: [path: string, pixels: number, drawing: string][] = [
  ['assets/icon.png', 1024, tile(0)],
  ['assets/icon-foreground.png', 1024, `<g transform="translate(17 17) scale(.66)">${emblem}</g>`],
  // Android draws only its outline, in the status bar.
  ['assets/notification.png', 96, `<g transform="translate(-20 -19) scale(1.4)">${emblem}</g>`],
  ['assets/splash.png', 512, tile(22)],
  ['assets/mark.png', 264, tile(22)],
  ['public/icon-192.png', 192, tile(0)],
  ['public/icon-512.png', 512, tile(0)],
];

/** Draws the app's icons again: `node scripts/run.mjs icons`. */
export default async function icons(): Promise<void> {
  for (const [path, pixels, drawing] of pictures) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${pixels}" height="${pixels}">${drawing}</svg>`;
    await sharp(Buffer.from(svg)).png({ palette: true }).toFile(`apps/mobile/${path}`);
  }
}
