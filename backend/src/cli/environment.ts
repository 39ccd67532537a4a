import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Writable } from 'node:stream';
import { createLocalBus } from '../core/bus';
import { dataNames, readOrCreate } from '../core/dataFolder';
import { OperatorError } from '../core/errors';
import { createDiskFiles, createMemoryFiles } from '../core/files';
import { createLog } from '../core/logging';
import { createSigner, randomToken } from '../core/secrets';
import { publicOrigin, type Settings } from '../core/settings';
import { migrate } from '../db/migrate';
import { openSqlite } from '../db/sqlite';
import type { Env } from '../services/context';

export interface EnvOptions {
  /** Keeps the database and media in memory, as the stand-in does. */
  inMemory?: boolean;
  logStream?: Writable;
}

type Database = Pick<Env, 'store' | 'bus'>;
type Storage = Database & Pick<Env, 'files' | 'ownsFiles' | 'signer'>;

export async function closeEnv({ bus, store }: Database): Promise<void> {
  await bus.close();
  await store.close();
}

async function memoryStorage(): Promise<Storage> {
  const store = openSqlite(':memory:');
  await migrate(store.db);
  return {
    store,
    bus: createLocalBus(),
    files: createMemoryFiles(),
    ownsFiles: true,
    signer: createSigner(randomToken()),
  };
}

async function openDatabase({ DATA_DIR, DATABASE_URL }: Settings, log: Env['log']): Promise<Database> {
  if (!DATABASE_URL) return { store: openSqlite(join(DATA_DIR, dataNames.sqlite)), bus: createLocalBus() };
  const { openPostgres } = await import('../db/postgres');
  const { openPostgresBus } = await import('../db/postgresBus');
  const onError = (err: Error) => log.warn({ err }, 'lost a database connection');
  const bus = await openPostgresBus(DATABASE_URL, onError).catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new OperatorError(`Can't open the database in DATABASE_URL: ${message || code}.`);
  });
  return { bus, store: openPostgres(DATABASE_URL, onError) };
}

async function lastingStorage(settings: Settings, log: Env['log']): Promise<Storage> {
  const mediaDir = join(settings.DATA_DIR, dataNames.media);
  mkdirSync(mediaDir, { recursive: true, mode: 0o700 });
  const database = await openDatabase(settings, log);
  try {
    const databaseId = await migrate(database.store.db);
    return {
      ...database,
      files: createDiskFiles(mediaDir),
      ownsFiles: readOrCreate(settings.DATA_DIR, dataNames.databaseId, databaseId) === databaseId,
      signer: createSigner(readOrCreate(settings.DATA_DIR, dataNames.secret, randomToken())),
    };
  } catch (error) {
    await closeEnv(database);
    throw error;
  }
}

/** Opens the database and media that the settings name, migrated to this release. */
export async function openEnv(settings: Settings, { inMemory, logStream }: EnvOptions = {}): Promise<Env> {
  const log = createLog(settings.LOG_LEVEL, logStream);
  const storage = await (inMemory ? memoryStorage() : lastingStorage(settings, log));
  return { ...storage, settings, log, publicUrl: publicOrigin(settings, settings.PORT) };
}
