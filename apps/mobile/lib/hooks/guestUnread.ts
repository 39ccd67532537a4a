import { useQuery } from '@tanstack/react-query';
import { call } from '@/lib/api/client';
import type { StayAccess } from './stayDelivery';

/** How many of the host's messages this stay has not read. */
export function useGuestUnread(stay: StayAccess | undefined): number {
  const { data } = useQuery({
    queryKey: ['unread', stay?.stayId],
    queryFn: () => call('GET /messages/unread', { token: stay?.token }),
    enabled: stay !== undefined,
    meta: { topics: ['message'] },
  });
  return data?.unread ?? 0;
}
