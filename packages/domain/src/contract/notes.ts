import { z } from 'zod';
import { id, moment, requiredText } from './fields';

export const madeAt = moment
  .optional()
  .describe("When it was done, by the phone's clock. It is shown to people and never decides an order.");

export const note = z.object({
  id: z.string(),
  kind: z
    .enum(['note', 'submit', 'reset', 'resolved', 'reopened'])
    .describe('What it came with. `resolved` and `reopened` record those steps, and their text may be empty.'),
  text: z.string(),
  authorId: z.string().nullable(),
  authorName: z.string(),
  createdAt: z.string(),
  receivedAt: z.string(),
  late: z.boolean().describe('It arrived after its turnover was submitted or replaced'),
});
export type Note = z.infer<typeof note>;

export const noteInput = z.object({ id: id.optional(), text: requiredText('Write a note.'), at: madeAt });
