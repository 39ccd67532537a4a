import { notFound } from '../../core/errors';
import { isGuest, isStaff } from '../context';
import type { MediaOwner } from '../media/owner';
import { placesChanged, requireGuidePlace, requireOwnPlace } from './places';

export const placeMedia: MediaOwner = {
  thing: 'place',
  tinted: true,
  holds: 'latest',
  async authorize(ctx, { ownerId }, intent) {
    if (isStaff(ctx)) return requireOwnPlace(ctx, ownerId);
    if (!isGuest(ctx) || intent !== 'view') throw notFound('place');
    await requireGuidePlace(ctx, ownerId);
    return ctx.caller;
  },
  changed: (ctx, { propertyId }) => placesChanged(ctx, propertyId),
};
