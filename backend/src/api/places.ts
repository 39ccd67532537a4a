import { requireStay } from '../services/access';
import type { Context, Guest } from '../services/context';
import { listGuestPlaces, setFavorite } from '../services/places/favorites';
import {
  addPlace,
  changePlace,
  deletePlace,
  listPlaces,
  requireGuidePlace,
  requireOwnPlace,
} from '../services/places/places';
import { route } from './pipeline/route';
import { ownsProperty } from './properties';

async function seesPlace(ctx: Context<Guest>, { params }: { params: { placeId: string } }) {
  await requireStay(ctx);
  await requireGuidePlace(ctx, params.placeId);
}

export const placeRoutes = [
  route('GET /properties/:id/places', {
    caller: 'staff',
    authorize: ownsProperty,
    handle: async (ctx, _input, { propertyId }) => ({ items: await listPlaces(ctx, propertyId) }),
  }),

  route('POST /properties/:id/places', {
    caller: 'staff',
    authorize: ownsProperty,
    handle: (ctx, { body }, { propertyId }) => addPlace(ctx, propertyId, body),
  }),

  route('PATCH /places/:id', {
    caller: 'staff',
    authorize: (ctx, { params }) => requireOwnPlace(ctx, params.id),
    handle: (ctx, { params, body }) => changePlace(ctx, params.id, body),
  }),

  route('DELETE /places/:id', {
    caller: 'staff',
    authorize: (ctx, { params }) => requireOwnPlace(ctx, params.id),
    handle: (ctx, { params }, { propertyId }) => deletePlace(ctx, propertyId, params.id),
  }),

  route('GET /guest/places', {
    caller: 'guest',
    authorize: requireStay,
    handle: async (ctx) => ({ items: await listGuestPlaces(ctx) }),
  }),

  route('PUT /guest/favorites/:placeId', {
    caller: 'guest',
    authorize: seesPlace,
    handle: (ctx, { params }) => setFavorite(ctx, params.placeId, true),
  }),

  route('DELETE /guest/favorites/:placeId', {
    caller: 'guest',
    authorize: seesPlace,
    handle: (ctx, { params }) => setFavorite(ctx, params.placeId, false),
  }),
];
