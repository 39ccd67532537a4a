import { accountRoutes } from './accounts';
import { mediaRoutes } from './media';
import { notificationRoutes } from './notifications';
import type { Route } from './pipeline/route';
import { propertyRoutes } from './properties';
import { teamRoutes } from './team';

// prettier-ignore
export const routes: Route[] = [
  ...accountRoutes,
  ...mediaRoutes,
  ...notificationRoutes,
  ...propertyRoutes,
  ...teamRoutes,
];
