import { requireProperty, requireStay } from '../services/access';
import { recordReportedEvent } from '../services/analytics/events';
import { readAnalytics } from '../services/analytics/report';
import { route } from './pipeline/route';

export const analyticsRoutes = [
  route('POST /events', {
    caller: 'guest',
    authorize: requireStay,
    handle: (ctx, { body }) => recordReportedEvent(ctx, body),
  }),

  route('GET /analytics', {
    caller: 'staff',
    authorize: (ctx, { query }) => (query.propertyId ? requireProperty(ctx, query.propertyId, 'own') : undefined),
    handle: (ctx, { query }) => readAnalytics(ctx, query),
  }),
];
