import { limits } from '@guestbook/domain/limits';
import { notFound } from '../../core/errors';
import { requireRecord } from '../access';
import { isStaff } from '../context';
import type { MediaOwner } from '../media/owner';
import { guidebookChanged } from '../properties/revision';

export const pageMedia: MediaOwner = {
  thing: 'page',
  tinted: true,
  holds: { image: limits.imagesPerPage, video: limits.videosPerPage },

  async authorize(ctx, { ownerId }, intent) {
    const { db, caller } = ctx;
    if (isStaff(ctx)) return requireRecord(ctx, { table: 'pages', id: ownerId, thing: 'page' }, 'own');
    const page = await db
      .selectFrom('pages')
      .select('propertyId')
      .where('id', '=', ownerId)
      .where('visible', '=', 1)
      .executeTakeFirst();
    if (page && intent === 'view' && caller.kind === 'guest' && caller.propertyId === page.propertyId) return page;
    throw notFound('page');
  },

  async changed(ctx, { ownerId, propertyId, status }) {
    const page = ctx.db.updateTable('pages').where('id', '=', ownerId);
    await page.set({ updatedAt: ctx.now }).execute();
    if (status === 'ready') {
      await page.set({ visible: 1, awaitingContent: 0 }).where('awaitingContent', '=', 1).execute();
    }
    await guidebookChanged(ctx, propertyId);
  },
};
