import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { loadSession, useSession } from '@/lib/api/session';

const TASK = 'send-unsent-work';

/** The shortest that Android allows. Both systems choose the real moment, and wait for a network. */
const EVERY_MINUTES = 15;

defineTask(TASK, async () => {
  const session = useSession.getState().session ?? (await loadSession());
  if (!session) return BackgroundTaskResult.Success;
  const [{ workspaceOf }, { isAllSent, setReminder }] = await Promise.all([
    import('./workspace/current'),
    import('./reminder'),
  ]);
  const { queue } = workspaceOf(session.user);
  queue.wake();
  await queue.idle();
  if (!isAllSent(queue)) return BackgroundTaskResult.Failed;
  await setReminder(queue, false);
  return BackgroundTaskResult.Success;
});

/** Where the system forbids background work, the queue still sends whenever the app is open. */
export const sendInBackground = (on: boolean): Promise<void> =>
  (on ? registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES }) : unregisterTaskAsync(TASK)).catch(() => undefined);
