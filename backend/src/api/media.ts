import parseRange from 'range-parser';
import { badInput, notFound } from '../core/errors';
import type { Row } from '../db/tables';
import type { Env } from '../services/context';
import { receiveFile } from '../services/media/intake';
import { ownerOf, requireMedia, requireMediaTarget } from '../services/media/owners';
import { expectPhoto, markFailed, recordFile, removeMedia } from '../services/media/records';
import { resizedImage } from '../services/media/resized';
import { MEDIA_SCOPE, mediaViewer } from '../services/media/views';
import { RawReply, route, type Input } from './pipeline/route';

const EXTENSIONS: Record<string, string> = { 'image/jpeg': 'jpg', 'video/quicktime': 'mov', 'video/webm': 'webm' };

async function sendFile(env: Env, { query, headers }: Input<'GET /media/:id/file'>, media: Row<'media'>) {
  const { storageKey, mime, bytes } = media;
  if (!storageKey || !mime) throw notFound('file');
  const about = {
    // Browsers other than Safari refuse QuickTime by name but play the same bytes as MP4.
    'content-type': mime === 'video/quicktime' && !query.download ? 'video/mp4' : mime,
    ...(query.download && { 'content-disposition': `attachment; filename="${media.id}.${EXTENSIONS[mime] ?? 'mp4'}"` }),
  };
  if (query.w && media.kind === 'image' && query.w < (media.width ?? 0)) {
    return new RawReply(200, about, await resizedImage(env, storageKey, query.w));
  }

  const whole = { ...about, 'accept-ranges': 'bytes', 'content-length': bytes };
  const ranges = parseRange(bytes, headers.range ?? '');
  if (ranges === -1) return new RawReply(416, { 'content-range': `bytes */${bytes}` });
  const range = ranges === -2 ? undefined : ranges[0];
  if (!range) return new RawReply(200, whole, env.files.stream(storageKey));
  const { start, end } = range;
  const part = { ...whole, 'content-length': end - start + 1, 'content-range': `bytes ${start}-${end}/${bytes}` };
  return new RawReply(206, part, env.files.stream(storageKey, range));
}

export const mediaRoutes = [
  route('POST /media', {
    caller: 'staffOrGuest',
    authorize: (ctx, { body }) => requireMediaTarget(ctx, body),
    prepare: ({ env }, { file, body }) =>
      file
        ? receiveFile(env.files, file, !!ownerOf(body.ownerType).tinted)
        : Promise.reject(badInput('Attach a file.', 'file')),
    fingerprint: ({ sentSha256 }) => sentSha256,
    discard: ({ env }, { file }) => env.files.remove(file.storageKey),
    handle: async (ctx, _input, target, { file }) => mediaViewer(ctx)(await recordFile(ctx, target, file)),
  }),

  route('POST /media/expected', {
    batchable: true,
    caller: 'staffOrGuest',
    authorize: (ctx, { body }) => requireMediaTarget(ctx, body),
    handle: async (ctx, _input, target) => mediaViewer(ctx)(await expectPhoto(ctx, target)),
  }),

  route('POST /media/:id/failed', {
    batchable: true,
    caller: 'staffOrGuest',
    authorize: (ctx, { params }) => requireMedia(ctx, params.id, 'add'),
    handle: (ctx, _input, media) => markFailed(ctx, media),
  }),

  route('GET /media/:id/file', {
    caller: 'staffOrGuest',
    signedScope: () => MEDIA_SCOPE,
    authorize: (ctx, { params }) => requireMedia(ctx, params.id, 'view'),
    handle: ({ env }, input, media) => sendFile(env, input, media),
  }),

  route('DELETE /media/:id', {
    batchable: true,
    caller: 'staffOrGuest',
    authorize: (ctx, { params }) => requireMedia(ctx, params.id, 'remove'),
    handle: (ctx, _input, media) => removeMedia(ctx, media),
  }),
];
