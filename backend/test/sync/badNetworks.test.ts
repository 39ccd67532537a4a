import { expect, test, vi } from 'vitest';
import { faults } from './support/network';
import { picked } from './support/jobSite';
import { jobSiteForSuite, notesOf } from './support/suite';

const MINUTE = 60_000;
const site = jobSiteForSuite();

const strangers = ['signInPage', 'signInJson', 'badGateway', 'proxy401', 'proxy404'];

test.each(strangers)('an answer that is not ours (%s) leaves copy and queue untouched', async (fault) => {
  const { phone, cabin } = site;
  phone.intercept = faults[fault];
  await phone.at(cabin).addNote('Out of soap');
  const stored = phone.disk.text();
  await phone.open();
  await phone.wait(10 * MINUTE);

  expect(phone.disk.text()).toBe(stored);
  expect(notesOf(phone.sees(cabin).turnover)).toEqual(['Out of soap']);

  phone.intercept = undefined;
  await phone.wait(MINUTE);
  expect(notesOf(await site.turnoverAt(cabin))).toEqual(['Out of soap']);
});

test('a photo is kept when a sign-in page answers its upload', async () => {
  const { phone, cabin } = site;
  phone.intercept = ({ path }, pass) => (path === '/media' ? faults.signInJson() : pass());
  await phone.at(cabin).addPhotos(phone.sees(cabin).turnover.id, picked());
  await phone.wait(MINUTE);
  expect(phone.entries()).toMatchObject([{ state: 'uploading' }]);
  expect(phone.disk.under('queue')).toHaveLength(1);
});

test('while requests hang, the saved copy shows and work can be added', async () => {
  const { phone, cabin } = site;
  phone.intercept = () => new Promise(() => undefined);
  void phone.open();
  await vi.waitUntil(() => phone.sees(cabin));
  await phone.at(cabin).tick('item-0', true);
  expect(phone.sees(cabin).turnover.checkedItemIds).toEqual(['item-0']);
});

test('a lost reply gives one record, one photo and one notification', async () => {
  const { phone, cabin, host } = site;
  const answered = new Set();
  phone.intercept = ({ path }, pass) => (answered.has(path) ? pass() : answered.add(path) && faults.replyLost(pass));
  await phone.at(cabin).reportIssue({ kind: 'damage', description: 'Cracked hob' }, picked());
  await phone.wait(MINUTE);

  expect([phone.sent('/batch').length, phone.sent('/media').length]).toEqual([2, 2]);
  const { items } = await host.call('GET /issues', { query: { propertyId: cabin.id } });
  expect(items).toMatchObject([{ description: 'Cracked hob', media: [{ status: 'ready' }] }]);
  const told = (await host.call('GET /notifications')).items.filter(({ propertyId }) => propertyId === cabin.id);
  expect(told.filter(({ kind }) => kind === 'issue_created')).toHaveLength(1);
  expect([phone.disk.keys.size, phone.disk.under('queue')]).toEqual([0, []]);
});

test('a lost reply does not warn a cleaner of their own submit, and their photos keep their order', async () => {
  const { phone, cabin, host } = site;
  const { id } = phone.sees(cabin).turnover;
  phone.offline = true;
  await phone.at(cabin).start();
  for (let count = 0; count < 6; count++) await phone.at(cabin).addPhotos(id, picked());
  await phone.at(cabin).submit({ incomplete: true, note: 'No linen' });
  const idsOf = ({ media }) => media.map((photo) => photo.id);
  const taken = idsOf(phone.sees(cabin).turnover);
  await host.call('POST /turnovers/:id/start', { params: { id }, body: {} });

  let lost = false;
  phone.intercept = ({ path }, pass) => (path !== '/batch' || lost ? pass() : (lost = true) && faults.replyLost(pass));
  await phone.reconnect();
  await phone.wait(MINUTE);
  expect([lost, phone.entries()]).toEqual([true, []]);
  expect(idsOf(await site.turnoverAt(cabin))).toEqual(taken);
});

