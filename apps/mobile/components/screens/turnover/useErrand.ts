import type { Picked } from '@/lib/device/picker';
import { onErrand, type FieldErrand } from '@/lib/hooks/cameraErrand';
import { useFieldActions } from '@/lib/hooks/fieldActions';
import { useUser } from '@/lib/hooks/session';

/** A photo picker's callbacks, for the photos of a turnover or an issue. */
export function useErrand(errand: FieldErrand) {
  const actions = useFieldActions(errand.propertyId);
  return {
    ...onErrand(useUser().id, errand),
    onPicked: (photos: Picked[]) =>
      errand.kind === 'turnover'
        ? actions.addPhotos(errand.turnoverId, photos, errand.itemId)
        : actions.addIssuePhotos(errand.issueId, photos),
  };
}
