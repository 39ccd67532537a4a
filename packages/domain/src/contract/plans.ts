import { z } from 'zod';
import { limits } from '../limits';
import type { Endpoints } from './endpoint';
import { id, listOf, requiredText, text } from './fields';

const planItem = z.object({
  id: z.string(),
  itineraryId: z.string(),
  placeId: z.string().nullable().describe('Null once the host has deleted the place'),
  label: z.string(),
  day: z.string().describe('YYYY-MM-DD, the same in every time zone'),
  time: z.string().nullable().describe('HH:mm, the same in every time zone'),
  position: z.number().describe('Its order within its day'),
  notes: z.string(),
});
export type PlanItem = z.infer<typeof planItem>;

export const plan = z.object({
  id: z.string(),
  stayId: z.string(),
  title: z.string(),
  shareToken: z.string().nullable(),
  createdAt: z.string(),
  items: z.array(planItem),
});
export type Plan = z.infer<typeof plan>;

export const sharedPlan = z.object({
  title: z.string(),
  items: z.array(planItem.pick({ label: true, day: true, time: true, notes: true })),
});
export type SharedPlan = z.infer<typeof sharedPlan>;

const title = requiredText('Give the plan a name.', limits.nameChars);

const itemFields = z.object({
  label: requiredText('Say what you will do.', limits.lineChars),
  day: z.iso.date({ error: 'Give the day as year-month-day, like 2027-03-03.' }),
  time: z.iso.time({ precision: -1, error: 'Give the time as hours and minutes, like 09:00 or 18:30.' }).nullish(),
  notes: text().optional(),
});
export type PlanItemFields = z.infer<typeof itemFields>;

export const planEndpoints = {
  'GET /guest/itineraries': { summary: "This stay's plans with their items, oldest first", response: listOf(plan) },
  'POST /guest/itineraries': {
    summary: 'Start a plan',
    body: z.object({ id: id.optional(), title }),
    response: plan,
    status: 201,
  },
  'PATCH /guest/itineraries/:id': { summary: 'Rename a plan', body: z.object({ title }) },
  'DELETE /guest/itineraries/:id': { summary: 'Delete a plan; its link and code stop working' },
  'POST /guest/itineraries/:id/items': {
    summary: 'Add an item at the end of its day',
    body: itemFields.extend({ id: id.optional(), placeId: id.nullish() }),
    response: planItem,
    status: 201,
  },
  'PATCH /guest/itineraries/:id/items/:itemId': {
    summary: 'Change an item; a new day puts it at the end of that day',
    body: itemFields.partial(),
    response: planItem,
  },
  'DELETE /guest/itineraries/:id/items/:itemId': { summary: 'Remove an item' },
  'PUT /guest/itineraries/:id/order': {
    summary: 'Put these items first in their days, in this order',
    body: z.object({ itemIds: z.array(id).min(1).max(limits.itemsPerPlan) }),
  },
  'POST /guest/itineraries/:id/share': {
    summary: "The plan's read-only link and code, made on first use",
    response: z.object({ shareToken: z.string(), url: z.string() }),
  },
  'GET /itineraries/shared/:shareToken': { summary: 'A shared plan, with no sign-in', response: sharedPlan },
} satisfies Endpoints;
