import type { QueryOf } from '@guestbook/domain/contract';
import type { PropertySummary } from '@guestbook/domain/contract/workspace';
import { may, permissionFlags, type Access } from '@guestbook/domain/permissions';
import { readPage } from '../../db/paging';
import type { Db } from '../../db/tables';
import { accessByProperty, propertyIdsWhere } from '../access';
import type { Context, Staff } from '../context';
import { mediaByOwner, pictureViewer } from '../media/views';
import { unreadByProperty } from '../messages/unread';
import { headColumns, headOf } from '../turnovers/views';

/** Each property's current turnover, with the property's own columns and counts beside it. */
export function workRows(db: Db) {
  const count = db.fn.countAll<number>().as('count');
  return db
    .selectFrom('properties')
    .innerJoin('boards', 'boards.propertyId', 'properties.id')
    .innerJoin('turnovers', 'turnovers.id', 'boards.turnoverId')
    .select(headColumns.map((column) => `turnovers.${column}` as const))
    .select('turnovers.propertyId')
    .select(['name', 'address', 'themeColor', 'revision', 'boards.version', 'properties.createdAt as addedAt'])
    .select((eb) => {
      const openIssues = eb
        .selectFrom('issues')
        .select(count)
        .whereRef('issues.propertyId', '=', 'properties.id')
        .where('issues.status', '=', 'open');
      const editionId = eb
        .case()
        .when('startedAt', 'is', null)
        .then(eb.ref('boards.editionId'))
        .else(eb.ref('turnovers.editionId'))
        .end();
      const ticked = eb
        .selectFrom('ticks')
        .select((ticks) => ticks.fn.count<number>('itemId').distinct().as('count'))
        .whereRef('ticks.turnoverId', '=', 'turnovers.id')
        .where('late', '=', 0)
        .where('formerText', 'is', null);
      return [
        eb.selectFrom('editions').select('itemCount').where('editions.id', '=', editionId).as('itemCount'),
        eb.fn.coalesce('checkedAtSubmit', ticked).as('checkedCount'),
        eb
          .selectFrom('media')
          .select(count)
          .whereRef('media.ownerId', '=', 'turnovers.id')
          .where('ownerType', '=', 'turnover')
          .where('media.status', '=', 'uploading')
          .as('photosUploading'),
        openIssues.as('openIssues'),
        openIssues.where('urgent', '=', 1).as('urgentIssues'),
      ];
    });
}

type WorkRow = Awaited<ReturnType<ReturnType<typeof workRows>['execute']>>[number];

/** Reads the covers and unread counts of these properties, and returns the way to show each. */
export async function summaryViewer(ctx: Context<Staff>, propertyIds: string[]) {
  const covers = await mediaByOwner(ctx.db, 'property', propertyIds);
  const unread = await unreadByProperty(ctx.db, propertyIds);
  const showPicture = pictureViewer(ctx);

  return (row: WorkRow, access: Access): PropertySummary => {
    const cover = covers.get(row.propertyId)?.at(-1);
    const unreadMessages = (may(access, 'viewMessages') && unread.get(row.propertyId)) || 0;
    const flags = permissionFlags.map((flag) => Number(access[flag])).join('');
    return {
      id: row.propertyId,
      name: row.name,
      address: row.address,
      themeColor: row.themeColor,
      cover: cover ? showPicture(cover) : null,
      access,
      unreadMessages,
      stamp: `${row.version}.${row.revision}.${flags}.${unreadMessages}`,
      turnover: headOf(row),
      itemCount: row.itemCount ?? 0,
      checkedCount: row.checkedCount ?? 0,
      photosUploading: row.photosUploading ?? 0,
      openIssues: row.openIssues ?? 0,
      urgentIssues: row.urgentIssues ?? 0,
    };
  };
}

export async function listSummaries(ctx: Context<Staff>, paging: QueryOf<'GET /workspace'>) {
  const { db, caller } = ctx;
  const visible = workRows(db).where('properties.id', 'in', await propertyIdsWhere(ctx, 'view'));
  const page = await readPage(visible, paging, {
    by: ['properties.createdAt', 'properties.id'],
    direction: 'asc',
    keyOf: (row) => [row.addedAt, row.propertyId],
  });

  const accessOf = await accessByProperty(db, caller.userId);
  const show = await summaryViewer(
    ctx,
    page.items.map(({ propertyId }) => propertyId),
  );
  const items = page.items.flatMap((row) => {
    const access = accessOf.get(row.propertyId);
    return access ? show(row, access) : [];
  });
  return { ...page, items };
}
