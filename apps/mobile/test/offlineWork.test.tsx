import { beforeEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult } from 'expo-background-task';
import { Paths } from 'expo-file-system';
import { AppState } from 'react-native';
import { useSession } from '@/lib/api/session';
import { files } from '@/lib/device/files';
import { drafts } from '@/lib/offline/drafts';
import { cabinWithCrew } from '../../../backend/test/support/crew';
import { jpeg } from '../../../backend/test/support/pictures';
import { press, see } from './support/acts';
import { openApp, serverUrl } from './support/app';
import { runBackgroundTask } from './support/background';
import { camera } from './support/camera';
import { network } from './support/network';
import { tray } from './support/notifications';

jest.mock('expo-image-picker', () => require('./support/camera').imagePicker);
jest.mock('expo-image-manipulator', () => require('./support/camera').imageManipulator);

beforeEach(() => void camera.reset());

const FORTY = Array.from({ length: 40 }, (_, index) => ({ id: `task-${index}`, text: `Task ${index + 1}.` }));

const leaveApp = () =>
  act(() => AppState.addEventListener.mock.calls.forEach(([type, tell]) => type === 'change' && tell('background')));

/** Leaves only what is on disk. */
async function killApp() {
  await screen.unmountAsync();
  useSession.setState({ known: false, session: undefined });
}

test('a whole turnover done offline survives a restart and a cleared cache, and is sent in the background', async () => {
  const { id, host, cleaner, board, current } = await cabinWithCrew(serverUrl, FORTY);
  const photo = await jpeg(64, 48);
  tray.status = 'granted';
  openApp('/home', cleaner);
  await see('All sent');
  await killApp();

  network.disconnect();
  openApp(board);
  await press('Start turnover');
  await press('Task 1.', 'checkbox');
  await screen.findByRole('checkbox', { name: 'Task 1.', checked: true });
  // With no layout, the list mounts only its first rows.
  const actions = require('@/lib/offline/workspace/current').workspaceOf(cleaner.user).actionsFor(id);
  await act(() => Promise.all(FORTY.slice(1).map((item) => actions.tick(item.id, true))));
  camera.next = Array(11).fill(photo);
  const [damage, ...rooms] = await require('@/lib/device/picker').pickPhotos('library', 11);
  const { id: turnoverId } = await current();
  await act(() => actions.addPhotos(turnoverId, rooms));
  await act(() => actions.reportIssue({ kind: 'damage', description: 'The hob is cracked' }, [damage]));
  await press('Submit turnover');
  await press('Submit');
  await see('Offline: 43 changes and 11 photos waiting');
  await leaveApp();
  await waitFor(() => expect(tray.requests.get('unsent-work').content.body).toContain('43 changes and 11 photos'));

  const reminder = tray.requests.get('unsent-work');
  await killApp();
  for (const entry of Paths.cache.list()) entry.delete();
  const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(stored).toContain('Tick: Task 40.');
  expect(stored).not.toContain('file:');
  openApp(board);
  await see(/waiting for signal/i);
  await see('Offline: 43 changes and 11 photos waiting');
  await killApp();

  tray.requests.set('unsent-work', reminder);
  expect(await runBackgroundTask()).toBe(BackgroundTaskResult.Failed);
  network.restore();
  expect(await runBackgroundTask()).toBe(BackgroundTaskResult.Success);

  const turnover = await current();
  expect([turnover.status, turnover.ticks.length]).toEqual(['ready', 40]);
  expect(turnover.media.map(({ status }) => status)).toEqual(Array(10).fill('ready'));
  expect((await host.call('GET /issues')).items).toMatchObject([{ media: [{ status: 'ready' }] }]);
  expect([tray.requests.has('unsent-work'), await files.list(`queue/${cleaner.user.id}/photos`)]).toEqual([false, []]);
});

test("a proxy's 401 ends no session; signing out warns, clears access details and keeps the work", async () => {
  const { id, cleaner, board, current } = await cabinWithCrew(serverUrl);
  const owner = cleaner.user.id;
  openApp(board, cleaner);
  await see('All sent');
  network.intercept(() => ({ status: 401, headers: {}, data: 'Authorization Required' }));
  await press('Start turnover');
  await see('Offline: 1 change waiting');
  await drafts.write(owner, `property/${id}/arrival`, { doorAccess: '0042#' });
  await killApp();

  openApp('/settings');
  await press('Sign out');
  await see(/The host doesn't have 1 change yet/);
  await press('Sign out anyway');
  await waitFor(() => expect(useSession.getState().session).toBeUndefined());
  expect(await files.list(`workspace/${owner}/properties`)).toEqual([]);
  expect(await drafts.read(owner, `property/${id}/arrival`)).toBeUndefined();
  await screen.findByLabelText('Email');
  await killApp();

  network.restore();
  openApp('/home', cleaner);
  await waitFor(async () => expect((await current()).status).toBe('in_progress'));
});
