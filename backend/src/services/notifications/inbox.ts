import type { QueryOf } from '@guestbook/domain/contract';
import type { Notification } from '@guestbook/domain/contract/notifications';
import { mayHear, notificationKinds, notificationRules, subjectPath } from '@guestbook/domain/notifications';
import type { Access } from '@guestbook/domain/permissions';
import { countRows } from '../../db/countRows';
import { createdKey, readPage } from '../../db/paging';
import type { Db } from '../../db/tables';
import { accessByProperty } from '../access';
import type { Context, Staff } from '../context';

/** Names are joined when read, so a changed or deleted one is never left behind. */
export const notificationsOf = (db: Db, userId: string) =>
  db
    .selectFrom('notifications')
    .innerJoin('properties', 'properties.id', 'notifications.propertyId')
    .leftJoin('users as actors', 'actors.id', 'notifications.actorId')
    .selectAll('notifications')
    .select(['properties.name as propertyName', 'actors.displayName as actorName'])
    .where('notifications.userId', '=', userId);

type Stored = Awaited<ReturnType<ReturnType<typeof notificationsOf>['execute']>>[number];

export async function showNotifications(db: Db, userId: string, rows: Stored[]): Promise<Notification[]> {
  const accessTo = await accessByProperty(db, userId);
  return rows.flatMap((row) => {
    const { id, kind, propertyId, propertyName, subjectId, text, createdAt, readAt } = row;
    const access = accessTo.get(propertyId);
    if (!access || !mayHear(access, kind)) return [];
    const title = notificationRules[kind].headline(row.actorName ?? (row.byGuest ? 'A guest' : 'Someone'));
    const path = subjectPath(row, access);
    return [{ id, kind, propertyId, propertyName, subjectId, title, text, path, createdAt, readAt }];
  });
}

export async function listNotifications({ db, caller }: Context<Staff>, query: QueryOf<'GET /notifications'>) {
  const page = await readPage(notificationsOf(db, caller.userId), query, {
    by: ['notifications.createdAt', 'notifications.id'],
    direction: 'desc',
    keyOf: createdKey,
  });
  const unread = await countRows(
    db.selectFrom('notifications').where('userId', '=', caller.userId).where('readAt', 'is', null),
  );
  return { ...page, items: await showNotifications(db, caller.userId, page.items), unread };
}

export async function markRead(ctx: Context<Staff>, ids: string[] | undefined): Promise<void> {
  if (ids?.length === 0) return;
  const { userId } = ctx.caller;
  const unread = ctx.db
    .updateTable('notifications')
    .set({ readAt: ctx.now, mailAfter: null })
    .where('userId', '=', userId)
    .where('readAt', 'is', null);
  const { numUpdatedRows } = await (ids ? unread.where('id', 'in', ids) : unread).executeTakeFirst();
  if (numUpdatedRows) ctx.publish({ topic: 'notification', userId });
}

/** Deletes what a user may no longer hear about these properties, so that no list, count or mail holds it. */
export async function withdrawNotifications(db: Db, userId: string, propertyIds: string[], access?: Access) {
  const kinds = notificationKinds.filter((kind) => !access || !mayHear(access, kind));
  if (propertyIds.length === 0 || kinds.length === 0) return;
  await db
    .deleteFrom('notifications')
    .where('userId', '=', userId)
    .where('propertyId', 'in', propertyIds)
    .where('kind', 'in', kinds)
    .execute();
}
