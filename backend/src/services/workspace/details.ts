import type { PropertyDetail } from '@guestbook/domain/contract/workspace';
import { may } from '@guestbook/domain/permissions';
import { preparedForIds } from '../../db/prepared';
import { accessToEach } from '../access';
import type { Context, Staff } from '../context';
import { openIssuesByProperty } from '../issues/views';
import { accessDetailsByProperty } from '../pages/arrival';
import { editionIdOf } from '../turnovers/records';
import { headOf, turnoverViewer } from '../turnovers/views';
import { summaryViewer, workRows } from './summaries';

const selectWork = preparedForIds((db, ids) =>
  workRows(db)
    .leftJoin('users', 'users.id', 'boards.usualCleanerId')
    .select(['turnovers.editionId', 'timelyPhotoIds'])
    .select(['lat', 'lng', 'boards.editionId as nextEditionId', 'usualCleanerId', 'displayName as usualCleanerName'])
    .where('properties.id', 'in', ids),
);

const selectPrevious = preparedForIds((db, ids) =>
  db
    .selectFrom('turnovers as later')
    .innerJoin('turnovers as earlier', (on) =>
      on
        .onRef('earlier.propertyId', '=', 'later.propertyId')
        .on((eb) => eb('earlier.sequence', '=', eb('later.sequence', '-', 1))),
    )
    .selectAll('earlier')
    .where('later.id', 'in', ids),
);

/**
 * In a fixed number of queries. The version is read first, so the rest is never older than it:
 * a phone may be told of a change twice, but is never thought to have seen one that it has not.
 */
export async function readDetails(ctx: Context<Staff>, wanted: string[]): Promise<PropertyDetail[]> {
  const { db, caller } = ctx;
  const accessOf = await accessToEach(db, caller.userId, wanted);
  const ids = [...accessOf.keys()];
  const rows = await selectWork(db, ids);
  const earlier = await selectPrevious(
    db,
    rows.map(({ id }) => id),
  );
  const previous = new Map(earlier.map((row) => [row.propertyId, headOf(row)]));
  const turnovers = await turnoverViewer(
    ctx,
    rows,
    rows.map((row) => ({ editionId: row.nextEditionId })),
  );
  const issues = await openIssuesByProperty(ctx, ids);
  const accessDetails = await accessDetailsByProperty(db, ids);
  const showSummary = await summaryViewer(ctx, ids);

  return rows.flatMap((row) => {
    const { propertyId, version, usualCleanerId, usualCleanerName, lat, lng } = row;
    const access = accessOf.get(propertyId);
    if (!access) return [];
    const board = { editionId: row.nextEditionId };
    return {
      summary: showSummary(row, access),
      version,
      turnover: turnovers.show(row, board),
      nextItems: editionIdOf(row, board) === board.editionId ? null : turnovers.showItems(board.editionId),
      previous: previous.get(propertyId) ?? null,
      issues: issues.get(propertyId) ?? [],
      accessDetails: (may(access, 'viewAccess') && accessDetails.get(propertyId)) || null,
      usualCleanerId,
      usualCleanerName,
      lat,
      lng,
    };
  });
}
