import { sql, type RawBuilder } from 'kysely';
import type { QueryOf } from '@guestbook/domain/contract';
import { eventTypes, type Analytics, type EventType } from '@guestbook/domain/contract/analytics';
import { countRows } from '../../db/countRows';
import type { Db } from '../../db/tables';
import type { Context, Staff } from '../context';
import { lastDays } from './calendar';

const TOP_PAGES = 10;
/** A quarter hour after every other. */
const NEVER = 2 ** 31 - 1;

/** One property, or every property of the host. */
interface Scope {
  hostId: string;
  propertyId?: string;
  /** The first quarter hour that counts. */
  since: number;
}

const propertyIds = (db: Db, { hostId, propertyId }: Scope) =>
  propertyId ? [propertyId] : db.selectFrom('properties').select('id').where('ownerId', '=', hostId);

/** Rows of `{ type, quarter, total }`: one property's own events are few, and a host's are already added up. */
function activity(db: Db, { hostId, propertyId }: Scope, types: EventType[], since: number | RawBuilder<number>) {
  const rows = propertyId
    ? db
        .selectFrom('events')
        .select(['type', 'quarter', sql.lit(1).$castTo<number>().as('total')])
        .where('propertyId', '=', propertyId)
    : db.selectFrom('hostTallies').select(['type', 'quarter', 'total']).where('hostId', '=', hostId);
  return db.selectFrom(rows.as('activity')).where('type', 'in', types).where('quarter', '>=', since);
}

async function totalsByType(db: Db, scope: Scope) {
  const rows = await activity(
    db,
    scope,
    eventTypes.filter((type) => type !== 'page_view'),
    scope.since,
  )
    .select((eb) => ['type', eb.fn.sum<number>('total').as('total')])
    .groupBy('type')
    .execute();
  return (type: EventType) => rows.find((row) => row.type === type)?.total ?? 0;
}

async function viewsByDay(db: Db, scope: Scope, days: ReturnType<typeof lastDays>) {
  const ranges = days.map(({ start }, index) => sql`(${sql.lit(start)}, ${sql.lit(days[index + 1]?.start ?? NEVER)})`);
  const views = activity(db, scope, ['page_view'], sql<number>`days.column1`)
    .select((eb) => eb.fn.sum<number | null>('total').as('views'))
    .where('quarter', '<', sql<number>`days.column2`);
  const { rows } = await sql<{ views: number | null }>`
    select ${views} as views from (values ${sql.join(ranges)}) as days order by days.column1`.execute(db);
  return days.map(({ day }, index) => ({ day, views: rows[index]?.views ?? 0 }));
}

function activeStays(db: Db, scope: Scope): Promise<number> {
  return countRows(
    db.selectFrom('visits').where('propertyId', 'in', propertyIds(db, scope)).where('lastQuarter', '>=', scope.since),
  );
}

/** A page's views in the period are all its views less those before the period's first: one index lookup a page. */
async function topPages(db: Db, scope: Scope) {
  const ranked = db
    .selectFrom('pageTallies')
    .select((eb) => {
      const before = eb
        .selectFrom('events')
        .select('ordinal')
        .whereRef('events.pageId', '=', 'pageTallies.pageId')
        .where('quarter', '>=', scope.since)
        .orderBy('quarter')
        .orderBy('ordinal')
        .limit(sql.lit(1));
      return ['pageId', 'propertyId', sql<number>`coalesce(total - ${before}, 0)`.as('views')];
    })
    .where('propertyId', 'in', propertyIds(db, scope))
    .orderBy('views', 'desc')
    .orderBy('pageId')
    .limit(TOP_PAGES);
  const rows = await db
    .selectFrom(ranked.as('ranked'))
    .innerJoin('pages', 'pages.id', 'ranked.pageId')
    .innerJoin('properties', 'properties.id', 'ranked.propertyId')
    .select(['pageId', 'title', 'name as propertyName', 'views'])
    .orderBy('views', 'desc')
    .orderBy('pages.position')
    .execute();
  return rows.filter(({ views }) => views > 0);
}

export async function readAnalytics({ db, caller, now }: Context<Staff>, query: QueryOf<'GET /analytics'>) {
  const { propertyId, timeZone } = query;
  const days = lastDays(query.days, timeZone, now);
  const scope = { hostId: caller.userId, propertyId, since: Math.min(...days.map(({ start }) => start)) };
  const [total, uniqueStays, pageViewsByDay, pages] = await Promise.all([
    totalsByType(db, scope),
    activeStays(db, scope),
    viewsByDay(db, scope, days),
    topPages(db, scope),
  ]);
  return {
    timeZone,
    qrScans: total('qr_scan'),
    codeOpens: total('code_open'),
    uniqueStays,
    pageViewsByDay,
    topPages: pages,
    messages: total('message'),
    favorites: total('favorite'),
    checkouts: total('checkout'),
  } satisfies Analytics;
}
