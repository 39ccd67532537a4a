import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import type { OutlinePage } from '@guestbook/domain/contract/pages';
import { draftNames, drafts } from '@/lib/offline/drafts';
import { useUser } from './session';

export { draftNames };

export const pageHasDraft = (names: readonly string[], { id, propertyId, type }: OutlinePage) =>
  names.includes(type === 'arrival' ? draftNames.arrival(propertyId) : draftNames.page(propertyId, id)) ||
  (type === 'checkout_list' && names.includes(draftNames.checklist(propertyId, 'checkout')));

/** The names of this user's drafts, so that a list can mark what was edited and not saved. */
export function useDraftNames(): readonly string[] {
  const { id } = useUser();
  const [names, setNames] = useState<readonly string[]>([]);
  useFocusEffect(
    useCallback(() => {
      const keep = (found: string[]) => setNames((shown) => (shown.join() === found.join() ? shown : found));
      const read = () => void drafts.names(id).then(keep, () => undefined);
      read();
      // An editor may close a moment before it drops its draft.
      return drafts.onRemoved(read);
    }, [id]),
  );
  return names;
}
