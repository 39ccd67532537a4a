import { requireProperty } from '../services/access';
import type { Context, Staff } from '../services/context';
import { listMessages, markRead, sendMessage } from '../services/messages/messages';
import { listThreads, requireThread } from '../services/messages/threads';
import { unreadForCaller } from '../services/messages/unread';
import { anyCaller, route } from './pipeline/route';

/** For lists of what guests sent. With no property named, the list itself keeps to those that the caller may read. */
export const readsGuests = (ctx: Context<Staff>, { query }: { query: { propertyId?: string } }) =>
  query.propertyId ? requireProperty(ctx, query.propertyId, 'viewMessages') : undefined;

export const messageRoutes = [
  route('GET /messages', {
    caller: 'staffOrGuest',
    authorize: (ctx, { query }) => requireThread(ctx, query.stayId),
    handle: (ctx, { query }, thread) => listMessages(ctx, thread, query),
  }),

  route('POST /messages', {
    caller: 'staffOrGuest',
    batchable: true,
    authorize: (ctx, { body }) => requireThread(ctx, body.stayId),
    handle: (ctx, { body }, thread) => sendMessage(ctx, thread, body),
  }),

  route('POST /messages/read', {
    caller: 'staffOrGuest',
    batchable: true,
    authorize: (ctx, { body }) => requireThread(ctx, body.stayId),
    handle: (ctx, { body }, thread) => markRead(ctx, thread, body.upTo),
  }),

  route('GET /messages/unread', {
    caller: 'staffOrGuest',
    authorize: anyCaller,
    handle: async (ctx) => ({ unread: await unreadForCaller(ctx) }),
  }),

  route('GET /inbox', {
    caller: 'staff',
    authorize: readsGuests,
    handle: (ctx, { query }) => listThreads(ctx, query),
  }),
];
