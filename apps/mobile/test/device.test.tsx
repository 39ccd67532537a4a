import { execFileSync } from 'node:child_process';
import { afterEach, expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Appearance, Platform, ScrollView, Share, Text, TextInput, View } from 'react-native';
import { FormScroll, Unfolded, WebFieldFrame } from '@/lib/device/keyboard';
import { Modal, modalGone } from '@/lib/device/modal';
import { shareText } from '@/lib/device/share';

let mockFocused = true;
jest.mock('expo-router', () => ({ useIsFocused: () => mockFocused }));
jest.mock('expo-router/entry', () => ({}));

afterEach(() => {
  jest.restoreAllMocks();
  mockFocused = true;
});

const sheet = (name) => (
  <View>
    <Modal key={name}>
      <Text>{name}</Text>
    </Modal>
  </View>
);

test('a modal that replaces another waits on iOS until that one has gone', async () => {
  await modalGone();
  render(sheet('Menu'));
  expect(screen.getByText('Menu')).toBeTruthy();

  screen.rerender(sheet('Assign'));
  expect(screen.queryByText('Assign') === null).toBe(Platform.OS === 'ios');
  expect(await screen.findByText('Assign')).toBeTruthy();
});

test('on iOS a modal whose screen is left stays until the share sheet over it has gone', async () => {
  const closing = jest.fn();
  jest.spyOn(Share, 'share').mockReturnValue(new Promise((resolve) => closing.mockImplementation(resolve)));
  render(sheet('Plan'));
  await screen.findByText('Plan');
  const sharing = shareText('A link');

  mockFocused = false;
  screen.rerender(sheet('Plan'));
  expect(screen.queryByText('Plan') !== null).toBe(Platform.OS === 'ios');
  closing();
  await sharing;
  await waitFor(() => expect(screen.queryByText('Plan')).toBeNull());
});

test('a form scrolls to the focused field only when the keyboard would cover it', () => {
  const field = { measureLayout: (_within, found) => found(0, 700, 300, 48) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  render(<FormScroll testID="form" />);
  const { scrollTo } = screen.UNSAFE_getByType(ScrollView).instance;
  const form = screen.getByTestId('form');
  const resize = (height) => fireEvent(form, 'layout', { nativeEvent: { layout: { height } } });
  resize(650);
  fireEvent.scroll(form, { nativeEvent: { contentOffset: { y: 200 } } });

  resize(600);
  expect(scrollTo).not.toHaveBeenCalled();
  resize(300);
  expect(scrollTo).toHaveBeenCalledWith({ y: 480 });
});

test("a web view's field is scrolled to and fits above the keyboard while it has the focus", () => {
  const form = (focused) => (
    <FormScroll testID="form">
      <WebFieldFrame testID="editor" focused={focused} />
    </FormScroll>
  );
  render(form(false));
  const { scrollTo } = screen.UNSAFE_getByType(ScrollView).instance;
  jest.spyOn(View.prototype, 'measureLayout').mockImplementation((_within, found) => found(0, 120, 300, 300));
  const resize = (height) => fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height } } });
  resize(650);
  screen.rerender(form(true));
  resize(220);
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 120 });
  expect(screen.getByTestId('editor')).toHaveStyle({ maxHeight: 220 });

  screen.rerender(form(false));
  expect(screen.getByTestId('editor')).not.toHaveStyle({ maxHeight: 220 });
});

test('a picker that unfolds below the edge of its form is scrolled into view', () => {
  render(
    <FormScroll testID="form">
      <Unfolded testID="picker" />
    </FormScroll>,
  );
  const { scrollTo } = screen.UNSAFE_getByType(ScrollView).instance;
  jest.spyOn(View.prototype, 'measureLayout').mockImplementation((_within, found) => found(0, 480, 300, 260));
  fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height: 500 } } });
  fireEvent(screen.getByTestId('picker'), 'layout');
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 272 });
});

test('the app starts in its light look, whatever the phone is set to', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  require('../index');
  expect(setColorScheme).toHaveBeenCalledWith('light');
});

test('the native project declares only what the app uses', () => {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const { ios, android } = JSON.parse(execFileSync(process.execPath, command, { env }))._internal.modResults;
  expect(ios.infoPlist).toMatchObject({ UIBackgroundModes: ['processing'], UIUserInterfaceStyle: 'Light' });
  expect(ios.infoPlist.NSMicrophoneUsageDescription).toBeUndefined();
  expect(ios.entitlements).toEqual({});

  const [application] = android.manifest.manifest.application;
  expect(application.$).toMatchObject({ 'android:supportsRtl': 'false', 'android:usesCleartextTraffic': 'true' });
  expect(application.service).toMatchObject([{ $: { 'tools:node': 'remove' } }]);
  expect(application['meta-data'].map(({ $ }) => $['android:name'])).toContain(
    'expo.modules.notifications.default_notification_icon',
  );
});
