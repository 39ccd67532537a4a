import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { phaseOf } from '@guestbook/domain/turnoverRules';
import { cleanersForSuite } from '../support/cleaners';
import { heardBy, operation, sendBatch, step, tick, upload, wholeCleaning } from '../support/turnovers';

const crew = cleanersForSuite();
const outcomes = (results) => results.map(({ status, error }) => error?.code ?? status);
const DAY = 86_400_000;

describe('two cleaners', () => {
  test('an untick never erases a tick that its author had not seen', async () => {
    const { cleo, ben } = crew;
    const site = await crew.site();
    const { id } = await site.current();
    await step(cleo, 'start', id);
    const { version: seen } = await site.detail(ben);
    await tick(cleo, id, 'bed');

    await tick(ben, id, 'bed', { seen });
    expect((await site.current()).ticks.map(({ authorName }) => authorName)).toEqual(['Cleo', 'Ben']);
    expect((await site.detail()).summary.checkedCount).toBe(1);
    await tick(ben, id, 'bed', { seen, checked: false });
    expect((await site.current()).ticks).toMatchObject([{ itemId: 'bed', authorName: 'Cleo' }]);
    await tick(ben, id, 'bed', { seen: (await site.detail(ben)).version, checked: false });
    expect((await site.current()).checkedItemIds).toEqual([]);
  });

  test('whoever was already ticking with no signal is recorded as having started', async () => {
    const { cleo, ben } = crew;
    const site = await crew.site();
    const { version: seen, turnover } = await site.detail(cleo);
    const at = new Date(seen + 1).toISOString();
    await setTimeout(10);
    await step(ben, 'start', turnover.id);
    await tick(cleo, turnover.id, 'bed', { seen });
    expect((await site.current()).startedByName).toBe('Ben');
    await tick(cleo, turnover.id, 'bed', { seen, at });
    expect(await site.current()).toMatchObject({ startedByName: 'Cleo', startedAt: at });
  });

  test('work that arrives after the submit is kept as late and changes nothing that was submitted', async () => {
    const { cleo, ben } = crew;
    const site = await crew.site();
    const saved = await site.detail(ben);
    const { id } = saved.turnover;
    await step(cleo, 'start', id);
    await tick(cleo, id, 'bed');
    const submitted = (await step(cleo, 'submit', id, { incomplete: true, note: 'Out of time' })).body;

    const backlog = wholeCleaning(saved, { note: 'Fridge smells' });
    for (let replay = 0; replay < 2; replay++) {
      expect(outcomes(await sendBatch(ben, backlog))).toEqual([
        'already_submitted',
        200,
        200,
        200,
        'already_submitted',
      ]);
    }
    await tick(cleo, id, 'bed', { checked: false });
    await upload(ben, { ownerType: 'turnover', ownerId: id });

    const after = await site.current();
    expect(after).toMatchObject({ checkedItemIds: ['bed'], incomplete: true, submittedAt: submitted.submittedAt });
    expect(after.ticks.filter(({ late }) => !late)).toEqual(submitted.ticks);
    expect(after.ticks.filter(({ late }) => late)).toHaveLength(4);
    expect(after.noteEntries.map(({ text, late }) => [text, late])).toEqual([
      ['Out of time', false],
      ['Fridge smells', true],
    ]);
    expect(after.media).toMatchObject([{ late: true }]);
  });

  test("queued ticks outlive someone else's undoing of the start", async () => {
    const site = await crew.site();
    const { id } = (await step(crew.cleo, 'start', (await site.current()).id)).body;
    const saved = await site.detail(crew.ben);
    await step(crew.cleo, 'undo-start', id);
    await sendBatch(crew.ben, wholeCleaning(saved).slice(1));
    expect(await site.current()).toMatchObject({ status: 'ready', startedByName: 'Ben' });
  });
});

