import type { PlanItemFields } from '@guestbook/domain/contract/plans';
import { call } from './client';

export const plansApi = (token: string) => ({
  list: () => call('GET /guest/itineraries', { token }),
  start: (title: string) => call('POST /guest/itineraries', { body: { title }, token }),
  rename: (id: string, title: string) =>
    call('PATCH /guest/itineraries/:id', { params: { id }, body: { title }, token }),
  remove: (id: string) => call('DELETE /guest/itineraries/:id', { params: { id }, token }),
  addItem: (id: string, body: PlanItemFields & { placeId?: string }) =>
    call('POST /guest/itineraries/:id/items', { params: { id }, body, token }),
  changeItem: (id: string, itemId: string, body: PlanItemFields) =>
    call('PATCH /guest/itineraries/:id/items/:itemId', { params: { id, itemId }, body, token }),
  removeItem: (id: string, itemId: string) =>
    call('DELETE /guest/itineraries/:id/items/:itemId', { params: { id, itemId }, token }),
  order: (id: string, itemIds: string[]) =>
    call('PUT /guest/itineraries/:id/order', { params: { id }, body: { itemIds }, token }),
  share: (id: string) => call('POST /guest/itineraries/:id/share', { params: { id }, token }),
});

export const fetchSharedPlan = (shareToken: string) =>
  call('GET /itineraries/shared/:shareToken', { params: { shareToken } });
