import { Writable } from 'node:stream';
import { expect, test } from 'vitest';
import { contract } from '@guestbook/domain/contract';
import { routes } from '../src/api/routes';
import { addGuest, addProperty, Client, PASSWORD, signUp } from './support/client';
import { jpeg } from './support/pictures';
import { startTestServer } from './support/server';

async function serverFor({ onTestFinished }, settings, options) {
  const server = await startTestServer(settings, options);
  onTestFinished(server.stop);
  return server;
}

test('every route of the contract is served, once', () => {
  expect(routes.map(({ key }) => key).sort()).toEqual(Object.keys(contract).sort());
});

test('the fullest log holds no token, code, password or door code', async (context) => {
  let log = '';
  const logStream = new Writable({ write: (line, _encoding, done) => ((log += line), done()) });
  const { url } = await serverFor(context, { LOG_LEVEL: 'debug' }, { logStream });
  const host = await signUp(url);
  const property = await addProperty(host);
  await host.call('PATCH /properties/:id/arrival', { params: property, body: { doorAccess: 'door-0042#' } });
  const photo = await host.call('POST /media', {
    body: { ownerType: 'property', ownerId: property.id },
    file: await jpeg(),
  });
  const guest = await addGuest(url, property);
  await Promise.all(
    [photo.url, property.guestUrl, `${url}/api/v1/nowhere/${property.guestCode}`].map((address) => fetch(address)),
  );

  expect(log).toContain('/api/v1/guest/property/:code');
  for (const secret of [
    host.token,
    guest.token,
    PASSWORD,
    property.guestCode,
    'door-0042#',
    photo.url.split('sig=')[1],
  ]) {
    expect(log).not.toContain(secret);
  }
});

test('unreadable and oversized requests get the one error shape, under the security headers', async (context) => {
  const { url } = await serverFor(context);
  const post = (body, type = 'application/json') =>
    fetch(`${url}/api/v1/auth/login`, { method: 'POST', body, headers: { 'content-type': type } });
  const answers = [
    await post('{"email":'),
    await post(`"${'x'.repeat(2 ** 20)}"`),
    await post('a=b', 'text/csv'),
    await fetch(`${url}/api/v1/%zz`),
  ];
  expect(answers.map(({ status }) => status)).toEqual([400, 413, 415, 400]);
  for (const answer of answers)
    expect(await answer.json()).toEqual({ error: { code: expect.any(String), message: expect.any(String) } });
  expect(answers[0].headers.get('content-security-policy')).toContain("default-src 'none'");
});

test('the general limit counts each caller alone', async (context) => {
  const { url } = await serverFor(context, { RATE_LIMIT_PER_MINUTE: '3' });
  const [ana, ben] = [await signUp(url), await signUp(url)];
  for (let call = 0; call < 3; call++) await ana.call('GET /account');
  const refused = await ana.send('GET /account');
  expect([refused.status, Number(refused.headers['retry-after']) > 0]).toEqual([429, true]);
  expect((await ben.send('GET /account')).status).toBe(200);
});

test.for([
  ['without TRUST_PROXY a forwarded address is ignored', undefined, 429],
  ['behind a trusted proxy each address has its own limit on wrong codes', '127.0.0.1', 404],
])('%s', async ([, TRUST_PROXY, status], context) => {
  const { url } = await serverFor(context, { TRUST_PROXY });
  const guess = (address) =>
    new Client(url).send('GET /guest/property/:code', {
      params: { code: 'ZZZZ2222' },
      headers: { 'X-Forwarded-For': address, 'X-Device-Id': crypto.randomUUID() },
    });
  for (let wrong = 0; wrong < 20; wrong++) await guess('203.0.113.1');
  // Whatever a caller writes before the proxy's own entry is not believed.
  expect((await guess('203.0.113.9, 203.0.113.1')).status).toBe(429);
  expect((await guess('203.0.113.2')).status).toBe(status);
});

test('links use PUBLIC_URL, never the Host header', async (context) => {
  const { url } = await serverFor(context, { PUBLIC_URL: 'https://stay.example.com/', TRUST_PROXY: '127.0.0.1' });
  const host = await signUp(url);
  const { guestUrl, guestCode } = await host.call('POST /properties', {
    body: { name: 'Hut' },
    headers: { Host: 'other.example' },
  });
  expect(guestUrl).toBe(`https://stay.example.com/g/${guestCode}?via=qr`);
});

test("an account's media stops at its quota, and deleting makes room", async (context) => {
  const file = await jpeg();
  const { url } = await serverFor(context, { MEDIA_QUOTA_GB: String((file.length * 1.5) / 2 ** 30) });
  const host = await signUp(url);
  const [first, second] = [await addProperty(host), await addProperty(host)];
  const addCover = ({ id }) => host.send('POST /media', { body: { ownerType: 'property', ownerId: id }, file });
  expect([(await addCover(first)).status, (await addCover(first)).status, (await addCover(second)).status]).toEqual([
    201, 201, 413,
  ]);
  await host.call('DELETE /properties/:id', { params: first });
  expect((await addCover(second)).status).toBe(201);
});
