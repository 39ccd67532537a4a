import { sql, type CompiledQuery, type InsertQueryBuilder, type InsertResult } from 'kysely';
import { LRUCache } from 'lru-cache';
import { perEngine, runCompiled } from './prepared';
import type { Db, Row, Tables } from './tables';

type Insert<Table extends keyof Tables> = InsertQueryBuilder<Tables, Table, InsertResult>;

const ROWS_A_STATEMENT = 50;

/**
 * Inserts rows that have the same columns, in few statements. Binding costs more than inserting, so a value that every
 * row shares is bound once. `finish` may add a clause, but no parameter.
 */
export function rowInserter<Table extends keyof Tables, Given extends Partial<Row<Table>> = Row<Table>>(
  table: Table,
  finish: (insert: Insert<Table>) => Insert<Table> = (insert) => insert,
) {
  type Column = keyof Given & string;
  const byShape = perEngine(() => new LRUCache<string, CompiledQuery>({ max: 100 }));

  function compile(db: Db, rows: Given[], shared: Column[], own: Column[]) {
    const insert = db.insertInto(table).columns([...shared, ...own] as never[]);
    const slots = (columns: Column[]) => columns.map(() => sql.val(null));
    if (own.length === 0) return finish(insert.expression(sql`values (${sql.join(slots(shared))})`)).compile();
    // PostgreSQL takes the parameters of a `values` list for text.
    const ownValues = own.map((column, index) => {
      const value = sql.raw(`column${index + 1}`);
      return rows.some((row) => typeof row[column] === 'number') ? sql`cast(${value} as bigint)` : value;
    });
    const tuples = sql.join(rows.map(() => sql`(${sql.join(slots(own))})`));
    // Without a `where`, SQLite reads a following `on conflict` as part of a join.
    const select = sql`select ${sql.join([...slots(shared), ...ownValues])} from (values ${tuples}) as given where true`;
    return finish(insert.expression(select)).compile();
  }

  function insertSome(db: Db, rows: Given[]) {
    const [first] = rows as [Given];
    const shared: Column[] = [];
    const own: Column[] = [];
    for (const column of Object.keys(first) as Column[]) {
      (rows.every((row) => row[column] === first[column]) ? shared : own).push(column);
    }
    const shape = `${rows.length} ${shared.join()} ${own.join()}`;
    let query = byShape(db).get(shape);
    if (!query) byShape(db).set(shape, (query = compile(db, rows, shared, own)));
    const parameters: unknown[] = shared.map((column) => first[column]);
    for (const row of rows) for (const column of own) parameters.push(row[column]);
    return runCompiled(db, query, parameters);
  }

  return async (db: Db, rows: Given[]): Promise<void> => {
    for (let done = 0; done < rows.length; done += ROWS_A_STATEMENT) {
      await insertSome(db, rows.slice(done, done + ROWS_A_STATEMENT));
    }
  };
}
