import { signUp } from '../backend/test/support/client';
import { furnishedGuidebook } from '../backend/test/support/guidebooks';
import { faults, openHotspot } from './support/hotspot';
import { evictFiles, storesOf } from './support/stores';
import { test as base, expect, expectAccessible, field, press, shown } from './support/test';

const test = base.extend({
  book: async ({ server }, use) => use(await furnishedGuidebook(await signUp(server.url))),
  async hotspot({ server }, use) {
    const hotspot = await openHotspot(server);
    await use(hotspot);
    hotspot.close();
  },
  /** A guest behind the hotspot, whose device has saved the guidebook. */
  async guest({ device, hotspot, book }, use) {
    const guest = await device(undefined, { baseURL: hotspot.url });
    await guest.goto(`/g/${book.code}`);
    await expect(saved(guest)).toBeVisible();
    await use(guest);
  },
});

const saved = (page) => shown(page, /^Saved for offline · Last updated today/);
const banner = (page) => shown(page, 'Offline. Showing the saved copy.');
const photoLoads = (page) =>
  expect
    .poll(() =>
      page.locator('img[src^="blob:"]').evaluateAll((images) => images.filter((image) => image.naturalWidth).length),
    )
    .toBeGreaterThan(0);

test('check 4: with the network off and the server stopped, a reload shows the door code and house rules', async ({
  server,
  device,
  book,
}) => {
  const guest = await device();
  await guest.addInitScript(() => (navigator.storage.persist = async () => (window.askedToPersist = true)));
  await guest.goto(book.property.guestUrl);
  await expect(saved(guest)).toBeVisible();
  expect(await guest.evaluate(() => window.askedToPersist)).toBe(true);

  const { text, files, cached } = await storesOf(guest);
  expect(files.filter((path) => path.endsWith('.jpg'))).toEqual([
    `guidebooks/${book.code}/images/${book.photo.id}.jpg`,
  ]);
  expect(text).toContain('Quiet after ten');
  expect(text).not.toMatch(/Two kayaks|Unpublished ferry/);
  expect(cached.filter((path) => /^\/(g|api)\/|staff-/.test(path))).toEqual([]);

  await server.stop();
  await guest.context().setOffline(true);
  await guest.reload();
  await expect(shown(guest, '0042#')).toBeVisible();
  await expect(banner(guest)).toBeVisible();
  await expect(shown(guest, /Last updated today/)).toBeVisible();
  await expectAccessible(guest);
  await press(guest, /House rules/);
  await expect(shown(guest, 'Quiet after ten')).toBeVisible();
  await photoLoads(guest);

  await guest.goto('/');
  await press(guest, /Amenities/);
  await expect(shown(guest, /needs a connection/)).toBeVisible();
  await server.start();
  await guest.context().setOffline(false);
  await expect(shown(guest, 'Two kayaks')).toBeVisible();
});

test('a sign-in page, a proxy error or hanging requests show the saved copy and leave it alone', async ({
  guest,
  hotspot,
  book,
}) => {
  const before = (await storesOf(guest)).files;
  for (const fault of [faults.signInPage, faults.jsonPortal, ...[502, 401, 404, 410].map(faults.status), faults.hang]) {
    hotspot.fault = () => fault;
    await guest.reload({ waitUntil: 'commit' });
    await expect(banner(guest)).toBeVisible();
    await expect(shown(guest, '0042#')).toBeVisible();
  }
  expect((await storesOf(guest)).files).toEqual(before);

  hotspot.fault = undefined;
  hotspot.log.length = 0;
  await press(guest, 'Try again');
  await expect(saved(guest)).toBeVisible();
  expect(hotspot.log.filter((line) => line.includes('/guest/'))).toEqual(['304 /api/v1/guest/sync?urls=unsigned']);

  // The hotspot carries no live events, so only the return to the foreground brings this change.
  await book.editArrival({ doorAccess: '7781' });
  await guest.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(shown(guest, '7781')).toBeVisible();
});

for (const [which, cut] of [
  ['every', /_expo/],
  ['the last', /index-/],
]) {
  test(`signal lost during the first load (${which} script) keeps the door code, and the app comes with the signal`, async ({
    device,
    hotspot,
    book,
  }) => {
    const guest = await device(undefined, { baseURL: hotspot.url });
    hotspot.fault = (path) => cut.test(path) && faults.cut;
    await guest.goto(`/g/${book.code}`);
    await expect(shown(guest, '0042#')).toBeVisible();
    await press(guest, 'Messages', 'tab');
    await expect(shown(guest, 'Still loading. Not saved for offline yet.')).toBeVisible();
    await expect(shown(guest, 'Keep this page open.')).toBeInViewport();

    hotspot.fault = undefined;
    await expect(shown(guest, 'Ask your host anything')).toBeVisible();
    await press(guest, 'Guide', 'tab');
    await expect(saved(guest)).toBeVisible();
    expect(hotspot.log.filter((line) => line === `200 /g/${book.code}`)).toHaveLength(1);
  });
}

