import { z } from 'zod';
import { limits } from '../limits';
import type { Endpoints } from './endpoint';
import { id, requiredText, text } from './fields';
import { picture } from './media';

export const checklistKinds = ['turnover', 'checkout'] as const;
export type ChecklistKind = (typeof checklistKinds)[number];

export const checklistItem = z.object({
  id: z.string(),
  text: z.string(),
  section: z.string().describe('The room; empty for none'),
  instruction: z.string(),
  photoRequired: z.boolean(),
  referencePhoto: picture.nullable(),
});
export type ChecklistItem = z.infer<typeof checklistItem>;

export const checklist = z.object({ items: z.array(checklistItem) });
export type Checklist = z.infer<typeof checklist>;

export const checklistItemInput = z.object({
  id: z
    .string()
    .regex(/^[\w-]{1,100}$/, { error: 'An item id is 1 to 100 letters, digits or dashes.' })
    .optional(),
  text: requiredText('Say what needs doing.', limits.lineChars),
  section: text(limits.nameChars).nullish(),
  instruction: text(1000).nullish(),
  photoRequired: z.boolean().optional(),
  referencePhotoId: id
    .nullish()
    .describe(
      "A photo uploaded with ownerType `checklist` and the property's id. Null removes the item's photo; " +
        "leaving it out keeps it. An upload with a saved item's `itemId` sets that item's photo at once.",
    ),
});

const checklistInput = z.object({
  items: z
    .array(checklistItemInput)
    .max(limits.checklistItems, { error: `A checklist can hold ${limits.checklistItems} items.` }),
});

export const checklistEndpoints = {
  'GET /properties/:id/checklists/:kind': { summary: 'The `turnover` or `checkout` checklist', response: checklist },
  'PUT /properties/:id/checklists/:kind': {
    summary: 'Replace a checklist. Turnovers that have started keep the one they started with.',
    body: checklistInput,
    response: checklist,
  },
} satisfies Endpoints;
