import { hash } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import { restoreBackup } from '../src/services/backup/restore';
import { addGuest, Client, PASSWORD } from './support/client';
import { words } from './support/livedIn';
import { startTestServer } from './support/server';

// The fixture is release 0.1.0's backup, with its database, of a property that has one of every record. Never remake it.
test("the first release's backup and database open whole", async ({ onTestFinished }) => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'guestbook-'));
  await restoreBackup(
    DATA_DIR,
    fileURLToPath(new URL('fixtures/backup-1.tar.gz', import.meta.url)),
    false,
    () => undefined,
  );
  const server = await startTestServer({ DATA_DIR, DATABASE_URL: undefined });
  onTestFinished(() => server.stop().then(() => rmSync(DATA_DIR, { recursive: true })));

  const body = { email: 'ana@example.com', password: PASSWORD };
  const host = new Client(server.url, (await new Client(server.url).call('POST /auth/login', { body })).token);
  const [property] = (await host.call('GET /properties')).items;
  expect((await addGuest(server.url, property)).opened.arrival.doorAccess).toBe(words.door);

  const routes = [
    'GET /properties/:id/pages',
    'GET /properties/:id/turnovers',
    'GET /issues',
    'GET /inbox',
    'GET /team',
  ];
  const records = await Promise.all(routes.map((route) => host.call(route, { params: property })));
  const [checkout] = (await host.call('GET /checkouts')).items;
  const everything = JSON.stringify([records, await host.call('GET /checkouts/:id', { params: checkout })]);
  for (const kept of [words.hiddenPage, words.note, words.issue, words.checkout, 'Make the beds', 'Wanda Worker']) {
    expect(everything).toContain(kept);
  }

  const media = await server.db.selectFrom('media').select(['id', 'sha256']).where('status', '=', 'ready').execute();
  expect(media.length).toBeGreaterThan(5);
  for (const params of media)
    expect(hash('sha256', await host.call('GET /media/:id/file', { params }))).toBe(params.sha256);
});
