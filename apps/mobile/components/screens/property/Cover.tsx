import { Button } from '@/components/ui/Button';
import { Progress } from '@/components/ui/Progress';
import { Inline } from '@/components/ui/Stack';
import type { Picked } from '@/lib/device/picker';
import { useUploads, type UploadTarget } from '@/lib/hooks/uploads';
import { usePhotoPicker } from '../media/AddPhoto';
import { UploadFailures } from '../media/UploadFailures';

export const coverTarget = (propertyId: string): UploadTarget => ({ ownerType: 'property', ownerId: propertyId });

/** Shows a cover that is on its way or has failed. */
export function CoverUploads({ propertyId }: { propertyId: string }) {
  const uploads = useUploads(coverTarget(propertyId));
  const running = uploads.find(({ failure }) => !failure);
  return (
    <>
      {running && <Progress done={running.percent} of={100} label="Uploading the cover photo" />}
      <UploadFailures uploads={uploads} thing="cover photo" />
    </>
  );
}

export function CoverButtons({ onPicked, onRemove }: { onPicked(photos: Picked[]): unknown; onRemove?(): unknown }) {
  const { pick, busy } = usePhotoPicker({ room: 1, onPicked });
  return (
    <Inline wrap>
      <Button
        icon="image-outline"
        label={onRemove ? 'Change cover' : 'Add a cover photo'}
        busy={busy !== undefined}
        onPress={() => pick('library')}
        style={{ flexGrow: 1 }}
      />
      {onRemove && <Button label="Remove" spoken="Remove cover" onPress={onRemove} style={{ flexGrow: 1 }} />}
    </Inline>
  );
}
