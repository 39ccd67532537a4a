import { spacedCode } from '@guestbook/domain/codes';
import { addGuest, signUp } from '../backend/test/support/client';
import { openGuidebook } from '../backend/test/support/guidebooks';
import { jpeg } from '../backend/test/support/pictures';
import { mov } from '../backend/test/support/videos';
import { decodeQr, scanScreen } from './support/qr';
import { choosePhotos, expect, expectAccessible, field, press, shown, test } from './support/test';

async function typeCode(page, code) {
  await page.goto('/code');
  await page.getByRole('textbox').fill(code);
  await press(page, 'Open guidebook');
}

const toggle = (page, name) => page.getByRole('switch', { name });

/** Resolves once the list that can be dragged has replaced the one that shows first. */
async function openBuilder(host, propertyId) {
  const dragScript = new Promise((resolve) => void host.route('**/DragList-*.js', resolve, { times: 1 }));
  await host.goto(`/properties/${propertyId}/guidebook`);
  const early = await host.getByRole('button', { name: 'Move WiFi', exact: true }).elementHandle();
  await (await dragScript).continue();
  await early.waitForElementState('hidden');
}

test('check 2, check 3: a host creates a property and fills the WiFi page, and guests see only that', async ({
  server,
  device,
}) => {
  const ana = await signUp(server.url);
  const host = await device(ana);
  await host.goto('/home');
  await press(host, /^Add .*property/);
  await press(host, 'Save');
  await expect(shown(host, 'Give the property a name.').first()).toBeVisible();
  await field(host, 'Name').fill('Lake Cabin');
  await choosePhotos(host, 'Add a cover photo', [await jpeg()]);
  await expect(shown(host, 'Change cover')).toBeVisible();
  await press(host, 'Back');
  await expect(shown(host, 'Kept as a draft')).toBeVisible();
  await press(host, /^Add .*property/);
  await press(host, 'Cards', 'radio');
  await press(host, 'Clay', 'radio');
  await expectAccessible(host);
  await press(host, 'Save');
  await expect(shown(host, 'Add the door code')).toBeVisible();
  expect((await shown(host, 'Property added').boundingBox()).y).toBeGreaterThan(700);
  await expectAccessible(host);
  const saved = async () => (await ana.call('GET /properties')).items[0];
  await expect.poll(saved).toMatchObject({ layout: 'cards', themeColor: '#B0492B', cover: { kind: 'image' } });
  const { guestCode, guestUrl } = await saved();

  await press(host, 'Share');
  await expect(shown(host, /^[A-Z2-9]{4} [A-Z2-9]{4}$/)).toHaveText(spacedCode(guestCode));
  await expect(shown(host, "Guests' phones can't open this link yet")).toBeVisible();
  const scanned = await scanScreen(host);
  expect(scanned).toBe(guestUrl);
  await expectAccessible(host);
  const [download] = await Promise.all([host.waitForEvent('download'), press(host, 'Download the QR image')]);
  expect(await decodeQr(await download.path())).toBe(guestUrl);
  const [sign] = await Promise.all([host.context().waitForEvent('page'), press(host, 'Print a sign')]);
  await expect(sign.getByRole('heading', { name: 'Lake Cabin' })).toBeVisible();
  expect(String(await sign.pdf({ format: 'Letter' }))).toMatch(/\/Count 1\b/);
  await sign.close();

  await press(host, 'Write some');
  await expect(toggle(host, /^Show /)).toHaveCount(11);
  await expect(host.getByRole('switch', { checked: true })).toHaveCount(0);
  await expectAccessible(host);
  await press(host, 'Edit WiFi, empty');
  await expect(toggle(host, /^Show to guests/)).not.toBeChecked();
  await field(host, 'WiFi network').fill('Pine:5G, "up"');
  await field(host, 'WiFi password').fill('lake;house\\1');
  await expect(toggle(host, /^Show to guests/)).toBeChecked();
  await press(host, 'Save');
  await expect(shown(host, '1 of 11 pages shown')).toBeVisible();

  const [scanner, typist] = [await device(), await device()];
  await scanner.goto(scanned);
  await expect(shown(scanner, 'Lake Cabin').first()).toBeVisible();
  await typeCode(typist, guestCode.toLowerCase());
  await expect(shown(typist, 'Lake Cabin').first()).toBeVisible();
  await expect(typist.getByText('House rules')).toHaveCount(0);
  await shown(typist, 'WiFi', { exact: true }).last().click();
  await expect(shown(typist, 'lake;house\\1').last()).toBeVisible();
});

