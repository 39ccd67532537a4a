import { id } from '@guestbook/domain/contract/fields';
import { badInput, notFound } from '../core/errors';
import { requireStay } from '../services/access';
import { guestToken } from '../services/callers';
import { inWrite } from '../services/context';
import { editionOf, etagOf, guidebookJson } from '../services/guest/edition';
import { buildGuidebook, visiblePages } from '../services/guest/guidebook';
import { propertyOfCode } from '../services/guest/lookup';
import { deleteStay, openStay } from '../services/guest/stays';
import { pictureViewer } from '../services/media/views';
import { anyCaller, RawReply, route } from './pipeline/route';
import { ownsProperty } from './properties';

const json = (etag: string, text: string) =>
  new RawReply(200, { etag, 'content-type': 'application/json; charset=utf-8' }, text);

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
      return json(
        etagOf(edition, guest),
        `${stay.slice(0, -1)},${(await guidebookJson(env, edition, guest)).slice(1)}`,
      );
    },
  }),

  route('GET /guest/sync', {
    caller: 'guest',
    authorize: requireStay,
    async handle({ env }, { headers }, guest) {
      const edition = await editionOf(env, guest);
      const etag = etagOf(edition, guest);
      if (headers['if-none-match']?.includes(etag.slice(2))) return new RawReply(304, { etag });
      return json(etag, await guidebookJson(env, edition, guest));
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
