import { readdirSync } from 'node:fs';
import build from './build';
import { runNode } from './lib/tools';

/** Runs every drill in load/drills/, or those named: `npm run drill -- kills`. `--short` is the form that CI runs. */
export default async function drill(args: string[]): Promise<void> {
  await build();
  const named = args.filter((arg) => arg !== '--short').map((name) => `${name}.ts`);
  const files = named.length > 0 ? named : readdirSync('load/drills').filter((file) => file.endsWith('.ts'));
  for (const file of files) await runNode(['--import', 'tsx', `load/drills/${file}`, ...args]);
}
