import { buffer } from 'node:stream/consumers';
import { Input, MP4, QTFF, StreamSource, WEBM } from 'mediabunny';
import { limits } from '@guestbook/domain/limits';
import { tooLarge, unsupportedFile } from '../../core/errors';
import type { FileStore } from '../../core/files';

async function readFacts(input: Input) {
  const track = await input.getPrimaryVideoTrack();
  if (!track) return undefined;
  return {
    durationSec: Math.round(await input.computeDuration()),
    width: track.displayWidth,
    height: track.displayHeight,
  };
}

export async function inspectVideo(files: FileStore, key: string, bytes: number) {
  const source = new StreamSource({
    getSize: () => bytes,
    read: (start, end) => buffer(files.stream(key, { start, end: end - 1 })),
    prefetchProfile: 'fileSystem',
  });
  const input = new Input({ source, formats: [MP4, QTFF, WEBM] });
  const facts = await readFacts(input)
    .catch(() => undefined)
    .finally(() => input.dispose());
  if (!facts) throw unsupportedFile('This video is damaged or cut off. Choose it again.');
  if (facts.durationSec > limits.videoSeconds) {
    throw tooLarge(`This video is over the ${limits.videoSeconds / 60} minute limit.`);
  }
  return facts;
}
