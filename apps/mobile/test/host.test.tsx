import { beforeAll, expect, jest, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';
import Svg from 'react-native-svg';
import { files } from '@/lib/device/files';
import { WebFieldFrame } from '@/lib/device/keyboard';
import { queryClient } from '@/lib/hooks/queryClient';
import { addGuest, addMember, signUp } from '../../../backend/test/support/client';
import { openGuidebook } from '../../../backend/test/support/guidebooks';
import { jpeg } from '../../../backend/test/support/pictures';
import { mov } from '../../../backend/test/support/videos';
import { press, type } from './support/acts';
import { openApp, serverUrl } from './support/app';
import { network } from './support/network';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));
// Stands in for the native decoder: a 48-megapixel picture whose file is over the limit until it is shrunk twice.
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri, size = { width: 6000, height: 8000 }) {
      const saveAsync = async () => ({ uri: size.height > 2000 ? `${uri}.large` : `${uri}.small` });
      return {
        resize: (wanted) => this.manipulate(uri, wanted),
        renderAsync: async () => ({ ...size, saveAsync, release() {} }),
      };
    },
  },
}));
// The editor itself runs in a web view, and is tested in a browser.
jest.mock('expo/dom/internal', () => {
  const { View } = require('react-native');
  return { WebView: (props) => <View testID="web view" {...props} /> };
});
// The router's test library swaps in a mock that the sortable list cannot run on.
jest.dontMock('react-native-reanimated');
// Compiling it on a cold cache takes longer than a query waits.
beforeAll(() => void require('@/components/ui/DragList'));

const start = async () => openGuidebook(await signUp(serverUrl));

function cached(name, bytes) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  return file.uri;
}

const willPick = (asset) => launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets: [asset] });

test('a cover picked for a new property is shrunk, survives a restart, and is uploaded once the property exists', async () => {
  const host = await signUp(serverUrl);
  cached('cover.large', Buffer.alloc(2_200_000));
  cached('cover.small', await jpeg());
  willPick({ uri: cached('cover', 'unreadable'), exif: {} });
  const firstRun = openApp('/properties/new', host);
  await type('Name', 'Lake Cabin');
  await press('Add a cover photo');
  await screen.findByText('Change cover');

  firstRun.unmount();
  queryClient.clear();
  new File(Paths.cache, 'cover.small').delete();
  openApp('/properties/new', host);
  await screen.findByText('Change cover');
  await press('Save');

  expect(await screen.findByText('Add the door code')).toBeTruthy();
  await waitFor(async () => expect((await host.call('GET /properties')).items[0].cover?.kind).toBe('image'));
  expect(screen.queryByText(/Kept as a draft/)).toBeNull();
  await waitFor(async () => expect(await files.list(`drafts/${host.user.id}`)).toEqual([]));
});

test('a page keeps its text through a failed save, and leaves a newer title alone', async () => {
  const book = await start();
  openApp(`/properties/${book.id}/pages/${book.pageIds.rules}`, book.host);
  const editor = await screen.findByTestId('web view');
  await act(() => editor.props.onFocusChange(true));
  expect(screen.UNSAFE_getByType(WebFieldFrame).props.focused).toBe(true);
  await act(() => editor.props.onChange('<p>No parties</p>'));
  expect(screen.getByRole('switch', { name: /Show to guests/ })).toBeChecked();

  network.disconnect();
  await book.edit('rules', { title: 'Cabin rules' });
  await press('Save');
  await screen.findByText("Can't connect, try again");
  network.connect();
  await press('Save');

  expect(await screen.findByText('1 of 11 pages shown to guests. Tap one to write it.')).toBeTruthy();
  expect(await book.page('rules')).toMatchObject({ title: 'Cabin rules', bodyHtml: '<p>No parties</p>' });
});

test('pages move without dragging, and a switch that could not be saved springs back', async () => {
  const book = await start();
  openApp(`/properties/${book.id}/guidebook`, book.host);
  await press('Move I just arrived');
  await press('Move down');
  await waitFor(async () => expect((await book.pages())[0].type).toBe('welcome'));

  network.disconnect();
  await press('Show House rules', 'switch');
  await screen.findByText("Can't connect, try again");
  await waitFor(() => expect(screen.getByRole('switch', { name: 'Show House rules' })).not.toBeChecked());
});

test('a video over a limit is never sent, and a .mov that fails goes on a retry, to a page kept hidden', async () => {
  const book = await start();
  let uploads = 0;
  network.intercept((config, pass) =>
    config.url === '/media' && ++uploads === 1 ? Promise.reject(new Error()) : pass(),
  );
  openApp(`/properties/${book.id}/arrival`, book.host);
  await type('Parking', 'By the shed');
  await press(/Show to guests/, 'switch');
  await waitFor(async () => expect((await book.arrival()).awaitingContent).toBe(false));

  const video = { uri: cached('tour.mov', await mov(20)), duration: 20_000, fileSize: 4000 };
  for (const [excess, words] of [
    [{ duration: 660_000 }, 'This video is over the 10 minute limit.'],
    [{ fileSize: 201 * 1024 * 1024 }, 'This video is over the 200 MB limit.'],
  ]) {
    willPick({ ...video, ...excess });
    await press('Add video');
    await screen.findByText(words);
  }
  expect(uploads).toBe(0);

  willPick(video);
  await press('Add video');
  await press('Retry');
  await screen.findByText('Remove video 1');
  expect(await book.arrival()).toMatchObject({ visible: false, media: [{ kind: 'video', durationSec: 20 }] });
});

test('a corrected door code is saved as typed and keeps the guest code', async () => {
  const book = await start();
  const guest = await addGuest(serverUrl, book.property);
  openApp(`/properties/${book.id}/arrival`, book.host);
  await type('Door access', "0042# it's ");
  expect(screen.getByLabelText('Door access').props).toMatchObject({ autoCorrect: false, spellCheck: false });
  await press('Save');
  await press(/A correction/, 'radio');
  await press('Save the change');

  await screen.findByText('Saved. Guests can see it.');
  expect((await guest.call('GET /guest/sync')).arrival.doorAccess).toBe("0042# it's ");
});

test('the link goes to the share sheet, the QR to a local file and the sign to the browser', async () => {
  const book = await start();
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  openApp(`/properties/${book.id}/share`, book.host);

  await press('Share link');
  expect(share.mock.calls[0][0].message).toContain(`/g/${book.property.guestCode}\n`);

  const { instance } = await waitFor(() => screen.UNSAFE_getByType(Svg));
  instance.toDataURL = (done) => done('iVBO\nRw==\n');
  await press('Share the QR image');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*png$/), expect.anything()),
  );
  expect([...(await new File(shareAsync.mock.calls[0][0]).bytes())]).toEqual([0x89, 0x50, 0x4e, 0x47]);

  await press('Print a sign');
  await waitFor(() => expect(openURL).toHaveBeenCalledWith(expect.stringContaining(`${book.id}/sign?sig=`)));
});

test("a member sees a property's work and none of the host's editors", async () => {
  const book = await start();
  openApp(`/properties/${book.id}`, await addMember(book.host, { propertyIds: [book.id] }));
  await screen.findByText('History');
  expect(screen.queryAllByText(/^(Edit|Guidebook|Arrival|Share|Local guide|Analytics)$/)).toEqual([]);
});
