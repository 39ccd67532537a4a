import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSession } from '@/lib/api/session';
import { sendInBackground } from '@/lib/offline/backgroundDelivery';
import { drafts } from '@/lib/offline/drafts';
import { createEntryStore } from '@/lib/offline/queue/entryStore';
import { isAllSent, setReminder } from '@/lib/offline/reminder';
import { thisDevice } from '@/lib/offline/thisDevice';
import { forgetAccess, workspaceOf } from '@/lib/offline/workspace/current';
import { queryClient } from './queryClient';

function signedInWorkspace(userId?: string) {
  const user = useSession.getState().session?.user;
  return user && user.id === (userId ?? user.id) ? workspaceOf(user) : undefined;
}

/** Keeps the signed-in user's saved copy fresh and their work moving, with a reminder if they leave some behind. */
export function useFieldSync(userId: string | undefined): void {
  useEffect(() => {
    const workspace = userId && signedInWorkspace(userId);
    if (!workspace) return;
    const { queue } = workspace;
    let away = false;
    let reminding = false;

    function remind() {
      const wanted = away && !isAllSent(queue);
      if (wanted !== reminding) void setReminder(queue, (reminding = wanted));
    }

    void setReminder(queue, false);
    void sendInBackground(true);
    const leaving = AppState.addEventListener('change', (state) => {
      away = state === 'background';
      remind();
    });
    const stops = [
      () => leaving.remove(),
      queue.subscribe(remind),
      queryClient.getMutationCache().subscribe((event) => {
        if (event.type === 'updated' && event.action.type === 'success') workspace.refreshAll();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [userId]);
}

/** Resolves once the saved copy has caught up with a change made online, or has failed to. */
export async function refreshProperty(propertyId: string): Promise<void> {
  const queue = signedInWorkspace()?.queue;
  queue?.refresh(propertyId);
  queue?.wake();
  await queue?.refreshed();
}

/** Removes all that a deleted account has on this device, unsent work included. */
export async function forgetUser(userId: string): Promise<void> {
  const workspace = signedInWorkspace(userId);
  if (workspace) await forgetAccess(workspace);
  await Promise.all([
    createEntryStore(userId, thisDevice, { changed: () => undefined }).clear(),
    drafts.removeAll(userId),
    thisDevice.files.removeFolder(`drafts/${userId}`),
    sendInBackground(false),
  ]);
}
