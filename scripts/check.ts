import { expoEnv, MOBILE, runNode, toolPath } from './lib/tools';

async function formatAndTypes() {
  await runNode([toolPath('prettier'), '--check', '--cache', '.']);
  for (const project of ['.', MOBILE, `${MOBILE}/worker`])
    await runNode([toolPath('typescript', 'tsc'), '--noEmit', '-p', project]);
}

/** Formatting, lint, types, and the two phone bundles, which catch imports that only the web accepts. */
export default async function check(): Promise<void> {
  await Promise.all([formatAndTypes(), runNode([toolPath('eslint'), '--max-warnings', '0', '.'])]);
  const options = '-p ios -p android --no-bytecode --no-minify --output-dir .expo/phones'.split(' ');
  await runNode([toolPath('expo'), 'export', ...options], { cwd: MOBILE, env: expoEnv });
}
