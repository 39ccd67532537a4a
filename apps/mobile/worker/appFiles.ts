import { SHELL_URL, type Audience, type Release, type ReleaseFile } from './release';

/** Written in by the build. */
declare const RELEASE: Release;

const DOWNLOAD_MS = 90_000;

export const release = RELEASE;
const keys = new Map(release.files.map(({ url, key }) => [url, key]));
const cacheName = (audience: Audience) => `app-${audience}`;

/** Also finds an earlier release's scripts, for a tab that was open when this one arrived. */
export const savedFile = (path: string) => caches.match(keys.get(path) ?? path, { ignoreVary: true });

/** A WiFi sign-in page, or a server that has moved on to another release, also answers 200. */
async function isGenuine({ url }: ReleaseFile, response: Response): Promise<boolean> {
  if (response.status !== 200 || response.redirected) return false;
  if (url === SHELL_URL) return (await response.clone().text()).includes(release.entry);
  return !/html/.test(response.headers.get('content-type') ?? 'html');
}

/** Stores whichever of an audience's files are missing, and throws unless all are there. */
export async function saveFiles(audience: Audience): Promise<void> {
  const cache = await caches.open(cacheName(audience));
  const held = new Set((await cache.keys()).map(({ url }) => url));
  const missing = release.files.filter(
    (file) => file.audience === audience && !held.has(new URL(file.key, location.href).href),
  );
  await Promise.all(
    missing.map(async (file) => {
      // Only a file whose name changes with its content may come from the browser's own cache.
      const response = await fetch(file.url, {
        cache: file.key === file.url ? 'default' : 'reload',
        signal: AbortSignal.timeout(DOWNLOAD_MS),
      });
      if (!(await isGenuine(file, response))) throw new Error(`${file.url} did not come from the server`);
      await cache.put(file.key, response);
    }),
  );
}

/** True once someone has signed in as a host or team member in this browser. */
export const keepsStaffFiles = () => caches.has(cacheName('staff'));

export async function removeEarlierReleases(): Promise<void> {
  const current = new Set(release.files.map(({ key }) => new URL(key, location.href).href));
  for (const name of await caches.keys()) {
    const cache = await caches.open(name);
    for (const request of await cache.keys()) if (!current.has(request.url)) await cache.delete(request);
  }
}
