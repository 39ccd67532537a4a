import { afterEach, beforeAll, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Directory, Paths } from 'expo-file-system';
import { router } from 'expo-router';
import { Linking, Platform, Share } from 'react-native';
import { queryClient } from '@/lib/hooks/queryClient';
import { addGuest, addProperty, signUp } from '../../../backend/test/support/client';
import { jpeg } from '../../../backend/test/support/pictures';
import { mov } from '../../../backend/test/support/videos';
import { press, type } from './support/acts';
import { openApp, serverUrl } from './support/app';
import { camera } from './support/camera';
import { network } from './support/network';

jest.mock('expo-image-picker', () => ({
  ...require('./support/camera').imagePicker,
  UIImagePickerPreferredAssetRepresentationMode: {},
}));
jest.mock('expo-image-manipulator', () => require('./support/camera').imageManipulator);
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  return {
    ...actual,
    __esModule: true,
    default: { ...actual.default, expoConfig: { scheme: 'guestbook', extra: {} } },
  };
});

// On a cold cache, compiling these takes longer than a test waits for a screen.
beforeAll(() => {
  require('@/components/screens/staff');
  require('@/components/screens/guestExtras');
});

afterEach(() => {
  Constants.expoConfig.extra = {};
  camera.reset();
});

async function cabin() {
  const host = await signUp(serverUrl);
  const property = await addProperty(host, { lat: 39, lng: -120 });
  return { host, property, params: { id: property.id }, home: `/g/${property.guestCode}` };
}

test('a host drops a pin on the native map, which opens around the property', async () => {
  Constants.expoConfig.extra = { hasMapKey: true };
  const { host, params } = await cabin();
  openApp(`/properties/${params.id}/places`, host);
  await press('Add a place');
  await type('Name', 'Sand Harbor');
  await waitFor(() =>
    expect(screen.getByTestId('map').props.initialRegion).toMatchObject({ latitude: 39, longitude: -120 }),
  );
  fireEvent(screen.getByTestId('map'), 'press', { nativeEvent: { coordinate: { latitude: 39.2, longitude: -119.9 } } });
  fireEvent(screen.getByTestId('marker'), 'dragEnd', {
    nativeEvent: { coordinate: { latitude: 39.19812345, longitude: -119.93 } },
  });
  expect(screen.getByDisplayValue('39.198123, -119.93')).toBeTruthy();
  await press('Save');

  expect(await screen.findByText('Pinned on the map')).toBeTruthy();
  expect((await host.call('GET /properties/:id/places', { params })).items).toMatchObject([
    { lat: 39.198123, lng: -119.93 },
  ]);
});

test('a guest gets the map where it can run, hearts at once, and shares a plan', async () => {
  const { host, params, home } = await cabin();
  await host.call('POST /properties/:id/places', {
    params,
    body: { name: 'Drip', category: 'coffee', lat: 39.1, lng: -120.05 },
  });
  const opened = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const shared = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const app = openApp(`${home}/places`);
  await press('Open in maps: Drip');
  const ios = Platform.OS === 'ios';
  await waitFor(() =>
    expect(opened).toHaveBeenCalledWith(expect.stringMatching(ios ? /^https:\/\/maps\.apple/ : /^geo:/)),
  );
  expect(screen.queryAllByTestId('marker').map(({ props }) => props.title)).toEqual(ios ? ['Drip'] : []);

  const answer = {};
  network.intercept((config, pass) =>
    config.url.includes('favorites') ? new Promise((_, reject) => (answer.fail = reject)) : pass(),
  );
  await press('Favorite Drip', 'checkbox');
  await screen.findByRole('checkbox', { checked: true });
  await waitFor(() => answer.fail(new Error('Network Error')));
  await screen.findByRole('checkbox', { checked: false });

  await press('Add to plan: Drip');
  fireEvent.press(await screen.findByLabelText('Add to plan'));
  await screen.findByText('Planned');
  await press('My plans', 'tab');
  await press(/Our trip/);
  await press('Share');
  await press('Share link');
  await waitFor(() => expect(shared).toHaveBeenCalled());
  app.unmount();

  openApp(new URL(shared.mock.calls[0][0].message).pathname);
  expect(await screen.findByText('Shared with you, read only')).toBeTruthy();
  expect(screen.getByText('Drip')).toBeTruthy();
});

