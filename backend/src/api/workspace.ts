import { readDetails } from '../services/workspace/details';
import { listSummaries } from '../services/workspace/summaries';
import { anyCaller, route } from './pipeline/route';

export const workspaceRoutes = [
  route('GET /workspace', {
    caller: 'staff',
    authorize: anyCaller,
    handle: (ctx, { query }) => listSummaries(ctx, query),
  }),

  route('GET /workspace/details', {
    caller: 'staff',
    authorize: anyCaller,
    handle: async (ctx, { query }) => ({ items: await readDetails(ctx, query.ids) }),
  }),
];
