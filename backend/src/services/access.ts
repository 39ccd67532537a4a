import { sql } from 'kysely';
import { may, ownerAccess, permissionFlags, permissionsFrom } from '@guestbook/domain/permissions';
import type { Access, Action, PermissionFlag } from '@guestbook/domain/permissions';
import { notAllowed, notFound } from '../core/errors';
import { columnOf } from '../db/byId';
import { prepared, preparedForIds } from '../db/prepared';
import type { Db, Tables } from '../db/tables';
import type { Context, Guest, Staff } from './context';

/** Proof that the caller may act on a property. */
export interface Grant {
  propertyId: string;
  access: Access;
}

/** A literal, because SQLite plans a query again at every run when a partial index depends on a parameter. */
const ACTIVE = sql.lit('active' as const);

const flagColumns = permissionFlags.map((flag) => `members.${flag}` as const);

const memberAccess = (row: Record<PermissionFlag, number | null>): Access => ({
  isOwner: false,
  ...permissionsFrom((flag) => row[flag] === 1),
});

const activeAssignments = (db: Db) =>
  db
    .selectFrom('assignments')
    .innerJoin('members', 'members.id', 'assignments.memberId')
    .where('members.status', '=', ACTIVE);

/**
 * SQLite runs one write at a time. On PostgreSQL this gives the same order to
 * the writes of one property, so whatever a write reads after it is current.
 */
export async function lockProperty(ctx: Context, propertyId: string): Promise<void> {
  if (ctx.writing && ctx.env.store.engine === 'postgres' && ctx.propertyId !== propertyId) {
    await ctx.db.selectFrom('properties').select('id').where('id', '=', propertyId).forNoKeyUpdate().execute();
  }
  ctx.propertyId = propertyId;
}

/** The same for writes that span an account, such as counting its properties. Take it before any property's lock. */
export async function lockAccount(ctx: Context, userId: string): Promise<void> {
  if (ctx.env.store.engine !== 'postgres') return;
  await ctx.db.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
}

const selectAccess = preparedForIds((db, propertyIds, { userId }: { userId: string }) =>
  db
    .selectFrom('properties')
    .leftJoin('members', (on) =>
      on
        .onRef('members.hostId', '=', 'properties.ownerId')
        .on('members.userId', '=', userId)
        .on('members.status', '=', ACTIVE),
    )
    .leftJoin('assignments', (on) =>
      on.onRef('assignments.memberId', '=', 'members.id').onRef('assignments.propertyId', '=', 'properties.id'),
    )
    .select(['properties.id', 'properties.ownerId', 'assignments.memberId', ...flagColumns])
    .where('properties.id', 'in', propertyIds),
);

function accessIn(row: Awaited<ReturnType<typeof selectAccess>>[number] | undefined, userId: string) {
  if (row?.ownerId === userId) return ownerAccess;
  return row?.memberId ? memberAccess(row) : undefined;
}

export async function accessTo(db: Db, userId: string, propertyId: string): Promise<Access | undefined> {
  return accessIn((await selectAccess(db, [propertyId], { userId }))[0], userId);
}

/** Those of the properties that a user can see, with their access to each. */
export async function accessToEach(db: Db, userId: string, propertyIds: string[]): Promise<Map<string, Access>> {
  const rows = await selectAccess(db, propertyIds, { userId });
  return new Map(
    rows.flatMap((row) => {
      const access = accessIn(row, userId);
      return access ? [[row.id, access] as const] : [];
    }),
  );
}

/** 404 unless the caller can see the property, 403 unless they may do `action` there. */
export async function requireProperty(
  ctx: Context<Staff>,
  propertyId: string,
  action: Action,
  thing = 'property',
): Promise<Grant> {
  await lockProperty(ctx, propertyId);
  const access = await accessTo(ctx.db, ctx.caller.userId, propertyId);
  if (!access) throw notFound(thing);
  if (!may(access, action)) throw notAllowed(action === 'own' ? 'Only the host can do this.' : undefined);
  return { propertyId, access };
}

type PropertyRecord = {
  [Name in keyof Tables]: Tables[Name] extends { id: string; propertyId: string } ? Name : never;
}[keyof Tables];

/** The same for a record of a property. Read the record after this, not before: only then is it current. */
export async function requireRecord(
  ctx: Context<Staff>,
  record: { table: PropertyRecord; id: string; thing: string },
  action: Action,
): Promise<Grant> {
  const propertyId = await columnOf(ctx.db, record.table, record.id, 'propertyId');
  if (!propertyId) throw notFound(record.thing);
  return requireProperty(ctx, propertyId, action, record.thing);
}

/** A guest's token already proves access to its own stay. */
export async function requireStay(ctx: Context<Guest>): Promise<Guest> {
  await lockProperty(ctx, ctx.caller.propertyId);
  return ctx.caller;
}

/** Every property that a user can see, with their access to it. */
export async function accessByProperty(db: Db, userId: string): Promise<Map<string, Access>> {
  const owned = await db.selectFrom('properties').select('id').where('ownerId', '=', userId).execute();
  const assigned = await activeAssignments(db)
    .select(['assignments.propertyId', ...flagColumns])
    .where('members.userId', '=', userId)
    .execute();
  return new Map([
    ...assigned.map((row) => [row.propertyId, memberAccess(row)] as const),
    ...owned.map(({ id }) => [id, ownerAccess] as const),
  ]);
}

/** A subquery of the ids of the properties where a user may do `action`: `where('propertyId', 'in', …)`. */
export async function propertyIdsWhere({ db, caller }: Context<Staff>, action: Action) {
  const memberships = await db
    .selectFrom('members')
    .select(['id', ...permissionFlags])
    .where('userId', '=', caller.userId)
    .where('status', '=', ACTIVE)
    .execute();
  const memberIds = memberships.filter((row) => may(memberAccess(row), action)).map(({ id }) => id);
  const owned = db.selectFrom('properties').select('id').where('ownerId', '=', caller.userId);
  if (memberIds.length === 0) return owned;
  return owned.unionAll(db.selectFrom('assignments').select('propertyId as id').where('memberId', 'in', memberIds));
}

const selectMembers = prepared((db, { propertyId }: { propertyId: string }) =>
  activeAssignments(db)
    .select(['members.userId', ...flagColumns])
    .where('assignments.propertyId', '=', propertyId)
    .$narrowType<{ userId: string }>(),
);

/** Everyone who can see a property, by user id. */
export async function staffOf(db: Db, propertyId: string): Promise<Map<string, Access>> {
  const ownerId = await columnOf(db, 'properties', propertyId, 'ownerId');
  const members = await selectMembers(db, { propertyId });
  return new Map([
    ...members.map((row) => [row.userId, memberAccess(row)] as const),
    ...(ownerId ? [[ownerId, ownerAccess] as const] : []),
  ]);
}
