import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, expect, test, vi } from 'vitest';
import { keepHouse } from '../src/services/housekeeping';
import { addProperty, signUp } from './support/client';
import { jpeg } from './support/pictures';
import { scratchStorage, startTestServer } from './support/server';

const daysPass = (days) => vi.setSystemTime(Date.now() + days * 86_400_000);
afterEach(() => vi.useRealTimers());

async function keysOf({ env }) {
  const keys = [];
  for await (const key of env.files.keysBefore(new Date(8e15))) keys.push(key);
  return keys.sort();
}

async function addCover(server) {
  const host = await signUp(server.url);
  const { id } = await addProperty(host);
  const body = { ownerType: 'property', ownerId: id };
  const { url } = await host.call('POST /media', { body, file: await jpeg(), key: 'cover' });
  await fetch(`${url}&w=320`);
  return host;
}

test('expired sessions, keys and invitations go, and nothing sooner', async ({ onTestFinished }) => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const host = await addCover(server);
  await host.call('POST /team', { body: { role: 'Cleaner', propertyIds: [] } });
  const counts = () =>
    Promise.all(
      ['sessions', 'idempotencyKeys', 'members'].map(
        async (table) => (await server.db.selectFrom(table).selectAll().execute()).length,
      ),
    );

  daysPass(30);
  await keepHouse(server.env);
  expect(await counts()).toEqual([1, 1, 1]);
  daysPass(61);
  await keepHouse(server.env);
  expect(await counts()).toEqual([0, 0, 0]);
});

test('orphaned and half-written files go once they are old; stored ones stay', async ({ onTestFinished }) => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  await addCover(server);
  const stored = await keysOf(server);
  await server.env.files.put('ab-orphan', Buffer.from('x'));
  await server.env.files.put(`${stored[0]}.cut.part`, Buffer.from('x'));

  await keepHouse(server.env);
  expect(await keysOf(server)).toHaveLength(4);
  daysPass(2);
  await keepHouse(server.env);
  expect(await keysOf(server)).toEqual(stored);
});

test("pointing a data folder at another database never sweeps the first one's media", async ({ onTestFinished }) => {
  const storage = await scratchStorage();
  writeFileSync(join(storage.settings.DATA_DIR, 'database.id'), 'an earlier database');
  const server = await startTestServer(storage.settings);
  onTestFinished(() => server.stop().then(storage.remove));
  await server.env.files.put('ab-evidence', Buffer.from('x'));
  daysPass(2);
  await keepHouse(server.env);
  expect(await keysOf(server)).toEqual(['ab-evidence']);
});

test('of several processes, one runs each sweep', async ({ onTestFinished }) => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const swept = [];
  const env = { ...server.env, log: { debug: ({ sweep }) => swept.push(sweep) } };
  daysPass(2);
  await Promise.all([keepHouse(env), keepHouse(env), keepHouse(env)]);
  expect(swept.sort()).toEqual(['expired', 'keys', 'orphans']);
});
