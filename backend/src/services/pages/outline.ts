import type { Outline } from '@guestbook/domain/contract/pages';
import type { PageType } from '@guestbook/domain/pageTypes';
import { plural } from '@guestbook/domain/words';
import type { Db } from '../../db/tables';
import { readChecklist } from '../checklists/editions';
import { readArrival } from './arrival';
import { countDevices } from './devices';
import { pageSwitches } from './views';

const arrivalParts = {
  doorAccess: 'Door',
  parking: 'Parking',
  thermostat: 'Thermostat',
  emergencyContacts: 'Contacts',
  walkthrough: 'Walkthrough',
};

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
  const tasks = (await readChecklist(db, propertyId, 'checkout')).length;
  const heldElsewhere: Partial<Record<PageType, string>> = {
    wifi: wifiName ? `Network ${wifiName}` : wifiPassword && 'A password, but no network name',
    arrival: Object.entries(arrivalParts)
      .flatMap(([field, part]) => (arrival[field as keyof typeof arrivalParts].length > 0 ? part : []))
      .join(' · '),
    checkout_list: tasks > 0 ? plural(tasks, 'task') : '',
  };

  return {
    pages: rows.map((row) => {
      const excerpt = heldElsewhere[row.type] || row.excerpt || (withMedia.has(row.id) ? 'Photos or videos' : '');
      return { ...row, ...pageSwitches(row), excerpt, empty: excerpt === '' };
    }),
    hasDoorAccess: arrival.doorAccess !== '',
    hasWifi,
    devices: await countDevices(db, propertyId),
  };
}
