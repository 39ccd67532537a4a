import QRCode from 'qrcode';
import { signUp } from '../backend/test/support/client';
import { furnishedGuidebook } from '../backend/test/support/guidebooks';
import { storesOf } from './support/stores';
import { expect, expectAccessible, field, press, shown, test } from './support/test';

const SAFARI =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15 Version/18.0 Mobile/15E148 Safari/604.1';

async function enter(page, typed) {
  await field(page, 'Guest code').fill(typed);
  await press(page, 'Open guidebook');
}

test('a guest types and pastes codes, switches between guidebooks, and clears them all', async ({ server, device }) => {
  const host = await signUp(server.url);
  const [cabin, beach] = [await furnishedGuidebook(host), await furnishedGuidebook(host, { name: 'Beach House' })];
  const guest = await device(undefined, { userAgent: SAFARI });
  const isOpen = async ({ code }) => {
    await expect(guest).toHaveURL(`/g/${code}`);
    await expect(shown(guest, /^Saved for offline/)).toBeVisible();
  };
  await guest.goto('/');
  await press(guest, "I'm a guest");
  await enter(guest, 'K7MP X4Q0');
  await expect(shown(guest, 'Code not found. Codes never hold 0, O, 1 or I.')).toBeVisible();
  await enter(guest, 'ABCDEFGH');
  await expect(shown(guest, 'Code not found', { exact: true })).toBeVisible();
  await expectAccessible(guest);
  await enter(guest, ` ${cabin.code.slice(0, 4)}-${cabin.code.slice(4)} `.toLowerCase());
  await isOpen(cabin);
  await expect(shown(guest, /Add to Home Screen/)).toBeVisible();
  await expect(guest.locator('link[rel=manifest]')).toHaveAttribute('href', `/g/${cabin.code}/manifest.json`);

  await press(guest, 'Settings');
  await press(guest, 'Open another guidebook');
  await enter(guest, beach.property.guestUrl);
  await isOpen(beach);
  await press(guest, 'Settings');
  await expectAccessible(guest);
  await press(guest, /Lake Cabin/);
  await isOpen(cabin);
  await guest.goto('/');
  await isOpen(cabin);

  const devices = async ({ params }) => (await host.call('GET /properties/:id/share', { params })).devices;
  const otherTab = await guest.context().newPage();
  await otherTab.goto(`/g/${beach.code}`);
  await expect(shown(otherTab, 'Works offline')).toBeVisible();
  await press(guest, 'Settings');
  await press(guest, 'Clear my stay data');
  await expect(guest.getByRole('dialog')).toContainText(/Lake Cabin.*Beach House/);
  await press(guest, /Also delete/, 'checkbox');
  await press(guest, 'Clear data');
  await expect(shown(guest, 'Your stay data is cleared')).toBeVisible();
  await expect(shown(guest, "I'm a guest")).toBeVisible();
  await expect(shown(otherTab, "I'm a guest")).toBeVisible();
  expect([await devices(cabin), await devices(beach)]).toEqual([0, 0]);
  const empty = { files: [], text: '[{},{"cleared":"1"}]' };
  await expect.poll(() => storesOf(guest)).toMatchObject(empty);

  // Back leads to the link twice: within this page, and then as a page of its own.
  await guest.goBack();
  await expect(shown(guest, 'You cleared your stay data.')).toBeVisible();
  await guest.goto('/code');
  expect(await (await guest.goBack()).text()).not.toContain('0042#');
  await expect(shown(guest, 'You cleared your stay data.')).toBeVisible();
  expect([await devices(cabin), await storesOf(guest)]).toMatchObject([0, empty]);
  await enter(guest, cabin.code);
  await isOpen(cabin);
});

test('each opening of the QR link is a scan, and a reload is not', async ({ server, device }) => {
  const { host, property, code } = await furnishedGuidebook(await signUp(server.url));
  const guest = await device();
  for (const open of [() => guest.goto(property.guestUrl), () => guest.goto(property.guestUrl), () => guest.reload()]) {
    await Promise.all([guest.waitForResponse(/\/api\/v1\/guest\/(property|sync)/), open()]);
    await expect(shown(guest, /^Saved for offline/)).toBeVisible();
    await expect(guest).toHaveURL(`/g/${code}`);
  }
  expect(await host.call('GET /analytics', { query: { days: 7 } })).toMatchObject({
    qrScans: 2,
    codeOpens: 0,
    uniqueStays: 1,
  });
});

test('the camera turns down a foreign QR code and opens ours; denied, it leaves the field and a note', async ({
  server,
  device,
}) => {
  const { host, property } = await furnishedGuidebook(await signUp(server.url));
  const guest = await device();
  await guest.addInitScript(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 480, height: 480 });
    window.view = new Image();
    setInterval(() => window.view.naturalWidth && canvas.getContext('2d').drawImage(window.view, 0, 0, 480, 480), 50);
    navigator.mediaDevices.getUserMedia = async () => {
      if (!window.view.src) throw new DOMException('Permission denied', 'NotAllowedError');
      return canvas.captureStream();
    };
  });
  const pointAt = async (text) =>
    guest.evaluate((src) => (window.view.src = src), await QRCode.toDataURL(text, { width: 480 }));

  await guest.goto('/code');
  await press(guest, 'Scan the QR code');
  await expect(shown(guest, /camera is turned off/)).toBeVisible();
  await expect(field(guest, 'Guest code')).toBeEditable();

  await pointAt(`https://menu.example/g/${property.guestCode}`);
  await press(guest, 'Try again');
  await expect(shown(guest, /isn't for one of our guidebooks/)).toBeVisible();
  await pointAt(property.guestUrl);
  await expect(shown(guest, '0042#')).toBeVisible();
  expect(await host.call('GET /analytics', { query: { days: 7 } })).toMatchObject({ qrScans: 1, codeOpens: 0 });
});
