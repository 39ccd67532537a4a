import { guidebookFolder } from '@guestbook/domain/savedGuidebook';
import { pathsUnder } from '../lib/device/files.web';
import { readCopy } from '../lib/offline/guidebook/copy';

/** The shell with the saved copy's home screen drawn in, so that the door code does not wait for the app to start. */
export async function withSavedHome(shell: Response, code: string): Promise<Response> {
  // Imported here so that it runs only for a guest, and not each time that the worker wakes.
  const [copy, html, { drawHome }] = await Promise.all([
    readCopy(code),
    shell.clone().text(),
    import('../web/firstPage/drawing'),
  ]);
  if (!copy) return shell;
  const headers = new Headers(shell.headers);
  for (const name of ['content-length', 'content-encoding', 'etag', 'last-modified']) headers.delete(name);
  headers.set('cache-control', 'no-store');
  return new Response(drawHome(html, copy.guidebook), { headers });
}

export async function savedCodes(): Promise<string[]> {
  const paths = await pathsUnder(guidebookFolder('').slice(0, -1)).catch(() => []);
  return paths.flatMap((path) => /^[^/]+\/([^/]+)\/[^/]+$/.exec(path)?.[1] ?? []);
}
