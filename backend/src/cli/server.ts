import type { AddressInfo } from 'node:net';
import { createApp } from '../api/app';
import { publicOrigin, type Settings } from '../core/settings';
import { startChores } from '../services/chores';
import type { Env } from '../services/context';
import { closeEnv, openEnv, type EnvOptions } from './environment';

export interface RunningServer {
  env: Env;
  port: number;
  /** Lets requests in flight finish, for a few seconds at most. */
  stop(): Promise<void>;
}

const GRACE_MILLISECONDS = 5000;

export async function startServer(
  settings: Settings,
  options: EnvOptions & { webDir?: string } = {},
): Promise<RunningServer> {
  const env = await openEnv(settings, options);
  const app = await createApp(env, options.webDir);
  // The command prints the address itself, in words.
  env.log.level = 'silent';
  await app.listen({ host: settings.HOST, port: settings.PORT }).catch(async (error: unknown) => {
    await closeEnv(env);
    throw error;
  });
  env.log.level = settings.LOG_LEVEL;
  const { port } = app.server.address() as AddressInfo;
  env.publicUrl = publicOrigin(settings, port);
  const stopChores = startChores(env);

  async function stop() {
    const idle = setInterval(() => app.server.closeIdleConnections(), 50);
    const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MILLISECONDS);
    await Promise.all([app.close(), stopChores()]);
    [idle, deadline].forEach(clearTimeout);
    await closeEnv(env);
  }
  return { env, port, stop };
}
