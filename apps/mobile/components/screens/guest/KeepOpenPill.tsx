import { Pill } from '@/components/ui/Pill';

/** For a guidebook that is on screen with no signal, and would not open again. */
export const KeepOpenPill = () => (
  <Pill tone="attention" icon="cloud-offline-outline" label="Weak signal, not saved yet. Keep this page open." />
);
