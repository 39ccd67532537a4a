import { create } from 'zustand';
import type { Picked } from '@/lib/device/picker';
import { useUser } from './session';

const useWaiting = create<Record<string, Picked | undefined>>(() => ({}));

/** The photo picked for a record that is not saved yet. Like the form's text, it is still there after a step back. */
export function useWaitingPhoto(form: string) {
  const key = `${useUser().id}/${form}`;
  return [useWaiting((all) => all[key]), (photo?: Picked) => useWaiting.setState({ [key]: photo })] as const;
}
