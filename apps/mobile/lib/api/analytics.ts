import type { AnalyticsPeriod } from '@guestbook/domain/contract/analytics';
import { call, send } from './client';

const timeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

export const analyticsApi = {
  read: (days: AnalyticsPeriod, propertyId?: string) =>
    call('GET /analytics', { query: { days, propertyId, timeZone: timeZone() } }),
  /** The server counts a page once a day by itself, so this needs no idempotency key. */
  pageView: (pageId: string, token: string) =>
    send({ method: 'POST', url: '/events', data: { type: 'page_view', pageId, timeZone: timeZone() } }, { token }),
};
