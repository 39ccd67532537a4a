import type { RequestOf } from '@guestbook/domain/contract';
import { call } from './client';

export type IssueFilter = Omit<NonNullable<RequestOf<'GET /issues'>['query']>, 'cursor' | 'limit'>;

export const issuesApi = {
  list: (filter: IssueFilter, cursor?: string) => call('GET /issues', { query: { ...filter, cursor } }),
  read: (id: string) => call('GET /issues/:id', { params: { id } }),
  resolve: (id: string, note: string) => call('POST /issues/:id/resolve', { params: { id }, body: { note } }),
  reopen: (id: string, note: string) => call('POST /issues/:id/reopen', { params: { id }, body: { note } }),
};
