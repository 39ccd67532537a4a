import { id } from '@guestbook/domain/contract/fields';
import { SIGNATURE_HEADER } from '@guestbook/domain/savedGuidebook';
import { badInput, notFound } from '../core/errors';
import { requireStay } from '../services/access';
import { guestToken, urlSignature } from '../services/callers';
import { inWrite, type Env, type Guest } from '../services/context';
import {
  compressedOnce,
  editionOf,
  etagOf,
  guidebookJson,
  type Edition,
  type Encoding,
} from '../services/guest/edition';
import { buildGuidebook, visiblePages } from '../services/guest/guidebook';
import { propertyOfCode } from '../services/guest/lookup';
import { deleteStay, openStay } from '../services/guest/stays';
import { MEDIA_SCOPE, pictureViewer } from '../services/media/views';
import { anyCaller, RawReply, route } from './pipeline/route';
import { ownsProperty } from './properties';

const headersFor = (env: Env, edition: Edition, guest: Guest) => ({
  etag: etagOf(edition, guest),
  [SIGNATURE_HEADER]: urlSignature(env, guest, MEDIA_SCOPE),
});

const JSON_TYPE = 'application/json; charset=utf-8';

/** A header with weights is left to the general compressor. */
function plainlyAccepted(header: unknown): Encoding | undefined {
  const names = typeof header === 'string' ? header.split(/, */) : [];
  return (['br', 'gzip'] as const).find((name) => names.includes(name));
}

export const guestRoutes = [
  route('GET /guest/property/:code', {
    caller: 'anyone',
    authorize: ({ env }, { address, params }) => propertyOfCode(env, address, params.code),
    async handle({ env, caller }, { headers, query }, property) {
      const deviceId = id.safeParse(headers['x-device-id']).data;
      if (!deviceId) throw badInput('Send a random UUID in the X-Device-Id header.');
      const guest = await inWrite(env, caller, (ctx) => openStay(ctx, property, deviceId, query.via));
      const edition = await editionOf(env, guest);
      const stay = JSON.stringify({ token: guestToken(env, guest), stayId: guest.stayId });
      const about = headersFor(env, edition, guest);
      const guidebook = await guidebookJson(env, edition, guest, about[SIGNATURE_HEADER]);
      const body = Buffer.concat([Buffer.from(`${stay.slice(0, -1)},`), guidebook.subarray(1)]);
      return new RawReply(200, { 'content-type': JSON_TYPE, ...about }, body);
    },
  }),

  route('GET /guest/sync', {
    caller: 'guest',
    authorize: requireStay,
    async handle({ env }, { headers, query }, guest) {
      const edition = await editionOf(env, guest);
      const about = headersFor(env, edition, guest);
      if (headers['if-none-match']?.includes(about.etag.slice(2))) return new RawReply(304, about);
      const json = await guidebookJson(env, edition, guest, query.urls === 'signed' ? about[SIGNATURE_HEADER] : '');
      const encoding = json === edition.unsigned && plainlyAccepted(headers['accept-encoding']);
      if (!encoding) return new RawReply(200, { 'content-type': JSON_TYPE, ...about }, json);
      const packed = { 'content-type': JSON_TYPE, 'content-encoding': encoding, vary: 'accept-encoding', ...about };
      return new RawReply(200, packed, await compressedOnce(edition, encoding));
    },
  }),

  route('GET /guest/pages/:id', {
    caller: 'guest',
    authorize: anyCaller,
    async handle(ctx, { params }) {
      const [page] = await visiblePages(
        ctx.db,
        { propertyId: ctx.caller.propertyId, id: params.id },
        pictureViewer(ctx),
      );
      if (!page) throw notFound('page');
      return page;
    },
  }),

  route('DELETE /guest/stay', { caller: 'guest', authorize: requireStay, handle: deleteStay }),

  route('GET /properties/:id/preview', {
    caller: 'staff',
    authorize: ownsProperty,
    handle: (ctx, _input, { propertyId }) => buildGuidebook(ctx.db, propertyId, pictureViewer(ctx)),
  }),
];
