import { addProperty, PASSWORD, signUp } from '../backend/test/support/client';
import { openMailbox } from '../backend/test/support/mailbox';
import { test as base, expect, expectAccessible, field, press, shown } from './support/test';

const NEW_PASSWORD = 'a brand new password';

const withMail = base.extend({
  async mailbox({ browserName: _ }, use) {
    const mailbox = await openMailbox();
    await use(mailbox);
    await mailbox.stop();
  },
  serverSettings: ({ mailbox }, use) => use(mailbox.settings),
});

withMail(
  'a reset by mail signs out other devices, which return to their place',
  async ({ device, server, mailbox }) => {
    const ana = await signUp(server.url);
    const laptop = await device(ana);
    await laptop.goto('/settings/notifications');
    await press(laptop, 'Guest messages', 'switch');
    await expectAccessible(laptop);

    const phone = await device();
    await phone.goto('/sign-in');
    await press(phone, 'I forgot my password');
    await expect(phone.getByRole('button', { name: 'Send the link' })).toBeVisible();
    await field(phone, 'Email').fill(ana.user.email);
    await press(phone, 'Send the link');
    await expect(shown(phone, 'Check your email')).toBeVisible();
    await expect.poll(() => mailbox.mails).toHaveLength(1);
    await phone.goto('about:blank');
    await phone.goto(/http\S+/.exec(mailbox.mails[0].text)[0]);
    await field(phone, 'New password').fill(NEW_PASSWORD);
    await press(phone, 'Set password');
    await expect(shown(phone, 'Add your first property')).toBeVisible();

    await expect(shown(laptop, 'Sign in to carry on')).toBeVisible();
    await field(laptop, 'Email').fill(ana.user.email);
    await field(laptop, 'Password').fill(NEW_PASSWORD);
    await press(laptop, 'Sign in');
    await expect(laptop.getByRole('switch', { name: 'Guest messages' })).not.toBeChecked();
  },
);

base('a host changes their name and password, signs out, and deletes the account', async ({ device, server }) => {
  const ana = await signUp(server.url);
  await addProperty(ana);
  const page = await device(ana);
  await page.goto('/settings');
  await press(page, /Ana Host/);
  await field(page, 'Your name').fill('Ana Ruiz');
  await press(page, 'Save');
  await expect(shown(page, 'Ana Ruiz')).toBeVisible();
  await press(page, 'Change password');
  await field(page, 'Current password').fill(PASSWORD);
  await field(page, 'New password').fill(NEW_PASSWORD);
  await press(page, 'Set password');
  await expect(shown(page, 'Password changed')).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Sign out');
  await press(page, 'I forgot my password');
  await expect(shown(page, /This server sends no email/)).toBeVisible();
  await press(page, 'Back to sign in');
  await field(page, 'Email').fill(ana.user.email);
  await field(page, 'Password').fill(NEW_PASSWORD);
  await press(page, 'Sign in');

  await press(page, 'Settings', 'tab');
  await press(page, 'Delete account');
  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Delete for good');
  await expect(shown(page, 'This is not your password.')).toBeVisible();
  await field(page, 'Password').fill(NEW_PASSWORD);
  await press(page, 'Delete for good');
  await expect(shown(page, 'Your account has been deleted')).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Lake Cabin|Ana Ruiz/);
});
