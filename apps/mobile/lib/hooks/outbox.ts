import { useMemo, useSyncExternalStore } from 'react';
import { useConnection } from '@/lib/api/connection';
import { isPhoto, photoPath, type Change, type Photos } from '@/lib/offline/queue/entry';
import { FAILED, photoStatus, useFileUris } from './localPhotos';
import { outboxOf, useStayDelivery, type StayAccess } from './stayDelivery';

export type { Entry } from '@/lib/offline/queue/entry';

function useStayQueue(stay: StayAccess) {
  const { stayId } = stay;
  useStayDelivery(stay);
  const queue = useMemo(() => outboxOf(stayId), [stayId]);
  return { queue, entries: useSyncExternalStore(queue.subscribe, queue.entries) };
}

/** A guest's unsent writes. One that is delivered stays until the open screens have read it back from the server. */
export function useOutbox(stay: StayAccess) {
  const { queue, entries } = useStayQueue(stay);
  return {
    entries,
    /** Resolves once it is on disk, or rejects with words fit to show. */
    add: ({ photos, ...change }: Change & { photos?: Photos }) =>
      queue.add(stay.stayId, change, photos && { ...photos, label: 'Photo' }),
    retry: (id: string) => queue.retry([id]),
    discard: (id: string) => queue.discard([id]),
  };
}

/** The photos of one message or checkout that are still in the queue, as `Thumbnails` takes them. */
export function useOutboxPhotos(stay: StayAccess, ownerId: string) {
  const { queue, entries } = useStayQueue(stay);
  const online = useConnection((connection) => connection.online);
  const photos = entries.filter((entry) => isPhoto(entry) && entry.body.ownerId === ownerId);
  const statuses = useSyncExternalStore(queue.subscribe, () =>
    photos.map((photo) => photoStatus(queue, photo, online)).join(),
  ).split(',');
  const uris = useFileUris(photos.map(({ id }) => photoPath(stay.stayId, id)));
  return photos.map(({ id, state, reason }, index) => ({
    id,
    uri: uris[photoPath(stay.stayId, id)],
    status: statuses[index] || undefined,
    onRetry: statuses[index] === FAILED ? () => void queue.retry([id]) : undefined,
    ...(state === 'refused' && { reason, onRemove: () => void queue.discard([id]) }),
  }));
}
