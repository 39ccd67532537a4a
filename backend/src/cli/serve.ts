import { readSettings } from '../core/settings';
import { startServer, type RunningServer } from './server';

export interface ServeOptions {
  lan?: boolean;
  webDir: string;
}

export function keepServing(server: RunningServer, ...notes: string[]): void {
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
  console.log([...notes, `Guestbook is running at ${server.env.publicUrl}`].join('\n'));
}

export async function serve({ lan, webDir }: ServeOptions): Promise<void> {
  keepServing(await startServer(readSettings(process.env, { lan }), { webDir }));
}
