import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Store } from './store';
import type { Tables } from './tables';

// Counts and sums arrive as text by default. Ours stay far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const DEADLOCK = '40P01';

export function openPostgres(connectionString: string, onError: (error: Error) => void): Store {
  const pool = new pg.Pool({ connectionString, max: 10, connectionTimeoutMillis: 10_000 });
  pool.on('error', onError);
  // A client that is lent out when the server goes away reports to its borrower, and also here.
  pool.on('connect', (client) => client.on('error', () => undefined));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });

  return {
    engine: 'postgres',
    db,
    async write(work) {
      for (let attempt = 1; ; attempt++) {
        try {
          return await db.transaction().execute(work);
        } catch (error) {
          if (attempt === 3 || !(error instanceof pg.DatabaseError && error.code === DEADLOCK)) throw error;
        }
      }
    },
    close: () => db.destroy(),
  };
}
