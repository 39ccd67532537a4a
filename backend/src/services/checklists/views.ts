import type { Checklist, ChecklistItem, ChecklistKind } from '@guestbook/domain/contract/checklists';
import type { Context, Staff } from '../context';
import { mediaByOwner, pictureViewer } from '../media/views';
import { latestEditionId, loadEditions } from './editions';

/** Reads editions and their reference photos in a fixed number of queries, and returns the way to show each. */
export async function itemViewer(ctx: Context<Staff>, editionIds: (string | null)[]) {
  const editionOf = await loadEditions(ctx.db, editionIds);
  const illustrated = editionIds.map(editionOf).filter(({ items }) => items.some((item) => item.referencePhotoId));
  const propertyIds = [...new Set(illustrated.flatMap(({ propertyId }) => propertyId ?? []))];
  const rows = [...(await mediaByOwner(ctx.db, 'checklist', propertyIds)).values()].flat();
  const photos = new Map(rows.filter(({ status }) => status === 'ready').map((row) => [row.id, row]));
  const showPicture = pictureViewer(ctx);

  return (editionId: string | null): ChecklistItem[] =>
    editionOf(editionId).items.map(({ id, text, section, instruction, photoRequired, referencePhotoId }) => {
      const photo = referencePhotoId && photos.get(referencePhotoId);
      return { id, text, section, instruction, photoRequired, referencePhoto: photo ? showPicture(photo) : null };
    });
}

export async function showChecklist(ctx: Context<Staff>, propertyId: string, kind: ChecklistKind): Promise<Checklist> {
  const editionId = await latestEditionId(ctx.db, propertyId, kind);
  return { items: (await itemViewer(ctx, [editionId]))(editionId) };
}
