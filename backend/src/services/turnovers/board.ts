import { notFound } from '../../core/errors';
import { prepared } from '../../db/prepared';
import type { Row } from '../../db/tables';
import type { Context } from '../context';
import { remembered } from '../remembered';

export type Board = Row<'boards'>;

const boards = remembered<Board>();
const versionsMade = remembered<number>();

const selectBoard = prepared((db, { propertyId }: { propertyId: string }) =>
  db.selectFrom('boards').selectAll().where('propertyId', '=', propertyId),
);

const storeVersion = prepared((db, { propertyId, version }: Board) =>
  db.updateTable('boards').set({ version }).where('propertyId', '=', propertyId),
);

/** Read it only once the property is locked. */
export async function boardOf(ctx: Context, propertyId: string): Promise<Board> {
  const board = boards(ctx).get(propertyId) ?? (await selectBoard(ctx.db, { propertyId }))[0];
  if (!board) throw notFound('property');
  boards(ctx).set(propertyId, board);
  return board;
}

export async function changeBoard(ctx: Context, board: Board, change: Partial<Board>): Promise<void> {
  await ctx.db.updateTable('boards').set(change).where('propertyId', '=', board.propertyId).execute();
  Object.assign(board, change);
}

/** Call with every change to a property's checklist, turnovers or issues. One transaction makes one version. */
export async function workChanged(ctx: Context, propertyId: string): Promise<number> {
  const made = versionsMade(ctx).get(propertyId);
  if (made) return made;
  const board = await boardOf(ctx, propertyId);
  board.version = Math.max(board.version + 1, Date.parse(ctx.now));
  await storeVersion(ctx.db, board);
  versionsMade(ctx).set(propertyId, board.version);
  ctx.publish({ topic: 'turnover', propertyId });
  return board.version;
}
