import type { RequestOf } from '@guestbook/domain/contract';
import { call } from './client';

/** Staff name a stay; a guest also brings that stay's token. */
export interface ThreadAccess {
  stayId: string;
  token?: string;
}

export const messagesApi = {
  list: ({ stayId, token }: ThreadAccess, cursor?: string) =>
    call('GET /messages', { query: { stayId, cursor }, token }),
  send: (body: RequestOf<'POST /messages'>['body'], key: string) => call('POST /messages', { body, key }),
  markRead: ({ stayId, token }: ThreadAccess, upTo: number) =>
    call('POST /messages/read', { body: { stayId, upTo }, token }),
  unread: (token?: string) => call('GET /messages/unread', { token }),
  inbox: (cursor?: string) => call('GET /inbox', { query: { cursor } }),
  checkouts: (cursor?: string) => call('GET /checkouts', { query: { cursor } }),
  checkout: (id: string) => call('GET /checkouts/:id', { params: { id } }),
};
