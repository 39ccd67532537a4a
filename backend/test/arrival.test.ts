import { randomUUID } from 'node:crypto';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { addGuest, addMember, signUp } from './support/client';
import { openGuidebook } from './support/guidebooks';
import { serverForSuite } from './support/suite';

const server = serverForSuite();
let account;
const start = async (fields) => openGuidebook((account ??= await signUp(server.url)), fields);

const details = {
  wifiName: 'Pine:5G, "up"',
  wifiPassword: "lake;house\\1's ",
  doorAccess: ' 0042# ',
  parking: 'Derrière la remise 🚗 後ろ',
  thermostat: '<script>68°F</script>',
  emergencyContacts: [
    { name: 'Ana', phone: '(555) 010-0199 ext. 12' },
    { name: 'طوارئ', phone: '911' },
  ],
  walkthrough: 'Lights are left of the door.\n\nTowels are upstairs.',
};

test('arrival details are kept exactly, and a save changes only the fields it names', async () => {
  const book = await start();
  await book.editArrival(details);
  await book.editArrival({ parking: 'On the gravel' });
  expect(await book.arrival()).toMatchObject({ ...details, parking: 'On the gravel', visible: true, offline: true });
});

test('a sixth contact, or one with no number, is refused', async () => {
  const { host, params } = await start();
  const refusal = async (emergencyContacts) =>
    (await host.send('PATCH /properties/:id/arrival', { params, body: { emergencyContacts } })).body.error.fields;
  expect(await refusal(Array(6).fill({ name: 'Ana', phone: '911' }))).toEqual({
    emergencyContacts: 'A property can list 5 emergency contacts.',
  });
  expect(await refusal([{ name: 'Ana', phone: 'soon' }])).toEqual({
    'emergencyContacts.0.phone': 'Enter a phone number.',
  });
});

describe('the WiFi', () => {
  test('is one network for both pages, and by itself shows only the WiFi page', async () => {
    const [one, other] = [await start(), await start()];
    await one.edit('wifi', { wifiName: 'Pine', wifiPassword: 'cones' });
    await other.editArrival({ wifiName: 'Pine', wifiPassword: 'cones', doorAccess: '', emergencyContacts: [] });
    for (const book of [one, other]) {
      expect(await book.visible()).toEqual(['wifi']);
      expect(await book.arrival()).toMatchObject({ wifiName: 'Pine', wifiPassword: 'cones' });
    }
  });

  test('saved with hidden arrival details reaches no guest until its own page is shown', async () => {
    const book = await start();
    await book.editArrival({ ...details, visible: false });
    const guest = await addGuest(server.url, book.property);
    expect(guest.opened).toMatchObject({ arrival: null, wifi: null, pages: [] });

    await book.edit('wifi', { visible: true });
    const synced = await guest.call('GET /guest/sync');
    expect(synced).toMatchObject({ arrival: null, wifi: { wifiPassword: details.wifiPassword } });
    expect(JSON.stringify(synced)).not.toContain('0042');
  });
});

test('a member reads only the door, parking and WiFi, and only with that permission', async () => {
  const book = await start();
  await book.editArrival(details);
  const { params, host } = book;
  const trusted = await addMember(host, { propertyIds: [book.id], canViewAccess: true });
  const other = await addMember(host, { propertyIds: [book.id], canRunTurnovers: true });
  const { doorAccess, parking, wifiName, wifiPassword } = details;

  const read = await trusted.call('GET /properties/:id/arrival', { params });
  expect(read).toEqual({ doorAccess, parking, wifiName, wifiPassword });
  expect((await other.send('GET /properties/:id/arrival', { params })).status).toBe(403);
  expect((await trusted.send('PATCH /properties/:id/arrival', { params, body: { parking: '' } })).status).toBe(403);
});

describe('a new door code', () => {
  test('reaches current guests as a correction', async () => {
    const book = await start();
    const guest = await addGuest(server.url, book.property);
    await book.editArrival({ doorAccess: '4821' });
    expect((await guest.call('GET /guest/sync')).arrival.doorAccess).toBe('4821');
  });

  test('for new guests replaces the guest code once, and starts the count of devices again', async () => {
    const book = await start();
    const { host, params, property } = book;
    const guest = await addGuest(server.url, property);
    await addGuest(server.url, property, { deviceId: guest.deviceId });
    await addGuest(server.url, property);
    expect((await book.arrival()).devices).toBe(2);

    const request = { params, body: { doorAccess: '7310', newGuests: true }, key: randomUUID() };
    expect((await host.call('PATCH /properties/:id/arrival', request)).devices).toBe(0);
    await host.call('PATCH /properties/:id/arrival', request);
    expect((await guest.send('GET /guest/sync')).status).toBe(410);
    const renewed = await host.call('GET /properties/:id', { params });
    expect(renewed.codeVersion).toBe(2);

    await addGuest(server.url, renewed, { deviceId: guest.deviceId });
    expect((await host.call('GET /properties/:id/share', { params })).devices).toBe(1);
  });
});

test("the sign opens by its signed link alone, shows the name as text and holds the guests' link", async () => {
  const book = await start({ name: '"><img onerror=x> Cabin' });
  await book.editArrival(details);
  const { signUrl } = await book.host.call('GET /properties/:id/share', { params: book.params });
  const html = await (await fetch(signUrl)).text();
  expect(html).toContain('&quot;&gt;&lt;img onerror=x&gt; Cabin');
  expect(html).not.toMatch(/<img onerror|0042#/);

  const svg = Buffer.from(decodeURIComponent(/svg\+xml,([^"]+)/.exec(html)[1]));
  const pixels = await sharp(svg).resize(400, 400).ensureAlpha().raw().toBuffer();
  expect(jsQR(new Uint8ClampedArray(pixels), 400, 400).data).toBe(book.property.guestUrl);

  expect((await fetch(signUrl.replace(book.id, (await start()).id))).status).toBe(401);
  expect((await fetch(signUrl.replace(/\?.*/, ''))).status).toBe(401);
});
