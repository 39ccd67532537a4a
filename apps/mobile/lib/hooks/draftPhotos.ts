import { useQuery } from '@tanstack/react-query';
import { files } from '@/lib/device/files';
import { newId } from '@/lib/device/ids';
import type { Picked } from '@/lib/device/picker';
import { drafts } from '@/lib/offline/drafts';
import { queryClient } from './queryClient';

interface Kept {
  path: string;
  takenAt?: string;
}

const nameOf = (form: string) => `report-photos/${form}`;
const keyOf = (owner: string, form: string) => ['draft photos', owner, form];
const read = async (owner: string, form: string) => (await drafts.read<Kept[]>(owner, nameOf(form))) ?? [];

async function change(owner: string, form: string, edit: (kept: Kept[]) => Kept[]) {
  await drafts.write(owner, nameOf(form), edit(await read(owner, form)));
  // Also for a form that has closed, which would reopen with a photo that is gone.
  await queryClient.invalidateQueries({ queryKey: keyOf(owner, form), refetchType: 'all' });
}

/**
 * The photos of a form that is still being written.
 * They are durable files, so they survive a restart.
 */
export const draftPhotos = {
  async add(owner: string, form: string, photos: Picked[]): Promise<void> {
    for (const { uri, takenAt } of photos) {
      const path = `drafts/${owner}/${newId()}.jpg`;
      await files.keep(path, uri);
      await change(owner, form, (kept) => [...kept, { path, takenAt }]);
    }
  },

  /** The form loses them at once. Their files stay until `unused` resolves. */
  async remove(owner: string, form: string, paths: string[], unused?: Promise<void>): Promise<void> {
    await change(owner, form, (kept) => kept.filter(({ path }) => !paths.includes(path)));
    await unused;
    await Promise.all(paths.map(files.remove));
  },
};

export const useDraftPhotos = (owner: string, form: string) =>
  useQuery({
    queryKey: keyOf(owner, form),
    async queryFn(): Promise<(Kept & Picked)[]> {
      const kept = await read(owner, form);
      const uris = await Promise.all(kept.map(({ path }) => files.uri(path)));
      return kept.flatMap((photo, index) => (uris[index] ? [{ ...photo, uri: uris[index] }] : []));
    },
  });
