import type { Media } from '@guestbook/domain/contract/media';
import { momentLabel } from '@guestbook/domain/times';
import { plural } from '@guestbook/domain/words';
import { IconButton } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { confirm, toastError } from '@/components/ui/Overlays';
import { Thumbnails } from '@/components/ui/Thumbnails';
import { colors } from '@/constants/tokens';
import { downloadPhoto } from '@/lib/hooks/reports';
import { useWorkPhotos } from '@/lib/hooks/workPhotos';

type Evidence = Media & { late?: boolean; senderId?: string | null };

function captionOf({ senderName, takenAt, receivedAt }: Evidence) {
  const times = [takenAt && `Taken ${momentLabel(takenAt)}`, receivedAt && `Received ${momentLabel(receivedAt)}`];
  return [senderName, ...times].filter(Boolean).join('\n');
}

export function StillUploading({ media, action }: { media: Media[]; action?: { label: string; onPress(): void } }) {
  const count = media.filter(({ status }) => status === 'uploading').length;
  if (count === 0) return null;
  return <Notice icon="cloud-upload-outline" title={`${plural(count, 'photo')} still uploading`} action={action} />;
}

interface Props {
  media: Evidence[];
  removal?: { allowed(photo: Evidence): boolean; remove(id: string): Promise<unknown> };
}

/** Thumbnails whose full-screen view says who sent each and when, with a download button. */
export function FieldPhotos({ media, removal }: Props) {
  async function remove(id: string) {
    const question = { title: 'Remove this photo?', detail: "This can't be undone.", action: 'Remove', danger: true };
    if (await confirm(question)) await removal?.remove(id).catch(toastError);
  }

  const photos = useWorkPhotos(media).map((thumbnail, index) => {
    const photo = media[index];
    if (!photo) return thumbnail;
    const download = () => downloadPhoto(photo).catch(toastError);
    return {
      ...thumbnail,
      status: thumbnail.status ?? (photo.late ? 'Late' : undefined),
      caption: captionOf(photo),
      onRemove: removal?.allowed(photo) ? () => remove(photo.id) : undefined,
      actions: photo.status === 'ready' && (
        <IconButton icon="download-outline" label="Download photo" color={colors.onMain} onPress={download} />
      ),
    };
  });
  return <Thumbnails photos={photos} />;
}
