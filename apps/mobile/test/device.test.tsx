import { afterEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform, ScrollView, Text, TextInput, View } from 'react-native';
import { FormScroll } from '@/lib/device/keyboard';
import { Modal, modalGone } from '@/lib/device/modal';
import { openApp } from './support/app';

afterEach(() => void jest.restoreAllMocks());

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
