import { accountRoutes } from './accounts';
import { guestRoutes } from './guest';
import { batchRoute } from './batch';
import { checklistRoutes } from './checklists';
import { issueRoutes } from './issues';
import { reportRoutes } from './reports';
import { turnoverRoutes } from './turnovers';
import { workspaceRoutes } from './workspace';
import { mediaRoutes } from './media';
import { notificationRoutes } from './notifications';
import type { Route } from './pipeline/route';
import { propertyRoutes } from './properties';
import { teamRoutes } from './team';
import { analyticsRoutes } from './analytics';
import { placeRoutes } from './places';
import { printRoutes } from './print';
import { planRoutes } from './plans';
import { pageRoutes } from './pages';
import { sharingRoutes } from './sharing';
import { messageRoutes } from './messages';
import { checkoutRoutes } from './checkouts';

// prettier-ignore
export const routes: Route[] = [
  ...accountRoutes,
  ...guestRoutes,
  ...analyticsRoutes,
  ...checkoutRoutes,
  ...messageRoutes,
  ...printRoutes,
  ...planRoutes,
  ...placeRoutes,
  ...checklistRoutes,
  ...issueRoutes,
  ...reportRoutes,
  ...turnoverRoutes,
  ...workspaceRoutes,
  ...mediaRoutes,
  ...notificationRoutes,
  ...propertyRoutes,
  ...pageRoutes,
  ...sharingRoutes,
  ...teamRoutes,
];
routes.push(batchRoute(routes));
