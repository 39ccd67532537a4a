import { requireStay } from '../services/access';
import type { Context, Guest } from '../services/context';
import { addItem, changeItem, orderItems, removeItem } from '../services/plans/items';
import { deletePlan, listPlans, renamePlan, requirePlan, startPlan } from '../services/plans/plans';
import { readSharedPlan, sharePlan } from '../services/plans/sharing';
import { anyCaller, route } from './pipeline/route';

const ownsPlan = (ctx: Context<Guest>, { params }: { params: { id: string } }) => requirePlan(ctx, params.id);

export const planRoutes = [
  route('GET /guest/itineraries', {
    caller: 'guest',
    authorize: requireStay,
    handle: async (ctx) => ({ items: await listPlans(ctx) }),
  }),

  route('POST /guest/itineraries', {
    caller: 'guest',
    authorize: requireStay,
    handle: (ctx, { body }) => startPlan(ctx, body),
  }),

  route('PATCH /guest/itineraries/:id', {
    caller: 'guest',
    authorize: ownsPlan,
    handle: (ctx, { params, body }) => renamePlan(ctx, params.id, body.title),
  }),

  route('DELETE /guest/itineraries/:id', {
    caller: 'guest',
    authorize: ownsPlan,
    handle: (ctx, { params }) => deletePlan(ctx, params.id),
  }),

  route('POST /guest/itineraries/:id/items', {
    caller: 'guest',
    authorize: ownsPlan,
    handle: (ctx, { params, body }) => addItem(ctx, params.id, body),
  }),

  route('PATCH /guest/itineraries/:id/items/:itemId', {
    caller: 'guest',
    authorize: ownsPlan,
    handle: (ctx, { params, body }) => changeItem(ctx, params.id, params.itemId, body),
  }),

  route('DELETE /guest/itineraries/:id/items/:itemId', {
    caller: 'guest',
    authorize: ownsPlan,
    handle: (ctx, { params }) => removeItem(ctx, params.id, params.itemId),
  }),

  route('PUT /guest/itineraries/:id/order', {
    caller: 'guest',
    authorize: ownsPlan,
    handle: (ctx, { params, body }) => orderItems(ctx, params.id, body.itemIds),
  }),

  route('POST /guest/itineraries/:id/share', {
    caller: 'guest',
    authorize: ownsPlan,
    handle: (ctx, _input, plan) => sharePlan(ctx, plan),
  }),

  route('GET /itineraries/shared/:shareToken', {
    caller: 'anyone',
    authorize: anyCaller,
    handle: (ctx, { address, params }) => readSharedPlan(ctx, address, params.shareToken),
  }),
];
