import { accountRoutes } from './accounts';
import { mediaRoutes } from './media';
import type { Route } from './pipeline/route';
import { propertyRoutes } from './properties';

// prettier-ignore
export const routes: Route[] = [
  ...accountRoutes,
  ...mediaRoutes,
  ...propertyRoutes,
];
