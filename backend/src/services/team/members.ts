import type { BodyOf } from '@guestbook/domain/contract';
import { may, permissionFlags, type PermissionFlag, type Permissions } from '@guestbook/domain/permissions';
import { badInput, notFound } from '../../core/errors';
import type { Row } from '../../db/tables';
import { flag, type Flag } from '../../db/tables/columns';
import { lockAccount } from '../access';
import type { Context, Staff } from '../context';
import { withdrawNotifications } from '../notifications/inbox';
import { releaseAssignments } from '../turnovers/assignment';
import { assignedTo, permissionsOf } from './views';

type Member = Row<'members'>;

export const flagColumnsOf = (can: Partial<Permissions>) =>
  Object.fromEntries(permissionFlags.map((name) => [name, flag(can[name] ?? false)])) as Record<PermissionFlag, Flag>;

/** A member of the caller's team (`hostId`), or the caller's own place on another's (`userId`). */
export async function requireMember(ctx: Context<Staff>, id: string, mine: 'hostId' | 'userId'): Promise<Member> {
  const query = ctx.db
    .selectFrom('members')
    .selectAll()
    .where('id', '=', id)
    .where(mine, '=', ctx.caller.userId)
    .where('status', '!=', 'removed');
  // Every change to a team takes its host's lock, so the second read is current.
  const seen = await query.executeTakeFirst();
  if (seen) await lockAccount(ctx, seen.hostId);
  const member = seen && (await query.executeTakeFirst());
  if (!member) throw notFound(mine === 'hostId' ? 'team member' : 'team');
  return member;
}

/** Waits for writes in flight at these properties, so none acts on the access that is about to change. */
async function holdProperties({ db, env }: Context, hostId: string, propertyIds: string[]): Promise<number> {
  if (propertyIds.length === 0) return 0;
  const query = db.selectFrom('properties').select('id').where('ownerId', '=', hostId).where('id', 'in', propertyIds);
  return (await (env.store.engine === 'postgres' ? query.orderBy('id').forNoKeyUpdate() : query).execute()).length;
}

export async function assignProperties(ctx: Context<Staff>, memberId: string, propertyIds: string[]): Promise<void> {
  if ((await holdProperties(ctx, ctx.caller.userId, propertyIds)) < propertyIds.length) {
    throw badInput('One of these properties is not yours, or no longer exists. Choose again.', 'propertyIds');
  }
  await ctx.db.deleteFrom('assignments').where('memberId', '=', memberId).execute();
  if (propertyIds.length === 0) return;
  await ctx.db
    .insertInto('assignments')
    .values(propertyIds.map((propertyId) => ({ memberId, propertyId })))
    .execute();
}

export function announceTeamChange(ctx: Context, { hostId, userId }: Pick<Member, 'hostId' | 'userId'>): void {
  ctx.publish({ topic: 'team', userId: hostId });
  if (userId) ctx.publish({ topic: 'access', userId });
}

async function heldAssignments(ctx: Context, member: Member): Promise<string[]> {
  const propertyIds = (await assignedTo(ctx.db, [member.id]))(member.id);
  await holdProperties(ctx, member.hostId, propertyIds);
  return propertyIds;
}

/** Takes back whatever a user held at these properties that `can` no longer allows. With no `can`, that is everything. */
async function revoke(ctx: Context, userId: string | null, propertyIds: string[], can?: Permissions) {
  if (!userId || propertyIds.length === 0) return;
  const access = can && { isOwner: false, ...can };
  await withdrawNotifications(ctx.db, userId, propertyIds, access);
  if (!access || !may(access, 'runTurnovers')) await releaseAssignments(ctx, userId, propertyIds);
}

export async function changeMember(ctx: Context<Staff>, member: Member, change: BodyOf<'PATCH /team/:id'>) {
  const { name, role, propertyIds, ...flags } = change;
  const can = { ...permissionsOf(member), ...flags };
  const before = await heldAssignments(ctx, member);
  await ctx.db
    .updateTable('members')
    .set({ role, name: member.status === 'invited' ? name : undefined, ...flagColumnsOf(can) })
    .where('id', '=', member.id)
    .execute();
  if (propertyIds) await assignProperties(ctx, member.id, propertyIds);

  const after = new Set(propertyIds ?? before);
  const [lost, kept] = [before.filter((id) => !after.has(id)), before.filter((id) => after.has(id))];
  await revoke(ctx, member.userId, lost);
  await revoke(ctx, member.userId, kept, can);
  announceTeamChange(ctx, member);
}

/** Ends a membership, or cancels an invitation. */
export async function removeMember(ctx: Context, member: Member): Promise<void> {
  const { db } = ctx;
  await revoke(ctx, member.userId, await heldAssignments(ctx, member));
  if (member.status === 'invited') {
    await db.deleteFrom('members').where('id', '=', member.id).execute();
  } else {
    await db.deleteFrom('assignments').where('memberId', '=', member.id).execute();
    await db.updateTable('members').set({ status: 'removed', inviteCode: null }).where('id', '=', member.id).execute();
  }
  announceTeamChange(ctx, member);
}
