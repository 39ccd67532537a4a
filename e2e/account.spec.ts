import { PASSWORD, signUp } from '../backend/test/support/client';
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

test.describe('on a server for invited people', () => {
  test.use({ serverSettings: { SIGNUP: 'invited' } });

  test('sign-up leads to the invitation code once the first account exists', async ({ device, server }) => {
    await signUp(server.url);
    const page = await device();
    await page.goto('/sign-up');
    await expect(shown(page, 'You need an invitation')).toBeVisible();
    await expectAccessible(page);
    await press(page, 'Enter an invitation code');
    await expect(field(page, 'Invitation code')).toBeVisible();
  });
});
