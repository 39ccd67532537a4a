import { useQuery } from '@tanstack/react-query';
import { accountsApi } from '@/lib/api/accounts';
import { dropSession } from '@/lib/api/session';
import { forgetUser } from './fieldSync';

export { signIn, signUp } from '@/lib/api/accounts';
export const { requestReset, finishReset, changeProfile, changePassword } = accountsApi;

export const useServerOptions = () => useQuery({ queryKey: ['server options'], queryFn: accountsApi.options });

/** Brings in a name or email that was changed on another device. */
export const useFreshProfile = (): void => void useQuery({ queryKey: ['account'], queryFn: accountsApi.profile });

/** Deletes the account on the server, then all that this device kept for it. */
export async function deleteAccount(userId: string, password: string): Promise<void> {
  await accountsApi.remove({ password });
  await forgetUser(userId).finally(dropSession);
}
