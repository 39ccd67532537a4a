import { sql, SqliteAdapter, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Db } from './tables';

/** Answers at once, or with `undefined` when the query must wait its turn for the connection. */
type Runner = (text: string, parameters: unknown[]) => unknown[] | undefined;

export const directRunners = new WeakMap<Db, Runner>();

/** Runs a compiled query with other parameters than it was compiled with. */
export function runCompiled<Result>(db: Db, query: CompiledQuery<Result>, parameters: unknown[] = []) {
  return (
    (directRunners.get(db)?.(query.sql, parameters) as Result[] | undefined) ??
    db
      .getExecutor()
      .executeQuery<Result>({ ...query, parameters })
      .then(({ rows }) => rows)
  );
}

const isSqlite = (db: Db) => db.getExecutor().adapter instanceof SqliteAdapter;

/** Keeps one value for each engine, whose SQL differs. */
export function perEngine<Value>(make: (db: Db) => Value): (db: Db) => Value {
  const made = new Map<boolean, Value>();
  return (db) => {
    let value = made.get(isSqlite(db));
    if (!value) made.set(isSqlite(db), (value = make(db)));
    return value;
  };
}

const MARK = '\0';
const placeholders = new Proxy({}, { get: (_, name: string) => MARK + name });

/**
 * A query that is compiled once, for paths where compiling costs more than running.
 * `build` gets placeholders, so it may pass its arguments to the query but never look at them.
 */
export function prepared<Args extends object, Result>(build: (db: Db, args: Args) => Compilable<Result>) {
  const compiled = perEngine((db) => {
    const query = build(db, placeholders as Args).compile();
    const sources = query.parameters.map((value) => {
      if (typeof value !== 'string' || !value.startsWith(MARK)) return () => value;
      const name = value.slice(1) as keyof Args;
      const listsAsJson = isSqlite(db);
      return (args: Args) => (listsAsJson && Array.isArray(args[name]) ? JSON.stringify(args[name]) : args[name]);
    });
    return { query, sources };
  });

  return async (db: Db, args: Args): Promise<Result[]> => {
    const { query, sources } = compiled(db);
    return runCompiled(
      db,
      query,
      sources.map((source) => source(args)),
    );
  };
}

/** The right side of an `in`, for a list argument. One compiled query serves every length. */
const anyOf = (db: Db, list: string[]) =>
  isSqlite(db) ? sql<string>`(select value from json_each(${list}))` : sql<string>`(select unnest(${list}::text[]))`;

type Ids = string[] | RawBuilder<string>;

/** A prepared query over a list of ids, with a plan of its own for the usual list of one. */
export function preparedForIds<Result, Args extends object = object>(
  build: (db: Db, ids: Ids, args: Args) => Compilable<Result>,
) {
  const forOne = prepared((db, args: Args & { soleId: string }) => build(db, [args.soleId], args));
  const forMany = prepared((db, args: Args & { ids: string[] }) => build(db, anyOf(db, args.ids), args));
  return async (db: Db, ids: string[], ...[args]: object extends Args ? [] : [Args]): Promise<Result[]> => {
    const [soleId] = ids;
    if (soleId === undefined) return [];
    return ids.length === 1 ? forOne(db, { soleId, ...(args as Args) }) : forMany(db, { ids, ...(args as Args) });
  };
}
