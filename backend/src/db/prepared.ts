import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './tables';

type Runner = (text: string, parameters: unknown[]) => unknown[];

/** Handles whose holder has the connection to itself, so that a query can skip the queue in front of it. */
export const directRunners = new WeakMap<Db, Runner>();

const MARK = '\0';
const placeholders = new Proxy({}, { get: (_, name: string) => MARK + name });

/**
 * A query that is compiled once, for paths where compiling costs more than running.
 * `build` gets placeholders, so it may pass its arguments to the query but never look at them.
 */
export function prepared<Args extends object, Result>(build: (db: Db, args: Args) => Compilable<Result>) {
  const byEngine = new WeakMap<object, { query: CompiledQuery<Result>; names: (keyof Args | undefined)[] }>();

  return async (db: Db, args: Args): Promise<Result[]> => {
    const executor = db.getExecutor();
    let compiled = byEngine.get(executor.adapter);
    if (!compiled) {
      const query = build(db, placeholders as Args).compile();
      const names = query.parameters.map((value) =>
        typeof value === 'string' && value.startsWith(MARK) ? (value.slice(1) as keyof Args) : undefined,
      );
      byEngine.set(executor.adapter, (compiled = { query, names }));
    }
    const { query, names } = compiled;
    const parameters = names.map((name, index) => (name === undefined ? query.parameters[index] : args[name]));
    const direct = directRunners.get(db);
    if (direct) return direct(query.sql, parameters) as Result[];
    return (await executor.executeQuery<Result>({ ...query, parameters })).rows;
  };
}

/** A query over a list of ids, compiled once for the usual list of one. */
export function preparedForIds<Result>(build: (db: Db, ids: string[]) => Compilable<Result>) {
  const forOne = prepared((db, { id }: { id: string }) => build(db, [id]));
  return async (db: Db, ids: string[]): Promise<Result[]> => {
    const [id] = ids;
    if (id === undefined) return [];
    return ids.length === 1 ? forOne(db, { id }) : (await db.executeQuery(build(db, ids))).rows;
  };
}
