import type { Turnover } from '@guestbook/domain/contract/turnovers';
import { byRoom, roomTitle } from '@guestbook/domain/rooms';
import { allows, missingWork } from '@guestbook/domain/turnoverRules';
import { byItem } from '../turnover/byItem';
import type { TaskRecord } from './RecordedTask';

/** Room titles and tasks in order, and the photos that belong to none of them. */
export function recordLines(turnover: Turnover) {
  const [ticks, photos] = [byItem(turnover.ticks), byItem(turnover.media)];
  const checked = new Set(turnover.checkedItemIds);
  const over = !allows(turnover, 'change');
  const unpictured = new Set(missingWork(turnover).withoutPhoto.map(({ id }) => id));
  const listed = new Set<string | null>(turnover.items.map(({ id }) => id));
  const former = new Map(turnover.ticks.filter(({ itemId }) => !listed.has(itemId)).map((tick) => [tick.itemId, tick]));
  const formerTasks = [...former.values()].map(({ itemId, formerText }) => ({
    id: itemId,
    text: formerText ?? 'A task that was removed',
    section: 'From another version of the checklist',
    referencePhoto: null,
  }));

  function stateOf(id: string): TaskRecord['state'] {
    if (checked.has(id) || former.get(id)?.checked) return 'done';
    if (ticks.get(id)?.some((tick) => tick.late && tick.checked)) return 'late';
    return over ? 'skipped' : 'open';
  }

  const lines = byRoom([...turnover.items, ...formerTasks]).flatMap(({ room, items }) => [
    roomTitle(room),
    ...items.map((item): TaskRecord => ({
      ...item,
      state: stateOf(item.id),
      lacksPhoto: over && unpictured.has(item.id),
      ticks: ticks.get(item.id) ?? [],
      photos: photos.get(item.id) ?? [],
    })),
  ]);
  return { lines, others: turnover.media.filter(({ itemId }) => !listed.has(itemId) && !former.has(itemId ?? '')) };
}
