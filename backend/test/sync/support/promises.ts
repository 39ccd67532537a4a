import { deepStrictEqual, ok, strictEqual } from 'node:assert';
import { allows } from '@guestbook/domain/turnoverRules';
import { isPhoto, photoPath } from '@/lib/offline/queue/entry';

const count = (list, matches) => list.filter(matches).length;
const textsOf = (list) => list.map(({ text }) => text);
const ofKind = (list, kind) => list.filter((one) => one.kind === kind);
const lastTicks = (deeds) =>
  new Map(ofKind(deeds, 'tick').flatMap((deed) => (deed.shared ? [] : [[deed.itemId, deed.checked]])));

/** At every moment, a person's screen shows their own work, once. */
export function checkScreen({ phone, deeds, everRemoved }, property) {
  const shown = phone.sees(property);
  if (!shown || everRemoved.has(property)) return;
  const { turnover, issues } = shown;
  const here = deeds.filter((deed) => deed.property === property);
  for (const { text } of ofKind(here, 'report')) {
    strictEqual(
      count(issues, ({ description }) => description === text),
      1,
      `Report "${text}" flickered`,
    );
  }
  const mine = here.filter(({ turnoverId }) => turnoverId === turnover.id);
  for (const { text } of ofKind(mine, 'note')) {
    strictEqual(
      count(turnover.noteEntries, (note) => note.text === text),
      1,
      `Note "${text}" flickered`,
    );
  }
  const photos = count(turnover.media, ({ senderName }) => senderName === phone.client.user.displayName);
  ok(photos >= ofKind(mine, 'photo').length, 'A photo flickered');
  // A late tick is rightly taken off the screen, as is one that a later tick under the turnover's other id undid.
  const late = phone.entries().some(({ state }) => state === 'conflict');
  if (late || !allows(turnover, 'change') || here.some(({ kind }) => kind === 'next')) return;
  for (const [itemId, checked] of lastTicks(mine)) {
    strictEqual(turnover.checkedItemIds.includes(itemId), checked, `${itemId} flickered`);
  }
}

/** Someone whose access never changed has all of their work on the server, in order, with the turnover it was for. */
function checkAllArrived({ client: { user } }, deeds, { turnovers, issues }) {
  for (const turnover of turnovers) {
    const mine = deeds.filter(({ realId }) => realId === turnover.id);
    const notes = turnover.noteEntries.filter(({ authorId }) => authorId === user.id);
    const written = mine.filter(({ kind }) => kind === 'note' || kind === 'submit');
    deepStrictEqual(textsOf(ofKind(notes, 'note')), textsOf(ofKind(mine, 'note')), 'Notes lost, doubled or reordered');
    deepStrictEqual(textsOf(notes).sort(), textsOf(written).sort(), "A submit's note was lost or doubled");

    const photos = turnover.media.filter(({ senderName }) => senderName === user.displayName);
    deepStrictEqual(
      photos.map(({ status }) => status),
      ofKind(mine, 'photo').map(() => 'ready'),
      'Photos differ',
    );

    for (const [itemId, checked] of lastTicks(mine)) {
      const late = turnover.ticks.find((tick) => tick.itemId === itemId && tick.late);
      strictEqual(late?.checked ?? turnover.checkedItemIds.includes(itemId), checked, `${itemId} ended wrong`);
    }
  }
  const reported = issues.filter(({ reporterId }) => reporterId === user.id);
  deepStrictEqual(
    reported
      .map(({ description, turnoverId, media }) => [description, turnoverId, media.map(({ status }) => status)])
      .sort(),
    ofKind(deeds, 'report')
      .map(({ text, realId, photos }) => [text, realId, Array(photos).fill('ready')])
      .sort(),
    'Reports differ',
  );
}

