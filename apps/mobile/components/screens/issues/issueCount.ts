import { plural } from '@guestbook/domain/words';

export function issueCount(open: number, urgent: number) {
  if (urgent === open) return plural(urgent, 'urgent issue');
  return plural(open, 'open issue') + (urgent ? `, ${urgent} urgent` : '');
}
