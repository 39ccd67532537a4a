import { useMemo, useRef } from 'react';
import type { ChecklistItem, ChecklistKind } from '@guestbook/domain/contract/checklists';
import { limits } from '@guestbook/domain/limits';
import { byRoom } from '@guestbook/domain/rooms';
import { draftNames } from '@/lib/offline/drafts';
import { useSaveChecklist } from './checklists';
import { useUser } from './session';
import { useDraft } from './useDraft';

/** Everything that is saved. A photo's address is left out, since its signature changes by the hour. */
const contentOf = (items: ChecklistItem[]) =>
  JSON.stringify(
    items.map((item) => [
      item.id,
      item.text,
      item.section,
      item.instruction,
      item.photoRequired,
      item.referencePhoto?.id,
    ]),
  );

/** Unsaved changes to a checklist, which outlive the screen. `saved` is the server's list. */
export function useChecklistDraft(propertyId: string, kind: ChecklistKind, saved: ChecklistItem[]) {
  const draft = useDraft<{ base: string; items: ChecklistItem[] } | null>(
    useUser().id,
    draftNames.checklist(propertyId, kind),
    null,
  );
  const saving = useSaveChecklist(propertyId, kind);
  const savedContent = useMemo(() => contentOf(saved), [saved]);
  const changedWhileSaving = useRef<ChecklistItem[]>(undefined);

  const items = useMemo(() => {
    const fresh = new Map(saved.map(({ referencePhoto }) => [referencePhoto?.id, referencePhoto]));
    return (
      draft.value?.items.map((item) => ({
        ...item,
        referencePhoto: fresh.get(item.referencePhoto?.id) ?? item.referencePhoto,
      })) ?? saved
    );
  }, [draft.value, saved]);

  /** Gathers each room's tasks together. Throws words fit to show when there are too many. */
  function change(wanted: ChecklistItem[]) {
    if (wanted.length > limits.checklistItems) {
      throw new Error(`A checklist can hold ${limits.checklistItems} tasks, and this would make ${wanted.length}.`);
    }
    const next = byRoom(wanted).flatMap(({ room, items: tasks }) => tasks.map((task) => ({ ...task, section: room })));
    changedWhileSaving.current = next;
    if (contentOf(next) === savedContent && !saving.isPending) draft.clear();
    else draft.set({ base: draft.value?.base ?? savedContent, items: next });
  }

  /** Resolves to false when the list changed again while it was being saved. */
  async function save() {
    changedWhileSaving.current = undefined;
    const result = await saving.mutateAsync(items);
    const newer = changedWhileSaving.current as ChecklistItem[] | undefined;
    if (newer) draft.set({ base: contentOf(result.items), items: newer });
    else draft.clear();
    return !newer;
  }

  return {
    items,
    loaded: draft.loaded,
    unsaved: draft.value !== null,
    /** Someone else has saved the list since these changes began. */
    overtaken: draft.value !== null && !saving.isPending && draft.value.base !== savedContent,
    saving: saving.isPending,
    change,
    save,
    discard: draft.clear,
  };
}
