import { requireProperty, requireRecord } from '../services/access';
import type { Context, Staff } from '../services/context';
import { readArrival } from '../services/pages/arrival';
import { storedBody } from '../services/pages/body';
import { addPage, deletePage, reorderPages, updateArrival, updatePage } from '../services/pages/changes';
import { readOutline } from '../services/pages/outline';
import { listPages, pageRow, showArrival, showPage } from '../services/pages/views';
import { route } from './pipeline/route';
import { ownsProperty } from './properties';

const ownsPage = (ctx: Context<Staff>, { params }: { params: { id: string } }) =>
  requireRecord(ctx, { table: 'pages', id: params.id, thing: 'page' }, 'own');

const parseBody = async (_ctx: Context, { body }: { body: { bodyHtml?: string } }) =>
  body.bodyHtml === undefined ? undefined : storedBody(body.bodyHtml);

export const pageRoutes = [
  route('GET /properties/:id/outline', {
    caller: 'staff',
    authorize: ownsProperty,
    handle: ({ db }, _input, { propertyId }) => readOutline(db, propertyId),
  }),

  route('GET /properties/:id/pages', {
    caller: 'staff',
    authorize: ownsProperty,
    handle: (ctx, { query }, { propertyId }) => listPages(ctx, propertyId, query),
  }),

  route('POST /properties/:id/pages', {
    caller: 'staff',
    authorize: ownsProperty,
    prepare: parseBody,
    handle: async (ctx, { body }, { propertyId }, text) => showPage(ctx, await addPage(ctx, propertyId, body, text)),
  }),

  route('PUT /properties/:id/pages/order', {
    caller: 'staff',
    authorize: ownsProperty,
    handle: (ctx, { body }, { propertyId }) => reorderPages(ctx, propertyId, body.pageIds),
  }),

  route('GET /pages/:id', {
    caller: 'staff',
    authorize: ownsPage,
    handle: async (ctx, { params }) => showPage(ctx, await pageRow(ctx.db, { id: params.id })),
  }),

  route('PATCH /pages/:id', {
    caller: 'staff',
    authorize: ownsPage,
    prepare: parseBody,
    handle: async (ctx, { params, body }, _grant, text) => showPage(ctx, await updatePage(ctx, params.id, body, text)),
  }),

  route('DELETE /pages/:id', {
    caller: 'staff',
    authorize: ownsPage,
    handle: (ctx, { params }) => deletePage(ctx, params.id),
  }),

  route('GET /properties/:id/arrival', {
    caller: 'staff',
    authorize: (ctx, { params }) => requireProperty(ctx, params.id, 'viewAccess'),
    async handle(ctx, _input, { propertyId, access }) {
      if (access.isOwner) return showArrival(ctx, propertyId);
      const { doorAccess, parking, wifiName, wifiPassword } = await readArrival(ctx.db, propertyId);
      return { doorAccess, parking, wifiName, wifiPassword };
    },
  }),

  route('PATCH /properties/:id/arrival', {
    caller: 'staff',
    authorize: ownsProperty,
    async handle(ctx, { body }, { propertyId }) {
      await updateArrival(ctx, propertyId, body);
      return showArrival(ctx, propertyId);
    },
  }),
];
