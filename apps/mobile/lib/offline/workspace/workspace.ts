import { transportFor, type TokenSource } from '@/lib/api/transport';
import { workspaceApiFor } from '@/lib/api/workspace';
import type { Device } from '../ports';
import type { Entry } from '../queue/entry';
import { createQueue } from '../queue/queue';
import { fieldActions } from './actions';
import type { Author } from './localRecords';
import { noticesOf } from './notices';
import { createSavedCopy, type CopyState } from './savedCopy';
import { createSavedPictures } from './savedPictures';
import { createViews, latest } from './views';

/** Signed addresses of photos and reports last an hour at least. */
export const RENEW_AFTER_MS = 25 * 60_000;

interface Parts {
  author: Author;
  device: Device;
  token: TokenSource;
  onAccessLost(propertyId: string): void;
}

/** One user's work on one device: the saved copy, its pictures, the queue, and what screens see of them. */
export function createWorkspace({ author, device, token, onAccessLost }: Parts) {
  const api = workspaceApiFor(token);
  const copy = createSavedCopy({ userId: author.id, device, api, onAccessLost });
  const pictures = createSavedPictures(author.id, device, api, copy);
  const queue = createQueue(author.id, device, transportFor(token), {
    reread: copy.reread,
    async refresh(propertyIds) {
      await copy.loaded;
      const before = copy.state.getState().list;
      await copy.refresh(propertyIds).finally(() => retryWhereAccessChanged(before));
      if (copy.isBehind()) queue.refresh();
      pictures.update();
    },
  });

  /** Work that was refused for want of access goes by itself once the host gives that back. */
  function retryWhereAccessChanged(before: CopyState['list']): void {
    const refused = queue.entries().filter(({ state }) => state === 'refused');
    if (!before || refused.length === 0) return;
    const accessIn = (list: CopyState['list'] = []) =>
      new Map(list.map(({ id, access }) => [id, JSON.stringify(access)]));
    const [was, is] = [accessIn(before), accessIn(copy.state.getState().list)];
    const ids = refused.filter(({ lane }) => is.has(lane) && is.get(lane) !== was.get(lane)).map(({ id }) => id);
    // With storage full it stays refused, for the person to retry.
    if (ids.length > 0) queue.retry(ids).catch(() => undefined);
  }

  const views = createViews(copy, queue, author);
  const notices = latest((entries: readonly Entry[], properties: CopyState['properties']) =>
    noticesOf(entries, (id) => properties.get(id)?.detail),
  );

  return {
    author,
    copy,
    pictures,
    queue,
    views,
    notices: () => notices(queue.entries(), copy.state.getState().properties),
    actionsFor: (propertyId: string) => fieldActions(propertyId, { device, queue, copy, views }),

    subscribe(listener: () => void): () => void {
      const stops = [queue.subscribe(listener), copy.state.subscribe(listener), pictures.state.subscribe(listener)];
      return () => stops.forEach((stop) => stop());
    },

    /** Compares every property with the server's, and reads those that changed. */
    refreshAll(): void {
      copy.wantList();
      queue.refresh();
      pictures.wake();
    },

    /** For a property that is on screen: reads it if it is missing, or if its signed addresses are getting old. */
    async keepFresh(propertyId: string): Promise<void> {
      await copy.loaded;
      const readAt = copy.state.getState().properties.get(propertyId)?.readAt ?? 0;
      if (Math.abs(device.clock.now() - readAt) >= RENEW_AFTER_MS) queue.refresh(propertyId);
    },

    stop(): void {
      queue.stop();
      pictures.stop();
    },
  };
}

export type Workspace = ReturnType<typeof createWorkspace>;
