import { useEffect } from 'react';
import { isUnreadReply, markThreadRead, saveThread } from '@/lib/offline/guidebook/thread';
import { useGuidebook, useStay, useWriteTurn } from './guidebook';
import { useLooking, useThread } from './messages';
import { reloadSavedThread, useSavedThread } from './savedThread';
import { outboxOf } from './stayDelivery';
import { useCatchUp } from './useCatchUp';

const READING = { route: 'POST /messages/read', label: 'Read a reply', onRefusal: 'ignore' } as const;

/** The guest's thread. Until the server answers, `saved` is what this device last showed of it. */
export function useGuestThread() {
  const { code } = useGuidebook();
  const stay = useStay();
  const writeTurn = useWriteTurn();
  const thread = useThread(stay);
  useCatchUp(thread);
  const messages = thread.data?.messages;
  const saved = useSavedThread(!messages);

  useEffect(() => {
    // With storage full the thread still shows; only its copy for a restart is missing.
    if (messages?.length) writeTurn?.(() => saveThread(code, messages)).catch(() => undefined);
  }, [code, messages, writeTurn]);

  const { stayId } = stay;
  const looking = useLooking();
  const upTo = saved.findLast(isUnreadReply)?.position;
  useEffect(() => {
    if (!looking || !(messages || upTo)) return;
    // What was read from the device reaches the server through the queue.
    const told = upTo && outboxOf(stayId).add(stayId, { ...READING, body: { stayId, upTo } });
    Promise.all([told, writeTurn?.(() => markThreadRead(code, stayId))]).then(reloadSavedThread, () => undefined);
  }, [code, stayId, messages, upTo, looking, writeTurn]);

  return { thread, saved };
}
