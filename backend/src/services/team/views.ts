import type { QueryOf } from '@guestbook/domain/contract';
import type { Membership, TeamMember } from '@guestbook/domain/contract/team';
import { may, permissionsFrom, type PermissionFlag } from '@guestbook/domain/permissions';
import { createdKey, readPage } from '../../db/paging';
import type { Db } from '../../db/tables';
import type { Flag } from '../../db/tables/columns';
import { staffOf } from '../access';
import type { Context, Staff } from '../context';

export const permissionsOf = (row: Record<PermissionFlag, Flag>) => permissionsFrom((flag) => row[flag] === 1);

/** Looks up the assigned properties of any of these members. */
export async function assignedTo(db: Db, memberIds: string[]): Promise<(memberId: string) => string[]> {
  const byMember = new Map(memberIds.map((id) => [id, [] as string[]]));
  if (memberIds.length > 0) {
    const rows = await db.selectFrom('assignments').selectAll().where('memberId', 'in', memberIds).execute();
    for (const { memberId, propertyId } of rows) byMember.get(memberId)?.push(propertyId);
  }
  return (memberId) => byMember.get(memberId) ?? [];
}

type Selection = Partial<QueryOf<'GET /team'>> & { id?: string };

/** A page of member rows with their properties, each joined to the user on its other side. */
async function memberRows({ db, caller }: Context<Staff>, mine: 'hostId' | 'userId', selection: Selection) {
  const { id, cursor, limit = 1 } = selection;
  let query = db
    .selectFrom('members')
    .leftJoin('users', 'users.id', mine === 'hostId' ? 'members.userId' : 'members.hostId')
    .selectAll('members')
    .select(['users.displayName', 'users.email'])
    .where(`members.${mine}`, '=', caller.userId)
    .where('members.status', '!=', 'removed');
  if (id) query = query.where('members.id', '=', id);
  const page = await readPage(
    query,
    { cursor, limit },
    { by: ['members.createdAt', 'members.id'], direction: 'asc', keyOf: createdKey },
  );
  const propertiesOf = await assignedTo(
    db,
    page.items.map((row) => row.id),
  );
  return { ...page, items: page.items.map((row) => ({ ...row, propertyIds: propertiesOf(row.id) })) };
}

export async function listMembers(ctx: Context<Staff>, selection: Selection) {
  const page = await memberRows(ctx, 'hostId', selection);
  const items = page.items.map((row): TeamMember => {
    const { id, hostId, userId, email, role, propertyIds, status, inviteExpiresAt, createdAt } = row;
    const inviteCode = status === 'invited' ? row.inviteCode : null;
    return {
      ...{ id, hostId, userId, name: row.displayName ?? row.name, email, role, propertyIds, status },
      ...permissionsOf(row),
      ...{ inviteCode, inviteUrl: inviteCode && `${ctx.env.publicUrl}/join/${inviteCode}`, inviteExpiresAt },
      createdAt,
    };
  });
  return { ...page, items };
}

export async function listMemberships(ctx: Context<Staff>, selection: Selection) {
  const page = await memberRows(ctx, 'userId', selection);
  const items = page.items.map(({ id, hostId, displayName, role, propertyIds, ...row }): Membership => ({
    ...{ id, hostId, hostName: displayName ?? '', role, propertyIds },
    ...permissionsOf(row),
  }));
  return { ...page, items };
}

export async function formerHostName({ db, caller }: Context<Staff>): Promise<string | undefined> {
  const row = await db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.hostId')
    .select('users.displayName')
    .where('members.userId', '=', caller.userId)
    .where('members.status', '=', 'removed')
    .orderBy('members.createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.displayName;
}

export const readMember = async (ctx: Context<Staff>, id: string) =>
  (await listMembers(ctx, { id })).items[0] as TeamMember;

export const readMembership = async (ctx: Context<Staff>, id: string) =>
  (await listMemberships(ctx, { id })).items[0] as Membership;

/** Everyone who may run a property's turnovers, by name. */
export async function listAssignable({ db }: Context, propertyId: string) {
  const userIds = [...(await staffOf(db, propertyId))].filter(([, can]) => may(can, 'runTurnovers')).map(([id]) => id);
  const rows = await db
    .selectFrom('users')
    .leftJoin('members', (on) =>
      on
        .onRef('members.userId', '=', 'users.id')
        .on('members.id', 'in', db.selectFrom('assignments').select('memberId').where('propertyId', '=', propertyId)),
    )
    .select(['users.id as userId', 'users.displayName as name', 'members.role'])
    .where('users.id', 'in', userIds)
    .execute();
  const items = rows.map((row) => ({ ...row, role: row.role ?? 'Host' }));
  return { items: items.sort((a, b) => a.name.localeCompare(b.name)) };
}
