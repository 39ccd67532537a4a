import { limits } from '@guestbook/domain/limits';
import { allows } from '@guestbook/domain/turnoverRules';
import { conflict, notFound } from '../../core/errors';
import { isStaff } from '../context';
import type { MediaOwner } from '../media/owner';
import { workChanged } from './board';
import { requireTurnover } from './records';

export const turnoverMedia: MediaOwner = {
  thing: 'turnover',
  holds: { image: limits.photosPerTurnover },
  async authorize(ctx, { ownerId, media }, intent) {
    if (!isStaff(ctx)) throw notFound('turnover');
    const removesAnothers = intent === 'remove' && media?.userId !== ctx.caller.userId;
    const action = intent === 'view' ? 'view' : removesAnothers ? 'manageTurnovers' : 'writeTurnoverNotes';
    const { turnover } = await requireTurnover(ctx, ownerId, action);
    if (intent === 'remove' && !allows(turnover, 'change')) {
      throw conflict('turnover_closed', 'This photo stays: its turnover has been submitted or reset.');
    }
    return { propertyId: turnover.propertyId, ownerId: turnover.id };
  },
  changed: async (ctx, { propertyId }) => void (await workChanged(ctx, propertyId)),
};
