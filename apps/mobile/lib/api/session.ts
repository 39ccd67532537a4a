import { create } from 'zustand';
import type { Session } from '@guestbook/domain/contract/accounts';
import { secrets } from '@/lib/device/secrets';

const SECRET = 'staff.session';

/** The signed-in host or team member. `known` turns true once the device's storage has been read. */
export const useSession = create<{ known: boolean; session?: Session }>(() => ({ known: false }));

export async function loadSession(): Promise<Session | undefined> {
  const saved = await secrets.read(SECRET).catch(() => null);
  const session = saved ? (JSON.parse(saved) as Session) : undefined;
  useSession.setState({ known: true, session });
  return session;
}

export async function keepSession(session: Session): Promise<void> {
  await secrets.write(SECRET, JSON.stringify(session));
  useSession.setState({ known: true, session });
}

export async function dropSession(): Promise<void> {
  useSession.setState({ known: true, session: undefined });
  await secrets.remove(SECRET);
}

secrets.onOutsideChange(SECRET, () => void loadSession());
