import type { Db } from '../db/tables';

type Insert<Row> = (db: Db, rows: Row[]) => Promise<void>;

/** Rows that a batch has yet to insert. It does so whenever its route changes, and at its end. */
export class HeldRows {
  private readonly piles = new Map<Insert<never>, Map<string, unknown>>();

  /** False when a row with this identity is held already: one statement cannot write a row twice. */
  hold<Row>(insert: Insert<Row>, identity: string, row: Row): boolean {
    let pile = this.piles.get(insert);
    if (!pile) this.piles.set(insert, (pile = new Map<string, unknown>()));
    if (pile.has(identity)) return false;
    pile.set(identity, row);
    return true;
  }

  async insert(db: Db): Promise<void> {
    for (const [insert, pile] of this.piles) await insert(db, [...pile.values()] as never[]);
    this.piles.clear();
  }
}

/**
 * Inserts a row, or in a batch holds it to go in one statement with those of the operations that follow. A route that
 * both holds rows and reads their table calls `ctx.held.insert` before it reads.
 */
export async function insertSoon<Row>(
  ctx: { db: Db; held?: HeldRows },
  insert: Insert<Row>,
  identity: string,
  row: Row,
): Promise<void> {
  if (ctx.held?.hold(insert, identity, row)) return;
  await ctx.held?.insert(ctx.db);
  await insert(ctx.db, [row]);
}
