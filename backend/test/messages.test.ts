import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { addGuest, addMember, addProperty, signUp } from './support/client';
import { jpeg } from './support/pictures';
import { serverForSuite } from './support/suite';

const server = serverForSuite();

async function stay() {
  const host = await signUp(server.url);
  const property = await addProperty(host);
  const guest = await addGuest(server.url, property);
  return { host, property, guest, stayId: guest.stayId, params: { id: property.id } };
}

const write = (client, text, more) => client.call('POST /messages', { body: { text, category: 'question', ...more } });
const unread = async (client) => (await client.call('GET /messages/unread')).unread;
const attach = async (client, ownerType, ownerId) =>
  client.send('POST /media', { body: { ownerType, ownerId }, file: await jpeg() });
const open = async (client, { id }) => (await client.send('GET /media/:id/file', { params: { id } })).status;
const kinds = async (client) => (await client.call('GET /notifications')).items.map(({ kind }) => kind).sort();

describe('messages', () => {
  test('each side counts what it has not read, up to the last message that it saw', async () => {
    const { host, guest, stayId, params } = await stay();
    await Promise.all(['One', 'Two', 'Three'].map((text) => write(guest, text)));
    await write(host, 'On my way', { stayId });
    expect([await unread(host), await unread(guest)]).toEqual([3, 1]);

    await Promise.all([1, 2].map(() => host.call('POST /messages/read', { body: { stayId, upTo: 2 } })));
    expect((await host.call('GET /properties/:id', { params })).unreadMessages).toBe(1);
    expect((await host.call('GET /workspace')).items).toMatchObject([{ unreadMessages: 1 }]);
    expect((await host.call('GET /inbox')).items).toMatchObject([
      { stayId, unread: 1, last: { text: 'On my way', senderRole: 'host' } },
    ]);
    await guest.call('POST /messages/read', { body: {} });
    const { items } = await guest.call('GET /messages');
    expect(items.map(({ readAt }) => readAt !== null)).toEqual([true, true, false, true]);
    expect([items[3].senderName, await unread(guest)]).toEqual(['Ana Host', 0]);
  });

  test('threads and the inbox page without gaps or repeats', async () => {
    const { host, property, guest, stayId } = await stay();
    const others = [await addGuest(server.url, property), await addGuest(server.url, property)];
    for (const other of others) await write(other, 'Hello');
    for (const text of ['1', '2', '3']) await write(guest, text);

    const latest = await guest.call('GET /messages', { query: { limit: 2 } });
    const earlier = await guest.call('GET /messages', { query: { limit: 2, cursor: latest.next } });
    expect([...earlier.items, ...latest.items].map(({ text }) => text)).toEqual(['1', '2', '3']);
    expect(earlier.next).toBeUndefined();
    const first = await host.call('GET /inbox', { query: { limit: 2 } });
    const second = await host.call('GET /inbox', { query: { limit: 2, cursor: first.next } });
    expect([...first.items, ...second.items].map((thread) => thread.stayId)).toEqual([
      stayId,
      others[1].stayId,
      others[0].stayId,
    ]);
  });

  test("one stay never reaches another's thread or photos", async () => {
    const { property, guest, stayId } = await stay();
    const message = await write(guest, 'The tap drips', { category: 'maintenance' });
    const photo = (await attach(guest, 'message', message.id)).body;
    const other = await addGuest(server.url, property);
    expect((await other.call('GET /messages')).items).toEqual([]);
    expect((await other.send('GET /messages', { query: { stayId } })).status).toBe(404);
    expect((await other.send('POST /messages', { body: { stayId, text: 'Hi' } })).status).toBe(404);
    expect([await open(other, photo), (await attach(other, 'message', message.id)).status]).toEqual([404, 404]);
  });

  test('a thread says when its guest is locked out by a new code, until they enter it', async () => {
    const { host, guest, stayId, params } = await stay();
    const lockedOut = async () => (await host.call('GET /messages', { query: { stayId } })).stay.lockedOut;
    expect(await lockedOut()).toBe(false);
    const replaced = await host.call('POST /properties/:id/code', { params });
    expect(await lockedOut()).toBe(true);
    await addGuest(server.url, replaced, { deviceId: guest.deviceId });
    expect(await lockedOut()).toBe(false);
  });

  test('a maintenance message opens one issue, whose photo a cleaner sees without the thread', async () => {
    const { host, property, guest, stayId } = await stay();
    const cleaner = await addMember(host, { propertyIds: [property.id] });
    const request = { key: randomUUID(), body: { text: 'The tap drips', category: 'maintenance' } };
    const [message] = await Promise.all([guest.call('POST /messages', request), guest.call('POST /messages', request)]);
    const photo = (await attach(guest, 'message', message.id)).body;
    const personal = (await attach(guest, 'message', (await write(guest, 'Is this the key box?')).id)).body;
    await write(host, 'A plumber is coming', { stayId, category: 'maintenance' });

    expect((await cleaner.call('GET /issues')).items).toMatchObject([
      { id: message.issueId, source: 'guest', status: 'open', description: 'The tap drips', media: [{ id: photo.id }] },
    ]);
    expect([await open(cleaner, photo), await open(cleaner, personal)]).toEqual([200, 403]);
    expect([(await cleaner.call('GET /inbox')).items, await unread(cleaner)]).toEqual([[], 0]);
    expect(await kinds(host)).toEqual(expect.arrayContaining(['issue_created', 'message']));
    expect((await attach(host, 'message', message.id)).status).toBe(403);
  });

  test('a member who may view messages answers as the team', async () => {
    const { host, property, guest, stayId } = await stay();
    const manager = await addMember(host, { propertyIds: [property.id], canViewMessages: true }, 'Max');
    await write(guest, 'Where are the towels?');
    expect(await unread(manager)).toBe(1);
    expect(await write(manager, 'In the hall', { stayId })).toMatchObject({ senderRole: 'team', senderName: 'Max' });
    expect((await manager.send('POST /messages', { body: { text: 'To whom?' } })).status).toBe(400);
  });
});

