import { randomUUID } from 'node:crypto';
import type { User } from '@guestbook/domain/contract/accounts';
import { Refusal } from '../../core/errors';
import type { Context, Staff } from '../context';
import { showUser } from './sessions';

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
  const message = 'This email already has an account. Sign in instead.';
  throw new Refusal(409, 'email_taken', message, { fields: { email: message } });
}

export async function readUser({ db, caller }: Context<Staff>): Promise<User> {
  return showUser(await db.selectFrom('users').selectAll().where('id', '=', caller.userId).executeTakeFirstOrThrow());
}
