import type { ChecklistItem } from '@guestbook/domain/contract/checklists';
import { newId } from '@/lib/device/ids';

export const newTask = (fields: Partial<ChecklistItem>): ChecklistItem => ({
  text: '',
  section: '',
  instruction: '',
  photoRequired: false,
  referencePhoto: null,
  ...fields,
  id: newId(),
});
