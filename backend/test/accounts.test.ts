import { afterEach, expect, test, vi } from 'vitest';
import { addProperty, Client, PASSWORD, signUp } from './support/client';
import { serverForSuite } from './support/suite';

const server = serverForSuite();
const post = (route, body) => new Client(server.url).send(route, { body });
const daysPass = (days) => vi.setSystemTime(Date.now() + days * 86_400_000);
afterEach(() => vi.useRealTimers());

test('an address is one account however it is typed', async () => {
  const first = await post('POST /auth/signup', { email: 'Ana@Example.com ', password: PASSWORD, displayName: 'Ana' });
  const again = await post('POST /auth/signup', { email: 'ana@example.com', password: PASSWORD, displayName: 'Ana' });
  const login = await post('POST /auth/login', { email: 'ana@example.com', password: PASSWORD });
  expect([first.status, again.status, login.status]).toEqual([201, 409, 200]);
  expect(login.body.user).toEqual(first.body.user);
});

test('passwords that agree in their first 72 bytes are not interchangeable', async () => {
  const password = 'é'.repeat(36);
  const account = { email: 'long@example.com', displayName: 'Lon' };
  const tooLong = await post('POST /auth/signup', { ...account, password: `${password}x` });
  expect(tooLong.body.error.fields.password).toMatch(/72 bytes/);
  await post('POST /auth/signup', { ...account, password });
  expect((await post('POST /auth/login', { ...account, password: `${password}x` })).status).toBe(401);
  expect((await post('POST /auth/login', { ...account, password: password.normalize('NFD') })).status).toBe(200);
});

test('the database holds neither password nor token', async () => {
  const { token } = await signUp(server.url);
  const rows = await Promise.all(
    ['users', 'sessions'].map((table) => server.db.selectFrom(table).selectAll().execute()),
  );
  expect(JSON.stringify(rows)).not.toContain(token);
  expect(JSON.stringify(rows)).not.toContain(PASSWORD);
});

test('a session lasts 90 days from its last use, or until sign-out', async () => {
  const [used, idle, left] = await Promise.all([1, 2, 3].map(() => signUp(server.url)));
  await left.call('POST /auth/logout');
  expect((await left.send('GET /account')).status).toBe(401);
  daysPass(89);
  await used.call('GET /account');
  daysPass(2);
  expect((await used.send('GET /account')).status).toBe(200);
  expect((await idle.send('GET /account')).body.error.code).toBe('session_ended');
});

test('wrong passwords are limited, even in parallel, and the limit lifts', async () => {
  const { email } = (await signUp(server.url)).user;
  const guesses = await Promise.all(
    Array.from({ length: 25 }, () => post('POST /auth/login', { email, password: 'guess' })),
  );
  const checked = guesses.filter(({ status }) => status === 401).length;
  expect(checked).toBe(10);
  const right = await post('POST /auth/login', { email, password: PASSWORD });
  expect([right.status, Number(right.headers['retry-after']) > 0]).toEqual([429, true]);
  daysPass(11 / (24 * 60));
  expect((await post('POST /auth/login', { email, password: PASSWORD })).status).toBe(200);
});

test('a repeated key gives the first result once, belongs to its caller, and refuses other content', async () => {
  const [ana, ben] = await Promise.all([signUp(server.url), signUp(server.url)]);
  const create = (client, name) => client.send('POST /properties', { body: { name }, key: 'k1' });
  expect((await create(ana, '')).status).toBe(400);
  const repeats = await Promise.all([1, 2, 3, 4].map(() => create(ana, 'Cabin')));
  expect(new Set(repeats.map(({ status, body }) => `${status} ${body.id}`)).size).toBe(1);
  expect((await ana.call('GET /properties')).items).toHaveLength(1);
  expect((await create(ana, 'Other')).status).toBe(422);
  expect((await create(ben, 'Other')).status).toBe(201);
});

test("another host's property does not exist", async () => {
  const [ana, ben] = await Promise.all([signUp(server.url), signUp(server.url)]);
  const { id } = await addProperty(ana);
  expect((await ben.send('DELETE /properties/:id', { params: { id } })).status).toBe(404);
  expect((await ben.call('GET /properties')).items).toEqual([]);
});

test('a name changes freely; an email needs the password and must be free', async () => {
  const [ana, ben] = await Promise.all([signUp(server.url), signUp(server.url)]);
  const change = (body) => ana.send('PATCH /account', { body });
  expect((await change({ displayName: ' Ana Ruiz ', email: ana.user.email })).body.displayName).toBe('Ana Ruiz');
  const email = 'Moved@Example.com';
  expect((await change({ email })).body.error.fields).toHaveProperty('password');
  expect((await change({ email, password: 'a guess' })).body.error.code).toBe('wrong_password');
  expect((await change({ email: ben.user.email, password: PASSWORD })).status).toBe(409);
  await change({ email, password: PASSWORD });
  expect((await post('POST /auth/login', { email, password: PASSWORD })).body.user.id).toBe(ana.user.id);
});

test('changing the password needs the current one, and ends every other session', async () => {
  const ana = await signUp(server.url);
  const signIn = (password) => post('POST /auth/login', { email: ana.user.email, password });
  const other = new Client(server.url, (await signIn(PASSWORD)).body.token);
  const password = 'a brand new password';
  const change = (currentPassword) => ana.send('POST /account/password', { body: { currentPassword, password } });
  expect((await change('a guess')).body.error.fields).toHaveProperty('currentPassword');
  expect((await change(PASSWORD)).status).toBe(204);
  const answers = [ana.send('GET /account'), other.send('GET /account'), signIn(PASSWORD), signIn(password)];
  expect((await Promise.all(answers)).map(({ status }) => status)).toEqual([200, 401, 401, 200]);
});
