import { addMember, addProperty, signUp } from '../../support/client';
import { jpeg } from '../../support/pictures';
import { cleanerFlags } from '../../support/turnovers';

const tiny = (await jpeg(16, 12)).toString('base64');

/** Photos as a picker gives them. */
export const picked = (count = 1) => Array.from({ length: count }, () => ({ uri: tiny }));

/** A host with two cleaners. Making accounts is slow, so tests share them and each takes new properties. */
export async function hireCrew(url) {
  const host = await signUp(url);
  const cleaners = [await addMember(host, cleanerFlags, 'Cleo'), await addMember(host, cleanerFlags, 'Bo')];
  const assign = ({ member }, properties, flags = cleanerFlags) =>
    host.call('PATCH /team/:id', {
      params: { id: member.id },
      body: { ...flags, propertyIds: properties.map(({ id }) => id) },
    });

  /** The cleaners' only properties from now on, each with items `item-0`, `item-1` and so on. */
  async function newProperties(names, itemCount = 3) {
    const items = Array.from({ length: itemCount }, (_, index) => ({ id: `item-${index}`, text: `Task ${index}` }));
    const properties = [];
    for (const name of names) {
      const property = await addProperty(host, { name });
      const params = { id: property.id, kind: 'turnover' };
      await host.call('PUT /properties/:id/checklists/:kind', { params, body: { items } });
      properties.push(property);
    }
    for (const cleaner of cleaners) await assign(cleaner, properties);
    return properties;
  }

  const turnoverAt = ({ id }) => host.call('GET /properties/:id/turnover', { params: { id } });
  return { host, cleaners, assign, newProperties, turnoverAt };
}
