import type { LiveEvent } from '@guestbook/domain/live';
import {
  BEAT_MS,
  catchUp,
  closeCodes,
  LIVE_PATH,
  type LiveHello,
  type LiveMessage,
} from '@guestbook/domain/liveSocket';
import { serverUrl } from '@/lib/device/serverUrl';
import { TIMEOUT_MS } from './client';
import { onWake, useConnection } from './connection';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 30_000;
const POLL_AFTER_FAILURES = 4;

const listeners = new Set<(event: LiveEvent) => void>();

/** Hears the events of every open socket. `access` means that anything may have changed. Returns the way to stop. */
export function onLive(listener: (event: LiveEvent) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Keeps a socket open for this token until the returned function is called. */
export function openLive(token: string, onEvent: (event: LiveEvent) => void): () => void {
  let loadedAt: number | undefined = Date.now();
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let heardAt = 0;
  let failures = 0;

  const tell = (event: LiveEvent) => [onEvent, ...listeners].forEach((listener) => listener(event));

  function after(ms: number, then: () => void) {
    clearTimeout(timer);
    timer = setTimeout(then, ms);
  }

  function hangUp() {
    clearTimeout(timer);
    if (socket) Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close();
    socket = undefined;
  }

  function retry() {
    hangUp();
    loadedAt = undefined;
    // Where requests get through but sockets do not, as behind some proxies, the retries serve as polling.
    if (failures >= POLL_AFTER_FAILURES && useConnection.getState().online) tell(catchUp);
    // The spread keeps every phone from returning at once after a restart.
    after(Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS) * (0.5 + Math.random() / 2), connect);
  }

  function receive(message: LiveMessage) {
    heardAt = Date.now();
    after(2 * BEAT_MS + TIMEOUT_MS, retry);
    if ('topic' in message) return tell(message);
    if (message.signal !== 'ready') return;
    failures = 0;
    if (loadedAt === undefined) tell(catchUp);
    loadedAt = undefined;
  }

  function connect() {
    hangUp();
    const line = (socket = new WebSocket(serverUrl().replace(/^http/, 'ws') + LIVE_PATH));
    after(TIMEOUT_MS, retry);
    line.onopen = () => {
      const hello: LiveHello = { token, loadedMsAgo: loadedAt && Math.max(0, Date.now() - loadedAt) };
      line.send(JSON.stringify(hello));
    };
    line.onmessage = ({ data }) => receive(JSON.parse(data) as LiveMessage);
    line.onclose = ({ code }) => {
      if (code !== closeCodes.accessEnded) return retry();
      hangUp();
      // The reload that follows gets the server's own refusal, and acts on it.
      tell(catchUp);
    };
  }

  connect();
  const stopWaking = onWake(() => {
    const healthy = socket && useConnection.getState().online && Date.now() - heardAt < BEAT_MS;
    if (!healthy) connect();
  });
  const stopWatching = useConnection.subscribe(({ online }) => {
    if (online && !socket && failures > 0) connect();
  });
  return () => {
    stopWaking();
    stopWatching();
    hangUp();
  };
}
