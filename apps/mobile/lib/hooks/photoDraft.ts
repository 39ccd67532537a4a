import { useEffect } from 'react';
import { recoverPhotos, type Picked } from '@/lib/device/picker';
import { drafts } from '@/lib/offline/drafts';
import { draftPhotos, useDraftPhotos } from './draftPhotos';

const ignore = () => undefined;

/** The photos of a form that is not sent yet. They survive a restart, even one while the camera is open. */
export function usePhotoDraft(owner: string, name: string, most: number) {
  const photos = useDraftPhotos(owner, name).data ?? [];
  const cameraOpen = `camera/${name}`;

  useEffect(() => {
    async function recover() {
      if (!(await drafts.read(owner, cameraOpen))) return;
      await drafts.remove(owner, cameraOpen);
      await draftPhotos.add(owner, name, await recoverPhotos());
    }
    recover().catch(ignore);
  }, [owner, name, cameraOpen]);

  const remove = (paths: string[]) => draftPhotos.remove(owner, name, paths).catch(ignore);
  return {
    photos,
    thumbnails: photos.map(({ path, uri }) => ({ id: path, uri, onRemove: () => void remove([path]) })),
    picker: {
      room: most - photos.length,
      onOpen: () => drafts.write(owner, cameraOpen, true),
      onPicked: (picked: Picked[]) => draftPhotos.add(owner, name, picked),
      onEnd: () => void drafts.remove(owner, cameraOpen).catch(ignore),
    },
    clear: () => remove(photos.map(({ path }) => path)),
  };
}
