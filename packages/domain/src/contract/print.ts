import { z } from 'zod';
import type { Endpoints } from './endpoint';

const link = z.object({ url: z.string().describe('Signed for the caller for at least an hour') });

export const printEndpoints = {
  'GET /guest/print-link': { summary: "A link to the guidebook's print view, for a browser", response: link },
  'GET /guest/print': { summary: 'The whole guidebook as one page to print', produces: 'text/html' },
  'GET /properties/:id/print-link': { summary: "A link to a guidebook's print view, for its host", response: link },
  'GET /properties/:id/print': { summary: 'The whole guidebook as a guest would print it', produces: 'text/html' },
} satisfies Endpoints;
