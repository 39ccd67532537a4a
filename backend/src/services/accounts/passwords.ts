import bcrypt from 'bcrypt';
import { fitsBcrypt } from '@guestbook/domain/contract/accounts';
import type { Env } from '../context';
import { tryPassword } from '../wrongTries';

const COST = 11;

export const hashPassword = (password: string) => bcrypt.hash(password, COST);

/** The user with this email and password. An unknown address takes as long as a wrong password. */
export async function userWithPassword(env: Env, address: string, email: string, password: string) {
  const user = await env.store.db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
  const right = await tryPassword(env, address, email, async () => {
    if (!fitsBcrypt(password)) return false;
    return user ? bcrypt.compare(password, user.passwordHash) : hashPassword(password).then(() => false);
  });
  return right ? user : undefined;
}
