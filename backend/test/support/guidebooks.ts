import { addProperty } from './client';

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
