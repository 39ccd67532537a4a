import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { toastError } from '@/components/ui/Overlays';
import { Inline } from '@/components/ui/Stack';
import { pickPhotos, type PhotoSource, type Picked } from '@/lib/device/picker';

interface Props {
  /** How many more photos fit. */
  room: number;
  /** Runs just before the camera opens, when Android may close the app. */
  onOpen?(): unknown;
  onPicked(photos: Picked[]): unknown;
  /** Runs last, whether photos were picked or not. */
  onEnd?(): void;
}

/** Picks and compresses photos, and says why when it cannot. */
export function usePhotoPicker({ room, onOpen, onPicked, onEnd }: Props) {
  const [busy, setBusy] = useState<PhotoSource>();
  async function pick(source: PhotoSource) {
    setBusy(source);
    try {
      await onOpen?.();
      const photos = await pickPhotos(source, room);
      if (photos.length > 0) await onPicked(photos);
      return true;
    } catch (error) {
      toastError(error);
      return false;
    } finally {
      setBusy(undefined);
      onEnd?.();
    }
  }
  return { pick, busy };
}

export function AddPhoto(props: Props) {
  const { pick, busy } = usePhotoPicker(props);
  if (props.room <= 0) return null;
  return (
    <Inline wrap>
      <Button
        icon="camera-outline"
        label="Take photo"
        busy={busy === 'camera'}
        onPress={() => pick('camera')}
        style={grow}
      />
      <Button
        icon="images-outline"
        label={props.room > 1 ? 'Add photos' : 'Add photo'}
        busy={busy === 'library'}
        onPress={() => pick('library')}
        style={grow}
      />
    </Inline>
  );
}

const grow = { flexGrow: 1, paddingHorizontal: 8 };
