import { listNotifications, markRead } from '../services/notifications/inbox';
import { changePreferences, readPreferences } from '../services/notifications/preferences';
import { anyCaller, route } from './pipeline/route';

export const notificationRoutes = [
  route('GET /notifications', {
    caller: 'staff',
    authorize: anyCaller,
    handle: (ctx, { query }) => listNotifications(ctx, query),
  }),

  route('POST /notifications/read', {
    caller: 'staff',
    authorize: anyCaller,
    handle: (ctx, { body }) => markRead(ctx, body.ids),
  }),

  route('GET /notifications/preferences', { caller: 'staff', authorize: anyCaller, handle: readPreferences }),

  route('PATCH /notifications/preferences', {
    caller: 'staff',
    authorize: anyCaller,
    handle: (ctx, { body }) => changePreferences(ctx, body),
  }),
];
