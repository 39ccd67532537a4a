import AsyncStorage from '@react-native-async-storage/async-storage';
import { onWake, useConnection } from '@/lib/api/connection';
import { files } from '@/lib/device/files';
import { newId } from '@/lib/device/ids';
import { tabs } from '@/lib/device/tabs';
import type { Device } from './ports';
import { queueFolder } from './queue/entry';
import type { Queue } from './queue/queue';

export const thisDevice: Device = {
  storage: AsyncStorage,
  files,
  exclusive: tabs.exclusive,
  newId,
  clock: {
    now: () => Date.now(),
    after(milliseconds, then) {
      const timer = setTimeout(then, milliseconds);
      return () => clearTimeout(timer);
    },
  },
};

/** Sends now, on reconnect, on return to the foreground and when any call gets through. Returns the way to stop. */
export function keepSending(owner: string, queue: Queue): () => void {
  queue.start();
  const stops = [
    onWake(() => queue.wake()),
    useConnection.subscribe(({ online }) => online && queue.wake('answer')),
    tabs.onStorageChange(queueFolder(owner), queue.start),
    queue.stop,
  ];
  return () => stops.forEach((stop) => stop());
}
