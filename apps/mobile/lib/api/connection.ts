import { AppState } from 'react-native';
import { create } from 'zustand';
import { watchNetwork } from '@/lib/device/network';

/** `online` is false once the device has no network or a call found no server, until a call gets through. */
export const useConnection = create(() => ({ online: true }));

export function reportConnection(online: boolean): void {
  if (useConnection.getState().online !== online) useConnection.setState({ online });
}

/** Calls `listener` at the moments worth trying the server again: on reconnect and on return to the foreground. */
export function onWake(listener: () => void): () => void {
  let wasConnected = true;
  const stopNetwork = watchNetwork((connected) => {
    if (!connected) reportConnection(false);
    else if (!wasConnected) listener();
    wasConnected = connected;
  });
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => {
    stopNetwork();
    foreground.remove();
  };
}
