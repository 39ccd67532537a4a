import { expect, test } from 'vitest';
import { addGuest, addProperty, signUp } from './support/client';
import { serverForSuite } from './support/suite';
import { addCleaner } from './support/turnovers';

const server = serverForSuite();

test('each list read two at a time is the list read whole', async () => {
  const host = await signUp(server.url);
  for (const name of ['One', 'Two', 'Three']) {
    const property = await addProperty(host, { name });
    const cleaner = await addCleaner(host, name, [property.id]);
    await cleaner.call('POST /issues', { body: { propertyId: property.id, kind: 'damage', description: name } });
    const guest = await addGuest(server.url, property);
    await guest.call('POST /messages', { body: { text: name } });
    await guest.call('POST /guest/checkout', { body: {} });
  }

  for (const list of ['properties', 'workspace', 'team', 'issues', 'notifications', 'inbox', 'checkouts']) {
    const read = (query) => host.call(`GET /${list}`, { query });
    const pages = [await read({ limit: 2 })];
    while (pages.at(-1).next) pages.push(await read({ limit: 2, cursor: pages.at(-1).next }));
    const idsOf = ({ items }) => items.map(({ id, stayId }) => id ?? stayId);
    expect(pages.length, list).toBeGreaterThan(1);
    expect(pages.flatMap(idsOf), list).toEqual(idsOf(await read()));
  }
});
