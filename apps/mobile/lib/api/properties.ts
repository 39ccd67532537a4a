import type { RequestOf } from '@guestbook/domain/contract';
import type { AnalyticsPeriod } from '@guestbook/domain/contract/analytics';
import { timeZone } from './analytics';
import { call } from './client';

export const propertiesApi = {
  read: (id: string) => call('GET /properties/:id', { params: { id } }),
  create: (body: RequestOf<'POST /properties'>['body']) => call('POST /properties', { body }),
  update: (id: string, body: RequestOf<'PATCH /properties/:id'>['body']) =>
    call('PATCH /properties/:id', { params: { id }, body }),
  remove: (id: string) => call('DELETE /properties/:id', { params: { id } }),
  sharing: (id: string) => call('GET /properties/:id/share', { params: { id } }),
  replaceCode: (id: string) => call('POST /properties/:id/code', { params: { id } }),
  analytics: (days: AnalyticsPeriod, propertyId?: string) =>
    call('GET /analytics', { query: { days, propertyId, timeZone: timeZone() } }),
};
