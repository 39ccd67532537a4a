import type { Outline } from '@guestbook/domain/contract/pages';
import type { PageType } from '@guestbook/domain/pageTypes';
import type { Db } from '../../db/tables';
import { readChecklist } from '../checklists/editions';
import { readArrival } from './arrival';
import { countDevices } from './devices';
import { pageSwitches } from './views';

/** What the builder lists. It reads no page's text, so its size does not grow with theirs. */
export async function readOutline(db: Db, propertyId: string): Promise<Outline> {
  const rows = await db
    .selectFrom('pages')
    .select(['id', 'propertyId', 'type', 'title', 'position', 'visible', 'offline', 'awaitingContent'])
    .select(['updatedAt', 'excerpt'])
    .where('propertyId', '=', propertyId)
    .orderBy('position')
    .execute();
  const media = await db
    .selectFrom('media')
    .select('ownerId')
    .distinct()
    .where('propertyId', '=', propertyId)
    .where('ownerType', '=', 'page')
    .where('status', '=', 'ready')
    .execute();
  const withMedia = new Set(media.map(({ ownerId }) => ownerId));
  const { wifiName, wifiPassword, ...arrival } = await readArrival(db, propertyId);
  const hasWifi = wifiName !== '' || wifiPassword !== '';
  const filledElsewhere: Partial<Record<PageType, boolean>> = {
    wifi: hasWifi,
    checkout_list: (await readChecklist(db, propertyId, 'checkout')).length > 0,
    arrival: Object.values(arrival).some(({ length }) => length > 0),
  };

  return {
    pages: rows.map((row) => ({
      ...row,
      ...pageSwitches(row),
      empty: row.excerpt === '' && !withMedia.has(row.id) && !filledElsewhere[row.type],
    })),
    hasDoorAccess: arrival.doorAccess !== '',
    hasWifi,
    devices: await countDevices(db, propertyId),
  };
}
