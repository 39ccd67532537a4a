import type { Picture } from '@guestbook/domain/contract/media';
import { confirm, toastError } from '@/components/ui/Overlays';
import { Column } from '@/components/ui/Stack';
import { Thumbnails } from '@/components/ui/Thumbnails';
import {
  discardUpload,
  mediaUrl,
  retryUpload,
  startUploads,
  useRemoveMedia,
  useUploads,
  type UploadTarget,
} from '@/lib/hooks/uploads';
import { AddPhoto } from './AddPhoto';
import { UploadFailures } from './UploadFailures';

export interface UploadsProps {
  /** A record that is already saved. */
  target: UploadTarget;
  media: Picture[];
  most: number;
}

/** A record's stored and unsent files of one kind, and how many more fit. */
export function useAttachments({ target, media, most }: UploadsProps, kind: Picture['kind']) {
  const stored = media.filter((file) => file.kind === kind);
  const unsent = useUploads(target).filter((file) => file.kind === kind && !stored.some(({ id }) => id === file.id));
  const removal = useRemoveMedia();
  async function remove(id: string) {
    const title = `Remove this ${kind === 'image' ? 'photo' : 'video'}?`;
    if (await confirm({ title, detail: 'It is deleted for good.', action: 'Remove', danger: true })) {
      removal.mutate(id, { onError: toastError });
    }
  }
  return { stored, unsent, room: most - stored.length - unsent.length, remove };
}

/** Photos that upload as soon as they are picked, with progress, retry and removal. */
export function DirectUploads(props: UploadsProps) {
  const { stored, unsent, room, remove } = useAttachments(props, 'image');
  const photos = [
    ...stored.map((photo) => ({
      id: photo.id,
      uri: mediaUrl(photo, 1280),
      smallUri: mediaUrl(photo, 320),
      color: photo.color,
      onRemove: () => void remove(photo.id),
    })),
    ...unsent.map((upload) => ({
      id: upload.id,
      uri: upload.uri,
      status: `${upload.percent}%`,
      onRetry: upload.failure && (() => retryUpload(upload)),
      onRemove: () => discardUpload(upload.id),
    })),
  ];
  return (
    <Column gap="sm">
      <Thumbnails photos={photos} />
      <UploadFailures uploads={unsent} thing="photo" />
      <AddPhoto room={room} onPicked={(picked) => startUploads(props.target, picked)} />
    </Column>
  );
}
