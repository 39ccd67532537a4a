import { requireProperty } from '../services/access';
import type { Context, Staff } from '../services/context';
import { createProperty, deleteProperty, replaceGuestCode, updateProperty } from '../services/properties/changes';
import { listProperties, readProperty } from '../services/properties/views';
import { anyCaller, route } from './pipeline/route';

/** For routes under `/properties/:id` that are the host's alone. */
export const ownsProperty = (ctx: Context<Staff>, { params }: { params: { id: string } }) =>
  requireProperty(ctx, params.id, 'own');

export const propertyRoutes = [
  route('GET /properties', {
    caller: 'staff',
    authorize: anyCaller,
    handle: (ctx, { query }) => listProperties(ctx, query),
  }),

  route('POST /properties', {
    caller: 'staff',
    authorize: anyCaller,
    handle: async (ctx, { body }) => readProperty(ctx, await createProperty(ctx, body)),
  }),

  route('GET /properties/:id', {
    caller: 'staff',
    authorize: (ctx, { params }) => requireProperty(ctx, params.id, 'view'),
    handle: (ctx, _input, grant) => readProperty(ctx, grant),
  }),

  route('PATCH /properties/:id', {
    caller: 'staff',
    authorize: ownsProperty,
    async handle(ctx, { body }, grant) {
      await updateProperty(ctx, grant.propertyId, body);
      return readProperty(ctx, grant);
    },
  }),

  route('DELETE /properties/:id', {
    caller: 'staff',
    authorize: ownsProperty,
    handle: (ctx, _input, { propertyId }) => deleteProperty(ctx, propertyId),
  }),

  route('POST /properties/:id/code', {
    caller: 'staff',
    authorize: ownsProperty,
    async handle(ctx, _input, grant) {
      await replaceGuestCode(ctx, grant.propertyId);
      return readProperty(ctx, grant);
    },
  }),
];
