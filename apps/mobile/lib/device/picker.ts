import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { exifMoment } from '@guestbook/domain/exif';
import { limits, megabytes } from '@guestbook/domain/limits';
import { exifOf, sizeOf } from './localFile';
import { inSystemScreen } from './systemScreen';

/** A temporary file, ready to upload. Whoever must keep it copies it with `files.keep`. */
export interface Picked {
  uri: string;
  takenAt?: string;
}

export type PhotoSource = 'camera' | 'library';

const LONG_EDGE = 2048;

async function compress(uri: string): Promise<string> {
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const side = original.width >= original.height ? 'width' : 'height';
  for (let edge = Math.min(LONG_EDGE, original[side]); ; edge = Math.round(edge * 0.75)) {
    const image = await ImageManipulator.manipulate(uri)
      .resize({ [side]: edge })
      .renderAsync();
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
    image.release();
    if ((await sizeOf(saved.uri)) <= limits.storedImageBytes) {
      original.release();
      return saved.uri;
    }
  }
}

async function preparePhotos(result: ImagePicker.ImagePickerResult, source: PhotoSource): Promise<Picked[]> {
  const photos: Picked[] = [];
  for (const asset of result.assets ?? []) {
    // Compression drops EXIF, so the time is read first.
    const takenAt = exifMoment(await exifOf(asset)) ?? (source === 'camera' ? new Date().toISOString() : undefined);
    // What the device cannot decode (HEIC in most browsers) goes as it is, for the server to convert or refuse.
    photos.push({ uri: await compress(asset.uri).catch(() => asset.uri), takenAt });
  }
  return photos;
}

/** Resolves to no photos when the person cancels. Throws words fit to show when the camera is not allowed. */
export async function pickPhotos(source: PhotoSource, most: number): Promise<Picked[]> {
  const options = { mediaTypes: 'images', exif: true, quality: 1 } as const;
  if (source === 'library') {
    const result = await inSystemScreen(
      ImagePicker.launchImageLibraryAsync({
        ...options,
        allowsMultipleSelection: most > 1,
        selectionLimit: most,
      }),
    );
    if ((result.assets?.length ?? 0) > most)
      throw new Error(`There is room for ${most} more here. Choose fewer photos.`);
    return preparePhotos(result, source);
  }
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw new Error('The camera is off for this app. Allow it in Settings, or choose a photo instead.');
  }
  return preparePhotos(await inSystemScreen(ImagePicker.launchCameraAsync(options)), source);
}

/** The photos that were being taken when Android closed the app behind the camera. */
export async function recoverPhotos(): Promise<Picked[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? preparePhotos(result, 'camera') : [];
}

/** Refuses a video that the server would refuse, before any of it is sent. */
export async function pickVideo(): Promise<Picked | undefined> {
  const { assets } = await inSystemScreen(
    ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'videos',
      // iPhones film in HEVC, which many guests' browsers cannot play, and keep older videos only in iCloud.
      preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
      shouldDownloadFromNetwork: true,
    }),
  );
  const asset = assets?.[0];
  if (!asset) return undefined;
  // The picker reports milliseconds on phones and seconds in browsers.
  const seconds = (asset.duration ?? 0) / (Platform.OS === 'web' ? 1 : 1000);
  if (Number.isFinite(seconds) && Math.round(seconds) > limits.videoSeconds) {
    throw new Error(`This video is over the ${limits.videoSeconds / 60} minute limit.`);
  }
  if ((asset.fileSize ?? (await sizeOf(asset.uri))) > limits.videoBytes) {
    throw new Error(`This video is over the ${megabytes(limits.videoBytes)} limit.`);
  }
  return { uri: asset.uri };
}
