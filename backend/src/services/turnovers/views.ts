import type { QueryOf } from '@guestbook/domain/contract';
import { turnoverHead, type Tick, type Turnover, type TurnoverHead } from '@guestbook/domain/contract/turnovers';
import { pageOf, readCursor } from '../../db/paging';
import { preparedForIds } from '../../db/prepared';
import { groupBy } from '../../core/groupBy';
import type { Row } from '../../db/tables';
import { itemViewer } from '../checklists/views';
import type { Context, Staff } from '../context';
import { mediaViewer } from '../media/views';
import { notesBySubject } from '../notes';
import { reportUrl } from '../reports/links';
import { boardOf } from './board';
import { editionIdOf, photosOf, ticksOf, type TurnoverRow } from './records';

export const headColumns = turnoverHead.keyof().options;

export function headOf(row: Pick<TurnoverRow, keyof TurnoverHead>): TurnoverHead {
  return {
    id: row.id,
    status: row.status,
    assigneeId: row.assigneeId,
    assigneeName: row.assigneeName,
    dueAt: row.dueAt,
    createdAt: row.createdAt,
    openedBy: row.openedBy,
    openedByName: row.openedByName,
    startedAt: row.startedAt,
    startedById: row.startedById,
    startedByName: row.startedByName,
    submittedAt: row.submittedAt,
    submittedByName: row.submittedByName,
    incomplete: row.incomplete === 1,
    checkoutAt: row.checkoutAt,
    confirmedAt: row.confirmedAt,
    confirmedByName: row.confirmedByName,
    replacedAt: row.replacedAt,
  };
}

type ShownRow = Pick<TurnoverRow, keyof TurnoverHead | 'propertyId' | 'editionId' | 'timelyPhotoIds'>;

function showTick({ itemId, checked, authorId, authorName, at, receivedAt, late, formerText }: Row<'ticks'>): Tick {
  return { itemId, checked: checked === 1, authorId, authorName, at, receivedAt, late: late === 1, formerText };
}

/** Reads what these turnovers hold in a fixed number of queries, and returns the way to show each. */
export async function turnoverViewer(
  ctx: Context<Staff>,
  rows: ShownRow[],
  boards: Pick<Row<'boards'>, 'editionId'>[],
) {
  const { db } = ctx;
  const ids = rows.map(({ id }) => id);
  const showItems = await itemViewer(
    ctx,
    [...rows, ...boards].map(({ editionId }) => editionId),
  );
  const ticks = groupBy(await ticksOf(db, ids), ({ turnoverId }) => turnoverId);
  const photos = groupBy(await photosOf(db, ids), ({ ownerId }) => ownerId);
  const notesOf = await notesBySubject(db, rows);
  const showMedia = mediaViewer(ctx);

  function show(row: ShownRow, board: Pick<Row<'boards'>, 'editionId'>): Turnover {
    const ownTicks = ticks.get(row.id)?.map(showTick) ?? [];
    const counted = ownTicks.filter(({ late, formerText }) => !late && formerText === null);
    const timely = row.timelyPhotoIds === null ? undefined : new Set(JSON.parse(row.timelyPhotoIds) as string[]);
    const noteEntries = notesOf(row);
    return Object.assign(headOf(row), {
      propertyId: row.propertyId,
      items: showItems(editionIdOf(row, board)),
      checkedItemIds: [...new Set(counted.map(({ itemId }) => itemId))],
      ticks: ownTicks,
      noteEntries,
      notes: noteEntries.map(({ text }) => text).join('\n\n'),
      media:
        photos
          .get(row.id)
          ?.map((photo) => ({ ...showMedia(photo), senderId: photo.userId, late: timely?.has(photo.id) === false })) ??
        [],
      reportUrl: reportUrl(ctx, 'turnovers', row.id),
    });
  }
  return { show, showItems };
}

export async function showTurnover(ctx: Context<Staff>, row: TurnoverRow): Promise<Turnover> {
  const board = await boardOf(ctx, row.propertyId);
  return (await turnoverViewer(ctx, [row], [board])).show(row, board);
}

const selectIssuesOf = preparedForIds((db, ids) =>
  db.selectFrom('issues').select('turnoverId').where('turnoverId', 'in', ids),
);

export async function listTurnovers(
  ctx: Context<Staff>,
  propertyId: string,
  { cursor, limit }: QueryOf<'GET /properties/:id/turnovers'>,
) {
  const { db } = ctx;
  const lastId = readCursor(cursor)?.[1];
  let query = db.selectFrom('turnovers').selectAll().where('propertyId', '=', propertyId);
  if (lastId)
    query = query.where('sequence', '<', db.selectFrom('turnovers').select('sequence').where('id', '=', lastId));
  const rows = await query
    .orderBy('sequence', 'desc')
    .limit(limit + 1)
    .execute();
  const page = pageOf(rows, limit, ({ sequence, id }) => [sequence, id]);
  const board = await boardOf(ctx, propertyId);
  const { show } = await turnoverViewer(ctx, page.items, [board]);
  const issues = await selectIssuesOf(
    db,
    page.items.map(({ id }) => id),
  );
  const issuesOf = groupBy(issues, ({ turnoverId }) => turnoverId ?? '');
  const items = page.items.map((row) => ({ ...show(row, board), issueCount: issuesOf.get(row.id)?.length ?? 0 }));
  return { ...page, items };
}
