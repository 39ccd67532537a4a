import { systemNotifications } from '@/lib/device/notifications';
import { tally } from './queue/decisions';
import type { Queue } from './queue/queue';
import { waitingWords } from './syncStatus';

const id = 'unsent-work';
const AFTER_MINUTES = 60;

export const isAllSent = (queue: Queue) => queue.loaded() && !waitingWords(tally(queue.entries()));

/** While the app is `away` with unsent work, a local notification is due in an hour. Otherwise none is. */
export function setReminder(queue: Queue, away: boolean): Promise<void> {
  const waiting = away && waitingWords(tally(queue.entries()));
  const reminder = {
    id,
    title: "Your work hasn't reached the host yet",
    body: `Open Guestbook where there is signal to send ${waiting}.`,
    path: '/unsent',
  };
  const due = new Date(Date.now() + AFTER_MINUTES * 60_000);
  return (waiting ? systemNotifications.schedule(reminder, due) : systemNotifications.cancel(id)).catch(
    () => undefined,
  );
}
