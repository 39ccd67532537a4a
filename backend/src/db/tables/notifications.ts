import type { NotificationKind } from '@guestbook/domain/notifications';
import type { Flag } from './columns';

export interface NotificationTables {
  notifications: {
    id: string;
    userId: string;
    propertyId: string;
    kind: NotificationKind;
    subjectId: string;
    text: string;
    actorId: string | null;
    byGuest: Flag;
    /** Set for a guest's message, which goes with their stay. Their checkout and reports stay with the host. */
    stayId: string | null;
    createdAt: string;
    readAt: string | null;
    /** When it is next due by mail; null once it is read or mailed. */
    mailAfter: string | null;
  };
  /** What a user has turned off. */
  mutes: { userId: string; what: NotificationKind | 'mail' };
}
