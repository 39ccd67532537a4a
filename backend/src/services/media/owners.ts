import type { MediaTarget } from '@guestbook/domain/contract/media';
import type { MediaOwnerType } from '@guestbook/domain/vocabulary';
import { notFound } from '../../core/errors';
import type { Row } from '../../db/tables';
import { lockProperty } from '../access';
import type { Context, Guest, Staff } from '../context';
import { checklistMedia } from '../checklists/checklistMedia';
import { issueMedia } from '../issues/issueMedia';
import { turnoverMedia } from '../turnovers/turnoverMedia';
import { coverMedia } from '../properties/coverMedia';
import type { MediaOwner } from './owner';
import { findMedia } from './views';
import { placeMedia } from '../places/placeMedia';
import { pageMedia } from '../pages/pageMedia';
import { messageMedia } from '../messages/messageMedia';
import { checkoutMedia } from '../checkouts/checkoutMedia';

const owners: Record<MediaOwnerType, MediaOwner> = {
  checklist: checklistMedia,
  issue: issueMedia,
  turnover: turnoverMedia,
  property: coverMedia,
  checkout: checkoutMedia,
  message: messageMedia,
  page: pageMedia,
  place: placeMedia,
};

export const ownerOf = (type: MediaOwnerType) => owners[type];

export async function requireMediaTarget(
  ctx: Context<Staff | Guest>,
  target: MediaTarget,
): Promise<MediaTarget & { propertyId: string }> {
  const subject = { ownerId: target.ownerId, itemId: target.itemId ?? null };
  const { propertyId, ownerId = target.ownerId } = await ownerOf(target.ownerType).authorize(ctx, subject, 'add');
  await lockProperty(ctx, propertyId);
  return { ...target, ownerId, propertyId };
}

export async function requireMedia(
  ctx: Context<Staff | Guest>,
  id: string,
  intent: 'view' | 'add' | 'remove',
): Promise<Row<'media'>> {
  const media = await findMedia(ctx.db, id);
  if (!media) throw notFound('file');
  await lockProperty(ctx, media.propertyId);
  await ownerOf(media.ownerType).authorize(ctx, { ownerId: media.ownerId, itemId: media.itemId, media }, intent);
  return media;
}
