import type { Media, Picture } from '@guestbook/domain/contract/media';
import { API_PREFIX } from '@guestbook/domain/routeKey';
import type { MediaOwnerType } from '@guestbook/domain/vocabulary';
import { groupBy } from '../../core/groupBy';
import { prepared, preparedForIds } from '../../db/prepared';
import type { Db, Row } from '../../db/tables';
import { urlSignature } from '../callers';
import type { Context, Guest, Staff } from '../context';

export const MEDIA_SCOPE = 'media';

type Viewer = Pick<Context<Staff | Guest>, 'env' | 'caller'>;

const selectMedia = prepared((db, { id }: { id: string }) => db.selectFrom('media').selectAll().where('id', '=', id));

export const findMedia = async (db: Db, id: string): Promise<Row<'media'> | undefined> =>
  (await selectMedia(db, { id }))[0];

const selectOwned = preparedForIds((db, ownerIds, { ownerType }: { ownerType: MediaOwnerType }) =>
  db
    .selectFrom('media')
    .selectAll()
    .where('ownerId', 'in', ownerIds)
    .where('ownerType', '=', ownerType)
    .orderBy('createdAt')
    .orderBy('id'),
);

/** The files of many records in one query, each record's oldest first. */
export async function mediaByOwner(db: Db, ownerType: MediaOwnerType, ownerIds: string[]) {
  return groupBy(await selectOwned(db, ownerIds, { ownerType }), (row) => row.ownerId);
}

export function showPicture(row: Row<'media'>, publicUrl: string, signature: string): Picture {
  const { id, kind, bytes, width, height, durationSec, color } = row;
  const url = `${publicUrl}${API_PREFIX}/media/${id}/file?sig=${signature}`;
  return { id, kind, bytes, width, height, durationSec, color, url };
}

/** Turns rows into pictures whose URLs are signed for the caller. */
export function pictureViewer({ env, caller }: Viewer) {
  let signature: string | undefined;
  return (row: Row<'media'>) => showPicture(row, env.publicUrl, (signature ??= urlSignature(env, caller, MEDIA_SCOPE)));
}

/** The same, with the evidence: who sent each file, when, and its hash. */
export function mediaViewer(viewer: Viewer) {
  const picture = pictureViewer(viewer);
  return (row: Row<'media'>): Media => {
    const { storageKey: _key, mime: _mime, userId: _userId, stayId: _stayId, ...shown } = row;
    return { ...shown, url: picture(row).url };
  };
}
