import type { Row } from '../../db/tables';
import { requireProperty, type Grant } from '../access';
import { isStaff, type Context } from '../context';
import { issueChanged } from './changes';

/** Clients choose ids, so it looks only in the file's property, which the media routes have put in the context. */
const issueFrom = ({ db, propertyId = '' }: Context, sourceId: string) =>
  db
    .selectFrom('issues')
    .select('propertyId')
    .where('sourceId', '=', sourceId)
    .where('propertyId', '=', propertyId)
    .executeTakeFirst();

/** The photos of a checkout or message that reported an issue are seen by all staff who see the issue. */
export async function seenThroughIssue(ctx: Context, sourceId: string): Promise<Grant | undefined> {
  if (!isStaff(ctx)) return undefined;
  const issue = await issueFrom(ctx, sourceId);
  return issue && requireProperty(ctx, issue.propertyId, 'view', 'file');
}

export async function sourcePhotoChanged(ctx: Context, { ownerId, propertyId }: Row<'media'>): Promise<void> {
  if (await issueFrom(ctx, ownerId)) await issueChanged(ctx, propertyId);
}

/**
 * Call before a stay's files are discarded: its issues take over their photos.
 * A checkout outlives the stay, so it keeps its own.
 */
export async function keepIssuePhotos(ctx: Context, stayId: string): Promise<void> {
  const { db } = ctx;
  const issues = await db
    .selectFrom('issues')
    .select(['id', 'propertyId', 'sourceId'])
    .where('stayId', '=', stayId)
    .execute();
  for (const { id, propertyId, sourceId } of issues) {
    await db
      .updateTable('media')
      .set({ ownerType: 'issue', ownerId: id, stayId: null })
      .where('stayId', '=', stayId)
      .where('ownerId', 'in', [id, sourceId ?? id])
      .where('ownerType', '!=', 'checkout')
      .execute();
    await issueChanged(ctx, propertyId);
  }
}
