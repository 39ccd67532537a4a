import { limits } from '@guestbook/domain/limits';
import { conflict, notFound } from '../../core/errors';
import { isStaff } from '../context';
import type { MediaOwner } from '../media/owner';
import { issueChanged } from './changes';
import { findIssue, requireIssue } from './views';

export const issueMedia: MediaOwner = {
  thing: 'issue',
  holds: { image: limits.photosPerIssue },
  async authorize(ctx, { ownerId, media }, intent) {
    if (isStaff(ctx)) {
      const removesAnothers = intent === 'remove' && media?.userId !== ctx.caller.userId;
      const action = intent === 'view' ? 'view' : removesAnothers ? 'manageTurnovers' : 'writeIssueNotes';
      const { propertyId, status } = await requireIssue(ctx, ownerId, action);
      if (intent === 'remove' && status === 'resolved') {
        throw conflict('already_resolved', 'This photo stays while its issue is resolved.');
      }
      return { propertyId };
    }
    // A guest adds to their own report and sees only what they sent.
    const { propertyId, stayId } = await findIssue(ctx.db, ownerId);
    const own = ctx.caller.kind === 'guest' && stayId === ctx.caller.stayId && (!media || media.stayId === stayId);
    if (!own || intent === 'remove') throw notFound('issue');
    return { propertyId };
  },
  changed: (ctx, { propertyId }) => issueChanged(ctx, propertyId),
};
