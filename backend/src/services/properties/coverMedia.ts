import { notFound } from '../../core/errors';
import { requireProperty } from '../access';
import { isGuest, isStaff } from '../context';
import type { MediaOwner } from '../media/owner';
import { guidebookChanged } from './revision';

export const coverMedia: MediaOwner = {
  thing: 'property',
  tinted: true,
  holds: 'latest',
  async authorize(ctx, { ownerId }, intent) {
    if (isStaff(ctx)) return requireProperty(ctx, ownerId, intent === 'view' ? 'view' : 'own');
    if (isGuest(ctx) && intent === 'view' && ctx.caller.propertyId === ownerId) return ctx.caller;
    throw notFound('property');
  },
  changed: (ctx, { propertyId }) => guidebookChanged(ctx, propertyId),
};
