import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { limits } from '@guestbook/domain/limits';
import { addGuest, addProperty, Client, signUp } from './support/client';
import { jpeg } from './support/pictures';
import { startTestServer } from './support/server';
import { serverForSuite } from './support/suite';

const server = serverForSuite();

async function guide(url = server.url) {
  const host = await signUp(url);
  const property = await addProperty(host, { address: '12 Secret Cove Road' });
  const guest = await addGuest(url, property);
  const params = { id: (await guest.call('POST /guest/itineraries', { body: { title: 'Our weekend' } })).id };
  return {
    host,
    property,
    guest,
    params,
    sendPlace: (body) => host.send('POST /properties/:id/places', { params: { id: property.id }, body }),
    addPlace: (name, more) =>
      host.call('POST /properties/:id/places', {
        params: { id: property.id },
        body: { name, category: 'coffee', ...more },
      }),
    addItem: (label, more) =>
      guest.call('POST /guest/itineraries/:id/items', { params, body: { label, day: '2027-03-03', ...more } }),
    items: async () => (await guest.call('GET /guest/itineraries')).items[0].items,
    view: (shareToken) => new Client(url).send('GET /itineraries/shared/:shareToken', { params: { shareToken } }),
  };
}

describe('places', () => {
  test('guests get them by name, with the photo and only their own hearts', async () => {
    const { host, property, guest, addPlace } = await guide();
    const zinc = await addPlace('Zinc Bar', { lat: 39.1, lng: -120 });
    await addPlace('Épicerie', { address: 'By the pier' });
    await host.call('POST /media', { body: { ownerType: 'place', ownerId: zinc.id }, file: await jpeg() });
    await guest.call('PUT /guest/favorites/:placeId', { params: { placeId: zinc.id } });

    const { items } = await guest.call('GET /guest/places');
    expect(items).toMatchObject([
      { name: 'Épicerie', lat: null, favorite: false, photo: null },
      { name: 'Zinc Bar', lat: 39.1, favorite: true },
    ]);
    expect((await fetch(items[1].photo.url)).status).toBe(200);
    const other = await addGuest(server.url, property);
    expect((await other.call('GET /guest/places')).items.map(({ favorite }) => favorite)).toEqual([false, false]);
    await guest.call('DELETE /guest/favorites/:placeId', { params: { placeId: zinc.id } });
    expect((await guest.call('GET /guest/places')).items[1].favorite).toBe(false);
  });

  test('half a pin or an unknown category is refused and changes nothing', async () => {
    const { host, guest, sendPlace, addPlace } = await guide();
    expect((await sendPlace({ name: 'Dock', category: 'beach', lat: 39 })).status).toBe(400);
    expect((await sendPlace({ name: 'Dock', category: 'harbour' })).body.error.fields).toEqual({
      category: 'Choose a category.',
    });
    const params = { id: (await addPlace('Dock', { lat: 39, lng: 0 })).id };
    expect((await host.send('PATCH /places/:id', { params, body: { name: 'Pier', lng: null } })).status).toBe(400);
    await host.call('PATCH /places/:id', { params, body: {} });
    expect((await guest.call('GET /guest/places')).items).toMatchObject([{ name: 'Dock', lat: 39, lng: 0 }]);
  });

  test('a guide stops at its limit', async () => {
    const { property, sendPlace } = await guide();
    const place = { propertyId: property.id, name: 'Spot', category: 'beach', note: '', address: '' };
    const rows = Array.from({ length: limits.placesPerProperty }, () => ({ ...place, id: randomUUID() }));
    await server.db.insertInto('places').values(rows).execute();
    expect((await sendPlace({ name: 'One more', category: 'beach' })).body.error.message).toBe(
      'A local guide can hold 500 places.',
    );
  });

  test('deleting one removes its photo and leaves its plan items readable', async () => {
    const { host, addPlace, addItem, items } = await guide();
    const { id } = await addPlace('Drip');
    const photo = await host.call('POST /media', { body: { ownerType: 'place', ownerId: id }, file: await jpeg() });
    await addItem('Drip', { placeId: id });
    await host.call('DELETE /places/:id', { params: { id } });
    expect(await items()).toMatchObject([{ label: 'Drip', placeId: null }]);
    expect(await server.db.selectFrom('media').select('id').where('id', '=', photo.id).execute()).toEqual([]);
  });

  test("another property's place can be neither saved nor planned", async () => {
    const { guest, params } = await guide();
    const { id: placeId } = await (await guide()).addPlace('Elsewhere');
    expect((await guest.send('PUT /guest/favorites/:placeId', { params: { placeId } })).status).toBe(404);
    const body = { placeId, label: 'Elsewhere', day: '2027-03-03' };
    expect((await guest.send('POST /guest/itineraries/:id/items', { params, body })).status).toBe(404);
  });
});

