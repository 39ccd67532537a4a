import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { signUp } from '../support/client';
import { cleanersForSuite } from '../support/cleaners';
import { addCleaner, heardBy, step, tick, upload } from '../support/turnovers';

const crew = cleanersForSuite();
const codeOf = ({ status, body }) => [status, body.error?.code];
const kinds = (notifications) => notifications.map(({ kind }) => kind);

test('check 7: the team starts, checks every item and submits; it is Ready for Guests and the host is told', async () => {
  const { ana, cleo } = crew;
  const site = await crew.site();
  const { id, items, status } = await site.current();
  expect(status).toBe('needs_cleaning');

  expect((await step(cleo, 'start', id)).body).toMatchObject({ status: 'in_progress', startedByName: 'Cleo' });
  expect(await site.status()).toBe('in_progress');
  for (const item of items) expect((await tick(cleo, id, item.id)).status).toBe(200);
  const { body } = await step(cleo, 'submit', id, { note: 'All good' });

  expect(body).toMatchObject({ status: 'ready', incomplete: false, submittedByName: 'Cleo', notes: 'All good' });
  expect(body.checkedItemIds).toEqual(['counters', 'fridge', 'bed']);
  expect(await site.status()).toBe('ready');
  expect(await heardBy(ana, site)).toMatchObject([{ kind: 'turnover_submitted', subjectId: id, text: 'All good' }]);
  expect(await heardBy(cleo, site)).toEqual([]);
});

test('steps out of order get 409 and say who did what', async () => {
  const { ana, cleo, ben } = crew;
  const site = await crew.site();
  const { id } = await site.current();
  for (const name of ['submit', 'reset', 'undo-start', 'confirm', 'next']) {
    expect(codeOf(await step(ana, name, id))).toEqual([409, 'not_started']);
  }
  expect(codeOf(await tick(cleo, id, 'bed'))).toEqual([409, 'not_started']);

  await site.clean(cleo);
  expect((await step(ben, 'submit', id)).body.error.message).toMatch(/^Cleo already submitted/);
  await step(ana, 'reset', id);
  expect((await step(ben, 'start', id)).body.error.message).toMatch(/Cleo already submitted.*Ana has reset/);
  expect(codeOf(await step(ana, 'reset', id))).toEqual([409, 'already_submitted']);
  expect(await site.history()).toHaveLength(2);
});

test('simultaneous starts, submits, resets and new cleanings each have one effect', async () => {
  const { ana, cleo, ben } = crew;
  const site = await crew.site({ items: [] });
  const race = async (name, id, clients = [ana, cleo, ben, ana, cleo, ben]) =>
    (await Promise.all(clients.map((client) => step(client, name, id)))).map(({ status }) => status).sort();
  const { id } = await site.current();

  expect(await race('start', id)).toEqual([200, 409, 409, 409, 409, 409]);
  expect(await race('submit', id)).toEqual([200, 409, 409, 409, 409, 409]);
  expect(await race('next', id)).toEqual([200, 200, 200, 200, 200, 200]);
  expect(await race('reset', (await site.current()).id, [ana, ana, ana])).toEqual([200, 409, 409]);
  expect((await site.history()).map(({ openedBy }) => openedBy)).toEqual(['reset', 'new_cleaning', 'first']);
});

test('a submit names what is missing; an expected photo counts and a failed one does not', async () => {
  const { cleo } = crew;
  const site = await crew.site({
    items: [
      { id: 'oven', text: 'Clean the oven', photoRequired: true },
      { id: 'bins', text: 'Empty the bins' },
    ],
  });
  const { id } = await site.current();
  await step(cleo, 'start', id);
  await tick(cleo, id, 'oven');
  const refused = await step(cleo, 'submit', id);
  expect(codeOf(refused)).toEqual([409, 'unfinished']);
  expect(refused.body.error.message).toMatch(/not ticked: “Empty the bins”.*required photo: “Clean the oven”/);

  await tick(cleo, id, 'bins');
  const photo = () => ({ id: randomUUID(), ownerType: 'turnover', ownerId: id, itemId: 'oven' });
  const [lost, coming] = [photo(), photo()];
  await cleo.call('POST /media/expected', { body: lost });
  await cleo.call('POST /media/:id/failed', { params: lost });
  expect(codeOf(await step(cleo, 'submit', id))).toEqual([409, 'unfinished']);
  await cleo.call('POST /media/expected', { body: coming });
  expect((await step(cleo, 'submit', id)).body.status).toBe('ready');
  expect((await site.detail()).summary.photosUploading).toBe(1);

  await upload(cleo, coming);
  const { summary, turnover } = await site.detail();
  expect(summary.photosUploading).toBe(0);
  expect(turnover.media.find(({ id }) => id === coming.id)).toMatchObject({ status: 'ready', late: false });
});

test('an incomplete submit needs a note', async () => {
  const site = await crew.site();
  const { id } = await site.current();
  await step(crew.cleo, 'start', id);
  const bare = await step(crew.cleo, 'submit', id, { incomplete: true, note: '  ' });
  expect([bare.status, Object.keys(bare.body.error.fields)]).toEqual([400, ['note']]);

  await step(crew.cleo, 'submit', id, { note: 'No hot water' });
  const { body } = await step(crew.cleo, 'submit', id, { incomplete: true, note: 'No hot water' });
  expect(body).toMatchObject({ status: 'ready', incomplete: true, noteEntries: [{ text: 'No hot water' }] });
});

