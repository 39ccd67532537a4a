import { afterEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { router } from 'expo-router';
import fc from 'fast-check';
import { AppState } from 'react-native';
import { imagesToSave } from '@guestbook/domain/savedGuidebook';
import { files } from '@/lib/device/files';
import { eraseCopy, isComplete, readCopy, saveCopy, savedImages } from '@/lib/offline/guidebook/copy';
import { readShelf } from '@/lib/offline/guidebook/shelf';
import { Client, signUp } from '../../../backend/test/support/client';
import { furnishedGuidebook } from '../../../backend/test/support/guidebooks';
import fixture from './fixtures/savedGuidebook.json';
import { press } from './support/acts';
import { openApp, serverUrl } from './support/app';
import { items } from './support/keychain';
import { network } from './support/network';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: require('@jest/globals').jest.fn() },
  CameraView: require('react-native').View,
}));
afterEach(() => void jest.restoreAllMocks());

const saved = () => screen.findByText(/^Saved for offline/);
const offline = () => screen.findByText('Offline. Showing the saved copy.');
const cabin = async () => furnishedGuidebook(await signUp(serverUrl));
const counts = ({ host }) => host.call('GET /analytics', { query: { days: 7 } });
function restart(path = '/') {
  screen.unmount();
  openApp(path);
}

test('check 4: a typed code is saved, reopens in airplane mode, and is erased once the host replaces it', async () => {
  const book = await cabin();
  openApp('/');
  await press("I'm a guest");
  fireEvent.changeText(await screen.findByLabelText('Guest code'), ` ${book.code.toLowerCase()}`);
  await press('Open guidebook');
  await saved();
  expect(await savedImages(book.code)).toEqual(new Set([book.photo.id]));
  expect(await AsyncStorage.getItem('guidebooks')).not.toContain('0042#');

  network.disconnect();
  restart();
  await offline();
  expect(screen.getByText('0042#')).toBeTruthy();
  await press(/House rules/);
  expect(await screen.findByText('Quiet after ten')).toBeTruthy();

  await book.host.call('POST /properties/:id/code', { params: book.params });
  act(() => network.connect());
  expect(await screen.findByText(/host has changed the code/)).toBeTruthy();
  expect([await readCopy(book.code), await savedImages(book.code), await readShelf()]).toEqual([
    undefined,
    new Set(),
    [],
  ]);
});

test('a WiFi sign-in page or a failing server leaves the copy, and a return to the foreground refreshes it', async () => {
  const book = await cabin();
  const foreground = () =>
    act(async () =>
      AppState.addEventListener.mock.calls.forEach(([type, tell]) => type === 'change' && tell('active')),
    );
  const answerWith = (status, data) => network.intercept(async (config) => ({ status, data, headers: {}, config }));
  AppState.addEventListener.mockClear();
  openApp(`/g/${book.code}`);
  await saved();

  answerWith(200, '<h1>Accept the terms</h1>');
  await foreground();
  await offline();
  answerWith(500, { error: { code: 'internal', message: 'Something went wrong.' } });
  await foreground();
  await screen.findByText("Can't update right now. Showing the saved copy.");
  expect((await readCopy(book.code)).guidebook.arrival.doorAccess).toBe('0042#');

  await book.editArrival({ doorAccess: '7781' });
  network.restore();
  await foreground();
  await screen.findByText('7781');
  await saved();
});

test('the camera: denied it leaves a note, a foreign QR code sends nothing, and ours is a scan', async () => {
  const book = await cabin();
  Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false }).mockResolvedValue({ granted: true });
  openApp('/code');
  await press('Scan the QR code');
  expect(await screen.findByText(/camera is turned off/)).toBeTruthy();

  restart('/code');
  await press('Scan the QR code');
  const scan = async (data) => fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', { data });
  await scan(book.code);
  expect(await screen.findByText(/isn't for one of our guidebooks/)).toBeTruthy();
  await scan(book.property.guestUrl);
  await saved();
  expect(await counts(book)).toMatchObject({ qrScans: 1, codeOpens: 0 });
});

test('a link counts one scan; a lost stay reopens silently; clearing erases only once the server has', async () => {
  const book = await cabin();
  openApp(`/g/${book.code}?via=qr`);
  await saved();
  const [{ stay }] = await readShelf();
  await new Client(serverUrl, stay.token).call('DELETE /guest/stay');
  restart(`/g/${book.code}/settings`);
  await waitFor(async () => expect((await readShelf())[0].stay.stayId).not.toBe(stay.stayId));
  expect(await counts(book)).toMatchObject({ qrScans: 1, codeOpens: 0 });

  await AsyncStorage.setItem(`draft/${stay.stayId}/message`, '"Hello"');
  await press('Clear my stay data');
  await press(/Also delete/, 'checkbox');
  act(() => network.disconnect());
  await press('Clear data');
  await screen.findByText(/^Your stay data is still here.*untick the box/);
  expect(await readCopy(book.code)).toBeDefined();

  act(() => network.connect());
  await press('Clear data');
  await screen.findByText("I'm a guest");
  expect([await AsyncStorage.getAllKeys(), [...items.keys()], await readCopy(book.code)]).toEqual([[], [], undefined]);
  expect((await book.host.call('GET /properties/:id/share', { params: book.params })).devices).toBe(0);
});

