import { prepared } from './prepared';
import type { Db, Row, Tables } from './tables';

export type TableWithId = { [Name in keyof Tables]: Tables[Name] extends { id: string } ? Name : never }[keyof Tables];

const selectFrom = (table: TableWithId, column: string) =>
  prepared((db, { id }: { id: string }) =>
    db
      .selectFrom(table as 'users')
      .select(column as 'id')
      .where('id', '=', id),
  );

const selects = new Map<string, ReturnType<typeof selectFrom>>();

/** One column of the row with this id. */
export async function columnOf<Table extends TableWithId, Column extends keyof Row<Table> & string>(
  db: Db,
  table: Table,
  id: string,
  column: Column,
): Promise<Row<Table>[Column] | undefined> {
  const select = selects.get(`${table}.${column}`) ?? selectFrom(table, column);
  selects.set(`${table}.${column}`, select);
  const [row] = (await select(db, { id })) as Row<Table>[];
  return row?.[column];
}

export const hasRow = async (db: Db, table: TableWithId, id: string) =>
  (await columnOf(db, table, id, 'id')) !== undefined;
