import { send } from './client';

export const timeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

/** The server counts a page once a day by itself, so this needs no idempotency key. */
export const countPageView = (pageId: string, token: string) =>
  send({ method: 'POST', url: '/events', data: { type: 'page_view', pageId, timeZone: timeZone() } }, { token });
