import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { Modal as WebModal, type ModalProps } from 'react-native';

type Props = Omit<ModalProps, 'onRequestClose'> & { onRequestClose(): void };

/** Hears Android's back gesture, and Escape, before the browser leaves the page. Safari has none. */
const { CloseWatcher } = globalThis as { CloseWatcher?: new () => { onclose(): void; destroy(): void } };

export const modalGone = async (): Promise<void> => undefined;

function Open({ onRequestClose, ...props }: Props) {
  // A watcher fires once, and the modal may stay open.
  const [requests, setRequests] = useState(0);
  const close = useEffectEvent(() => {
    setRequests(requests + 1);
    onRequestClose();
  });
  useEffect(() => {
    if (!CloseWatcher) return;
    const watcher = new CloseWatcher();
    watcher.onclose = () => close();
    return () => watcher.destroy();
  }, [requests]);
  return <WebModal animationType="fade" onRequestClose={CloseWatcher ? undefined : onRequestClose} {...props} />;
}

export function Modal(props: Props) {
  return useIsFocused() && <Open {...props} />;
}
