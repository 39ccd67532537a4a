import build from './build';
import drill from './drill';
import { systemChromium } from './lib/browser';
import { postgresPrograms, startCluster } from './lib/postgres';
import { MOBILE, runNode, toolPath } from './lib/tools';

const playwright = toolPath('@playwright/test', 'playwright');

const suites: Record<string, (args: string[]) => Promise<void>> = {
  server: (args) => runNode([toolPath('vitest'), 'run', ...args]),
  async postgres(args) {
    const programs = postgresPrograms();
    if (!programs && process.env.CI) throw new Error('CI must have PostgreSQL installed');
    if (!programs) return console.log('PostgreSQL is not installed, so the server tests ran on SQLite only.');
    const cluster = await startCluster(programs);
    await runNode([toolPath('vitest'), 'run', ...(args.length > 0 ? args : ['backend/test'])], {
      env: { SYNC_RUNS: '20', ...process.env, TEST_DATABASE_URL: cluster.url },
    });
    cluster.remove();
  },
  phone: (args) => runNode([toolPath('jest'), ...args], { cwd: MOBILE }),
  drills: (args) => drill(['--short', ...args]),
  async browser(args) {
    await build();
    if (!systemChromium()) await runNode([playwright, 'install', '--only-shell', 'chromium']);
    await runNode([playwright, 'test', ...args]);
  },
};

/** `npm test` runs every suite; `npm test -- browser guest` passes the rest of the line to one. */
export default async function test([name, ...args]: string[]): Promise<void> {
  const chosen = name ? [suites[name]] : Object.values(suites);
  for (const suite of chosen) {
    if (!suite) throw new Error(`The suites are: ${Object.keys(suites).join(', ')}`);
    await suite(args);
  }
}
