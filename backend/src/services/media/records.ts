import type { MediaTarget } from '@guestbook/domain/contract/media';
import { limits } from '@guestbook/domain/limits';
import { plural } from '@guestbook/domain/words';
import { badInput, notAllowed, overLimit, tooLarge, unsupportedFile } from '../../core/errors';
import { countRows } from '../../db/countRows';
import type { Row } from '../../db/tables';
import type { Context, Guest, Staff } from '../context';
import { idTaken, newId } from '../newId';
import type { StoredFile } from './intake';
import { ownerOf } from './owners';
import { countMediaBytes, discardMedia } from './removal';

type Sending = Context<Staff | Guest>;
type Target = MediaTarget & { propertyId: string };

const sentBy = ({ caller }: Sending, row: Row<'media'>) =>
  caller.kind === 'staff' ? row.userId === caller.userId : row.stayId === caller.stayId;

function countMedia({ db }: Sending, match: Partial<Row<'media'>>): Promise<number> {
  return countRows(db.selectFrom('media').where((eb) => eb.and(match)));
}

async function makeRoom(ctx: Sending, target: Target, kind: Row<'media'>['kind']) {
  const { propertyId, ownerType, ownerId, itemId } = target;
  const { holds, thing } = ownerOf(ownerType);
  const most = (holds === 'latest' ? { image: 1, video: 0 } : holds)[kind];
  if (!most) throw unsupportedFile('Only photos can be added here.');

  if (holds === 'latest') {
    await discardMedia(ctx, { propertyId, ownerType, ownerId, ...(itemId && { itemId }) });
  } else if ((await countMedia(ctx, { ownerId, ownerType, kind })) >= most) {
    throw overLimit(`One ${thing} can hold ${plural(most, kind === 'image' ? 'photo' : 'video')}.`);
  }
  if (ctx.caller.kind === 'guest' && (await countMedia(ctx, { stayId: ctx.caller.stayId })) >= limits.photosPerStay) {
    throw overLimit(`One stay can send ${plural(limits.photosPerStay, 'photo')}.`);
  }
}

async function insertMedia(ctx: Sending, target: Target, file?: StoredFile) {
  const { caller } = ctx;
  const id = await newId(ctx.db, 'media', target.id);
  await makeRoom(ctx, target, file?.kind ?? 'image');
  return ctx.db
    .insertInto('media')
    .values({
      ...target,
      id,
      ...(file ? { ...file, status: 'ready', receivedAt: ctx.now } : { kind: 'image', status: 'uploading', bytes: 0 }),
      takenAt: target.takenAt ?? file?.takenAt,
      ...(caller.kind === 'staff'
        ? { userId: caller.userId, senderName: caller.displayName }
        : { stayId: caller.stayId }),
      createdAt: ctx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function announce(ctx: Sending, row: Row<'media'>) {
  await ownerOf(row.ownerType).changed?.(ctx, row);
  return row;
}

/** Records a photo that is still on the sender's phone, so that its record need not wait for it. */
export async function expectPhoto(ctx: Sending, target: Target): Promise<Row<'media'>> {
  if (ownerOf(target.ownerType).holds === 'latest') throw badInput('Upload this photo directly.', 'ownerType');
  return announce(ctx, await insertMedia(ctx, target));
}

async function refuseOverQuota({ db, env }: Sending, propertyId: string) {
  const { used } = await db
    .selectFrom('properties')
    .select(db.fn.sum<number>('mediaBytes').as('used'))
    .where('ownerId', '=', db.selectFrom('properties').select('ownerId').where('id', '=', propertyId))
    .executeTakeFirstOrThrow();
  const quota = env.settings.MEDIA_QUOTA_GB;
  if (used > quota * 1024 ** 3) throw tooLarge(`The host's ${quota} GB of photo and video storage is full.`);
}

export async function recordFile(ctx: Sending, target: Target, file: StoredFile) {
  const { db } = ctx;
  const expected =
    target.id && (await db.selectFrom('media').selectAll().where('id', '=', target.id).executeTakeFirst());
  let row: Row<'media'>;
  if (expected) {
    const same = expected.ownerType === target.ownerType && expected.ownerId === target.ownerId;
    if (!same || !sentBy(ctx, expected) || expected.status === 'ready') throw idTaken();
    if (file.kind !== 'image') throw unsupportedFile('Only photos can be added here.');
    row = await db
      .updateTable('media')
      .set({
        ...file,
        takenAt: expected.takenAt ?? target.takenAt ?? file.takenAt,
        status: 'ready',
        receivedAt: ctx.now,
      })
      .where('id', '=', expected.id)
      .returningAll()
      .executeTakeFirstOrThrow();
  } else {
    row = await insertMedia(ctx, target, file);
  }
  await countMediaBytes(ctx, target.propertyId, file.bytes);
  await refuseOverQuota(ctx, target.propertyId);
  return announce(ctx, row);
}

export async function markFailed(ctx: Sending, row: Row<'media'>): Promise<void> {
  if (!sentBy(ctx, row)) throw notAllowed('Only the sender of a photo can give up on it.');
  await ctx.db
    .updateTable('media')
    .set({ status: 'failed' })
    .where('id', '=', row.id)
    .where('status', '=', 'uploading')
    .execute();
  await announce(ctx, row);
}

export async function removeMedia(ctx: Sending, row: Row<'media'>): Promise<void> {
  await discardMedia(ctx, { propertyId: row.propertyId, id: row.id });
  await announce(ctx, row);
}
