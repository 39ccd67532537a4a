import { useRef } from 'react';
import { ScrollView, View, type ScrollViewProps, type TextInput, type ViewProps } from 'react-native';

export { Fragment as KeyboardRoot } from 'react';

/** Browsers make room for the keyboard themselves. */
export function AboveKeyboard({ inset: _inset, ...view }: ViewProps & { inset: number }) {
  return <View {...view} />;
}

/** Focusable, so that a keyboard can scroll it when it holds only text. */
export function FormScroll(props: ScrollViewProps) {
  return <ScrollView tabIndex={0} {...props} />;
}

/** In the middle, so that the error below the field shows too. */
export function focusInView(input: TextInput): void {
  input.focus();
  (input as TextInput & HTMLElement).scrollIntoView({ block: 'center' });
}

export function Unfolded(view: ViewProps) {
  const box = useRef<View & HTMLElement>(null);
  return <View ref={box} onLayout={() => box.current?.scrollIntoView({ block: 'nearest' })} {...view} />;
}

export function WebFieldFrame({ focused: _focused, ...view }: ViewProps & { focused: boolean }) {
  return <View {...view} />;
}