test('signal lost while the app is being stored warns against closing the page, until it is safe', async ({
  device,
  hotspot,
  book,
}) => {
  const guest = await device(undefined, { baseURL: hotspot.url });
  hotspot.fault = (path) => path === '/sw.js' && faults.cut;
  await guest.goto(`/g/${book.code}`);
  await expect(shown(guest, 'Not fully saved for offline')).toBeVisible();
  await expect(shown(guest, 'Keep this page open.')).toBeInViewport();
  await guest.context().setOffline(true);
  await expect(shown(guest, 'Keep this page open.')).toBeInViewport();

  hotspot.fault = undefined;
  await guest.context().setOffline(false);
  await expect(saved(guest)).toBeVisible();
  await guest.context().setOffline(true);
  await expect(shown(guest, 'No signal', { exact: true })).toBeVisible();
});

test('a refresh cut halfway keeps the last complete copy, then fetches only what is new', async ({
  guest,
  hotspot,
  book,
}) => {
  const [first, second] = [await book.addPhoto('arrival'), await book.addPhoto('arrival')];
  await book.editArrival({ doorAccess: '7781' });
  await book.edit('rules', { visible: false });
  hotspot.fault = (path) => path.includes(second.id) && faults.hang;
  await guest.reload();
  await expect(shown(guest, '7781')).toBeVisible();
  await expect(shown(guest, 'Saving 2 of 4')).toBeVisible();

  hotspot.fault = () => faults.cut;
  await guest.reload();
  await expect(banner(guest)).toBeVisible();
  await expect(shown(guest, '0042#')).toBeVisible();
  await expect(shown(guest, 'House rules')).toBeVisible();

  hotspot.fault = undefined;
  hotspot.log.length = 0;
  await press(guest, 'Try again');
  await expect
    .poll(async () => (await storesOf(guest)).text)
    .not.toMatch(new RegExp(`0042#|Quiet after ten|${book.photo.id}`));
  await expect(saved(guest)).toBeVisible();
  expect((await storesOf(guest)).files.join()).toContain(first.id);
  expect(hotspot.log.filter((line) => line.includes('/media/'))).toEqual([`200 /api/v1/media/${second.id}/file?w=800`]);
});

test('a new release keeps the copy and an open tab working, and then replaces the old one', async ({
  guest,
  hotspot,
}) => {
  const scripts = async () => (await storesOf(guest)).cached.filter((path) => path.endsWith('.js'));
  const old = await scripts();
  await hotspot.release();
  await guest.evaluate(async () => {
    const replaced = new Promise((resolve) => (navigator.serviceWorker.oncontrollerchange = resolve));
    await (await navigator.serviceWorker.ready).update();
    await replaced;
  });

  hotspot.fault = () => faults.cut;
  const statuses = await guest.evaluate(
    (paths) => Promise.all(paths.map(async (path) => (await fetch(path)).status)),
    old,
  );
  expect(statuses).toEqual(old.map(() => 200));
  await guest.reload();
  await expect(shown(guest, '0042#')).toBeVisible();
  await expect.poll(async () => (await scripts()).filter((path) => old.includes(path))).toEqual([]);
  expect(await scripts()).toHaveLength(old.length);
});

test('evicted or full storage is told as it is, and saving resumes', async ({ guest, hotspot }) => {
  hotspot.fault = () => faults.cut;
  await evictFiles(guest, '.jpg');
  await guest.reload();
  await expect(shown(guest, /Not fully saved for offline/)).toBeVisible();
  await evictFiles(guest, '.json');
  await guest.reload();
  await expect(shown(guest, /removed the saved copy/)).toBeVisible();

  await guest.addInitScript(() => {
    const { put } = IDBObjectStore.prototype;
    window.full = true;
    IDBObjectStore.prototype.put = function (...values) {
      if (window.full) throw new DOMException('Full', 'QuotaExceededError');
      return put.apply(this, values);
    };
  });
  await guest.evaluate(async () => Promise.all((await caches.keys()).map((name) => caches.delete(name))));
  hotspot.fault = undefined;
  await guest.reload();
  await expect(shown(guest, /storage is full/)).toBeVisible();
  await expect(shown(guest, '0042#')).toBeVisible();

  await guest.evaluate(() => (window.full = false));
  await press(guest, 'Try again');
  await expect(saved(guest)).toBeVisible();
  hotspot.fault = () => faults.cut;
  await guest.reload();
  await expect(banner(guest)).toBeVisible();
});

