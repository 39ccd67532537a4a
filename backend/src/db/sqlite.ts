import Database from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type SqliteDatabase,
} from 'kysely';
import { directRunners } from './prepared';
import { backgroundCheckpoints } from './sqliteCheckpoints';
import { statementsOf } from './sqliteStatements';
import type { Store } from './store';
import type { Db, Tables } from './tables';

class OneConnectionDriver extends SqliteDriver {
  /** How many have the connection, or wait for it. */
  borrowers = 0;
  private readonly queue: (() => void)[] = [];

  // Kysely's own lock wakes every waiter at each release, which takes the square of their number.
  override async acquireConnection() {
    if (this.borrowers++ > 0) await new Promise<void>((resolve) => this.queue.push(resolve));
    return super.acquireConnection();
  }

  override async releaseConnection() {
    await super.releaseConnection();
    this.borrowers--;
    this.queue.shift()?.();
  }

  // A plain BEGIN takes the write lock late, and fails instead of waiting when another process holds it.
  override async beginTransaction(connection: DatabaseConnection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

class TransactionalDdlAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

interface Waiting {
  work(db: Db): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/** Bounds how long the first write of a group waits for the last. */
const GROUP_MILLISECONDS = 25;

export function openSqlite(path: string): Store {
  const native = new Database(path, { timeout: 5000 });
  for (const pragma of ['journal_mode = WAL', 'synchronous = FULL', 'foreign_keys = ON', 'temp_store = MEMORY']) {
    native.pragma(pragma);
  }
  // A checkpoint writes each changed page once, so rarer ones write less. Commits are flushed all the same.
  native.pragma('wal_autocheckpoint = 16000');
  // In kB. The system caches the file too, so a larger cache gains little.
  native.pragma('cache_size = -4000');
  const prepare = statementsOf(native);
  const database: SqliteDatabase = { prepare, close: () => native.close() };
  const runDirectly = (text: string, parameters: unknown[]) => prepare(text).all(parameters);
  const run = (text: string) => runDirectly(text, []);

  const dialect = new SqliteDialect({ database });
  const driver = new OneConnectionDriver({ database });
  dialect.createDriver = () => driver;
  dialect.createAdapter = () => new TransactionalDdlAdapter();
  const db = new Kysely<Tables>({ dialect });
  directRunners.set(db, (text, parameters) => (driver.borrowers === 0 ? runDirectly(text, parameters) : undefined));

  const checkpoints = native.memory ? undefined : backgroundCheckpoints(path);
  const waiting: Waiting[] = [];
  let draining: Promise<void> | undefined;

  /** Writes that arrive together share one commit, and so one flush to disk. A savepoint keeps each atomic. */
  async function commitGroup(connection: Db) {
    const group: { write: Waiting; answer?: () => void }[] = [];
    directRunners.set(connection, runDirectly);
    const until = performance.now() + GROUP_MILLISECONDS;
    try {
      for (let write = waiting.shift(); write; write = performance.now() < until ? waiting.shift() : undefined) {
        const entry: (typeof group)[number] = { write };
        if (group.push(entry) === 1) run('begin immediate');
        run('savepoint write');
        try {
          const result = await write.work(connection);
          entry.answer = () => entry.write.resolve(result);
        } catch (error) {
          // A full disk ends the whole transaction, not just the statement.
          if (!native.inTransaction) throw error;
          run('rollback to write');
          entry.answer = () => entry.write.reject(error);
        }
        run('release write');
      }
      run('commit');
      checkpoints?.committed();
    } catch (error) {
      if (native.inTransaction) run('rollback');
      for (const entry of group) entry.answer = () => entry.write.reject(error);
    }
    return group;
  }

  async function drain() {
    while (waiting.length > 0) {
      await new Promise(setImmediate);
      // Answered once the connection is free, so that the reads which follow need not queue.
      for (const { answer } of await db.connection().execute(commitGroup)) answer?.();
    }
    draining = undefined;
  }

  return {
    engine: 'sqlite',
    db,
    write: <Result>(work: (db: Db) => Promise<Result>) =>
      new Promise<Result>((resolve, reject) => {
        waiting.push({ work, resolve, reject });
        draining ??= drain();
      }),
    async close() {
      await draining;
      await checkpoints?.stop();
      await db.destroy();
    },
  };
}
