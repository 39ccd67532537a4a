import { confirm } from '@/components/ui/Overlays';
import { useConnection } from '@/lib/hooks/session';
import { useLeaving } from '@/lib/hooks/unsent';

const NO_WAY_BACK = 'Signing in again needs a connection. Until then you will not see your jobs or door codes.';

/** Signs out, after a warning if that would leave work unsent or could not be undone now. */
export function useSignOut(): () => Promise<void> {
  const { unsentWords, leave } = useLeaving();
  const online = useConnection((connection) => connection.online);
  return async () => {
    const unsent = unsentWords();
    const kept =
      unsent &&
      `The host doesn't have ${unsent} yet. Your work stays on this device, hidden from other people, and is sent when you sign in here again.`;
    const detail = [kept, !online && NO_WAY_BACK].filter(Boolean).join('\n\n');
    const title = unsent ? 'Sign out with unsent work?' : 'Sign out with no signal?';
    if (!detail || (await confirm({ title, detail, action: 'Sign out anyway', danger: true }))) await leave();
  };
}
