import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { LiveEvent } from '@guestbook/domain/live';
import { createLocalBus, type Bus } from '../core/bus';

const CHANNEL = 'guestbook_live';
const RETRY_MILLISECONDS = 1000;
/** Well inside NOTIFY's 8,000 bytes. */
const EVENTS_A_NOTICE = 25;

/** Stands for any events that were lost: every listener checks its access again and catches up. */
const CATCH_UP: LiveEvent = { topic: 'access' };

/** Delivers events in this process at once, and to the others by LISTEN and NOTIFY. */
export async function openPostgresBus(connectionString: string, onError: (error: Error) => void): Promise<Bus> {
  const local = createLocalBus();
  const self = randomUUID();
  const unsent: LiveEvent[] = [];
  let client: pg.Client | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let sending = false;
  let closed = false;

  async function send() {
    if (sending) return;
    sending = true;
    while (client && unsent.length > 0) {
      const notice = JSON.stringify({ from: self, events: unsent.splice(0, EVENTS_A_NOTICE) });
      await client.query('select pg_notify($1, $2)', [CHANNEL, notice]).catch(onError);
    }
    sending = false;
  }

  function publish(event: LiveEvent) {
    local.publish(event);
    if (!client) return;
    unsent.push(event);
    void send();
  }

  function reconnectSoon() {
    client = undefined;
    if (closed) return;
    retry = setTimeout(() => connect().then(() => publish(CATCH_UP), reconnectSoon), RETRY_MILLISECONDS);
  }

  async function connect() {
    const next = new pg.Client({
      connectionString,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
      connectionTimeoutMillis: 10_000,
    });
    next.on('error', onError);
    next.on('notification', ({ payload = '' }) => {
      const { from, events } = JSON.parse(payload) as { from: string; events: LiveEvent[] };
      if (from !== self) events.forEach(local.publish);
    });
    await next.connect();
    await next.query(`listen ${CHANNEL}`);
    if (closed) return next.end();
    next.once('end', reconnectSoon);
    client = next;
  }

  await connect();
  return {
    publish,
    subscribe: local.subscribe,
    async close() {
      closed = true;
      clearTimeout(retry);
      await Promise.all([client?.end(), local.close()]);
    },
  };
}
