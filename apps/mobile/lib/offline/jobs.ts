import { ApiError } from '@/lib/api/errors';
import type { Device } from './ports';

const FIRST_REST_MS = 1000;
const LONGEST_REST_MS = 60_000;
const LONGEST_HOLD_SECONDS = 3600;

/** How long to rest after the nth failure in a row. `spread` (0 to 1) keeps phones from all returning at once. */
const restAfter = (failures: number, spread: number) =>
  Math.min(FIRST_REST_MS * 2 ** (failures - 1), LONGEST_REST_MS) * (0.5 + spread / 2);

interface Task {
  /** It only reads the device, so it need not wait for other tabs. */
  shared?: boolean;
  /** Runs once the lock is held, before the first step. */
  begin?(): Promise<void>;
  /** Does the next piece of work, and resolves to false when there was none. */
  step(): Promise<boolean>;
}

interface Job {
  task: Task;
  failures: number;
  running?: Promise<void>;
  /** It was asked for, or woken, after its last step began. */
  asked?: boolean;
  woken?: boolean;
  rest?: { cancel(): void; since: number; holdMs: number };
}

/** Runs named jobs, each one step at a time and in one tab at a time. A job that fails rests, and never gives up. */
export function createJobs({ clock, exclusive }: Pick<Device, 'clock' | 'exclusive'>, onRest?: () => void) {
  const jobs = new Map<string, Job>();
  let stopped = false;

  async function drain(job: Job) {
    await job.task.begin?.();
    for (let more = true; more && !stopped; job.failures = 0) {
      job.asked = job.woken = false;
      more = await job.task.step();
    }
  }

  function rest(name: string, job: Job, error: unknown) {
    const seconds = (error instanceof ApiError && error.retryAfterSeconds) || 0;
    const holdMs = Math.min(seconds, LONGEST_HOLD_SECONDS) * 1000;
    // A request that was hanging when the network came back says nothing about the new network.
    const ms = Math.max(holdMs, job.woken ? 0 : restAfter(++job.failures, Math.random()));
    job.rest = { since: clock.now(), holdMs, cancel: clock.after(ms, () => start(name, job)) };
    onRest?.();
  }

  function start(name: string, job: Job) {
    job.rest?.cancel();
    job.rest = undefined;
    if (stopped) return;
    job.running = (job.task.shared ? drain(job) : exclusive(name, () => drain(job))).then(
      () => (job.asked ? start(name, job) : void jobs.delete(name)),
      (error: unknown) => {
        job.running = undefined;
        if (!stopped) rest(name, job, error);
      },
    );
  }

  return {
    /** Starts a job, unless it is running or resting: then it finds the new work by itself. */
    run(name: string, task: Task): void {
      const known = jobs.get(name);
      if (known) return void (known.asked = true);
      if (stopped) return;
      const job = { task, failures: 0 };
      jobs.set(name, job);
      start(name, job);
    },

    /**
     * Ends every rest but those that the server asked for; a `tap` on a retry button ends those too.
     * An `answer` to some call may be a running job's own failure, so it leaves running jobs alone.
     */
    wake(cause: 'device' | 'answer' | 'tap' = 'device'): void {
      for (const [name, job] of jobs) {
        job.woken ||= cause !== 'answer';
        if (job.rest && (cause === 'tap' || Math.abs(clock.now() - job.rest.since) >= job.rest.holdMs))
          start(name, job);
      }
    },

    resting: () => [...jobs.values()].some((job) => job.rest),

    /** Resolves when every job, or the one named, has ended or is resting. */
    async idle(only?: string): Promise<void> {
      const running = () => [...jobs].flatMap(([name, job]) => ((only ?? name) === name && job.running) || []);
      while (!stopped && running().length > 0) await Promise.all(running());
    },

    stop(): void {
      stopped = true;
      for (const job of jobs.values()) job.rest?.cancel();
    },
  };
}

export type Jobs = ReturnType<typeof createJobs>;
