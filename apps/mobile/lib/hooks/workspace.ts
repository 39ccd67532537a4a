import { useEffect, useMemo, useSyncExternalStore } from 'react';
import type { Issue } from '@guestbook/domain/contract/issues';
import { ApiError } from '@/lib/api/errors';
import { NO_ACCESS } from '@/lib/offline/workspace/actions';
import { workspaceOf } from '@/lib/offline/workspace/current';
import { overlayIssue } from '@/lib/offline/workspace/overlay';
import { RENEW_AFTER_MS, type Workspace } from '@/lib/offline/workspace/workspace';
import { useUser } from './session';

export type { PropertyWork } from '@/lib/offline/workspace/overlay';
export type { PropertyRow } from '@/lib/offline/workspace/views';

const noAccess = new ApiError(404, { code: 'not_found', message: NO_ACCESS });

export function useOwnWorkspace(): Workspace {
  const { id, displayName } = useUser();
  // Held, so that a screen's last render after a sign-out does not open it again.
  return useMemo(() => workspaceOf({ id, displayName }), [id, displayName]);
}

/** Renders again only when what `select` returns is another value. */
export function useFromWorkspace<Value>(select: (workspace: Workspace) => Value): Value {
  const workspace = useOwnWorkspace();
  return useSyncExternalStore(workspace.subscribe, () => select(workspace));
}

/** Fits `Loaded`. A failed refresh is an error only while there is nothing saved to show. */
function useSaved<Data>(select: (workspace: Workspace) => Data | undefined, propertyId?: string) {
  const workspace = useOwnWorkspace();
  const data = useFromWorkspace(select);
  const error = useFromWorkspace(({ copy }) => {
    const state = copy.state.getState();
    if (data !== undefined) return null;
    return propertyId && state.gone.has(propertyId) ? noAccess : (state.error ?? null);
  });

  async function refetch() {
    workspace.refreshAll();
    if (propertyId) workspace.queue.refresh(propertyId);
    workspace.queue.wake('tap');
    await workspace.queue.refreshed();
  }
  return { data, error, refetch };
}

/** Every property, from the saved copy, with unsent work laid over it. */
export const useWorkspace = () => useSaved(({ views }) => views.rows());

export const usePropertyRow = (propertyId: string | undefined) =>
  useFromWorkspace(({ views }) => views.rows()?.find(({ id }) => id === propertyId));

export const useOpenIssues = () => useSaved(({ views }) => views.openIssues());

export function usePropertyWork(propertyId: string) {
  const workspace = useOwnWorkspace();
  useEffect(() => {
    const renew = () => void workspace.keepFresh(propertyId);
    const timer = setInterval(renew, RENEW_AFTER_MS);
    renew();
    return () => clearInterval(timer);
  }, [workspace, propertyId]);
  return useSaved(({ views }) => views.property(propertyId), propertyId);
}

/** An issue with its unsent notes and photos. An open one is in the saved copy; any other must be `fetched`. */
export function useIssueWork(id: string, fetched?: Issue) {
  const workspace = useOwnWorkspace();
  const saved = useFromWorkspace(({ views }) => views.openIssues())?.find((issue) => issue.id === id);
  const entries = useFromWorkspace(({ queue }) => queue.entries());
  const savedUnsent = useFromWorkspace(({ views }) => saved && views.property(saved.propertyId)?.unsent);
  const propertyId = saved?.propertyId;
  useEffect(() => void (propertyId && workspace.keepFresh(propertyId)), [workspace, propertyId]);

  return useMemo(() => {
    if (saved && savedUnsent && fetched?.status !== 'resolved') return { ...saved, unsentIds: savedUnsent };
    if (!fetched) return undefined;
    const unsentIds = new Set<string>();
    const issue = overlayIssue(fetched, entries, workspace.author, unsentIds);
    return { ...issue, unsent: false, unsentIds: unsentIds as ReadonlySet<string> };
  }, [saved, savedUnsent, fetched, entries, workspace]);
}

/** Who did what while this device was away: at one property, or at all of them. */
export function useNotices(propertyId?: string) {
  const { queue } = useOwnWorkspace();
  const notices = useFromWorkspace((workspace) => workspace.notices());
  return notices
    .filter((notice) => !propertyId || notice.propertyId === propertyId)
    .map((notice) => ({ ...notice, dismiss: () => queue.discard(notice.entryIds) }));
}
