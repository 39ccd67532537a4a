import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';

const BUSY_COMMITS_A_SECOND = 10;
const IDLE_MILLISECONDS = 30_000;

const CHECKPOINT = `
  const { parentPort, workerData } = require('node:worker_threads');
  const database = new (require(workerData.library))(workerData.path, { fileMustExist: true });
  database.pragma('synchronous = FULL');
  const timer = setInterval(() => database.pragma('wal_checkpoint(passive)'), 100);
  parentPort.once('message', () => {
    clearInterval(timer);
    database.close();
  });
`;

/**
 * While writes are frequent, a thread copies the log into the database, so that the checkpoint which every request
 * waits for finds little left to do. That one still runs, so a thread that fails costs only speed.
 */
export function backgroundCheckpoints(path: string) {
  let running: { worker: Worker; exited: Promise<unknown> } | undefined;
  let idle: ReturnType<typeof setTimeout> | undefined;
  let second = { began: 0, commits: 0 };

  function start() {
    const library = createRequire(import.meta.url).resolve('better-sqlite3');
    const worker = new Worker(CHECKPOINT, { eval: true, execArgv: [], workerData: { library, path } });
    worker.on('error', () => undefined);
    const exited = new Promise((resolve) => worker.once('exit', resolve));
    return { worker, exited };
  }

  async function stop(): Promise<void> {
    clearTimeout(idle);
    if (!running) return;
    running.worker.postMessage('stop');
    await running.exited;
    running = undefined;
  }

  return {
    committed(): void {
      const now = performance.now();
      if (now - second.began > 1000) second = { began: now, commits: 0 };
      if (++second.commits !== BUSY_COMMITS_A_SECOND) return;
      running ??= start();
      clearTimeout(idle);
      idle = setTimeout(() => void stop(), IDLE_MILLISECONDS);
    },
    stop,
  };
}
