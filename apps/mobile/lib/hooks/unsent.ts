import { useMemo } from 'react';
import { signOut } from '@/lib/api/accounts';
import { useConnection } from '@/lib/api/connection';
import type { AppKept } from '@/lib/device/offlineApp';
import { sendInBackground } from '@/lib/offline/backgroundDelivery';
import { tally } from '@/lib/offline/queue/decisions';
import { isPhoto, isUnsent, photoPath, type Entry } from '@/lib/offline/queue/entry';
import { syncStatus, waitingWords, type SyncFacts, type SyncStatus } from '@/lib/offline/syncStatus';
import { NO_ACCESS } from '@/lib/offline/workspace/actions';
import { forgetAccess } from '@/lib/offline/workspace/current';
import { useStaffApp } from '@/lib/offline/workspace/staffApp';
import type { Workspace } from '@/lib/offline/workspace/workspace';
import { FAILED, photoStatus, useFileUris } from './localPhotos';
import { useFromWorkspace, useOwnWorkspace } from './workspace';

export type { Entry, SyncStatus };

function copyState({ copy, pictures }: Workspace, app?: AppKept): SyncFacts['copy'] {
  const { list, unsaved } = copy.state.getState();
  const { missing, unsaved: picturesUnsaved } = pictures.state.getState();
  if (unsaved || picturesUnsaved || app === 'noRoom') return 'unsaved';
  return !list || copy.isBehind() || missing > 0 || !app || app === 'interrupted' ? 'saving' : 'saved';
}

/** Where this person's work is. Undefined for the moment that it takes to read the queue. */
export function useSyncStatus() {
  const online = useConnection((connection) => connection.online);
  const entries = useFromWorkspace(({ queue }) => (queue.loaded() ? queue.entries() : undefined));
  const troubled = useFromWorkspace(({ queue }) => queue.troubled());
  const unreadable = useFromWorkspace(({ queue }) => queue.unreadable());
  const notices = useFromWorkspace((workspace) => workspace.notices().length);
  const app = useStaffApp(({ kept }) => kept);
  const copy = useFromWorkspace((workspace) => copyState(workspace, app));
  if (!entries) return undefined;
  const facts = { ...tally(entries), online, troubled, unreadable, notices, copy };
  return { ...facts, ...syncStatus(facts), waiting: waitingWords(facts), opensOffline: app !== 'unsupported' };
}

export interface UnsentGroup {
  key: string;
  place: string;
  refused: boolean;
  /** Set when the property itself is gone, which is then the reason for all of it. */
  lostAccess?: string;
  data: Entry[];
}

/** What is still on this device, by property and in the order that it will go, with refused work first. */
export function useUnsent() {
  const { queue } = useOwnWorkspace();
  const entries = useFromWorkspace(() => queue.entries());
  const list = useFromWorkspace(({ copy }) => copy.state.getState().list);
  const groups = useMemo(() => {
    const found = new Map<string, UnsentGroup>();
    for (const entry of entries) {
      const refused = entry.state === 'refused';
      if (entry.onRefusal === 'ignore' || !(refused || isUnsent(entry))) continue;
      const key = `${refused}/${entry.lane}`;
      const lostAccess = refused && list?.every(({ id }) => id !== entry.lane) ? NO_ACCESS : undefined;
      const group = found.get(key) ?? { key, place: entry.place ?? 'A property', refused, lostAccess, data: [] };
      found.set(key, group);
      group.data.push(entry);
    }
    return [...found.values()].sort((a, b) => Number(b.refused) - Number(a.refused));
  }, [entries, list]);
  return { groups, retry: queue.retry, discard: queue.discard };
}

/** The file and progress of an entry that is a photo. */
export function useUnsentPhoto(entry: Entry) {
  const { author } = useOwnWorkspace();
  const online = useConnection((connection) => connection.online);
  const path = isPhoto(entry) ? photoPath(author.id, entry.id) : undefined;
  const status = useFromWorkspace(({ queue }) => path && photoStatus(queue, entry, online));
  const uris = useFileUris([path]);
  return path ? { uri: uris[path], status, failed: status === FAILED } : undefined;
}

/** What signing out would leave unsent, in words, and the way to go ahead. */
export function useLeaving() {
  const workspace = useOwnWorkspace();
  return {
    unsentWords() {
      const { changes, photos, refused } = tally(workspace.queue.entries());
      return waitingWords({ changes: changes + refused, photos });
    },
    async leave() {
      // Before the session goes, so that an interruption never leaves door codes behind a signed-out app.
      await forgetAccess(workspace).catch(() => undefined);
      void sendInBackground(false);
      await signOut();
    },
  };
}
