import { PassThrough } from 'node:stream';
import { afterAll, afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { makeResetLink } from '../../src/services/accounts/reset';
import { mailUnread } from '../../src/services/notifications/mail';
import { addGuest, addProperty, Client, PASSWORD, signUp } from '../support/client';
import { openMailbox } from '../support/mailbox';
import { startTestServer } from '../support/server';
import { serverForSuite } from '../support/suite';

const mailbox = await openMailbox();
let log = '';
const logStream = new PassThrough().on('data', (line) => (log += line));
const server = serverForSuite({ ...mailbox.settings, LOG_LEVEL: 'debug' }, { logStream });
afterAll(mailbox.stop);
afterEach(async () => {
  vi.useRealTimers();
  await server.env.store.write((db) => db.deleteFrom('wrongTries').execute());
});

const post = (route, body) => new Client(server.url).send(route, { body });
const minutesPass = (minutes) => vi.setSystemTime(Date.now() + minutes * 60_000);
const tokenIn = (text) => /\/reset#([\w-]+)/.exec(text)[1];
const NEW_PASSWORD = 'a brand new password';
const useLink = (link) => post('POST /auth/reset/confirm', { token: tokenIn(link), password: NEW_PASSWORD });

async function mailsTo({ user }, count) {
  await expect.poll(() => mailbox.to(user.email), { timeout: 10_000 }).toHaveLength(count);
  return mailbox.to(user.email);
}

async function hostWithUnread(text = 'Where are the towels?', name = 'Lake Cabin') {
  const host = await signUp(server.url);
  const guest = await addGuest(server.url, await addProperty(host, { name }));
  const write = () => guest.call('POST /messages', { body: { text, category: 'question' } });
  await write();
  return Object.assign(host, { write, stayId: guest.stayId });
}

test('a reset link comes only by mail, works once and ends other sessions', async () => {
  const ana = await signUp(server.url);
  const unknown = await post('POST /auth/reset', { email: 'nobody@example.com' });
  const known = await post('POST /auth/reset', { email: ` ${ana.user.email.toUpperCase()}` });
  expect([known.status, known.body]).toEqual([202, { sendsMail: true }]);
  expect([unknown.status, unknown.body]).toEqual([known.status, known.body]);
  const [{ text }] = await mailsTo(ana, 1);
  expect(text).toContain(`${server.url}/reset#`);
  expect(mailbox.to('nobody@example.com')).toEqual([]);
  const stored = await server.db.selectFrom('passwordResets').selectAll().execute();

  const uses = await Promise.all([useLink(text), useLink(text)]);
  expect(uses.map(({ status }) => status).sort()).toEqual([200, 404]);
  expect((await ana.send('GET /account')).status).toBe(401);
  expect((await post('POST /auth/login', { email: ana.user.email, password: PASSWORD })).status).toBe(401);
  expect((await post('POST /auth/login', { email: ana.user.email, password: NEW_PASSWORD })).status).toBe(200);
  expect(log).toContain('/auth/reset/confirm');
  expect(log + JSON.stringify(stored)).not.toContain(tokenIn(text));
});

test("the operator's link ends after an hour, or with a change of email", async () => {
  const ana = await signUp(server.url);
  expect(await makeResetLink(server.env, 'nobody@example.com')).toBeUndefined();
  const old = await makeResetLink(server.env, ana.user.email);
  minutesPass(61);
  expect((await useLink(old)).body.error.message).toMatch(/expired/);
  const fresh = await makeResetLink(server.env, ana.user.email);
  await ana.call('PATCH /account', { body: { email: `new.${ana.user.email}`, password: PASSWORD } });
  expect((await useLink(fresh)).status).toBe(404);
});

test('asking again and again fills no inbox, and is then refused', async () => {
  const [ana, ben] = [await signUp(server.url), await signUp(server.url)];
  for (const { user } of [...Array(9).fill(ana), ben]) await post('POST /auth/reset', { email: user.email });
  await mailsTo(ben, 1);
  await mailsTo(ana, 3);
  expect((await post('POST /auth/reset', { email: 'anyone@example.com' })).status).toBe(429);
});

test('with no mail server, a request makes no link and says so', async () => {
  const plain = await startTestServer();
  onTestFinished(plain.stop);
  const { email } = (await signUp(plain.url)).user;
  expect(await new Client(plain.url).call('POST /auth/reset', { body: { email } })).toEqual({ sendsMail: false });
  expect(await plain.db.selectFrom('passwordResets').selectAll().execute()).toEqual([]);
});

test('what is unread after a minute is mailed once, as plain text, unless it was read or mail is off', async () => {
  const away = await hostWithUnread('<script>alert(1)</script> Où?', 'Cabin\r\nBcc: thief@example.com');
  const [reader, muted] = [await hostWithUnread(), await hostWithUnread()];
  await away.write();
  await reader.call('POST /notifications/read', { body: {} });
  await muted.call('PATCH /notifications/preferences', { body: { byMail: false } });
  await mailUnread(server.env);
  await mailsTo(away, 0);

  minutesPass(1.1);
  await Promise.all([1, 2, 3].map(() => mailUnread(server.env)));
  minutesPass(5);
  await mailUnread(server.env);
  const [{ to, head, text }] = await mailsTo(away, 1);
  expect(to).toEqual([away.user.email]);
  expect(head).toMatch(/^Content-Type: text\/plain/m);
  expect(head).not.toMatch(/^Bcc/m);
  expect(text.split(`<script>alert(1)</script> Où?\r\n${server.url}/conversations/${away.stayId}`)).toHaveLength(3);
  await Promise.all([mailsTo(reader, 0), mailsTo(muted, 0)]);
});

test('mail waits while its server is down, and one dead address holds up nobody', async () => {
  const [dead, ana] = [await hostWithUnread(), await hostWithUnread()];
  mailbox.unknown.add(dead.user.email);
  await mailbox.stop();
  expect((await post('POST /auth/reset', { email: ana.user.email })).status).toBe(202);
  await expect.poll(() => log, { timeout: 10_000 }).toContain('could not mail a reset link');
  minutesPass(1.1);
  await expect(mailUnread(server.env)).rejects.toThrow(/ECONNREFUSED/);

  await mailbox.start();
  minutesPass(2.1);
  await mailUnread(server.env);
  expect((await mailsTo(ana, 1))[0].head).toContain('Subject: Lake Cabin: A guest sent a message');
  const pending = server.db.selectFrom('notifications').select('id').where('mailAfter', 'is not', null);
  await expect.poll(() => pending.execute()).toEqual([]);
});
