import type { RequestOf } from '@guestbook/domain/contract';
import type { HostArrival } from '@guestbook/domain/contract/pages';
import { call } from './client';

export type PageChanges = RequestOf<'PATCH /pages/:id'>['body'];
export type ArrivalChanges = RequestOf<'PATCH /properties/:id/arrival'>['body'];

export const pagesApi = {
  outline: (id: string) => call('GET /properties/:id/outline', { params: { id } }),
  preview: (id: string) => call('GET /properties/:id/preview', { params: { id } }),
  read: (id: string) => call('GET /pages/:id', { params: { id } }),
  add: (id: string, title: string) => call('POST /properties/:id/pages', { params: { id }, body: { title } }),
  update: (id: string, body: PageChanges) => call('PATCH /pages/:id', { params: { id }, body }),
  remove: (id: string) => call('DELETE /pages/:id', { params: { id } }),
  reorder: (id: string, pageIds: string[]) =>
    call('PUT /properties/:id/pages/order', { params: { id }, body: { pageIds } }),
  async arrival(id: string): Promise<HostArrival> {
    const arrival = await call('GET /properties/:id/arrival', { params: { id } });
    if ('pageId' in arrival) return arrival;
    throw new Error('Only the host can do this.');
  },
  updateArrival: (id: string, body: ArrivalChanges) => call('PATCH /properties/:id/arrival', { params: { id }, body }),
};
