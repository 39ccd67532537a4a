import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { Client, PASSWORD } from '../support/client';
import { Disk } from './support/hardware';
import { picked } from './support/jobSite';
import { Phone } from './support/phone';
import { jobSiteForSuite, notesOf } from './support/suite';

const DAY = 86_400_000;
const site = jobSiteForSuite();

test('work outlives its session, and is neither shown to nor sent as the next user', async () => {
  const { phone, cabin, cleaners, server } = site;
  const [cleo, bo] = cleaners;
  const body = { email: cleo.user.email, password: PASSWORD };
  const signIn = async () => (await new Client(server.url).call('POST /auth/login', { body })).token;
  phone.token = await signIn();
  await new Client(server.url, phone.token).call('POST /auth/logout');
  await phone.at(cabin).addNote('From Cleo');
  await phone.wait(10_000);
  expect(phone.entries()).toMatchObject([{ state: 'waiting' }]);

  phone.token = undefined;
  phone.requests = [];
  await phone.reconnect();
  const next = await site.openPhone(bo, { disk: phone.disk });
  expect([phone.requests, next.entries(), notesOf(next.sees(cabin).turnover)]).toEqual([[], [], []]);

  phone.token = await signIn();
  await phone.open();
  expect((await site.turnoverAt(cabin)).noteEntries).toMatchObject([{ text: 'From Cleo', authorId: cleo.user.id }]);
});

test("a queue past AsyncStorage's 6 MB is saved, read back and delivered in order", async () => {
  const { phone, cabin } = site;
  phone.offline = true;
  const texts = Array.from({ length: 230 }, (_, index) => `${index} ${'湖'.repeat(4990)}`);
  for (const text of texts) await phone.at(cabin).addNote(text);
  expect(Buffer.byteLength(phone.disk.text())).toBeGreaterThan(6.5 * 1024 * 1024);

  await phone.open();
  expect(notesOf(phone.sees(cabin).turnover)).toEqual(texts);
  await phone.reconnect();
  expect(notesOf(await site.turnoverAt(cabin))).toEqual(texts);
  expect([phone.disk.keys.size, phone.disk.under('queue')]).toEqual([0, []]);
});

test('with storage full nothing shows as done or saved, and both recover', async () => {
  const { phone, cabin, host } = site;
  phone.disk.full = true;
  await expect(phone.at(cabin).tick('item-0', true)).rejects.toThrow('storage is full');
  await expect(phone.at(cabin).reportIssue({ kind: 'damage', description: 'Hob' }, picked())).rejects.toThrow('full');
  expect(phone.entries()).toEqual([]);

  await host.call('PATCH /properties/:id', { params: { id: cabin.id }, body: { name: 'Pine Cabin' } });
  await phone.reconnect();
  expect(phone.sees(cabin).summary.name).toBe('Pine Cabin');
  expect(phone.app.copy.state.getState().unsaved).toBe(true);

  phone.disk.full = false;
  await phone.reconnect();
  expect(phone.app.copy.state.getState().unsaved).toBe(false);
  phone.offline = true;
  await phone.open();
  expect(phone.sees(cabin).summary.name).toBe('Pine Cabin');
});

test('a full device still delivers what it holds, once, and so frees the space', async () => {
  const { phone, cabin } = site;
  phone.offline = true;
  await phone.at(cabin).addPhotos(phone.sees(cabin).turnover.id, picked(2));
  phone.disk.full = true;
  await phone.reconnect();
  expect((await site.turnoverAt(cabin)).media).toMatchObject([{ status: 'ready' }, { status: 'ready' }]);
  expect([phone.sent('/media').length, phone.disk.under('queue')]).toEqual([2, []]);
});

test('an evicted copy is saved again at the next refresh', async () => {
  const { phone, cabin } = site;
  phone.disk.files.clear();
  await phone.reconnect();
  phone.offline = true;
  await phone.open();
  expect(phone.sees(cabin).turnover.items).toHaveLength(3);
});

test('order comes from the queue, not from a clock that jumps by a day', async () => {
  const { phone, cabin } = site;
  phone.offline = true;
  for (const [index, days] of [1, 0, -1].entries()) {
    phone.clock.errorMs = days * DAY;
    await phone.at(cabin).addNote(`Note ${index}`);
    await phone.at(cabin).tick('item-0', index !== 2);
    await phone.open();
  }
  await phone.reconnect();
  const turnover = await site.turnoverAt(cabin);
  expect([notesOf(turnover), turnover.checkedItemIds]).toEqual([['Note 0', 'Note 1', 'Note 2'], []]);
});

test('two tabs with one queue send each write once, in order', async () => {
  const { phone, cabin, cleaners } = site;
  const tabs = [phone, await site.openPhone(cleaners[0], phone)];
  for (const tab of tabs) tab.offline = true;
  for (const index of [0, 1, 2, 3]) {
    await tabs[index % 2].at(cabin).addNote(`Note ${index}`);
    // What a browser's storage event does.
    tabs[1 - (index % 2)].app.queue.start();
    await Promise.all(tabs.map((tab) => tab.idle()));
  }
  for (const tab of tabs) tab.requests = [];
  await Promise.all(tabs.map((tab) => tab.reconnect()));

  expect(tabs.flatMap((tab) => tab.sent('/batch')).flatMap(({ body }) => body.operations)).toHaveLength(4);
  expect(notesOf(await site.turnoverAt(cabin))).toEqual(['Note 0', 'Note 1', 'Note 2', 'Note 3']);
});

test('a tab that loses signal keeps showing what another tab delivered', async () => {
  const { phone, cabin, cleaners } = site;
  phone.offline = true;
  await phone.at(cabin).addNote('Out of soap');
  await site.openPhone(cleaners[0], phone);
  const shown = new Set();
  phone.onChange = () => shown.add(notesOf(phone.sees(cabin).turnover).join());
  phone.app.queue.start();
  await phone.idle();
  expect([phone.entries(), [...shown]]).toEqual([[], ['Out of soap']]);
});

function phoneFromFixture(change = (text) => text) {
  const fixture = JSON.parse(readFileSync(new URL('fixtures/format-1.json', import.meta.url), 'utf8'));
  const disk = new Disk();
  disk.storage.multiSet(Object.entries(fixture.keys).map(([key, value]) => [key, change(JSON.stringify(value))]));
  for (const [path, value] of Object.entries(fixture.files)) disk.files.set(path, change(JSON.stringify(value)));
  return new Phone({ ...site.cleaners[0], user: fixture.user }, { disk });
}

test('a queue and a copy in format 1 open', async () => {
  const phone = Object.assign(phoneFromFixture(), { offline: true });
  await phone.open();
  const [row] = phone.app.views.rows();
  expect(row).toMatchObject({ name: 'Lake Cabin', checkedCount: 1, turnover: { status: 'in_progress' } });
  expect(notesOf(phone.sees(row).turnover)).toEqual(['Out of soap']);
  phone.kill();
});

test('a queue and a copy from a newer version are neither used nor touched', async () => {
  const phone = phoneFromFixture((text) => text.replace('"format":1', '"format":2'));
  const stored = phone.disk.text();
  await phone.open();
  expect([phone.app.queue.unreadable(), phone.sent('/batch'), phone.disk.text()]).toEqual([2, [], stored]);
  expect(phone.app.copy.state.getState().unsaved).toBe(true);
  phone.kill();
});
