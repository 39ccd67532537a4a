import type { Media } from '@guestbook/domain/contract/media';
import { momentLabel } from '@guestbook/domain/times';
import { IconButton } from '@/components/ui/Button';
import { confirm, toastError } from '@/components/ui/Overlays';
import { Thumbnails } from '@/components/ui/Thumbnails';
import { colors } from '@/constants/tokens';
import { downloadPhoto } from '@/lib/hooks/reports';
import { useWorkPhotos } from '@/lib/hooks/workPhotos';

type Evidence = Media & { late?: boolean };

function captionOf({ senderName, takenAt, receivedAt }: Evidence) {
  const times = [takenAt && `Taken ${momentLabel(takenAt)}`, receivedAt && `Received ${momentLabel(receivedAt)}`];
  return [senderName, ...times].filter(Boolean).join('\n');
}

interface Props {
  media: Evidence[];
  removal?: { allowed(photo: Media): boolean; remove(id: string): Promise<unknown> };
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
