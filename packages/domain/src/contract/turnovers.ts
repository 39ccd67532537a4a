import { z } from 'zod';
import { turnoverStatuses } from '../vocabulary';
import { checklistItem } from './checklists';
import type { Endpoints } from './endpoint';
import { exactText, id, listOf, moment, paging, text } from './fields';
import { media } from './media';
import { madeAt, note, noteInput } from './notes';

export const tick = z.object({
  itemId: z.string(),
  checked: z.boolean().describe('False only for an untick that came late'),
  authorId: z.string().nullable(),
  authorName: z.string(),
  at: z.string(),
  receivedAt: z.string(),
  late: z.boolean().describe('It arrived after the turnover was submitted or replaced, and does not count'),
  formerText: z.string().nullable().describe('The words of an item from another edition of the checklist'),
});
export type Tick = z.infer<typeof tick>;

/** A turnover without its lists. `phaseOf` and `allows` in `turnoverRules` read it. */
export const turnoverHead = z.object({
  id: z.string(),
  status: z.enum(turnoverStatuses),
  assigneeId: z.string().nullable(),
  assigneeName: z.string().nullable(),
  dueAt: z.string().nullable(),
  createdAt: z.string(),
  openedBy: z.enum(['first', 'reset', 'checkout', 'new_cleaning']),
  openedByName: z.string().nullable(),
  startedAt: z.string().nullable(),
  startedById: z.string().nullable(),
  startedByName: z.string().nullable(),
  submittedAt: z.string().nullable(),
  submittedByName: z.string().nullable(),
  incomplete: z.boolean(),
  checkoutAt: z.string().nullable().describe('The last guest checkout that opened it or arrived while it was open'),
  confirmedAt: z.string().nullable(),
  confirmedByName: z.string().nullable(),
  replacedAt: z.string().nullable().describe('Null for the current turnover'),
});
export type TurnoverHead = z.infer<typeof turnoverHead>;

export const turnover = turnoverHead.extend({
  propertyId: z.string(),
  items: z.array(checklistItem).describe("The property's checklist until the start; after it, the one it started with"),
  checkedItemIds: z.array(z.string()),
  ticks: z.array(tick).describe('Oldest first. Two people who ticked one item each have an entry.'),
  noteEntries: z.array(note),
  notes: z.string().describe('The text of every note, with a blank line between them'),
  media: z.array(media.extend({ late: z.boolean(), senderId: z.string().nullable() })),
  reportUrl: z.string().describe('The printable report, signed for at least an hour. Add `&tz=` with a time zone.'),
});
export type Turnover = z.infer<typeof turnover>;

const pastTurnover = turnover.extend({
  issueCount: z.number().describe('Issues reported during it, open or resolved'),
});
export type PastTurnover = z.infer<typeof pastTurnover>;

/** What a phone that works from a saved copy adds. A call without `seen` is taken to know the current state. */
const fromSavedCopy = {
  seen: z.int().min(0).optional().describe('The `version` of the property detail on screen when this was done'),
  at: madeAt,
};

export const reportQuery = z.object({ tz: exactText(100).optional().describe('An IANA time zone; UTC by default') });

/** Wherever a turnover's id goes, the id given to `POST /turnovers/:id/next` works too. */
export const turnoverEndpoints = {
  'GET /properties/:id/turnover': { summary: 'The current turnover', response: turnover },
  'GET /properties/:id/turnovers': {
    summary: 'Every turnover of a property, newest first, starting with the current one',
    query: paging(20, 50),
    response: listOf(pastTurnover),
  },
  'PUT /properties/:id/usual-cleaner': {
    summary: 'Choose who gets each new turnover, and the current one if it is unassigned and not started',
    body: z.object({ userId: id.nullable() }),
  },
  'GET /turnovers/:id': { summary: 'One turnover', response: turnover },
  'GET /turnovers/:id/report': { summary: 'A printable report', query: reportQuery, produces: 'text/html' },
  'PATCH /turnovers/:id': {
    summary: 'Set the assignee (a user id) or the due time of a turnover that is still open',
    body: z.object({ assigneeId: id.nullish(), dueAt: moment.nullish() }),
    response: turnover,
  },
  'POST /turnovers/:id/start': {
    summary:
      'Start, with the checklist as it was at `seen`. 409 `already_started`, `already_submitted` or `was_reset`; ' +
      'later work on the turnover is accepted all the same.',
    body: z.object(fromSavedCopy),
    response: turnover,
  },
  'POST /turnovers/:id/undo-start': {
    summary: 'Back to Needs Cleaning. 409 `work_begun` once it has a tick or a photo.',
    response: turnover,
  },
  'PUT /turnovers/:id/items/:itemId': {
    summary:
      "Tick or untick. An untick removes the caller's tick and those that they had seen. After a submit or reset " +
      'it is kept as late. Before the start it gets 409 `not_started`, unless it has `seen`: then it starts the turnover.',
    body: z.object({ checked: z.boolean({ error: 'Say whether the item is checked.' }), ...fromSavedCopy }),
    response: z.object({ late: z.boolean() }),
  },
  'POST /turnovers/:id/notes': { summary: 'Add a note, at any time', body: noteInput, response: note, status: 201 },
  'POST /turnovers/:id/submit': {
    summary:
      'Submit. 409 `unfinished`, `not_started`, `already_submitted`, `was_reset` or `cleaning_again`, each of ' +
      'which still keeps the note. If the work may be from before a checkout, the result has `submittedAt` but stays `needs_cleaning`.',
    body: z
      .object({ incomplete: z.boolean().optional(), note: text().optional(), ...fromSavedCopy })
      .refine((body) => !body.incomplete || body.note, { path: ['note'], error: 'Say what was left undone, and why.' }),
    response: turnover,
  },
  'POST /turnovers/:id/confirm': {
    summary: 'Confirm that a cleaning whose order was in doubt came after the checkout; to deny it, reset',
    response: turnover,
  },
  'POST /turnovers/:id/reset': {
    summary: 'Open the next turnover as Needs Cleaning, with a note on what to redo; the result is the new one',
    body: z.object({ note: text().optional() }),
    response: turnover,
  },
  'POST /turnovers/:id/next': {
    summary:
      'Start a new cleaning after this one: opens its direct successor In Progress, or joins it, whatever its status. ' +
      'With an `id` it never gets 409, and that id names the resulting turnover from then on.',
    body: z.object({ id: id.optional(), ...fromSavedCopy }),
    response: turnover,
  },
} satisfies Endpoints;
