import { addProperty, signUp } from '../backend/test/support/client';
import { jpeg } from '../backend/test/support/pictures';
import { choosePhotos, expect, expectAccessible, field, press, shown, test } from './support/test';

test('check 9: two favorite places go into a plan whose link shows them, read only, in any time zone', async ({
  device,
  server,
}) => {
  const host = await signUp(server.url);
  const property = await addProperty(host, { address: '12 Secret Cove Road' });
  await host.call('POST /properties/:id/places', {
    params: { id: property.id },
    body: { name: 'Sand Harbor', category: 'beach' },
  });

  const editor = await device(host);
  await editor.goto(`/properties/${property.id}/places`);
  await press(editor, 'Add a place');
  await field(editor, 'Name').fill('Drip & Sip');
  await press(editor, 'Coffee shops', 'radio');
  await field(editor, 'Map pin').fill('https://maps.app.goo.gl/AbCd123');
  await press(editor, 'Save');
  await expect(editor.getByRole('alert').first()).toContainText('This link holds no coordinates');
  await field(editor, 'Map pin').fill('https://www.google.com/maps/@39.1,-120.05,15z');
  await choosePhotos(editor, 'Add photo', [await jpeg()]);
  await expect(editor.getByRole('button', { name: 'Open photo 1' })).toBeVisible();
  await editor.reload();
  await expect(editor.getByRole('button', { name: 'Open photo 1' })).toBeVisible();
  await expectAccessible(editor);
  await press(editor, 'Save');
  await expect(shown(editor, 'Pinned on the map')).toBeVisible();
  await expect(editor.locator('img[src*="/media/"]')).toBeVisible();
  await expectAccessible(editor);

  const guest = await device(undefined, { timezoneId: 'Pacific/Auckland' });
  await guest.clock.setSystemTime('2030-03-03T08:00:00+13:00');
  await guest.goto(`/g/${property.guestCode}/places`);
  for (const name of ['Drip & Sip', 'Sand Harbor']) {
    await press(guest, `Favorite ${name}`, 'checkbox');
    await expect(guest.getByRole('checkbox', { name: `Favorite ${name}` })).toBeChecked();
  }
  await press(guest, 'Add to plan: Drip & Sip');
  await press(guest, 'Time: Choose a time');
  await press(guest, '9', 'radio');
  await expectAccessible(guest);
  await press(guest, 'Add to plan');
  await press(guest, 'Add to plan: Sand Harbor');
  await field(guest, 'Notes').fill('<b>Bring towels</b>');
  await press(guest, 'Add to plan');
  await expect(shown(guest, 'Planned')).toHaveCount(2);

  await guest.reload();
  await press(guest, 'Favorites', 'radio');
  await expect(guest.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await expectAccessible(guest);
  await press(guest, 'My plans', 'tab');
  await press(guest, /^Our trip/);
  await Promise.all([guest.waitForResponse(/\/order$/), press(guest, 'Move Sand Harbor up')]);
  await expectAccessible(guest);
  await press(guest, 'Share');
  const url = await shown(guest, /\/p\/\w{8}$/).innerText();
  await press(guest, 'Close');

  const friend = await device(undefined, { timezoneId: 'America/Los_Angeles' });
  await friend.goto('/code');
  await field(friend, 'Guest code').fill(url.slice(-8).toLowerCase());
  await press(friend, 'Open a shared plan');
  await press(friend, 'Open plan');
  await expect(friend).toHaveURL(url);
  await friend.reload();
  await expect(friend.getByRole('main')).toHaveText(
    'Sunday, March 3, 2030Sand Harbor<b>Bring towels</b>Drip & Sip9:00 AM',
  );
  await expect(friend.getByRole('main').getByRole('button')).toHaveCount(0);
  await expectAccessible(friend);

  await press(guest, 'Delete plan');
  await press(guest, 'Delete');
  await expect(shown(guest, 'No plans yet')).toBeVisible();
  await friend.reload();
  await expect(shown(friend, 'Plan not found. It may have been deleted.')).toBeVisible();
});
