import type { IssueStatus } from '@guestbook/domain/issueWords';
import { requireProperty } from '../services/access';
import { doing } from '../services/doing';
import { addIssueNote, createIssue, setIssueStatus } from '../services/issues/changes';
import { listIssues, readIssue, requireIssue } from '../services/issues/views';
import { anyCaller, route } from './pipeline/route';

const statusRoute = (key: 'POST /issues/:id/resolve' | 'POST /issues/:id/reopen', status: IssueStatus) =>
  route(key, {
    caller: 'staff',
    authorize: (ctx, { params }) => requireIssue(ctx, params.id, 'manageTurnovers'),
    async handle(ctx, { body }, issue) {
      await setIssueStatus(ctx, issue, status, body.note);
      return readIssue(ctx, issue.id);
    },
  });

export const issueRoutes = [
  route('GET /issues', {
    caller: 'staff',
    authorize: anyCaller,
    handle: (ctx, { query }) => listIssues(ctx, query),
  }),

  route('POST /issues', {
    batchable: true,
    caller: 'staff',
    authorize: (ctx, { body }) => requireProperty(ctx, body.propertyId, 'reportIssues'),
    handle: async (ctx, input, { propertyId }) =>
      readIssue(ctx, await createIssue(ctx, propertyId, { ...input.body, at: doing(ctx, input).at })),
  }),

  route('GET /issues/:id', {
    caller: 'staff',
    authorize: (ctx, { params }) => requireIssue(ctx, params.id, 'view'),
    handle: (ctx, _input, { id }) => readIssue(ctx, id),
  }),

  route('POST /issues/:id/notes', {
    batchable: true,
    caller: 'staff',
    authorize: (ctx, { params }) => requireIssue(ctx, params.id, 'writeIssueNotes'),
    handle: (ctx, input, issue) => addIssueNote(ctx, issue, { ...input.body, kind: 'note', at: doing(ctx, input).at }),
  }),

  statusRoute('POST /issues/:id/resolve', 'resolved'),
  statusRoute('POST /issues/:id/reopen', 'open'),
];
