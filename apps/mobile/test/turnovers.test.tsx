import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { addGuest } from '../../../backend/test/support/client';
import { cabinWithCrew } from '../../../backend/test/support/crew';
import { jpeg } from '../../../backend/test/support/pictures';
import { press, see, type } from './support/acts';
import { openApp, serverUrl } from './support/app';
import { camera } from './support/camera';
import { network } from './support/network';

jest.mock('expo-image-picker', () => require('./support/camera').imagePicker);
jest.mock('expo-image-manipulator', () => require('./support/camera').imageManipulator);

beforeEach(() => void camera.reset());

async function tick(name) {
  await press(name, 'checkbox');
  await screen.findByRole('checkbox', { name, checked: true });
}

const statuses = ({ media }) => media.map(({ itemId, status }) => ({ itemId, status }));

test('check 7: a cleaner starts, checks every item and submits, and the host is told', async () => {
  const { host, cleaner, current } = await cabinWithCrew(serverUrl);
  openApp('/home', cleaner);
  await press('Lake Cabin');
  await press('Access');
  await see('Door');
  await press('Close');
  await press('Start turnover');
  await tick('Put away the dishes');
  await tick('Wipe the counters');

  await press('Submit turnover');
  await see('1 task and 1 photo missing');
  await press('Bedroom · Not done · Needs a photo');
  await tick('Make the bed');

  camera.allowed = false;
  await press('Take photo: Make the bed');
  await see(/The camera is off for this app/);
  camera.next = [await jpeg()];
  await press('Add photos');
  await screen.findByLabelText(/^Open photo 1/);
  await press('Close');

  await press('Submit turnover');
  await press('Submit');
  await see('Ready for Guests');
  await waitFor(async () => expect(statuses(await current())).toEqual([{ itemId: 'bed', status: 'ready' }]));
  expect(await current()).toMatchObject({ status: 'ready', incomplete: false, submittedByName: 'Cleo Cleaner' });
  expect((await host.call('GET /notifications')).items.map(({ kind }) => kind)).toContain('turnover_submitted');
});

test('photos and a draft report come back after the system closes the app behind the camera', async () => {
  const { host, cleaner, board, current } = await cabinWithCrew(serverUrl);
  async function shootAndRestart(button) {
    Object.assign(camera, { next: [await jpeg()], closesApp: true });
    await press(button);
    await waitFor(() => expect(camera.pending).not.toBeNull());
    await screen.unmountAsync();
    openApp('/home', cleaner);
  }

  openApp(board, cleaner);
  await shootAndRestart('Take photo: Make the bed');
  await see('Photos (1)');
  await waitFor(async () => expect(statuses(await current())).toEqual([{ itemId: 'bed', status: 'ready' }]));

  network.disconnect();
  await press('Report');
  await press('Damage', 'radio');
  await type('What is wrong?', 'The hob is cracked');
  await shootAndRestart('Take photo');
  await screen.findByDisplayValue('The hob is cracked');
  await screen.findByLabelText('Open photo 1');
  await press('Send report');
  await see('1 open issue');
  await press(/^Issues/, 'tab');
  await see('Not sent yet');

  act(network.connect);
  await waitFor(async () => {
    const { items } = await host.call('GET /issues');
    expect(items).toMatchObject([{ kind: 'damage', description: 'The hob is cracked', media: [{ status: 'ready' }] }]);
  });
});

test('a host confirms a cleaning in doubt, reads its record, prints it and resolves an issue', async () => {
  const { id, host, cleaner, board, current } = await cabinWithCrew(serverUrl, []);
  const params = { id: (await current()).id };
  const [{ version: seen }] = (await cleaner.call('GET /workspace/details', { query: { ids: id } })).items;
  const guest = await addGuest(serverUrl, await host.call('GET /properties/:id', { params: { id } }));
  await guest.call('POST /guest/checkout', {
    body: { checkedItemIds: [], notes: '', issue: { kind: 'maintenance', description: 'The tap drips' } },
  });
  await cleaner.call('POST /turnovers/:id/start', { params, body: { seen } });
  await cleaner.call('POST /turnovers/:id/submit', { params, body: { seen, note: 'All good' } });

  openApp(board, host);
  await see('Was it cleaned after the guest left?');
  await press('Yes, it is ready');
  await see('Ready for Guests');

  // The test phone has doubled text, so the board's summary is brief.
  await press('Already reported: 1 open issue');
  await press(/^The tap drips/);
  await press('Resolve');
  await press('Mark resolved');
  await see(/^Resolved by Ana Host/);
  await press('Back');
  await press('Back');

  await press('More');
  await press('History');
  await press(/^Cleo Cleaner/);
  await see('All good');
  const opened = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await press('Print report');
  await waitFor(() => expect(opened).toHaveBeenCalled());
  const page = await require('axios').get(opened.mock.calls[0][0], { adapter: 'http', proxy: false });
  expect(page.data).toContain('All good');
});

test('a host writes a checklist and assigns its turnover', async () => {
  const { id, host, cleaner, current } = await cabinWithCrew(serverUrl, []);
  openApp(`/properties/${id}/turnover`, host);
  await press('Write the checklist');
  await press('Paste a list');
  await type('Your list', 'Porch:\n- Sweep\n- Shake the mat');
  await press('Add 2 tasks');
  await press('Add task to Porch');
  await type('Task', 'Water the fern');
  await press('Done');
  await press('Save');
  await see('Checklist saved');

  await press('Assign');
  await press('Cleo Cleaner', 'radio');
  await press(/^Due day/);
  await press(/ 15$/, 'radio');
  await press('Save');
  await see('Assigned to Cleo Cleaner');
  const { items, assigneeId, dueAt } = await current();
  expect(items.map(({ section, text }) => `${section}: ${text}`)).toEqual([
    'Porch: Sweep',
    'Porch: Shake the mat',
    'Porch: Water the fern',
  ]);
  expect([assigneeId, new Date(dueAt).getDate(), new Date(dueAt).getHours()]).toEqual([cleaner.user.id, 15, 15]);
});

test('a long checklist is reordered by position, with only its first rows drawn', async () => {
  const tasks = Array.from({ length: 500 }, (_, index) => ({ text: `Task ${index + 1}` }));
  const { id, host, current } = await cabinWithCrew(serverUrl, tasks);
  openApp(`/properties/${id}/checklist`, host);
  await press('Reorder');
  await press('Move Task 2, position 2');
  expect(screen.queryByText('Task 400')).toBeNull();
  await type('Move to position', '501');
  await press('Move');
  await see('Enter a number from 1 to 500.');
  await type('Move to position', '400');
  await press('Move');
  await see('Task 2 is now 400 of 500');
  await press('Save');
  await see('Checklist saved');
  const order = (await current()).items.map(({ text }) => text);
  expect([order[1], order[399], order.length]).toEqual(['Task 3', 'Task 2', 500]);
});
