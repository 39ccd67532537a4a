import { useRef } from 'react';
import { ScrollView, TextInput, type ScrollViewProps, type View, type ViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

export { KeyboardProvider as KeyboardRoot } from 'react-native-keyboard-controller';

/** Shrinks to the space above the keyboard. `inset` is the safe area that its content already keeps free. */
export function AboveKeyboard({ inset, ...view }: ViewProps & { inset: number }) {
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-inset} {...view} />;
}

/** Leaves room for the hint or error below a field. */
const BELOW_FIELD = 32;

/** Keeps the focused field in view as the keyboard takes room, which iOS leaves to the app. */
export function FormScroll(props: ScrollViewProps) {
  const view = useRef<ScrollView>(null);
  const content = useRef<View>(null!);
  const shown = useRef({ top: 0, height: 0 });

  function resized(height: number) {
    const shrank = height < shown.current.height;
    shown.current.height = height;
    if (!shrank) return;
    // Measuring a field that is outside this scroll view calls nothing back.
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, top, _width, fieldHeight) => {
      const y = Math.min(top, top + fieldHeight + BELOW_FIELD - shown.current.height);
      if (y > shown.current.top) view.current?.scrollTo({ y });
    });
  }

  return (
    <ScrollView
      ref={view}
      innerViewRef={content}
      keyboardShouldPersistTaps="handled"
      onScroll={({ nativeEvent }) => void (shown.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => resized(nativeEvent.layout.height)}
      {...props}
    />
  );
}
