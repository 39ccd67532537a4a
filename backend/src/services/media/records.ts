import type { MediaTarget } from '@guestbook/domain/contract/media';
import { limits } from '@guestbook/domain/limits';
import { plural } from '@guestbook/domain/words';
import { isoOf } from '../../core/clock';
import { badInput, notAllowed, overLimit, tooLarge, unsupportedFile } from '../../core/errors';
import { countRows } from '../../db/countRows';
import { rowInserter } from '../../db/insertRows';
import { prepared } from '../../db/prepared';
import type { Row } from '../../db/tables';
import type { Context, Guest, Staff } from '../context';
import { idTaken, newId } from '../newId';
import { remembered } from '../remembered';
import type { StoredFile } from './intake';
import { ownerOf } from './owners';
import { countMediaBytes, discardMedia } from './removal';
import { findMedia } from './views';

type Sending = Context<Staff | Guest>;
type Target = MediaTarget & { propertyId: string };

const sentBy = ({ caller }: Sending, row: Row<'media'>) =>
  caller.kind === 'staff' ? row.userId === caller.userId : row.stayId === caller.stayId;

const countOwned = prepared((db, of: Pick<Row<'media'>, 'ownerId' | 'ownerType' | 'kind'>) =>
  db
    .selectFrom('media')
    .select(db.fn.countAll<number>().as('count'))
    .where('ownerId', '=', of.ownerId)
    .where('ownerType', '=', of.ownerType)
    .where('kind', '=', of.kind),
);

const countSent = ({ db }: Sending, stayId: string) => countRows(db.selectFrom('media').where('stayId', '=', stayId));

const insertRows = rowInserter('media');

async function makeRoom(ctx: Sending, target: Target, kind: Row<'media'>['kind']) {
  const { propertyId, ownerType, ownerId, itemId } = target;
  const { holds, thing } = ownerOf(ownerType);
  const most = (holds === 'latest' ? { image: 1, video: 0 } : holds)[kind];
  if (!most) throw unsupportedFile('Only photos can be added here.');

  if (holds === 'latest') {
    await discardMedia(ctx, { propertyId, ownerType, ownerId, ...(itemId && { itemId }) });
  } else if ((await countOwned(ctx.db, { ownerId, ownerType, kind })).some(({ count }) => count >= most)) {
    throw overLimit(`One ${thing} can hold ${plural(most, kind === 'image' ? 'photo' : 'video')}.`);
  }
  if (ctx.caller.kind === 'guest' && (await countSent(ctx, ctx.caller.stayId)) >= limits.photosPerStay) {
    throw overLimit(`One stay can send ${plural(limits.photosPerStay, 'photo')}.`);
  }
}

const NO_FILE = {
  kind: 'image',
  storageKey: null,
  mime: null,
  bytes: 0,
  width: null,
  height: null,
  durationSec: null,
  color: null,
  sha256: null,
} as const;

const addedSoFar = remembered<number>();

/** Files are listed by this time, so those of one batch each get their own millisecond. */
function nextMoment(ctx: Sending, ownerId: string): string {
  const earlier = addedSoFar(ctx).get(ownerId) ?? 0;
  addedSoFar(ctx).set(ownerId, earlier + 1);
  return isoOf(Date.parse(ctx.now) + earlier);
}

async function insertMedia(ctx: Sending, target: Target, file?: StoredFile) {
  const { caller } = ctx;
  const id = await newId(ctx.db, 'media', target.id);
  await makeRoom(ctx, target, file?.kind ?? 'image');
  const staff = caller.kind === 'staff' ? caller : undefined;
  const row: Row<'media'> = {
    id,
    propertyId: target.propertyId,
    ownerType: target.ownerType,
    ownerId: target.ownerId,
    itemId: target.itemId ?? null,
    ...NO_FILE,
    ...file,
    status: file ? 'ready' : 'uploading',
    userId: staff?.userId ?? null,
    stayId: caller.kind === 'guest' ? caller.stayId : null,
    senderName: staff?.displayName ?? null,
    takenAt: target.takenAt ?? file?.takenAt ?? null,
    receivedAt: file ? ctx.now : null,
    createdAt: nextMoment(ctx, target.ownerId),
  };
  await insertRows(ctx.db, [row]);
  return row;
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

const selectUsed = prepared((db, { propertyId }: { propertyId: string }) =>
  db
    .selectFrom('properties')
    .select(db.fn.sum<number>('mediaBytes').as('used'))
    .where('ownerId', '=', db.selectFrom('properties').select('ownerId').where('id', '=', propertyId)),
);

async function refuseOverQuota({ db, env }: Sending, propertyId: string) {
  const used = (await selectUsed(db, { propertyId }))[0]?.used ?? 0;
  const quota = env.settings.MEDIA_QUOTA_GB;
  if (used > quota * 1024 ** 3) throw tooLarge(`The host's ${quota} GB of photo and video storage is full.`);
}

export async function recordFile(ctx: Sending, target: Target, file: StoredFile) {
  const { db } = ctx;
  const expected = target.id && (await findMedia(db, target.id));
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
  await countMediaBytes(db, { propertyId: target.propertyId, change: file.bytes });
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
