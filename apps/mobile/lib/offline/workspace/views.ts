import { replaceEqualDeep } from '@tanstack/react-query';
import type { PropertyDetail, PropertySummary } from '@guestbook/domain/contract/workspace';
import type { Entry } from '../queue/entry';
import type { Queue } from '../queue/queue';
import type { Author } from './localRecords';
import { overlay, type PropertyWork } from './overlay';
import type { SavedCopy } from './savedCopy';

export type PropertyRow = PropertySummary & Pick<PropertyWork, 'submitUnsent'>;

const NONE: readonly Entry[] = [];

const sameItems = (a: readonly unknown[], b: readonly unknown[]) =>
  a.length === b.length && a.every((item, index) => item === b[index]);

/** Remembers the last result until one of its inputs is another object. */
export function latest<Inputs extends unknown[], Result>(compute: (...inputs: Inputs) => Result) {
  let last: { inputs: Inputs; result: Result } | undefined;
  return (...inputs: Inputs): Result => {
    if (!last || !sameItems(last.inputs, inputs)) last = { inputs, result: compute(...inputs) };
    return last.result;
  };
}

/** What screens show: the saved copy with the queue laid over it. Whatever has not changed keeps its identity. */
export function createViews(copy: SavedCopy, queue: Queue, author: Author) {
  const works = new Map<string, { detail: PropertyDetail; entries: readonly Entry[]; work: PropertyWork }>();
  const rows = new Map<string, PropertyRow>();
  let lastRows: PropertyRow[] | undefined;

  const byLane = latest((entries: readonly Entry[]) => {
    const lanes = new Map<string, Entry[]>();
    for (const entry of entries) if (!lanes.get(entry.lane)?.push(entry)) lanes.set(entry.lane, [entry]);
    return lanes;
  });
  const byId = latest((entries: readonly Entry[]) => new Map(entries.map((entry) => [entry.id, entry])));
  const entriesOf = (propertyId: string) => byLane(queue.entries()).get(propertyId) ?? NONE;

  function property(id: string): PropertyWork | undefined {
    const detail = copy.state.getState().properties.get(id)?.detail;
    // Until the queue has been read, the copy alone would show ticks missing.
    if (!detail || !queue.loaded()) return void works.delete(id);
    const entries = entriesOf(id);
    const known = works.get(id);
    if (known?.detail === detail && (known.entries === entries || sameItems(known.entries, entries))) {
      known.entries = entries;
      return known.work;
    }
    const fresh = overlay(detail, entries, author);
    const older = known?.work.unsent;
    const unsent = older && sameItems([...older], [...fresh.unsent]) ? older : fresh.unsent;
    const work = replaceEqualDeep(known?.work, { ...fresh, unsent });
    works.set(id, { detail, entries, work });
    return work;
  }

  const allRows = latest((list: PropertySummary[], ..._changes: unknown[]) => {
    const fresh = list.map((listed) => {
      const work = property(listed.id);
      // The list's cover has the fresher signed address.
      const cover = work && work.summary.cover?.id !== listed.cover?.id ? work.summary.cover : listed.cover;
      const row = { ...(work?.summary ?? listed), cover, submitUnsent: work?.submitUnsent ?? false };
      const kept = replaceEqualDeep(rows.get(row.id), row);
      rows.set(row.id, kept);
      return kept;
    });
    return (lastRows = lastRows && sameItems(lastRows, fresh) ? lastRows : fresh);
  });

  const allIssues = latest((list: PropertySummary[], ..._changes: unknown[]) =>
    list
      .flatMap(({ id }) => property(id) ?? [])
      .flatMap(({ issues, unsent }) => issues.map((issue) => ({ ...issue, unsent: unsent.has(issue.id) })))
      .sort((a, b) => Number(b.unsent) - Number(a.unsent) || b.createdAt.localeCompare(a.createdAt)),
  );

  const overList =
    <Result>(view: (list: PropertySummary[], ...changes: unknown[]) => Result) =>
    () => {
      const { list, properties } = copy.state.getState();
      return list && queue.loaded() ? view(list, properties, queue.entries()) : undefined;
    };

  return {
    property,
    entriesOf,
    entry: (id: string) => byId(queue.entries()).get(id),
    rows: overList(allRows),
    openIssues: overList(allIssues),
  };
}

export type Views = ReturnType<typeof createViews>;
