import type { files } from '@/lib/device/files';

/** The part of AsyncStorage that the queue uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

export interface Clock {
  now(): number;
  /** Returns the way to cancel. */
  after(milliseconds: number, then: () => void): () => void;
}

/** All that syncing needs of a device, passed in so that the same code runs on phones, in browsers and under Node. */
export interface Device {
  storage: KeyValueStorage;
  files: typeof files;
  clock: Clock;
  /** Runs `work` while no other tab runs work of this name. */
  exclusive(name: string, work: () => Promise<void>): Promise<void>;
  newId(): string;
}
