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

const nameOf = (propertyId: string) => `report-photos/${propertyId}`;
const keyOf = (userId: string, propertyId: string) => ['report photos', userId, propertyId];
const read = async (userId: string, propertyId: string) =>
  (await drafts.read<Kept[]>(userId, nameOf(propertyId))) ?? [];

async function change(userId: string, propertyId: string, edit: (kept: Kept[]) => Kept[]) {
  await drafts.write(userId, nameOf(propertyId), edit(await read(userId, propertyId)));
  await queryClient.invalidateQueries({ queryKey: keyOf(userId, propertyId) });
}

/** The photos of a report that is still being written. They are durable files, so they survive a restart. */
export const reportPhotos = {
  async add(userId: string, propertyId: string, photos: Picked[]): Promise<void> {
    for (const { uri, takenAt } of photos) {
      const path = `drafts/${userId}/${newId()}.jpg`;
      await files.keep(path, uri);
      await change(userId, propertyId, (kept) => [...kept, { path, takenAt }]);
    }
  },

  async remove(userId: string, propertyId: string, paths: string[]): Promise<void> {
    await change(userId, propertyId, (kept) => kept.filter(({ path }) => !paths.includes(path)));
    await Promise.all(paths.map(files.remove));
  },
};

export const useReportPhotos = (userId: string, propertyId: string) =>
  useQuery({
    queryKey: keyOf(userId, propertyId),
    async queryFn(): Promise<(Kept & Picked)[]> {
      const kept = await read(userId, propertyId);
      const uris = await Promise.all(kept.map(({ path }) => files.uri(path)));
      return kept.flatMap((photo, index) => (uris[index] ? [{ ...photo, uri: uris[index] }] : []));
    },
  });
