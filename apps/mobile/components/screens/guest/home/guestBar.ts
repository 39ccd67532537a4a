import type { BarItem } from '@/components/ui/BottomBar';
import type { GuestPath } from '../paths';

const places = [
  { path: '', label: 'Guide', icon: 'book-outline' },
  { path: 'places', label: 'Places', icon: 'map-outline' },
  { path: 'plans', label: 'My plans', icon: 'calendar-outline' },
  { path: 'messages', label: 'Messages', icon: 'chatbubble-outline' },
  { path: 'checkout', label: 'Checkout', icon: 'exit-outline' },
] as const;

export const guestBarItems = (onOpen: (path: GuestPath) => void, unread = 0, current: GuestPath = ''): BarItem[] =>
  places.map(({ path, ...item }) => ({
    ...item,
    count: path === 'messages' ? unread : 0,
    current: path === current,
    onPress: () => path !== current && onOpen(path),
  }));
