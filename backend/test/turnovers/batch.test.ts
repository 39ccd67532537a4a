import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { limits } from '@guestbook/domain/limits';
import { addGuest } from '../support/client';
import { cleanersForSuite } from '../support/cleaners';
import { heardBy, operation, sendBatch, step, wholeCleaning } from '../support/turnovers';

const crew = cleanersForSuite();
const statuses = (results) => results.map(({ status }) => status);
const note = (id, text) => operation('POST /turnovers/:id/notes', { id }, { text });

test('a backlog sent several times at once, and again as single calls, has one effect', async () => {
  const { ana, cleo } = crew;
  const site = await crew.site();
  const saved = await site.detail(cleo);
  const backlog = wholeCleaning(saved).toSpliced(-1, 0, note(saved.turnover.id, 'Low on soap'));

  const [first, ...repeats] = await Promise.all([1, 2, 3].map(() => sendBatch(cleo, backlog)));
  expect(statuses(first)).toEqual([200, 200, 200, 200, 201, 200]);
  expect(repeats).toEqual([first, first]);
  const singles = await Promise.all(backlog.map(({ route, ...request }) => cleo.send(route, request)));
  expect(statuses(singles)).toEqual(statuses(first));
  expect(singles.at(-2).body).toEqual(first.at(-2).body);

  expect(await site.current()).toMatchObject({ status: 'ready', notes: 'Low on soap' });
  expect((await heardBy(ana, site)).map(({ kind }) => kind).sort()).toEqual(['turnover_note', 'turnover_submitted']);
});

test("a repeated call returns its first result; a key is its caller's, and tied to its content", async () => {
  const { cleo, ben } = crew;
  const site = await crew.site({ items: [] });
  const { id } = await site.current();
  const started = await step(cleo, 'start', id, {}, 'one');
  await step(cleo, 'submit', id);
  expect((await step(cleo, 'start', id, {}, 'one')).body).toEqual(started.body);
  expect(statuses(await sendBatch(cleo, [{ ...note(id, 'Other'), key: 'one' }]))).toEqual([422]);
  expect(statuses(await sendBatch(ben, [{ ...note(id, 'Mine'), key: 'one' }]))).toEqual([201]);
});

test('each refused operation is undone alone, and the rest keep their order', async () => {
  const { ana, cleo } = crew;
  const hidden = await crew.site({ members: [] });
  const site = await crew.site();
  const { id } = await site.current();
  const results = await sendBatch(cleo, [
    note(id, 'One'),
    note((await hidden.current()).id, 'Not mine'),
    // This starts the turnover before its item turns out to be unknown.
    operation('PUT /turnovers/:id/items/:itemId', { id, itemId: 'nothing' }, { checked: true, seen: 1 }),
    note(id, 'Two'),
    note(id, ''),
    operation('POST /turnovers/:id/notes', undefined, { text: 'Nowhere' }),
    operation('POST /turnovers/:id/notes', { id: 7 }, { text: 'Nowhere' }),
    operation('DELETE /properties/:id', { id: site.id }),
    operation('POST /batch', undefined, { operations: [] }),
    note(id, 'Three'),
  ]);
  expect(statuses(results)).toEqual([201, 404, 404, 201, 400, 400, 400, 400, 400, 201]);
  expect(await site.current()).toMatchObject({ status: 'needs_cleaning', notes: 'One\n\nTwo\n\nThree' });
  expect(await heardBy(ana, site)).toHaveLength(3);
});

test('a passing failure ends the batch, keeps what came before, and can be sent again', async () => {
  const { cleo, server } = crew;
  const site = await crew.site();
  const { id } = await site.current();
  const report = operation('POST /issues', undefined, { propertyId: site.id, kind: 'damage', description: 'Crack' });
  const backlog = [note(id, 'One'), report, note(id, 'Two')];

  server.env.log.level = 'silent';
  await sql`alter table issues rename to issues_away`.execute(server.db);
  const results = await sendBatch(cleo, backlog).finally(() =>
    sql`alter table issues_away rename to issues`.execute(server.db),
  );
  server.env.log.level = 'error';
  expect([statuses(results), (await site.current()).notes]).toEqual([[201, 503], 'One']);
  expect(statuses(await sendBatch(cleo, backlog))).toEqual([201, 201, 201]);
  expect((await site.current()).notes).toBe('One\n\nTwo');
});

test("a guest's batch reaches only guests' routes", async () => {
  const site = await crew.site();
  const { id } = await site.clean();
  const guest = await addGuest(crew.ana.url, site.property);
  const checkout = operation('POST /guest/checkout', undefined, { id: randomUUID() });
  expect(statuses(await sendBatch(guest, [note(id, 'Hello'), checkout, checkout]))).toEqual([403, 201, 201]);
  expect(statuses(await sendBatch(crew.cleo, [checkout]))).toEqual([403]);
  expect((await site.history()).map(({ status }) => status)).toEqual(['needs_cleaning', 'ready']);
});

test('a batch past the limit is refused whole', async () => {
  const operations = Array.from({ length: limits.batchOperations + 1 }, () => note(randomUUID(), 'Hello'));
  const { status, body } = await crew.cleo.send('POST /batch', { body: { operations } });
  expect([status, body.error.message]).toEqual([400, 'A batch can hold 200 operations.']);
});

test('a run of ticks that repeats items and keys ends as the same calls would, one by one', async () => {
  const { cleo } = crew;
  const items = Array.from({ length: 60 }, (_, index) => ({ id: `item-${index}`, text: `Task ${index}` }));
  const site = await crew.site({ items });
  const saved = await site.detail(cleo);
  const [start, ...ticks] = wholeCleaning(saved).slice(0, -1);
  const again = (index, checked) => operation(ticks[index].route, ticks[index].params, { checked });
  const reused = { ...again(4, false), key: ticks[5].key };

  const run = [...ticks, again(0, true), again(1, false), again(2, false), again(2, true), ticks[1], reused];
  const results = await sendBatch(cleo, [start, ...run]);
  expect(statuses(results)).toEqual([...run.map(() => 200), 422]);
  const ids = items.map(({ id }) => id);
  expect((await site.current()).checkedItemIds).toEqual([ids[0], ...ids.slice(3), ids[2]]);
});
