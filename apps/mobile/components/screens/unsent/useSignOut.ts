import { confirm } from '@/components/ui/Overlays';
import { useConnection } from '@/lib/hooks/session';
import { useLeaving } from '@/lib/hooks/unsent';

const WITH_NO_SIGNAL = {
  title: 'Sign out with no signal?',
  detail: 'Signing in again needs a connection. Until then you will not see your jobs or door codes.',
  action: 'Sign out anyway',
  danger: true,
};

/** Signs out, after a warning if that would leave work unsent or could not be undone now. */
export function useSignOut(): () => Promise<void> {
  const { unsentWords, leave } = useLeaving();
  const online = useConnection((connection) => connection.online);
  return async () => {
    const unsent = unsentWords();
    const question = {
      title: 'Sign out with unsent work?',
      detail: `The host doesn't have ${unsent} yet. Your work stays on this device, hidden from other people, and is sent when you sign in here again.`,
      action: 'Sign out anyway',
      danger: true,
    };
    const warning = unsent ? question : !online && WITH_NO_SIGNAL;
    if (!warning || (await confirm(warning))) await leave();
  };
}