test('a late submit after a reset stays with its own turnover', async () => {
  const { ana, cleo } = crew;
  const site = await crew.site();
  const { id } = (await step(cleo, 'start', (await site.current()).id)).body;
  const saved = await site.detail(cleo);
  await step(ana, 'reset', id);

  const results = await sendBatch(cleo, wholeCleaning(saved, { note: 'Done' }).slice(1));
  expect(results.at(-1).error).toMatchObject({ code: 'was_reset', message: expect.stringMatching(/^Ana reset/) });
  const [current, old] = await site.history();
  expect(current).toMatchObject({ status: 'needs_cleaning', ticks: [], notes: '' });
  expect([phaseOf(old), old.ticks.length, old.notes]).toEqual(['stopped', 3, 'Done']);
});

test('a late submit with no note is recorded once, as late, and the host is told', async () => {
  const { ana, cleo } = crew;
  const site = await crew.site();
  const { id } = (await step(cleo, 'start', (await site.current()).id)).body;
  const operations = wholeCleaning(await site.detail(cleo)).slice(1);
  await step(ana, 'reset', id);

  await sendBatch(cleo, operations);
  await sendBatch(cleo, operations);
  const [, old] = await site.history();
  expect(old.noteEntries).toMatchObject([{ kind: 'submit', late: true, authorName: 'Cleo' }]);
  expect((await heardBy(ana, site)).map(({ kind }) => kind)).toContain('turnover_note');
});

describe('a new cleaning started offline', () => {
  test('opens the next turnover under the id that the phone made, and tells the host', async () => {
    const site = await crew.site();
    await site.clean();
    const newId = randomUUID();
    await sendBatch(crew.cleo, wholeCleaning(await site.detail(crew.cleo), { newId }));
    expect(await site.current()).toMatchObject({ id: newId, status: 'ready', openedBy: 'new_cleaning' });
    expect((await heardBy(crew.ana, site)).map(({ kind }) => kind)).toContain('cleaning_started');
  });

  test('joins the direct successor, never a later one, with its ticks, notes, photos and reports', async () => {
    const { ana, cleo } = crew;
    const site = await crew.site();
    const first = await site.clean();
    const saved = await site.detail(cleo);
    await step(ana, 'reset', first.id);
    const second = await site.clean();
    await step(ana, 'reset', second.id);

    const newId = randomUUID();
    const photo = { id: randomUUID(), ownerType: 'turnover', ownerId: newId };
    const report = { propertyId: site.id, turnoverId: newId, kind: 'damage', description: 'Torn screen' };
    const results = await sendBatch(cleo, [
      ...wholeCleaning(saved, { newId }),
      operation('POST /turnovers/:id/notes', { id: newId }, { text: 'Low on soap' }),
      operation('POST /media/expected', undefined, photo),
      operation('POST /issues', undefined, report),
    ]);
    await upload(cleo, photo);

    expect(outcomes(results)).toEqual([200, 200, 200, 200, 'already_submitted', 201, 201, 201]);
    expect(results.at(-1).body.turnoverId).toBe(second.id);
    expect(await site.turnover(newId)).toMatchObject({
      id: second.id,
      notes: 'Low on soap',
      media: [{ status: 'ready' }],
    });
    expect(await site.current()).toMatchObject({ status: 'needs_cleaning', ticks: [], media: [] });
  });

  test('carries on with the known turnover when its submit was refused', async () => {
    const site = await crew.site();
    const saved = await site.detail(crew.cleo);
    const [start, , , , submit] = wholeCleaning(saved);
    await sendBatch(crew.cleo, [start, submit, ...wholeCleaning(saved, { newId: randomUUID() })]);
    expect(await site.history()).toMatchObject([{ id: saved.turnover.id, status: 'ready' }]);
  });

  test("cannot take another turnover's id", async () => {
    const [site, other] = [await crew.site({ members: [] }), await crew.site({ members: [] })];
    const { id } = await site.clean();
    const { body } = await step(crew.ana, 'next', id, { id: (await other.current()).id });
    expect(body.error.code).toBe('id_taken');
  });
});

