import type { ImagePickerAsset } from 'expo-image-picker';

export const formPart = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

export const sizeOf = async (uri: string): Promise<number> => (await formPart(uri)).size;

export async function exifOf(asset: ImagePickerAsset): Promise<Record<string, unknown>> {
  try {
    const { parse } = await import('exifr/dist/lite.esm.mjs');
    return (await parse(await formPart(asset.uri), { reviveValues: false, gps: false })) ?? {};
  } catch {
    // Screenshots and edited pictures often have none.
    return {};
  }
}
