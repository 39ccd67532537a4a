import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addGuest, signUp } from '../support/client';
import { cleanersForSuite } from '../support/cleaners';
import { heardBy, openSite, step, upload } from '../support/turnovers';

const crew = cleanersForSuite();
const report = (client, site, fields) =>
  client.call('POST /issues', {
    body: { propertyId: site.id, kind: 'damage', description: 'Broken plate', ...fields },
  });
const fetchPhoto = async (client, { id }) => (await client.send('GET /media/:id/file', { params: { id } })).status;
const openPage = async (url) => {
  const response = await fetch(url);
  return { status: response.status, html: await response.text() };
};

test('an issue keeps its photos, notes, and who resolved and reopened it', async () => {
  const { ana, cleo } = crew;
  const site = await crew.site();
  const issue = await report(cleo, site, { room: 'Kitchen', urgent: true });
  const params = { id: issue.id };
  expect(issue).toMatchObject({ status: 'open', source: 'team', reporterId: cleo.user.id, propertyName: 'Lake Cabin' });
  expect(await heardBy(ana, site)).toMatchObject([{ kind: 'issue_created', text: 'Urgent. Kitchen: Broken plate' }]);
  const photo = await upload(cleo, { ownerType: 'issue', ownerId: issue.id });
  await cleo.call('POST /issues/:id/notes', { params, body: { text: 'Two, in fact' } });
  expect((await site.detail()).summary).toMatchObject({ openIssues: 1, urgentIssues: 1 });

  expect((await cleo.send('POST /issues/:id/resolve', { params })).status).toBe(403);
  const race = await Promise.all([1, 2].map(() => ana.send('POST /issues/:id/resolve', { params })));
  expect(race.map(({ body }) => body.error?.message ?? body.resolvedByName).sort()).toEqual([
    'Ana',
    'Ana already resolved this issue.',
  ]);
  expect((await site.detail()).issues).toEqual([]);
  expect((await cleo.send('DELETE /media/:id', { params: photo })).status).toBe(409);

  const reopened = await ana.call('POST /issues/:id/reopen', { params, body: { note: 'Wrong size' } });
  expect(reopened).toMatchObject({ status: 'open', resolvedAt: null, media: [{ id: photo.id, senderName: 'Cleo' }] });
  expect(reopened.noteEntries.map(({ kind, authorName, text }) => [kind, authorName, text])).toEqual([
    ['note', 'Cleo', 'Two, in fact'],
    ['resolved', 'Ana', ''],
    ['reopened', 'Ana', 'Wrong size'],
  ]);
});

test('the list spans properties, filters and pages, newest first', async () => {
  const host = await signUp(crew.server.url);
  const [cabin, loft] = [await openSite(host), await openSite(host)];
  const turnoverId = (await loft.current()).id;
  const at = (hour) => `2020-03-03T0${hour}:00:00Z`;
  const oldest = await report(host, cabin, { description: 'a', at: at(1) });
  await report(host, loft, { description: 'b', kind: 'maintenance', at: at(2) });
  await report(host, loft, { description: 'c', turnoverId, at: at(3) });
  await host.call('POST /issues/:id/resolve', { params: oldest });
  const list = async (query, client = host) =>
    (await client.call('GET /issues', { query })).items.map(({ description }) => description).join('');

  const filters = [
    {},
    { status: 'open' },
    { status: 'resolved' },
    { kind: 'damage' },
    { propertyId: loft.id },
    { turnoverId },
  ];
  expect(await Promise.all(filters.map((query) => list(query)))).toEqual(['cba', 'cb', 'a', 'ca', 'cb', 'c']);
  expect(await list({ cursor: (await host.call('GET /issues', { query: { limit: 2 } })).next })).toBe('a');
  expect(await list({ propertyId: loft.id }, crew.ana)).toBe('');
  await expect(report(host, cabin, { turnoverId })).rejects.toThrow(/404/);
});