describe("a guest's checkout", () => {
  test.each([-DAY, 0, DAY])('leaves an earlier cleaning for the host to confirm (clock off by %i ms)', async (off) => {
    const { ana, cleo } = crew;
    const site = await crew.site();
    const at = new Date(Date.now() + off).toISOString();
    const backlog = wholeCleaning(await site.detail(cleo)).map((one) => ({ ...one, body: { ...one.body, at } }));
    await site.checkOut();

    expect(outcomes(await sendBatch(cleo, backlog))).toEqual([200, 200, 200, 200, 200]);
    const kept = await site.current();
    expect([await site.status(), phaseOf(kept), kept.checkedItemIds.length]).toEqual([
      'needs_cleaning',
      'unconfirmed',
      3,
    ]);
    expect((await heardBy(ana, site)).find(({ kind }) => kind === 'turnover_submitted').text).toMatch(/Confirm/);
    expect((await step(cleo, 'confirm', kept.id)).status).toBe(403);
    expect((await step(ana, 'confirm', kept.id)).body).toMatchObject({ status: 'ready', confirmedByName: 'Ana' });
  });

  test('puts in doubt a new cleaning that joins the turnover it opened, and a second one ends the question', async () => {
    const site = await crew.site();
    await site.clean();
    const backlog = wholeCleaning(await site.detail(crew.cleo), { newId: randomUUID() });
    await site.checkOut();
    await sendBatch(crew.cleo, backlog);
    const joined = await site.current();
    expect([joined.openedBy, phaseOf(joined)]).toEqual(['checkout', 'unconfirmed']);

    await site.checkOut();
    expect((await step(crew.ana, 'confirm', joined.id)).status).toBe(409);
    expect(phaseOf(await site.current())).toBe('waiting');
  });

  test.each([
    ['ready', 'work goes on after it', 3],
    ['unconfirmed', 'only the submit comes after it', 4],
  ])('during a cleaning leaves it running, and it ends %s when %s', async (phase, _when, doneBefore) => {
    const site = await crew.site();
    await sendBatch(crew.cleo, wholeCleaning(await site.detail()).slice(0, doneBefore));
    await site.checkOut();
    expect(await site.status()).toBe('in_progress');
    await sendBatch(crew.cleo, wholeCleaning(await site.detail()).slice(doneBefore));
    expect(phaseOf(await site.current())).toBe(phase);
  });

  test('does not let an earlier cleaning close the one that someone began after it', async () => {
    const site = await crew.site();
    const earlier = wholeCleaning(await site.detail());
    await site.checkOut();
    await sendBatch(crew.ben, wholeCleaning(await site.detail()).slice(0, 2));
    expect(outcomes(await sendBatch(crew.cleo, earlier)).at(-1)).toBe('cleaning_again');
    expect(await site.status()).toBe('in_progress');
  });

  test('puts no plain call in doubt', async () => {
    const site = await crew.site({ items: [] });
    const { id } = (await step(crew.cleo, 'start', (await site.current()).id)).body;
    await site.checkOut();
    expect((await step(crew.cleo, 'submit', id)).body.status).toBe('ready');
  });
});

test("a phone's times are corrected by its clock's error, and never lie in the future", async () => {
  const site = await crew.site();
  const { id } = await site.current();
  const onPhone = (minutesAgo) => new Date(Date.now() + DAY - minutesAgo * 60_000).toISOString();
  const note = (text, at) => operation('POST /turnovers/:id/notes', { id }, { text, at });
  await sendBatch(crew.cleo, [note('First', onPhone(90)), note('Second', onPhone(-5))], { sentAt: onPhone(0) });
  const ages = (await site.current()).noteEntries.map((one) => Date.parse(one.receivedAt) - Date.parse(one.createdAt));
  expect(ages.map((age) => Math.round(age / 60_000))).toEqual([90, 0]);
});