describe('plans', () => {
  test('items go by day, then in the order that the guest chose', async () => {
    const { guest, params, addItem, items } = await guide();
    const labels = async () => (await items()).map(({ label }) => label);
    const late = await addItem('Drive home', { day: '2027-03-04' });
    const [swim, , dinner] = [await addItem('Swim'), await addItem('Lunch'), await addItem('Dinner')];
    await guest.call('PUT /guest/itineraries/:id/order', { params, body: { itemIds: [dinner.id, randomUUID()] } });
    expect(await labels()).toEqual(['Dinner', 'Swim', 'Lunch', 'Drive home']);

    const change = ({ id }, body) =>
      guest.call('PATCH /guest/itineraries/:id/items/:itemId', { params: { ...params, itemId: id }, body });
    await change(swim, { day: '2027-03-03', time: '07:30', notes: 'Bring towels' });
    await change(late, { day: '2027-03-03' });
    expect(await labels()).toEqual(['Dinner', 'Swim', 'Lunch', 'Drive home']);
    expect(await change(swim, { time: null })).toMatchObject({ time: null, notes: 'Bring towels' });
    await guest.call('DELETE /guest/itineraries/:id/items/:itemId', { params: { ...params, itemId: swim.id } });
    expect(await labels()).toEqual(['Dinner', 'Lunch', 'Drive home']);
  });

  test.each([
    [{ day: '2027-02-30' }, 'day'],
    [{ day: '03/04/2027' }, 'day'],
    [{ time: '24:00' }, 'time'],
    [{ label: '  ' }, 'label'],
  ])('%o is refused by its field', async (wrong, field) => {
    const { guest, params } = await guide();
    const { body } = await guest.send('POST /guest/itineraries/:id/items', {
      params,
      body: { label: 'Swim', day: '2027-03-03', ...wrong },
    });
    expect(Object.keys(body.error.fields)).toEqual([field]);
  });

  test("another stay's plan and items are out of reach", async () => {
    const { property, params, addItem, items } = await guide();
    const item = await addItem('Swim');
    const other = await addGuest(server.url, property);
    const own = { id: (await other.call('POST /guest/itineraries', { body: { title: 'Mine' } })).id, itemId: item.id };
    expect((await other.send('POST /guest/itineraries/:id/share', { params })).status).toBe(404);
    expect(
      (await other.send('PATCH /guest/itineraries/:id/items/:itemId', { params: own, body: { label: 'x' } })).status,
    ).toBe(404);
    await other.call('DELETE /guest/itineraries/:id/items/:itemId', { params: own });
    expect(await items()).toEqual([item]);
  });

  test('a shared plan shows only what the guest wrote, until it is deleted', async () => {
    const { guest, params, addPlace, addItem, view } = await guide();
    const place = await addPlace('Drip', { note: 'Say you are staying at number 12' });
    await addItem('Drip', { placeId: place.id, time: '09:00', notes: '<b>early</b>' });
    const link = await guest.call('POST /guest/itineraries/:id/share', { params });
    expect(link.url).toBe(`${server.url}/p/${link.shareToken}`);
    expect(await guest.call('POST /guest/itineraries/:id/share', { params })).toEqual(link);

    expect((await view(link.shareToken.toLowerCase().replace(/^..../, '$& '))).body).toEqual({
      title: 'Our weekend',
      items: [{ label: 'Drip', day: '2027-03-03', time: '09:00', notes: '<b>early</b>' }],
    });
    await guest.call('DELETE /guest/itineraries/:id', { params });
    expect((await view(link.shareToken)).status).toBe(404);
  });

  test('wrong plan codes count towards the limit on wrong codes', async () => {
    const own = await startTestServer();
    try {
      const { guest, params, view } = await guide(own.url);
      const { shareToken } = await guest.call('POST /guest/itineraries/:id/share', { params });
      for (let tries = 0; tries < limits.wrongCodes; tries++) expect((await view('AAAAAAAA')).status).toBe(404);
      expect((await view(shareToken)).status).toBe(429);
    } finally {
      await own.stop();
    }
  });
});
