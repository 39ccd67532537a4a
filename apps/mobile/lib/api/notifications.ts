import type { RequestOf } from '@guestbook/domain/contract';
import { call } from './client';

export const notificationsApi = {
  list: (cursor?: string) => call('GET /notifications', { query: { cursor } }),
  markRead: (ids?: string[]) => call('POST /notifications/read', { body: { ids } }),
  preferences: () => call('GET /notifications/preferences'),
  changePreferences: (body: RequestOf<'PATCH /notifications/preferences'>['body']) =>
    call('PATCH /notifications/preferences', { body }),
};
