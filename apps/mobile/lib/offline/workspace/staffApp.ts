import { create } from 'zustand';
import { keepAppOffline, type AppKept } from '@/lib/device/offlineApp';

const AGAIN_AFTER_MS = 15_000;

/** Whether the staff screens themselves open with no network, which in a browser is not a given. */
export const useStaffApp = create<{ kept?: AppKept }>(() => ({}));

/** Stores them, and keeps trying while that is interrupted or there is no room. Returns the way to stop. */
export function keepStaffApp(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;
  async function attempt() {
    const kept = await keepAppOffline('staff');
    if (stopped) return;
    useStaffApp.setState({ kept });
    if (kept === 'interrupted' || kept === 'noRoom') timer = setTimeout(() => void attempt(), AGAIN_AFTER_MS);
  }
  void attempt();
  return () => {
    stopped = true;
    clearTimeout(timer);
  };
}
