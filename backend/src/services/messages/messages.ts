import type { BodyOf, QueryOf } from '@guestbook/domain/contract';
import type { Message } from '@guestbook/domain/contract/messages';
import { badInput, notFound } from '../../core/errors';
import { recordEvent } from '../analytics/events';
import type { Context, Guest, Staff } from '../context';
import { createIssue } from '../issues/changes';
import { mediaByOwner, mediaViewer } from '../media/views';
import { newId } from '../newId';
import { notify } from '../notifications/notify';
import { stayFacts, threadChanged, type ThreadGrant } from './threads';

type Talking = Context<Staff | Guest>;

export async function listMessages(ctx: Talking, { stayId }: ThreadGrant, { cursor, limit }: QueryOf<'GET /messages'>) {
  const { db } = ctx;
  if (cursor && !/^\d{1,9}$/.test(cursor)) throw badInput('Load this conversation again from the start.', 'cursor');
  const found = await stayFacts(db)
    .select(['stays.codeVersion as entered', 'properties.codeVersion as current'])
    .where('stays.id', '=', stayId)
    .executeTakeFirst();
  if (!found) throw notFound('conversation');
  const { entered, current, ...facts } = found;
  const stay = { ...facts, lockedOut: entered < current };
  const rows = await db
    .selectFrom('messages')
    .leftJoin('users', 'users.id', 'messages.senderId')
    .selectAll('messages')
    .select('displayName as senderName')
    .where('stayId', '=', stayId)
    .$if(Boolean(cursor), (query) => query.where('position', '<', Number(cursor)))
    .orderBy('position', 'desc')
    .limit(limit)
    .execute();
  const photos = await mediaByOwner(
    db,
    'message',
    rows.map(({ id }) => id),
  );
  const show = mediaViewer(ctx);
  const items = rows
    .reverse()
    .map(({ senderId: _senderId, ...row }): Message => ({ ...row, media: photos.get(row.id)?.map(show) ?? [] }));
  const earliest = items[0]?.position ?? 1;
  return { items, stay, ...(earliest > 1 && { next: String(earliest) }) };
}

/** Counts one more message as unread by the other side, and answers with its position. */
async function extendThread({ db, now }: Talking, { propertyId, stayId, senderRole }: ThreadGrant): Promise<number> {
  const unread = senderRole === 'guest' ? 'unreadByStaff' : 'unreadByGuest';
  const { length } = await db
    .insertInto('threads')
    .values({ id: stayId, propertyId, length: 1, unreadByStaff: 0, unreadByGuest: 0, [unread]: 1, lastMessageAt: now })
    .onConflict((thread) =>
      thread.column('id').doUpdateSet((eb) => ({
        length: eb('threads.length', '+', 1),
        [unread]: eb(`threads.${unread}`, '+', 1),
        lastMessageAt: now,
      })),
    )
    .returning('length')
    .executeTakeFirstOrThrow();
  return length;
}

export async function sendMessage(ctx: Talking, thread: ThreadGrant, body: BodyOf<'POST /messages'>): Promise<Message> {
  const { db, caller } = ctx;
  const { propertyId, stayId, senderRole } = thread;
  const { text, category } = body;
  const staff = caller.kind === 'staff' ? caller : undefined;
  const id = await newId(db, 'messages', body.id);
  const position = await extendThread(ctx, thread);
  const issueId =
    !staff && category === 'maintenance'
      ? await createIssue(ctx, propertyId, { kind: 'maintenance', description: text, sourceId: id })
      : null;
  const message = { id, stayId, position, senderRole, category, text, issueId, createdAt: ctx.now, readAt: null };
  await db
    .insertInto('messages')
    .values({ ...message, senderId: staff?.userId })
    .execute();
  if (!staff) {
    await recordEvent(ctx, { propertyId, stayId, type: 'message' });
    await notify(ctx, { kind: 'message', propertyId, subjectId: stayId, text });
  }
  threadChanged(ctx, thread);
  return { ...message, senderName: staff?.displayName ?? null, media: [] };
}

/** One mark serves the whole staff: a message that any of them has read is read. */
export async function markRead(ctx: Talking, thread: ThreadGrant, upTo: number | undefined): Promise<void> {
  const guest = thread.senderRole === 'guest';
  const { numUpdatedRows } = await ctx.db
    .updateTable('messages')
    .set({ readAt: ctx.now })
    .where('stayId', '=', thread.stayId)
    .where('senderRole', guest ? '!=' : '=', 'guest')
    .where('readAt', 'is', null)
    .$if(upTo !== undefined, (query) => query.where('position', '<=', Number(upTo)))
    .executeTakeFirst();
  if (!numUpdatedRows) return;
  const unread = guest ? 'unreadByGuest' : 'unreadByStaff';
  await ctx.db
    .updateTable('threads')
    .set(unread, (eb) => eb(unread, '-', Number(numUpdatedRows)))
    .where('id', '=', thread.stayId)
    .execute();
  threadChanged(ctx, thread);
}
