import { File } from 'expo-file-system';
import type { ImagePickerAsset } from 'expo-image-picker';

export const sizeOf = async (uri: string): Promise<number> => new File(uri).size;

/** React Native's networking streams the file that this names. */
export const formPart = async (uri: string) =>
  ({ uri, name: 'upload', type: 'application/octet-stream' }) as unknown as Blob;

export const exifOf = async (asset: ImagePickerAsset): Promise<Record<string, unknown>> => asset.exif ?? {};
