import { requireStay } from '../services/access';
import { submitCheckout } from '../services/checkouts/submit';
import { listCheckouts, readCheckout, requireCheckout } from '../services/checkouts/views';
import { readsGuests } from './messages';
import { route } from './pipeline/route';

export const checkoutRoutes = [
  route('POST /guest/checkout', {
    caller: 'guest',
    batchable: true,
    authorize: requireStay,
    handle: (ctx, { body }) => submitCheckout(ctx, body),
  }),

  route('GET /checkouts', {
    caller: 'staff',
    authorize: readsGuests,
    handle: (ctx, { query }) => listCheckouts(ctx, query),
  }),

  route('GET /checkouts/:id', {
    caller: 'staff',
    authorize: (ctx, { params }) => requireCheckout(ctx, params.id),
    handle: (ctx, { params }) => readCheckout(ctx, params.id),
  }),
];