test('check 5, check 12: an old code and a deleted property both say "Code not found"', async ({ server, device }) => {
  const book = await openGuidebook(await signUp(server.url));
  await book.editArrival({ doorAccess: '1111', wifiName: 'Pine' });
  const current = () => book.host.call('GET /properties/:id', { params: book.params });
  const turnover = await book.host.call('GET /properties/:id/turnover', { params: book.params });
  const [host, guest] = [await device(book.host), await device()];

  await host.goto(`/properties/${book.id}`);
  await expect(shown(host, 'Write the guidebook')).toBeVisible();
  await press(host, 'Share');
  await press(host, 'Regenerate code');
  await press(host, 'Regenerate');
  await expect(shown(host, 'New code ready')).toBeVisible();
  const second = await current();
  await expect(shown(host, spacedCode(second.guestCode))).toBeVisible();
  await typeCode(guest, book.property.guestCode);
  await expect(shown(guest, 'Code not found')).toBeVisible();

  await press(host, 'Back');
  await press(host, 'Arrival');
  await field(host, 'Door access').fill('0042#');
  await press(host, 'Add a contact');
  await field(host, 'Name 1').fill('Ana');
  await press(host, 'Save');
  await expect(shown(host, 'Enter a phone number.').first()).toBeVisible();
  await field(host, 'Phone 1').fill('(555) 010-0199 ext. 12');
  await expectAccessible(host);
  await addGuest(server.url, second);
  await press(host, 'Save');
  await expect(shown(host, '1 device has opened this guest code')).toBeVisible();
  await press(host, /^New guests/, 'radio');
  await press(host, 'Save with a new guest code');
  await expect(shown(host, 'Guest code', { exact: true })).toBeVisible();
  const third = await current();
  expect(third.codeVersion).toBe(3);
  await expect(shown(host, spacedCode(third.guestCode))).toBeVisible();
  const stay = await addGuest(server.url, third);
  expect(stay.opened.arrival.doorAccess).toBe('0042#');

  await press(host, 'Back');
  await press(host, 'Edit property');
  await press(host, 'Delete property');
  await press(host, 'Delete for good');
  await expect(shown(host, 'Add your first property').first()).toBeVisible();
  await typeCode(guest, third.guestCode);
  await expect(shown(guest, 'Code not found')).toBeVisible();
  expect((await stay.send('GET /guest/sync')).status).toBe(410);
  expect((await book.host.send('GET /pages/:id', { params: { id: book.pageIds.wifi } })).status).toBe(404);
  expect((await book.host.send('GET /turnovers/:id', { params: { id: turnover.id } })).status).toBe(404);
});

