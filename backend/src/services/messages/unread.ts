import { preparedForIds } from '../../db/prepared';
import type { Db } from '../../db/tables';
import { propertyIdsWhere } from '../access';
import type { Context, Guest, Staff } from '../context';

const waiting = (db: Db) =>
  db.selectFrom('threads').select(db.fn.sum<number>('unreadByStaff').as('unread')).where('unreadByStaff', '>', 0);

const selectUnread = preparedForIds((db, ids) =>
  waiting(db).select('propertyId').where('propertyId', 'in', ids).groupBy('propertyId'),
);

/** Guests' messages that no one on the staff has read. Properties with none are left out. */
export async function unreadByProperty(db: Db, propertyIds: string[]): Promise<Map<string, number>> {
  const rows = await selectUnread(db, propertyIds);
  return new Map(rows.map(({ propertyId, unread }) => [propertyId, unread]));
}

export async function unreadForCaller(ctx: Context<Staff | Guest>): Promise<number> {
  const { db, caller } = ctx;
  const row =
    caller.kind === 'guest'
      ? await db
          .selectFrom('threads')
          .select('unreadByGuest as unread')
          .where('id', '=', caller.stayId)
          .executeTakeFirst()
      : await waiting(db)
          .where('propertyId', 'in', await propertyIdsWhere({ ...ctx, caller }, 'viewMessages'))
          .executeTakeFirst();
  return row?.unread ?? 0;
}
