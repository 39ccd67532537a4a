import fc from 'fast-check';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { BEAT_MS, catchUp, closeCodes } from '@guestbook/domain/liveSocket';
import { ownerAccess, permissionsFrom } from '@guestbook/domain/permissions';
import { channelsFor, channelsOf, hears } from '../../src/services/live/audience';
import { addGuest, addMember, addProperty, signUp } from '../support/client';
import { startTestServer } from '../support/server';
import { dial, drained, listen } from '../support/socket';
import { serverForSuite } from '../support/suite';

const server = serverForSuite();
let host;
beforeAll(async () => void (host = await signUp(server.url)));

const topics = ({ events }) => [...new Set(events.map(({ topic }) => topic))].sort();
const hearsOf = (line, topic) => expect.poll(() => topics(line)).toContain(topic);
const write = (guest) => guest.call('POST /messages', { body: { text: 'Hello', category: 'question' } });
const rename = ({ id }) => host.call('PATCH /properties/:id', { params: { id }, body: { name: 'Renamed' } });

test('each socket hears what its holder may see, and nothing else', async () => {
  const [cabin, loft] = [await addProperty(host), await addProperty(host)];
  const clients = {
    host,
    stranger: await signUp(server.url),
    cleaner: await addMember(host, { propertyIds: [cabin.id] }),
    manager: await addMember(host, { propertyIds: [cabin.id], canViewMessages: true }),
    writer: await addGuest(server.url, cabin),
    neighbor: await addGuest(server.url, cabin),
    elsewhere: await addGuest(server.url, loft),
  };
  const lines = await Promise.all(Object.values(clients).map((client) => listen(client)));
  const heard = () => Object.fromEntries(Object.keys(clients).map((name, index) => [name, topics(lines[index])]));

  await write(clients.writer);
  await host.call('POST /issues', { body: { propertyId: cabin.id, kind: 'damage', description: 'Cracked tile' } });
  await drained(...lines);
  expect(heard()).toEqual({
    host: ['issue', 'message', 'notification', 'turnover'],
    stranger: [],
    cleaner: ['issue', 'turnover'],
    manager: ['issue', 'message', 'notification', 'turnover'],
    writer: ['message'],
    neighbor: [],
    elsewhere: [],
  });

  await rename(cabin);
  await hearsOf(lines[5], 'property');
  await drained(...lines);
  expect(heard()).toMatchObject({ stranger: [], neighbor: ['property'], elsewhere: [] });
});

test('a changed permission, a removal and a sign-out each hold on an open socket', async () => {
  const cabin = await addProperty(host);
  const cleo = await addMember(host, { propertyIds: [cabin.id] });
  const [guest, line] = [await addGuest(server.url, cabin), await listen(cleo)];
  const params = { id: cleo.member.id };
  async function topicsAfter(change) {
    line.events.length = 0;
    await change;
    await hearsOf(line, 'access');
    await write(guest);
    await rename(cabin);
    await drained(line);
    return topics(line).filter((topic) => topic === 'message' || topic === 'property');
  }
  const allowMessages = (canViewMessages) => host.call('PATCH /team/:id', { params, body: { canViewMessages } });

  expect(await topicsAfter(allowMessages(true))).toEqual(['message', 'property']);
  expect(await topicsAfter(allowMessages(false))).toEqual(['property']);
  expect(await topicsAfter(host.call('DELETE /team/:id', { params }))).toEqual([]);
  await cleo.call('POST /auth/logout');
  expect(await line.closed).toBe(closeCodes.accessEnded);
});

test.each(['POST /properties/:id/code', 'DELETE /properties/:id'])("%s closes its guests' sockets", async (route) => {
  const cabin = await addProperty(host);
  const line = await listen(await addGuest(server.url, cabin));
  await host.call(route, { params: { id: cabin.id } });
  expect([await line.closed, line.events]).toEqual([closeCodes.accessEnded, []]);
});