test("a guest's photos show on their issue, to cleaners too, and outlive the stay", async () => {
  const { ana, cleo } = crew;
  const site = await crew.site();
  const { guest, checkout } = await site.checkOut({ issue: { kind: 'damage', description: 'Lamp fell' } });
  const message = await guest.call('POST /messages', { body: { category: 'maintenance', text: 'Tap drips' } });
  const photos = [
    await upload(guest, { ownerType: 'checkout', ownerId: checkout.id }),
    await upload(guest, { ownerType: 'issue', ownerId: checkout.issueId }),
    await upload(guest, { ownerType: 'message', ownerId: message.id }),
  ];
  const teams = await upload(ana, { ownerType: 'issue', ownerId: checkout.issueId });
  const stranger = await addGuest(ana.url, site.property);
  expect([await fetchPhoto(guest, teams), await fetchPhoto(stranger, photos[1])]).toEqual([404, 404]);

  for (const reporterId of [guest.stayId, null]) {
    const { issues } = await site.detail(cleo);
    expect(issues).toMatchObject([
      { source: 'guest', reporterId },
      { source: 'guest', reporterId },
    ]);
    expect(issues.map(({ media }) => media.length).sort()).toEqual([1, 3]);
    expect(await Promise.all(photos.map((photo) => fetchPhoto(cleo, photo)))).toEqual([200, 200, 200]);
    if (reporterId) await guest.call('DELETE /guest/stay');
  }
});

test("an issue that borrows another host's id gets none of that record's notes or photos", async () => {
  const site = await crew.site();
  const { id } = await site.current();
  await crew.cleo.call('POST /turnovers/:id/notes', { params: { id }, body: { text: 'Key is under the mat' } });
  await upload(crew.cleo, { ownerType: 'turnover', ownerId: id });
  const host = await signUp(crew.server.url);
  expect(await report(host, await openSite(host), { id })).toMatchObject({ noteEntries: [], media: [] });
});

test('reports hold the evidence, with the previous photos of the room and times in the stated zone', async () => {
  const { ana, cleo } = crew;
  const site = await crew.site({ name: '<script>Cabin</script>' });
  const turnoverPhoto = async (itemId) =>
    upload(cleo, { ownerType: 'turnover', ownerId: (await site.current()).id, itemId });
  const [kitchenBefore, bedBefore] = [await turnoverPhoto('fridge'), await turnoverPhoto('bed')];
  const { id } = (await step(ana, 'reset', (await site.clean(cleo)).id)).body;
  const kitchenNow = await turnoverPhoto('fridge');
  const issue = await report(cleo, site, { turnoverId: id, room: 'kitchen', description: '"><img onerror=x> Dent' });
  const dent = await upload(cleo, { ownerType: 'issue', ownerId: issue.id, takenAt: '2020-03-03T15:52:00Z' });
  await cleo.call('POST /media/expected', { body: { id: randomUUID(), ownerType: 'issue', ownerId: issue.id } });
  const turnover = await site.clean(cleo);
  const shows = (html) => [dent, kitchenBefore, bedBefore, kitchenNow].map((photo) => html.includes(photo.id));

  const ofIssue = (await openPage(`${issue.reportUrl}&tz=America/Denver`)).html;
  expect(shows(ofIssue)).toEqual([true, true, false, false]);
  for (const words of [dent.sha256, 'America/Denver', 'Still uploading', '&lt;img onerror=x&gt;'])
    expect(ofIssue).toContain(words);
  expect(ofIssue).toMatch(/Mar 3, 2020, 8:52\sAM MST/);
  const ofTurnover = (await openPage(turnover.reportUrl)).html;
  expect(shows(ofTurnover)).toEqual([true, true, true, true]);
  expect(ofIssue + ofTurnover).not.toMatch(/<script|<img onerror/);
  expect((await openPage(`${issue.reportUrl}&tz=Mars/Olympus`)).status).toBe(400);
});

test("a report's link opens only that report, and only while its holder has access", async () => {
  const site = await crew.site();
  const [one, other] = [await report(crew.cleo, site), await report(crew.cleo, site)];
  expect((await openPage(one.reportUrl)).status).toBe(200);
  expect((await openPage(one.reportUrl.replace(one.id, other.id))).status).toBe(401);
  await crew.site();
  expect((await openPage(one.reportUrl)).status).toBe(404);
});
