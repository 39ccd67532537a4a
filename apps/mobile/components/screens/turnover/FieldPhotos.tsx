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

/** Thumbnails whose full-screen view says who sent each and when, with a download button. */
export function useEvidence(media: Evidence[]) {
  return useWorkPhotos(media).map((thumbnail, index) => {
    const photo = media[index];
    if (!photo) return thumbnail;
    const download = () => downloadPhoto(photo).catch(toastError);
    return {
      ...thumbnail,
      status: thumbnail.status ?? (photo.late ? 'Late' : undefined),
      caption: captionOf(photo),
      actions: photo.status === 'ready' && (
        <IconButton icon="download-outline" label="Download photo" color={colors.onMain} onPress={download} />
      ),
    };
  });
}

export function FieldPhotos({ media, onRemove }: { media: Evidence[]; onRemove?(id: string): Promise<unknown> }) {
  const photos = useEvidence(media);
  async function remove(id: string) {
    const question = { title: 'Remove this photo?', detail: "This can't be undone.", action: 'Remove', danger: true };
    if (await confirm(question)) await onRemove?.(id).catch(toastError);
  }
  return <Thumbnails photos={photos.map((photo) => ({ ...photo, onRemove: onRemove && (() => remove(photo.id)) }))} />;
}
