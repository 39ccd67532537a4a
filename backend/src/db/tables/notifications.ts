import type { NotificationKind } from '@guestbook/domain/notifications';

export interface NotificationTables {
  notifications: {
    id: string;
    userId: string;
    propertyId: string;
    kind: NotificationKind;
    subjectId: string;
    text: string;
    actorId: string | null;
    /** Set when a guest caused it, so that their words go with their stay. */
    stayId: string | null;
    createdAt: string;
    readAt: string | null;
    /** When it is next due by mail; null once it is read or mailed. */
    mailAfter: string | null;
  };
  /** What a user has turned off. */
  mutes: { userId: string; what: NotificationKind | 'mail' };
}
