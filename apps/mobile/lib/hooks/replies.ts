import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { uploadMedia } from '@/lib/api/media';
import { messagesApi } from '@/lib/api/messages';
import { newId } from '@/lib/device/ids';
import type { Picked } from '@/lib/device/picker';

/**
 * Sends a reply from the staff, then its photos. If any part fails the draft stays,
 * and sending it again repeats only what the server does not have.
 */
export function useSendReply(stayId: string) {
  const keys = useRef(new Map<string, string>());
  function keyOf(part: string) {
    const key = keys.current.get(part) ?? newId();
    keys.current.set(part, key);
    return key;
  }
  return useMutation({
    async mutationFn({ text, photos }: { text: string; photos: Picked[] }) {
      const { id: ownerId } = await messagesApi.send({ stayId, text }, keyOf(text));
      for (const { uri, takenAt } of photos) {
        await uploadMedia({ id: keyOf(ownerId + uri), ownerType: 'message', ownerId, takenAt }, uri);
      }
      keys.current.clear();
    },
  }).mutateAsync;
}
