import { createContext, useContext, useEffect, useRef, useState, type RefObject } from 'react';
import { ScrollView, TextInput, View, type ScrollViewProps, type ViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

export { KeyboardProvider as KeyboardRoot } from 'react-native-keyboard-controller';

/** Shrinks to the space above the keyboard. `inset` is the safe area that its content already keeps free. */
export function AboveKeyboard({ inset, ...view }: ViewProps & { inset: number }) {
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-inset} {...view} />;
}

/** `FormScroll` brings the focused field into view. */
export const focusInView = (input: TextInput) => input.focus();

/** Leaves room for the hint or error below a field. */
const BELOW_FIELD = 32;

interface Followed {
  field: RefObject<View | null>;
  /** Tells it the height that the form can show. */
  fit(room: number): void;
}

/** Makes the form treat a view as its focused field. Returns the way to stop. */
const FollowContext = createContext<((followed: Followed) => () => void) | undefined>(undefined);

/** Keeps the focused field in view as the keyboard takes room, which iOS leaves to the app. */
export function FormScroll({ children, ...props }: ScrollViewProps) {
  const view = useRef<ScrollView>(null);
  const content = useRef<View>(null!);
  const shown = useRef({ top: 0, height: 0 });
  const followed = useRef<Followed>(undefined);

  function reveal() {
    const field = followed.current?.field.current ?? TextInput.State.currentlyFocusedInput();
    // Measuring a field that is outside this scroll view calls nothing back.
    field?.measureLayout(content.current, (_x, top, _width, fieldHeight) => {
      const y = Math.min(top, top + fieldHeight + BELOW_FIELD - shown.current.height);
      if (y > shown.current.top) view.current?.scrollTo({ y });
    });
  }

  function resized(height: number) {
    const shrank = height < shown.current.height;
    shown.current.height = height;
    followed.current?.fit(height);
    if (shrank) reveal();
  }

  const [follow] = useState(() => (next: Followed) => {
    followed.current = next;
    next.fit(shown.current.height);
    reveal();
    return () => void (followed.current = undefined);
  });

  return (
    <ScrollView
      ref={view}
      innerViewRef={content}
      keyboardShouldPersistTaps="handled"
      onScroll={({ nativeEvent }) => void (shown.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => resized(nativeEvent.layout.height)}
      {...props}
    >
      <FollowContext value={follow}>{children}</FollowContext>
    </ScrollView>
  );
}

/** Scrolls itself into its form's view as it appears or grows. */
export function Unfolded(view: ViewProps) {
  const field = useRef<View>(null);
  const follow = useContext(FollowContext);
  return <View ref={field} onLayout={() => follow?.({ field, fit: () => undefined })()} {...view} />;
}

/** Holds a field in a web view, whose focus React Native cannot see. While `focused`, it fits above the keyboard. */
export function WebFieldFrame({ focused, style, ...view }: ViewProps & { focused: boolean }) {
  const field = useRef<View>(null);
  const follow = useContext(FollowContext);
  const [room, fit] = useState<number>();
  useEffect(() => (focused ? follow?.({ field, fit }) : undefined), [focused, follow]);
  return <View ref={field} style={[style, focused && { maxHeight: room }]} {...view} />;
}
