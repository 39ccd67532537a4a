import type { Guidebook, GuidePage } from '@guestbook/domain/contract/guest';
import type { Picture } from '@guestbook/domain/contract/media';
import type { Block } from '@guestbook/domain/contract/pages';
import { notFound } from '../../core/errors';
import type { Db, Row } from '../../db/tables';
import { readChecklist } from '../checklists/editions';
import { mediaByOwner } from '../media/views';
import { readArrival } from '../pages/arrival';

type ShowPicture = (row: Row<'media'>) => Picture;

/** Hidden pages are left out here, so that nothing built on this can leak one. */
export async function visiblePages(db: Db, match: { propertyId: string; id?: string }, show: ShowPicture) {
  const rows = await db
    .selectFrom('pages')
    .select(['id', 'type', 'title', 'position', 'offline', 'updatedAt', 'excerpt', 'bodyHtml', 'blocks'])
    .where((eb) => eb.and({ ...match, visible: 1 }))
    .orderBy('position')
    .execute();
  const ids = rows.map(({ id }) => id);
  const media = await mediaByOwner(db, 'page', ids);
  return rows.map((row): GuidePage => {
    const ready = (media.get(row.id) ?? []).filter(({ status }) => status === 'ready');
    return {
      ...row,
      visible: true,
      offline: row.offline === 1,
      blocks: JSON.parse(row.blocks) as Block[],
      images: ready.filter(({ kind }) => kind === 'image').map(show),
      videos: ready.filter(({ kind }) => kind === 'video').map(show),
    };
  });
}

export async function buildGuidebook(db: Db, propertyId: string, show: ShowPicture): Promise<Guidebook> {
  const row = await db
    .selectFrom('properties')
    .select(['id', 'name', 'address', 'lat', 'lng', 'themeFont', 'themeColor', 'layout', 'codeVersion'])
    .where('id', '=', propertyId)
    .executeTakeFirst();
  if (!row) throw notFound('guidebook');
  const { codeVersion, ...property } = row;
  // Read before the pages: a save that changes the door and hides Arrival must not show the new door.
  const arrival = await readArrival(db, propertyId);
  const pages = await visiblePages(db, { propertyId }, show);
  const cover = (await mediaByOwner(db, 'property', [propertyId])).get(propertyId)?.at(-1);
  const tasks = await readChecklist(db, propertyId, 'checkout');

  const shows = (...types: GuidePage['type'][]) => pages.some(({ type }) => types.includes(type));
  return {
    property: { ...property, cover: cover ? show(cover) : null },
    pages,
    arrival: shows('arrival') ? arrival : null,
    wifi: shows('arrival', 'wifi') ? { wifiName: arrival.wifiName, wifiPassword: arrival.wifiPassword } : null,
    checkoutTasks: tasks.map(({ id, text }) => ({ id, text })),
    checkedOutAt: null,
    codeVersion,
  };
}
