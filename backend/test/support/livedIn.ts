import { randomUUID } from 'node:crypto';
import { rolePresets } from '@guestbook/domain/roles';
import { addGuest, addMember } from './client';
import { openGuidebook } from './guidebooks';
import { jpeg } from './pictures';

/** Words that appear nowhere else, so that a test can tell where each has travelled. */
export const words = {
  property: 'Heron Lodge',
  door: 'door-7731#',
  thermostat: 'Dial behind the clock',
  hiddenPage: 'Draft about the boat',
  note: 'Out of lavender soap',
  issue: 'Cracked skylight',
  message: 'Our baby is teething',
  checkout: 'We left early for a funeral',
  plan: 'Secret proposal trip',
};

/** A property that has been used in every way: one of each record, with a photo on all that take one. */
export async function livedInProperty(host, { workerName = 'Wanda Worker' } = {}) {
  const { property, params, pageIds, edit, editArrival } = await openGuidebook(host, { name: words.property });
  const propertyId = property.id;
  const worker = await addMember(host, { ...rolePresets.Manager, propertyIds: [propertyId] }, workerName);
  const file = await jpeg(400, 300);
  const save = (client, route, request) => client.call(route, { ...request, key: randomUUID() });
  const photo = async (client, ownerType, ownerId) =>
    (await save(client, 'POST /media', { body: { ownerType, ownerId }, file })).id;

  await editArrival({ doorAccess: words.door, thermostat: words.thermostat });
  await edit('welcome', { bodyHtml: '<p>Welcome</p>' });
  await edit('rules', { bodyHtml: `<p>${words.hiddenPage}</p>`, visible: false });
  const place = await save(host, 'POST /properties/:id/places', { params, body: { name: 'Dock', category: 'coffee' } });
  const checklist = await save(host, 'PUT /properties/:id/checklists/:kind', {
    params: { ...params, kind: 'turnover' },
    body: { items: [{ text: 'Make the beds' }] },
  });
  const itemId = checklist.items[0].id;
  await save(host, 'PUT /properties/:id/usual-cleaner', { params, body: { userId: worker.user.id } });

  const first = { id: (await host.call('GET /properties/:id/turnover', { params })).id };
  await save(worker, 'POST /turnovers/:id/start', { params: first });
  await save(worker, 'PUT /turnovers/:id/items/:itemId', { params: { ...first, itemId }, body: { checked: true } });
  await save(worker, 'POST /turnovers/:id/notes', { params: first, body: { text: words.note } });
  const turnoverPhoto = await photo(worker, 'turnover', first.id);
  const report = { propertyId, turnoverId: first.id, kind: 'damage', description: words.issue };
  const issue = await save(worker, 'POST /issues', { body: report });
  const issuePhoto = await photo(worker, 'issue', issue.id);
  await save(worker, 'POST /issues/:id/resolve', { params: { id: issue.id }, body: { note: 'Taped' } });
  await save(worker, 'POST /turnovers/:id/submit', { params: first });
  await save(host, 'POST /issues/:id/notes', { params: { id: issue.id }, body: { text: 'Glazier booked' } });
  await save(host, 'POST /issues/:id/reopen', { params: { id: issue.id } });

  const guest = await addGuest(host.url, property);
  const { stayId } = guest;
  await save(guest, 'POST /events', { body: { type: 'page_view', pageId: pageIds.welcome } });
  await save(guest, 'PUT /guest/favorites/:placeId', { params: { placeId: place.id } });
  const plan = await save(guest, 'POST /guest/itineraries', { body: { title: words.plan } });
  const item = { placeId: place.id, label: 'Coffee', day: '2030-03-03' };
  await save(guest, 'POST /guest/itineraries/:id/items', { params: { id: plan.id }, body: item });
  const message = await save(guest, 'POST /messages', { body: { text: words.message } });
  const reply = await save(worker, 'POST /messages', { body: { stayId, text: 'Sorry to hear' } });
  const fault = await save(guest, 'POST /messages', { body: { text: 'The tap drips', category: 'maintenance' } });
  const checkout = await save(guest, 'POST /guest/checkout', { body: { notes: words.checkout } });
  const second = await save(worker, 'POST /turnovers/:id/next', { params: first, body: { id: randomUUID() } });
  const current = await save(worker, 'POST /turnovers/:id/reset', { params: { id: second.id } });
  await save(host, 'PATCH /turnovers/:id', { params: { id: current.id }, body: { dueAt: '2030-03-03T15:00:00Z' } });

  const photos = {
    turnover: turnoverPhoto,
    issue: issuePhoto,
    cover: await photo(host, 'property', propertyId),
    page: await photo(host, 'page', pageIds.welcome),
    hiddenPage: await photo(host, 'page', pageIds.rules),
    place: await photo(host, 'place', place.id),
    reference: await photo(host, 'checklist', propertyId),
    message: await photo(guest, 'message', message.id),
    reply: await photo(worker, 'message', reply.id),
    fault: await photo(guest, 'message', fault.id),
    checkout: await photo(guest, 'checkout', checkout.id),
  };
  const ids = { itemId, turnoverId: current.id, pastTurnoverId: first.id, issueId: issue.id, stayId };
  const guestIds = { placeId: place.id, planId: plan.id, messageId: message.id, checkoutId: checkout.id };
  return { host, worker, guest, property, propertyId, pageIds, photos, file, photo, ...ids, ...guestIds };
}
