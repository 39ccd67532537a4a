import { randomUUID } from 'node:crypto';
import type { User } from '@guestbook/domain/contract/accounts';
import { Refusal } from '../../core/errors';
import type { Context, Staff } from '../context';
import { showUser } from './sessions';

const emailTaken = (message: string) => new Refusal(409, 'email_taken', message, { fields: { email: message } });

export async function createUser(
  ctx: Context,
  account: { email: string; displayName: string; passwordHash: string },
): Promise<User> {
  const user = await ctx.db
    .insertInto('users')
    .values({ id: randomUUID(), ...account, createdAt: ctx.now })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (user) return showUser(user);
  throw emailTaken('This email already has an account. Sign in instead.');
}

export async function readUser({ db, caller }: Context<Staff>): Promise<User> {
  return showUser(await db.selectFrom('users').selectAll().where('id', '=', caller.userId).executeTakeFirstOrThrow());
}

export async function changeProfile(ctx: Context<Staff>, change: Partial<Pick<User, 'email' | 'displayName'>>) {
  const { db, caller } = ctx;
  const before = await readUser(ctx);
  const { email = before.email, displayName = before.displayName } = change;
  if (email !== before.email) {
    const holder = await db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst();
    if (holder) throw emailTaken('Another account uses this email.');
    await db.deleteFrom('passwordResets').where('userId', '=', caller.userId).execute();
  }
  await db.updateTable('users').set({ email, displayName }).where('id', '=', caller.userId).execute();
  return { ...before, email, displayName };
}
