import { signUp } from '../backend/test/support/client';
import { openGuidebook } from '../backend/test/support/guidebooks';
import { jpeg } from '../backend/test/support/pictures';
import { choosePhotos, expect, expectAccessible, field, press, shown, test } from './support/test';

const cabin = async (server) => openGuidebook(await signUp(server.url));

async function expectLoadedPhoto(page) {
  const photo = page.getByRole('button', { name: 'Open photo 1', exact: true }).locator('img');
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
}

test('check 8: a checkout with an issue and a photo reaches the host and reopens cleaning', async ({
  device,
  server,
}) => {
  const { host, property, params } = await cabin(server);
  const items = [{ text: 'Take out the bins' }, { text: 'Return the keys' }];
  await host.call('PUT /properties/:id/checklists/:kind', { params: { ...params, kind: 'checkout' }, body: { items } });
  const turnover = { id: (await host.call('GET /properties/:id/turnover', { params })).id };
  await host.call('POST /turnovers/:id/start', { params: turnover });
  await host.call('POST /turnovers/:id/submit', { params: turnover, body: { incomplete: true, note: 'Done' } });
  const desk = await device(host);
  await desk.goto('/home');
  await expect(shown(desk, 'Ready for Guests').first()).toBeVisible();

  const guest = await device();
  await guest.goto(`/g/${property.guestCode}/checkout`);
  await press(guest, 'Return the keys', 'checkbox');
  await field(guest, 'Notes for the host').fill('Lovely stay');
  await press(guest, /^Report an issue/, 'switch');
  await press(guest, 'Submit checkout');
  await expect(field(guest, 'What is wrong?')).toHaveAttribute('aria-invalid', 'true');
  await expect(field(guest, 'What is wrong?')).toBeFocused();
  await field(guest, 'What is wrong?').fill('We broke a plate');
  await choosePhotos(guest, 'Add photos', [await jpeg()]);
  await expectLoadedPhoto(guest);
  await guest.reload();
  await expectLoadedPhoto(guest);
  await expectAccessible(guest);
  await press(guest, 'Submit checkout');
  await press(guest, 'Check out');
  await expect(shown(guest, 'You are checked out')).toBeVisible();

  await expect(shown(desk, 'Needs Cleaning').first()).toBeVisible();
  await press(desk, /^Notifications/);
  await press(desk, /1 of 2 checkout tasks confirmed/);
  await expect(shown(desk, 'Lovely stay')).toBeVisible();
  await expectAccessible(desk);
  await press(desk, 'Open the issue');
  await expect(shown(desk, 'We broke a plate')).toBeVisible();
  await expect(shown(desk, 'Open', { exact: true })).toBeVisible();
  await expectLoadedPhoto(desk);
  await guest.reload();
  await expect(shown(guest, 'You are checked out')).toBeVisible();
});

test('when a new code comes before a waiting checkout, both sides are told, and that code then delivers it', async ({
  device,
  server,
}) => {
  const { host, property, params } = await cabin(server);
  const guest = await device();
  await guest.goto(`/g/${property.guestCode}/messages`);
  await field(guest, 'Message').fill('Is there a plunger?');
  await press(guest, 'Send');
  await expect.poll(async () => (await host.call('GET /inbox')).items.length).toBe(1);
  await guest.goto(`/g/${property.guestCode}/checkout`);
  await press(guest, /^Report an issue/, 'switch');
  await guest.context().setOffline(true);
  await field(guest, 'What is wrong?').fill('A pipe leaks under the sink');
  await press(guest, 'Submit checkout');
  await press(guest, 'Check out');
  const { guestCode } = await host.call('POST /properties/:id/code', { params });
  await guest.context().setOffline(false);
  await expect(shown(guest, '1 checkout has not been sent')).toBeVisible();
  await press(guest, 'Copy what I wrote');
  expect(await guest.evaluate(() => navigator.clipboard.readText())).toBe('A pipe leaks under the sink');
  await expectAccessible(guest);

  const desk = await device(host);
  await desk.goto('/inbox');
  await press(desk, /plunger/);
  await expect(shown(desk, "This guest can't read replies")).toBeVisible();

  await field(guest, 'Guest code').fill(guestCode);
  await press(guest, 'Open guidebook');
  await expect(shown(desk, 'This guest has checked out')).toBeVisible();
  await expect(shown(desk, "This guest can't read replies")).toHaveCount(0);
  expect((await host.call('GET /issues')).items).toMatchObject([{ description: 'A pipe leaks under the sink' }]);
});

