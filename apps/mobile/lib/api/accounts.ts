import type { RequestOf } from '@guestbook/domain/contract';
import type { User } from '@guestbook/domain/contract/accounts';
import { call } from './client';
import { dropSession, keepSession, useSession } from './session';

export const signIn = async (body: RequestOf<'POST /auth/login'>['body']) =>
  keepSession(await call('POST /auth/login', { body }));

export const signUp = async (body: RequestOf<'POST /auth/signup'>['body']) =>
  keepSession(await call('POST /auth/signup', { body }));

/** Takes effect on this device at once, with or without a network. */
export async function signOut(): Promise<void> {
  const token = useSession.getState().session?.token;
  await dropSession();
  call('POST /auth/logout', { token }).catch(() => undefined);
}

export const accountsApi = {
  options: () => call('GET /auth/options'),
  requestReset: (body: RequestOf<'POST /auth/reset'>['body']) => call('POST /auth/reset', { body }),
  finishReset: async (body: RequestOf<'POST /auth/reset/confirm'>['body']) =>
    keepSession(await call('POST /auth/reset/confirm', { body })),
  profile: async () => keepProfile(await call('GET /account')),
  changeProfile: async (body: RequestOf<'PATCH /account'>['body']) =>
    keepProfile(await call('PATCH /account', { body })),
  changePassword: (body: RequestOf<'POST /account/password'>['body']) => call('POST /account/password', { body }),
  remove: (body: RequestOf<'DELETE /account'>['body']) => call('DELETE /account', { body }),
};

/** The device keeps a copy of the user beside the token, for use with no signal. */
async function keepProfile(user: User): Promise<User> {
  const { session } = useSession.getState();
  const changed = session?.user.id === user.id && JSON.stringify(session.user) !== JSON.stringify(user);
  if (changed) await keepSession({ ...session, user });
  return user;
}
