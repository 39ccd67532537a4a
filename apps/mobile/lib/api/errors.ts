import type { ErrorBody } from '@guestbook/domain/contract/fields';

/** A failed call, with a message fit to show. */
export class ApiError extends Error {
  constructor(
    /** 0 when the answer did not come from our server: no network, a timeout, a proxy or a WiFi sign-in page. */
    readonly status: number,
    readonly detail: ErrorBody['error'],
    readonly retryAfterSeconds?: number,
  ) {
    super(detail.message);
  }

  /** Whether the same call may work later. */
  get passing(): boolean {
    return this.status === 0 || this.status === 429 || this.status >= 500;
  }
}

export const unreachable = (retryAfterSeconds?: number) =>
  new ApiError(0, { code: 'unreachable', message: "Can't connect, try again" }, retryAfterSeconds);

export function isErrorBody(data: unknown): data is ErrorBody {
  const error = (data as Partial<ErrorBody> | null | undefined)?.error;
  return typeof error?.code === 'string' && typeof error.message === 'string';
}
