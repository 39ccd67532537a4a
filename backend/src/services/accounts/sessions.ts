import { randomUUID } from 'node:crypto';
import type { Session, User } from '@guestbook/domain/contract/accounts';
import { randomToken, sha256 } from '../../core/secrets';
import type { Context, Staff } from '../context';

export const showUser = ({ id, email, displayName, createdAt }: User): User => ({ id, email, displayName, createdAt });

export async function startSession(ctx: Context, user: User, token = randomToken()): Promise<Session> {
  await ctx.db
    .insertInto('sessions')
    .values({ id: randomUUID(), userId: user.id, tokenHash: sha256(token), lastUsedAt: ctx.now })
    .execute();
  return { token, user: showUser(user) };
}

export async function endSession(ctx: Context<Staff>): Promise<void> {
  await ctx.db.deleteFrom('sessions').where('id', '=', ctx.caller.sessionId).execute();
  ctx.publish({ topic: 'access', userId: ctx.caller.userId });
}

/** Ends a user's sessions, except the one that asks. */
export async function endSessions(ctx: Context, userId: string): Promise<void> {
  const asking = ctx.caller.kind === 'staff' ? ctx.caller.sessionId : '';
  await ctx.db.deleteFrom('sessions').where('userId', '=', userId).where('id', '!=', asking).execute();
  ctx.publish({ topic: 'access', userId });
}
