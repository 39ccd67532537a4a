import { limits } from '@guestbook/domain/limits';
import { notAllowed, notFound } from '../../core/errors';
import type { Db } from '../../db/tables';
import { seenThroughIssue, sourcePhotoChanged } from '../issues/guestPhotos';
import type { MediaOwner } from '../media/owner';
import { requireThread, threadChanged } from './threads';

async function findMessage(db: Db, id: string) {
  const message = await db
    .selectFrom('messages')
    .select(['stayId', 'senderRole', 'senderId'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!message) throw notFound('message');
  return message;
}

export const messageMedia: MediaOwner = {
  thing: 'message',
  holds: { image: limits.photosPerMessage },
  async authorize(ctx, { ownerId }, intent) {
    const onIssue = intent === 'view' && (await seenThroughIssue(ctx, ownerId));
    if (onIssue) return onIssue;
    const { caller } = ctx;
    const { stayId, senderRole, senderId } = await findMessage(ctx.db, ownerId);
    const thread = await requireThread(ctx, stayId);
    const own = caller.kind === 'staff' ? senderId === caller.userId : senderRole === 'guest';
    if (intent !== 'view' && !own) throw notAllowed('Only the sender of a message can change its photos.');
    return thread;
  },
  async changed(ctx, media) {
    const { stayId } = await findMessage(ctx.db, media.ownerId);
    threadChanged(ctx, { propertyId: media.propertyId, stayId });
    await sourcePhotoChanged(ctx, media);
  },
};
