import type Database from 'better-sqlite3';
import type { SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';

type Values = unknown[];

/**
 * The driver's own rows are dictionaries, slow to make and to read. Ones from an object literal are several times
 * quicker. The names are those of our own queries' columns.
 */
function rowMaker(statement: Database.Statement) {
  const fields = statement.columns().map(({ name }, index) => `${JSON.stringify(name)}: values[${index}]`);
  return new Function('values', `return { ${fields.join()} }`) as (values: Values) => unknown;
}

function wrap(statement: Database.Statement<[Values], Values>): SqliteStatement {
  const { reader } = statement;
  const toRow = reader ? rowMaker(statement.raw()) : undefined;
  function all(parameters: Values) {
    if (toRow) return statement.all(parameters).map(toRow);
    statement.run(parameters);
    return [];
  }
  return {
    reader,
    all,
    run: (parameters: Values) => statement.run(parameters),
    iterate: (given: Values) => all(given).values(),
  };
}

/** Prepares each text once. `all` also runs a statement that returns no rows. */
export function statementsOf(native: Database.Database): (text: string) => SqliteStatement {
  const statements = new LRUCache<string, SqliteStatement>({ max: 500 });
  return (text) => {
    let statement = statements.get(text);
    if (!statement) statements.set(text, (statement = wrap(native.prepare(text))));
    return statement;
  };
}
