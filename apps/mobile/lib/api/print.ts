import { call } from './client';

/** Signed links expire, so one is fetched at the tap. */
export const guestPrintUrl = async (token: string) => (await call('GET /guest/print-link', { token })).url;

export const hostPrintUrl = async (id: string) =>
  (await call('GET /properties/:id/print-link', { params: { id } })).url;