test('after an hour of 503 the work is delivered with no tap, having backed off', async () => {
  const { phone, cabin } = site;
  phone.intercept = faults.unavailable;
  await phone.at(cabin).addNote('Out of soap');
  await phone.wait(60 * MINUTE);
  expect(phone.sent('/batch').length).toBeGreaterThan(59);
  expect(phone.sent('/batch').length).toBeLessThan(130);

  phone.intercept = undefined;
  await phone.wait(MINUTE);
  expect(notesOf(await site.turnoverAt(cabin))).toEqual(['Out of soap']);
});

test('Retry-After holds through new work and a reconnect', async () => {
  const { phone, cabin } = site;
  phone.upcoming = ['tooMany'];
  await phone.at(cabin).addNote('One');
  await phone.wait(MINUTE);
  await phone.at(cabin).addNote('Two');
  await phone.reconnect();
  expect(phone.sent('/batch')).toHaveLength(1);

  await phone.wait(MINUTE);
  expect(notesOf(await site.turnoverAt(cabin))).toEqual(['One', 'Two']);
});

test("one property's trouble never blocks another's", async () => {
  const { phone, cabin, house } = site;
  const troubled = phone.sees(cabin).turnover.id;
  phone.intercept = ({ body }, pass) => (body?.operations[0].params.id === troubled ? faults.unavailable() : pass());
  await phone.at(cabin).addNote('Stuck');
  await phone.at(house).addNote('Through');
  await phone.idle();
  expect(notesOf(await site.turnoverAt(house))).toEqual(['Through']);
  expect(phone.entries()).toMatchObject([{ text: 'Stuck', state: 'waiting' }]);
});

test('a write refused for good keeps its reason, the rest goes on, and a retry of its photo takes it along', async () => {
  const { phone, cabin, cleaners, host } = site;
  phone.offline = true;
  await phone.at(cabin).reportIssue({ kind: 'damage', description: 'Cracked hob' }, picked());
  await phone.at(cabin).addNote('Out of soap');
  await site.assign(cleaners[0], [cabin], { canReportIssues: false });
  await phone.reconnect();

  expect(notesOf(await site.turnoverAt(cabin))).toEqual(['Out of soap']);
  await phone.open();
  expect(phone.entries()).toMatchObject([
    { state: 'refused', text: 'Cracked hob', place: 'Lake Cabin', reason: expect.stringContaining('permission') },
    { state: 'refused', label: 'Photo for a report' },
  ]);

  await site.assign(cleaners[0], [cabin]);
  await phone.app.queue.retry([phone.entries()[1].id]);
  await phone.idle();
  const { items } = await host.call('GET /issues', { query: { propertyId: cabin.id } });
  expect(items).toMatchObject([{ media: [{ status: 'ready' }] }]);
});

test('work refused while a property was taken away goes with no tap once it is given back', async () => {
  const { phone, cabin, house, cleaners, host } = site;
  phone.offline = true;
  await phone.at(cabin).reportIssue({ kind: 'damage', description: 'Cracked hob' }, picked());
  await site.assign(cleaners[0], [house]);
  await phone.reconnect();
  expect(phone.entries().map(({ state }) => state)).toEqual(['refused', 'refused']);

  await site.assign(cleaners[0], [cabin, house]);
  await phone.reconnect();
  const { items } = await host.call('GET /issues', { query: { propertyId: cabin.id } });
  expect([items, phone.entries()]).toMatchObject([[{ media: [{ status: 'ready' }] }], []]);
});

test('a batch refused as a whole is split until only the entry at fault is refused', async () => {
  const { phone, cabin } = site;
  phone.offline = true;
  for (const text of ['One', 'Two', 'Poison', 'Three', 'Four']) await phone.at(cabin).addNote(text);
  const tooLarge = { status: 413, headers: {}, data: { error: { code: 'too_large', message: 'Too large.' } } };
  phone.intercept = ({ body }, pass) => (JSON.stringify(body ?? '').includes('Poison') ? tooLarge : pass());
  await phone.reconnect();
  expect(notesOf(await site.turnoverAt(cabin))).toEqual(['One', 'Two', 'Three', 'Four']);
  expect(phone.entries()).toMatchObject([{ text: 'Poison', reason: 'Too large.' }]);
});

