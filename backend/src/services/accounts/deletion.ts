import { lockAccount, lockProperty } from '../access';
import type { Context, Staff } from '../context';
import { deleteProperty } from '../properties/changes';
import { announceTeamChange } from '../team/members';
import { forgetWorker } from './forgetting';

/** Access ends and rows go in this write, most of them by cascade; files go once it is durable. */
export async function deleteAccount(ctx: Context<Staff>): Promise<void> {
  const { db } = ctx;
  const { userId } = ctx.caller;
  await lockAccount(ctx, userId);

  const links = await db
    .selectFrom('members')
    .select(['hostId', 'userId'])
    .where((eb) => eb('hostId', '=', userId).or('userId', '=', userId))
    .execute();
  for (const link of links) announceTeamChange(ctx, link);

  const owned = await db.selectFrom('properties').select('id').where('ownerId', '=', userId).orderBy('id').execute();
  for (const { id } of owned) {
    await lockProperty(ctx, id);
    await deleteProperty(ctx, id);
  }
  await forgetWorker(
    ctx,
    links.map(({ hostId }) => hostId).filter((hostId) => hostId !== userId),
  );
  await db.deleteFrom('users').where('id', '=', userId).execute();
  ctx.publish({ topic: 'access', userId });
}