/** Someone who was removed has each piece of work on the server, or on their phone with its reason. */
function checkNoneLost({ client: { user }, phone }, deeds, { turnovers, issues }, refused) {
  const words = [
    ...textsOf(turnovers.flatMap(({ noteEntries }) => noteEntries)),
    ...issues.map((one) => one.description),
  ];
  for (const { text } of deeds.filter((deed) => deed.text)) {
    const copies = count(words, (one) => one === text);
    ok(copies === 1 || (copies === 0 && textsOf(refused).includes(text)), `"${text}" is on the server ${copies} times`);
  }
  ok(
    refused.every(({ reason }) => reason),
    'Refused work has no reason',
  );
  const kept = refused.filter(isPhoto).map(({ id }) => id);
  ok(
    kept.every((id) => phone.disk.files.has(photoPath(user.id, id))),
    "A refused photo's file is gone",
  );
  const arrived = [...turnovers, ...issues]
    .flatMap(({ media }) => media)
    .filter(({ senderName, status }) => senderName === user.displayName && status === 'ready');
  const taken = deeds.reduce((sum, { kind, photos = 0 }) => sum + (kind === 'photo' ? 1 : photos), 0);
  strictEqual(new Set([...kept, ...arrived.map(({ id }) => id)]).size, taken, 'Photos lost or doubled');
}

const essentials = ({ id, status, submittedAt, checkedItemIds, noteEntries, media }) => ({
  id,
  status,
  submittedAt,
  checkedItemIds,
  noteEntries,
  media: media.map((photo) => [photo.id, photo.status]),
});

async function checkProperty({ server, crew: { host }, people, checkouts }, property) {
  const params = { id: property.id };
  const turnovers = (await host.call('GET /properties/:id/turnovers', { params, query: { limit: 50 } })).items;
  const issues = (await host.call('GET /issues', { query: { propertyId: property.id } })).items;
  const realIds = new Map(turnovers.map(({ id }) => [id, id]));
  const submits = [];

  for (const person of people) {
    const deeds = person.deeds.filter((deed) => deed.property === property);
    for (const deed of deeds) {
      const id = deed.turnoverId;
      if (!realIds.has(id)) realIds.set(id, (await host.send('GET /turnovers/:id', { params: { id } })).body.id);
      deed.realId = realIds.get(id);
      if (deed.kind === 'submit') submits.push({ ...deed, name: person.client.user.displayName });
    }
    const left = person.phone.entries().filter(({ lane, state }) => lane === property.id && state !== 'conflict');
    const refused = person.everRemoved.has(property) ? left.filter(({ state }) => state === 'refused') : [];
    deepStrictEqual(left, refused, 'Work is stuck, or was refused with no cause');
    if (person.everRemoved.has(property)) checkNoneLost(person, deeds, { turnovers, issues }, refused);
    else checkAllArrived(person, deeds, { turnovers, issues });

    const shown = person.phone.sees(property);
    if (!person.assigned.has(property)) {
      ok(!shown && person.phone.disk.under('workspace').every((path) => !path.includes(property.id)), 'Copy was kept');
    } else if (!refused.some(isPhoto)) {
      deepStrictEqual(essentials(shown.turnover), essentials(turnovers[0]), 'Phone and server disagree');
      deepStrictEqual(shown.issues.map(({ id }) => id).sort(), issues.map(({ id }) => id).sort(), 'Issues disagree');
    }
  }

  const submitted = turnovers.filter(({ submittedAt }) => submittedAt);
  const lastCheckout = checkouts.findLast((checkout) => checkout.property === property)?.index ?? -1;
  for (const { id, submittedByName, status, replacedAt } of submitted) {
    const meant = submits.filter(({ realId, name }) => realId === id && name === submittedByName);
    ok(meant.length > 0, 'A submit closed a turnover that it was not made for');
    const sinceCheckout = meant.some(({ index }) => index > lastCheckout);
    ok(status !== 'ready' || replacedAt || sinceCheckout, 'A cleaning from before the checkout left it Ready');
  }

  const told = await server.db
    .selectFrom('notifications')
    .select('kind')
    .where('userId', '=', host.user.id)
    .where('propertyId', '=', property.id)
    .execute();
  strictEqual(ofKind(told, 'turnover_submitted').length, submitted.length, 'Submits and their notifications differ');
  strictEqual(ofKind(told, 'issue_created').length, issues.length, 'Issues and their notifications differ');
}

/** Once the network is back: nothing lost, doubled or out of order, and every side agrees. */
export async function checkOutcome(world) {
  for (const { phone } of world.people) {
    ok(!phone.entries().some(({ state }) => state === 'waiting' || state === 'uploading'), 'Work needed a tap');
    await phone.reconnect();
  }
  // A phone that learned of regained access has only now sent what was refused.
  for (const { phone } of world.people) await phone.reconnect();
  for (const property of world.properties) await checkProperty(world, property);
}
