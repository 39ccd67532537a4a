import type { Env } from './context';
import { keepHouse } from './housekeeping';
import { removeDiscardedFiles } from './media/removal';
import { mailUnread } from './notifications/mail';

/** Work that the server does by itself. Several processes may run one at the same time, so each claims what it takes. */
interface Chore {
  everySeconds: number;
  run(env: Env): Promise<void>;
}

const chores = {
  discardedFiles: { everySeconds: 60, run: (env) => removeDiscardedFiles(env) },
  housekeeping: { everySeconds: 600, run: keepHouse },
  unreadMail: { everySeconds: 15, run: mailUnread },
} satisfies Record<string, Chore>;

/** Runs each chore soon after start and then on its interval. Returns the way to stop them. */
export function startChores(env: Env): () => Promise<void> {
  const running = new Map<string, Promise<void>>();
  const timers = Object.entries(chores).flatMap(([name, chore]: [string, Chore]) => {
    const run = () => {
      if (running.has(name)) return;
      const work = chore.run(env).catch((error: unknown) => env.log.error({ err: error, chore: name }, 'chore failed'));
      running.set(
        name,
        work.finally(() => running.delete(name)),
      );
    };
    return [setTimeout(run, 5000), setInterval(run, chore.everySeconds * 1000)];
  });
  return async () => {
    timers.forEach(clearTimeout);
    await Promise.all(running.values());
  };
}
