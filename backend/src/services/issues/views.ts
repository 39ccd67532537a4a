import type { QueryOf } from '@guestbook/domain/contract';
import type { Issue } from '@guestbook/domain/contract/issues';
import type { Action } from '@guestbook/domain/permissions';
import { notFound } from '../../core/errors';
import { createdKey, readPage } from '../../db/paging';
import { groupBy } from '../../core/groupBy';
import { preparedForIds } from '../../db/prepared';
import type { Db, Row } from '../../db/tables';
import { propertyIdsWhere, requireRecord } from '../access';
import type { Context, Staff } from '../context';
import { mediaViewer } from '../media/views';
import { notesBySubject } from '../notes';
import { reportUrl } from '../reports/links';

const OPEN_ISSUES_KEPT_OFFLINE = 100;

type IssueRow = Row<'issues'> & { propertyName: string };

const issueRows = (db: Db) =>
  db
    .selectFrom('issues')
    .innerJoin('properties', 'properties.id', 'issues.propertyId')
    .selectAll('issues')
    .select('properties.name as propertyName');

const selectPhotos = preparedForIds((db, ids) =>
  db
    .selectFrom('media')
    .selectAll()
    .where('ownerId', 'in', ids)
    .where('ownerType', 'in', ['issue', 'checkout', 'message'])
    .orderBy('createdAt')
    .orderBy('takenAt')
    .orderBy('id'),
);

export async function findIssue(db: Db, id: string): Promise<IssueRow> {
  const row = await issueRows(db).where('issues.id', '=', id).executeTakeFirst();
  if (!row) throw notFound('issue');
  return row;
}

export async function requireIssue(ctx: Context<Staff>, id: string, action: Action): Promise<IssueRow> {
  await requireRecord(ctx, { table: 'issues', id, thing: 'issue' }, action);
  return findIssue(ctx.db, id);
}

/** Reads what these issues hold in a fixed number of queries, and returns the way to show each. */
async function issueViewer(ctx: Context<Staff>, rows: IssueRow[]) {
  const ownerIds = rows.flatMap(({ id, sourceId }) => (sourceId ? [id, sourceId] : id));
  // Clients choose ids, so a record of another kind or property may share one with an issue.
  const photos = groupBy(
    await selectPhotos(ctx.db, ownerIds),
    ({ propertyId, ownerType, ownerId }) => `${propertyId} ${ownerType === 'issue' ? 'own' : 'source'} ${ownerId}`,
  );
  const notesOf = await notesBySubject(ctx.db, rows);
  const showMedia = mediaViewer(ctx);

  return ({ sourceId, userId, stayId, resolvedById: _resolvedById, ...row }: IssueRow): Issue => ({
    ...row,
    urgent: row.urgent === 1,
    reporterId: userId ?? stayId,
    noteEntries: notesOf(row),
    media: [`source ${sourceId}`, `own ${row.id}`]
      .flatMap((owner) => photos.get(`${row.propertyId} ${owner}`) ?? [])
      .map(showMedia),
    reportUrl: reportUrl(ctx, 'issues', row.id),
  });
}

export async function readIssue(ctx: Context<Staff>, id: string): Promise<Issue> {
  const row = await findIssue(ctx.db, id);
  return (await issueViewer(ctx, [row]))(row);
}

export async function listIssues(ctx: Context<Staff>, { cursor, limit, ...filters }: QueryOf<'GET /issues'>) {
  let query = issueRows(ctx.db).where('propertyId', 'in', await propertyIdsWhere(ctx, 'view'));
  if (Object.keys(filters).length > 0) query = query.where((eb) => eb.and(filters));
  const page = await readPage(
    query,
    { cursor, limit },
    { by: ['issues.createdAt', 'issues.id'], direction: 'desc', keyOf: createdKey },
  );
  return { ...page, items: page.items.map(await issueViewer(ctx, page.items)) };
}

export async function issuesOfTurnover(ctx: Context<Staff>, turnoverId: string): Promise<Issue[]> {
  const rows = await issueRows(ctx.db).where('turnoverId', '=', turnoverId).orderBy('issues.createdAt').execute();
  return rows.map(await issueViewer(ctx, rows));
}

const selectOpenIssues = preparedForIds((db, propertyIds) => {
  const ranked = db
    .selectFrom('issues')
    .select('id')
    .select((eb) =>
      eb.fn
        .agg<number>('row_number')
        .over((all) => all.partitionBy('propertyId').orderBy('createdAt', 'desc').orderBy('id', 'desc'))
        .as('rank'),
    )
    .where('propertyId', 'in', propertyIds)
    .where('status', '=', 'open');
  return issueRows(db)
    .innerJoin(ranked.as('ranked'), 'ranked.id', 'issues.id')
    .where('ranked.rank', '<=', OPEN_ISSUES_KEPT_OFFLINE)
    .orderBy('ranked.rank');
});

export async function openIssuesByProperty(ctx: Context<Staff>, propertyIds: string[]): Promise<Map<string, Issue[]>> {
  const rows = await selectOpenIssues(ctx.db, propertyIds);
  return groupBy(rows.map(await issueViewer(ctx, rows)), ({ propertyId }) => propertyId);
}
