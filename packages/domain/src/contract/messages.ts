import { z } from 'zod';
import { messageCategories } from '../messageCategories';
import type { Endpoints } from './endpoint';
import { id, listOf, paging, requiredText } from './fields';
import { media } from './media';

export const message = z.object({
  id: z.string(),
  stayId: z.string(),
  position: z.number().describe('Its place in the thread, from 1'),
  senderRole: z.enum(['guest', 'host', 'team']),
  senderName: z.string().nullable().describe('Null for the guest and for deleted accounts'),
  category: z.enum(messageCategories),
  text: z.string(),
  issueId: z.string().nullable().describe("The issue that a guest's maintenance message opened"),
  media: z.array(media),
  createdAt: z.string(),
  readAt: z.string().nullable().describe('When the other side first read it'),
});
export type Message = z.infer<typeof message>;

const stayFacts = z.object({
  stayId: z.string(),
  propertyId: z.string(),
  propertyName: z.string(),
  openedAt: z.string().describe('When the guest first opened the guidebook'),
  checkoutId: z.string().nullable(),
});

export const thread = stayFacts.extend({
  unread: z.number(),
  last: message.pick({ senderRole: true, category: true, text: true, createdAt: true }),
});
export type Thread = z.infer<typeof thread>;

const stayId = id.optional().describe("Staff name the stay; a guest's token implies it");

export const messageEndpoints = {
  'GET /messages': {
    summary: "The latest messages of a stay's thread, oldest first; `next` leads to earlier ones",
    query: paging().extend({ stayId }),
    response: listOf(message).extend({
      stay: stayFacts.extend({
        lockedOut: z.boolean().describe('The guest code was replaced, and this guest has not entered the new one'),
      }),
    }),
  },
  'POST /messages': {
    summary: "Send a message; a guest's maintenance message also opens an issue",
    body: z.object({
      id: id.optional(),
      stayId,
      text: requiredText('Write a message.'),
      category: z.enum(messageCategories, { error: 'Choose question, maintenance or help.' }).default('question'),
    }),
    response: message,
    status: 201,
  },
  'POST /messages/read': {
    summary: "Mark the other side's messages as read, up to a position or all of them",
    body: z.object({ stayId, upTo: z.int32().min(1).optional() }),
  },
  'GET /messages/unread': {
    summary: 'How many messages wait for the caller',
    response: z.object({ unread: z.number() }),
  },
  'GET /inbox': {
    summary: 'The threads that the caller may read, the latest first',
    query: paging().extend({ propertyId: id.optional() }),
    response: listOf(thread),
  },
} satisfies Endpoints;
