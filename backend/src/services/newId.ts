import { randomUUID } from 'node:crypto';
import { conflict } from '../core/errors';
import { hasRow, type TableWithId } from '../db/byId';
import type { Db } from '../db/tables';

export const idTaken = () => conflict('id_taken', 'This was already saved.');

/** The id for a new record: the client's, so that offline work can refer to it, or a fresh one. */
export async function newId(db: Db, table: TableWithId, wanted: string | undefined): Promise<string> {
  if (!wanted) return randomUUID();
  if (await hasRow(db, table, wanted)) throw idTaken();
  return wanted;
}
