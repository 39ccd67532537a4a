import { rolePresets } from '@guestbook/domain/roles';
import { addGuest, addMember, addProperty, PASSWORD, signUp } from '../backend/test/support/client';
import { expect, expectAccessible, field, press, shown, test } from './support/test';

const tab = (page, name) => page.getByRole('tab', { name: new RegExp(`^${name}`) });

test('check 6: a member assigned one of two properties sees only that one', async ({ device, server }) => {
  const ana = await signUp(server.url);
  await addProperty(ana);
  await addProperty(ana, { name: 'City Loft' });
  const host = await device(ana);
  await host.goto('/home');
  await tab(host, 'Team').click();
  await press(host, 'Invite someone');
  await field(host, 'Their name').fill('Cleo');
  await press(host, 'Maintenance', 'radio');
  await expect(host.getByRole('switch', { name: /Run turnovers/ })).not.toBeChecked();
  await press(host, 'Cleaner', 'radio');
  await press(host, 'Lake Cabin', 'checkbox');
  await expectAccessible(host);
  await press(host, 'Create invitation');
  await press(host, 'Copy link');
  const link = await host.evaluate(() => navigator.clipboard.readText());
  await expectAccessible(host);

  const cleaner = await device();
  await cleaner.goto(link);
  await expect(shown(cleaner, 'Ana Host invited you')).toBeVisible();
  await field(cleaner, 'Your name').fill('Cleo Martin');
  await field(cleaner, 'Email').fill('cleo@example.com');
  await field(cleaner, 'Password').fill(PASSWORD);
  await expectAccessible(cleaner);
  await press(cleaner, 'Create account and join');
  await expect(shown(cleaner, 'Lake Cabin')).toBeVisible();
  await expect(cleaner.getByText('City Loft')).toHaveCount(0);
  await expect(cleaner.getByRole('navigation').getByRole('tab')).toHaveText([/Properties/, /Issues/, /Settings/]);

  await test.step('each change by the host reaches the open screen', async () => {
    await expect(host.getByRole('heading', { name: 'Cleo Martin' })).toBeVisible();
    await press(host, 'Lake Cabin', 'checkbox');
    await press(host, 'City Loft', 'checkbox');
    await press(host, /Message guests/, 'switch');
    await expect(shown(host, 'Not saved yet')).toBeVisible();
    await press(host, 'Save changes');
    await expect(shown(cleaner, 'City Loft')).toBeVisible();
    await expect(cleaner.getByText('Lake Cabin')).toHaveCount(0);
    await expect(tab(cleaner, 'Inbox')).toBeVisible();

    await press(host, 'Remove from team');
    await press(host, 'Remove');
    await expect(cleaner.getByText('City Loft')).toHaveCount(0);
    await expect(shown(cleaner, "You are no longer on Ana Host's team")).toBeVisible();
    await expect(tab(cleaner, 'Team')).toHaveCount(0);
    await expect(shown(host, 'Bring in your cleaners')).toBeVisible();
    await cleaner.goto('/issues/00000000-0000-4000-8000-000000000000');
    await press(cleaner, 'Go to home');
    await expect(cleaner).toHaveURL(/\/home$/);
    await cleaner.goto(link);
    await expect(shown(cleaner, "This invitation can't be used")).toBeVisible();
    await press(cleaner, 'Enter another code');
    await expect(field(cleaner, 'Invitation code')).toBeVisible();
  });
});

