import type { Media, MediaTarget } from '@guestbook/domain/contract/media';
import { API_PREFIX } from '@guestbook/domain/routeKey';
import type { ImageWidth } from '@guestbook/domain/vocabulary';
import { formPart } from '@/lib/device/localFile';
import { serverUrl } from '@/lib/device/serverUrl';
import { call, send, TIMEOUT_MS, type CallOptions } from './client';

/** A signed address, on the host that this device reaches the server by. */
export const reachableUrl = (url: string) => serverUrl() + url.slice(url.indexOf(API_PREFIX));

export const mediaUrl = ({ url }: { url: string }, width?: ImageWidth) =>
  reachableUrl(url) + (width ? `&w=${width}` : '');

/** The media's id is also its idempotency key, so a retry never doubles it. Fails only after 15 s with no progress. */
export async function uploadMedia(
  target: MediaTarget & { id: string },
  uri: string,
  { token, signal, onProgress }: Pick<CallOptions, 'token' | 'signal'> & { onProgress?(fraction: number): void } = {},
): Promise<Media> {
  const form = new FormData();
  for (const [name, value] of Object.entries(target)) if (value) form.append(name, value);
  form.append('file', await formPart(uri));

  const stalled = new AbortController();
  if (signal?.aborted) stalled.abort();
  signal?.addEventListener('abort', () => stalled.abort());
  const wait = () => setTimeout(() => stalled.abort(), TIMEOUT_MS);
  let timer = wait();
  try {
    const response = await send<Media>(
      {
        method: 'POST',
        url: '/media',
        data: form,
        timeout: 0,
        signal: stalled.signal,
        onUploadProgress({ progress = 0 }) {
          clearTimeout(timer);
          timer = wait();
          onProgress?.(progress);
        },
      },
      // Without this, axios on Android labels the form as URL-encoded. Browsers replace it and add the boundary.
      { token, key: `upload ${target.id}`, headers: { 'Content-Type': 'multipart/form-data' } },
    );
    return response.data;
  } finally {
    clearTimeout(timer);
  }
}

export const deleteMedia = (id: string) => call('DELETE /media/:id', { params: { id } });
