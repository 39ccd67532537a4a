import type { Guidebook } from '@guestbook/domain/contract/guest';
import { API_PREFIX } from '@guestbook/domain/routeKey';
import { requireStay } from '../services/access';
import { urlSignature } from '../services/callers';
import type { Context, Guest, Staff } from '../services/context';
import { editionOf, guidebookJson } from '../services/guest/edition';
import { buildGuidebook } from '../services/guest/guidebook';
import { MEDIA_SCOPE, pictureViewer } from '../services/media/views';
import { htmlReply, route } from './pipeline/route';
import { ownsProperty } from './properties';

const GUEST_PAGE = '/guest/print';
const hostPage = ({ id }: { id: string }) => `/properties/${id}/print`;

/** A page's path is also the scope of its signature, which therefore opens nothing else. */
const linkTo = ({ env, caller }: Context<Staff | Guest>, path: string) => ({
  url: `${env.publicUrl}${API_PREFIX}${path}?sig=${urlSignature(env, caller, path)}`,
});

async function printed(guidebook: Guidebook) {
  const { bookletPage } = await import('../services/guest/print/booklet');
  return htmlReply(await bookletPage(guidebook));
}

export const printRoutes = [
  route('GET /guest/print-link', { caller: 'guest', authorize: requireStay, handle: (ctx) => linkTo(ctx, GUEST_PAGE) }),

  route('GET /guest/print', {
    caller: 'guest',
    signedScope: () => GUEST_PAGE,
    authorize: requireStay,
    async handle({ env }, _input, guest) {
      const json = await guidebookJson(env, await editionOf(env, guest), guest, urlSignature(env, guest, MEDIA_SCOPE));
      return printed(JSON.parse(json.toString()) as Guidebook);
    },
  }),

  route('GET /properties/:id/print-link', {
    caller: 'staff',
    authorize: ownsProperty,
    handle: (ctx, { params }) => linkTo(ctx, hostPage(params)),
  }),

  route('GET /properties/:id/print', {
    caller: 'staff',
    signedScope: hostPage,
    authorize: ownsProperty,
    handle: async (ctx, _input, { propertyId }) =>
      printed(await buildGuidebook(ctx.db, propertyId, pictureViewer(ctx))),
  }),
];
