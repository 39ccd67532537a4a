import { z } from 'zod';
import { issueKinds, issueStatuses } from '../issueWords';
import { limits } from '../limits';
import type { Endpoints } from './endpoint';
import { id, listOf, paging, requiredText, text } from './fields';
import { media } from './media';
import { madeAt, note, noteInput } from './notes';
import { reportQuery } from './turnovers';

export const issue = z.object({
  id: z.string(),
  propertyId: z.string(),
  propertyName: z.string(),
  turnoverId: z.string().nullable(),
  source: z.enum(['team', 'guest']),
  kind: z.enum(issueKinds),
  description: z.string(),
  room: z.string(),
  urgent: z.boolean(),
  status: z.enum(issueStatuses),
  reporterId: z.string().nullable().describe('A user, or for a guest their stay'),
  reporterName: z.string(),
  createdAt: z.string(),
  receivedAt: z.string(),
  resolvedAt: z.string().nullable(),
  resolvedByName: z.string().nullable(),
  noteEntries: z.array(note).describe('Notes, and each resolve and reopen, oldest first'),
  media: z.array(media).describe("With the photos of the guest's checkout or message that reported it"),
  reportUrl: z.string().describe('The printable report, signed for at least an hour. Add `&tz=` with a time zone.'),
});
export type Issue = z.infer<typeof issue>;

export const issueFields = z.object({
  kind: z.enum(issueKinds, { error: 'Choose damage or maintenance.' }),
  description: requiredText('Describe the problem.'),
  room: text(limits.nameChars).optional(),
  urgent: z.boolean().optional(),
});

const withNote = z.object({ note: text().optional() });

export const issueEndpoints = {
  'GET /issues': {
    summary: "Issues across the caller's properties, newest first",
    query: paging().extend({
      status: z.enum(issueStatuses).optional(),
      kind: z.enum(issueKinds).optional(),
      propertyId: id.optional(),
      turnoverId: id.optional(),
    }),
    response: listOf(issue),
  },
  'POST /issues': {
    summary: 'Report damage or a maintenance need',
    body: issueFields.extend({ id: id.optional(), propertyId: id, turnoverId: id.nullish(), at: madeAt }),
    response: issue,
    status: 201,
  },
  'GET /issues/:id': { summary: 'One issue', response: issue },
  'GET /issues/:id/report': { summary: 'A printable report', query: reportQuery, produces: 'text/html' },
  'POST /issues/:id/notes': { summary: 'Add a note', body: noteInput, response: note, status: 201 },
  'POST /issues/:id/resolve': { summary: 'Resolve; 409 `already_resolved`', body: withNote, response: issue },
  'POST /issues/:id/reopen': { summary: 'Reopen; 409 `already_open`', body: withNote, response: issue },
} satisfies Endpoints;
