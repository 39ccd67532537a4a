import { useEffect } from 'react';
import { ApiError } from '@/lib/api/errors';
import { transportFor } from '@/lib/api/transport';
import { createQueue, type Queue } from '@/lib/offline/queue/queue';
import { keepSending, thisDevice } from '@/lib/offline/thisDevice';
import { queryClient } from './queryClient';

export interface StayAccess {
  stayId: string;
  token: string;
}

const open = new Map<string, { queue: Queue; stop(): void }>();
const tokens = new Map<string, string>();

const reloadScreens = () =>
  queryClient.invalidateQueries(undefined, { throwOnError: true }).catch((error: unknown) => {
    if (error instanceof ApiError && error.passing) throw error;
  });

/** A stay's queue. It sends nothing until `useStayDelivery` has given it a token. */
export function outboxOf(stayId: string): Queue {
  const known = open.get(stayId);
  if (known) return known.queue;
  const queue = createQueue(
    stayId,
    thisDevice,
    transportFor(() => tokens.get(stayId)),
    { refresh: reloadScreens },
  );
  open.set(stayId, { queue, stop: keepSending(stayId, queue) });
  return queue;
}

/** Sends a stay's unsent messages and checkout, from now until the app closes. */
export function useStayDelivery(stay: StayAccess | undefined): void {
  const { stayId, token } = stay ?? {};
  useEffect(() => {
    if (!stayId || !token || tokens.get(stayId) === token) return;
    tokens.set(stayId, token);
    outboxOf(stayId).wake();
  }, [stayId, token]);
}

/** Keeps a stay's unsent work, and sends none of it until the stay has a token again. */
export const pauseOutbox = (stayId: string) => void tokens.delete(stayId);

/** Removes a stay's unsent work from this device. */
export async function forgetOutbox(stayId: string): Promise<void> {
  await outboxOf(stayId).erase();
  open.get(stayId)?.stop();
  open.delete(stayId);
}
