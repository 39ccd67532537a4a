import { LRUCache } from 'lru-cache';
import type { ChecklistItem, ChecklistKind } from '@guestbook/domain/contract/checklists';
import { prepared, preparedForIds } from '../../db/prepared';
import type { Db, Row } from '../../db/tables';

export type StoredItem = Omit<ChecklistItem, 'referencePhoto'> & { referencePhotoId: string | null };

interface Edition {
  propertyId?: string;
  version: number;
  items: readonly StoredItem[];
  itemIds: ReadonlySet<string>;
}

const none: Edition = { version: 0, items: [], itemIds: new Set() };

/** Editions never change, so every tick can check its item without reading the list again. */
const parsed = new LRUCache<string, Edition>({ maxSize: 10_000_000 });

const selectEditions = preparedForIds((db, ids) => db.selectFrom('editions').selectAll().where('id', 'in', ids));

const selectLatestId = prepared((db, of: { propertyId: string; kind: ChecklistKind; version: number }) =>
  db
    .selectFrom('editions')
    .select('id')
    .where('propertyId', '=', of.propertyId)
    .where('kind', '=', of.kind)
    .where('version', '<=', of.version)
    .orderBy('version', 'desc')
    .limit(1),
);

export const itemsOf = ({ items }: Pick<Row<'editions'>, 'items'>) => JSON.parse(items) as StoredItem[];

/** Reads editions in at most one query, and returns the way to look them up. No edition is an empty list. */
export async function loadEditions(db: Db, ids: (string | null)[]): Promise<(id: string | null) => Edition> {
  const found = new Map<string, Edition | undefined>();
  for (const id of ids) if (id) found.set(id, parsed.get(id));
  const unread = [...found].filter(([, edition]) => !edition).map(([id]) => id);
  for (const row of await selectEditions(db, unread)) {
    const items = itemsOf(row);
    const edition = {
      propertyId: row.propertyId,
      version: row.version,
      items,
      itemIds: new Set(items.map(({ id }) => id)),
    };
    parsed.set(row.id, edition, { size: row.items.length + 500 });
    found.set(row.id, edition);
  }
  return (id) => (id && found.get(id)) || none;
}

export const editionOf = async (db: Db, id: string | null): Promise<Edition> =>
  (id && parsed.get(id)) || (await loadEditions(db, [id]))(id);

export async function latestEditionId(
  db: Db,
  propertyId: string,
  kind: ChecklistKind,
  version = Number.MAX_SAFE_INTEGER,
) {
  return (await selectLatestId(db, { propertyId, kind, version }))[0]?.id ?? null;
}

/** The turnover checklist as it was at a version of the property. If there was none then, it is the current one. */
export async function editionIdAt(db: Db, board: Row<'boards'>, version: number): Promise<string | null> {
  if ((await editionOf(db, board.editionId)).version <= version) return board.editionId;
  return (await latestEditionId(db, board.propertyId, 'turnover', version)) ?? board.editionId;
}

export const readChecklist = async (db: Db, propertyId: string, kind: ChecklistKind) =>
  (await editionOf(db, await latestEditionId(db, propertyId, kind))).items;

/** An item in the newest edition that had it. */
export async function findFormerItem(db: Db, propertyId: string, itemId: string): Promise<StoredItem | undefined> {
  const editions = await db
    .selectFrom('editions')
    .select('items')
    .where('propertyId', '=', propertyId)
    .where('kind', '=', 'turnover')
    .where('items', 'like', `%"id":${JSON.stringify(itemId)}%`)
    .orderBy('version', 'desc')
    .limit(1)
    .execute();
  return editions.flatMap(itemsOf).find(({ id }) => id === itemId);
}
