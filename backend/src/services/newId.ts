import { randomUUID } from 'node:crypto';
import { conflict } from '../core/errors';
import type { Db, Tables } from '../db/tables';

type WithId = { [Name in keyof Tables]: Tables[Name] extends { id: string } ? Name : never }[keyof Tables];

export const idTaken = () => conflict('id_taken', 'This was already saved.');

/** The id for a new record: the client's, so that offline work can refer to it, or a fresh one. */
export async function newId(db: Db, table: WithId, wanted: string | undefined): Promise<string> {
  if (!wanted) return randomUUID();
  const taken = await db
    .selectFrom(table as 'users')
    .select('id')
    .where('id', '=', wanted)
    .executeTakeFirst();
  if (taken) throw idTaken();
  return wanted;
}
