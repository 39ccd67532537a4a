import { addProperty } from './client';
import { jpeg } from './pictures';

/** A new property, with short ways to edit and read its pages by type. */
export async function openGuidebook(host, fields) {
  const property = await addProperty(host, fields);
  const params = { id: property.id };
  const pages = async () => (await host.call('GET /properties/:id/pages', { params })).items;
  const pageIds = Object.fromEntries((await pages()).map(({ type, id }) => [type, id]));
  return {
    host,
    property,
    id: property.id,
    params,
    pageIds,
    pages,
    page: (type) => host.call('GET /pages/:id', { params: { id: pageIds[type] } }),
    visible: async () => (await pages()).filter(({ visible }) => visible).map(({ type }) => type),
    edit: (type, body) => host.call('PATCH /pages/:id', { params: { id: pageIds[type] }, body }),
    arrival: () => host.call('GET /properties/:id/arrival', { params }),
    editArrival: (body) => host.call('PATCH /properties/:id/arrival', { params, body }),
    upload: (type, file) => host.send('POST /media', { body: { ownerType: 'page', ownerId: pageIds[type] }, file }),
  };
}

/** A guidebook with a door code, saved house rules with one photo, a page that needs a connection and a hidden one. */
export async function furnishedGuidebook(host, fields) {
  const book = await openGuidebook(host, fields);
  await book.editArrival({
    doorAccess: '0042#',
    wifiName: 'Pinecone',
    wifiPassword: 'loon-call-88',
    parking: 'By the boathouse',
  });
  await book.edit('rules', { title: 'House rules', bodyHtml: '<p>Quiet after ten</p>' });
  await book.edit('amenities', { title: 'Amenities', bodyHtml: '<p>Two kayaks</p>', offline: false });
  await book.edit('transport', { bodyHtml: '<p>Unpublished ferry</p>', offline: true, visible: false });
  const addPhoto = async (type) => (await book.upload(type, await jpeg())).body;
  const photo = await addPhoto('rules');
  await addPhoto('amenities');
  await addPhoto('transport');
  return { ...book, code: book.property.guestCode, photo, addPhoto };
}
