import { useEffect, useState } from 'react';
import { recoverPhotos, type Picked } from '@/lib/device/picker';
import { drafts } from '@/lib/offline/drafts';

/** What a photo is being taken for. */
export type Errand = { propertyId: string } & (
  { kind: 'turnover'; turnoverId: string; itemId?: string } | { kind: 'issue'; issueId: string } | { kind: 'report' }
);

const NAME = 'camera';

/** Android may close the app while the camera is open, so the errand is written down first. */
export const noteErrand = (userId: string, errand: Errand) => drafts.write(userId, NAME, errand).catch(() => undefined);

export const forgetErrand = (userId: string) => drafts.remove(userId, NAME).catch(() => undefined);

/** The photos that came back after such a restart, with what they were for. */
export function useInterruptedErrand(userId: string) {
  const [found, setFound] = useState<{ errand: Errand; photos: Picked[] }>();
  useEffect(() => {
    void drafts.read<Errand>(userId, NAME).then(async (errand) => {
      if (!errand) return;
      const photos = await recoverPhotos();
      await forgetErrand(userId);
      if (photos.length > 0) setFound({ errand, photos });
    });
  }, [userId]);
  return found;
}
