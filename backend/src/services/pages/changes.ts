import { sql } from 'kysely';
import type { BodyOf } from '@guestbook/domain/contract';
import { limits } from '@guestbook/domain/limits';
import { plural } from '@guestbook/domain/words';
import { badInput, overLimit } from '../../core/errors';
import type { Row } from '../../db/tables';
import { flag } from '../../db/tables/columns';
import type { Context, Staff } from '../context';
import { discardMedia } from '../media/removal';
import { newId } from '../newId';
import { replaceGuestCode } from '../properties/changes';
import { guidebookChanged } from '../properties/revision';
import { hostEdited } from '../properties/updates';
import { readArrival } from './arrival';
import type { StoredBody } from './body';
import { contentAdded, visibilityAfter } from './firstContent';
import { emptyBody } from './templates';
import { pageRow } from './views';

type Editing = Context<Staff>;

const anySet = (fields: object) => Object.values(fields).some((value) => value !== undefined);
const anyFilled = (fields: Record<string, string | unknown[] | undefined>) =>
  Object.values(fields).some((value) => value?.length);

export async function addPage(
  ctx: Editing,
  propertyId: string,
  fields: BodyOf<'POST /properties/:id/pages'>,
  body: StoredBody = emptyBody,
): Promise<Row<'pages'>> {
  const { db } = ctx;
  const { count, last } = await db
    .selectFrom('pages')
    .select([db.fn.countAll<number>().as('count'), db.fn.max('position').as('last')])
    .where('propertyId', '=', propertyId)
    .executeTakeFirstOrThrow();
  if (count >= limits.pagesPerProperty) {
    throw overLimit(`A guidebook can hold ${plural(limits.pagesPerProperty, 'page')}.`);
  }
  const row = await db
    .insertInto('pages')
    .values({
      ...body,
      id: await newId(db, 'pages', fields.id),
      propertyId,
      type: 'custom',
      title: fields.title,
      position: last + 1,
      offline: flag(fields.offline ?? false),
      visible: 0,
      awaitingContent: 1,
      ...visibilityAfter({ awaitingContent: 1 }, { visible: fields.visible, hasContent: body.bodyHtml !== '' }),
      updatedAt: ctx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await hostEdited(ctx, propertyId);
  return row;
}

function savePage(
  { db, now }: Editing,
  page: Row<'pages'>,
  save: { title?: string; visible?: boolean; offline?: boolean; hasContent: boolean; body?: StoredBody },
) {
  const offline = save.offline === undefined ? undefined : flag(save.offline);
  return db
    .updateTable('pages')
    .set({ ...save.body, ...visibilityAfter(page, save), title: save.title, offline, updatedAt: now })
    .where('id', '=', page.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function saveDetails({ db }: Editing, propertyId: string, fields: Partial<Row<'arrivals'>>) {
  if (anySet(fields)) await db.updateTable('arrivals').set(fields).where('propertyId', '=', propertyId).execute();
}

export async function updatePage(ctx: Editing, id: string, fields: BodyOf<'PATCH /pages/:id'>, body?: StoredBody) {
  const page = await pageRow(ctx.db, { id });
  if (!anySet(fields)) return page;
  const wifi = { wifiName: fields.wifiName, wifiPassword: fields.wifiPassword };
  if (anySet(wifi) && page.type !== 'wifi') throw badInput('Only the WiFi page holds the network.', 'wifiName');
  await saveDetails(ctx, page.propertyId, wifi);
  const row = await savePage(ctx, page, { ...fields, body, hasContent: anyFilled({ ...wifi, text: body?.bodyHtml }) });
  await hostEdited(ctx, page.propertyId);
  return row;
}

export async function updateArrival(ctx: Editing, propertyId: string, fields: BodyOf<'PATCH /properties/:id/arrival'>) {
  if (!anySet(fields)) return;
  const { visible, offline, newGuests, wifiName, wifiPassword, ...details } = fields;
  const doorBefore = (await readArrival(ctx.db, propertyId)).doorAccess;
  const doorChanged = doorBefore && (details.doorAccess ?? doorBefore) !== doorBefore;
  const emergencyContacts = details.emergencyContacts && JSON.stringify(details.emergencyContacts);
  await saveDetails(ctx, propertyId, { ...details, wifiName, wifiPassword, emergencyContacts });
  const page = await pageRow(ctx.db, { propertyId, type: 'arrival' });
  await savePage(ctx, page, { visible, offline, hasContent: anyFilled(details) });
  if (anyFilled({ wifiName, wifiPassword })) await contentAdded(ctx, propertyId, 'wifi', visible !== false);
  if (newGuests) await replaceGuestCode(ctx, propertyId);
  await hostEdited(ctx, propertyId, doorChanged ? 'The door access has changed.' : undefined);
}

/** Ids that are not the property's are ignored, so an order made just before a page was added or deleted still holds. */
export async function reorderPages(ctx: Editing, propertyId: string, pageIds: string[]): Promise<void> {
  const ofProperty = ctx.db.selectFrom('pages').select('id').where('propertyId', '=', propertyId);
  const current = new Set((await ofProperty.orderBy('position').execute()).map(({ id }) => id));
  const order = [...new Set([...pageIds.filter((id) => current.has(id)), ...current])];
  const places = order.map((id, position) => sql`when ${id} then ${sql.lit(position)}`);
  await ctx.db
    .updateTable('pages')
    .set({ position: sql<number>`case id ${sql.join(places, sql` `)} end` })
    .where('propertyId', '=', propertyId)
    .execute();
  await guidebookChanged(ctx, propertyId);
}

export async function deletePage(ctx: Editing, id: string): Promise<void> {
  const { propertyId, type } = await pageRow(ctx.db, { id });
  if (type !== 'custom') throw badInput('This page is part of every guidebook. Hide it instead.');
  await discardMedia(ctx, { propertyId, ownerType: 'page', ownerId: id });
  await ctx.db.deleteFrom('pages').where('id', '=', id).execute();
  await hostEdited(ctx, propertyId);
}
