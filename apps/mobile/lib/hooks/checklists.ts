import { useMutation, useQuery } from '@tanstack/react-query';
import type { ChecklistItem, ChecklistKind } from '@guestbook/domain/contract/checklists';
import { checklistsApi } from '@/lib/api/checklists';
import { uploadMedia } from '@/lib/api/media';
import { newId } from '@/lib/device/ids';
import type { Picked } from '@/lib/device/picker';
import { queryClient } from './queryClient';

const keyOf = (propertyId: string, kind: ChecklistKind) => ['checklist', propertyId, kind];

export const useChecklist = (propertyId: string, kind: ChecklistKind) =>
  useQuery({
    queryKey: keyOf(propertyId, kind),
    queryFn: () => checklistsApi.read(propertyId, kind),
    meta: { topics: ['property', 'turnover'], propertyId },
  });

export const useSaveChecklist = (propertyId: string, kind: ChecklistKind) =>
  useMutation({
    mutationFn: (items: ChecklistItem[]) => checklistsApi.replace(propertyId, kind, items),
    onSuccess: (saved) => void queryClient.setQueryData(keyOf(propertyId, kind), saved),
  });

/** The photo belongs to no task until the checklist is saved. */
export const uploadReferencePhoto = (propertyId: string, { uri }: Picked) =>
  uploadMedia({ id: newId(), ownerType: 'checklist', ownerId: propertyId }, uri);
