import { spawn } from 'node:child_process';
import { publicOrigin, readSettings } from '../backend/src/core/settings';
import build from './build';
import { expoEnv, MOBILE, runNode, toolPath } from './lib/tools';

/** The server on the local network, and Expo's dev server pointed at it. `npm run phone -- demo` uses the stand-in. */
export default async function phone([command = 'serve']: string[]): Promise<void> {
  await build();
  const settings = readSettings(process.env, { lan: true });
  const server = spawn(process.execPath, ['dist/guestbook.js', command, '--lan'], {
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const stop = new AbortController();
  server.once('exit', (status) => process.exit(status ?? 1));
  process.once('SIGTERM', () => process.exit());
  process.once('exit', () => {
    server.kill();
    stop.abort();
  });

  await runNode([toolPath('expo'), 'start', '--go'], {
    cwd: MOBILE,
    env: { ...expoEnv, EXPO_PUBLIC_API_URL: publicOrigin(settings, settings.PORT) },
    signal: stop.signal,
  });
  process.exit();
}