test('a newcomer whose sign-up answer was lost gets in on the second try, and is warned before signing out offline', async ({
  device,
  server,
}) => {
  const host = await signUp(server.url);
  const propertyIds = [(await addProperty(host, { name: 'Lake Cabin' })).id];
  const page = await device();
  await page.goto((await host.call('POST /team', { body: { role: 'Cleaner', propertyIds } })).inviteUrl);
  await field(page, 'Your name').fill('Cleo');
  await field(page, 'Email').fill('cleo@example.com');
  await field(page, 'Password').fill(PASSWORD);
  await page.route('**/auth/signup', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await press(page, 'Create account and join');
  await expect(shown(page, "Can't connect, try again")).toBeVisible();
  await press(page, 'Create account and join');
  await expect(shown(page, 'Lake Cabin')).toBeVisible();

  await expect(shown(page, 'All sent', { exact: true })).toBeVisible();
  await page.context().setOffline(true);
  await expect(shown(page, 'Offline: all sent')).toBeVisible();
  await tab(page, 'Settings').click();
  await press(page, 'Sign out');
  await expect(shown(page, 'Sign out with no signal?')).toBeVisible();
});

test('someone with an account joins by link or by typed code, and can leave', async ({ device, server }) => {
  const [ana, ben, cleo] = await Promise.all(['Ana', 'Ben', 'Cleo'].map((name) => signUp(server.url, name)));
  async function invitation(host, name) {
    const propertyIds = [(await addProperty(host, { name })).id];
    return host.call('POST /team', { body: { role: 'Cleaner', propertyIds } });
  }
  const page = await device();
  const { inviteUrl } = await invitation(ana, 'Lake Cabin');
  await page.goto(inviteUrl);
  await field(page, 'Email').fill(cleo.user.email);
  await press(page, 'I already have an account');
  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Sign in and join');
  await expect(shown(page, 'Lake Cabin')).toBeVisible();
  await page.goto(inviteUrl);
  await expect(shown(page, 'Lake Cabin')).toBeVisible();
  const signedOut = await device();
  await signedOut.goto(inviteUrl);
  await press(signedOut, 'Sign in');
  await expect(field(signedOut, 'Password')).toBeVisible();

  const { inviteCode } = await invitation(ben, 'Hay Barn');
  await tab(page, 'Settings').click();
  await press(page, 'Join a team');
  await field(page, 'Invitation code').fill('K7MP 0O1I');
  await press(page, 'Continue');
  await expect(shown(page, /Codes never hold 0, O, 1 or I/)).toBeVisible();
  await field(page, 'Invitation code').fill(` ${inviteCode.toLowerCase().replace(/(....)/, '$1-')} `);
  await press(page, 'Continue');
  await press(page, 'Join the team');
  await expect(shown(page, 'Hay Barn')).toBeVisible();

  await tab(page, 'Settings').click();
  await press(page, "Teams I'm on");
  await press(page, "Leave Ana's team");
  await press(page, 'Leave the team');
  await expect(shown(page, "Ana's team")).toHaveCount(0);
  expect((await ana.call('GET /team')).items).toEqual([]);
});

test('notifications arrive live, catch up after a restart and open their subject', async ({ device, server }) => {
  const ana = await signUp(server.url);
  const cabin = await addProperty(ana);
  const cleo = await addMember(ana, { ...rolePresets.Cleaner, propertyIds: [cabin.id] });
  const guest = await addGuest(server.url, cabin);
  const page = await device(ana);
  await page.addInitScript(() => {
    window.alerts = [];
    window.Notification = class {
      static permission = 'default';
      static requestPermission = async () => (Notification.permission = 'granted');
      constructor(title, { body }) {
        window.alerts.push(`${title} / ${body}`);
      }
      close() {}
    };
  });
  const bell = (count) => page.getByRole('button', { name: `Notifications, ${count} new` });
  await page.goto('/home');
  await expect(shown(page, 'Lake Cabin')).toBeVisible();

  await cleo.call('POST /issues', { body: { propertyId: cabin.id, kind: 'damage', description: 'Cracked tile' } });
  await bell(1).click();
  await press(page, 'Turn on alerts');
  await expectAccessible(page);

  await server.stop();
  await server.start();
  await guest.call('POST /messages', { body: { text: 'Where are the towels?', category: 'question' } });
  await expect(shown(page, 'Where are the towels?')).toBeVisible();
  expect(await page.evaluate(() => window.alerts)).toEqual([
    'Lake Cabin / A guest sent a message: Where are the towels?',
  ]);

  await press(page, /Cleo Cleaner reported an issue/);
  await expect(page).toHaveURL(/\/issues\/[\w-]+$/);
  await expect.poll(async () => (await ana.call('GET /notifications')).unread).toBe(1);
});

test('behind a proxy that drops WebSockets, the bell still catches up', async ({ device, server }) => {
  const ana = await signUp(server.url);
  const guest = await addGuest(server.url, await addProperty(ana));
  const page = await device(ana);
  await page.clock.install();
  await page.routeWebSocket(/live/, (socket) => socket.close());
  await page.goto('/notifications');
  await expect(shown(page, 'Nothing new')).toBeVisible();
  await guest.call('POST /messages', { body: { text: 'Where are the towels?' } });
  await expect(async () => {
    await page.clock.runFor(5000);
    await expect(shown(page, 'Where are the towels?')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [50] });
});
