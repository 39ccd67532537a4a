import { expect } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';

/** Waits until the control is there and can be pressed. */
export const press = async (name, role = 'button') =>
  void fireEvent.press(await screen.findByRole(role, { name, disabled: false }));

export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

export const see = async (text) => expect((await screen.findAllByText(text))[0]).toBeTruthy();
