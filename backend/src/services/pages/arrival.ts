import type { AccessDetails, ArrivalInfo, EmergencyContact } from '@guestbook/domain/contract/pages';
import { notFound } from '../../core/errors';
import type { Db } from '../../db/tables';

export async function readArrival(db: Db, propertyId: string): Promise<ArrivalInfo> {
  const row = await db.selectFrom('arrivals').selectAll().where('propertyId', '=', propertyId).executeTakeFirst();
  if (!row) throw notFound('property');
  const { propertyId: _propertyId, emergencyContacts, ...fields } = row;
  return { ...fields, emergencyContacts: JSON.parse(emergencyContacts) as EmergencyContact[] };
}

/** What team members with `viewAccess` may know of each property, in one query. */
export async function accessDetailsByProperty(db: Db, propertyIds: string[]): Promise<Map<string, AccessDetails>> {
  if (propertyIds.length === 0) return new Map();
  const rows = await db
    .selectFrom('arrivals')
    .select(['propertyId', 'doorAccess', 'parking', 'wifiName', 'wifiPassword'])
    .where('propertyId', 'in', propertyIds)
    .execute();
  return new Map(rows.map(({ propertyId, ...details }) => [propertyId, details]));
}
