import type { Db } from '../../db/tables';

/** How many devices have opened a property's current code. */
export async function countDevices(db: Db, propertyId: string): Promise<number> {
  const { count } = await db
    .selectFrom('stays')
    .innerJoin('properties', 'properties.id', 'stays.propertyId')
    .select((eb) => eb.fn.count<number>('deviceHash').distinct().as('count'))
    .where('stays.propertyId', '=', propertyId)
    .whereRef('stays.codeVersion', '=', 'properties.codeVersion')
    .executeTakeFirstOrThrow();
  return count;
}
