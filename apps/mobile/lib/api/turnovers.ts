import type { RequestOf } from '@guestbook/domain/contract';
import { call } from './client';

/** What is done only with a connection. Work in the field goes through the queue. */
export const turnoversApi = {
  read: (id: string) => call('GET /turnovers/:id', { params: { id } }),
  history: (id: string, cursor?: string) =>
    call('GET /properties/:id/turnovers', { params: { id }, query: { cursor } }),
  assignable: (id: string) => call('GET /properties/:id/staff', { params: { id } }),
  plan: (id: string, body: RequestOf<'PATCH /turnovers/:id'>['body']) =>
    call('PATCH /turnovers/:id', { params: { id }, body }),
  setUsualCleaner: (id: string, userId: string | null) =>
    call('PUT /properties/:id/usual-cleaner', { params: { id }, body: { userId } }),
  reset: (id: string, note: string) => call('POST /turnovers/:id/reset', { params: { id }, body: { note } }),
  confirm: (id: string) => call('POST /turnovers/:id/confirm', { params: { id } }),
};
