import { useEffect } from 'react';
import { saveThread } from '@/lib/offline/guidebook/thread';
import { useGuidebook, useStay, useWriteTurn } from './guidebook';
import { useThread } from './messages';
import { useSavedThread } from './savedThread';
import { useCatchUp } from './useCatchUp';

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

  return { thread, saved };
}