test('check 10: a maintenance message written offline arrives once, unread, with an open issue', async ({
  device,
  server,
}) => {
  const { host, property } = await cabin(server);
  const desk = await device(host);
  await desk.goto('/inbox');
  await expect(shown(desk, 'No messages yet')).toBeVisible();

  const guest = await device();
  await guest.goto(`/g/${property.guestCode}/messages`);
  await expect(shown(guest, 'Ask your host anything')).toBeVisible();
  await guest.context().setOffline(true);
  await press(guest, 'Maintenance', 'radio');
  await field(guest, 'Message').fill('The <i>tap</i> drips');
  await choosePhotos(guest, 'Add photos', [await jpeg()]);
  await expectLoadedPhoto(guest);
  await press(guest, 'Send');
  await expect(shown(guest, /Waiting to send$/)).toBeVisible();
  await expectAccessible(guest);
  await press(guest, 'Guide', 'tab');
  await expect(shown(guest, '1 message and 1 photo have not been sent')).toBeVisible();
  await press(guest, 'Messages', 'tab');
  // The first delivery reaches the server, and its answer is lost.
  await guest.route('**/batch', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await guest.context().setOffline(false);

  await expect(shown(desk, '1 unread')).toBeVisible();
  await expect(desk.getByRole('tab', { name: 'Inbox, 1 new' })).toBeVisible();
  await expectAccessible(desk);
  await press(desk, /The <i>tap<\/i> drips/);
  await expectLoadedPhoto(desk);
  await expect(shown(guest, /· Read$/)).toHaveCount(1);
  await field(desk, 'Message').fill('A plumber comes at noon');
  await press(desk, 'Send');
  await expect(shown(guest, 'A plumber comes at noon')).toBeVisible();
  await expect(shown(desk, /· Read$/)).toBeVisible();
  await expectAccessible(desk);
  await press(desk, 'Open the issue');
  await expect(shown(desk, 'Open', { exact: true })).toBeVisible();
  expect((await host.call('GET /issues', { query: { status: 'open' } })).items).toMatchObject([
    { source: 'guest', media: [{ status: 'ready' }] },
  ]);
  await desk.goto('/inbox');
  await expect(shown(desk, 'Replied: A plumber comes at noon')).toBeVisible();
  await expect(shown(desk, /unread/)).toHaveCount(0);

  await choosePhotos(guest, 'Add photos', [Buffer.from('No photo')]);
  await press(guest, 'Send');
  await expect(guest.getByRole('alert')).toContainText(/not a photo/i);
  await press(guest, 'Remove photo 1');
  await expect(guest.getByRole('alert')).toHaveCount(0);
});

test('check 11: three scans and two page views show in analytics, and reloads add nothing', async ({
  device,
  server,
}) => {
  const { host, property, edit } = await cabin(server);
  await edit('rules', { title: 'House rules', bodyHtml: '<p>No shoes inside.</p>' });
  for (const reads of [true, true, false]) {
    const guest = await device();
    await Promise.all([guest.waitForResponse(/\/guest\/property\//), guest.goto(property.guestUrl)]);
    if (!reads) continue;
    await expect(guest).not.toHaveURL(/via=qr/);
    await Promise.all([guest.waitForResponse(/\/events$/), shown(guest, 'House rules').click()]);
    await Promise.all([guest.waitForResponse(/\/events$/), guest.reload()]);
  }

  const desk = await device(host, { timezoneId: 'America/Los_Angeles' });
  await desk.goto('/analytics');
  for (const name of ['QR scans: 3', 'Code opens: 0', 'Unique stays: 3'])
    await expect(desk.getByRole('group', { name })).toBeVisible();
  await expect(desk.getByRole('main')).toContainText('Top pagesHouse rules2 views');
  await expect(shown(desk, /Days are in America\/Los Angeles time/)).toBeVisible();
  await expectAccessible(desk);
});

test('signal lost before the app is stored costs no door code, and places open by themselves when it is back', async ({
  device,
  server,
}) => {
  const { property, editArrival } = await cabin(server);
  await editArrival({ doorAccess: '0042#', wifiName: 'Pine' });
  const guest = await device(undefined, { serviceWorkers: 'block' });
  await Promise.all([guest.waitForResponse(/\/messages\/unread/), guest.goto(property.guestUrl)]);
  await guest.context().setOffline(true);
  await press(guest, /^I just arrived/);
  await expect(shown(guest, /party can scan/)).toBeVisible();
  await press(guest, 'Back');
  await press(guest, 'Places', 'tab');
  await expect(shown(guest, /needs? a connection/)).toBeVisible();
  await press(guest, 'Guide', 'tab');
  await expect(shown(guest, '0042#')).toBeVisible();

  await press(guest, 'Places', 'tab');
  await guest.context().setOffline(false);
  await expect(shown(guest, 'Your host has not added places yet')).toBeVisible();

  await press(guest, 'Guide', 'tab');
  await press(guest, 'Settings');
  await guest.context().setOffline(true);
  await press(guest, 'Host or team sign-in');
  await expect(shown(guest, 'This needs a connection')).toBeVisible();
  await expect(guest.getByRole('button', { name: 'Back' })).toBeVisible();
  await guest.context().setOffline(false);
  await expect(field(guest, 'Email')).toBeVisible();
});
