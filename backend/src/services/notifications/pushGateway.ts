import { v7 as orderedId } from 'uuid';
import dayjs from 'dayjs';
import type { PushEvent } from '@guestbook/domain/notifications';
import { rowInserter } from '../../db/insertRows';
import { flag } from '../../db/tables/columns';
import { accessByProperty } from '../access';
import { callerOfToken } from '../callers';
import type { Context } from '../context';
import type { Audience } from '../live/audience';

export interface PushGateway {
  /** Enrols the device that holds `token`, and says whose events it may be sent. */
  register(token: string): Promise<Audience>;
  notify(userId: string | string[], event: PushEvent): Promise<void>;
}

const MAIL_AFTER_SECONDS = 60;
const EXCERPT_CHARS = 200;

const insertNotifications = rowInserter('notifications');

function excerpt(text: string): string {
  const chars = Array.from(text.replace(/\s+/g, ' ').trim());
  return chars.length > EXCERPT_CHARS ? `${chars.slice(0, EXCERPT_CHARS).join('')}…` : chars.join('');
}

/** The gateway with no vendor: a device's token is its session's, and events are stored and announced over its socket. */
export const localPushGateway = ({ env, db, caller, now, publish }: Context): PushGateway => ({
  async register(token) {
    const holder = await callerOfToken(env, token);
    if (holder.kind === 'guest') return { kind: 'guest', propertyId: holder.propertyId, stayId: holder.stayId };
    return { kind: 'staff', userId: holder.userId, access: await accessByProperty(db, holder.userId) };
  },

  async notify(userId, { kind, propertyId, subjectId, text = '' }) {
    const userIds = [userId].flat();
    if (userIds.length === 0) return;
    const shared = {
      kind,
      propertyId,
      subjectId,
      text: excerpt(text),
      actorId: caller.kind === 'staff' ? caller.userId : null,
      byGuest: flag(caller.kind === 'guest'),
      stayId: kind === 'message' ? subjectId : null,
      createdAt: now,
      readAt: null,
      mailAfter: env.settings.SMTP_URL ? dayjs(now).add(MAIL_AFTER_SECONDS, 'second').toISOString() : null,
    };
    const rows = userIds.map((userId) => ({ ...shared, id: orderedId(), userId }));
    await insertNotifications(db, rows);
    for (const { id, userId } of rows) publish({ topic: 'notification', userId, id });
  },
});
