import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Writable } from 'node:stream';
import { createLocalBus } from '../core/bus';
import { createDiskFiles, createMemoryFiles, MEDIA_FOLDER } from '../core/files';
import { createLog } from '../core/logging';
import { createSigner, loadSecret, randomToken } from '../core/secrets';
import { publicOrigin, type Settings } from '../core/settings';
import { migrate } from '../db/migrate';
import { openSqlite, SQLITE_FILE } from '../db/sqlite';
import type { Env } from '../services/context';

export interface EnvOptions {
  /** Keeps the database and media in memory, as the stand-in does. */
  inMemory?: boolean;
  logStream?: Writable;
}

type Storage = Pick<Env, 'store' | 'files' | 'bus' | 'signer'>;

const memoryStorage = (): Storage => ({
  store: openSqlite(':memory:'),
  files: createMemoryFiles(),
  bus: createLocalBus(),
  signer: createSigner(randomToken()),
});

async function lastingStorage({ DATA_DIR, DATABASE_URL }: Settings, log: Env['log']): Promise<Storage> {
  const mediaDir = join(DATA_DIR, MEDIA_FOLDER);
  mkdirSync(mediaDir, { recursive: true, mode: 0o700 });
  const shared = { files: createDiskFiles(mediaDir), signer: createSigner(loadSecret(DATA_DIR)) };
  if (!DATABASE_URL) return { ...shared, store: openSqlite(join(DATA_DIR, SQLITE_FILE)), bus: createLocalBus() };

  const { openPostgres } = await import('../db/postgres');
  const onError = (err: Error) => log.warn({ err }, 'lost a database connection');
  return { ...shared, store: openPostgres(DATABASE_URL, onError), bus: createLocalBus() };
}

export async function closeEnv({ bus, store }: Pick<Env, 'bus' | 'store'>): Promise<void> {
  await bus.close();
  await store.close();
}

/** Opens the database and media that the settings name, migrated to this release. */
export async function openEnv(settings: Settings, { inMemory, logStream }: EnvOptions = {}): Promise<Env> {
  const log = createLog(settings.LOG_LEVEL, logStream);
  const storage = inMemory ? memoryStorage() : await lastingStorage(settings, log);
  await migrate(storage.store.db).catch(async (error: unknown) => {
    await closeEnv(storage);
    throw error;
  });
  return { ...storage, settings, log, publicUrl: publicOrigin(settings, settings.PORT) };
}
