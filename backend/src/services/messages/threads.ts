import type { QueryOf } from '@guestbook/domain/contract';
import type { Thread } from '@guestbook/domain/contract/messages';
import { badInput, notFound } from '../../core/errors';
import type { Db } from '../../db/tables';
import { lockProperty, requireRecord } from '../access';
import type { Context, Guest, Staff } from '../context';
import { latestReadable } from './latest';

const PREVIEW_CHARS = 200;

export interface ThreadGrant {
  propertyId: string;
  stayId: string;
  senderRole: 'guest' | 'host' | 'team';
}

/** A guest reaches only their own stay's thread; staff need the permission to view messages. */
export async function requireThread(ctx: Context<Staff | Guest>, stayId: string | undefined): Promise<ThreadGrant> {
  const { caller } = ctx;
  if (caller.kind === 'guest') {
    if (stayId && stayId !== caller.stayId) throw notFound('conversation');
    await lockProperty(ctx, caller.propertyId);
    return { propertyId: caller.propertyId, stayId: caller.stayId, senderRole: 'guest' };
  }
  if (!stayId) throw badInput('Say which stay this is about.', 'stayId');
  const record = { table: 'stays', id: stayId, thing: 'conversation' } as const;
  const { propertyId, access } = await requireRecord(ctx as Context<Staff>, record, 'viewMessages');
  return { propertyId, stayId, senderRole: access.isOwner ? 'host' : 'team' };
}

export const threadChanged = (ctx: Context, { propertyId, stayId }: Omit<ThreadGrant, 'senderRole'>) =>
  ctx.publish({ topic: 'message', propertyId, stayId });

export const stayFacts = (db: Db) =>
  db
    .selectFrom('stays')
    .innerJoin('properties', 'properties.id', 'stays.propertyId')
    .leftJoin('checkouts', 'checkouts.stayId', 'stays.id')
    .select([
      'stays.id as stayId',
      'stays.propertyId',
      'name as propertyName',
      'openedAt',
      'checkouts.id as checkoutId',
    ]);

export async function listThreads(ctx: Context<Staff>, query: QueryOf<'GET /inbox'>) {
  const { ids, ...rest } = await latestReadable(ctx, 'threads', 'lastMessageAt', query);
  if (ids.length === 0) return { items: [] };
  const rows = await stayFacts(ctx.db)
    .innerJoin('threads', 'threads.id', 'stays.id')
    .innerJoin('messages', (on) => on.onRef('messages.stayId', '=', 'threads.id').onRef('position', '=', 'length'))
    .select(['unreadByStaff as unread', 'senderRole', 'category', 'messages.createdAt'])
    .select((eb) => eb.fn<string>('substr', ['text', eb.lit(1), eb.lit(PREVIEW_CHARS)]).as('text'))
    .where('threads.id', 'in', ids)
    .orderBy('lastMessageAt', 'desc')
    .orderBy('threads.id', 'desc')
    .execute();
  const items = rows.map(({ senderRole, category, text, createdAt, ...thread }): Thread => ({
    ...thread,
    last: { senderRole, category, text, createdAt },
  }));
  return { items, ...rest };
}
