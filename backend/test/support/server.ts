import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startServer } from '../../src/cli/server';
import { readSettings } from '../../src/core/settings';

async function onCluster(statement) {
  const { default: pg } = await import('pg');
  const admin = new pg.Client(process.env.TEST_DATABASE_URL);
  await admin.connect();
  await admin.query(statement).finally(() => admin.end());
}

/** An empty data folder and, when `TEST_DATABASE_URL` names a PostgreSQL cluster, an empty database in it. */
export async function scratchStorage() {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'guestbook-'));
  const database = process.env.TEST_DATABASE_URL && `test_${randomUUID().replaceAll('-', '')}`;
  if (database) await onCluster(`create database ${database}`);
  return {
    settings: { DATA_DIR, DATABASE_URL: database && new URL(database, process.env.TEST_DATABASE_URL).href },
    async remove() {
      if (database) await onCluster(`drop database ${database} with (force)`);
      rmSync(DATA_DIR, { recursive: true, force: true });
    },
  };
}

/** The real server in this process, on loopback, with its own storage. */
export async function startTestServer(settings = {}, options = {}) {
  const storage = await scratchStorage();
  const server = await startServer(
    readSettings({ PORT: '0', LOG_LEVEL: 'error', RATE_LIMIT_PER_MINUTE: '1000000', ...storage.settings, ...settings }),
    options,
  );
  return {
    url: `http://127.0.0.1:${server.port}`,
    env: server.env,
    db: server.env.store.db,
    stop: () => server.stop().finally(storage.remove),
  };
}
