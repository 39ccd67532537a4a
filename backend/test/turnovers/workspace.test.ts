import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { DefaultQueryExecutor } from 'kysely';
import { directRunners } from '../../src/db/prepared';
import { everyCaller } from '../permissions/callers';
import { expectations } from '../permissions/expectations';
import { addMember, addGuest, signUp } from '../support/client';
import { cleanersForSuite } from '../support/cleaners';
import { livedInProperty } from '../support/livedIn';
import { addCleaner, openSite, step, tick, upload } from '../support/turnovers';

const crew = cleanersForSuite();

test('a member gets only their properties, and access details and unread counts only if permitted', async () => {
  const { ana, cleo } = crew;
  const plumber = await addMember(ana, { propertyIds: [], canViewMessages: true }, 'Pat');
  const hidden = await crew.site({ members: [] });
  const site = await crew.site({ members: [cleo, plumber] });
  await ana.call('PATCH /properties/:id/arrival', { params: site, body: { doorAccess: '0042#' } });
  const guest = await addGuest(ana.url, site.property);
  await guest.call('POST /messages', { body: { category: 'question', text: 'Towels?' } });

  expect(await cleo.call('GET /workspace')).toMatchObject({ items: [{ id: site.id, unreadMessages: 0 }] });
  const { items } = await cleo.call('GET /workspace/details', {
    query: { ids: [hidden.id, site.id, randomUUID()].join() },
  });
  expect(items).toMatchObject([{ summary: { id: site.id }, accessDetails: { doorAccess: '0042#' } }]);
  expect(JSON.stringify(items)).not.toContain(site.property.guestCode);
  expect(await site.detail(plumber)).toMatchObject({ accessDetails: null, summary: { unreadMessages: 1 } });
  const unread = async (client) => (await client.call('GET /properties/:id', { params: site })).unreadMessages;
  expect([await unread(ana), await unread(cleo)]).toEqual([1, 0]);
});

test("a stamp changes with everything in its property's detail, and with nothing else", async () => {
  const { ana } = crew;
  const dee = await addCleaner(ana, 'Dee');
  const other = await crew.site({ members: [] });
  const site = await crew.site({ members: [dee] });
  const { id } = await site.current();
  const issue = { id: randomUUID(), propertyId: site.id, kind: 'damage', description: 'Crack' };
  const stamp = async () => (await dee.call('GET /workspace')).items[0].stamp;

  const stamps = [await stamp()];
  for (const change of [
    () => site.saveChecklist([{ id: 'mop', text: 'Mop' }]),
    () => ana.call('PATCH /turnovers/:id', { params: { id }, body: { assigneeId: dee.user.id } }),
    () => step(ana, 'start', id),
    () => tick(ana, id, 'mop'),
    () => step(ana, 'notes', id, { text: 'Hello' }),
    () => upload(ana, { ownerType: 'turnover', ownerId: id }),
    () => ana.call('POST /issues', { body: issue }),
    () => upload(ana, { ownerType: 'issue', ownerId: issue.id }),
    () => ana.call('POST /issues/:id/resolve', { params: issue }),
    () => site.checkOut(),
    () => ana.call('PATCH /properties/:id/arrival', { params: site, body: { parking: 'Left', visible: false } }),
    () => ana.call('PATCH /properties/:id', { params: site, body: { name: 'Loft' } }),
    () => ana.call('PATCH /team/:id', { params: dee.member, body: { canViewAccess: false } }),
  ]) {
    await change();
    stamps.push(await stamp());
  }
  expect(new Set(stamps).size).toBe(stamps.length);
  await other.clean();
  expect([await stamp(), (await site.detail(dee)).summary.stamp]).toEqual([stamps.at(-1), stamps.at(-1)]);
});

test('no write by a host or a guest changes a detail and leaves its stamp', async () => {
  const host = await signUp(crew.server.url);
  const site = await livedInProperty(host);
  const writers = (await everyCaller(site)).filter(({ name }) => name === 'owner' || name === 'the guest');
  async function read() {
    const { items } = await site.worker.call('GET /workspace/details', { query: { ids: site.propertyId } });
    return { stamp: items[0]?.summary.stamp, detail: JSON.stringify(items).replace(/sig=[^"&]+/g, '') };
  }

  const [stamped, unstamped] = [[], []];
  for (const [route, rule, request] of expectations.filter(([route]) => !route.startsWith('GET'))) {
    for (const { client } of writers.filter((writer) => rule(writer) === 'ok')) {
      const sent = await request?.(site);
      const before = await read();
      await client.send(route, sent);
      const after = await read();
      if (after.detail !== before.detail) (after.stamp === before.stamp ? unstamped : stamped).push(route);
    }
  }
  expect(unstamped).toEqual([]);
  expect(stamped).toEqual(expect.arrayContaining(['POST /issues', 'POST /messages', 'POST /messages/read']));
});

test('the list pages, and it and the details take as many queries for eight properties as for two', async () => {
  const host = await signUp(crew.server.url);
  const ids = [];
  async function queriesWith(count) {
    while (ids.length < count) {
      const site = await openSite(host);
      await step(host, 'reset', (await site.clean()).id);
      await host.call('POST /issues', { body: { propertyId: site.id, kind: 'damage', description: 'Crack' } });
      ids.push(site.id);
    }
    // The server's chores may run during one count, and the first may fill a cache.
    return Math.min(await countQueries(), await countQueries(), await countQueries());
  }
  async function countQueries() {
    // Prepared queries would otherwise go past the executor, unseen.
    const direct = vi.spyOn(directRunners, 'get').mockReturnValue(undefined);
    const queries = vi.spyOn(DefaultQueryExecutor.prototype, 'executeQuery');
    await host.call('GET /workspace');
    const { items } = await host.call('GET /workspace/details', { query: { ids: ids.join() } });
    const made = queries.mock.calls.length;
    for (const spy of [direct, queries]) spy.mockRestore();
    expect(items.map(({ previous, issues }) => [previous.status, issues.length])).toEqual(ids.map(() => ['ready', 1]));
    return made;
  }
  const few = await queriesWith(2);
  expect(few).toBeGreaterThan(5);
  expect(await queriesWith(8)).toBe(few);

  const first = await host.call('GET /workspace', { query: { limit: 5 } });
  const second = await host.call('GET /workspace', { query: { cursor: first.next } });
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids);
});
