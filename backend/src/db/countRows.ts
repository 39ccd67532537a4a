import type { SelectQueryBuilder } from 'kysely';

/** How many rows a query matches. The query selects nothing itself. */
export async function countRows<Schema, Table extends keyof Schema>(query: SelectQueryBuilder<Schema, Table, object>) {
  const { count } = await query
    .select((eb) => eb.fn.countAll().as('count'))
    .$castTo<{ count: number }>()
    .executeTakeFirstOrThrow();
  return count;
}
