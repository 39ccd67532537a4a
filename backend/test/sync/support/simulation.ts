import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { allows } from '@guestbook/domain/turnoverRules';
import { inWrite } from '../../../src/services/context';
import { guestCheckedOut } from '../../../src/services/turnovers/opening';
import { picked } from './jobSite';
import { faults } from './network';
import { Phone } from './phone';
import { checkOutcome, checkScreen } from './promises';

const HOUR = 3_600_000;

/** Each cleaner has two items of their own, whose last state is certain, and they share the fifth. */
const ITEMS = 5;
const itemOf = (who, choice) => `item-${choice === 2 ? 4 : who * 2 + choice}`;

const who = fc.nat(1);
const where = fc.constantFrom(0, 0, 0, 1);
const of = (weight, kind, fields) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), who, where, hurried: fc.boolean(), ...fields }),
});

export const stories = fc.array(
  fc.oneof(
    of(8, 'tick', { item: fc.nat(2) }),
    of(4, 'note'),
    of(2, 'photo'),
    of(2, 'report', { photos: fc.nat(1) }),
    of(4, 'advance'),
    of(1, 'undo'),
    of(3, 'offline'),
    of(2, 'reconnect'),
    of(5, 'faults', {
      names: fc.array(fc.constantFrom('replyLost', 'none', ...Object.keys(faults)), { minLength: 1, maxLength: 4 }),
    }),
    of(3, 'die', { after: fc.nat(30) }),
    of(1, 'wait'),
    of(1, 'clock', { days: fc.constantFrom(-1, 1) }),
    of(2, 'reset'),
    of(1, 'checkout'),
    of(1, 'toggleAccess'),
  ),
  { minLength: 8, maxLength: 28, size: 'max' },
);

/** What a cleaner would do at this step with what their screen shows: `[deed, action]`, or nothing. */
function fieldWork(step, { turnover }, actions, text) {
  const running = allows(turnover, 'submit');
  switch (step.kind) {
    case 'tick': {
      if (!running) return fieldWork({ kind: 'advance' }, { turnover }, actions, text);
      const itemId = itemOf(step.who, step.item);
      const checked = !turnover.checkedItemIds.includes(itemId);
      return [{ kind: 'tick', itemId, checked, shared: step.item === 2 }, () => actions.tick(itemId, checked)];
    }
    case 'note':
      return [{ kind: 'note', text }, () => actions.addNote(text)];
    case 'photo':
      return [{ kind: 'photo' }, () => actions.addPhotos(turnover.id, picked())];
    case 'report': {
      const report = { kind: 'damage', description: text, turnoverId: turnover.id };
      return [{ kind: 'report', text, photos: step.photos }, () => actions.reportIssue(report, picked(step.photos))];
    }
    case 'undo':
      return running ? [{ kind: 'undo' }, actions.undoStart] : undefined;
    case 'advance':
      if (running) return [{ kind: 'submit', text }, () => actions.submit({ incomplete: true, note: text })];
      return allows(turnover, 'start') ? [{ kind: 'start' }, actions.start] : [{ kind: 'next' }, actions.startNext];
  }
}

/** Plays one story against the server, lets the network recover, and throws if any promise was broken. */
export async function play(server, crew, story, { honourKeys = true } = {}) {
  const properties = await crew.newProperties(['Lake Cabin', 'Beach House'], ITEMS);
  const people = crew.cleaners.map((client) => ({
    client,
    phone: new Phone(client),
    deeds: [],
    assigned: new Set(properties),
    /** Properties at which some of their work may rightly have been refused. */
    everRemoved: new Set(),
    acting: false,
  }));
  const checkouts = [];
  const broken = [];

  for (const person of people) {
    person.phone.onChange = () => {
      try {
        if (!person.acting) for (const property of properties) checkScreen(person, property);
      } catch (error) {
        broken.push(error);
      }
    };
    if (honourKeys) continue;
    person.phone.intercept = (request, pass) => {
      for (const operation of request.body?.operations ?? []) operation.key = randomUUID();
      if (request.headers.get('Idempotency-Key')) request.headers.set('Idempotency-Key', randomUUID());
      return pass();
    };
  }

  async function work(person, property, step, index) {
    const { phone } = person;
    const shown = phone.sees(property);
    const [deed, action] = (shown && fieldWork(step, shown, phone.at(property), `Words ${index}`)) ?? [];
    if (!deed) return;
    const before = new Set(phone.disk.keys.keys());
    person.acting = true;
    const finished = await phone.unlessKilled(action().then(() => true));
    person.acting = false;
    // If the app died meanwhile, the deed counts only if it reached the disk.
    const stored = [...phone.disk.keys].some(([key, text]) => !before.has(key) && !text.includes('"ignore"'));
    if (finished || stored) person.deeds.push({ ...deed, property, turnoverId: shown.turnover.id, index });
    if (phone.run.alive) phone.onChange();
  }

  const events = {
    offline: ({ phone }) => (phone.offline = true),
    reconnect: ({ phone }) => phone.reconnect(),
    faults: ({ phone }, _, { names }) => phone.upcoming.push(...names),
    die: ({ phone }, _, { after }) => (after === 0 ? phone.kill() : (phone.diesIn = after)),
    wait: ({ phone }) => phone.wait(5000),
    clock: ({ phone }, _, { days }) => (phone.clock.errorMs = days * 24 * HOUR),
    async reset(_, property) {
      const { id } = await crew.turnoverAt(property);
      await crew.host.send('POST /turnovers/:id/reset', { params: { id }, body: {} });
    },
    async checkout(_, property, __, index) {
      await inWrite(server.env, { kind: 'nobody' }, (ctx) => guestCheckedOut(ctx, property.id));
      checkouts.push({ property, index });
    },
    async toggleAccess({ client, assigned, everRemoved }, property) {
      everRemoved.add(property);
      if (!assigned.delete(property)) assigned.add(property);
      await crew.assign(client, [...assigned]);
    },
  };

  try {
    await Promise.all(people.map(({ phone }) => phone.open()));
    for (const [index, step] of story.entries()) {
      const person = people[step.who];
      while (!person.phone.run.alive) await person.phone.open();
      await (events[step.kind] ?? work)(person, properties[step.where], step, index);
      // A hurried step leaves requests in flight while the next one happens.
      if (!step.hurried) await person.phone.idle();
    }

    for (const { phone } of people) {
      await phone.idle();
      Object.assign(phone, { offline: false, upcoming: [], diesIn: Infinity });
      if (!phone.run.alive) await phone.open();
      await phone.wait(HOUR);
    }
    await checkOutcome({ server, crew, properties, people, checkouts });
    if (broken.length > 0) throw broken[0];
  } finally {
    for (const { phone } of people) phone.kill();
    for (const { id } of properties) await crew.host.call('DELETE /properties/:id', { params: { id } });
  }
}
