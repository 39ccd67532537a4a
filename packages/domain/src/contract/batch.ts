import { z } from 'zod';
import { limits } from '../limits';
import type { Endpoints } from './endpoint';
import { errorBody, moment } from './fields';

export const idempotencyKey = z
  .string()
  .regex(/^[ -~]{1,200}$/, { error: 'An idempotency key is 1 to 200 plain characters.' });

const batchOperation = z.object({
  key: idempotencyKey,
  route: z.string().max(200).describe('A route marked `x-batchable`, such as `PUT /turnovers/:id/items/:itemId`'),
  params: z.unknown().optional(),
  body: z.unknown().optional(),
});
export type BatchOperation = z.infer<typeof batchOperation>;

/** What the same call would have answered alone: `error` from 400 up, otherwise `body`, but none for a start or submit. */
const batchResult = z.object({
  status: z.number(),
  body: z.unknown().optional(),
  error: errorBody.shape.error.optional(),
});
export type BatchResult = z.infer<typeof batchResult>;

export const batchEndpoints = {
  'POST /batch': {
    summary:
      'Run writes in order, with the checks and keys of single calls. A refused one is undone alone and the rest go ' +
      'on. A passing failure (429 or 5xx) is the last result: send that operation, and those after it, again.',
    body: z.object({
      operations: z
        .array(batchOperation)
        .max(limits.batchOperations, { error: `A batch can hold ${limits.batchOperations} operations.` }),
      sentAt: moment.optional().describe("The phone's clock now. Each `at` is corrected by its error."),
    }),
    response: z.object({ results: z.array(batchResult) }),
  },
} satisfies Endpoints;
