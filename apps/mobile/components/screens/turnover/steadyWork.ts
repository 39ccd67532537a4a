import { useShallow } from 'zustand/react/shallow';
import type { PropertyWork } from '@/lib/hooks/workspace';

/** A property's work without its ticks. It stays the same object while only they change. */
export function useSteadyWork(work: PropertyWork) {
  const turnover = useShallow(({ ticks: _ticks, checkedItemIds: _ids, ...rest }: PropertyWork['turnover']) => rest)(
    work.turnover,
  );
  const summary = useShallow(({ id, name, address, access, openIssues, urgentIssues }: PropertyWork['summary']) => ({
    id,
    name,
    address,
    access,
    openIssues,
    urgentIssues,
  }))(work.summary);
  return useShallow(({ version: _version, ...rest }: PropertyWork) => ({ ...rest, turnover, summary }))(work);
}

export type SteadyWork = ReturnType<typeof useSteadyWork>;
