import { useIsFocused } from 'expo-router';
import { Modal as NativeModal, type ModalProps } from 'react-native';

/** Call it on closing a modal. It resolves once another modal or a picker may open. Only iOS has to wait. */
export const modalGone = async (): Promise<void> => undefined;

/**
 * Covers the whole window. Render it only while it is open; it may take another's place in the same render.
 * While a link or a notification has put another screen over its own, it steps aside.
 */
export function Modal(props: ModalProps) {
  return (
    useIsFocused() && <NativeModal statusBarTranslucent navigationBarTranslucent animationType="fade" {...props} />
  );
}
