import type { ChecklistItem, ChecklistKind } from '@guestbook/domain/contract/checklists';
import { call } from './client';

export const checklistsApi = {
  read: (id: string, kind: ChecklistKind) => call('GET /properties/:id/checklists/:kind', { params: { id, kind } }),
  replace: (id: string, kind: ChecklistKind, items: ChecklistItem[]) =>
    call('PUT /properties/:id/checklists/:kind', {
      params: { id, kind },
      body: {
        items: items.map(({ referencePhoto, ...item }) => ({ ...item, referencePhotoId: referencePhoto?.id ?? null })),
      },
    }),
};
