import type { Context } from '../context';

/** Call after any change that a guest can see: saved copies refresh when the revision moves. */
export async function guidebookChanged(ctx: Context, propertyId: string): Promise<void> {
  await ctx.db
    .updateTable('properties')
    .set((eb) => ({ revision: eb('revision', '+', 1) }))
    .where('id', '=', propertyId)
    .execute();
  ctx.publish({ topic: 'property', propertyId });
}
