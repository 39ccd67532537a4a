import type { QueryOf } from '@guestbook/domain/contract';
import type { Block, HostArrival, Page } from '@guestbook/domain/contract/pages';
import { notFound } from '../../core/errors';
import { pageOf, readCursor } from '../../db/paging';
import type { Db, Row } from '../../db/tables';
import type { Context, Staff } from '../context';
import { mediaByOwner, pictureViewer } from '../media/views';
import { readArrival } from './arrival';
import { countDevices } from './devices';

export const pageSwitches = (row: Pick<Row<'pages'>, 'visible' | 'offline' | 'awaitingContent'>) => ({
  visible: row.visible === 1,
  offline: row.offline === 1,
  awaitingContent: row.awaitingContent === 1,
});

export async function pageRow(db: Db, match: { id: string } | Pick<Row<'pages'>, 'propertyId' | 'type'>) {
  const row = await db
    .selectFrom('pages')
    .selectAll()
    .where((eb) => eb.and(match))
    .executeTakeFirst();
  if (!row) throw notFound('page');
  return row;
}

async function pageViewer(ctx: Context<Staff>, rows: Row<'pages'>[]) {
  const ids = rows.map(({ id }) => id);
  const media = await mediaByOwner(ctx.db, 'page', ids);
  const showPicture = pictureViewer(ctx);
  return (row: Row<'pages'>): Page => ({
    ...row,
    ...pageSwitches(row),
    blocks: JSON.parse(row.blocks) as Block[],
    media: (media.get(row.id) ?? []).filter(({ status }) => status === 'ready').map(showPicture),
  });
}

export const showPage = async (ctx: Context<Staff>, row: Row<'pages'>) => (await pageViewer(ctx, [row]))(row);

export async function listPages(ctx: Context<Staff>, propertyId: string, query: QueryOf<'GET /properties/:id/pages'>) {
  const after = Number.parseInt(readCursor(query.cursor)?.[0] ?? '', 10);
  const rows = await ctx.db
    .selectFrom('pages')
    .selectAll()
    .where('propertyId', '=', propertyId)
    .where('position', '>', after >= 0 ? Math.min(after, 2 ** 31 - 1) : -1)
    .orderBy('position')
    .limit(query.limit + 1)
    .execute();
  const found = pageOf(rows, query.limit, ({ position, id }) => [position, id]);
  return { ...found, items: found.items.map(await pageViewer(ctx, found.items)) };
}

export async function showArrival(ctx: Context<Staff>, propertyId: string): Promise<HostArrival> {
  const page = await showPage(ctx, await pageRow(ctx.db, { propertyId, type: 'arrival' }));
  const { id: pageId, visible, offline, awaitingContent, media } = page;
  const devices = await countDevices(ctx.db, propertyId);
  const details = await readArrival(ctx.db, propertyId);
  const wifiPageVisible = (await pageRow(ctx.db, { propertyId, type: 'wifi' })).visible === 1;
  return { ...details, propertyId, pageId, visible, offline, awaitingContent, media, devices, wifiPageVisible };
}
