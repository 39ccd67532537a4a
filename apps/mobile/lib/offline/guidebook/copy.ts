import type { ShownGuidebook } from '@guestbook/domain/guidebook';
import { guidebookFolder, imagesToSave, storable } from '@guestbook/domain/savedGuidebook';
import { files } from '@/lib/device/files';
import { FORMAT, parseStored, takeOffShelf } from './shelf';

const DOWNLOADS_AT_ONCE = 3;

export interface Copy {
  etag: string;
  guidebook: ShownGuidebook;
}

const textPath = (code: string) => `${guidebookFolder(code)}/guidebook.json`;
const imageFolder = (code: string) => `${guidebookFolder(code)}/images`;
const imagePath = (code: string, id: string) => `${imageFolder(code)}/${id}.jpg`;

export async function readCopy(code: string): Promise<Copy | undefined> {
  const text = await files.readText(textPath(code));
  return text ? parseStored<Copy>(text) : undefined;
}

export async function savedImages(code: string): Promise<Set<string>> {
  const paths = await files.list(imageFolder(code));
  return new Set(paths.map((path) => path.slice(path.lastIndexOf('/') + 1, path.lastIndexOf('.'))));
}

export const savedImageUri = (code: string, id: string) => files.uri(imagePath(code, id));

export const isComplete = ({ guidebook }: Copy, images: ReadonlySet<string>) =>
  imagesToSave(guidebook).every((id) => images.has(id));

interface Saving {
  signal: AbortSignal;
  download(id: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Images on screen, which go first. */
  urgent: ReadonlySet<string>;
  onProgress(saved: ReadonlySet<string>, missing: ReadonlySet<string>): void;
}

async function fetchImages(code: string, saved: Set<string>, missing: Set<string>, saving: Saving) {
  const waiting = new Set(missing);
  const failures: unknown[] = [];
  async function work() {
    while (failures.length === 0 && !saving.signal.aborted) {
      const id = [...saving.urgent].find((one) => waiting.has(one)) ?? waiting.values().next().value;
      if (id === undefined) return;
      waiting.delete(id);
      await files.write(imagePath(code, id), await saving.download(id));
      saved.add(id);
      missing.delete(id);
      saving.onProgress(saved, missing);
    }
  }
  // Every download ends before this does, so nothing is written after an erase.
  await Promise.all(Array.from({ length: DOWNLOADS_AT_ONCE }, () => work().catch((error) => failures.push(error))));
  if (failures.length > 0) throw failures[0];
}

/**
 * Makes `next` the saved copy. A complete copy is replaced only once every new image is on disk, by one
 * whole-or-absent write. With no complete copy to lose, the text goes first: it holds the door code.
 */
export async function saveCopy(code: string, next: Copy, saving: Saving): Promise<void> {
  const [last, saved] = await Promise.all([readCopy(code), savedImages(code)]);
  const wanted = new Set(imagesToSave(next.guidebook));
  const missing = new Set([...wanted].filter((id) => !saved.has(id)));
  const kept = last && missing.size > 0 && isComplete(last, saved) ? last : undefined;

  async function commit() {
    if (last?.etag === next.etag) return;
    const text = JSON.stringify({ format: FORMAT, etag: next.etag, guidebook: storable(next.guidebook) });
    await files.write(textPath(code), text);
  }
  async function removeImagesBut(needed: ReadonlySet<string>) {
    for (const id of [...saved].filter((one) => !needed.has(one))) {
      await files.remove(imagePath(code, id));
      saved.delete(id);
    }
  }

  if (!kept) await commit();
  await removeImagesBut(new Set([...wanted, ...(kept ? imagesToSave(kept.guidebook) : [])]));
  saving.onProgress(saved, missing);
  await fetchImages(code, saved, missing, saving);
  if (!kept || saving.signal.aborted) return;
  await commit();
  await removeImagesBut(wanted);
}

/** Files go first: if the app dies between the two, the entry that is left leads to the erase again. */
export async function eraseCopy(code: string): Promise<void> {
  await files.removeFolder(guidebookFolder(code));
  await takeOffShelf(code);
}
