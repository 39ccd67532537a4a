import { useQuery } from '@tanstack/react-query';
import { messagesApi } from '@/lib/api/messages';
import { isUnreadReply, markThreadRead, saveThread } from '@/lib/offline/guidebook/thread';
import { useGuidebook, useWriteTurn } from './guidebook';
import { reloadSavedThread, useSavedThread } from './savedThread';

/** How many of the host's messages this stay has not read. Those are saved too, so that they open with no signal. */
export function useGuestUnread(): number {
  const { code, stay, online } = useGuidebook();
  const writeTurn = useWriteTurn();
  const { data, isError } = useQuery({
    queryKey: ['unread', stay?.stayId],
    async queryFn() {
      const answer = await messagesApi.unread(stay?.token);
      if (!stay) return answer;
      const thread = answer.unread > 0 && (await messagesApi.list(stay));
      const save = () => (thread ? saveThread(code, thread.items) : markThreadRead(code, stay.stayId));
      // With storage full the count still shows.
      writeTurn?.(save).then(reloadSavedThread, () => undefined);
      return answer;
    },
    enabled: stay !== undefined,
    meta: { topics: ['message'] },
  });
  const cutOff = isError || !online;
  const saved = useSavedThread(cutOff);
  return cutOff ? saved.filter(isUnreadReply).length : (data?.unread ?? 0);
}
