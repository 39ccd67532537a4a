import type { BodyOf } from '@guestbook/domain/contract';
import type { Plan } from '@guestbook/domain/contract/plans';
import { limits } from '@guestbook/domain/limits';
import { plural } from '@guestbook/domain/words';
import { notFound, overLimit } from '../../core/errors';
import type { Row } from '../../db/tables';
import { requireStay } from '../access';
import type { Context, Guest } from '../context';
import { newId } from '../newId';
import { itemsInOrder } from './items';

export async function requirePlan(ctx: Context<Guest>, id: string): Promise<Row<'itineraries'>> {
  const { stayId } = await requireStay(ctx);
  const plan = await ctx.db.selectFrom('itineraries').selectAll().where('id', '=', id).executeTakeFirst();
  if (plan?.stayId !== stayId) throw notFound('plan');
  return plan;
}

const plansOfStay = ({ db, caller }: Context<Guest>) =>
  db.selectFrom('itineraries').where('stayId', '=', caller.stayId);

export async function listPlans(ctx: Context<Guest>): Promise<Plan[]> {
  const plans = await plansOfStay(ctx).selectAll().orderBy('createdAt').orderBy('id').execute();
  const items = await itemsInOrder(ctx.db)
    .selectAll()
    .where('itineraryId', 'in', plansOfStay(ctx).select('id'))
    .execute();
  return plans.map((plan) => ({ ...plan, items: items.filter(({ itineraryId }) => itineraryId === plan.id) }));
}

export async function startPlan(ctx: Context<Guest>, { id, title }: BodyOf<'POST /guest/itineraries'>): Promise<Plan> {
  const { db, caller, now } = ctx;
  if ((await plansOfStay(ctx).select('id').execute()).length >= limits.plansPerStay) {
    throw overLimit(`One stay can hold ${plural(limits.plansPerStay, 'plan')}.`);
  }
  const plan = {
    id: await newId(db, 'itineraries', id),
    stayId: caller.stayId,
    title,
    shareToken: null,
    createdAt: now,
  };
  await db.insertInto('itineraries').values(plan).execute();
  return { ...plan, items: [] };
}

export async function renamePlan({ db }: Context<Guest>, id: string, title: string): Promise<void> {
  await db.updateTable('itineraries').set({ title }).where('id', '=', id).execute();
}

export async function deletePlan({ db }: Context<Guest>, id: string): Promise<void> {
  await db.deleteFrom('itineraries').where('id', '=', id).execute();
}
