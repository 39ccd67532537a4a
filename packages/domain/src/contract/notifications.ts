import { z } from 'zod';
import { notificationKinds } from '../notifications';
import type { Endpoints } from './endpoint';
import { id, listOf, paging } from './fields';

const kind = z.enum(notificationKinds);

export const notification = z.object({
  id: z.string(),
  kind,
  propertyId: z.string(),
  propertyName: z.string(),
  subjectId: z.string(),
  title: z.string(),
  text: z.string(),
  path: z.string().describe('The screen of the app that shows its subject'),
  createdAt: z.string(),
  readAt: z.string().nullable(),
});
export type Notification = z.infer<typeof notification>;

const preferences = z.object({
  kinds: z.record(kind, z.boolean()),
  byMail: z.boolean().describe('Mail what is still unread after a minute'),
});
export type NotificationPreferences = z.infer<typeof preferences>;

export const notificationEndpoints = {
  'GET /notifications': {
    summary: "The caller's notifications, newest first",
    query: paging(),
    response: listOf(notification).extend({ unread: z.number() }),
  },
  'POST /notifications/read': {
    summary: 'Mark these notifications as read, or all of them',
    body: z.object({ ids: z.array(id).max(1000).optional() }),
  },
  'GET /notifications/preferences': { summary: 'Which notifications the caller gets', response: preferences },
  'PATCH /notifications/preferences': {
    summary: 'Turn kinds of notification on or off',
    body: z.object({ kinds: z.partialRecord(kind, z.boolean()).optional(), byMail: z.boolean().optional() }),
    response: preferences,
  },
} satisfies Endpoints;
