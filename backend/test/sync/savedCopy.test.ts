import { expect, test } from 'vitest';
import { jpeg } from '../support/pictures';
import { faults } from './support/network';
import { jobSiteForSuite, notesOf } from './support/suite';

const site = jobSiteForSuite();

const setDoorCode = ({ id }, doorAccess) =>
  site.host.call('PATCH /properties/:id/arrival', { params: { id }, body: { doorAccess } });

const addReferencePhoto = async ({ id }, itemId) =>
  site.host.call('POST /media', { body: { ownerType: 'checklist', ownerId: id, itemId }, file: await jpeg() });

const picturesOn = ({ disk }) => disk.under('workspace').filter((path) => path.endsWith('.jpg'));

const reset = async (property) =>
  site.host.call('POST /turnovers/:id/reset', { params: { id: (await site.turnoverAt(property)).id }, body: {} });

test('after one start online, a cold start offline has every property whole', async () => {
  const { house, host, cleaners } = site;
  await setDoorCode(house, '0042#');
  const photo = await addReferencePhoto(house, 'item-1');
  await host.call('POST /issues', { body: { propertyId: house.id, kind: 'damage', description: 'Torn blind' } });
  const { id } = await site.turnoverAt(house);
  await host.call('POST /turnovers/:id/notes', { params: { id }, body: { text: 'Cot needed' } });

  const phone = await site.openPhone(cleaners[1]);
  phone.offline = true;
  await phone.open();
  expect(
    phone.app.views
      .rows()
      .map(({ name }) => name)
      .sort(),
  ).toEqual(['Beach House', 'Lake Cabin']);
  expect(phone.sees(house)).toMatchObject({
    accessDetails: { doorAccess: '0042#' },
    issues: [{ description: 'Torn blind' }],
    turnover: { items: [{}, { referencePhoto: { id: photo.id } }, {}], noteEntries: [{ text: 'Cot needed' }] },
  });
  expect(picturesOn(phone)).toEqual([expect.stringContaining(photo.id)]);
});

test('a refresh reads only the properties and pictures that changed', async () => {
  const { phone, cabin, house } = site;
  await addReferencePhoto(cabin, 'item-0');
  await phone.open();
  await setDoorCode(house, '1234');
  phone.requests = [];
  await phone.open();
  expect(phone.requests.map(({ path, params }) => [path, params.ids])).toEqual([
    ['/workspace', undefined],
    ['/workspace/details', house.id],
  ]);
});

test('a picture that fails to download is tried again, and the rest of the copy stays', async () => {
  const { phone, cabin } = site;
  await addReferencePhoto(cabin, 'item-0');
  await phone.reconnect();
  await addReferencePhoto(cabin, 'item-1');
  phone.intercept = ({ path }, pass) => (path.endsWith('/file') ? faults.signInPage() : pass());
  await phone.reconnect();
  expect([picturesOn(phone).length, phone.app.pictures.state.getState().missing]).toEqual([1, 1]);

  phone.intercept = undefined;
  await phone.wait(60_000);
  expect([picturesOn(phone).length, phone.app.pictures.state.getState().missing]).toEqual([2, 0]);
});

test('dying at any step of a refresh leaves a whole copy, old or new', async () => {
  const { phone, cabin } = site;
  let saved = '';
  for (let step = 1, died = true; died; step++) {
    await setDoorCode(cabin, `Code ${step}`);
    phone.diesIn = step;
    await phone.reconnect();
    died = !phone.run.alive;
    phone.kill();
    phone.offline = true;
    await phone.open();
    expect(phone.app.views.rows()).toHaveLength(2);
    expect([saved, `Code ${step}`]).toContain(phone.sees(cabin).accessDetails.doorAccess);
    saved = phone.sees(cabin).accessDetails.doorAccess;
  }
  expect(saved).not.toBe('');
});

