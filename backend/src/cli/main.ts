import { fileURLToPath } from 'node:url';
import { readSettings } from '../core/settings';
import { startServer } from './server';

const server = await startServer(readSettings(process.env), {
  webDir: fileURLToPath(new URL('web', import.meta.url)),
});
console.log(`Guestbook is running at ${server.env.publicUrl}`);
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
