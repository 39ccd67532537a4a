import { randomUUID } from 'node:crypto';
import { afterEach, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { permissionFlags } from '@guestbook/domain/permissions';
import { addProperty, Client, PASSWORD, signUp } from '../support/client';
import { startTestServer } from '../support/server';
import { serverForSuite } from '../support/suite';

const server = serverForSuite();
let people;
beforeAll(async () => void (people = await Promise.all([1, 2, 3, 4].map(() => signUp(server.url, 'Cleo')))));
afterEach(() => vi.useRealTimers());

const invite = (host, fields) => host.call('POST /team', { body: { role: 'Cleaner', ...fields } });
const accept = (client, inviteCode) => client.send('POST /team/accept', { body: { inviteCode } });
const newcomer = (url, inviteCode) =>
  new Client(url).send('POST /auth/signup', {
    body: { email: `${randomUUID()}@example.com`, password: PASSWORD, displayName: 'Nia', inviteCode },
  });
const statuses = (answers) => answers.map(({ status }) => status).sort();

test('an invitation says what it offers, and its code works however it is typed', async () => {
  const host = await signUp(server.url);
  const { id } = await addProperty(host);
  const forms = [
    ({ inviteCode }) => ` ${inviteCode.slice(0, 4)}-${inviteCode.slice(4)} `.toLowerCase(),
    ({ inviteCode }) => `${inviteCode.slice(0, 4)} ${inviteCode.slice(4)}`,
    ({ inviteUrl }) => `Join Ana's team on Guestbook: ${inviteUrl}`,
  ];
  for (const [index, typed] of forms.entries()) {
    const member = await invite(host, { name: 'From the agency', propertyIds: [id, id], canViewAccess: true });
    expect(member.inviteUrl).toBe(`${server.url}/join/${member.inviteCode}`);
    expect(permissionFlags.filter((flag) => member[flag])).toEqual(['canViewAccess']);
    const offer = await new Client(server.url).call('GET /invitations/:code', { params: { code: typed(member) } });
    expect(offer).toMatchObject({ hostName: 'Ana Host', role: 'Cleaner', propertyCount: 1 });
    expect((await accept(people[index], typed(member))).body).toMatchObject({ id: member.id, propertyIds: [id] });
  }
  const joined = { name: 'Cleo', status: 'active', inviteCode: null, inviteUrl: null };
  expect((await host.call('GET /team')).items).toMatchObject([joined, joined, joined]);
});

test('of simultaneous claims, by members or newcomers, exactly one wins and no stray account is left', async () => {
  const host = await signUp(server.url);
  const first = await invite(host);
  const claims = await Promise.all(people.map((client) => accept(client, first.inviteCode)));
  expect(statuses(claims)).toEqual([200, 404, 404, 404]);
  expect(claims.find(({ status }) => status === 404).body.error.message).toMatch(/already been used/);

  const second = await invite(host);
  expect(statuses(await Promise.all([1, 2, 3].map(() => newcomer(server.url, second.inviteCode))))).toEqual([
    201, 404, 404,
  ]);
  expect(await server.db.selectFrom('users').select('id').where('displayName', '=', 'Nia').execute()).toHaveLength(1);
});

test('one person cannot join a team twice, or their own, and the code stays good', async () => {
  const host = await signUp(server.url);
  const codes = [(await invite(host)).inviteCode, (await invite(host)).inviteCode];
  expect((await accept(host, codes[0])).body.error.code).toBe('own_invitation');
  const both = await Promise.all(codes.map((code) => accept(people[0], code)));
  expect(statuses(both)).toEqual([200, 409]);
  expect((await accept(people[1], codes[both.findIndex(({ status }) => status === 409)])).status).toBe(200);
});

test('a claim whose answer was lost can be repeated', async () => {
  const { inviteCode } = await invite(await signUp(server.url));
  const claim = () => people[0].call('POST /team/accept', { body: { inviteCode }, key: 'lost' });
  expect(await claim()).toEqual(await claim());
});

test('an invitation lasts seven days; renewing or canceling ends its code', async () => {
  const host = await signUp(server.url);
  const [early, late, canceled] = [await invite(host), await invite(host), await invite(host)];
  await host.call('DELETE /team/:id', { params: { id: canceled.id } });
  expect((await accept(people[0], canceled.inviteCode)).body.error.message).toBe('Code not found');

  vi.setSystemTime(Date.now() + 6.9 * 86_400_000);
  expect((await accept(people[0], early.inviteCode)).status).toBe(200);
  expect((await host.send('POST /team/:id/renew', { params: { id: early.id } })).status).toBe(409);
  vi.setSystemTime(Date.now() + 0.2 * 86_400_000);
  expect((await accept(people[1], late.inviteCode)).body.error.code).toBe('invitation_expired');
  const renewed = await host.call('POST /team/:id/renew', { params: { id: late.id } });
  expect((await accept(people[1], late.inviteCode)).body.error.code).toBe('code_not_found');
  expect((await accept(people[1], renewed.inviteCode)).status).toBe(200);
});

test('a closed server takes one first account, then only invited people, and limits wrong codes', async () => {
  const closed = await startTestServer({ SIGNUP: 'invited' });
  onTestFinished(closed.stop);
  const visitor = new Client(closed.url);
  expect(await visitor.call('GET /auth/options')).toEqual({ sendsMail: false, needsInvitation: false });
  const firsts = await Promise.all([1, 2, 3].map(() => newcomer(closed.url)));
  expect(statuses(firsts)).toEqual([201, 403, 403]);
  expect((await visitor.call('GET /auth/options')).needsInvitation).toBe(true);

  const host = new Client(closed.url, firsts.find(({ status }) => status === 201).body.token);
  const { body } = await newcomer(closed.url, (await invite(host)).inviteCode);
  const member = new Client(closed.url, body.token);
  expect((await member.call('GET /memberships')).items).toHaveLength(1);

  expect((await accept(member, 'K7MP0O1I')).body.error.message).toMatch(/never hold 0, O, 1 or I/);
  for (let tries = 1; tries < 20; tries++) expect((await newcomer(closed.url, 'K7MPX4QD')).status).toBe(404);
  const { inviteCode } = await invite(host);
  const refused = [
    await newcomer(closed.url, inviteCode),
    await accept(member, inviteCode),
    await visitor.send('GET /invitations/:code', { params: { code: inviteCode } }),
  ];
  expect(statuses(refused)).toEqual([429, 429, 429]);
});
