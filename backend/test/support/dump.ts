/** Every row of every table, by table name. */
export async function dumpTables(db) {
  const names = (await db.introspection.getTables()).map(({ name }) => name).sort();
  const rows = await Promise.all(names.map((name) => db.selectFrom(name).selectAll().execute()));
  return Object.fromEntries(names.map((name, index) => [name, rows[index].map((row) => JSON.stringify(row)).sort()]));
}
