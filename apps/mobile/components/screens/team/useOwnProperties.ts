import { useMemo } from 'react';
import { byName } from '@guestbook/domain/urgency';
import { useWorkspace } from '@/lib/hooks/workspace';

export interface OwnProperty {
  id: string;
  name: string;
  address: string;
}

/** The properties that this host can assign, by name. */
export function useOwnProperties() {
  const { data, error, refetch } = useWorkspace();
  const own: OwnProperty[] | undefined = useMemo(
    () => data?.filter(({ access }) => access.isOwner).sort(byName),
    [data],
  );
  return { data: own, error, refetch };
}
