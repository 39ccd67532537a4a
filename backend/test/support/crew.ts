import { addProperty, signUp } from './client';
import { addCleaner } from './turnovers';

const TASKS = [
  { id: 'dishes', section: 'Kitchen', text: 'Put away the dishes', instruction: 'Glasses go on the top shelf.' },
  { id: 'counters', section: 'Kitchen', text: 'Wipe the counters' },
  { id: 'bed', section: 'Bedroom', text: 'Make the bed', photoRequired: true },
];

/** A host, a property with a checklist and a door code, and a cleaner who is assigned to it. */
export async function cabinWithCrew(url, items = TASKS) {
  const host = await signUp(url);
  const { id } = await addProperty(host);
  await host.call('PUT /properties/:id/checklists/:kind', { params: { id, kind: 'turnover' }, body: { items } });
  await host.call('PATCH /properties/:id/arrival', { params: { id }, body: { doorAccess: '0042#' } });
  return {
    id,
    host,
    cleaner: await addCleaner(host, 'Cleo Cleaner', [id]),
    board: `/properties/${id}/turnover`,
    current: () => host.call('GET /properties/:id/turnover', { params: { id } }),
  };
}
