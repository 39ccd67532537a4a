import { z } from 'zod';
import { issueKinds } from '../issueWords';
import { limits } from '../limits';
import type { Endpoints } from './endpoint';
import { exactText, id, listOf, paging, requiredText, text } from './fields';
import { media } from './media';

const checkoutSummary = z.object({
  id: z.string(),
  propertyId: z.string(),
  propertyName: z.string(),
  stayId: z.string().nullable().describe('Null once the guest has deleted their stay'),
  issueId: z.string().nullable(),
  notes: z.string(),
  checkedCount: z.number(),
  taskCount: z.number(),
  submittedAt: z.string(),
});
export type CheckoutSummary = z.infer<typeof checkoutSummary>;

export const checkout = checkoutSummary.extend({
  items: z.array(z.object({ id: z.string(), text: z.string() })).describe('The tasks as they were at checkout'),
  checkedItemIds: z.array(z.string()),
  media: z.array(media),
});
export type Checkout = z.infer<typeof checkout>;

export const checkoutEndpoints = {
  'POST /guest/checkout': {
    summary: 'Check out, once a stay. Photos uploaded to the checkout also show on its issue.',
    body: z.object({
      id: id.optional(),
      checkedItemIds: z.array(exactText(100)).max(limits.checklistItems).default([]),
      notes: text().default(''),
      issue: z
        .object({
          kind: z.enum(issueKinds, { error: 'Choose damage or maintenance.' }),
          description: requiredText('Describe what is wrong.'),
        })
        .nullish(),
    }),
    response: z.object({ id: z.string(), issueId: z.string().optional() }),
    status: 201,
  },
  'GET /checkouts': {
    summary: "Guests' checkouts that the caller may read, the latest first",
    query: paging().extend({ propertyId: id.optional() }),
    response: listOf(checkoutSummary),
  },
  'GET /checkouts/:id': { summary: 'One checkout with its tasks and photos', response: checkout },
} satisfies Endpoints;
