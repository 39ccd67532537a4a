import type { Media } from '@guestbook/domain/contract/media';
import type { Thumbnail } from '@/components/ui/Thumbnails';
import { mediaUrl } from '@/lib/hooks/uploads';

function stored(photo: Media): Thumbnail {
  const { id, status, color } = photo;
  if (status === 'ready') return { id, color, uri: mediaUrl(photo, 1280), smallUri: mediaUrl(photo, 320) };
  return { id, uri: undefined, status: status === 'failed' ? 'Not sent' : 'On its way' };
}

/** The server's photos, with this device's own copy in place of each that it is still sending. */
export const thumbnailsOf = (media: Media[], sending: Thumbnail[] = []): Thumbnail[] => [
  ...new Map([...media.map(stored), ...sending].map((photo) => [photo.id, photo])).values(),
];
