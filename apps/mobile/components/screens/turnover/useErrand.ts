import type { Picked } from '@/lib/device/picker';
import { forgetErrand, noteErrand, type Errand } from '@/lib/hooks/cameraErrand';
import { useFieldActions } from '@/lib/hooks/fieldActions';
import { draftPhotos } from '@/lib/hooks/draftPhotos';
import { useUser } from '@/lib/hooks/session';

/** A photo picker's callbacks, for photos that must not be lost. */
export function useErrand(errand: Errand) {
  const userId = useUser().id;
  const actions = useFieldActions(errand.propertyId);
  return {
    onOpen: () => noteErrand(userId, errand),
    async onPicked(photos: Picked[]) {
      if (errand.kind === 'turnover') await actions.addPhotos(errand.turnoverId, photos, errand.itemId);
      else if (errand.kind === 'issue') await actions.addIssuePhotos(errand.issueId, photos);
      else await draftPhotos.add(userId, errand.propertyId, photos);
    },
    onEnd: () => forgetErrand(userId),
  };
}
