import { useState } from 'react';
import type { Picked } from '@/lib/device/picker';
import { draftPhotos, useDraftPhotos } from './draftPhotos';
import { useUser } from './session';
import { uploadsEnded } from './uploads';

/**
 * The photo picked for a record that is not saved yet. Like the form's text, it survives a step back and a restart.
 * It can be dropped as soon as its upload has started.
 */
export function useWaitingPhoto(form: string) {
  const owner = useUser().id;
  const { data: kept = [] } = useDraftPhotos(owner, form);
  // Storage answers later, and a form that has just been saved must not still look edited.
  const [dropped, setDropped] = useState<string[]>([]);

  async function set(photo?: Picked): Promise<void> {
    if (photo) await draftPhotos.add(owner, form, [photo]);
    if (kept.length === 0) return;
    const paths = kept.map(({ path }) => path);
    setDropped(paths);
    draftPhotos.remove(owner, form, paths, uploadsEnded(kept)).catch(() => undefined);
  }

  const photo: Picked | undefined = kept.findLast(({ path }) => !dropped.includes(path));
  return [photo, set] as const;
}