test('a host reorders pages, pastes and formats text, and retries a failed upload', async ({ server, device }) => {
  const book = await openGuidebook(await signUp(server.url));
  const firstTypes = async () => (await book.pages()).slice(0, 3).map(({ type }) => type);
  const host = await device(book.host);
  const handle = (title) => host.getByRole('button', { name: `Move ${title}`, exact: true });
  await openBuilder(host, book.id);

  const top = await handle('I just arrived').boundingBox();
  // A press just as the list takes over can be missed, and a pointer that leaves before the row has lifted scrolls.
  await expect(async () => {
    await host.mouse.move(0, 0);
    await host.mouse.up();
    await handle('WiFi').hover();
    await host.mouse.down();
    await expect.poll(async () => (await handle('WiFi').boundingBox()).x, { timeout: 2000 }).toBeLessThan(top.x);
  }).toPass();
  await expect(async () => {
    await host.mouse.move(top.x + 20, top.y + 20, { steps: 10 });
    await host.mouse.move(top.x + 20, top.y, { steps: 2 });
    expect((await handle('I just arrived').boundingBox()).y).toBeGreaterThan(top.y + 20);
  }).toPass();
  await host.mouse.up();
  await expect.poll(firstTypes).toEqual(['wifi', 'arrival', 'welcome']);
  await handle('Welcome').press('Enter');
  await press(host, 'Move up');
  await expect.poll(firstTypes).toEqual(['wifi', 'welcome', 'arrival']);
  await press(host, 'Done');

  await press(host, 'Edit House rules, empty');
  const text = host.getByRole('textbox', { name: 'Text' });
  await text.click();
  await press(host, 'Bold');
  await host.keyboard.type('Please:');
  await host.keyboard.press('Enter');
  await text.evaluate((editor) => {
    const item = (words) =>
      `<p style="mso-list:l0 level1 lfo1"><span style="mso-list:Ignore">·&nbsp;&nbsp;</span>${words}</p>`;
    const clipboardData = new DataTransfer();
    clipboardData.setData(
      'text/html',
      `<b style="font-weight:normal">${item('No *loud* music')}${item('No fires')}</b>`,
    );
    editor.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }));
  });
  await expect(text.getByRole('listitem')).toHaveCount(2);
  await press(host, 'Link');
  await field(host, 'Link address').fill('example.com/fires');
  await host.keyboard.press('Enter');
  await expectAccessible(host);

  await host.route('**/api/v1/media', (route) => route.abort(), { times: 1 });
  await choosePhotos(host, 'Add photos', [await jpeg()]);
  await expect(shown(host, 'The photo was not uploaded')).toBeVisible();
  await press(host, 'Retry photo 1');
  await expect(host.getByRole('button', { name: 'Open photo 1', exact: true })).toBeVisible();

  const [chooser] = await Promise.all([host.waitForEvent('filechooser'), press(host, 'Add video')]);
  await chooser.setFiles({ name: 'tour.mov', mimeType: 'video/quicktime', buffer: await mov(660) });
  await expect(shown(host, 'This video is over the 10 minute limit.')).toBeVisible();

  await host.reload();
  await expect(text.getByRole('listitem')).toHaveCount(2);
  await book.edit('rules', { title: 'Cabin rules' });
  await press(host, 'Save');
  await expect(shown(host, 'Saved. Guests can see it.')).toBeVisible();
  expect(await book.page('rules')).toMatchObject({
    title: 'Cabin rules',
    media: [{ kind: 'image' }],
    bodyHtml:
      '<p><strong>Please:</strong></p><ul><li>No *loud* music</li>' +
      '<li>No fires<a href="https://example.com/fires">example.com/fires</a></li></ul>',
  });
});

test('long names and doubled text leave every control in reach', async ({ server, device }) => {
  const book = await openGuidebook(await signUp(server.url), { name: 'W'.repeat(80) });
  const host = await device(book.host, { viewport: { width: 320, height: 568 } });
  await host.goto('/home');
  await expect(shown(host, 'WWW')).toBeVisible();
  await press(host, 'Settings', 'tab');
  await expect(shown(host, 'WWW')).toHaveCount(0);
  await host.addStyleTag({ content: '[role=tab] [dir] { font-size: 22px !important }' });
  const cut = (labels) => labels.map((label) => label.scrollWidth > label.clientWidth);
  expect(await host.locator('[role=tab] [dir]').evaluateAll(cut)).toEqual(Array(5).fill(false));

  await host.goto(`/properties/${book.id}/edit`);
  await press(host, 'Delete property');
  await expect(host.getByRole('button', { name: 'Close' })).toBeInViewport({ ratio: 1 });
});

