import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { Client, signUp } from '../support/client';
import { dumpTables } from '../support/dump';
import { livedInProperty, words } from '../support/livedIn';
import { serverForSuite } from '../support/suite';
import { everyCaller } from './callers';
import { expectations } from './expectations';

const server = serverForSuite();
const operations = new Map();
const secretsSeen = new Set();
let site, callers, secrets;

beforeAll(async () => {
  const { paths } = await new Client(server.url).call('GET /openapi.json');
  for (const [path, methods] of Object.entries(paths)) {
    for (const [method, operation] of Object.entries(methods)) {
      operations.set(`${method.toUpperCase()} ${path.replace(/\{(\w+)}/g, ':$1')}`, operation);
    }
  }
  const host = await signUp(server.url);
  const invitation = await host.call('POST /team', { body: { role: 'Cleaner' } });
  site = { ...(await livedInProperty(host)), invitation };
  callers = await everyCaller(site);

  const staying = ({ stay }) => stay === 'own' || stay === 'here';
  const isOwner = ({ can }) => can?.owner;
  const inThread = ({ can, stay }) => can?.canViewMessages || stay === 'own';
  /** Whatever the route, these reach only the callers named. */
  secrets = [
    [words.property, (caller) => caller.can || staying(caller)],
    [site.property.guestCode, (caller) => isOwner(caller) || staying(caller)],
    [words.door, (caller) => caller.can?.canViewAccess || staying(caller)],
    [words.thermostat, (caller) => isOwner(caller) || staying(caller)],
    [words.hiddenPage, isOwner],
    [invitation.inviteCode, isOwner],
    [host.user.email, isOwner],
    [site.worker.user.email, isOwner],
    [words.note, ({ can }) => can],
    [words.issue, ({ can }) => can],
    [words.message, inThread],
    [words.checkout, inThread],
    [words.plan, ({ stay }) => stay === 'own'],
  ];
}, 60_000);

test('every route in the OpenAPI document has a stated expectation', () => {
  expect([...new Set(expectations.map(([route]) => route))].sort()).toEqual([...operations.keys()].sort());
});

function outcome({ status, body }, alsoOk) {
  const letIn = status < 300 || status === alsoOk || (alsoOk !== undefined && body.error?.code === alsoOk);
  return letIn ? 'ok' : status;
}

async function statusInBatch(client, route, { params, body }) {
  const answer = await client.send('POST /batch', {
    body: { operations: [{ key: randomUUID(), route, params, body }] },
  });
  return answer.body.results?.[0].status ?? answer.status;
}

for (const [route, rule, request = () => ({}), { about, alsoOk, byCode, staffOnly } = {}] of expectations) {
  test(about ? `${route} (${about})` : route, async () => {
    const asking = callers.filter(({ stay }) => !(staffOnly && stay));
    const [got, leaks] = [{}, []];
    async function ask(caller, sent) {
      const answer = await caller.client.send(route, sent);
      got[caller.name] = outcome(answer, alsoOk);
      const text = Buffer.isBuffer(answer.body) ? '' : JSON.stringify(answer.body);
      for (const [secret, mayKnow] of secrets.filter(([secret]) => !byCode && text.includes(secret))) {
        secretsSeen.add(secret);
        if (!mayKnow(caller)) leaks.push(`${caller.name} was told "${secret}"`);
      }
    }

    const refused = asking.filter((caller) => rule(caller) !== 'ok');
    if (refused.length > 0) {
      const sent = await request(site);
      const stored = () => (route.startsWith('GET') ? undefined : dumpTables(server.db));
      const before = await stored();
      await Promise.all(refused.map((caller) => ask(caller, sent)));
      for (const caller of operations.get(route)['x-batchable'] ? refused : []) {
        expect(await statusInBatch(caller.client, route, sent), `${caller.name}, in a batch`).toBe(got[caller.name]);
      }
      expect(await stored()).toEqual(before);
    }
    for (const caller of asking.filter((one) => rule(one) === 'ok')) await ask(caller, await request(site));

    expect(got).toEqual(Object.fromEntries(asking.map((caller) => [caller.name, rule(caller)])));
    expect(leaks).toEqual([]);
  });
}

test('each secret did reach someone, so its absence elsewhere means something', () => {
  expect(secrets.map(([secret]) => secret).filter((secret) => !secretsSeen.has(secret))).toEqual([]);
});
