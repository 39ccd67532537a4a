import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { PASSWORD, signUp } from '../../../backend/test/support/client';
import { openApp, serverUrl } from './support/app';
import { items } from './support/keychain';
import { network } from './support/network';

async function signInAs(email, password) {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('signing in keeps the token, and never the password, in the secure store', async () => {
  const { user } = await signUp(serverUrl);
  openApp('/sign-in');
  await signInAs(` ${user.email.toUpperCase()}`, PASSWORD);

  expect(await screen.findByText('Add your first property')).toBeTruthy();
  expect(JSON.parse(items.get('staff.session'))).toEqual({ token: expect.any(String), user });
});

test('an unreachable server says so and keeps what was typed', async () => {
  network.disconnect();
  openApp('/sign-in');
  await signInAs('ana@example.com', PASSWORD);

  expect(await screen.findByText("Can't connect, try again")).toBeTruthy();
  expect(screen.getByDisplayValue('ana@example.com')).toBeTruthy();
});
