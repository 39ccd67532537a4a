import type { RequestOf } from '@guestbook/domain/contract';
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