test('after the bus has missed events, every socket is checked again and catches up', async () => {
  const gone = await signUp(server.url);
  const lines = [await listen(host), await listen(await addGuest(server.url, await addProperty(gone)))];
  const ended = await listen(gone);
  await server.env.store.write((db) => db.deleteFrom('sessions').where('userId', '=', gone.user.id).execute());
  server.env.bus.publish(catchUp);
  expect(await ended.closed).toBe(closeCodes.accessEnded);
  for (const line of lines) await hearsOf(line, 'access');
});

test('what changed between loading a screen and connecting is repeated', async () => {
  const cabin = await addProperty(host);
  const loadedAt = performance.now();
  await rename(cabin);
  const [prompt, ancient] = [
    await listen(host, { loadedMsAgo: performance.now() - loadedAt + 1000 }),
    await listen(host, { loadedMsAgo: 1e9 }),
  ];
  await drained(prompt, ancient);
  expect(prompt.events).toContainEqual({ topic: 'property', propertyId: cabin.id });
  expect(ancient.events).toEqual([catchUp]);
});

test.each([
  ['text that is not JSON', 'hello', closeCodes.badHello],
  ['no token', '{}', closeCodes.badHello],
  ['an unknown token', '{"token":"nope"}', closeCodes.accessEnded],
  ['too much', JSON.stringify({ token: 'x'.repeat(2000) }), expect.toBeOneOf([1006, 1009])],
])('a first message with %s closes the socket', async (_what, message, code) => {
  const line = await dial(server.url);
  line.socket.send(message);
  expect(await line.closed).toEqual(code);
});

test('one caller holds at most 50 sockets', async () => {
  const client = await signUp(server.url);
  const lines = await Promise.all(Array.from({ length: 50 }, () => listen(client)));
  expect(await (await listen(client)).closed).toBe(closeCodes.tooMany);
  for (const { socket } of lines) socket.close();
});

test('connecting is rate-limited like any request', async () => {
  const own = await startTestServer({ RATE_LIMIT_PER_MINUTE: '1' });
  onTestFinished(own.stop);
  await dial(own.url);
  await expect(dial(own.url)).rejects.toThrow(/429/);
});

test('a socket that stops answering is dropped, and stopping the server closes the rest', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const own = await startTestServer();
  const client = await signUp(own.url);
  const [alive, dead] = [await listen(client), await listen(client)];
  dead.socket.pause();
  for (let beat = 0; beat < 2; beat++) {
    vi.advanceTimersByTime(BEAT_MS);
    await drained(alive);
    await drained(alive);
  }
  vi.useRealTimers();
  dead.socket.resume();
  expect(await dead.closed).toBe(1006);
  await own.stop();
  expect(await alive.closed).toBe(closeCodes.goingAway);
});

test('the index finds every socket that may hear an event, once', () => {
  const [user, property, stay] = ['u', 'p', 's'].map((kind) => fc.constantFrom(`${kind}1`, `${kind}2`));
  const access = fc.constantFrom(ownerAccess, { isOwner: false, ...permissionsFrom(() => false) });
  const audiences = fc.oneof(
    fc.record({ kind: fc.constant('guest'), propertyId: property, stayId: stay }),
    fc.record({ kind: fc.constant('staff'), userId: user, access: fc.map(property, access) }),
  );
  const topic = fc.constantFrom('property', 'turnover', 'issue', 'message', 'notification', 'team');
  const events = fc.record({ topic, userId: user, propertyId: property, stayId: stay }, { requiredKeys: ['topic'] });
  fc.assert(
    fc.property(audiences, events, (audience, event) => {
      const found = channelsFor(event).filter((name) => channelsOf(audience).includes(name));
      expect(found.length).toBeOneOf(hears(audience, event) ? [1] : [0, 1]);
    }),
    { seed: 4, numRuns: 1000 },
  );
});
