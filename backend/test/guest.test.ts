import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import { beforeAll, describe, expect, test } from 'vitest';
import { limits } from '@guestbook/domain/limits';
import { addGuest, Client, signUp } from './support/client';
import { openGuidebook } from './support/guidebooks';
import { jpeg } from './support/pictures';
import { serverForSuite } from './support/suite';

const server = serverForSuite({
  IOS_APP_ID: 'TEAM123456.com.example.guestbook',
  ANDROID_PACKAGE: 'com.example.guestbook',
  ANDROID_CERT_SHA256: 'aa:bb, CC:DD',
});
let host;
beforeAll(async () => void (host = await signUp(server.url)));

async function cabin(owner = host) {
  const book = await openGuidebook(owner);
  await book.editArrival({ doorAccess: '0042#', wifiName: 'Pine:5G, "up"', wifiPassword: 'lake;house\\1 ' });
  return book;
}
const lookUp = (url, code, headers = { 'X-Device-Id': randomUUID() }) =>
  new Client(url).send('GET /guest/property/:code', { params: { code }, headers });
const sync = (guest, etag) => guest.send('GET /guest/sync', { headers: { 'If-None-Match': etag } });
const comeBack = (guest, property, via) => addGuest(server.url, property, { deviceId: guest.deviceId, via });

describe('opening a guidebook', () => {
  test('a code opens however it was typed or pasted, with its text exact', async () => {
    const { guestCode, guestUrl } = (await cabin()).property;
    const halves = [guestCode.slice(0, 4), guestCode.slice(4)];
    for (const typed of [` ${halves.join('-').toLowerCase()} `, halves.join(' '), guestUrl]) {
      const { body } = await lookUp(server.url, typed);
      expect(body.arrival.doorAccess).toBe('0042#');
      expect(body.wifi).toEqual({ wifiName: 'Pine:5G, "up"', wifiPassword: 'lake;house\\1 ' });
    }
  });

  test('a wrong code is not found, with a hint for look-alike characters', async () => {
    expect(await lookUp(server.url, 'ABCDEFGH')).toMatchObject({
      status: 404,
      body: { error: { message: 'Code not found' } },
    });
    expect((await lookUp(server.url, 'ABCDEFG0')).body.error.message).toMatch(/never hold 0, O, 1 or I/);
  });

  test('an unsigned sync is the signed one without its signatures, in every encoding, and follows an edit', async () => {
    const book = await cabin();
    await host.call('POST /media', { body: { ownerType: 'property', ownerId: book.property.id }, file: await jpeg() });
    const guest = await addGuest(server.url, book.property);
    for (const doorAccess of ['Küche 🔑 1', '2']) {
      await book.editArrival({ doorAccess });
      const { body, headers } = await sync(guest);
      expect([body.arrival.doorAccess, (await fetch(body.property.cover.url)).status]).toEqual([doorAccess, 200]);
      for (const encoding of ['br', 'gzip', 'identity', 'br;q=0, gzip;q=0.5']) {
        const request = { query: { urls: 'unsigned' }, headers: { 'Accept-Encoding': encoding } };
        const unsigned = JSON.stringify(await guest.call('GET /guest/sync', request));
        expect(unsigned).toBe(JSON.stringify(body).replace(headers['x-url-signature'], ''));
      }
    }
  });

  test('a device must name itself', async () => {
    expect((await lookUp(server.url, (await cabin()).property.guestCode, {})).status).toBe(400);
  });

  test('a device has one stay; scans and entries count, and a silent reopen does not', async () => {
    const { property } = await cabin();
    const deviceId = randomUUID();
    const opens = await Promise.all(
      ['qr', 'qr', undefined, 'resume'].map((via) => comeBack({ deviceId }, property, via)),
    );
    expect(new Set(opens.map(({ stayId }) => stayId)).size).toBe(1);
    expect((await addGuest(server.url, property, { via: 'resume' })).stayId).not.toBe(opens[0].stayId);
    expect(await host.call('GET /analytics', { query: { days: 7, propertyId: property.id } })).toMatchObject({
      qrScans: 2,
      codeOpens: 1,
    });
  });
});