test('a lost permission takes the access details off the device, and a lost property takes everything', async () => {
  const { phone, cabin, house, cleaners } = site;
  await setDoorCode(cabin, '0042#');
  await addReferencePhoto(house, 'item-0');
  await phone.reconnect();
  expect(phone.disk.text()).toContain('0042#');

  await site.assign(cleaners[0], [cabin], { canViewAccess: false });
  await phone.reconnect();
  expect(phone.disk.text()).not.toMatch(/0042#|Beach House/);
  expect([picturesOn(phone), phone.sees(house)]).toEqual([[], undefined]);
  expect(phone.accessLost.sort()).toEqual([cabin.id, house.id].sort());
});

test('a tick and its delivery leave every other object as it was', async () => {
  const { phone, cabin, house } = site;
  const rowOf = ({ id }) => phone.app.views.rows().find((row) => row.id === id);
  const kept = () => [
    phone.sees(cabin).turnover.items,
    phone.sees(cabin).turnover.media,
    phone.sees(house),
    rowOf(house),
  ];
  const before = kept();
  await phone.at(cabin).tick('item-1', true);
  kept().forEach((object, index) => expect(object).toBe(before[index]));
  await phone.idle();
  kept().forEach((object, index) => expect(object).toBe(before[index]));
  expect([rowOf(cabin).checkedCount, phone.entries()]).toEqual([1, []]);
});

test('a tick that was delivered but not read back survives a restart with no signal', async () => {
  const { phone, cabin } = site;
  phone.intercept = ({ path }, pass) => (path === '/batch' ? pass() : faults.dropped());
  await phone.at(cabin).tick('item-0', true);
  await phone.idle();
  await phone.open();
  expect([phone.entries()[0].state, phone.sees(cabin).turnover.checkedItemIds]).toEqual(['delivered', ['item-0']]);
});

test('after a reset the server stands, the cleaner hears who did it, and the work stays with its turnover', async () => {
  const { phone, cabin, host } = site;
  const actions = phone.at(cabin);
  await actions.start();
  await phone.idle();
  const { id } = phone.sees(cabin).turnover;
  phone.offline = true;
  await actions.tick('item-0', true);
  await actions.submit({ incomplete: true, note: 'No time' });
  await reset(cabin);
  await phone.reconnect();

  expect(phone.sees(cabin)).toMatchObject({ submitUnsent: false, turnover: { status: 'needs_cleaning', ticks: [] } });
  const old = await host.call('GET /turnovers/:id', { params: { id } });
  expect([old.ticks.map(({ itemId }) => itemId), notesOf(old)]).toEqual([['item-0'], ['No time']]);
  expect(phone.app.notices()).toMatchObject([{ text: expect.stringContaining('Ana Host reset') }]);
  await phone.app.queue.discard(phone.app.notices()[0].entryIds);
  expect(phone.entries()).toEqual([]);
});

test('ticks that arrive after someone else has submitted bring a notice that names them', async () => {
  const { phone, cabin, cleaners } = site;
  const other = await site.openPhone(cleaners[1]);
  phone.offline = true;
  await phone.at(cabin).tick('item-0', true);
  await other.at(cabin).start();
  await other.at(cabin).submit({ incomplete: true, note: 'No time' });
  await other.idle();
  await phone.reconnect();
  expect(phone.app.notices()).toMatchObject([{ text: expect.stringMatching(/^Bo submitted this turnover/) }]);
});

test('a new cleaning started offline joins the successor, and ticks made during the sync stay on screen', async () => {
  const { phone, cabin } = site;
  const actions = phone.at(cabin);
  await actions.start();
  await actions.submit({ incomplete: true, note: 'No time' });
  await phone.idle();
  phone.offline = true;
  const successor = await reset(cabin);
  await actions.startNext();

  phone.intercept = async ({ path }, pass) => {
    if (path === '/batch') return pass();
    phone.intercept = (request, send) => (request.path === '/batch' ? faults.dropped() : send());
    await actions.tick('item-2', true);
    return pass();
  };
  phone.offline = false;
  await phone.wait(60_000);
  const ticked = { id: successor.id, status: 'in_progress', checkedItemIds: ['item-2'] };
  expect(phone.entries()).toMatchObject([{ label: 'Tick: Task 2', state: 'waiting' }]);
  expect(phone.sees(cabin).turnover).toMatchObject(ticked);

  phone.intercept = undefined;
  await phone.reconnect();
  expect(await site.turnoverAt(cabin)).toMatchObject(ticked);
});

test('words that the server would refuse are refused at once, while the form is still open', async () => {
  const actions = site.phone.at(site.cabin);
  await expect(actions.addNote('  ')).rejects.toThrow('Write a note');
  await expect(actions.reportIssue({ kind: 'damage', description: 'x'.repeat(5001) })).rejects.toThrow('5,000');
  expect(site.phone.entries()).toEqual([]);
});
