import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { RequestOf, ResultOf, RouteKey } from '@guestbook/domain/contract';
import { limits } from '@guestbook/domain/limits';
import { API_PREFIX, resolveRoute } from '@guestbook/domain/routeKey';
import { newId } from '@/lib/device/ids';
import { serverUrl } from '@/lib/device/serverUrl';
import { reportConnection } from './connection';
import { ApiError, isErrorBody, unreachable } from './errors';
import { dropSession, useSession } from './session';

export const TIMEOUT_MS = limits.requestSeconds * 1000;

export const http = axios.create({ timeout: TIMEOUT_MS, validateStatus: null });

export interface CallOptions {
  /** A guest's token, or a particular session's. The default is whoever is signed in. */
  token?: string;
  /** The idempotency key, when the caller keeps its own. */
  key?: string;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

/** Tells our server's answers from a proxy's or a WiFi sign-in page's, which must never count as either success or refusal. */
function isOurs({ status, headers, data }: AxiosResponse, { responseType }: AxiosRequestConfig): boolean {
  if (status === 204 || status === 304) return true;
  if (status >= 300) return isErrorBody(data);
  if (responseType === 'arraybuffer') return String(headers['content-type']).startsWith('image/');
  return typeof data === 'object' && data !== null;
}

/** Every request goes through here. It resolves only with our server's 2xx or 304, and otherwise throws an `ApiError`. */
export async function send<Data>(request: AxiosRequestConfig, options: CallOptions = {}): Promise<AxiosResponse<Data>> {
  const token = options.token ?? useSession.getState().session?.token;
  const response = await http
    .request({
      baseURL: serverUrl() + API_PREFIX,
      signal: options.signal,
      ...request,
      headers: { Authorization: token && `Bearer ${token}`, 'Idempotency-Key': options.key, ...options.headers },
    })
    .catch(() => undefined);

  const ours = response !== undefined && isOurs(response, request);
  if (!options.signal?.aborted) reportConnection(ours);
  const retryAfter = Number(response?.headers['retry-after']) || undefined;
  if (!ours) throw unreachable(retryAfter);
  if (response.status < 400) return response;

  const error = new ApiError(response.status, response.data.error, retryAfter);
  if (error.detail.code === 'session_ended' && token === useSession.getState().session?.token) await dropSession();
  throw error;
}

/** The last write that got no answer. Trying it again reuses its key, so it cannot happen twice. */
let unanswered: { content: string; key: string } | undefined;

type Arguments<K extends RouteKey> =
  object extends RequestOf<K> ? [(RequestOf<K> & CallOptions)?] : [RequestOf<K> & CallOptions];

/** Calls a route of the contract, typed by it. */
export async function call<K extends RouteKey>(route: K, ...[request]: Arguments<K>): Promise<ResultOf<K>> {
  const { params, query, body, ...options } = (request ?? {}) as CallOptions & {
    params?: Record<string, string>;
    query?: object;
    body?: object;
  };
  const { method, path } = resolveRoute(route, params);
  let attempt: typeof unanswered;
  if (method !== 'GET' && !options.key) {
    const content = JSON.stringify([route, params, body]);
    attempt = unanswered?.content === content ? unanswered : { content, key: newId() };
    unanswered = undefined;
  }
  try {
    // Android would send a form type with an empty body, so a write always carries JSON.
    const data = method === 'GET' ? undefined : (body ?? {});
    const response = await send<ResultOf<K>>(
      { method, url: path, params: query, data },
      { key: attempt?.key, ...options },
    );
    return (response.status === 204 ? undefined : response.data) as ResultOf<K>;
  } catch (error) {
    if (attempt && error instanceof ApiError && error.passing) unanswered = attempt;
    throw error;
  }
}
