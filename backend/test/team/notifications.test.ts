import { afterEach, expect, test, vi } from 'vitest';
import { rolePresets } from '@guestbook/domain/roles';
import { addGuest, addMember, addProperty, signUp } from '../support/client';
import { serverForSuite } from '../support/suite';

const server = serverForSuite();
afterEach(() => vi.useRealTimers());

const inbox = (client, query) => client.call('GET /notifications', { query });
const kinds = async (client) => (await inbox(client)).items.map(({ kind }) => kind).sort();
const write = (guest, text = 'Where are the towels?', key) =>
  guest.call('POST /messages', { body: { text, category: 'question' }, key });

async function household(fields = rolePresets.Manager) {
  const host = await signUp(server.url);
  const cabin = await addProperty(host);
  const member = await addMember(host, { ...fields, propertyIds: [cabin.id] });
  return { host, cabin, member, guest: await addGuest(server.url, cabin) };
}

test('each event reaches the host and permitted members but not its cause, and opens its subject', async () => {
  const { host, cabin, member: cleaner, guest } = await household(rolePresets.Cleaner);
  const watcher = await addMember(host, { propertyIds: [cabin.id] });
  const unassigned = await addMember(host, rolePresets.Manager);
  const { id } = await host.call('GET /properties/:id/turnover', { params: { id: cabin.id } });
  const params = { id };

  await write(guest);
  await host.call('PATCH /turnovers/:id', { params, body: { assigneeId: cleaner.user.id } });
  await cleaner.call('POST /turnovers/:id/start', { params, body: {} });
  await cleaner.call('POST /turnovers/:id/notes', { params, body: { text: 'Out of soap' } });
  const issue = await cleaner.call('POST /issues', {
    body: { propertyId: cabin.id, kind: 'damage', description: 'Cracked tile' },
  });
  await cleaner.call('POST /turnovers/:id/submit', { params, body: {} });
  const checkout = await guest.call('POST /guest/checkout', { body: { checkedItemIds: [], notes: 'Private words' } });

  const opened = async (client) =>
    Object.fromEntries((await inbox(client)).items.map(({ kind, path }) => [kind, path]));
  expect(await opened(host)).toEqual({
    message: `/conversations/${guest.stayId}`,
    turnover_note: `/turnovers/${id}`,
    issue_created: `/issues/${issue.id}`,
    turnover_submitted: `/turnovers/${id}`,
    checkout_submitted: `/checkouts/${checkout.id}`,
  });
  const board = `/properties/${cabin.id}/turnover`;
  expect(await opened(cleaner)).toEqual({ job_assigned: board, checkout_submitted: board });
  expect(JSON.stringify(await inbox(cleaner))).not.toContain('Private words');
  expect([await kinds(watcher), await kinds(unassigned)]).toEqual([[], []]);
  expect((await inbox(host)).items).toContainEqual(
    expect.objectContaining({ title: 'Cleo Cleaner left a note', text: 'Out of soap', propertyName: 'Lake Cabin' }),
  );
});

test('a burst of edits is one event', async () => {
  const { host, cabin, member } = await household();
  const rename = (name) => host.call('PATCH /properties/:id', { params: { id: cabin.id }, body: { name } });
  await Promise.all(['A', 'B', 'C'].map(rename));
  expect([await kinds(member), await kinds(host)]).toEqual([['property_updated'], []]);
  vi.setSystemTime(Date.now() + 11 * 60_000);
  await rename('D');
  expect(await kinds(member)).toHaveLength(2);
});

test('a changed door code is told even within a burst, once, and without the code', async () => {
  const { host, cabin, member } = await household();
  const setDoor = (doorAccess) =>
    host.call('PATCH /properties/:id/arrival', { params: { id: cabin.id }, body: { doorAccess } });
  const texts = async () => (await inbox(member)).items.map(({ text }) => text);
  for (const code of ['4471', '4471']) await setDoor(code);
  expect(await texts()).toEqual(['']);
  for (const code of ['9902', '9920']) await setDoor(code);
  expect(await texts()).toEqual(['The door access has changed.', '']);
});

