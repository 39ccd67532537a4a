import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { setStringAsync } from 'expo-clipboard';
import { Linking, Platform } from 'react-native';
import { cabinArrival, lakeCabin } from '../../../backend/test/support/lakeCabin';
import { mov } from '../../../backend/test/support/videos';
import { press } from './support/acts';
import { openApp, serverUrl } from './support/app';
import { network } from './support/network';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-video', () => {
  const { useState } = require('react');
  const { View } = require('react-native');
  // On Android, `play` returns a value, which an effect must not hand to React.
  const playerOf = (source) => ({
    source,
    play: jest.fn(() => null),
    pause() {},
    addListener: () => ({ remove() {} }),
  });
  return { useVideoPlayer: (source) => useState(() => playerOf(source))[0], VideoView: View };
});

test("arrival details hand over to the phone's clipboard, dialler, maps app and video player", async () => {
  const book = await lakeCabin(serverUrl);
  await book.upload('arrival', await mov(75));
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  openApp(`/g/${book.property.guestCode}`);
  await screen.findByText(/Saved for offline/);

  await press(/^Copy password/);
  expect(setStringAsync).toHaveBeenCalledWith(cabinArrival.wifiPassword);
  await press(/^Call Ana/, 'link');
  await press(/^I just arrived/);
  await press('Open in maps', 'link');
  const maps = Platform.OS === 'ios' ? 'https://maps.apple.com/?q=' : 'geo:0,0?q=';
  expect(openURL.mock.calls.flat()).toEqual(['tel:5550100199', `${maps}14%20Heron%20Point%20Road`]);

  await press('Play: Video, 1:15');
  const { player } = (await screen.findByLabelText('Video')).props;
  expect(player.source).toEqual({ uri: expect.stringMatching(/\/file\?sig=/), useCaching: false });
  await waitFor(() => expect(player.play).toHaveBeenCalled());
  expect(() => screen.unmount()).not.toThrow();
});

test('with no signal a search opens a saved page as native text, and its video says why it cannot play', async () => {
  const book = await lakeCabin(serverUrl, { layout: 'cards', themeFont: 'rounded' });
  await book.upload('rules', await mov(5));
  await book.edit('rules', { bodyHtml: '<h2>Neighbors</h2><p>Quiet after <b><i>ten</i></b></p>' });
  openApp(`/g/${book.property.guestCode}`);
  await screen.findByText(/Saved for offline/);
  act(() => network.disconnect());

  await press('Search');
  fireEvent.changeText(await screen.findByLabelText('Search the guidebook'), 'quiet');
  await press(/Quiet after/);
  expect(await screen.findByRole('heading', { name: 'Neighbors' })).toBeTruthy();
  expect(screen.getByText('ten')).toHaveStyle({ fontFamily: 'Nunito_700Bold_Italic', fontStyle: 'normal' });
  expect(screen.getByText('Videos need a connection.')).toBeTruthy();
});

test("printing hands the whole guidebook to the phone's browser, which needs no token", async () => {
  const book = await lakeCabin(serverUrl);
  const openURL = jest.spyOn(Linking, 'openURL').mockClear().mockResolvedValue(true);
  openApp(`/g/${book.property.guestCode}/settings`);
  await screen.findByText(/Saved for offline/);

  await press(/^Print or save as PDF/);
  await waitFor(() => expect(openURL).toHaveBeenCalledTimes(1));
  const { data } = await axios.get(openURL.mock.calls[0][0], { adapter: 'http', proxy: false });
  expect(data).toContain('Neighbors');
});
