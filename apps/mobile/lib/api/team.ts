import type { RequestOf } from '@guestbook/domain/contract';
import { call } from './client';

export const teamApi = {
  members: async () => (await call('GET /team')).items,
  invite: (body: RequestOf<'POST /team'>['body']) => call('POST /team', { body }),
  change: (id: string, body: RequestOf<'PATCH /team/:id'>['body']) => call('PATCH /team/:id', { params: { id }, body }),
  remove: (id: string) => call('DELETE /team/:id', { params: { id } }),
  renew: (id: string) => call('POST /team/:id/renew', { params: { id } }),
  invitation: (code: string) => call('GET /invitations/:code', { params: { code } }),
  accept: (inviteCode: string) => call('POST /team/accept', { body: { inviteCode } }),
  memberships: () => call('GET /memberships'),
  leave: (id: string) => call('DELETE /memberships/:id', { params: { id } }),
};
