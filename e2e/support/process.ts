import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** The built `guestbook` command as its own process on loopback. It can be stopped and started again on the same port and data. */
export async function launchServer(settings = {}, args = ['serve']) {
  const scratch = mkdtempSync(join(tmpdir(), 'guestbook-'));
  const env = {
    ...process.env,
    PORT: '0',
    DATA_DIR: scratch,
    LOG_LEVEL: 'error',
    RATE_LIMIT_PER_MINUTE: '1000000000',
    ...settings,
  };
  let child;

  const server = {
    url: '',
    /** What it has printed. */
    output: '',
    dataDir: env.DATA_DIR,
    pid: () => child.pid,
    async start() {
      server.output = '';
      child = spawn(process.execPath, ['dist/guestbook.js', ...args], { env, stdio: ['ignore', 'pipe', 'inherit'] });
      server.url = await new Promise((resolve, reject) => {
        child.once('exit', () => reject(new Error(`The server did not start: ${server.output}`)));
        child.stdout.on('data', (text) => {
          server.output += text;
          const url = /running at (\S+)/.exec(server.output)?.[1];
          if (url) resolve(url);
        });
      });
      if (env.PORT === '0') env.PORT = new URL(server.url).port;
    },
    async stop(signal = 'SIGKILL') {
      if (child.exitCode !== null || child.signalCode !== null) return;
      child.kill(signal);
      await once(child, 'exit');
    },
    async remove() {
      await server.stop();
      rmSync(scratch, { recursive: true, force: true });
    },
  };
  await server.start();
  return server;
}
