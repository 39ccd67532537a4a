import type { QueryOf } from '@guestbook/domain/contract';
import type { Property } from '@guestbook/domain/contract/properties';
import { may, type Access } from '@guestbook/domain/permissions';
import { notFound } from '../../core/errors';
import { createdKey, readPage } from '../../db/paging';
import { preparedForIds } from '../../db/prepared';
import type { Row } from '../../db/tables';
import { accessByProperty, propertyIdsWhere, type Grant } from '../access';
import type { Context, Staff } from '../context';
import { mediaByOwner, pictureViewer } from '../media/views';
import { unreadByProperty } from '../messages/unread';

const selectStatuses = preparedForIds((db, ids) =>
  db
    .selectFrom('boards')
    .innerJoin('turnovers', 'turnovers.id', 'boards.turnoverId')
    .select(['boards.propertyId', 'status'])
    .where('boards.propertyId', 'in', ids),
);

/** Properties as the caller sees them, in a fixed number of queries however many there are. */
async function showProperties(
  ctx: Context<Staff>,
  rows: Row<'properties'>[],
  accessOf: Map<string, Access>,
): Promise<Property[]> {
  const ids = rows.map(({ id }) => id);
  const covers = await mediaByOwner(ctx.db, 'property', ids);
  const unread = await unreadByProperty(ctx.db, ids);
  const statuses = new Map((await selectStatuses(ctx.db, ids)).map((row) => [row.propertyId, row.status]));
  const showPicture = pictureViewer(ctx);

  return rows.flatMap((row) => {
    const { id, ownerId, name, address, lat, lng, themeFont, themeColor, layout, createdAt, guestCode, codeVersion } =
      row;
    const access = accessOf.get(row.id);
    if (!access) return [];
    const cover = covers.get(row.id)?.at(-1);
    return {
      id,
      ownerId,
      name,
      address,
      lat,
      lng,
      themeFont,
      themeColor,
      layout,
      createdAt,
      access,
      cover: cover ? showPicture(cover) : null,
      coverImageKey: cover?.id ?? null,
      turnoverStatus: statuses.get(row.id) ?? 'needs_cleaning',
      unreadMessages: (may(access, 'viewMessages') && unread.get(row.id)) || 0,
      ...(access.isOwner && { guestCode, codeVersion, guestUrl: `${ctx.env.publicUrl}/g/${guestCode}?via=qr` }),
    };
  });
}

export async function readProperty(ctx: Context<Staff>, { propertyId, access }: Grant): Promise<Property> {
  const rows = await ctx.db.selectFrom('properties').selectAll().where('id', '=', propertyId).execute();
  const [property] = await showProperties(ctx, rows, new Map([[propertyId, access]]));
  if (!property) throw notFound('property');
  return property;
}

export async function listProperties(ctx: Context<Staff>, paging: QueryOf<'GET /properties'>) {
  const visible = ctx.db
    .selectFrom('properties')
    .selectAll()
    .where('id', 'in', await propertyIdsWhere(ctx, 'view'));
  const page = await readPage(visible, paging, { by: ['createdAt', 'id'], direction: 'asc', keyOf: createdKey });
  return { ...page, items: await showProperties(ctx, page.items, await accessByProperty(ctx.db, ctx.caller.userId)) };
}
