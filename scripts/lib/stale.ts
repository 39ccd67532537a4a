import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const NOT_SOURCE = new Set(['node_modules', 'test', 'dist', '.expo', 'expo-env.d.ts']);

export function filesUnder(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .filter((name) => !NOT_SOURCE.has(name) && !name.endsWith('.tsbuildinfo'))
    .flatMap((name) => filesUnder(join(path, name)));
}

/** Runs `build` unless its last finished run saw the same inputs. */
export async function whenStale(name: string, inputs: string[], build: () => Promise<void>): Promise<void> {
  const digest = createHash('sha256');
  for (const file of inputs.flatMap(filesUnder)) digest.update(file).update(readFileSync(file));
  const wanted = digest.digest('hex');
  const stamp = join('dist', `.${name}-inputs`);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;
  mkdirSync('dist', { recursive: true });
  rmSync(stamp, { force: true });
  await build();
  writeFileSync(stamp, wanted);
}
