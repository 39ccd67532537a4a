import sharp, { type Sharp } from 'sharp';
import { limits } from '@guestbook/domain/limits';
import { Refusal, tooLarge, unsupportedFile } from '../../core/errors';
import { decodeHeic } from './heic';

// Each image is decoded once, so libvips' cache would only hold memory.
sharp.cache(false);
sharp.concurrency(1);

const WHITE = { r: 255, g: 255, b: 255 };

const open = (content: Buffer) => sharp(content, { failOn: 'truncated', limitInputPixels: false, autoOrient: true });

async function averageColor(jpeg: Buffer): Promise<string> {
  const pixels = await open(jpeg).resize(1, 1, { fit: 'fill', kernel: 'linear' }).toColorspace('srgb').raw().toBuffer();
  return `#${pixels.toString('hex', 0, 3)}`;
}

/** Upright, without metadata, and as large and fine as fits the stored limit. */
async function reencode(image: Sharp) {
  for (let edge: number = limits.storedImageEdge, quality = 82; ; edge = Math.round(edge * 0.8), quality = 72) {
    const { data, info } = await image
      .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: WHITE })
      .jpeg({ quality })
      .toBuffer({ resolveWithObject: true });
    if (data.length <= limits.storedImageBytes) return { content: data, width: info.width, height: info.height };
  }
}

async function toStoredJpeg(original: Buffer, mime: string) {
  const { width, height, exif, xmp, iptc, channels } = await open(original).metadata();
  if (width * height > limits.imagePixels) {
    throw tooLarge(`This photo is over the ${limits.imagePixels / 1e6} megapixel limit.`);
  }
  if (mime.startsWith('image/hei')) return reencode(await decodeHeic(original));

  // What the app sends is already right; storing it untouched keeps its quality.
  const bare = !exif && !xmp && !iptc && channels <= 3 && original.readUInt16BE(original.length - 2) === 0xffd9;
  const small = original.length <= limits.storedImageBytes && Math.max(width, height) <= limits.storedImageEdge;
  if (mime !== 'image/jpeg' || !bare || !small) return reencode(open(original));
  // Its end marker shows that it is not cut off, and its first pixel that its tables are sound.
  await open(original).extract({ left: 0, top: 0, width: 1, height: 1 }).raw().toBuffer();
  return { content: original, width, height };
}

export async function prepareImage(original: Buffer, mime: string, tinted: boolean) {
  try {
    const stored = await toStoredJpeg(original, mime);
    return { ...stored, color: tinted ? await averageColor(stored.content) : null };
  } catch (error) {
    throw error instanceof Refusal ? error : unsupportedFile('This photo is damaged or cut off. Choose it again.');
  }
}

export const resizeImage = (jpeg: Buffer, width: number) =>
  open(jpeg).resize({ width, withoutEnlargement: true }).jpeg({ quality: 76, progressive: true }).toBuffer();
