import { may, type Access, type Action } from '@guestbook/domain/permissions';
import { notAllowed, notFound } from '../../core/errors';
import { prepared, preparedForIds } from '../../db/prepared';
import type { Db, Row } from '../../db/tables';
import { lockProperty, requireProperty } from '../access';
import type { Context, Staff } from '../context';
import { remembered } from '../remembered';
import { boardOf, workChanged, type Board } from './board';

export type TurnoverRow = Row<'turnovers'>;

/** A turnover that the caller may act on. */
export interface Job {
  turnover: TurnoverRow;
  board: Board;
  access: Access;
}

const turnovers = remembered<TurnoverRow>();
const jobs = remembered<Job>();

const selectByAnyId = prepared((db, { id }: { id: string }) =>
  db
    .selectFrom('turnovers')
    .selectAll()
    .where('id', '=', (eb) =>
      eb.fn.coalesce(eb.selectFrom('turnoverAliases').select('turnoverId').where('id', '=', id), eb.val(id)),
    ),
);

/** By its own id or an alias. What it returns may be stale until the property is locked. */
export const findTurnover = async (db: Db, id: string): Promise<TurnoverRow | undefined> =>
  (await selectByAnyId(db, { id: id.toLowerCase() }))[0];

/** The one object for this row in this context. */
export function tracked(ctx: Context, row: TurnoverRow): TurnoverRow {
  const known = turnovers(ctx).get(row.id) ?? row;
  turnovers(ctx).set(row.id, known);
  return known;
}

async function currentRow(ctx: Context, id: string): Promise<TurnoverRow> {
  const row = turnovers(ctx).get(id) ?? (await findTurnover(ctx.db, id));
  if (!row) throw notFound('turnover');
  return tracked(ctx, row);
}

export const currentTurnover = async (ctx: Context, propertyId: string) =>
  currentRow(ctx, (await boardOf(ctx, propertyId)).turnoverId);

export async function turnoverAfter(ctx: Context, { propertyId, sequence }: TurnoverRow): Promise<TurnoverRow> {
  const row = await ctx.db
    .selectFrom('turnovers')
    .selectAll()
    .where('propertyId', '=', propertyId)
    .where('sequence', '=', sequence + 1)
    .executeTakeFirstOrThrow();
  return tracked(ctx, row);
}

async function loadJob(ctx: Context<Staff>, id: string): Promise<Job> {
  const found = await findTurnover(ctx.db, id);
  if (!found) throw notFound('turnover');
  const { access, propertyId } = await requireProperty(ctx, found.propertyId, 'view', 'turnover');
  const waitedForLock = ctx.writing && ctx.env.store.engine === 'postgres';
  const turnover = waitedForLock ? await currentRow(ctx, found.id) : tracked(ctx, found);
  const job = { turnover, access, board: await boardOf(ctx, propertyId) };
  jobs(ctx).set(id, job);
  return job;
}

export async function requireTurnover(ctx: Context<Staff>, id: string, action: Action): Promise<Job> {
  const job = jobs(ctx).get(id) ?? (await loadJob(ctx, id));
  if (ctx.propertyId !== job.board.propertyId) await lockProperty(ctx, job.board.propertyId);
  if (!may(job.access, action)) throw notAllowed();
  return job;
}

const storeTurnover = (columns: (keyof TurnoverRow)[]) =>
  prepared((db, row: TurnoverRow) =>
    db
      .updateTable('turnovers')
      .set(Object.fromEntries(columns.map((column) => [column, row[column]])))
      .where('id', '=', row.id),
  );

/** By the columns that they set, of which there are few combinations. */
const stores = new Map<string, ReturnType<typeof storeTurnover>>();

export async function changeTurnover(ctx: Context, turnover: TurnoverRow, change: Partial<TurnoverRow>) {
  const columns = Object.keys(change) as (keyof TurnoverRow)[];
  const store = stores.get(columns.join()) ?? storeTurnover(columns);
  stores.set(columns.join(), store);
  await store(ctx.db, Object.assign(turnover, change));
  await workChanged(ctx, turnover.propertyId);
}

export const ticksOf = preparedForIds((db, ids) =>
  db.selectFrom('ticks').selectAll().where('turnoverId', 'in', ids).orderBy('version').orderBy('position'),
);

/** The checklist that applies: the board's until the turnover starts or is replaced. */
export const editionIdOf = (
  turnover: Pick<TurnoverRow, 'startedAt' | 'replacedAt' | 'editionId'>,
  board: Pick<Board, 'editionId'>,
) => (turnover.startedAt || turnover.replacedAt ? turnover.editionId : board.editionId);

export const photosOf = preparedForIds((db, ids) =>
  db
    .selectFrom('media')
    .selectAll()
    .where('ownerId', 'in', ids)
    .where('ownerType', '=', 'turnover')
    .orderBy('createdAt')
    .orderBy('takenAt')
    .orderBy('id'),
);
