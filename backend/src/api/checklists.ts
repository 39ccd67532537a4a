import { checklistKinds } from '@guestbook/domain/contract/checklists';
import { notFound } from '../core/errors';
import { requireProperty } from '../services/access';
import { replaceChecklist } from '../services/checklists/changes';
import { showChecklist } from '../services/checklists/views';
import { route } from './pipeline/route';

function kindOf(params: { kind: string }) {
  const kind = checklistKinds.find((known) => known === params.kind);
  if (!kind) throw notFound('checklist');
  return kind;
}

export const checklistRoutes = [
  route('GET /properties/:id/checklists/:kind', {
    caller: 'staff',
    authorize: (ctx, { params }) => requireProperty(ctx, params.id, 'view'),
    handle: (ctx, { params }, { propertyId }) => showChecklist(ctx, propertyId, kindOf(params)),
  }),

  route('PUT /properties/:id/checklists/:kind', {
    caller: 'staff',
    // Checkout tasks are part of the guidebook, which is the host's alone.
    authorize: (ctx, { params }) =>
      requireProperty(ctx, params.id, kindOf(params) === 'checkout' ? 'own' : 'manageTurnovers'),
    async handle(ctx, { params, body }, { propertyId }) {
      await replaceChecklist(ctx, propertyId, kindOf(params), body.items);
      return showChecklist(ctx, propertyId, kindOf(params));
    },
  }),
];
