import { createContext, useContext } from 'react';
import type { User } from '@guestbook/domain/contract/accounts';

export { useConnection } from '@/lib/api/connection';
export { useSession } from '@/lib/api/session';

export const UserContext = createContext<User | undefined>(undefined);

/** The signed-in user, on any screen of the staff group. */
export function useUser(): User {
  const user = useContext(UserContext);
  if (!user) throw new Error('This screen belongs under the staff layout');
  return user;
}