test('a checkout and a message written with no signal wait, arrive, and are kept until cleared', async () => {
  const { host, home } = await cabin();
  openApp(`${home}/checkout`);
  await type('Notes for the host', 'Keys are in the box');
  // Android may close the app while the camera is open.
  Object.assign(camera, { next: [await jpeg()], closesApp: true });
  await press('Take photo');
  await waitFor(() => expect(camera.pending).not.toBeNull());
  await screen.unmountAsync();
  openApp(`${home}/checkout`);
  await screen.findByLabelText('Open photo 1');
  await screen.findByDisplayValue('Keys are in the box');
  act(network.disconnect);
  await press('Submit checkout');
  await press('Check out');
  await screen.findByText('Waiting to send');
  await press('Messages', 'tab');
  await type('Message', 'I left a charger');
  await press('Send');
  await screen.findByText(/· Waiting to send$/);

  act(network.connect);
  await screen.findByText(/· Sent$/);
  expect((await host.call('GET /inbox')).items).toMatchObject([{ unread: 1, last: { text: 'I left a charger' } }]);
  expect((await host.call('GET /checkouts')).items).toMatchObject([{ notes: 'Keys are in the box' }]);
  await press('Checkout', 'tab');
  expect(await screen.findByText('You are checked out')).toBeTruthy();

  screen.unmount();
  queryClient.clear();
  network.disconnect();
  openApp(`${home}/messages`);
  expect(await screen.findByText('I left a charger')).toBeTruthy();
  expect(screen.getByText(/· Sent$/)).toBeTruthy();

  act(() => router.navigate(`${home}/settings`));
  await press('Clear my stay data');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Clear data' })).toBeEnabled());
  await press('Clear data');
  await screen.findByText("I'm a guest");
  expect(new Directory(Paths.document, 'guidebooks').list()).toEqual([]);
});

test("a host sees a video's progress, and is told that a new guest code needs new signs", async () => {
  const { host, property, params } = await cabin();
  await addGuest(serverUrl, property);
  await host.call('PATCH /properties/:id/arrival', { params, body: { doorAccess: '1111' } });
  const held = {};
  network.intercept(async (config, pass) => {
    if (config.url !== '/media') return pass();
    config.onUploadProgress({ progress: 0.4 });
    await new Promise((resolve) => (held.release = resolve));
    return pass();
  });
  openApp(`/properties/${params.id}/arrival`, host);
  camera.next = [await mov(20)];
  await press('Add video');
  await screen.findByText(/^Uploading .*, 40%$/);
  held.release();
  await screen.findByText('Remove video 1');

  await type('Door access', '2222');
  await press('Save');
  expect(await screen.findByText(/Printed signs need replacing/)).toBeTruthy();
});

test('a host reads the inbox, answers once through a lost reply, and opens the checkout and analytics', async () => {
  const { host, property } = await cabin();
  const guest = await addGuest(serverUrl, property, { via: 'qr' });
  await guest.call('POST /messages', { body: { text: 'Is there a grill?' } });
  await guest.call('POST /guest/checkout', { body: { notes: 'Lovely stay' } });
  const app = openApp('/inbox', host);
  await press(/Is there a grill/);
  await type('Message', 'Behind the shed');
  network.intercept((config, pass) =>
    config.method === 'post' && config.url === '/messages'
      ? pass().then(() => Promise.reject(new Error('Lost')))
      : pass(),
  );
  await press('Send');
  await screen.findByText("Can't connect, try again");
  network.restore();
  await press('Send');
  await waitFor(() => expect(screen.queryByDisplayValue('Behind the shed')).toBeNull());
  expect((await guest.call('GET /messages')).items).toMatchObject([
    { readAt: expect.any(String) },
    { text: 'Behind the shed' },
  ]);

  await press('See checkout');
  await screen.findByText('Lovely stay');
  app.unmount();
  openApp('/analytics', host);
  expect(await screen.findByLabelText('QR scans: 1')).toBeTruthy();
});
