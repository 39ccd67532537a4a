import websocket, { type WebSocket } from '@fastify/websocket';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { BEAT_MS, closeCodes, LIVE_PATH, type LiveHello, type LiveMessage } from '@guestbook/domain/liveSocket';
import type { Env } from '../services/context';
import { createHub, type Line } from '../services/live/hub';
import { addressOf, createThrottle } from './throttle';

const HELLO_MS = 10_000;
const HELLO_BYTES = 1024;
/** A reader this far behind is dropped; it catches up when it reconnects. */
const BACKLOG_BYTES = 256 * 1024;
const GOODBYE_MS = 1000;

const hello: z.ZodType<LiveHello> = z.object({ token: z.string().min(1), loadedMsAgo: z.number().min(0).optional() });

function readHello(text: string): LiveHello | undefined {
  try {
    return hello.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

function send(socket: WebSocket, message: LiveMessage) {
  if (socket.bufferedAmount > BACKLOG_BYTES) socket.terminate();
  else socket.send(JSON.stringify(message));
}

/** Says why, and does not wait long for a peer that has gone. */
function close(socket: WebSocket, code: number) {
  socket.close(code);
  const deadline = setTimeout(() => socket.terminate(), GOODBYE_MS);
  socket.once('close', () => clearTimeout(deadline));
}

/** The WebSocket that tells open screens what changed. Call it before any route is added. */
export async function serveLive(app: FastifyInstance, env: Env): Promise<void> {
  const hub = createHub(env);
  const unanswered = new WeakSet<WebSocket>();
  let heartbeat: ReturnType<typeof setInterval> | undefined;

  await app.register(websocket, {
    options: { maxPayload: HELLO_BYTES },
    errorHandler: (_error, socket) => socket.terminate(),
    preClose(done) {
      clearInterval(heartbeat);
      hub.stop();
      for (const socket of app.websocketServer.clients) close(socket, closeCodes.goingAway);
      app.websocketServer.close(() => done());
    },
  });

  function beat() {
    for (const socket of app.websocketServer.clients) {
      if (unanswered.has(socket)) socket.terminate();
      unanswered.add(socket);
      socket.ping();
      send(socket, { signal: 'beat' });
    }
  }
  app.server.once('listening', () => (heartbeat = setInterval(beat, BEAT_MS)));

  const throttle = createThrottle(env.settings.RATE_LIMIT_PER_MINUTE, 'Too many connections. Wait a moment.');
  const onRequest = async (request: FastifyRequest) => throttle(addressOf(request));
  app.get(LIVE_PATH, { websocket: true, onRequest }, (socket) => {
    const opened = performance.now();
    const refuse = () => close(socket, closeCodes.badHello);
    const deadline = setTimeout(refuse, HELLO_MS);
    socket.on('close', () => clearTimeout(deadline));
    socket.on('pong', () => unanswered.delete(socket));
    socket.once('message', (data) => {
      clearTimeout(deadline);
      socket.once('message', refuse);
      const said = readHello(String(data));
      if (!said) return refuse();
      const line: Line = {
        token: said.token,
        send: (message) => send(socket, message),
        close: (code) => close(socket, code),
      };
      socket.on('close', () => hub.leave(line));
      hub.join(line, opened - (said.loadedMsAgo ?? 0));
    });
  });
}
