import { useQuery } from '@tanstack/react-query';
import { messagesApi } from '@/lib/api/messages';
import { saveThread } from '@/lib/offline/guidebook/thread';
import { useGuidebook, useWriteTurn } from './guidebook';
import { useSavedThread } from './savedThread';

/** How many of the host's messages this stay has not read. Those are saved too, so that they open with no signal. */
export function useGuestUnread(): number {
  const { code, stay } = useGuidebook();
  const writeTurn = useWriteTurn();
  const { data, isError } = useQuery({
    queryKey: ['unread', stay?.stayId],
    async queryFn() {
      const answer = await messagesApi.unread(stay?.token);
      if (stay && answer.unread > 0) {
        const { items } = await messagesApi.list(stay);
        // With storage full the count still shows.
        await writeTurn?.(() => saveThread(code, items)).catch(() => undefined);
      }
      return answer;
    },
    enabled: stay !== undefined,
    meta: { topics: ['message'] },
  });
  const saved = useSavedThread(isError);
  return data?.unread ?? saved.filter(({ senderRole, readAt }) => senderRole !== 'guest' && !readAt).length;
}
