import jsQR from 'jsqr';
import sharp from 'sharp';
import { signUp } from '../backend/test/support/client';
import { openGuidebook } from '../backend/test/support/guidebooks';
import { jpeg } from '../backend/test/support/pictures';
import { expect, expectAccessible, press, shown, test } from './support/test';

async function newTab(page, button) {
  const [tab] = await Promise.all([page.context().waitForEvent('page'), press(page, button)]);
  await tab.waitForURL(/print/);
  return tab;
}

test('a guest and the host open the whole guidebook as a page to print', async ({ server, device }) => {
  const book = await openGuidebook(await signUp(server.url), { themeColor: '#EADBC3' });
  await book.editArrival({ doorAccess: '0042#', wifiName: 'Pine:5G, "up"', wifiPassword: 'lake;house\\1' });
  await book.edit('amenities', { bodyHtml: `<p>Two kayaks. ${'Long'.repeat(15)}</p>`, offline: false });
  await book.upload('amenities', await jpeg());

  const guest = await device();
  await guest.goto(`/g/${book.property.guestCode}/settings`);
  await expect(shown(guest, 'Saved for offline ·')).toBeVisible();
  const sheet = await newTab(guest, 'Print or save as PDF');
  for (const words of ['0042#', 'lake;house\\1', 'Two kayaks.'])
    await expect(shown(sheet, words).first()).toBeVisible();
  await expect(sheet.getByAltText(/photo 1/)).toHaveJSProperty('naturalWidth', 640);
  expect(await sheet.evaluate(() => document.documentElement.scrollWidth)).toBe(390);
  await expectAccessible(sheet);

  await sheet.evaluate(() => (window.print = () => (document.title = 'Asked to print')));
  await press(sheet, 'Print or save as PDF');
  await expect(sheet).toHaveTitle('Asked to print');
  await sheet.emulateMedia({ media: 'print' });
  await expect(shown(sheet, 'Print or save')).toHaveCount(0);
  const qr = sharp(
    await sheet
      .getByAltText(/joins the WiFi/)
      .first()
      .screenshot(),
  );
  const { data, info } = await qr.resize(400).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  expect(jsQR(new Uint8ClampedArray(data), info.width, info.height).data).toBe(
    String.raw`WIFI:T:WPA;S:Pine\:5G\, \"up\";P:lake\;house\\1;;`,
  );

  const host = await device(book.host);
  await host.goto(`/properties/${book.id}/share`);
  await expect(shown(await newTab(host, 'Print the guidebook'), 'Two kayaks.')).toBeVisible();
});
