import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { accountsApi, signIn, signUp } from '@/lib/api/accounts';
import { ApiError } from '@/lib/api/errors';
import { dropSession } from '@/lib/api/session';
import { forgetUser } from './fieldSync';

export { signIn };
export const { requestReset, finishReset, changeProfile, changePassword } = accountsApi;

/** Signs up. If an earlier try got no answer, it may have made the account, so a refusal is followed by a sign-in. */
export function useSignUp() {
  const unanswered = useRef(false);
  return async (body: Parameters<typeof signUp>[0]): Promise<'signedUp' | 'signedIn'> => {
    try {
      await signUp(body);
      return 'signedUp';
    } catch (error) {
      const passing = error instanceof ApiError && error.passing;
      unanswered.current ||= passing;
      if (passing || !unanswered.current) throw error;
      await signIn({ email: body.email, password: body.password }).catch(() => Promise.reject(error as Error));
      return 'signedIn';
    }
  };
}

export const useServerOptions = () => useQuery({ queryKey: ['server options'], queryFn: accountsApi.options });

/** Brings in a name or email that was changed on another device. */
export const useFreshProfile = (): void => void useQuery({ queryKey: ['account'], queryFn: accountsApi.profile });

/** Deletes the account on the server, then all that this device kept for it. */
export async function deleteAccount(userId: string, password: string): Promise<void> {
  await accountsApi.remove({ password });
  await forgetUser(userId).finally(dropSession);
}
