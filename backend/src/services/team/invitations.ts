import dayjs from 'dayjs';
import { codeNotFoundMessage } from '@guestbook/domain/codes';
import type { BodyOf } from '@guestbook/domain/contract';
import type { Invitation } from '@guestbook/domain/contract/team';
import { limits } from '@guestbook/domain/limits';
import { plural } from '@guestbook/domain/words';
import { conflict, overLimit, Refusal } from '../../core/errors';
import { randomCode } from '../../core/secrets';
import { countRows } from '../../db/countRows';
import type { Db, Row } from '../../db/tables';
import { lockAccount } from '../access';
import type { Context, Staff } from '../context';
import { newId } from '../newId';
import { tryCode } from '../wrongTries';
import { announceTeamChange, assignProperties, flagColumnsOf } from './members';
import { assignedTo, permissionsOf } from './views';

type Member = Row<'members'>;

/** A used code stays on its member, so that whoever tries it again can be told why it fails. */
const holderOf = (db: Db, code: string) =>
  db.selectFrom('members').selectAll().where('inviteCode', '=', code).executeTakeFirst();

async function freshInvitation(ctx: Context): Promise<Pick<Member, 'inviteCode' | 'inviteExpiresAt'>> {
  const inviteCode = randomCode();
  if (await holderOf(ctx.db, inviteCode)) return freshInvitation(ctx);
  return { inviteCode, inviteExpiresAt: dayjs(ctx.now).add(limits.invitationDays, 'day').toISOString() };
}

export async function invite(ctx: Context<Staff>, fields: BodyOf<'POST /team'>): Promise<string> {
  const { db } = ctx;
  const hostId = ctx.caller.userId;
  await lockAccount(ctx, hostId);
  const count = await countRows(db.selectFrom('members').where('hostId', '=', hostId).where('status', '!=', 'removed'));
  if (count >= limits.membersPerAccount) {
    throw overLimit(`A team can hold ${plural(limits.membersPerAccount, 'member')}, counting invitations.`);
  }

  const id = await newId(db, 'members', fields.id);
  await db
    .insertInto('members')
    .values({
      ...{ id, hostId, name: fields.name, role: fields.role, status: 'invited', createdAt: ctx.now },
      ...flagColumnsOf(fields),
      ...(await freshInvitation(ctx)),
    })
    .execute();
  await assignProperties(ctx, id, fields.propertyIds ?? []);
  announceTeamChange(ctx, { hostId, userId: null });
  return id;
}

export async function renewInvitation(ctx: Context<Staff>, member: Member): Promise<void> {
  if (member.status !== 'invited') throw conflict('already_joined', 'This person has already joined your team.');
  const invitation = await freshInvitation(ctx);
  await ctx.db.updateTable('members').set(invitation).where('id', '=', member.id).execute();
  announceTeamChange(ctx, member);
}

const deadCode = (code: string, message: string) =>
  new Refusal(404, code, message, { fields: { inviteCode: message } });

/** Finds a code's member within the address's limit on wrong codes. Call it outside a write. */
export async function findInvitation({ env, db }: Context, address: string, code: string): Promise<Member> {
  const member = await tryCode(env, address, () => holderOf(db, code));
  if (!member) throw deadCode('code_not_found', codeNotFoundMessage(code));
  return member;
}

export function requireOpen({ now }: Context, member: Member | undefined): Member {
  if (member?.status !== 'invited') {
    throw deadCode('invitation_used', 'This invitation has already been used. Ask the host for a new one.');
  }
  if ((member.inviteExpiresAt ?? '') <= now) {
    throw deadCode('invitation_expired', 'This invitation has expired. Ask the host to renew it.');
  }
  return member;
}

export async function describeInvitation(ctx: Context, member: Member): Promise<Invitation> {
  const { id, hostId, role } = requireOpen(ctx, member);
  const host = await ctx.db.selectFrom('users').select('displayName').where('id', '=', hostId).executeTakeFirst();
  const propertyCount = (await assignedTo(ctx.db, [id]))(id).length;
  return { hostName: host?.displayName ?? '', role, propertyCount, ...permissionsOf(member) };
}

/** Gives the invitation to `userId`. Under the host's lock, exactly one of simultaneous claims finds it open. */
export async function claimInvitation(ctx: Context, userId: string, { hostId, inviteCode }: Member): Promise<string> {
  const { db } = ctx;
  if (hostId === userId) {
    throw conflict('own_invitation', 'This is your own invitation. Send it to the person you are inviting.');
  }
  await lockAccount(ctx, hostId);
  const joined = await db
    .selectFrom('members')
    .select('id')
    .where((eb) => eb.and({ hostId, userId, status: 'active' }))
    .executeTakeFirst();
  if (joined) throw conflict('already_member', 'You are already on this team.');

  const { id } = requireOpen(ctx, await holderOf(db, inviteCode ?? ''));
  await db
    .updateTable('members')
    .set({ userId, status: 'active', name: '', inviteExpiresAt: null })
    .where('id', '=', id)
    .execute();
  announceTeamChange(ctx, { hostId, userId });
  return id;
}
