import { confirm } from '@/components/ui/Overlays';
import { useLeaving } from '@/lib/hooks/unsent';

/** Signs out, after a warning if that would leave work unsent. */
export function useSignOut(): () => Promise<void> {
  const { unsentWords, leave } = useLeaving();
  return async () => {
    const unsent = unsentWords();
    const question = {
      title: 'Sign out with unsent work?',
      detail: `The host doesn't have ${unsent} yet. Your work stays on this device, hidden from other people, and is sent when you sign in here again.`,
      action: 'Sign out anyway',
      danger: true,
    };
    if (!unsent || (await confirm(question))) await leave();
  };
}
