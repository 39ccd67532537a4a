import { useMemo, useState } from 'react';
import type { FieldActions } from '@/lib/offline/workspace/actions';
import { useFromWorkspace, useOwnWorkspace } from './workspace';

/** What can be done at a property with no signal. Each resolves once on disk, or rejects with words fit to show. */
export function useFieldActions(propertyId: string): FieldActions {
  const workspace = useOwnWorkspace();
  return useMemo(() => workspace.actionsFor(propertyId), [workspace, propertyId]);
}

/** A task's tick. It shows first and is saved straight after that frame; if it cannot be saved, it is taken back. */
export function useTick(propertyId: string, itemId: string) {
  const { tick } = useFieldActions(propertyId);
  const saved = useFromWorkspace(
    ({ views }) => views.property(propertyId)?.turnover.checkedItemIds.includes(itemId) ?? false,
  );
  const [unsaved, setUnsaved] = useState<{ checked: boolean }>();
  const checked = unsaved?.checked ?? saved;

  async function toggle() {
    const change = { checked: !checked };
    setUnsaved(change);
    await new Promise((resolve) => setTimeout(resolve));
    await tick(itemId, change.checked).finally(() => setUnsaved((latest) => (latest === change ? undefined : latest)));
  }
  return { checked, saved, toggle };
}
