import dayjs from 'dayjs';
import type { ChecklistKind } from '@guestbook/domain/contract/checklists';
import { limits } from '@guestbook/domain/limits';
import type { Db } from '../../db/tables';
import type { Context } from '../context';
import { discardMedia } from '../media/removal';
import { itemsOf, latestEditionId } from './editions';

const keptByTurnovers = (db: Db, propertyId: string) =>
  db
    .selectFrom('turnovers')
    .select('editionId')
    .where('propertyId', '=', propertyId)
    .where('editionId', 'is not', null);

/** The reference photos that editions show: every edition, or only those that a turnover started with. */
export async function referencedPhotoIds(db: Db, propertyId: string, by: 'any' | 'turnovers') {
  const editions = await db
    .selectFrom('editions')
    .select('items')
    .where('propertyId', '=', propertyId)
    .$if(by === 'turnovers', (query) => query.where('id', 'in', keptByTurnovers(db, propertyId)))
    .execute();
  return new Set(editions.flatMap(itemsOf).map(({ referencePhotoId }) => referencePhotoId));
}

/**
 * Drops editions that nothing can need, and the photos that only they showed. A turnover's edition stays for good, and
 * one that an offline phone may still hold stays as long as that phone's work would be accepted.
 */
export async function pruneEditions(ctx: Context, propertyId: string, kind: ChecklistKind, newest: number) {
  const { db } = ctx;
  const cutoff = dayjs(ctx.now).subtract(limits.idempotencyKeyDays, 'day');
  const before = kind === 'turnover' ? cutoff.valueOf() : newest;
  const currentThen = await latestEditionId(db, propertyId, kind, before);
  if (!currentThen) return;
  await db
    .deleteFrom('editions')
    .where('propertyId', '=', propertyId)
    .where('kind', '=', kind)
    .where('version', '<=', before)
    .where('id', '<>', currentThen)
    .where('id', 'not in', keptByTurnovers(db, propertyId))
    .execute();

  const oldPhotos = await db
    .selectFrom('media')
    .select('id')
    .where('ownerId', '=', propertyId)
    .where('ownerType', '=', 'checklist')
    .where('createdAt', '<', cutoff.toISOString())
    .execute();
  if (oldPhotos.length === 0) return;
  const shown = await referencedPhotoIds(db, propertyId, 'any');
  for (const { id } of oldPhotos) if (!shown.has(id)) await discardMedia(ctx, { propertyId, id });
}
