import { imageWidths } from '@guestbook/domain/vocabulary';
import { prepared } from '../../db/prepared';
import type { Row } from '../../db/tables';
import type { Context, Env } from '../context';

export const resizedKey = (storageKey: string, width: number) => `${storageKey}.w${width}`;

type Match = Pick<Row<'media'>, 'propertyId'> &
  Partial<Pick<Row<'media'>, 'id' | 'ownerType' | 'ownerId' | 'itemId' | 'stayId'>>;

export const countMediaBytes = prepared((db, { propertyId, change }: { propertyId: string; change: number }) =>
  db
    .updateTable('properties')
    .set((eb) => ({ mediaBytes: eb('mediaBytes', '+', change) }))
    .where('id', '=', propertyId),
);

/** Deletes the media rows that match, and their files once that is durable. Call it when deleting their record. */
export async function discardMedia(ctx: Context, match: Match): Promise<void> {
  const { db } = ctx;
  const matching = db.selectFrom('media').where((eb) => eb.and(match));
  await db
    .insertInto('discardedFiles')
    .columns(['storageKey'])
    .expression(matching.select('storageKey').where('storageKey', 'is not', null))
    .execute();
  const { bytes } = await matching.select(db.fn.sum<number | null>('bytes').as('bytes')).executeTakeFirstOrThrow();
  if (bytes === null) return;
  await db
    .deleteFrom('media')
    .where((eb) => eb.and(match))
    .execute();
  await countMediaBytes(db, { propertyId: match.propertyId, change: -bytes });
  ctx.afterCommit(() => removeDiscardedFiles(ctx.env, 1));
}

/** A request clears one batch so that it answers soon; the sweep clears the rest. */
export async function removeDiscardedFiles({ store, files }: Env, batches = Infinity): Promise<void> {
  for (let batch = 0; batch < batches; batch++) {
    const rows = await store.db.selectFrom('discardedFiles').select('storageKey').limit(500).execute();
    if (rows.length === 0) return;
    const keys = rows.map(({ storageKey }) => storageKey);
    for (const key of keys) {
      await Promise.all([key, ...imageWidths.map((width) => resizedKey(key, width))].map((one) => files.remove(one)));
    }
    await store.write((db) => db.deleteFrom('discardedFiles').where('storageKey', 'in', keys).execute());
  }
}
