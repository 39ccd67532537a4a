import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const shareImageLabel = 'Share the QR image';

/** Phones draw at their own pixel density. */
export const sharedImageSize = undefined;

export async function shareImage(name: string, base64Png: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  // Android breaks base64 into lines.
  file.write(base64Png.replace(/\s/g, ''), { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
}
