import bcrypt from 'bcrypt';
import { fitsBcrypt } from '@guestbook/domain/contract/accounts';
import { Refusal } from '../../core/errors';
import { lockAccount } from '../access';
import type { Context, Env, Staff } from '../context';
import { tryPassword } from '../wrongTries';
import { endSessions } from './sessions';
import { readUser } from './users';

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

/** Checks the signed-in user's password, and blames `field` if it is wrong. Call it outside a write. */
export async function confirmPassword(ctx: Context<Staff>, address: string, password: string, field: string) {
  const { email } = await readUser(ctx);
  if (await userWithPassword(ctx.env, address, email, password)) return;
  const message = 'This is not your password.';
  throw new Refusal(401, 'wrong_password', message, { fields: { [field]: message } });
}

/** False if the password changed during the slow check: a sign-in with the old one must not outlive a reset. */
export async function passwordStands(ctx: Context, { id, passwordHash }: { id: string; passwordHash: string }) {
  await lockAccount(ctx, id);
  const user = await ctx.db.selectFrom('users').select('passwordHash').where('id', '=', id).executeTakeFirst();
  return user?.passwordHash === passwordHash;
}

/** Also ends every reset link, and every session but the caller's. */
export async function setPassword(ctx: Context, userId: string, passwordHash: string) {
  const user = await ctx.db
    .updateTable('users')
    .set({ passwordHash })
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
  await ctx.db.deleteFrom('passwordResets').where('userId', '=', userId).execute();
  await endSessions(ctx, userId);
  return user;
}