test('clearing names unsent messages, even under a replaced code, and leaves nothing of any guidebook', async () => {
  const first = await cabin();
  const second = await furnishedGuidebook(first.host, { name: 'Beach House' });
  openApp(`/g/${first.code}`);
  await saved();
  act(() => network.disconnect());
  act(() => router.navigate(`/g/${first.code}/messages`));
  fireEvent.changeText(await screen.findByLabelText('Message'), 'We are locked out');
  await press('Send');
  await screen.findByText(/Waiting to send/);
  await first.host.call('POST /properties/:id/code', { params: first.params });
  act(() => network.connect());
  await screen.findByText(/host has changed the code/);
  await screen.findByText('1 message has not been sent');
  await screen.findByText('We are locked out');

  restart(`/g/${second.code}/settings`);
  await saved();
  await press('Clear my stay data');
  await screen.findByText('1 message has not been sent');
  await press('Clear without sending');
  await screen.findByText("I'm a guest");
  expect([await AsyncStorage.getAllKeys(), await readCopy(second.code)]).toEqual([[], undefined]);
  expect((await first.host.call('GET /properties/:id/share', { params: second.params })).devices).toBe(1);
});

test('a link to another guidebook opens that one, and the start reopens the last', async () => {
  const first = await cabin();
  const second = await furnishedGuidebook(first.host, { name: 'Beach House' });
  openApp(`/g/${first.code}`);
  await saved();
  act(() => router.navigate(`/g/${second.code}?via=qr`));
  await screen.findByText('Beach House');
  await saved();
  expect(await counts(first)).toMatchObject({ qrScans: 1, codeOpens: 1 });

  network.disconnect();
  restart();
  expect(await screen.findByText('Beach House')).toBeTruthy();
});

test('a full disk is told as it is, and a guidebook over 6 MB is saved once there is room', async () => {
  const book = await cabin();
  for (let page = 0; page < 33; page++) {
    const body = { title: `Trail ${page}`, bodyHtml: `<p>${'pine '.repeat(39_000)}</p>`, visible: true, offline: true };
    await book.host.call('POST /properties/:id/pages', { params: book.params, body });
  }
  const write = jest.spyOn(files, 'write').mockRejectedValue(new Error('ENOSPC'));
  openApp(`/g/${book.code}`);
  await screen.findByText(/storage is full/);
  expect(screen.getByText('0042#')).toBeTruthy();

  write.mockRestore();
  await press('Try again');
  await saved();
  expect(JSON.stringify(await readCopy(book.code)).length).toBeGreaterThan(6_000_000);
});

const TEXT_PATH = 'guidebooks/K7MPX4QD/guidebook.json';

test("today's stored format opens, also when the app died while replacing its file", async () => {
  await AsyncStorage.setItem('guidebooks', JSON.stringify(fixture.index));
  await files.write(TEXT_PATH, JSON.stringify(fixture.copy));
  new File(Paths.document, TEXT_PATH).moveSync(new File(Paths.document, `${TEXT_PATH}.next`));
  network.disconnect();
  openApp('/');
  await offline();
  expect(screen.getByText('0042#')).toBeTruthy();
});

test('what a newer version stored is refused and left as it is', async () => {
  const book = await cabin();
  const newer = JSON.stringify({ ...fixture.index, format: 2 });
  await AsyncStorage.setItem('guidebooks', newer);
  openApp(`/g/${book.code}`);
  await screen.findByText('0042#');
  await screen.findByText(/newer version/);
  expect([await AsyncStorage.getItem('guidebooks'), await readCopy(book.code)]).toEqual([newer, undefined]);
});

test('wherever refreshes are cut, a complete copy gives way only to a complete one, and no image is fetched twice', async () => {
  const { guidebook } = fixture.copy;
  const refresh = fc.record({
    images: fc.subarray([...'abcdefg']),
    offline: fc.boolean(),
    cutAfter: fc.option(fc.nat(12), { nil: Infinity }),
  });
  const { write, remove } = files;

  const property = fc.asyncProperty(fc.array(refresh, { minLength: 1, maxLength: 6 }), async (refreshes) => {
    await eraseCopy('CODE');
    let whole;
    for (const [revision, { images, offline, cutAfter }] of refreshes.entries()) {
      const page = { ...guidebook.pages[0], offline, images: images.map((id) => ({ id })) };
      const next = { etag: String(revision), guidebook: { ...guidebook, pages: [page] } };
      let steps = 0;
      const untilCut =
        (work) =>
        async (...values) =>
          steps++ < cutAfter ? work(...values) : Promise.reject(new Error('Cut'));
      jest.spyOn(files, 'write').mockImplementation(untilCut(write));
      jest.spyOn(files, 'remove').mockImplementation(untilCut(remove));

      const had = await savedImages('CODE');
      const fetched = [];
      const download = untilCut((id) => new Uint8Array([fetched.push(id)]));
      const saving = { signal: new AbortController().signal, urgent: new Set(), download, onProgress() {} };
      const finished = await saveCopy('CODE', next, saving).then(
        () => true,
        () => false,
      );

      const [copy, held] = [await readCopy('CODE'), await savedImages('CODE')];
      expect(fetched.filter((id) => had.has(id))).toEqual([]);
      if (finished) expect([copy.etag, held]).toEqual([next.etag, new Set(imagesToSave(next.guidebook))]);
      if (whole) expect([[whole.etag, next.etag].includes(copy.etag), isComplete(copy, held)]).toEqual([true, true]);
      if (copy && isComplete(copy, held)) whole = copy;
    }
  });
  await fc.assert(property, { seed: 3, numRuns: 80 });
});