describe('sync', () => {
  test('an unchanged guidebook is a 304 whose signature opens its images; a change is a new body', async () => {
    const book = await cabin();
    const image = (await book.upload('arrival', await jpeg())).body;
    const guest = await addGuest(server.url, book.property);
    const { etag } = (await sync(guest)).headers;

    const unchanged = await sync(guest, etag);
    expect(unchanged.status).toBe(304);
    const query = { sig: unchanged.headers['x-url-signature'] };
    expect((await new Client(server.url).send('GET /media/:id/file', { params: image, query })).status).toBe(200);

    await book.edit('rules', { bodyHtml: '<p>Quiet after ten</p>' });
    const changed = await sync(guest, etag);
    expect(changed.body.pages.find(({ type }) => type === 'rules').bodyHtml).toBe('<p>Quiet after ten</p>');
  });

  test('each guest gets addresses signed for their own stay', async () => {
    const book = await cabin();
    await book.upload('arrival', await jpeg());
    for (const guest of [await addGuest(server.url, book.property), await addGuest(server.url, book.property)]) {
      expect((await sync(guest)).body.pages[0].images[0].url).toContain(guest.stayId);
    }
  });

  test('a hidden page and its media never leave the server', async () => {
    const book = await cabin();
    await book.edit('rules', { bodyHtml: '<p>The safe is behind the clock</p>' });
    const image = (await book.upload('rules', await jpeg())).body;
    const guest = await addGuest(server.url, book.property);
    const params = { id: book.pageIds.rules };
    expect((await guest.call('GET /guest/pages/:id', { params })).images).toHaveLength(1);

    await book.edit('rules', { visible: false });
    expect(JSON.stringify((await sync(guest)).body)).not.toMatch(new RegExp(`clock|${image.id}`));
    expect((await guest.send('GET /guest/pages/:id', { params })).status).toBe(404);
    expect((await guest.send('GET /media/:id/file', { params: image })).status).toBe(404);
  });

  test('with Arrival hidden, WiFi goes only while its own page is visible', async () => {
    const book = await cabin();
    const guest = await addGuest(server.url, book.property);
    await book.editArrival({ visible: false });
    await book.edit('wifi', { visible: true });
    expect((await sync(guest)).body).toMatchObject({ arrival: null, wifi: { wifiName: 'Pine:5G, "up"' } });
    await book.edit('wifi', { visible: false });
    expect((await sync(guest)).body).toMatchObject({ arrival: null, wifi: null, pages: [] });
  });

  test('a new code or a deleted property ends access and says which; the new code keeps the stay', async () => {
    const book = await cabin();
    const guest = await addGuest(server.url, book.property);
    const renewed = await host.call('POST /properties/:id/code', { params: book.params });
    expect(await sync(guest)).toMatchObject({ status: 410, body: { error: { code: 'code_changed' } } });
    expect((await lookUp(server.url, book.property.guestCode)).status).toBe(404);

    const again = await comeBack(guest, renewed);
    expect(again.stayId).toBe(guest.stayId);
    await host.call('DELETE /properties/:id', { params: book.params });
    expect(await sync(again)).toMatchObject({ status: 410, body: { error: { code: 'property_deleted' } } });
  });
});

