import { limits } from '@guestbook/domain/limits';
import { notAllowed, notFound } from '../../core/errors';
import { isGuest, isStaff } from '../context';
import { seenThroughIssue, sourcePhotoChanged } from '../issues/guestPhotos';
import type { MediaOwner } from '../media/owner';
import { requireCheckout } from './views';

export const checkoutMedia: MediaOwner = {
  thing: 'checkout',
  holds: { image: limits.photosPerIssue },
  async authorize(ctx, { ownerId }, intent) {
    const onIssue = intent === 'view' && (await seenThroughIssue(ctx, ownerId));
    if (onIssue) return onIssue;
    if (isStaff(ctx)) {
      const grant = await requireCheckout(ctx, ownerId);
      if (intent !== 'view') throw notAllowed("Only the guest can change their checkout's photos.");
      return grant;
    }
    const checkout = await ctx.db.selectFrom('checkouts').select('stayId').where('id', '=', ownerId).executeTakeFirst();
    if (!isGuest(ctx) || checkout?.stayId !== ctx.caller.stayId) throw notFound('checkout');
    return ctx.caller;
  },
  async changed(ctx, media) {
    ctx.publish({ topic: 'message', propertyId: media.propertyId });
    await sourcePhotoChanged(ctx, media);
  },
};
