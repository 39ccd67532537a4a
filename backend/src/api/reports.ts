import { requireIssue } from '../services/issues/views';
import { reportScope } from '../services/reports/links';
import { requireTurnover } from '../services/turnovers/records';
import { RawReply, route } from './pipeline/route';

const page = (html: string) => new RawReply(200, { 'content-type': 'text/html; charset=utf-8' }, html);

export const reportRoutes = [
  route('GET /turnovers/:id/report', {
    caller: 'staff',
    signedScope: ({ id }) => reportScope(id),
    authorize: (ctx, { params }) => requireTurnover(ctx, params.id, 'view'),
    async handle(ctx, { query }, { turnover }) {
      const { turnoverReport } = await import('../services/reports/turnoverReport');
      return page(await turnoverReport(ctx, turnover, query.tz));
    },
  }),

  route('GET /issues/:id/report', {
    caller: 'staff',
    signedScope: ({ id }) => reportScope(id),
    authorize: (ctx, { params }) => requireIssue(ctx, params.id, 'view'),
    async handle(ctx, { query }, { id }) {
      const { issueReport } = await import('../services/reports/issueReport');
      return page(await issueReport(ctx, id, query.tz));
    },
  }),
];
