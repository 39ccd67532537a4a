import { useFocusEffect, usePathname } from 'expo-router';
import { useCallback, useEffect, useId, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { colors, corners, sizes, space, tones } from '@/constants/tokens';
import { modalGone } from '@/lib/device/modal';
import { Button } from './Button';
import { LookContext, useLook, type Look } from './look';
import { SheetFrame } from './SheetFrame';
import { Text } from './Text';

interface Question {
  title: string;
  detail: string;
  /** The verb on the button that goes ahead. */
  action: string;
  /** For when "Cancel" could be read as going ahead. */
  refusal?: string;
  danger?: boolean;
}

const useOverlays = create<{
  hosts: string[];
  /** The `ScreenToast` of the screen that is showing. */
  screen?: string;
  /** That screen's theme, which a question over it shares. */
  look?: Look;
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

function Toast({ place }: { place: ViewStyle }) {
  const shown = useOverlays((state) => state.toast);
  if (!shown) return null;
  return (
    <View role="alert" style={[styles.lane, place]}>
      <View style={[styles.toast, shown.bad && styles.bad]}>
        <Text step="label" color={colors.onMain}>
          {shown.text}
        </Text>
      </View>
    </View>
  );
}

/** Draws the toast just above its own place in a screen, which is over the footer and the keyboard. */
export function ScreenToast({ lift }: { lift: number }) {
  const id = useId();
  const look = useLook();
  const mine = useOverlays(({ screen, hosts }) => screen === id && hosts.length <= 1);
  useFocusEffect(
    useCallback(() => {
      useOverlays.setState({ screen: id, look });
      return () => useOverlays.setState(({ screen }) => ({ screen: screen === id ? undefined : screen }));
    }, [id, look]),
  );
  return <View>{mine && <Toast place={{ bottom: lift }} />}</View>;
}

/** A question is about its screen, so a link or a notification that leads away answers no. */
function useNoOnLeaving() {
  const path = usePathname();
  const before = useRef(path);
  useEffect(() => {
    if (before.current !== path) useOverlays.getState().question?.answer(false);
    before.current = path;
  }, [path]);
}

/** Draws the question, and the toast where no screen does. iOS shows a modal only from the one on top, so the newest host draws them. */
export function Overlays() {
  const id = useId();
  const { hosts, question, screen, look } = useOverlays();
  const ownLook = useLook();
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => {
    useOverlays.setState((state) => ({ hosts: [...state.hosts, id] }));
    return () => useOverlays.setState((state) => ({ hosts: state.hosts.filter((host) => host !== id) }));
  }, [id]);
  useNoOnLeaving();
  if (hosts.at(-1) !== id) return null;

  return (
    <LookContext value={(screen && look) || ownLook}>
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
              <Button label={question.refusal ?? 'Cancel'} onPress={() => question.answer(false)} />
            </>
          }
        >
          <Text step="reading">{question.detail}</Text>
        </SheetFrame>
      )}
      {hosts.length > 1 ? (
        <Toast place={{ top: top + space.sm }} />
      ) : (
        !screen && <Toast place={{ bottom: bottom + sizes.bar + space.md }} />
      )}
    </LookContext>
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