test('a new code or a deleted property erases the copy from every store, and says why', async ({
  guest,
  hotspot,
  book,
}) => {
  async function expectErased(why, code) {
    await guest.reload();
    await expect(shown(guest, why)).toBeVisible();
    const { text, files } = await storesOf(guest);
    expect(files).toEqual([]);
    expect(text).not.toMatch(new RegExp(`0042#|Lake Cabin|grill|${code}`));
  }

  const threadIsSaved = () => expect.poll(async () => (await storesOf(guest)).files.join()).toContain('thread');
  await press(guest, 'Messages', 'tab');
  await field(guest, 'Message').fill('Is there a grill?');
  await press(guest, 'Send');
  await expect(shown(guest, /· Sent$/)).toBeVisible();
  await threadIsSaved();
  hotspot.fault = () => faults.cut;
  await guest.reload();
  await expect(shown(guest, 'Is there a grill?')).toBeVisible();
  await expect(shown(guest, "Can't reach the host")).toBeVisible();

  const { guestCode } = await book.host.call('POST /properties/:id/code', { params: book.params });
  hotspot.fault = undefined;
  await expectErased(/^Lake Cabin: The host has changed the code/, book.code);
  await guest.getByLabel('Guest code').fill(guestCode);
  await press(guest, 'Open guidebook');
  await expect(saved(guest)).toBeVisible();
  await press(guest, 'Messages', 'tab');
  await threadIsSaved();

  await book.host.call('DELETE /properties/:id', { params: book.params });
  await expectErased(/host has removed this guidebook/, guestCode);
});

test('a guest is told what is not saved and when the door code changes, and can read an unopened reply offline', async ({
  guest,
  hotspot,
  book,
}) => {
  await expect(guest.getByRole('button', { name: 'Amenities' })).toContainText('Online only');
  await expect(guest.getByRole('button', { name: 'House rules' })).not.toContainText('Online only');
  await expect(shown(guest, 'Changed by your host')).toHaveCount(0);
  await book.editArrival({ doorAccess: '7781#', emergencyContacts: [{ name: 'Ana', phone: '555 0142' }] });
  await expect(shown(guest, '7781#')).toBeVisible();
  await expect(shown(guest, 'Changed by your host')).toBeVisible();

  await press(guest, 'Messages', 'tab');
  await field(guest, 'Message').fill('Is there a grill?');
  await press(guest, 'Send');
  await expect(shown(guest, /· Sent$/)).toBeVisible();
  await guest.goto(`/g/${book.code}`);
  const [{ stayId }] = (await book.host.call('GET /inbox')).items;
  await book.host.call('POST /messages', { body: { stayId, text: 'On the deck' } });
  await expect(guest.getByRole('tab', { name: /^Messages, 1/ })).toBeVisible();

  hotspot.fault = () => faults.cut;
  await guest.reload();
  await press(guest, /^Messages, 1/, 'tab');
  await expect(shown(guest, 'On the deck')).toBeVisible();
  await expect(guest.getByRole('link', { name: /^Call Ana/ })).toBeVisible();
  await guest.setViewportSize({ width: 390, height: 480 });
  await field(guest, 'Message').fill('Found it');
  await press(guest, 'Send');
  await expect(shown(guest, /Waiting to send$/)).toBeInViewport();
  await guest.goto(`/g/${book.code}`);
  await expect(shown(guest, '1 message has not been sent')).toBeVisible();
  await expect(guest.getByRole('tab', { name: /^Messages/ })).toHaveAccessibleName('Messages');
  hotspot.fault = undefined;
  await guest.reload();
  const reply = async () => (await book.host.call('GET /messages', { query: { stayId } })).items[1];
  await expect.poll(reply).toMatchObject({ text: 'On the deck', readAt: expect.any(String) });

  await book.host.call('POST /properties/:id/code', { params: book.params });
  await expect(shown(guest, /host has changed the code/)).toBeVisible();
  await expect(guest.getByRole('link', { name: /^Call Ana/ })).toBeVisible();
  expect((await storesOf(guest)).text).not.toContain('555 0142');
});

test('a browser with no service worker says that it cannot save', async ({ device, book }) => {
  const guest = await device();
  await guest.addInitScript(() => delete Navigator.prototype.serviceWorker);
  await guest.goto(`/g/${book.code}`);
  await expect(shown(guest, "This browser can't save for offline")).toBeVisible();
  await expect(shown(guest, '0042#')).toBeVisible();
});
