import { startTestServer } from './server';

// For test runners that cannot load the server themselves. It lives as long as its parent.
const server = await startTestServer();
process.send(server.url);
process.once('disconnect', () => server.stop().finally(() => process.exit()));
