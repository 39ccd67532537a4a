import { onWake } from '@/lib/api/connection';
import { onLive } from '@/lib/api/live';
import { useSession } from '@/lib/api/session';
import { drafts } from '../drafts';
import { keepSending, thisDevice } from '../thisDevice';
import type { Author } from './localRecords';
import { keepStaffApp } from './staffApp';
import { createWorkspace, RENEW_AFTER_MS, type Workspace } from './workspace';

/** Drafts whose names start like this may hold a door code or a WiFi password. */
const PROPERTY_DRAFTS = 'property/';

let current: { workspace: Workspace; stop(): void } | undefined;

function open(author: Author) {
  const workspace = createWorkspace({
    author,
    device: thisDevice,
    token() {
      const { session } = useSession.getState();
      return session?.user.id === author.id ? session.token : undefined;
    },
    onAccessLost: (id) => void drafts.removeAll(author.id, `${PROPERTY_DRAFTS}${id}/`).catch(() => undefined),
  });
  const renewal = setInterval(workspace.refreshAll, RENEW_AFTER_MS);
  const stops = [
    keepSending(author.id, workspace.queue),
    keepStaffApp(),
    onWake(workspace.refreshAll),
    onLive(({ topic, propertyId }) => {
      if (topic === 'access') workspace.refreshAll();
      else if (propertyId && topic !== 'notification' && topic !== 'team') workspace.queue.refresh(propertyId);
    }),
    () => clearInterval(renewal),
    workspace.stop,
  ];
  workspace.refreshAll();
  return { workspace, stop: () => stops.forEach((stop) => stop()) };
}

/** Removes the saved copy and all that may hold access details. Unsent work stays, for when its author returns. */
export async function forgetAccess({ author, copy, stop }: Workspace): Promise<void> {
  stop();
  await Promise.all([copy.erase(), drafts.removeAll(author.id, PROPERTY_DRAFTS)]);
}

/** The signed-in user's workspace, which syncs from the first time that it is asked for until their session ends. */
export function workspaceOf(author: Author): Workspace {
  if (current?.workspace.author.id !== author.id) {
    current?.stop();
    current = open(author);
  }
  return current.workspace;
}

useSession.subscribe(({ known, session }) => {
  const ended = current;
  if (!ended || session?.user.id === ended.workspace.author.id) return;
  current = undefined;
  ended.stop();
  if (known) forgetAccess(ended.workspace).catch(() => undefined);
});
