import { PASSWORD, signUp } from '../backend/test/support/client';
import { openMailbox } from '../backend/test/support/mailbox';
import { expect, expectAccessible, field, press, shown, test } from './support/test';

test('check 1: a new host signs up and sees the empty prompt', async ({ device }) => {
  const page = await device();
  await page.goto('/');
  await expect(shown(page, "I'm a guest")).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Host or team sign-in');
  await press(page, 'Create an account');
  await field(page, 'Your name').fill('Ana Ruiz');
  await field(page, 'Email').fill('Ana@Example.com ');
  await field(page, 'Password').fill('short');
  await press(page, 'Create account');
  await expect(shown(page, 'Use at least 8 characters.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Create account');
  await expect(shown(page, 'Add your first property')).toBeVisible();
  await expectAccessible(page);
});

test('a wrong password and an unreachable server each say so', async ({ device, server }) => {
  const { user } = await signUp(server.url);
  const page = await device();
  await page.goto('/sign-in');
  await field(page, 'Email').fill(user.email);
  await field(page, 'Password').fill('not the password');
  await press(page, 'Sign in');
  await expect(shown(page, 'The email or password is not right.')).toBeVisible();
  await server.stop();
  await press(page, 'Sign in');
  await expect(shown(page, "Can't connect, try again")).toBeVisible();
  await expect(field(page, 'Email')).toHaveValue(user.email);
});

test.describe('on a server that sends mail and is for invited people', () => {
  const mailed = test.extend({
    async mailbox({}, use) {
      const mailbox = await openMailbox();
      await use(mailbox);
      await mailbox.stop();
    },
    serverSettings: ({ mailbox }, use) => use({ ...mailbox.settings, SIGNUP: 'invited' }),
  });

  mailed(
    'sign-up asks for an invitation, and a mailed link sets a password once',
    async ({ device, server, mailbox }) => {
      const { user } = await signUp(server.url);
      const page = await device();
      await page.goto('/sign-up');
      await expect(shown(page, 'You need an invitation')).toBeVisible();
      await press(page, 'I already have an account');
      await press(page, 'I forgot my password');
      await expect(shown(page, 'Send the link')).toBeVisible();
      await field(page, 'Email').fill(user.email);
      await press(page, 'Send the link');
      await expect(shown(page, 'Check your email')).toBeVisible();
      await expect.poll(() => mailbox.to(user.email)).toHaveLength(1);
      const [link] = /http\S+/.exec(mailbox.to(user.email)[0].text);

      for (const result of ['Add your first property', 'This link has expired or was already used']) {
        const opened = await device();
        await opened.goto(link);
        await field(opened, 'New password').fill('another good password');
        await press(opened, 'Set password');
        await expect(shown(opened, result)).toBeVisible();
      }
    },
  );
});