test('a start can be undone by its author or a manager, until there is work', async () => {
  const { ana, cleo, ben } = crew;
  const site = await crew.site();
  const { id } = await site.current();
  await step(cleo, 'start', id);
  expect(codeOf(await step(ben, 'undo-start', id))).toEqual([409, 'already_started']);
  expect((await step(cleo, 'undo-start', id)).body).toMatchObject({ status: 'needs_cleaning', startedAt: null });
  await step(cleo, 'start', id);
  await tick(cleo, id, 'bed');
  expect(codeOf(await step(ana, 'undo-start', id))).toEqual([409, 'work_begun']);
  await tick(ben, id, 'bed', { checked: false });
  expect((await step(ana, 'undo-start', id)).status).toBe(200);
});

test('a reset keeps the old turnover, and gives the usual cleaner the new one with its note and due time', async () => {
  const { ana, cleo, ben } = crew;
  const site = await crew.site();
  const { id } = await site.current();
  const dueAt = new Date(Date.now() + 3_600_000).toISOString();
  await ana.call('PUT /properties/:id/usual-cleaner', { params: site, body: { userId: cleo.user.id } });
  expect((await site.current()).assigneeName).toBe('Cleo');
  await ana.call('PATCH /turnovers/:id', { params: { id }, body: { assigneeId: ben.user.id, dueAt } });
  await site.clean(ben);

  const { body } = await step(ana, 'reset', id, { note: 'Redo the shower' });
  expect(body).toMatchObject({ status: 'needs_cleaning', assigneeId: cleo.user.id, dueAt, checkedItemIds: [] });
  expect(body.noteEntries).toMatchObject([{ kind: 'reset', text: 'Redo the shower', authorName: 'Ana', late: false }]);
  expect(await site.turnover(id)).toMatchObject({ status: 'ready', assigneeName: 'Ben', replacedAt: body.createdAt });
  expect(kinds(await heardBy(ben, site)).sort()).toEqual(['job_assigned', 'turnover_reset']);
});

test('with no usual cleaner, a redo or an unfinished job stays with whoever had it, while they can work there', async () => {
  const { ana } = crew;
  const dee = await addCleaner(ana, 'Dee');
  const site = await crew.site({ members: [dee] });
  const assigneeAfterReset = async (body) =>
    (await step(ana, 'reset', (await site.current()).id, body)).body.assigneeName;

  await site.clean(dee);
  expect(await assigneeAfterReset({ note: 'Redo the shower' })).toBe('Dee');
  await step(dee, 'start', (await site.current()).id);
  expect(await assigneeAfterReset()).toBe('Dee');
  await site.clean(dee);
  expect(await assigneeAfterReset()).toBe(null);

  await site.clean(dee);
  await ana.call('DELETE /team/:id', { params: dee.member });
  expect(await assigneeAfterReset({ note: 'Redo the oven' })).toBe(null);
});

test('only someone who can work there is assigned, and losing access frees their jobs but not their name', async () => {
  const { ana } = crew;
  const dee = await addCleaner(ana, 'Dee');
  const site = await crew.site({ members: [dee] });
  const done = await site.clean(dee);
  await ana.call('PUT /properties/:id/usual-cleaner', { params: site, body: { userId: dee.user.id } });
  const { id } = (await step(ana, 'reset', done.id)).body;
  const stranger = await signUp(ana.url);
  const assign = { params: { id }, body: { assigneeId: stranger.user.id } };
  expect((await ana.send('PATCH /turnovers/:id', assign)).status).toBe(400);

  await ana.call('DELETE /team/:id', { params: dee.member });
  expect(await site.detail()).toMatchObject({ usualCleanerId: null, turnover: { assigneeId: null } });
  expect((await site.turnover(done.id)).ticks[0].authorName).toBe('Dee');
  expect((await tick(dee, id, 'bed')).status).toBe(404);
});

test('photos of an open turnover are removed by their sender or a manager; after the submit, by nobody', async () => {
  const { ana, cleo, ben } = crew;
  const site = await crew.site();
  const { id } = await site.current();
  const remove = async (client, photo) => (await client.send('DELETE /media/:id', { params: photo })).status;
  const [first, second, third] = await Promise.all(
    [1, 2, 3].map(() => upload(cleo, { ownerType: 'turnover', ownerId: id })),
  );
  expect([await remove(ben, first), await remove(cleo, first), await remove(ana, second)]).toEqual([403, 204, 204]);
  await site.clean(cleo);
  expect([await remove(cleo, third), await remove(ana, third)]).toEqual([409, 409]);
});

test('history pages from the newest, and goes with its property', async () => {
  const { ana, server } = crew;
  const site = await crew.site();
  for (let round = 0; round < 4; round++) await step(ana, 'reset', (await site.clean()).id, { note: `Round ${round}` });
  const notes = [];
  for (let cursor, first = true; first || cursor; first = false) {
    const page = await ana.call('GET /properties/:id/turnovers', { params: site, query: { limit: 2, cursor } });
    notes.push(...page.items.map((turnover) => turnover.notes));
    cursor = page.next;
  }
  expect(notes).toEqual(['Round 3', 'Round 2', 'Round 1', 'Round 0', '']);

  const { id } = await site.current();
  expect((await ana.send('DELETE /properties/:id', { params: site, key: randomUUID() })).status).toBe(204);
  expect((await ana.send('GET /turnovers/:id', { params: { id } })).status).toBe(404);
  for (const table of ['turnovers', 'boards', 'editions', 'notes', 'idempotencyKeys']) {
    expect(await server.db.selectFrom(table).selectAll().where('propertyId', '=', site.id).execute()).toEqual([]);
  }
});
