import build from './build';
import { systemChromium } from './lib/browser';
import { MOBILE, runNode, toolPath } from './lib/tools';

const playwright = toolPath('@playwright/test', 'playwright');

const suites: Record<string, (args: string[]) => Promise<void>> = {
  server: (args) => runNode([toolPath('vitest'), 'run', ...args]),
  phone: (args) => runNode([toolPath('jest'), ...args], { cwd: MOBILE }),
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
