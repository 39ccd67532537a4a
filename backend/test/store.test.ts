import { existsSync, mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { isoOf } from '../src/core/clock';
import { createSigner } from '../src/core/secrets';
import { prepared } from '../src/db/prepared';
import { openSqlite } from '../src/db/sqlite';

const names = prepared((db) => db.selectFrom('things').select('name'));
const add = (db, name) => db.insertInto('things').values({ name }).execute();

async function storeOfThings(path) {
  const store = openSqlite(path);
  await sql`create table things (name text)`.execute(store.db);
  return store;
}

test('a read during a write waits for it, and never sees what is then undone', async () => {
  const store = await storeOfThings(':memory:');
  let reading;
  const failing = store.write(async (db) => {
    await add(db, 'undone');
    reading = names(store.db, {});
    throw new Error('refused');
  });
  await Promise.all([expect(failing).rejects.toThrow('refused'), store.write((db) => add(db, 'kept'))]);
  expect(await reading).toEqual([{ name: 'kept' }]);
  await store.close();
});

test("a busy database's log is copied in the background, and closing leaves one whole file", async ({
  onTestFinished,
}) => {
  const folder = mkdtempSync(join(tmpdir(), 'guestbook-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const path = join(folder, 'things.sqlite');
  const store = await storeOfThings(path);
  let written = 0;
  while (statSync(path).size <= 4096) {
    await store.write((db) => add(db, String(written++)));
    await sleep(10);
  }
  await store.close();
  expect(existsSync(`${path}-wal`)).toBe(false);
  const reopened = openSqlite(path);
  expect(await names(reopened.db, {})).toHaveLength(written);
  await reopened.close();
});

test('a remembered seal still opens for its own purpose alone', () => {
  const signer = createSigner('secret');
  const [one, other] = ['one', 'other'].map((purpose) => signer.seal(purpose, ['a', 1]));
  expect([signer.open('one', one), signer.open('other', one), signer.open('other', other)]).toEqual([
    ['a', '1'],
    undefined,
    ['a', '1'],
  ]);
  expect(signer.salt).toBe(signer.seal('fingerprint', []));
});

test('times are written as toISOString writes them', () => {
  const near = fc.array(fc.integer({ min: -130_000, max: 130_000 }));
  const property = fc.property(fc.integer({ min: 0, max: 4e12 }), near, (time, offsets) => {
    for (const offset of offsets) expect(isoOf(time + offset)).toBe(new Date(time + offset).toISOString());
  });
  fc.assert(property, { seed: 1 });
});
