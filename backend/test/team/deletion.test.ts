import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { makeResetLink } from '../../src/services/accounts/reset';
import { addProperty, Client, PASSWORD, signUp } from '../support/client';
import { dumpTables } from '../support/dump';
import { livedInProperty, words } from '../support/livedIn';
import { startTestServer } from '../support/server';
import { listen } from '../support/socket';

/** Tables that hold nothing of any property or person. */
const IMPERSONAL = ['discardedFiles', 'sweeps', 'wrongTries'];
const OF_ACCOUNTS = ['idempotencyKeys', 'members', 'mutes', 'passwordResets', 'sessions', 'users'];

async function usedServer() {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const site = await livedInProperty(await signUp(server.url));
  const { host, worker, photos } = site;
  await host.call('GET /media/:id/file', { params: { id: photos.cover }, query: { w: 320 } });
  await host.call('PATCH /notifications/preferences', { body: { byMail: false } });
  await host.call('PATCH /team/:id', { params: { id: worker.member.id }, body: { role: 'Lead' }, key: 'promotion' });
  await makeResetLink(server.env, host.user.email);

  const tables = async () => Object.entries(await dumpTables(server.db)).filter(([name]) => !IMPERSONAL.includes(name));
  const folder = join(server.env.settings.DATA_DIR, 'media');
  return {
    ...site,
    server,
    tablesWhere: async (holds) => (await tables()).filter(([, rows]) => holds(rows)).map(([name]) => name),
    files: () => readdirSync(folder, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile()),
  };
}

const quoting =
  (...texts) =>
  (rows) =>
    rows.some((row) => texts.some((text) => row.includes(text)));
const deleteAccount = (client, password = PASSWORD) => client.send('DELETE /account', { body: { password } });

test('deleting a property leaves no row in any table, and no file', async () => {
  const { server, host, propertyId, tablesWhere, files } = await usedServer();
  expect(await tablesWhere((rows) => rows.length === 0), 'tables that this test does not fill').toEqual([]);
  expect(files().length).toBeGreaterThan(11);

  await host.call('DELETE /properties/:id', { params: { id: propertyId } });
  expect(await tablesWhere((rows) => rows.length > 0)).toEqual(OF_ACCOUNTS);
  expect(await server.db.selectFrom('idempotencyKeys').select('key').execute()).toEqual([{ key: 'promotion' }]);
  expect(files()).toEqual([]);
});

test("deleting a host's account needs the password, ends all access and leaves nothing", async () => {
  const { server, host, worker, guest, tablesWhere, files } = await usedServer();
  await addProperty(host, { name: 'Second' });
  expect((await deleteAccount(host, 'a guess')).body.error.fields).toHaveProperty('password');
  const lines = [await listen(host), await listen(guest), await listen(worker)];

  expect((await deleteAccount(host)).status).toBe(204);
  expect(await tablesWhere((rows) => rows.length > 0)).toEqual(['sessions', 'users']);
  expect(await tablesWhere(quoting(host.user.id, host.user.email, host.user.displayName))).toEqual([]);
  expect(files()).toEqual([]);
  await Promise.all([lines[0].closed, lines[1].closed]);
  await expect.poll(() => lines[2].events.map(({ topic }) => topic)).toContain('access');
  expect((await guest.send('GET /guest/sync')).status).toBe(410);
  const again = { email: host.user.email, password: PASSWORD, displayName: 'Ana' };
  expect((await new Client(server.url).send('POST /auth/signup', { body: again })).status).toBe(201);
});

test.each(['still on the team', 'removed earlier'])("a deleted member's work stays, nameless: %s", async (when) => {
  const { host, worker, propertyId, pastTurnoverId, tablesWhere, files } = await usedServer();
  const past = () => host.call('GET /turnovers/:id', { params: { id: pastTurnoverId } });
  if (when === 'removed earlier') await host.call('DELETE /team/:id', { params: { id: worker.member.id } });
  expect((await past()).submittedByName).toBe(worker.user.displayName);
  const stored = files().length;

  await deleteAccount(worker);
  expect(await tablesWhere(quoting(worker.user.id, worker.user.email, worker.user.displayName))).toEqual([]);
  expect(await past()).toMatchObject({
    submittedByName: 'Former team member',
    noteEntries: [{ text: words.note }],
    media: [{ status: 'ready' }],
  });
  const current = await host.call('GET /properties/:id/turnover', { params: { id: propertyId } });
  expect([current.assigneeId, current.assigneeName, files().length]).toEqual([null, null, stored]);
});
