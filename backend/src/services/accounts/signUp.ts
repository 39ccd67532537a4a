import { sql } from 'kysely';
import type { BodyOf } from '@guestbook/domain/contract';
import { Refusal } from '../../core/errors';
import type { Row } from '../../db/tables';
import type { Context } from '../context';
import { claimInvitation, findInvitation, requireOpen } from '../team/invitations';
import { hashPassword } from './passwords';
import { startSession } from './sessions';
import { createUser } from './users';

type Form = BodyOf<'POST /auth/signup'>;

/** A closed server still lets its first account in, or nobody could ever invite anyone. */
export async function needsInvitation({ env, db }: Context): Promise<boolean> {
  if (env.settings.SIGNUP === 'open') return false;
  return (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) !== undefined;
}

export async function requireWelcome(ctx: Context, { inviteCode }: Form): Promise<void> {
  if (inviteCode || !(await needsInvitation(ctx))) return;
  const message = 'This server is for invited people. Enter the code from your invitation.';
  throw new Refusal(403, 'invitation_needed', message, { fields: { inviteCode: message } });
}

export async function prepareSignUp(ctx: Context, address: string, { inviteCode, password }: Form) {
  const invitation = inviteCode ? requireOpen(ctx, await findInvitation(ctx, address, inviteCode)) : undefined;
  return { invitation, passwordHash: await hashPassword(password) };
}

/** The invitation is claimed with the account or not at all, so one code opens one account. */
export async function signUp(ctx: Context, form: Form, ready: { invitation?: Row<'members'>; passwordHash: string }) {
  if (!ready.invitation && ctx.env.settings.SIGNUP === 'invited' && ctx.env.store.engine === 'postgres') {
    // Two people may both have found the server empty.
    await sql`lock table users in share row exclusive mode`.execute(ctx.db);
    await requireWelcome(ctx, form);
  }
  const { email, displayName } = form;
  const user = await createUser(ctx, { email, displayName, passwordHash: ready.passwordHash });
  if (ready.invitation) await claimInvitation(ctx, user.id, ready.invitation);
  return startSession(ctx, user);
}
