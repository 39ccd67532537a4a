import { sql, type Kysely, type Migration } from 'kysely';

/** A migration from plain statements that SQLite and PostgreSQL both accept, separated by semicolons. */
export const ddl = (statements: string): Migration => ({
  async up(db: Kysely<unknown>) {
    for (const statement of statements.split(';')) {
      if (statement.trim()) await sql.raw(statement).execute(db);
    }
  },
});
