import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { Modal as WebModal, type ModalProps } from 'react-native';

type Props = Omit<ModalProps, 'onRequestClose'> & { onRequestClose(): void };

/** Hears Android's back gesture, and Escape, before the browser leaves the page. Safari has none. */
const { CloseWatcher } = globalThis as { CloseWatcher?: new () => { onclose(): void; destroy(): void } };

/** The ways to close what is open, the topmost last. */
const open: (() => void)[] = [];

// The browser's own Back closes what is on top. Browsers allow that once per tap on the page, so nobody is trapped.
globalThis.navigation?.addEventListener('navigate', (event) => {
  const backward =
    event.navigationType === 'traverse' && event.destination.index < (navigation.currentEntry?.index ?? 0);
  if (!backward || !event.userInitiated || !event.cancelable || open.length === 0) return;
  event.preventDefault();
  open.at(-1)?.();
});

export const modalGone = async (): Promise<void> => undefined;

function Open({ onRequestClose, ...props }: Props) {
  // A watcher fires once, and the modal may stay open.
  const [requests, setRequests] = useState(0);
  const close = useEffectEvent(() => {
    setRequests(requests + 1);
    onRequestClose();
  });
  useEffect(() => {
    const closer = () => close();
    open.push(closer);
    return () => void open.splice(open.indexOf(closer), 1);
  }, []);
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
