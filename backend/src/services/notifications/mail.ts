import dayjs from 'dayjs';
import type { Notification } from '@guestbook/domain/contract/notifications';
import { plural } from '@guestbook/domain/words';
import { isUndeliverable, sendMail, type Mail } from '../../core/mail';
import type { Env } from '../context';
import { notificationsOf, showNotifications } from './inbox';

/** A claim that is not settled in this time, because the mail server or this process failed, is due again. */
const CLAIM_SECONDS = 120;
const LISTED = 20;

/** Takes all that is due for one user. Of several processes, one gets the rows and the others get none. */
async function claim({ store }: Env, userId: string): Promise<string | undefined> {
  const now = dayjs();
  const claimedUntil = now.add(CLAIM_SECONDS, 'second').toISOString();
  const { numUpdatedRows } = await store.write((db) =>
    db
      .updateTable('notifications')
      .set({ mailAfter: claimedUntil })
      .where('userId', '=', userId)
      .where('mailAfter', '<=', now.toISOString())
      .executeTakeFirst(),
  );
  return numUpdatedRows ? claimedUntil : undefined;
}

function digest({ publicUrl }: Env, to: string, [newest, ...older]: [Notification, ...Notification[]]): Mail {
  const headline = ({ propertyName, title }: Notification) => `${propertyName}: ${title}`;
  const entry = (item: Notification) => [headline(item), item.text, publicUrl + item.path].filter(Boolean).join('\n');
  const unlisted = older.length + 1 - LISTED;
  return {
    to,
    subject: older.length > 0 ? `${headline(newest)}, and ${older.length} more` : headline(newest),
    text: [
      ...[newest, ...older].slice(0, LISTED).map(entry),
      ...(unlisted > 0 ? [`And ${plural(unlisted, 'other')}: ${publicUrl}/notifications`] : []),
      `Choose which of these you get, or turn off this mail: ${publicUrl}/settings/notifications`,
    ].join('\n\n'),
  };
}

async function mailUser(env: Env, userId: string): Promise<void> {
  const { db } = env.store;
  const claimedUntil = await claim(env, userId);
  if (!claimedUntil) return;
  const rows = await notificationsOf(db, userId)
    .where('mailAfter', '=', claimedUntil)
    .orderBy('notifications.createdAt', 'desc')
    .orderBy('notifications.id', 'desc')
    .execute();
  const [newest, ...older] = await showNotifications(db, userId, rows);
  const reader = await db
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .where(
      'id',
      'not in',
      db.selectFrom('mutes').select('userId').where('userId', '=', userId).where('what', '=', 'mail'),
    )
    .executeTakeFirst();
  if (newest && reader) {
    await sendMail(env.settings, digest(env, reader.email, [newest, ...older])).catch((error: unknown) => {
      if (!isUndeliverable(error)) throw error;
      env.log.warn({ userId }, 'the mail server refused a digest for good');
    });
  }
  await env.store.write((db) =>
    db
      .updateTable('notifications')
      .set({ mailAfter: null })
      .where('userId', '=', userId)
      .where('mailAfter', '=', claimedUntil)
      .execute(),
  );
}

/** Mails each person one digest of what they have left unread. It stops at the first failure, and the next run goes on. */
export async function mailUnread(env: Env): Promise<void> {
  if (!env.settings.SMTP_URL) return;
  const due = await env.store.db
    .selectFrom('notifications')
    .select('userId')
    .where('mailAfter', '<=', new Date().toISOString())
    .orderBy('mailAfter')
    .limit(500)
    .execute();
  for (const userId of new Set(due.map((row) => row.userId))) await mailUser(env, userId);
}
