import { limits } from '@guestbook/domain/limits';
import { conflict, notFound } from '../../core/errors';
import { requireProperty } from '../access';
import { isStaff } from '../context';
import type { MediaOwner } from '../media/owner';
import { workChanged } from '../turnovers/board';
import { saveEdition } from './changes';
import { readChecklist } from './editions';
import { referencedPhotoIds } from './pruning';

/** Reference photos. A replaced one stays for the turnovers that were started with it. */
export const checklistMedia: MediaOwner = {
  thing: 'checklist',
  tinted: true,
  holds: { image: limits.referencePhotos },
  async authorize(ctx, { ownerId, media }, intent) {
    if (!isStaff(ctx)) throw notFound('checklist');
    const grant = await requireProperty(ctx, ownerId, intent === 'view' ? 'view' : 'manageTurnovers', 'checklist');
    if (intent === 'remove' && media && (await referencedPhotoIds(ctx.db, ownerId, 'turnovers')).has(media.id)) {
      throw conflict('photo_in_use', 'A turnover was started with this photo. Take it off the checklist instead.');
    }
    return grant;
  },
  async changed(ctx, { id, propertyId, itemId }) {
    const stored = await ctx.db.selectFrom('media').select('status').where('id', '=', id).executeTakeFirst();
    const before = await readChecklist(ctx.db, propertyId, 'turnover');
    const items = before.map((item) => {
      if (stored?.status === 'ready' && item.id === itemId) return { ...item, referencePhotoId: id };
      return !stored && item.referencePhotoId === id ? { ...item, referencePhotoId: null } : item;
    });
    if (items.some((item, index) => item !== before[index])) await saveEdition(ctx, propertyId, 'turnover', items);
    else await workChanged(ctx, propertyId);
  },
};
