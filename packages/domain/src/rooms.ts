export interface Room<Item> {
  /** Empty for tasks that belong to no room. */
  room: string;
  items: Item[];
}

/** Tasks by room, with rooms in the order of their first task. "Kitchen" and "KITCHEN" are one room. */
export function byRoom<Item extends { section: string }>(items: readonly Item[]): Room<Item>[] {
  const rooms = new Map<string, Room<Item>>();
  for (const item of items) {
    const key = item.section.toLowerCase();
    const room = rooms.get(key) ?? { room: item.section, items: [] };
    room.items.push(item);
    rooms.set(key, room);
  }
  return [...rooms.values()];
}

export const roomNames = (items: readonly { section: string }[]) =>
  byRoom(items)
    .map(({ room }) => room)
    .filter(Boolean);

export const roomTitle = (room: string) => room || 'General';
