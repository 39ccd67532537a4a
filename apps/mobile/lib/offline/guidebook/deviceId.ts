import { noteCleared, onThawAfterClearing } from '@/lib/device/clearedTab';
import { newId } from '@/lib/device/ids';
import { secrets } from '@/lib/device/secrets';
import { tabs } from '@/lib/device/tabs';

const SECRET = 'guest.device';

let unsaved: string | undefined;

/** The secret by which the server knows this device's stays. If it cannot be stored, it lasts until the app closes. */
export async function deviceId(): Promise<string> {
  const saved = await secrets.read(SECRET).catch(() => null);
  if (saved) return saved;
  const id = (unsaved ??= newId());
  await secrets.write(SECRET, id).catch(() => undefined);
  return id;
}

export async function forgetDeviceId(): Promise<void> {
  unsaved = undefined;
  noteCleared();
  await secrets.remove(SECRET);
}

/** Calls `listener` when another tab, or a later page of this one, has cleared the stay data. Returns the way to stop. */
export function onClearedElsewhere(listener: () => unknown): () => void {
  async function check() {
    if (await secrets.read(SECRET)) return;
    unsaved = undefined;
    noteCleared();
    listener();
  }
  const stops = [tabs.onStorageChange(SECRET, check), onThawAfterClearing(check)];
  return () => stops.forEach((stop) => stop());
}