describe('after checkout', () => {
  const checkOutHoursAgo = (guest, hours) =>
    server.db
      .updateTable('stays')
      .set({ checkedOutAt: dayjs().subtract(hours, 'hour').toISOString() })
      .where('id', '=', guest.stayId)
      .execute();

  test('the stay keeps the old door access until the code is entered 48 hours later', async () => {
    const book = await cabin();
    const [guest, next] = [await addGuest(server.url, book.property), await addGuest(server.url, book.property)];
    const { etag } = (await sync(guest)).headers;
    await guest.call('POST /guest/checkout', { body: {} });
    expect((await sync(guest, etag)).body.checkedOutAt).toEqual(expect.any(String));

    await book.editArrival({ doorAccess: '7781', parking: 'By the shed' });
    expect((await sync(guest)).body.arrival).toMatchObject({ doorAccess: '0042#', parking: 'By the shed' });
    expect((await sync(next)).body.arrival.doorAccess).toBe('7781');

    await checkOutHoursAgo(guest, 47);
    expect((await comeBack(guest, book.property, 'qr')).opened).toMatchObject({
      stayId: guest.stayId,
      arrival: { doorAccess: '0042#' },
    });
    await checkOutHoursAgo(guest, 48);
    expect((await comeBack(guest, book.property, 'resume')).stayId).toBe(guest.stayId);
    const returning = await comeBack(guest, book.property, 'qr');
    expect(returning.stayId).not.toBe(guest.stayId);
    expect(returning.opened).toMatchObject({ checkedOutAt: null, arrival: { doorAccess: '7781' } });
  });

  test("deleting takes the device's stays with their messages, and leaves the host its issues and checkout", async () => {
    const book = await cabin(await signUp(server.url));
    const [earlier, other] = [await addGuest(server.url, book.property), await addGuest(server.url, book.property)];
    await earlier.call('POST /messages', { body: { text: 'Where is the kayak?', category: 'question' } });
    const checkout = await earlier.call('POST /guest/checkout', {
      body: { issue: { kind: 'damage', description: 'A plate broke' } },
    });
    await earlier.call('POST /media', { body: { ownerType: 'checkout', ownerId: checkout.id }, file: await jpeg() });
    await checkOutHoursAgo(earlier, 100);
    const guest = await comeBack(earlier, book.property);
    await guest.call('POST /guest/itineraries', { body: { title: 'Saturday' } });

    await guest.call('DELETE /guest/stay');
    expect([(await sync(guest)).status, (await sync(earlier)).status, (await sync(other)).status]).toEqual([
      401, 401, 200,
    ]);
    expect((await book.host.call('GET /inbox')).items).toEqual([]);
    expect((await book.host.call('GET /checkouts/:id', { params: checkout })).stayId).toBeNull();
    const issue = await book.host.call('GET /issues/:id', { params: { id: checkout.issueId } });
    expect(issue.media).toHaveLength(1);
    expect(JSON.stringify(issue)).not.toContain(earlier.stayId);
    expect(await (await comeBack(guest, book.property)).call('GET /guest/itineraries')).toEqual({ items: [] });
  });
});

describe('installing', () => {
  const json = async (path) => (await fetch(server.url + path)).json();

  test("a home-screen icon starts at its guidebook's code", async () => {
    const { guestCode } = (await cabin()).property;
    expect(await json(`/g/${guestCode}/manifest.json`)).toMatchObject({
      name: 'Lake Cabin',
      start_url: `/g/${guestCode}`,
    });
    expect((await json('/g/ABCDEFGH/manifest.json')).error.message).toBe('Code not found');
  });

  test('the app-link files come from the settings', async () => {
    const [apple] = (await json('/.well-known/apple-app-site-association')).applinks.details;
    expect(apple).toMatchObject({
      appIDs: ['TEAM123456.com.example.guestbook'],
      components: expect.arrayContaining([{ '/': '/g/*' }]),
    });
    const [{ target }] = await json('/.well-known/assetlinks.json');
    expect(target).toMatchObject({
      package_name: 'com.example.guestbook',
      sha256_cert_fingerprints: ['AA:BB', 'CC:DD'],
    });
  });
});

describe('a server with its own limits', () => {
  const own = serverForSuite();

  test('after too many wrong codes every code waits, while open stays keep syncing', async () => {
    const { property } = await cabin(await signUp(own.url));
    const guest = await addGuest(own.url, property);
    for (let tries = 0; tries < limits.wrongCodes; tries++)
      expect((await lookUp(own.url, 'ABCDEFGH')).status).toBe(404);
    expect(await lookUp(own.url, property.guestCode)).toMatchObject({
      status: 429,
      headers: { 'retry-after': expect.any(String) },
    });
    expect((await fetch(`${own.url}/g/${property.guestCode}/manifest.json`)).status).toBe(429);
    expect((await sync(guest)).status).toBe(200);
  });

  test('with no app named, there are no app-link files', async () => {
    expect((await fetch(`${own.url}/.well-known/assetlinks.json`)).status).toBe(404);
  });
});
