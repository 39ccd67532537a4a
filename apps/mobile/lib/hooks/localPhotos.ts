import { useEffect, useState } from 'react';
import { files } from '@/lib/device/files';
import type { Entry } from '@/lib/offline/queue/entry';
import type { Queue } from '@/lib/offline/queue/queue';

/** The addresses of stored files, by path. Those of the render before stay until the new ones are known. */
export function useFileUris(paths: (string | undefined)[]): Record<string, string | undefined> {
  const [uris, setUris] = useState<Record<string, string | undefined>>({});
  const joined = paths.filter(Boolean).join('\n');
  useEffect(() => {
    if (!joined) return;
    let current = true;
    const find = async (path: string) => [path, await files.uri(path).catch(() => undefined)] as const;
    void Promise.all(joined.split('\n').map(find)).then((found) => current && setUris(Object.fromEntries(found)));
    return () => void (current = false);
  }, [joined]);
  return uris;
}

export const FAILED = 'Failed';

/** How a queued photo is getting on, in a word. With no signal it is only waiting, however often it was tried. */
export function photoStatus(queue: Queue, { id, state }: Entry, online: boolean): string | undefined {
  const progress = queue.progressOf(id);
  if (state === 'delivered') return undefined;
  if (state === 'refused' || (online && queue.hasFailed(id))) return FAILED;
  return progress === undefined || !online ? 'Waiting' : `${Math.round(progress * 100)}%`;
}
