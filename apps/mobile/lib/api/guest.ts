import type { AxiosRequestConfig } from 'axios';
import type { QueryOf, ResultOf } from '@guestbook/domain/contract';
import type { Guidebook } from '@guestbook/domain/contract/guest';
import { API_PREFIX } from '@guestbook/domain/routeKey';
import { SIGNATURE_HEADER } from '@guestbook/domain/savedGuidebook';
import type { ImageWidth } from '@guestbook/domain/vocabulary';
import { serverUrl } from '@/lib/device/serverUrl';
import { call, send, type CallOptions } from './client';
import { reportConnection } from './connection';
import { unreachable } from './errors';

export type Via = QueryOf<'GET /guest/property/:code'>['via'];

export interface Stay {
  stayId: string;
  token: string;
}

export interface Synced {
  etag: string;
  signature: string;
  /** Left out when it has not changed. */
  guidebook?: Guidebook;
  /** Set when a code was looked up. */
  stay?: Stay;
}

async function read<Data>(request: AxiosRequestConfig, options: CallOptions) {
  const { status, headers, data } = await send<Data>(request, options);
  const signature: unknown = headers[SIGNATURE_HEADER];
  if (typeof signature !== 'string') {
    // Some WiFi sign-in pages answer with JSON of their own, or with no content.
    reportConnection(false);
    throw unreachable();
  }
  return { changed: status !== 304, data, about: { etag: String(headers.etag), signature } };
}

export async function lookUpCode(code: string, via: Via, deviceId: string, signal?: AbortSignal): Promise<Synced> {
  const { data, about } = await read<ResultOf<'GET /guest/property/:code'>>(
    { url: `/guest/property/${code}`, params: { via } },
    { headers: { 'X-Device-Id': deviceId }, token: '', signal },
  );
  const { token, stayId, ...guidebook } = data;
  return { ...about, guidebook, stay: { stayId, token } };
}

export async function syncGuidebook({ token }: Stay, etag?: string, signal?: AbortSignal): Promise<Synced> {
  const headers = etag ? { 'If-None-Match': etag } : undefined;
  const request = { url: '/guest/sync', params: { urls: 'unsigned' } };
  const { changed, data, about } = await read<Guidebook>(request, { token, headers, signal });
  return { ...about, guidebook: changed ? data : undefined };
}

export async function fetchGuidePage({ token }: Stay, id: string) {
  const page = await call('GET /guest/pages/:id', { params: { id }, token });
  if (page?.id !== id) throw unreachable();
  return page;
}

export async function downloadImage({ token }: Stay, id: string, w: ImageWidth, signal: AbortSignal) {
  const request = { url: `/media/${id}/file`, params: { w }, responseType: 'arraybuffer' } as const;
  const { status, data } = await send<ArrayBuffer>(request, { token, signal });
  if (status !== 200) throw unreachable();
  return new Uint8Array(data);
}

export const signedMediaUrl = (id: string, signature: string) =>
  `${serverUrl()}${API_PREFIX}/media/${id}/file?sig=${signature}`;

export const deleteStay = ({ token }: Stay) => call('DELETE /guest/stay', { token });
