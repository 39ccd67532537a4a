import fc from 'fast-check';
import { expect, test } from 'vitest';
import { recordReportedEvent } from '../src/services/analytics/events';
import { readAnalytics } from '../src/services/analytics/report';
import { inWrite, readContext } from '../src/services/context';
import { addGuest, signUp } from './support/client';
import { openGuidebook } from './support/guidebooks';
import { serverForSuite } from './support/suite';

const server = serverForSuite();

async function cabin(host, name) {
  const book = await openGuidebook(host, { name });
  for (const type of ['rules', 'welcome']) await book.edit(type, { bodyHtml: '<p>Hello</p>' });
  return book;
}

const view = (guest, pageId) => guest.call('POST /events', { body: { type: 'page_view', pageId } });

test('scans, opens, stays, views, messages and favorites each count once', async () => {
  const host = await signUp(server.url);
  const { property, params, pageIds } = await cabin(host, 'Lake Cabin');
  const ana = await addGuest(server.url, property, { via: 'qr' });
  for (const via of ['qr', 'qr', 'resume']) await addGuest(server.url, property, { via, deviceId: ana.deviceId });
  const ben = await addGuest(server.url, property);
  await ana.call('GET /guest/sync');
  await Promise.all([
    view(ana, pageIds.rules),
    view(ana, pageIds.rules),
    view(ben, pageIds.rules),
    view(ben, pageIds.welcome),
  ]);
  const place = await host.call('POST /properties/:id/places', { params, body: { name: 'Drip', category: 'coffee' } });
  for (const method of ['PUT', 'PUT', 'DELETE', 'PUT'])
    await ana.call(`${method} /guest/favorites/:placeId`, { params: { placeId: place.id } });
  await ana.call('POST /messages', { body: { text: 'Hello' } });
  await ana.call('POST /events', { body: { type: 'message' } });
  await host.call('POST /messages', { body: { text: 'Hi', stayId: ana.stayId } });
  await ben.call('DELETE /guest/stay');

  const all = await host.call('GET /analytics', { query: { days: 7, propertyId: '' } });
  expect(all).toMatchObject({ qrScans: 3, codeOpens: 1, uniqueStays: 2, messages: 1, favorites: 1, timeZone: 'UTC' });
  expect(all.topPages).toMatchObject([
    { pageId: pageIds.rules, views: 2 },
    { pageId: pageIds.welcome, views: 1 },
  ]);
  expect(await host.call('GET /analytics', { query: { days: 7, propertyId: property.id } })).toEqual(all);
});

test("hidden and foreign pages count nothing, and a deleted property leaves its host's totals", async () => {
  const host = await signUp(server.url);
  const [kept, sold] = [await cabin(host, 'Kept'), await cabin(host, 'Sold')];
  const guest = await addGuest(server.url, kept.property, { via: 'qr' });
  await view(guest, kept.pageIds.amenities);
  await view(guest, sold.pageIds.rules);
  await view(await addGuest(server.url, sold.property, { via: 'qr' }), sold.pageIds.welcome);
  expect(await host.call('GET /analytics')).toMatchObject({ qrScans: 2, topPages: [{ pageId: sold.pageIds.welcome }] });

  await host.call('DELETE /properties/:id', { params: sold.params });
  const after = await host.call('GET /analytics', { query: { days: 90, timeZone: 'Etc/Unknown' } });
  expect(after).toMatchObject({ qrScans: 1, uniqueStays: 1, topPages: [], timeZone: 'UTC' });
  expect(after.pageViewsByDay.map(({ views }) => views)).toEqual(Array(90).fill(0));
  expect((await host.send('GET /analytics', { query: { days: 8 } })).body.error.message).toBe(
    'Choose 7, 30 or 90 days.',
  );
});

test('reports agree with a plain count of views, in any zone and across a clock change', async () => {
  const host = await signUp(server.url);
  const now = '2027-03-16T03:10:00.000Z';
  const zones = fc.constantFrom('UTC', 'America/Los_Angeles', 'Asia/Kathmandu', 'Pacific/Kiritimati', 'America/Havana');
  const reads = fc.array(
    fc.record({ ago: fc.nat(9 * 96), book: fc.nat(1), guest: fc.nat(1), page: fc.constantFrom('rules', 'welcome') }),
    { minLength: 40, maxLength: 60 },
  );

  await fc.assert(
    fc.asyncProperty(zones, reads, async (timeZone, planned) => {
      const books = [await cabin(host, 'A'), await cabin(host, 'B')];
      const guests = await Promise.all(
        [0, 0, 1, 1].map((book) => addGuest(server.url, books[book].property, { via: 'resume' })),
      );
      const dayOf = new Intl.DateTimeFormat('en-CA', { timeZone }).format;
      const views = new Map();
      for (const { ago, book, guest, page } of planned.toSorted((one, other) => other.ago - one.ago)) {
        const at = new Date(Date.parse(now) - ago * 900_000);
        const caller = { kind: 'guest', stayId: guests[book * 2 + guest].stayId, propertyId: books[book].id };
        const pageId = books[book].pageIds[page];
        await inWrite(server.env, caller, (ctx) =>
          recordReportedEvent({ ...ctx, now: at.toISOString() }, { type: 'page_view', pageId, timeZone }),
        );
        views.set(`${caller.stayId} ${pageId} ${dayOf(at)}`, { ...caller, pageId, day: dayOf(at) });
      }

      const ctx = { ...readContext(server.env, { kind: 'staff', userId: host.user.id }), now };
      for (const propertyId of [undefined, books[0].id]) {
        const report = await readAnalytics(ctx, { days: 7, propertyId, timeZone });
        const days = report.pageViewsByDay.map(({ day }) => day);
        const counted = [...views.values()].filter(
          (one) => days.includes(one.day) && (!propertyId || one.propertyId === propertyId),
        );
        const count = (field, value) => counted.filter((one) => one[field] === value).length;
        expect([new Set(days).size, days.at(-1)]).toEqual([7, dayOf(new Date(now))]);
        expect(report.pageViewsByDay).toEqual(days.map((day) => ({ day, views: count('day', day) })));
        expect(Object.fromEntries(report.topPages.map((page) => [page.pageId, page.views]))).toEqual(
          Object.fromEntries(counted.map(({ pageId }) => [pageId, count('pageId', pageId)])),
        );
        expect(report.uniqueStays).toBe(new Set(counted.map(({ stayId }) => stayId)).size);
      }
      for (const { params } of books) await host.call('DELETE /properties/:id', { params });
    }),
    { seed: 6, numRuns: 8 },
  );
});
