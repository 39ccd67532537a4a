import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { id, listOf, paging } from './fields';
import { issue } from './issues';
import { accessDetails } from './pages';
import { property } from './properties';
import { turnover, turnoverHead } from './turnovers';

export const DETAILS_PER_REQUEST = 50;

/** One row of the first screen. */
const propertySummary = property
  .pick({ id: true, name: true, address: true, cover: true, themeColor: true, access: true, unreadMessages: true })
  .extend({
    stamp: z.string().describe('Differs whenever the detail does, so a saved detail with this stamp is current'),
    turnover: turnoverHead,
    itemCount: z.number(),
    checkedCount: z.number(),
    photosUploading: z.number(),
    openIssues: z.number(),
    urgentIssues: z.number(),
  });
export type PropertySummary = z.infer<typeof propertySummary>;

/** All that a phone needs to work at one property with no signal. */
const propertyDetail = z.object({
  summary: propertySummary,
  version: z.number().describe('Grows with every change to the work here. Send it back as `seen`.'),
  turnover,
  nextItems: turnover.shape.items
    .nullable()
    .describe("The checklist that a new cleaning would get; null when it is the same as the turnover's"),
  previous: turnoverHead.nullable().describe('The turnover before the current one'),
  issues: z.array(issue).describe('The newest 100 that are open'),
  accessDetails: accessDetails.nullable().describe('Null without permission'),
  usualCleanerId: z.string().nullable(),
  usualCleanerName: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
});
export type PropertyDetail = z.infer<typeof propertyDetail>;

const detailIds = z
  .array(id)
  .max(DETAILS_PER_REQUEST, { error: `Ask for at most ${DETAILS_PER_REQUEST} properties at a time.` });

export const workspaceEndpoints = {
  'GET /workspace': {
    summary: 'A summary of every property that the caller can see',
    query: paging(1000, 1000),
    response: listOf(propertySummary),
  },
  'GET /workspace/details': {
    summary: 'The detail of some properties. One that the caller can no longer see is left out.',
    query: z.object({
      ids: z
        .string()
        .transform((list) => list.split(','))
        .pipe(detailIds)
        .describe('Property ids, separated by commas'),
    }),
    response: listOf(propertyDetail),
  },
} satisfies Endpoints;
