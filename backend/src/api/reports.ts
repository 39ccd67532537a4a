import { requireIssue } from '../services/issues/views';
import { reportScope } from '../services/reports/links';
import { requireTurnover } from '../services/turnovers/records';
import { htmlReply, route } from './pipeline/route';

export const reportRoutes = [
  route('GET /turnovers/:id/report', {
    caller: 'staff',
    signedScope: ({ id }) => reportScope(id),
    authorize: (ctx, { params }) => requireTurnover(ctx, params.id, 'view'),
    async handle(ctx, { query }, { turnover }) {
      const { turnoverReport } = await import('../services/reports/turnoverReport');
      return htmlReply(await turnoverReport(ctx, turnover, query.tz));
    },
  }),

  route('GET /issues/:id/report', {
    caller: 'staff',
    signedScope: ({ id }) => reportScope(id),
    authorize: (ctx, { params }) => requireIssue(ctx, params.id, 'view'),
    async handle(ctx, { query }, { id }) {
      const { issueReport } = await import('../services/reports/issueReport');
      return htmlReply(await issueReport(ctx, id, query.tz));
    },
  }),
];
