import { ScrollView, type ScrollViewProps, type ViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

export { KeyboardProvider as KeyboardRoot } from 'react-native-keyboard-controller';

/** Shrinks to the space above the keyboard. `inset` is the safe area that its content already keeps free. */
export function AboveKeyboard({ inset, ...view }: ViewProps & { inset: number }) {
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-inset} {...view} />;
}

/** Both systems scroll the focused field back into view when its scroll view shrinks. */
export function FormScroll(props: ScrollViewProps) {
  return <ScrollView keyboardShouldPersistTaps="handled" {...props} />;
}
