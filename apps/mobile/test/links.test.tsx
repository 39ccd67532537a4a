import { afterEach, expect, jest, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Modal, Platform } from 'react-native';
import { signUp } from '../../../backend/test/support/client';
import { cabinWithCrew } from '../../../backend/test/support/crew';
import { furnishedGuidebook } from '../../../backend/test/support/guidebooks';
import { press, see, type } from './support/acts';
import { openApp, serverUrl } from './support/app';
import { links } from './support/links';

afterEach(() => void jest.restoreAllMocks());

test('a link that starts the app opens its guidebook, and the next link opens another', async () => {
  const first = await furnishedGuidebook(await signUp(serverUrl));
  const second = await furnishedGuidebook(first.host, { name: 'Beach House' });
  const scans = async () => (await first.host.call('GET /analytics', { query: { days: 7 } })).qrScans;
  links.launchedBy = `https://stay.example.com/g/${first.code}?via=qr`;
  // On a slow Android start, the router has given up on the link and offers the start screen.
  openApp(Platform.OS === 'android' ? '/' : links.launchedBy);
  await press(/House rules/);
  await see('Quiet after ten');
  expect(links.launchedBy === null).toBe(Platform.OS === 'android');

  await links.open(`guestbook://g/${second.code}?via=qr`);
  await screen.findByRole('heading', { name: 'Beach House' });
  await waitFor(async () => expect(await scans()).toBe(2));
});

test('a link puts aside an open sheet with its words, and withdraws a question', async () => {
  const { host, id } = await cabinWithCrew(serverUrl);
  openApp(`/properties/${id}/checklist`, host);
  await press(/Wipe the counters/);
  await type('Task', 'Wipe the table');
  await press('Close');
  await see('Discard this change?');
  // iOS freezes when two presented modals close together.
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);

  await links.open('guestbook://p');
  await screen.findByLabelText('Plan code');
  expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);

  act(() => router.back());
  expect(await screen.findByDisplayValue('Wipe the table')).toBeTruthy();
  expect(screen.queryByText('Discard this change?')).toBeNull();
});

test('after a link starts the app, the back button leads up before it closes the app', async () => {
  const handlers = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  const taken = () => [...handlers].reverse().some((handler) => handler());
  openApp('/code');
  await screen.findByRole('button', { name: 'Back' });

  await act(async () => expect(taken()).toBe(true));
  expect(await screen.findByText("I'm a guest")).toBeTruthy();
  await waitFor(() => expect(taken()).toBe(false));
});
