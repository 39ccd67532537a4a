import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import type { Picked } from '@/lib/device/picker';
import { onErrand, recoverErrand } from './cameraErrand';
import { draftPhotos, useDraftPhotos } from './draftPhotos';

const ignore = () => undefined;

/** The photos of a form that is not sent yet. They survive a restart, even one while the camera is open. */
export function usePhotoDraft(owner: string, form: string, most: number) {
  const { data: photos = [], isPending } = useDraftPhotos(owner, form);
  const [picking, setPicking] = useState(false);
  const errand = onErrand(owner, { kind: 'draft', form, screen: usePathname() });
  useEffect(() => void recoverErrand(owner).catch(ignore), [owner]);

  const remove = (paths: string[]) => draftPhotos.remove(owner, form, paths).catch(ignore);
  return {
    photos,
    /** False while a photo is still on its way into the form, when sending would leave it behind. */
    settled: !isPending && !picking,
    thumbnails: photos.map(({ path, uri }) => ({ id: path, uri, onRemove: () => void remove([path]) })),
    picker: {
      room: most - photos.length,
      onOpen() {
        setPicking(true);
        return errand.onOpen();
      },
      onPicked: (picked: Picked[]) => draftPhotos.add(owner, form, picked),
      onEnd() {
        setPicking(false);
        errand.onEnd();
      },
    },
    clear: () => remove(photos.map(({ path }) => path)),
  };
}