test('the usual cleaner, and nobody else, is told that a checkout or a reset has made them a job', async () => {
  const { host, cabin, member: usual, guest } = await household(rolePresets.Cleaner);
  const other = await addMember(host, { ...rolePresets.Cleaner, propertyIds: [cabin.id] });
  const params = { id: cabin.id };
  await host.call('PUT /properties/:id/usual-cleaner', { params, body: { userId: usual.user.id } });
  const latest = async () => Promise.all([usual, other].map(async (client) => (await inbox(client)).items[0].text));

  await guest.call('POST /guest/checkout', { body: { checkedItemIds: [] } });
  expect(await latest()).toEqual(['This turnover is yours.', '']);
  const { id } = await host.call('GET /properties/:id/turnover', { params });
  await usual.call('POST /turnovers/:id/start', { params: { id }, body: {} });
  await host.call('POST /turnovers/:id/reset', { params: { id }, body: { note: 'Redo the oven' } });
  expect(await latest()).toEqual(['This turnover is yours. Redo the oven', 'Redo the oven']);
});

test('a switch silences one kind for one person', async () => {
  const { host, member, guest } = await household();
  const allow = (message) => host.call('PATCH /notifications/preferences', { body: { kinds: { message } } });
  expect(await allow(false)).toMatchObject({ kinds: { message: false, issue_created: true }, byMail: true });
  await write(guest);
  expect([await kinds(host), await kinds(member)]).toEqual([[], ['message']]);
  await allow(true);
  await write(guest);
  expect(await kinds(host)).toEqual(['message']);
});

test('the list is paged, a repeat counts once, and only its reader can mark one read', async () => {
  const { host, member, guest } = await household();
  for (const key of ['a', 'b', 'c', 'c']) await write(guest, `${key} ${'🏡'.repeat(300)}`, key);
  const first = await inbox(host, { limit: 2 });
  const rest = await inbox(host, { cursor: first.next });
  expect([...first.items, ...rest.items].map(({ text }) => text).sort()).toEqual(
    ['a', 'b', 'c'].map((key) => `${key} ${'🏡'.repeat(198)}…`),
  );

  const body = { ids: [first.items[0].id] };
  await member.call('POST /notifications/read', { body });
  expect((await inbox(host)).unread).toBe(3);
  await host.call('POST /notifications/read', { body });
  expect((await inbox(host)).unread).toBe(2);
  await host.call('POST /notifications/read', { body: {} });
  expect([(await inbox(host)).unread, (await inbox(member)).unread]).toEqual([0, 3]);
});

test('losing a permission or a property takes its notifications out of the list and the count', async () => {
  const { host, cabin, member, guest } = await household();
  await write(guest);
  await host.call('POST /issues', { body: { propertyId: cabin.id, kind: 'damage', description: 'Cracked tile' } });
  const change = (body) => host.call('PATCH /team/:id', { params: { id: member.member.id }, body });
  expect((await inbox(member)).unread).toBe(2);
  await change({ canViewMessages: false });
  expect(await inbox(member)).toMatchObject({ items: [{ kind: 'issue_created' }], unread: 1 });
  await Promise.all([change({ propertyIds: [], canViewMessages: true }), write(guest), write(guest)]);
  expect(await inbox(member)).toEqual({ items: [], unread: 0 });
});

test('a guest who clears their stay takes their messages along, but the host still hears of their report', async () => {
  const { host, guest } = await household();
  await write(guest);
  await guest.call('POST /guest/checkout', { body: { issue: { kind: 'damage', description: 'Broken lamp' } } });
  await guest.call('DELETE /guest/stay');
  expect((await inbox(host)).items.map(({ title }) => title).sort()).toEqual([
    'A guest checked out',
    'A guest reported an issue',
  ]);
});
