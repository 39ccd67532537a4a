import { randomUUID } from 'node:crypto';
import { addGuest, addMember, addProperty } from './client';
import { jpeg } from './pictures';

export const cleanerFlags = { canRunTurnovers: true, canReportIssues: true, canViewAccess: true };

const threeItems = [
  { id: 'counters', text: 'Wipe the counters', section: 'Kitchen' },
  { id: 'fridge', text: 'Empty the fridge', section: 'Kitchen' },
  { id: 'bed', text: 'Make the bed', section: 'Bedroom' },
];

export const operation = (route, params, body) => ({ key: randomUUID(), route, params, body });

/** A new property with a checklist, with the given members assigned to it, and the host's usual calls on it. */
export async function openSite(host, { items = threeItems, members = [], ...fields } = {}) {
  const property = await addProperty(host, fields);
  const params = { id: property.id };
  for (const { member } of members) {
    await host.call('PATCH /team/:id', { params: { id: member.id }, body: { propertyIds: [property.id] } });
  }
  const site = {
    property,
    id: property.id,
    saveChecklist: (items, kind = 'turnover') =>
      host.call('PUT /properties/:id/checklists/:kind', { params: { ...params, kind }, body: { items } }),
    current: () => host.call('GET /properties/:id/turnover', { params }),
    turnover: (id) => host.call('GET /turnovers/:id', { params: { id } }),
    history: async () => (await host.call('GET /properties/:id/turnovers', { params, query: { limit: 50 } })).items,
    status: async () => (await host.call('GET /properties/:id', { params })).turnoverStatus,
    detail: async (client = host) =>
      (await client.call('GET /workspace/details', { query: { ids: property.id } })).items[0],
    async checkOut(body) {
      const guest = await addGuest(host.url, property);
      const checkout = await guest.call('POST /guest/checkout', { body: { checkedItemIds: [], notes: '', ...body } });
      return { guest, checkout };
    },
    /** Starts the current turnover, ticks everything and submits it. */
    async clean(client = host) {
      const { id, items } = await site.current();
      await step(client, 'start', id);
      for (const item of items) await tick(client, id, item.id);
      return (await step(client, 'submit', id)).body;
    },
  };
  await site.saveChecklist(items);
  return site;
}

export const addCleaner = (host, name, propertyIds = []) => addMember(host, { propertyIds, ...cleanerFlags }, name);

/** `start`, `submit`, `reset` and the like. Resolves whatever the status. */
export const step = (client, name, id, body, key) =>
  client.send(`POST /turnovers/:id/${name}`, { params: { id }, body, key });

export const tick = (client, id, itemId, body, key) =>
  client.send('PUT /turnovers/:id/items/:itemId', { params: { id, itemId }, body: { checked: true, ...body }, key });

export const upload = async (client, body, file) => client.call('POST /media', { body, file: file ?? (await jpeg()) });

export const sendBatch = async (client, operations, rest) =>
  (await client.call('POST /batch', { body: { operations, ...rest } })).results;

/** What a phone queues for a whole cleaning, working from a saved detail. With `newId` it is "Start a new cleaning". */
export function wholeCleaning({ turnover, nextItems, version: seen }, { newId, note } = {}) {
  const id = newId ?? turnover.id;
  const items = newId ? (nextItems ?? turnover.items) : turnover.items;
  return [
    newId
      ? operation('POST /turnovers/:id/next', { id: turnover.id }, { id: newId, seen })
      : operation('POST /turnovers/:id/start', { id }, { seen }),
    ...items.map((item) =>
      operation('PUT /turnovers/:id/items/:itemId', { id, itemId: item.id }, { checked: true, seen }),
    ),
    operation('POST /turnovers/:id/submit', { id }, { seen, note }),
  ];
}

/** Every notification of one property for this person, oldest first. */
export async function heardBy(client, { id }) {
  const { items } = await client.call('GET /notifications');
  return items.filter(({ propertyId }) => propertyId === id).reverse();
}
