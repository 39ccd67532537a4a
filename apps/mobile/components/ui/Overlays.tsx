import { useEffect, useId } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { colors, corners, sizes, space, tones } from '@/constants/tokens';
import { modalGone } from '@/lib/device/modal';
import { Button } from './Button';
import { SheetFrame } from './SheetFrame';
import { Text } from './Text';

interface Question {
  title: string;
  detail: string;
  /** The verb on the button that goes ahead. */
  action: string;
  danger?: boolean;
}

const useOverlays = create<{
  hosts: string[];
  question?: Question & { answer(yes: boolean): void };
  toast?: { text: string; bad: boolean };
}>(() => ({ hosts: [] }));

/** Asks in a sheet, on every platform. */
export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const answer = (yes: boolean) => {
      useOverlays.setState({ question: undefined });
      void modalGone().then(() => resolve(yes));
    };
    useOverlays.setState({ question: { ...question, answer } });
  });
}

let toastTimer: ReturnType<typeof setTimeout> | undefined;

function showToast(text: string, bad: boolean) {
  useOverlays.setState({ toast: { text, bad } });
  AccessibilityInfo.announceForAccessibility(text);
  clearTimeout(toastTimer);
  toastTimer = setTimeout(() => useOverlays.setState({ toast: undefined }), bad ? 6000 : 2500);
}

export const toast = (text: string) => showToast(text, false);
export const toastError = (error: unknown) => showToast(error instanceof Error ? error.message : String(error), true);

/** Draws the question and the toast. iOS shows a modal only from the one on top, so the newest host draws them. */
export function Overlays() {
  const id = useId();
  const { hosts, question, toast: shown } = useOverlays();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    useOverlays.setState((state) => ({ hosts: [...state.hosts, id] }));
    return () => useOverlays.setState((state) => ({ hosts: state.hosts.filter((host) => host !== id) }));
  }, [id]);
  if (hosts.at(-1) !== id) return null;

  return (
    <>
      {question && (
        <SheetFrame
          title={question.title}
          onClose={() => question.answer(false)}
          footer={
            <>
              <Button
                kind={question.danger ? 'destroy' : 'main'}
                label={question.action}
                onPress={() => question.answer(true)}
              />
              <Button label="Cancel" onPress={() => question.answer(false)} />
            </>
          }
        >
          <Text step="reading">{question.detail}</Text>
        </SheetFrame>
      )}
      {shown && (
        <View role="alert" style={[styles.lane, { top: top + sizes.bar + space.sm }]}>
          <View style={[styles.toast, shown.bad && styles.bad]}>
            <Text step="label" color={colors.onMain}>
              {shown.text}
            </Text>
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lane: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: corners.card,
    backgroundColor: colors.mainPressed,
  },
  bad: { backgroundColor: tones.bad.text },
});
