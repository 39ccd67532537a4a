import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { allows, phaseOf } from '@guestbook/domain/turnoverRules';
import { guestCheckedOut } from '../../src/services/turnovers/opening';
import { inWrite, nobody } from '../../src/services/context';
import { cleanersForSuite } from '../support/cleaners';
import { operation, sendBatch, step, wholeCleaning } from '../support/turnovers';

const crew = cleanersForSuite();
const items = [{ id: 'bed', text: 'Make the bed' }];
const settings = { seed: 20_260_303, numRuns: Number(process.env.RUNS ?? 25) };
const checkOut = (site) => inWrite(crew.server.env, nobody, (ctx) => guestCheckedOut(ctx, site.id));

/** The spec's table: a status, then where each plain call leads. Any other call is refused. */
const moves = {
  needs_cleaning: { start: 'in_progress', checkout: 'needs_cleaning' },
  in_progress: { 'undo-start': 'needs_cleaning', submit: 'ready', reset: 'needs_cleaning', checkout: 'in_progress' },
  ready: { reset: 'needs_cleaning', checkout: 'needs_cleaning', next: 'in_progress' },
};

test('any sequence of plain calls follows the table of statuses', async () => {
  const call = fc.constantFrom(
    'start',
    'start',
    'undo-start',
    'submit',
    'submit',
    'reset',
    'next',
    'checkout',
    'confirm',
  );
  const followsTable = fc.asyncProperty(fc.array(call, { minLength: 8, maxLength: 12 }), async (calls) => {
    const site = await crew.site({ items: [], members: [] });
    let current = await site.current();
    for (const name of calls) {
      const expected = moves[current.status][name];
      if (name === 'checkout') await checkOut(site);
      else expect((await step(crew.ana, name, current.id)).status).toBe(expected ? 200 : 409);
      const after = await site.current();
      expect(after.status).toBe(expected ?? current.status);
      expect(after.id !== current.id).toBe(!!expected && (name === 'reset' || current.status === 'ready'));
      current = after;
    }
  });
  await fc.assert(followsTable, { ...settings, numRuns: Math.ceil(settings.numRuns / 2) });
});

const event = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      phone: fc.constantFrom(0, 1),
      does: fc.constantFrom('clean', 'clean', 'send', 'send', 'sendSome'),
    }),
  },
  { weight: 1, arbitrary: fc.record({ does: fc.constantFrom('checkout', 'checkout', 'reset') }) },
);

test('however two offline phones, checkouts and resets interleave, Ready is never false and no note is lost', async () => {
  const staysTrue = fc.asyncProperty(fc.array(event, { minLength: 8, maxLength: 16 }), async (events) => {
    const site = await crew.site({ items });
    const saved = await site.detail();
    const phones = [crew.cleo, crew.ben].map((client) => ({ client, saved, queue: [], cleaned: false }));
    const written = [];
    /** The notes of the cleanings that really happened after the last checkout. */
    let fresh = new Set();
    const sealed = new Map();

    async function send(phone, count) {
      await sendBatch(phone.client, phone.queue.splice(0, count));
      if (phone.queue.length === 0) Object.assign(phone, { saved: await site.detail(), cleaned: false });
    }

    for (const { phone: index, does } of [...events, { phone: 0, does: 'send' }, { phone: 1, does: 'send' }]) {
      const phone = phones[index];
      if (does === 'checkout') {
        await checkOut(site);
        fresh = new Set();
      }
      if (does === 'reset') await step(crew.ana, 'reset', (await site.current()).id);
      if (does.startsWith('send')) await send(phone, does === 'send' ? Infinity : 2);
      if (does === 'clean' && !phone.cleaned) {
        const note = `Cleaning ${written.length}`;
        const newId = allows(phone.saved.turnover, 'change') ? undefined : randomUUID();
        const aside = operation(
          'POST /turnovers/:id/notes',
          { id: newId ?? phone.saved.turnover.id },
          { text: `${note}, aside` },
        );
        phone.queue.push(...wholeCleaning(phone.saved, { newId, note }), aside);
        phone.cleaned = true;
        written.push(note, aside.body.text);
        fresh.add(note);
      }

      const history = await site.history();
      expect(history.map(({ replacedAt }) => replacedAt === null)).toEqual(history.map((_, place) => place === 0));
      if (phaseOf(history[0]) === 'ready') {
        expect(fresh).toContain(history[0].noteEntries.findLast(({ kind, late }) => kind === 'submit' && !late).text);
      }
      for (const { id, submittedAt, submittedByName, checkedItemIds } of history.filter(
        (one) => !allows(one, 'change'),
      )) {
        const record = { submittedAt, submittedByName, checkedItemIds };
        expect(record).toEqual(sealed.get(id) ?? record);
        sealed.set(id, record);
      }
    }
    const kept = (await site.history()).flatMap(({ noteEntries }) => noteEntries.map(({ text }) => text));
    expect(kept.sort()).toEqual(written.sort());
  });
  await fc.assert(staysTrue, settings);
});