test('a list pasted as plain text gets real bullets', async ({ server, device }) => {
  const book = await openGuidebook(await signUp(server.url));
  const host = await device(book.host);
  await host.goto(`/properties/${book.id}/pages/${book.pageIds.rules}`);
  await host.getByRole('textbox', { name: 'Text' }).click();
  await host.evaluate(() => navigator.clipboard.writeText('Please:\r\n- No <fires>\r\n• Quiet by 10\r\n-5 at night'));
  await host.keyboard.press('ControlOrMeta+V');
  await press(host, 'Save');
  await expect
    .poll(async () => (await book.page('rules')).bodyHtml)
    .toBe('<p>Please:</p><ul><li>No &lt;fires&gt;</li><li>Quiet by 10</li></ul><p>-5 at night</p>');
});

test("a new property's cover survives a reload, and uploads on saving", async ({ server, device }) => {
  const client = await signUp(server.url);
  const host = await device(client);
  await host.goto('/properties/new');
  await field(host, 'Name').fill('Dune House');
  await choosePhotos(host, 'Add a cover photo', [await jpeg()]);
  await expect(shown(host, 'Change cover')).toBeVisible();
  await host.reload();
  await expect(shown(host, 'Change cover')).toBeVisible();
  await press(host, 'Save');
  await expect(shown(host, 'Property added')).toBeVisible();
  await expect.poll(async () => (await client.call('GET /properties')).items[0].cover?.kind).toBe('image');
  await host.goto('/properties/new');
  await expect(shown(host, 'Add a cover photo')).toBeVisible();
});

test('a new property whose answer was lost is not added twice, even after a correction', async ({ server, device }) => {
  const ana = await signUp(server.url);
  const host = await device(ana);
  await host.goto('/properties/new');
  await field(host, 'Name').fill('Lake Cabn');
  await field(host, 'Address').fill('Wrong Road');
  await host.route(
    '**/api/v1/properties',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await press(host, 'Save');
  await expect(shown(host, "Can't connect, try again")).toBeVisible();
  await field(host, 'Name').fill('Lake Cabin');
  await field(host, 'Address').clear();
  await press(host, 'Save');
  await expect(shown(host, 'Property added')).toBeVisible();
  expect((await ana.call('GET /properties')).items).toMatchObject([{ name: 'Lake Cabin', address: '' }]);
});

test('a double tap presses nothing on the sheet that it opens, and an empty contact is no obstacle', async ({
  server,
  device,
}) => {
  const ana = await signUp(server.url);
  const { id } = await ana.call('POST /properties', { body: { name: 'Lake Cabin' } });
  const host = await device(ana);
  await openBuilder(host, id);
  await host.getByRole('button', { name: 'Add a page' }).dblclick({ delay: 80 });
  await expect(field(host, 'Title')).toBeVisible();
  await expect(host.getByRole('alert')).toHaveCount(0);

  await host.goto(`/properties/${id}/arrival`);
  await field(host, 'Door access').fill('4821');
  await press(host, 'Add a contact');
  await expect(field(host, 'Name 1')).toBeFocused();
  await host.keyboard.type('Ana');
  await press(host, 'Save');
  await expect(field(host, 'Phone 1')).toBeFocused();
  await expect(shown(host, 'Enter a phone number.').first()).toBeInViewport({ ratio: 1 });
  await press(host, 'Remove contact 1');
  await press(host, 'Add a contact');
  await press(host, 'Save');
  await expect(shown(host, 'Saved. Guests can see it.')).toBeVisible();
});

test('saving a hidden page says when guests still see its WiFi', async ({ server, device }) => {
  const ana = await signUp(server.url);
  const { id } = await ana.call('POST /properties', { body: { name: 'Lake Cabin' } });
  const host = await device(ana);
  await host.goto(`/properties/${id}/arrival`);
  await field(host, 'WiFi password').fill('still-water');
  await expect(shown(host, 'Guests need this name to find the network.')).toBeVisible();
  await field(host, 'WiFi network').fill('Loon Point');
  await press(host, 'Save');
  await expect(shown(host, 'Saved. Guests see the WiFi, but not this page.')).toBeVisible();
});
