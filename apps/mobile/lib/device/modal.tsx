import { useEffect, useLayoutEffect, useState } from 'react';
import { Modal as NativeModal, Platform, type ModalProps } from 'react-native';

// iOS refuses to present or dismiss a modal while another is leaving, and React Native does not try again.
// An unmounted modal reports nothing, so modals there leave with no animation and the next step waits a moment.
const takesTurns = Platform.OS === 'ios';
const LEAVING_MS = 120;

let leaving: Promise<void> | undefined;

function noteLeaving() {
  const mine: Promise<void> = new Promise<void>((resolve) => setTimeout(resolve, LEAVING_MS)).then(() => {
    if (leaving === mine) leaving = undefined;
  });
  leaving = mine;
}

/** Call it on closing a modal. It resolves once the modal below may close too, or a picker may open. */
export async function modalGone(): Promise<void> {
  if (takesTurns) noteLeaving();
  while (leaving) await leaving;
}

/** Covers the whole window. Render it only while it is open; it may take another's place in the same render. */
export function Modal(props: ModalProps) {
  const [visible, setVisible] = useState(!takesTurns);
  useLayoutEffect(() => (takesTurns ? noteLeaving : undefined), []);
  useEffect(() => {
    if (leaving) void modalGone().then(() => setVisible(true));
    // Whether another modal left in this render is known only after it.
    // eslint-disable-next-line react-hooks/set-state-in-effect
    else setVisible(true);
  }, []);
  return (
    <NativeModal
      statusBarTranslucent
      navigationBarTranslucent
      animationType={takesTurns ? 'none' : 'fade'}
      visible={visible}
      {...props}
    />
  );
}
