import { Migrator } from 'kysely';
import { OperatorError } from '../core/errors';
import { migrations } from './migrations';
import type { Db } from './tables';

export async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: () => Promise.resolve(migrations) } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
    throw new OperatorError('This database was written by a newer release. Upgrade, then start again.');
  }
  throw error as Error;
}
