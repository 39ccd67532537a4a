import { useMemo } from 'react';
import { useWorkspace } from '@/lib/hooks/workspace';

export interface OwnProperty {
  id: string;
  name: string;
  address: string;
}

const alphabet = new Intl.Collator(undefined, { numeric: true });

/** The properties that this host can assign, by name. */
export function useOwnProperties() {
  const { data, error, refetch } = useWorkspace();
  const own: OwnProperty[] | undefined = useMemo(
    () => data?.filter(({ access }) => access.isOwner).sort((a, b) => alphabet.compare(a.name, b.name)),
    [data],
  );
  return { data: own, error, refetch };
}
