/** Ticks or photos by their task's id. Photos of the turnover as a whole are under `null`. */
export function byItem<Each extends { itemId: string | null }>(all: readonly Each[]): Map<string | null, Each[]> {
  const groups = new Map<string | null, Each[]>();
  for (const each of all) {
    const group = groups.get(each.itemId);
    if (group) group.push(each);
    else groups.set(each.itemId, [each]);
  }
  return groups;
}
