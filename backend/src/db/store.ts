import type { Db } from './tables';

export interface Store {
  engine: 'sqlite' | 'postgres';
  /** For reads. Inside `write`, use the handle that it passes: this one waits for the write to end. */
  db: Db;
  /**
   * Runs `work` atomically and resolves once it is durable. `work` may only
   * touch the database: on SQLite every other write waits for it.
   */
  write<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}
