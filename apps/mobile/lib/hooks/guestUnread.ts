import { useQuery } from '@tanstack/react-query';
import { messagesApi } from '@/lib/api/messages';
import type { StayAccess } from './stayDelivery';

/** How many of the host's messages this stay has not read. */
export function useGuestUnread(stay: StayAccess | undefined): number {
  const { data } = useQuery({
    queryKey: ['unread', stay?.stayId],
    queryFn: () => messagesApi.unread(stay?.token),
    enabled: stay !== undefined,
    meta: { topics: ['message'] },
  });
  return data?.unread ?? 0;
}
