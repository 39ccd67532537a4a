import { randomUUID } from 'node:crypto';
import type { BodyOf } from '@guestbook/domain/contract';
import type { Row } from '../../db/tables';
import type { Context, Guest } from '../context';
import { dayIn, quarterOf } from './calendar';

type NewEvent = Pick<Row<'events'>, 'propertyId' | 'type'> &
  Partial<Pick<Row<'events'>, 'pageId' | 'day' | 'ordinal'>> & { stayId: string };

const hostOf = ({ db }: Context, propertyId: string) =>
  db.selectFrom('properties').select('ownerId').where('id', '=', propertyId);

/** Stores something that a guest did, with the running totals that keep reports quick. Call it inside a write. */
export async function recordEvent(ctx: Context, event: NewEvent): Promise<void> {
  const { db, now } = ctx;
  const { propertyId, stayId, type } = event;
  const quarter = quarterOf(now);
  await db
    .insertInto('events')
    .values({ ...event, id: randomUUID(), quarter, at: now })
    .execute();
  await db
    .insertInto('visits')
    .values({ stayId, propertyId, lastQuarter: quarter })
    .onConflict((stay) => stay.column('stayId').doUpdateSet({ lastQuarter: quarter }))
    .execute();
  await db
    .insertInto('hostTallies')
    .values({ hostId: hostOf(ctx, propertyId), type, quarter, total: 1 })
    .onConflict((tally) =>
      tally.columns(['hostId', 'type', 'quarter']).doUpdateSet((eb) => ({ total: eb('hostTallies.total', '+', 1) })),
    )
    .execute();
}

async function recordPageView(ctx: Context<Guest>, pageId: string, day: string) {
  const { db } = ctx;
  const { propertyId, stayId } = ctx.caller;
  const counted = db
    .selectFrom('events')
    .select('id')
    .where((eb) => eb.and({ stayId, pageId, day }));
  const page = await db
    .selectFrom('pages')
    .select('id')
    .where((eb) => eb.and({ id: pageId, propertyId, visible: 1 }))
    .where((eb) => eb.not(eb.exists(counted)))
    .executeTakeFirst();
  if (!page) return;
  const { total } = await db
    .insertInto('pageTallies')
    .values({ pageId, propertyId, total: 1 })
    .onConflict((tally) => tally.column('pageId').doUpdateSet((eb) => ({ total: eb('pageTallies.total', '+', 1) })))
    .returning('total')
    .executeTakeFirstOrThrow();
  await recordEvent(ctx, { propertyId, stayId, type: 'page_view', pageId, day, ordinal: total - 1 });
}

/** What only the guest's device can know. A hidden or foreign page counts nothing, and the answer does not say so. */
export async function recordReportedEvent(ctx: Context<Guest>, { type, pageId, timeZone }: BodyOf<'POST /events'>) {
  const { propertyId, stayId } = ctx.caller;
  if (type === 'page_view' && pageId) await recordPageView(ctx, pageId, dayIn(timeZone, ctx.now));
  if (type === 'qr_scan' || type === 'code_open') await recordEvent(ctx, { propertyId, stayId, type });
}

/** Takes a property's events out of its host's totals. Call it before deleting the property. */
export async function forgetActivity(ctx: Context, propertyId: string): Promise<void> {
  const { db } = ctx;
  const own = db
    .selectFrom('events')
    .select(['type', 'quarter', db.fn.countAll<number>().as('count')])
    .where('propertyId', '=', propertyId)
    .groupBy(['type', 'quarter']);
  await db
    .updateTable('hostTallies')
    .from(own.as('own'))
    .set((eb) => ({ total: eb('total', '-', eb.ref('own.count')) }))
    .where('hostId', '=', hostOf(ctx, propertyId))
    .whereRef('hostTallies.type', '=', 'own.type')
    .whereRef('hostTallies.quarter', '=', 'own.quarter')
    .execute();
  await db.deleteFrom('hostTallies').where('hostId', '=', hostOf(ctx, propertyId)).where('total', '=', 0).execute();
}
