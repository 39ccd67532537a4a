import { expect, test } from 'vitest';
import { limits } from '@guestbook/domain/limits';
import { addGuest } from '../support/client';
import { cleanersForSuite } from '../support/cleaners';
import { sendBatch, step, tick, upload, wholeCleaning } from '../support/turnovers';

const crew = cleanersForSuite();
const texts = ({ items }) => items.map(({ text }) => text);
const put = (client, { id }, items, kind = 'turnover') =>
  client.send('PUT /properties/:id/checklists/:kind', { params: { id, kind }, body: { items } });
const fetchPhoto = async (client, { id }) => (await client.send('GET /media/:id/file', { params: { id } })).status;

test('a turnover follows the checklist until it starts, and then keeps it', async () => {
  const site = await crew.site();
  await site.saveChecklist([{ text: ' Sweep ', section: 'Porch', instruction: 'Under the mat too' }]);
  const { id, items } = await site.current();
  expect(items).toMatchObject([{ text: 'Sweep', section: 'Porch', photoRequired: false, referencePhoto: null }]);

  await step(crew.cleo, 'start', id);
  await site.saveChecklist([{ text: 'Mop' }, { text: 'Dust' }]);
  const { turnover, nextItems, summary } = await site.detail();
  expect([texts(turnover), texts({ items: nextItems }), summary.itemCount]).toEqual([['Sweep'], ['Mop', 'Dust'], 1]);
  expect(texts((await step(crew.ana, 'reset', id)).body)).toEqual(['Mop', 'Dust']);
  expect(texts(await site.turnover(id))).toEqual(['Sweep']);
});

test('a cleaning done offline keeps the checklist that the phone had', async () => {
  const site = await crew.site();
  const backlog = wholeCleaning(await site.detail(crew.cleo));
  await site.saveChecklist([{ text: 'Mop' }]);
  await site.saveChecklist([{ text: 'Dust' }]);
  await sendBatch(crew.cleo, backlog);
  expect(await site.current()).toMatchObject({ status: 'ready', checkedItemIds: ['counters', 'fridge', 'bed'] });
});

test('ticks of an older checklist are kept with their words when someone else started with a newer one', async () => {
  const site = await crew.site();
  const saved = await site.detail(crew.cleo);
  await site.saveChecklist([{ id: 'bed', text: 'Make the bed' }, { text: 'Mop' }]);
  await step(crew.ben, 'start', saved.turnover.id);

  expect((await sendBatch(crew.cleo, wholeCleaning(saved))).at(-1).error.code).toBe('unfinished');
  const { turnover, summary } = await site.detail();
  expect(turnover.ticks.map(({ formerText }) => formerText)).toEqual(['Wipe the counters', 'Empty the fridge', null]);
  expect([turnover.checkedItemIds, summary.checkedCount]).toEqual([['bed'], 1]);
  for (const unknown of ['never', '%', '\\']) expect((await tick(crew.cleo, turnover.id, unknown)).status).toBe(404);
});

test('a turnover keeps its reference photo after the host replaces it', async () => {
  const { ana, cleo } = crew;
  const site = await crew.site({ items: [{ id: 'bed', text: 'Make the bed' }] });
  const target = { ownerType: 'checklist', ownerId: site.id };
  const first = await upload(ana, { ...target, itemId: 'bed' });
  const { id } = await site.clean(cleo);

  const second = await upload(ana, target);
  await site.saveChecklist([{ id: 'bed', text: 'Make the bed', referencePhotoId: second.id }]);
  const renamed = await site.saveChecklist([{ id: 'bed', text: 'Make both beds' }]);
  expect(renamed.items[0].referencePhoto.id).toBe(second.id);
  expect((await site.turnover(id)).items[0].referencePhoto.id).toBe(first.id);
  expect((await ana.send('DELETE /media/:id', { params: first })).status).toBe(409);
  expect(await fetchPhoto(cleo, first)).toBe(200);

  await ana.call('DELETE /media/:id', { params: second });
  expect((await site.detail()).nextItems[0].referencePhoto).toBeNull();
});

test('editions and photos that nothing can need any more are dropped at the next save', async () => {
  const { ana, server } = crew;
  const site = await crew.site({ items: [{ id: 'bed', text: 'Make the bed' }] });
  const replacePhoto = () => upload(ana, { ownerType: 'checklist', ownerId: site.id, itemId: 'bed' });
  const used = await replacePhoto();
  await site.clean();
  const [unused, current] = [await replacePhoto(), await replacePhoto()];

  const age = (limits.idempotencyKeyDays + 1) * 86_400_000;
  const older = (eb) => ({ version: eb('version', '-', age) });
  await server.db.updateTable('editions').set(older).where('propertyId', '=', site.id).execute();
  const createdAt = new Date(Date.now() - age).toISOString();
  await server.db.updateTable('media').set({ createdAt }).where('propertyId', '=', site.id).execute();
  await site.saveChecklist([{ id: 'bed', text: 'Make the bed', referencePhotoId: null }]);

  expect(await Promise.all([used, unused, current].map((photo) => fetchPhoto(ana, photo)))).toEqual([200, 404, 200]);
  expect(await server.db.selectFrom('editions').select('id').where('propertyId', '=', site.id).execute()).toHaveLength(
    3,
  );
});

test("saving checkout tasks shows their page and reaches guests' copies", async () => {
  const site = await crew.site();
  const guest = await addGuest(crew.ana.url, site.property);
  await site.saveChecklist([{ text: 'Take out the bins' }], 'checkout');
  await site.saveChecklist([{ text: 'Lock the door' }], 'checkout');
  const { pages, checkoutTasks } = await guest.call('GET /guest/sync');
  expect(pages.map(({ type }) => type)).toEqual(['checkout_list']);
  expect(texts({ items: checkoutTasks })).toEqual(['Lock the door']);
  expect((await site.current()).items).toHaveLength(3);
});

test('a bad checklist is refused with its cause, and the saved one stays', async () => {
  const { ana, cleo } = crew;
  const other = await crew.site();
  const foreign = await upload(ana, { ownerType: 'checklist', ownerId: other.id });
  const site = await crew.site();
  const refusal = async (items) => (await put(ana, site, items)).body.error.fields;

  expect(await refusal([{ text: 'Mop' }, { text: ' ' }])).toEqual({ 'items.1.text': 'Say what needs doing.' });
  expect(
    await refusal([
      { id: 'a', text: 'Mop' },
      { id: 'a', text: 'Dust' },
    ]),
  ).toHaveProperty(['items.1.id']);
  expect(await refusal([{ text: 'Mop', referencePhotoId: foreign.id }])).toHaveProperty(['items.0.referencePhotoId']);
  expect((await refusal(Array(limits.checklistItems + 1).fill({ text: 'Mop' }))).items).toMatch(/500 items/);
  expect([(await put(cleo, site, [])).status, (await put(ana, site, [], 'other')).status]).toEqual([403, 404]);
  expect((await site.current()).items).toHaveLength(3);
});
