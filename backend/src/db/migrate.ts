import { DEFAULT_MIGRATION_TABLE, Migrator, sql } from 'kysely';
import { fromNewerRelease } from '../core/errors';
import { migrations } from './migrations';
import type { Db } from './tables';

/** The names of the migrations that a database has run are its format version. */
export function refuseNewerFormat(applied: string[], what: string): void {
  if (applied.some((name) => !(name in migrations))) throw fromNewerRelease(what);
}

async function appliedMigrations(db: Db) {
  const { rows } = await sql<{ name: string; timestamp: string }>`
    select name, timestamp from ${sql.table(DEFAULT_MIGRATION_TABLE)} order by name`.execute(db);
  return rows;
}

/** Brings the database to this release's format. Resolves to the moment it was created, which tells it from any other. */
export async function migrate(db: Db): Promise<string> {
  const migrator = new Migrator({ db, provider: { getMigrations: () => Promise.resolve(migrations) } });
  const { error } = await migrator.migrateToLatest();
  const applied = await appliedMigrations(db).catch((unread: unknown) => Promise.reject(error ?? unread));
  refuseNewerFormat(
    applied.map(({ name }) => name),
    'database',
  );
  if (error) throw error as Error;
  return applied[0]?.timestamp ?? '';
}