test('a backlog of 40 ticks, 3 notes and a submit takes one write and one read', async () => {
  const [chalet] = await site.newProperties(['Chalet'], 40);
  const phone = await site.openPhone(site.cleaners[0]);
  const actions = phone.at(chalet);
  phone.offline = true;
  for (const { id } of phone.sees(chalet).turnover.items) await actions.tick(id, true);
  for (const text of ['One', 'Two', 'Three']) await actions.addNote(text);
  await actions.submit();
  await phone.idle();
  expect(phone.sees(chalet)).toMatchObject({ submitUnsent: true, turnover: { status: 'ready' } });

  Object.assign(phone, { offline: false, requests: [] });
  await phone.wait(MINUTE);
  expect(phone.requests.map(({ path }) => path)).toEqual(['/batch', '/workspace/details']);
  expect(phone.sees(chalet)).toMatchObject({ submitUnsent: false, turnover: { status: 'ready' } });
});

test('a submit never waits for its photos, and one photo that keeps failing holds up no other', async () => {
  const { phone, cabin } = site;
  const actions = phone.at(cabin);
  phone.offline = true;
  await actions.start();
  await actions.addPhotos(phone.sees(cabin).turnover.id, picked(3));
  await actions.submit({ incomplete: true, note: 'No time' });
  const unlucky = phone.entries()[1].id;
  phone.intercept = ({ headers }, pass) =>
    headers.get('Idempotency-Key') === `upload ${unlucky}` ? faults.dropped() : pass();
  await phone.reconnect();

  const statuses = async () => (await site.turnoverAt(cabin)).media.map(({ status }) => status).sort();
  expect((await site.turnoverAt(cabin)).status).toBe('ready');
  expect(await statuses()).toEqual(['uploading', 'uploading', 'uploading']);
  await phone.wait(MINUTE);
  expect(await statuses()).toEqual(['ready', 'ready', 'uploading']);
  expect(phone.app.queue.hasFailed(unlucky)).toBe(true);
  expect(phone.disk.under('queue')).toEqual([expect.stringContaining(unlucky)]);
});

test('a file that is no photo is refused with the cause, and its report is kept', async () => {
  const { phone, cabin, host } = site;
  const issueId = await phone
    .at(cabin)
    .reportIssue({ kind: 'damage', description: 'Cracked hob' }, [{ uri: btoa('Words') }]);
  await phone.idle();
  const mediaOf = async () => (await host.call('GET /issues/:id', { params: { id: issueId } })).media;
  expect(await mediaOf()).toMatchObject([{ status: 'failed' }]);
  expect(phone.entries()).toMatchObject([{ state: 'refused', reason: expect.stringMatching(/photo|image/i) }]);

  await phone.app.queue.discard([phone.entries()[0].id]);
  await phone.idle();
  expect([await mediaOf(), phone.entries(), phone.disk.under('queue')]).toEqual([[], [], []]);
});

test('a photo removed in the middle of its upload does not come back', async () => {
  const { phone, cabin } = site;
  phone.intercept = async ({ path }, pass) => {
    if (path !== '/media') return pass();
    await phone.at(cabin).removePhoto(phone.entries()[0].id);
    await vi.waitUntil(async () => (await site.turnoverAt(cabin)).media.length === 0);
    return pass();
  };
  await phone.at(cabin).addPhotos(phone.sees(cabin).turnover.id, picked());
  await phone.wait(MINUTE);
  expect(phone.sent('/media')).toHaveLength(1);
  expect((await site.turnoverAt(cabin)).media).toEqual([]);
});
