import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';

export const MOBILE = 'apps/mobile';

/** Expo's commands call no other host. */
export const expoEnv = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** A package's command as a script for Node, which needs no shell on any system. */
export function toolPath(packageName: string, command = packageName): string {
  const manifest = resolve('node_modules', packageName, 'package.json');
  const { bin } = JSON.parse(readFileSync(manifest, 'utf8')) as { bin: string | Record<string, string> };
  return join(dirname(manifest), typeof bin === 'string' ? bin : (bin[command] ?? ''));
}

/** Runs a script with Node, and ends this process if it fails. */
export async function runNode(args: string[], options: SpawnOptions = {}): Promise<void> {
  const [status] = (await once(spawn(process.execPath, args, { stdio: 'inherit', ...options }), 'exit')) as [
    number | null,
  ];
  if (status !== 0) process.exit(status ?? 1);
}
