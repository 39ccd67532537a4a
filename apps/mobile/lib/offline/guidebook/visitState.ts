import { createStore, type StoreApi } from 'zustand';
import type { EmergencyContact } from '@guestbook/domain/contract/pages';
import type { ShownGuidebook } from '@guestbook/domain/guidebook';
import type { ApiError } from '@/lib/api/errors';
import type { Stay } from '@/lib/api/guest';

export type SaveStatus =
  /** Not known yet. */
  | 'checking'
  | 'saving'
  | 'saved'
  /** Some of it is missing, or is older than what is on screen. */
  | 'interrupted'
  /** The device's storage is full or turned off. */
  | 'noRoom'
  /** This browser cannot start the app with no network. */
  | 'unsupported'
  /** A newer release of the app wrote what is on the device. */
  | 'newerFormat';

export interface SaveState {
  status: SaveStatus;
  done?: number;
  total?: number;
  /** When the server last confirmed the complete copy that is on the device. */
  updatedAt?: string;
}

export interface VisitState {
  guidebook?: ShownGuidebook;
  stay?: Stay;
  signature?: string;
  save: SaveState;
  /** Enough is on the device to open again with no signal. Undefined until storage has been read. */
  reopens?: boolean;
  savedImages: ReadonlySet<string>;
  /** Images that the running save will bring, so that screens need not fetch them too. */
  comingImages: ReadonlySet<string>;
  /** The server is slow to answer, or the last refresh failed. */
  behind?: boolean;
  error?: ApiError;
  /** The door access has changed since this visit first showed it. */
  doorChanged?: boolean;
  /** Why the copy was erased. */
  ended?: string;
  /** Whom to ask for a new code. Held only in memory, after the rest is erased. */
  contacts?: EmergencyContact[];
  /** The device had a copy, and its storage lost it. */
  evicted?: boolean;
}

export type VisitStore = StoreApi<VisitState>;

export const NO_IMAGES: ReadonlySet<string> = new Set();

export const createVisitStore = (guidebook?: ShownGuidebook): VisitStore =>
  createStore<VisitState>(() => ({
    guidebook,
    save: { status: 'checking' },
    savedImages: NO_IMAGES,
    comingImages: NO_IMAGES,
  }));
