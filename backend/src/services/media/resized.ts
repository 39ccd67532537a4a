import type { ImageWidth } from '@guestbook/domain/vocabulary';
import type { Env } from '../context';
import { resizedKey } from './removal';

/** A stored image at a smaller width, made on first request and kept. */
export async function resizedImage({ files, log }: Env, storageKey: string, width: ImageWidth): Promise<Buffer> {
  const key = resizedKey(storageKey, width);
  if (await files.has(key)) return files.bytes(key);
  const { resizeImage } = await import('./images');
  const content = await resizeImage(await files.bytes(storageKey), width);
  await files.put(key, content).catch((error: unknown) => log.warn({ err: error }, 'could not keep a resized image'));
  return content;
}