describe('checkout', () => {
  const tasks = [
    { id: 'bins', text: 'Take out the bins' },
    { id: 'keys', text: 'Return the keys' },
  ];
  const setTasks = (host, { id }, items) =>
    host.call('PUT /properties/:id/checklists/:kind', { params: { id, kind: 'checkout' }, body: { items } });
  const issue = { kind: 'damage', description: 'We broke a plate' };

  test('it sends a ready property back to cleaning, opens the issue with its photo and tells the host', async () => {
    const { host, property, guest, params } = await stay();
    await setTasks(host, property, tasks);
    const turnover = { id: (await host.call('GET /properties/:id/turnover', { params })).id };
    await host.call('POST /turnovers/:id/start', { params: turnover });
    await host.call('POST /turnovers/:id/submit', { params: turnover, body: { incomplete: true, note: 'Done' } });

    const body = { checkedItemIds: ['keys', 'keys', 'removed since'], notes: 'Lovely stay', issue };
    const { id, issueId } = await guest.call('POST /guest/checkout', { body });
    const photo = (await attach(guest, 'checkout', id)).body;
    await setTasks(host, property, []);

    expect((await host.call('GET /properties/:id', { params })).turnoverStatus).toBe('needs_cleaning');
    expect(await host.call('GET /issues/:id', { params: { id: issueId } })).toMatchObject({
      ...issue,
      status: 'open',
      media: [{ id: photo.id }],
    });
    expect(await host.call('GET /checkouts/:id', { params: { id } })).toMatchObject({
      items: tasks,
      checkedItemIds: ['keys'],
      notes: 'Lovely stay',
      media: [{ id: photo.id }],
    });
    expect((await host.call('GET /checkouts')).items).toMatchObject([{ id, checkedCount: 1, taskCount: 2 }]);
    expect(await kinds(host)).toEqual(['checkout_submitted', 'issue_created']);
  });

  test('it happens once a stay, and a later door code stays unknown to that stay', async () => {
    const { host, guest, params } = await stay();
    await host.call('PATCH /properties/:id/arrival', { params, body: { doorAccess: '0042#' } });
    const answers = await Promise.all([1, 2, 3].map(() => guest.send('POST /guest/checkout', { body: { issue } })));
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
    expect((await host.call('GET /issues')).items).toHaveLength(1);

    await host.call('PATCH /properties/:id/arrival', { params, body: { doorAccess: '7777' } });
    expect(await guest.call('GET /guest/sync')).toMatchObject({
      checkedOutAt: expect.any(String),
      arrival: { doorAccess: '0042#' },
    });
  });
});

test('a guest who deletes their stay leaves only issues and checkout evidence, unlinked', async () => {
  const { host, guest, stayId } = await stay();
  const photoOf = async (client, type, { id }) => (await attach(client, type, id)).body;
  const reply = await host.call('POST /messages', {
    key: randomUUID(),
    body: { stayId, text: 'Here is the fuse box' },
  });
  const checkout = await guest.call('POST /guest/checkout', {
    body: { issue: { kind: 'damage', description: 'A plate' } },
  });
  const photos = [
    await photoOf(guest, 'message', await write(guest, 'Us at the lake')),
    await photoOf(host, 'message', reply),
    await photoOf(guest, 'message', await write(guest, 'The tap drips', { category: 'maintenance' })),
    await photoOf(guest, 'checkout', checkout),
  ];
  await guest.call('DELETE /guest/stay');

  expect(await Promise.all(photos.map((photo) => open(host, photo)))).toEqual([404, 404, 200, 200]);
  expect([(await host.call('GET /inbox')).items, await unread(host)]).toEqual([[], 0]);
  expect((await host.call('GET /issues')).items.map(({ media }) => media.length)).toEqual([1, 1]);
  expect(await host.call('GET /checkouts/:id', { params: checkout })).toMatchObject({
    stayId: null,
    media: [{ id: photos[3].id }],
  });
  const left = [];
  for (const { name } of await server.db.introspection.getTables()) {
    const rows = JSON.stringify(await server.db.selectFrom(name).selectAll().execute());
    if (rows.includes(stayId) || rows.includes('Us at the lake')) left.push(name);
  }
  expect(left).toEqual([]);
});
