import { accountRoutes } from './accounts';
import { mediaRoutes } from './media';
import { notificationRoutes } from './notifications';
import type { Route } from './pipeline/route';
import { propertyRoutes } from './properties';
import { teamRoutes } from './team';
import { analyticsRoutes } from './analytics';

// prettier-ignore
export const routes: Route[] = [
  ...accountRoutes,
  ...analyticsRoutes,
  ...mediaRoutes,
  ...notificationRoutes,
  ...propertyRoutes,
  ...teamRoutes,
];
