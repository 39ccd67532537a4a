import { useMemo } from 'react';
import type { FieldActions } from '@/lib/offline/workspace/actions';
import { useOwnWorkspace } from './workspace';

/** What can be done at a property with no signal. Each resolves once on disk, or rejects with words fit to show. */
export function useFieldActions(propertyId: string): FieldActions {
  const workspace = useOwnWorkspace();
  return useMemo(() => workspace.actionsFor(propertyId), [workspace, propertyId]);
}
