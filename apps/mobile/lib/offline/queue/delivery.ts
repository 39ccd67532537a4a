import { ApiError, unreachable } from '@/lib/api/errors';
import type { Transport } from '@/lib/api/transport';
import type { Jobs } from '../jobs';
import type { Device } from '../ports';
import { afterBatch, mayPassLater, nextBatch, nextPhoto } from './decisions';
import { photoPath, type PhotoEntry } from './entry';
import type { EntryStore } from './entryStore';

interface Parts {
  owner: string;
  device: Device;
  store: EntryStore;
  jobs: Jobs;
  transport: Transport;
  /** The server has answered for something in this lane. */
  onAnswer(lane: string): void;
  onPhotoRefused(photo: PhotoEntry): Promise<void>;
  onProgress(): void;
}

const isFinal = (error: unknown): error is ApiError => error instanceof ApiError && !mayPassLater(error.status);

/** Each lane has two jobs, so that records never wait for photos and no lane waits for another. */
export function createDelivery({ owner, device, store, jobs, transport, ...events }: Parts) {
  /** By photo: how often its upload has failed, how far it has got, and the upload that is running. */
  const failures = new Map<string, number>();
  const progress = new Map<string, number>();
  const uploads = new Map<string, Promise<unknown>>();

  async function sendBatch(lane: string, most?: number): Promise<boolean> {
    const batch = nextBatch(store.entries(), lane, most);
    if (batch.length === 0) return false;
    // Keys that start with a time sit together in the server's index.
    const operations = batch.map(({ id, at, route, params, body }) => ({ key: `${at} ${id}`, route, params, body }));
    const results = await transport.send(operations, new Date(device.clock.now()).toISOString()).catch((error) => {
      if (!isFinal(error)) throw error;
      return batch.length === 1 ? [{ status: error.status, error: error.detail }] : undefined;
    });
    // The request was refused as a whole, so halves find the entry that caused it.
    if (!results) return sendBatch(lane, batch.length >> 1);

    const answered = afterBatch(batch, results);
    await store.update(answered);
    if (answered.length > 0) events.onAnswer(lane);
    if (answered.some(({ state }) => state === 'uploading')) sendPhotos(lane);
    if (answered.length < batch.length) throw unreachable();
    return true;
  }

  function report(id: string, fraction?: number) {
    if (fraction === undefined) progress.delete(id);
    else progress.set(id, fraction);
    events.onProgress();
  }

  async function upload(photo: PhotoEntry) {
    const uri = await device.files.uri(photoPath(owner, photo.id));
    if (!uri) throw new ApiError(404, { code: 'no_file', message: 'This photo is no longer on the device.' });
    report(photo.id, 0);
    await transport.upload(photo.body, uri, (fraction) => progress.has(photo.id) && report(photo.id, fraction));
  }

  async function sendPhoto(lane: string): Promise<boolean> {
    const photo = nextPhoto(store.entries(), lane, failures);
    if (!photo) return false;
    const running = upload(photo);
    uploads.set(photo.id, running);
    try {
      await running;
      await store.update([{ ...photo, state: 'delivered' }]);
      failures.delete(photo.id);
    } catch (error) {
      failures.set(photo.id, (failures.get(photo.id) ?? 0) + 1);
      if (!isFinal(error)) throw error;
      await store.update([{ ...photo, state: 'refused', reason: error.message }]);
      await events.onPhotoRefused(photo);
    } finally {
      uploads.delete(photo.id);
      report(photo.id);
    }
    events.onAnswer(lane);
    return true;
  }

  // Another tab may have sent some of it while this one waited for the lock.
  const begin = store.load;
  const sendRecords = (lane: string) => jobs.run(`${owner}/records/${lane}`, { begin, step: () => sendBatch(lane) });
  const sendPhotos = (lane: string) => jobs.run(`${owner}/photos/${lane}`, { begin, step: () => sendPhoto(lane) });

  return {
    sendRecords,
    sendAll() {
      for (const { lane, state } of store.entries()) {
        if (state === 'waiting') sendRecords(lane);
        if (state === 'uploading') sendPhotos(lane);
      }
    },
    failures,
    progress,
    uploads,
  };
}
