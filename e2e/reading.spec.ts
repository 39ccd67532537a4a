import { cabinArrival, lakeCabin } from '../backend/test/support/lakeCabin';
import { decodableVideo } from './support/video';
import { scanScreen } from './support/qr';
import { expect, expectAccessible, field, press, shown, test } from './support/test';

const WALKTHROUGH = 'המפתח בדלת 🔑 Crème 湖の家';

const overflowing = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('#root [dir]')]
      .filter((text) => text.getBoundingClientRect().right > innerWidth)
      .map((text) => text.textContent),
  );

test('a guest gets in, joins the WiFi, reads, watches and searches', async ({ server, device }) => {
  const book = await lakeCabin(server.url);
  const guest = await device(undefined, { viewport: { width: 320, height: 640 } });
  await book.upload('arrival', await decodableVideo());
  await book.editArrival({ walkthrough: WALKTHROUGH });
  await guest.goto(`/g/${book.property.guestCode}`);
  await expect(shown(guest, 'Saved for offline')).toBeVisible();
  await expect(shown(guest, '0042#')).toBeInViewport();
  await expect(shown(guest, cabinArrival.parking)).toBeVisible();
  await expect(guest.getByRole('link', { name: /^Call Ana/ })).toHaveAttribute('href', 'tel:5550100199');
  await press(guest, /^Copy password/);
  await expect(shown(guest, 'Password copied')).toBeVisible();
  expect(await guest.evaluate(() => navigator.clipboard.readText())).toBe(cabinArrival.wifiPassword);
  // As on a plain-HTTP address, which has no such call.
  await guest.evaluate(() => navigator.clipboard.writeText('').then(() => delete Clipboard.prototype.writeText));
  await press(guest, /^Copy password/);
  await expect.poll(() => guest.evaluate(() => navigator.clipboard.readText())).toBe(cabinArrival.wifiPassword);

  await press(guest, /^I just arrived/);
  expect(await scanScreen(guest)).toBe('WIFI:T:WPA;S:Pine\\:5G\\, \\"up\\";P:lake\\;house\\\\1 ;;');
  await expect(guest.getByRole('link', { name: 'Open in maps' })).toHaveAttribute('href', /14%20Heron%20Point/);
  for (const words of [cabinArrival.thermostat, 'ends with a space']) await expect(shown(guest, words)).toBeVisible();
  await expect(shown(guest, WALKTHROUGH)).toHaveCSS('direction', 'rtl');
  await expectAccessible(guest);
  const [film] = await Promise.all([guest.waitForResponse((answer) => answer.status() === 206), press(guest, /^Play/)]);
  expect(film.headers()['cache-control']).toContain('no-store');
  const video = guest.locator('video');
  await expect.poll(() => video.evaluate(({ currentTime }) => currentTime)).toBeGreaterThan(0);
  await video.evaluate((element) => void (element.currentTime = 50));
  await expect.poll(() => video.evaluate(({ currentTime, seeking }) => !seeking && currentTime >= 50)).toBe(true);

  await press(guest, 'Back');
  await press(guest, 'House rules');
  await expect(guest.getByRole('link', { name: 'the map' })).toHaveAttribute('href', 'https://example.com/map');
  expect(await overflowing(guest)).toEqual([]);
  await expectAccessible(guest);
  const frame = await guest.getByRole('button', { name: 'Open photo 1 of 1' }).boundingBox();
  expect(frame).toMatchObject({ width: 288, height: 216 });
  await press(guest, 'Open photo 1 of 1');
  await expect(guest.getByRole('dialog').locator('img')).toBeVisible();
  await press(guest, /^Close/);

  await press(guest, 'Back');
  await press(guest, 'Search');
  await field(guest, 'Search the guidebook').fill('wi fi');
  await expect(guest.getByRole('button', { name: /^Amenities The Wi-Fi reaches/ })).toBeVisible();
  await expectAccessible(guest);
  await guest.context().setOffline(true);
  await field(guest, 'Search the guidebook').fill('creme');
  await expect(guest.getByRole('button', { name: /Crème/ })).toBeVisible();
  await field(guest, 'Search the guidebook').fill('QUIET');
  await press(guest, /^House rules .*Quiet after/);
  await expect(guest.getByRole('heading', { name: 'Neighbors' })).toBeVisible();
});

test('every layout is accessible on a pale and a dark color, and the preview counts nothing', async ({
  server,
  device,
}) => {
  const book = await lakeCabin(server.url, { name: `湖の家 ${'W'.repeat(60)}` });
  const host = await device(book.host, { viewport: { width: 320, height: 1400 } });
  for (const body of [
    { layout: 'list', themeFont: 'serif', themeColor: '#FFFFE0' },
    { layout: 'grid', themeFont: 'rounded', themeColor: '#101010' },
    { layout: 'cards', themeFont: 'sans', themeColor: '#E0457B' },
  ]) {
    await book.host.call('PATCH /properties/:id', { params: book.params, body });
    await host.goto(`/properties/${book.id}/preview`);
    await expect(shown(host, '0042#')).toBeVisible();
    expect(await overflowing(host)).toEqual([]);
    await expectAccessible(host);
  }
  await press(host, 'House rules');
  await expect(shown(host, 'Neighbors', { exact: true })).toBeVisible();
  await press(host, 'Back');
  await press(host, 'Done');
  await expect(shown(host, 'No guest has opened the guidebook yet.')).toBeVisible();
  expect(await book.host.call('GET /analytics')).toMatchObject({ codeOpens: 0, uniqueStays: 0, topPages: [] });
});
