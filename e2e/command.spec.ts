import { execFile } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import Database from 'better-sqlite3';
import { addProperty, Client, signUp } from '../backend/test/support/client';
import { jpeg } from '../backend/test/support/pictures';
import { launchServer } from './support/process';
import { expect, test } from './support/test';

const COMMAND = resolve('dist/guestbook.js');

const guestbook = (env, ...args) =>
  new Promise((done) => {
    execFile(process.execPath, [COMMAND, ...args], { env, timeout: 30_000 }, (error, stdout, stderr) =>
      done({ status: error ? error.code : 0, stdout, stderr }),
    );
  });

async function expectOneLine(run, words) {
  const { status, stderr } = await run;
  expect({ status, lines: stderr.trim().split('\n') }).toEqual({ status: 1, lines: [expect.stringMatching(words)] });
}

test('help and version, and one clear line for what the operator can fix', async ({ server }, { outputDir }) => {
  expect((await guestbook({}, '--version')).stdout).toMatch(/^\d+\.\d+\.\d+\n$/);
  expect((await guestbook({}, '--help')).stdout).toMatch(/serve[^]*demo[^]*backup[^]*restore[^]*reset-link/);

  const serve = (env) => guestbook({ DATA_DIR: outputDir, PORT: '0', ...env }, 'serve');
  await expectOneLine(serve({ PORT: 'eighty' }), /PORT must be a whole number/);
  await expectOneLine(serve({ PORT: new URL(server.url).port }), /Port \d+ is in use/);
  await expectOneLine(serve({ DATA_DIR: join(COMMAND, 'data') }), /Can't use .*guestbook\.js/);
  await expectOneLine(serve({ PUBLIC_URL: 'http://stay.example.com' }), /unencrypted/);
  await expectOneLine(serve({ PUBLIC_URL: 'https://stay.example.com' }), /needs TRUST_PROXY/);
});

test('a restore checks first, never overwrites unasked, and keeps what it replaces', async ({ server }, {
  outputDir,
}) => {
  const host = await signUp(server.url);
  const { id } = await addProperty(host);
  await host.call('POST /media', { body: { ownerType: 'property', ownerId: id }, file: await jpeg() });
  const here = { DATA_DIR: server.dataDir };
  const archive = join(server.dataDir, 'backup.tar');
  expect((await guestbook(here, 'backup', archive)).stdout).toContain('1 media file');
  await expectOneLine(guestbook(here, 'backup', archive), /exists/);
  await addProperty(host, { name: 'Added later' });

  await expectOneLine(guestbook(here, 'restore', archive), /already holds data/);
  await expectOneLine(guestbook(here, 'restore', '--force', archive), /Stop the server/);
  await server.stop('SIGTERM');

  const whole = readFileSync(archive);
  const flipped = Buffer.from(whole);
  flipped[whole.indexOf('SQLite format 3') + 5000] ^= 1;
  for (const content of [whole.subarray(0, whole.length / 2), flipped, Buffer.from('not an archive')]) {
    writeFileSync(`${archive}.bad`, content);
    await expectOneLine(
      guestbook({ DATA_DIR: outputDir }, 'restore', `${archive}.bad`),
      /not a whole Guestbook backup/,
    );
  }
  writeFileSync(`${archive}.bad`, Buffer.from(whole.toString('latin1').replace('"format":1', '"format":9'), 'latin1'));
  await expectOneLine(guestbook(here, 'restore', '--force', `${archive}.bad`), /newer release/);
  expect(readdirSync(outputDir)).toEqual([]);

  const movedTo = /now in (\S+)\. /.exec((await guestbook(here, 'restore', '--force', archive)).stdout)[1];
  expect(existsSync(join(movedTo, 'guestbook.sqlite'))).toBe(true);
  await server.start();
  const { items } = await host.call('GET /properties');
  expect(items.map(({ name }) => name)).toEqual(['Lake Cabin']);
  expect((await fetch(items[0].cover.url)).status).toBe(200);
});

test('a database from a newer release is refused, untouched', async ({ server }) => {
  await server.stop('SIGTERM');
  const path = join(server.dataDir, 'guestbook.sqlite');
  new Database(path).exec("insert into kysely_migration values ('999-future', '2999-01-01T00:00:00.000Z')").close();
  const before = readFileSync(path);
  await expectOneLine(guestbook({ DATA_DIR: server.dataDir, PORT: '0' }, 'serve'), /newer release/);
  expect(readFileSync(path).equals(before)).toBe(true);
});

test('reset-link prints a link for an account, and says so when there is none', async ({ server }) => {
  const { user } = await signUp(server.url);
  const env = { DATA_DIR: server.dataDir, PUBLIC_URL: server.url };
  expect((await guestbook(env, 'reset-link', user.email.toUpperCase())).stdout).toContain(`${server.url}/reset#`);
  await expectOneLine(guestbook(env, 'reset-link', 'nobody@example.com'), /No account/);
});

test('only the stand-in knows its user and token, and it writes nothing to disk', async ({ server }) => {
  const demo = await launchServer({}, ['demo']);
  try {
    const [, email, password] = /Sign in as (\S+) with the password (\S+)/.exec(demo.output);
    const { token } = await new Client(demo.url).call('POST /auth/login', { body: { email, password } });
    const fixed = /API token: (\S+)/.exec(demo.output)[1];
    for (const each of [token, fixed])
      expect((await new Client(demo.url, each).call('GET /properties')).items).toHaveLength(3);
    expect(await (await fetch(/Guest link: (\S+)/.exec(demo.output)[1])).text()).toContain('Lake Cabin');
    const cleaner = await signUp(demo.url);
    await cleaner.call('POST /team/accept', { body: { inviteCode: /join\/(\S+)/.exec(demo.output)[1] } });
    const jobs = (await cleaner.call('GET /properties')).items.map(({ turnoverStatus }) => turnoverStatus);
    expect(jobs.sort()).toEqual(['in_progress', 'needs_cleaning']);
    expect(readdirSync(demo.dataDir)).toEqual([]);

    expect((await new Client(server.url).send('POST /auth/login', { body: { email, password } })).status).toBe(401);
    expect((await new Client(server.url, fixed).send('GET /account')).status).toBe(401);
  } finally {
    await demo.remove();
  }
});
