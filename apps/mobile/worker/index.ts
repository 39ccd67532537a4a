import { normalizeCode } from '@guestbook/domain/codes';
import type { AppKept } from '../lib/device/offlineApp';
import { keepsStaffFiles, release, removeEarlierReleases, savedFile, saveFiles } from './appFiles';
import { SHELL_URL, type Audience } from './release';
import { savedCodes, withSavedHome } from './savedHome';

declare const self: ServiceWorkerGlobalScope;

const PATIENCE_MS = 2500;
const SERVER_ONLY = /^\/(api\/|\.well-known\/|health$|ready$)|\/manifest\.json$/;

/** A release takes over only once it is whole; until then the one before it serves. */
async function install() {
  await saveFiles('guest');
  if (await keepsStaffFiles()) await saveFiles('staff');
  await self.skipWaiting();
}

async function page(request: Request, path: string): Promise<Response> {
  const [shell, codes, staff] = await Promise.all([savedFile(SHELL_URL), savedCodes(), keepsStaffFiles()]);
  if (!shell) return fetch(request);
  if (path === '/' && codes.length === 1 && !staff) return Response.redirect(`/g/${codes[0]}`);
  const [, section, typed, screen] = path.split('/');
  const code = normalizeCode(typed ?? '');
  if (section === 'g' && codes.includes(code)) return screen ? shell : withSavedHome(shell, code).catch(() => shell);
  if (section !== 'g' && (staff || path === '/' || path === '/code')) return shell;
  // Back must not draw the door code of a guidebook that the guest has cleared.
  if (section === 'g' && 'isHistoryNavigation' in request && request.isHistoryNavigation) return shell;
  // The device lacks what this address shows, so the server's own page is the quicker one.
  const fromServer = fetch(request).then(
    (response) => (response.status < 500 ? response : shell),
    () => shell,
  );
  return Promise.race([fromServer, new Promise<Response>((resolve) => setTimeout(resolve, PATIENCE_MS, shell))]);
}

/** A page asks whether the app would start offline. Whatever the browser has evicted is stored again. */
async function keep({ audience, scripts }: { audience: Audience; scripts: string[] }): Promise<AppKept> {
  try {
    await saveFiles('guest');
    if (audience === 'staff') await saveFiles('staff');
    const tabs = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
    const updating = self.registration.installing ?? self.registration.waiting;
    if (tabs.length === 1 && scripts.includes(release.entry) && !updating) await removeEarlierReleases();
    return 'saved';
  } catch (error) {
    return error instanceof DOMException && error.name === 'QuotaExceededError' ? 'noRoom' : 'interrupted';
  }
}

async function showPath(path: string) {
  const [tab] = await self.clients.matchAll({ type: 'window' });
  if (tab) await (await tab.focus()).navigate(path);
  else await self.clients.openWindow(path);
}

self.addEventListener('install', (event) => event.waitUntil(install()));
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== location.origin || SERVER_ONLY.test(pathname)) return;
  if (request.mode === 'navigate') event.respondWith(page(request, pathname));
  else event.respondWith(savedFile(pathname).then((saved) => saved ?? fetch(request)));
});

self.addEventListener('message', (event) => {
  event.waitUntil(keep(event.data).then((outcome) => event.ports[0]?.postMessage(outcome)));
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(showPath((event.notification.data as { path?: string } | null)?.path ?? '/'));
});
