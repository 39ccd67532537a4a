import { once } from 'node:events';
import WebSocket from 'ws';
import { LIVE_PATH } from '@guestbook/domain/liveSocket';

/** An open socket that has said nothing yet. `events` fills as they arrive; `closed` resolves to the close code. */
export async function dial(url) {
  const socket = new WebSocket(url.replace('http', 'ws') + LIVE_PATH);
  const events = [];
  socket.on('message', (data) => {
    const message = JSON.parse(String(data));
    if (message.topic) events.push(message);
    else socket.emit(message.signal);
  });
  const closed = new Promise((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  return { socket, events, closed };
}

/** The same, signed in as `client` and ready. */
export async function listen(client, hello) {
  const line = await dial(client.url);
  line.socket.send(JSON.stringify({ token: client.token, ...hello }));
  await Promise.race([once(line.socket, 'ready'), line.closed]);
  return line;
}

/** Resolves once everything that the server has already sent on these lines has arrived. */
export const drained = (...lines) =>
  Promise.all(
    lines.map(({ socket }) => {
      socket.ping();
      return once(socket, 'pong');
    }),
  );
