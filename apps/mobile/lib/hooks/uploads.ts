import { useMutation } from '@tanstack/react-query';
import { create } from 'zustand';
import type { MediaTarget, Picture } from '@guestbook/domain/contract/media';
import { ApiError } from '@/lib/api/errors';
import { deleteMedia, uploadMedia } from '@/lib/api/media';
import { useSession } from '@/lib/api/session';
import { newId } from '@/lib/device/ids';
import type { Picked } from '@/lib/device/picker';
import { queryClient } from './queryClient';

export { mediaUrl } from '@/lib/api/media';

export type UploadTarget = Pick<MediaTarget, 'ownerType' | 'ownerId' | 'itemId'>;

export interface Upload extends Picked {
  id: string;
  target: UploadTarget;
  kind: Picture['kind'];
  percent: number;
  /** `passing` when trying again may work. */
  failure?: { message: string; passing: boolean };
}

/** Kept outside any screen, so an upload goes on, and a failed one waits, after the host has moved on. */
const useAll = create<Upload[]>(() => []);
const change = (next: (uploads: Upload[]) => Upload[]) => useAll.setState(next, true);
const update = (id: string, fields: Partial<Upload>) =>
  change((uploads) => uploads.map((upload) => (upload.id === id ? { ...upload, ...fields } : upload)));

const running = new Map<string, AbortController>();

/** One file at a time, in the order chosen. Photos have their own lane, so that they never wait for a video. */
const lanes = { image: Promise.resolve(), video: Promise.resolve() };

async function deliver({ id, target, uri, takenAt }: Upload, { signal }: AbortController) {
  if (signal.aborted) return;
  try {
    const onProgress = (fraction: number) => update(id, { percent: Math.floor(fraction * 100) });
    await uploadMedia({ ...target, id, takenAt }, uri, { signal, onProgress });
    await queryClient.invalidateQueries();
    discardUpload(id);
  } catch (error) {
    const passing = error instanceof ApiError && error.passing;
    update(id, { failure: { message: (error as Error).message, passing } });
  }
}

export function retryUpload(upload: Upload): void {
  const control = new AbortController();
  running.set(upload.id, control);
  update(upload.id, { percent: 0, failure: undefined });
  lanes[upload.kind] = lanes[upload.kind].then(() => deliver(upload, control));
}

export function startUploads(target: UploadTarget, picked: Picked[], kind: Upload['kind'] = 'image'): void {
  const added = picked.map((file) => ({ ...file, id: newId(), target, kind, percent: 0 }));
  change((uploads) => [...uploads, ...added]);
  added.forEach(retryUpload);
}

export function discardUpload(id: string): void {
  running.get(id)?.abort();
  running.delete(id);
  change((uploads) => uploads.filter((upload) => upload.id !== id));
}

/** Resolves once no upload needs these files: each has arrived or been discarded. */
export const uploadsEnded = (picked: Picked[]) =>
  new Promise<void>((resolve) => {
    const stop = useAll.subscribe(check);
    function check() {
      if (useAll.getState().some((upload) => picked.some(({ uri }) => uri === upload.uri))) return;
      stop();
      resolve();
    }
    check();
  });

useSession.subscribe((now, before) => {
  if (now.session?.user.id !== before.session?.user.id) for (const { id } of useAll.getState()) discardUpload(id);
});

/** A record's files that are on their way or have failed. */
export function useUploads({ ownerType, ownerId, itemId }: UploadTarget): Upload[] {
  return useAll().filter(
    ({ target }) => target.ownerId === ownerId && target.ownerType === ownerType && target.itemId === itemId,
  );
}

export const useRemoveMedia = () => useMutation({ mutationFn: deleteMedia });
