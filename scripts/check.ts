import { expoEnv, MOBILE, runNode, toolPath } from './lib/tools';

/** Formatting, lint, types, and the two phone bundles, which catch imports that only the web accepts. */
export default async function check(): Promise<void> {
  await runNode([toolPath('prettier'), '--check', '--cache', '.']);
  await runNode([toolPath('eslint'), '--max-warnings', '0', '.']);
  for (const project of ['.', MOBILE, `${MOBILE}/worker`])
    await runNode([toolPath('typescript', 'tsc'), '--noEmit', '-p', project]);
  await runNode(
    [
      toolPath('expo'),
      'export',
      '-p',
      'ios',
      '-p',
      'android',
      '--no-bytecode',
      '--no-minify',
      '--output-dir',
      '.expo/phones',
    ],
    {
      cwd: MOBILE,
      env: expoEnv,
    },
  );
}
