import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { limits } from '@guestbook/domain/limits';
import { rolePresets } from '@guestbook/domain/roles';
import { addMember, addProperty, signUp } from '../support/client';
import { jpeg } from '../support/pictures';
import { serverForSuite } from '../support/suite';

const server = serverForSuite();

async function team() {
  const host = await signUp(server.url);
  const [cabin, loft] = [await addProperty(host), await addProperty(host, { name: 'City Loft' })];
  const cleo = await addMember(host, { ...rolePresets.Cleaner, propertyIds: [cabin.id] });
  const change = (body) => host.send('PATCH /team/:id', { params: { id: cleo.member.id }, body });
  return { host, cabin, loft, cleo, change };
}
const namesSeenBy = async (client) => (await client.call('GET /properties')).items.map(({ name }) => name).sort();
const turnoverOf = (client, { id }) => client.call('GET /properties/:id/turnover', { params: { id } });

test('a member sees only assigned properties, never the guest code, and each change holds at once', async () => {
  const { host, cabin, loft, cleo, change } = await team();
  expect(await namesSeenBy(cleo)).toEqual(['Lake Cabin']);
  expect(JSON.stringify(await cleo.call('GET /properties'))).not.toContain(cabin.guestCode);

  const { body } = await change({ propertyIds: [loft.id], canReportIssues: false });
  expect(body).toMatchObject({ role: 'Cleaner', canRunTurnovers: true, canReportIssues: false });
  expect(await namesSeenBy(cleo)).toEqual(['City Loft']);

  await host.call('DELETE /team/:id', { params: { id: cleo.member.id } });
  expect(await namesSeenBy(cleo)).toEqual([]);
  expect((await host.call('GET /team')).items).toEqual([]);
  expect((await change({ propertyIds: [loft.id] })).status).toBe(404);
  expect((await cleo.send('POST /team/accept', { body: { inviteCode: cleo.member.inviteCode } })).status).toBe(404);
});

test("another host's property cannot be assigned, and the refusal changes nothing", async () => {
  const { cleo, change } = await team();
  const foreign = await addProperty(await signUp(server.url), { name: 'Not Yours' });
  const { status, body } = await change({ propertyIds: [foreign.id], canViewMessages: true });
  expect([status, Object.keys(body.error.fields)]).toEqual([400, ['propertyIds']]);
  expect((await cleo.call('GET /memberships')).items).toMatchObject([{ canViewMessages: false }]);
  expect(await namesSeenBy(cleo)).toEqual(['Lake Cabin']);
});

test('one account hosts, works for two hosts with different rights, leaves one and can be invited back', async () => {
  const { host, cabin, cleo } = await team();
  await addProperty(cleo, { name: 'Her Own' });
  const ben = await signUp(server.url, 'Ben');
  const barn = await addProperty(ben, { name: 'Barn' });
  const join = async (inviter, { id }) => {
    const { inviteCode } = await inviter.call('POST /team', { body: { role: 'Gardener', propertyIds: [id] } });
    await cleo.call('POST /team/accept', { body: { inviteCode } });
  };
  await join(ben, barn);
  const { items } = await cleo.call('GET /properties');
  const rights = Object.fromEntries(items.map(({ name, access }) => [name, access.canRunTurnovers]));
  expect(rights).toEqual({ 'Lake Cabin': true, 'Her Own': true, Barn: false });

  await cleo.call('DELETE /memberships/:id', { params: { id: cleo.member.id } });
  expect((await cleo.call('GET /memberships')).items).toMatchObject([{ hostName: 'Ben' }]);
  await join(host, cabin);
  expect(await namesSeenBy(cleo)).toEqual(['Barn', 'Her Own', 'Lake Cabin']);
});

test.each([
  ['is removed', ({ host, cleo }) => host.call('DELETE /team/:id', { params: { id: cleo.member.id } })],
  ['loses the property', ({ change }) => change({ propertyIds: [] })],
  ['may no longer run turnovers', ({ change }) => change({ canRunTurnovers: false })],
])('a member who %s can no longer be assigned, and their open job is released', async (_how, revoke) => {
  const setup = await team();
  const { host, cabin, cleo } = setup;
  const assignable = async () => (await host.call('GET /properties/:id/staff', { params: { id: cabin.id } })).items;
  expect(await assignable()).toMatchObject([{ role: 'Host' }, { role: 'Cleaner', userId: cleo.user.id }]);
  const { id } = await turnoverOf(host, cabin);
  await host.call('PATCH /turnovers/:id', { params: { id }, body: { assigneeId: cleo.user.id } });
  await setup.change({ role: 'Lead cleaner' });
  expect((await turnoverOf(host, cabin)).assigneeId).toBe(cleo.user.id);

  await revoke(setup);
  expect((await turnoverOf(host, cabin)).assigneeId).toBeNull();
  expect(await assignable()).toMatchObject([{ role: 'Host' }]);
});

test("a removed member's signed links stop working", async () => {
  const { host, cabin, cleo } = await team();
  const { id, reportUrl } = await turnoverOf(cleo, cabin);
  const photo = await cleo.call('POST /media', { body: { ownerType: 'turnover', ownerId: id }, file: await jpeg() });
  const statuses = () =>
    Promise.all([reportUrl, photo.url].map(async (url) => (await fetch(new URL(url, server.url))).status));
  expect(await statuses()).toEqual([200, 200]);
  await host.call('DELETE /team/:id', { params: { id: cleo.member.id } });
  expect(await statuses()).toEqual([404, 404]);
});

test('a team is paged, and stops at its limit', async () => {
  const { host } = await team();
  const { inviteCode: _, ...row } = await server.db
    .selectFrom('members')
    .selectAll()
    .where('hostId', '=', host.user.id)
    .executeTakeFirst();
  const copies = Array.from({ length: limits.membersPerAccount - 1 }, () => ({
    ...row,
    id: randomUUID(),
    userId: null,
    status: 'invited',
  }));
  await server.env.store.write((db) => db.insertInto('members').values(copies).execute());
  expect((await host.send('POST /team', { body: { role: 'Cleaner' } })).body.error.message).toMatch(/500 members/);

  const first = await host.call('GET /team', { query: { limit: 300 } });
  const rest = await host.call('GET /team', { query: { cursor: first.next } });
  expect(new Set([...first.items, ...rest.items].map(({ id }) => id)).size).toBe(limits.membersPerAccount);
  expect([rest.items.length, rest.next]).toEqual([200, undefined]);
});
