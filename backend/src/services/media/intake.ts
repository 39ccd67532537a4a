import { createHash, hash, randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import { limits, megabytes } from '@guestbook/domain/limits';
import { badInput, tooLarge, unsupportedFile } from '../../core/errors';
import type { FileStore } from '../../core/files';
import { lazily } from '../../core/lazily';
import type { Row } from '../../db/tables';

export type StoredFile = Pick<Row<'media'>, 'kind' | 'bytes' | 'width' | 'height'> &
  Partial<Pick<Row<'media'>, 'color' | 'durationSec' | 'takenAt'>> & {
    storageKey: string;
    mime: string;
    sha256: string;
  };

interface Received {
  file: StoredFile;
  /** Of the bytes as they were sent, which a repeat must match. */
  sentSha256: string;
}

const IMAGES = /^image\/(jpeg|png|webp|gif|avif|hei[cf](-sequence)?)$/;
const VIDEOS = /^video\/(mp4|quicktime|webm|x-m4v|3gpp)$/;
const SNIFF_BYTES = 4100;

const loadFileTypes = lazily(() => import('file-type'));
const loadImages = lazily(() => import('./images'));

async function* chunksOf(upload: Readable): AsyncGenerator<Buffer, void> {
  try {
    // Left open on a refusal: destroying it would close the socket before the answer is sent.
    yield* upload.iterator({ destroyOnReturn: false });
  } catch {
    throw badInput('The upload stopped before the end of the file. Try again.', 'file');
  }
}

/** Tells from an upload's bytes what it is, checks it and stores it. `tinted` asks for a photo's average color. */
export async function receiveFile(files: FileStore, upload: Readable, tinted: boolean): Promise<Received> {
  const chunks = chunksOf(upload);
  let head = Buffer.alloc(0);
  while (head.length < SNIFF_BYTES) {
    const next = await chunks.next();
    if (next.done) break;
    head = Buffer.concat([head, next.value]);
  }
  const { fileTypeFromBuffer } = await loadFileTypes();
  const mime = (await fileTypeFromBuffer(head).catch(() => undefined))?.mime ?? '';

  const sent = createHash('sha256');
  let bytes = 0;
  async function* whole(most: number, thing: string) {
    for (const source of [[head], chunks]) {
      for await (const chunk of source) {
        bytes += chunk.length;
        if (bytes > most) throw tooLarge(`This ${thing} is over the ${megabytes(most)} limit.`);
        sent.update(chunk);
        yield chunk;
      }
    }
  }

  const storageKey = randomUUID();
  if (IMAGES.test(mime)) {
    const parts: Buffer[] = [];
    for await (const chunk of whole(limits.imageBytes, 'photo')) parts.push(chunk);
    const original = Buffer.concat(parts);
    const { prepareImage } = await loadImages();
    const { content, ...facts } = await prepareImage(original, mime, tinted);
    const sentSha256 = sent.digest('hex');
    const sha256 = content === original ? sentSha256 : hash('sha256', content);
    await files.add(storageKey, content);
    return {
      sentSha256,
      file: { ...facts, kind: 'image', mime: 'image/jpeg', storageKey, sha256, bytes: content.length },
    };
  }

  if (VIDEOS.test(mime)) {
    await files.add(storageKey, whole(limits.videoBytes, 'video'));
    const { inspectVideo } = await import('./videos');
    const facts = await inspectVideo(files, storageKey, bytes).catch(async (error: unknown) => {
      await files.remove(storageKey);
      throw error;
    });
    const sha256 = sent.digest('hex');
    return { sentSha256: sha256, file: { ...facts, kind: 'video', mime, storageKey, sha256, bytes } };
  }

  throw unsupportedFile('This file is not a photo or a video. Use JPEG, PNG, WebP or HEIC, or MP4, MOV or WebM.');
}
