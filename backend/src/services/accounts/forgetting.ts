import { sql } from 'kysely';
import type { Tables } from '../../db/tables';
import { lockProperty } from '../access';
import type { Context, Staff } from '../context';
import { releaseAssignments } from '../turnovers/assignment';
import { workChanged } from '../turnovers/board';

const NAMELESS = 'Former team member';

type NamedColumn = { [Table in keyof Tables]: [Table, keyof Tables[Table], keyof Tables[Table]] }[keyof Tables];

/** Every place where work keeps its author's name: the table, the user's id and the name. */
const namedColumns: NamedColumn[] = [
  ['media', 'userId', 'senderName'],
  ['turnovers', 'assigneeId', 'assigneeName'],
  ['turnovers', 'startedById', 'startedByName'],
  ['turnovers', 'openedById', 'openedByName'],
  ['turnovers', 'submittedById', 'submittedByName'],
  ['turnovers', 'confirmedById', 'confirmedByName'],
  ['issues', 'resolvedById', 'resolvedByName'],
  ['ticks', 'authorId', 'authorName'],
  ['issues', 'userId', 'reporterName'],
  ['notes', 'authorId', 'authorName'],
];

/** Stored answers to other people's writes quote names and ids too. */
async function forgetInAnswers({ db, caller }: Context<Staff>, hostIds: string[]) {
  const { userId, displayName } = caller;
  const memberIds = db.selectFrom('members').select('userId').where('hostId', '=', userId);
  await db
    .deleteFrom('idempotencyKeys')
    .where(
      'userId',
      'in',
      memberIds.union(db.selectFrom('members').select('hostId as userId').where('userId', '=', userId)),
    )
    .where('propertyId', 'is', null)
    .where('result', 'like', `%${userId}%`)
    .execute();
  if (hostIds.length === 0) return;
  const nameField = (name: string) => `Name":${JSON.stringify(name)}`;
  const renamed = sql<string>`replace(result, ${nameField(displayName)}, ${nameField(NAMELESS)})`;
  const scrubbed = sql<string>`replace(${renamed}, ${JSON.stringify(userId)}, 'null')`;
  await db
    .updateTable('idempotencyKeys')
    .set({ result: scrubbed })
    .where('propertyId', 'in', db.selectFrom('properties').select('id').where('ownerId', 'in', hostIds))
    .where('result', '!=', scrubbed)
    .execute();
}

/** Leaves the caller's work with the hosts that it was done for, past hosts included, but without their name. */
export async function forgetWorker(ctx: Context<Staff>, hostIds: string[]): Promise<void> {
  const { db } = ctx;
  const { userId } = ctx.caller;
  const properties = hostIds.length
    ? await db.selectFrom('properties').select('id').where('ownerId', 'in', hostIds).orderBy('id').execute()
    : [];
  const propertyIds = properties.map(({ id }) => id);
  for (const propertyId of propertyIds) {
    await lockProperty(ctx, propertyId);
    // Saved copies on other phones hold the name until the version moves.
    await workChanged(ctx, propertyId);
  }
  await releaseAssignments(ctx, userId, propertyIds);
  for (const [table, id, name] of namedColumns) {
    await sql`update ${sql.table(table)} set ${sql.ref(name)} = ${NAMELESS} where ${sql.ref(id)} = ${userId}`.execute(
      db,
    );
  }
  await forgetInAnswers(ctx, hostIds);
}
