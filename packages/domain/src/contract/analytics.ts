import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { exactText, id } from './fields';

export const eventTypes = ['qr_scan', 'code_open', 'page_view', 'favorite', 'message', 'checkout'] as const;
export type EventType = (typeof eventTypes)[number];

export const analyticsPeriods = [7, 30, 90] as const;
export type AnalyticsPeriod = (typeof analyticsPeriods)[number];

/** Some devices report a zone that has no rules, such as `Etc/Unknown`. */
function knownZone(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return 'UTC';
  }
}

const timeZone = exactText(100)
  .overwrite(knownZone)
  .default('UTC')
  .describe('The IANA zone in which days begin; UTC when left out or unknown');

export const analytics = z.object({
  timeZone: z.string().describe('The zone that was used'),
  qrScans: z.number(),
  codeOpens: z.number(),
  uniqueStays: z.number(),
  pageViewsByDay: z.array(z.object({ day: z.string(), views: z.number() })).describe('Every day, ending today'),
  topPages: z.array(z.object({ pageId: z.string(), title: z.string(), propertyName: z.string(), views: z.number() })),
  messages: z.number().describe('Sent by guests'),
  favorites: z.number().describe('Counted once per place and stay'),
  checkouts: z.number(),
});
export type Analytics = z.infer<typeof analytics>;

export const analyticsEndpoints = {
  'POST /events': {
    summary:
      'Count a scan, a code entry or a page view (once per page, stay and day). The other types count when they are saved.',
    body: z
      .object({ type: z.enum(eventTypes), pageId: id.nullish(), timeZone })
      .refine(({ type, pageId }) => type !== 'page_view' || pageId, { path: ['pageId'], error: 'Name the page.' }),
  },
  'GET /analytics': {
    summary: "What guests did in the last days, at one or all of the caller's own properties",
    query: z.object({
      days: z.coerce
        .number<number>()
        .pipe(z.literal(analyticsPeriods, { error: 'Choose 7, 30 or 90 days.' }))
        .default(7),
      propertyId: z.union([id, z.literal('')], { error: 'This is not a valid id.' }).optional(),
      timeZone,
    }),
    response: analytics,
  },
} satisfies Endpoints;
