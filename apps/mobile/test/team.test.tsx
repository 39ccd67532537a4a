import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform, Share } from 'react-native';
import { rolePresets } from '@guestbook/domain/roles';
import { addMember, addProperty, PASSWORD, signUp } from '../../../backend/test/support/client';
import { press, type } from './support/acts';
import { openApp, serverUrl } from './support/app';
import { items } from './support/keychain';
import { network } from './support/network';
import { tray } from './support/notifications';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: true }) },
  CameraView: require('react-native').View,
}));

async function hostAndCleaner() {
  const host = await signUp(serverUrl);
  const { id: propertyId } = await addProperty(host);
  const cleaner = await addMember(host, { ...rolePresets.Cleaner, propertyIds: [propertyId] });
  const report = (description) => cleaner.call('POST /issues', { body: { propertyId, kind: 'damage', description } });
  return { host, report };
}

test('a host finds a property among many, invites a manager and shares the link', async () => {
  const host = await signUp(serverUrl);
  for (let number = 1; number <= 9; number++) await addProperty(host, { name: `Apartment ${number}` });
  const chalet = await addProperty(host, { name: 'Chalet Élan' });
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  openApp('/team', host);
  await press('Invite someone');
  await press('Manager', 'radio');
  await press(/Message guests/, 'switch');
  await type('Search properties', 'elan');
  await press('Chalet Élan', 'checkbox');
  await press('Create invitation');
  await press('Share invitation');

  const [member] = (await host.call('GET /team')).items;
  expect(member).toMatchObject({ ...rolePresets.Manager, canViewMessages: false, propertyIds: [chalet.id] });
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(member.inviteUrl) });
});

test('an invitation link carries a newcomer through sign-up into the team', async () => {
  const host = await signUp(serverUrl);
  const propertyIds = [(await addProperty(host)).id];
  const { id, inviteCode } = await host.call('POST /team', { body: { role: 'Cleaner', propertyIds } });
  openApp(`/join/${inviteCode}`);
  await type('Your name', 'Cleo');
  await type('Email', `${id}@example.com`);
  await type('Password', PASSWORD);
  await press('Create account and join');

  expect(await screen.findByText('Lake Cabin')).toBeTruthy();
  expect(screen.queryByRole('tab', { name: 'Team' })).toBeNull();
});

test("a signed-in cleaner scans an invitation, after another site's QR code is turned down", async () => {
  const host = await signUp(serverUrl);
  const propertyIds = [(await addProperty(host)).id];
  const { inviteCode, inviteUrl } = await host.call('POST /team', { body: { role: 'Cleaner', propertyIds } });
  const scan = async (data) => fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', { data });
  openApp('/join', await signUp(serverUrl));
  await press('Scan the QR code');
  await scan(`https://example.com/join/${inviteCode}`);
  await screen.findByText("That QR code isn't a team invitation.");
  await scan(inviteUrl);
  await press('Join the team');

  expect(await screen.findByText('Lake Cabin')).toBeTruthy();
});

test('a reset link opens the password form, and a dead one leads to asking again', async () => {
  openApp('/reset#not-a-real-token');
  await type('New password', PASSWORD);
  await press('Set password');
  await screen.findByText(/This link has expired/);
  await press('Ask for a new link');

  expect(await screen.findByText('Ask for a reset link')).toBeTruthy();
});

test('with permission, an event shows as a system notification whose tap opens and reads it', async () => {
  const { host, report } = await hostAndCleaner();
  openApp('/notifications', host);
  await screen.findByText('Nothing new');
  expect(tray.status).toBe('undetermined');
  await press('Turn on alerts');
  await waitFor(() => expect(tray.status).toBe('granted'));

  const issue = await report('Cracked tile');
  await waitFor(() => expect(tray.requests.size).toBe(1));
  const [{ identifier, content, trigger }] = tray.requests.values();
  expect(content).toMatchObject({ title: 'Lake Cabin', data: { path: `/issues/${issue.id}` } });
  expect(trigger).toEqual(Platform.OS === 'android' ? { channelId: tray.channels[0] } : null);
  expect([tray.badge, tray.channels.length > 0]).toEqual([1, Platform.OS === 'android']);

  act(() => tray.tap(identifier));
  await waitFor(async () => expect((await host.call('GET /notifications')).unread).toBe(0));
  await waitFor(() => expect([tray.badge, tray.requests.size]).toEqual([0, 0]));
});

test('with permission denied the bell still counts, and catches up after a gap in the signal', async () => {
  tray.status = 'denied';
  const { host, report } = await hostAndCleaner();
  openApp('/team', host);
  await screen.findByText('Cleo Cleaner');
  await report('Cracked tile');
  await screen.findByRole('button', { name: 'Notifications, 1 new' });
  act(network.disconnect);
  await report('Torn curtain');
  act(network.connect);
  await press('Notifications, 2 new');
  expect(tray.requests.size).toBe(0);

  await press('Notification settings');
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await press('New issues', 'switch');
  await waitFor(async () =>
    expect((await host.call('GET /notifications/preferences')).kinds.issue_created).toBe(false),
  );
});

test('deleting the account clears the secure store', async () => {
  const host = await signUp(serverUrl);
  openApp('/settings', host);
  await press("Teams I'm on");
  await screen.findByText("You are not on a host's team");
  await press('Back');
  await press('Delete account');
  await type('Password', PASSWORD);
  await press('Delete for good');
  await screen.findByText('I forgot my password');

  expect([items.has('staff.session'), (await host.send('GET /account')).status]).toEqual([false, 401]);
});
