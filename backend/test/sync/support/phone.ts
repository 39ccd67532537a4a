import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { faults, openLine } from './network';
import { inTurn } from '@/lib/offline/inTurn';
import { createWorkspace } from '@/lib/offline/workspace/workspace';
import { Disk, TestClock } from './hardware';

const forever = new Promise(() => undefined);

/** The app's real sync code on a made-up device, talking to a real server as `client`. */
export class Phone {
  clock = new TestClock();
  offline = false;
  /** Names of faults, one for each of the next requests. */
  upcoming = [];
  /** `intercept(request, pass)` answers every request. */
  intercept = undefined;
  requests = [];
  accessLost = [];
  /** The app dies at this many more reads, writes or requests. */
  diesIn = Infinity;
  onChange = undefined;

  /** Two with one `disk` and `locks` are two tabs. */
  constructor(client, { disk = new Disk(), locks = new Map() } = {}) {
    Object.assign(this, { client, disk, locks, token: client.token });
  }

  /** Starts the app afresh, as after a crash: only the disk is left of the run before. */
  open() {
    this.kill();
    const run = (this.run = { alive: true });
    run.death = new Promise((resolve) => (run.die = resolve));
    const step = () => {
      if (run.alive && --this.diesIn <= 0) this.kill();
      return run.alive;
    };
    const mortal =
      (act) =>
      async (...args) => {
        if (!step()) return forever;
        const result = await act(...args);
        return step() ? result : forever;
      };
    const allMortal = (methods) =>
      Object.fromEntries(Object.entries(methods).map(([name, act]) => [name, mortal(act)]));

    run.line = openLine(this.client.url, mortal(this.#carry.bind(this)));
    this.app = createWorkspace({
      author: this.client.user,
      token: () => run.line.tokenFor(this.token),
      onAccessLost: (id) => this.accessLost.push(id),
      device: {
        storage: allMortal(this.disk.storage),
        files: allMortal(this.disk.fileSystem),
        clock: this.clock,
        newId: randomUUID,
        exclusive: (name, work) => {
          if (!this.locks.has(name)) this.locks.set(name, inTurn());
          return this.locks.get(name)(() => Promise.race([work(), run.death]));
        },
      },
    });
    this.app.subscribe(() => run.alive && this.onChange?.());
    this.app.queue.start();
    this.app.refreshAll();
    return this.idle();
  }

  #carry(request, pass) {
    this.requests.push(request);
    if (this.offline) return faults.dropped();
    const carry = () => (this.upcoming.length > 0 ? (faults[this.upcoming.shift()]?.(pass) ?? pass()) : pass());
    return this.intercept ? this.intercept(request, carry) : carry();
  }

  kill() {
    if (!this.run?.alive) return;
    this.run.alive = false;
    this.diesIn = Infinity;
    this.app.stop();
    this.run.line.close();
    this.run.die();
  }

  /** Resolves when `work` does, or when the app dies. */
  unlessKilled = (work) => Promise.race([work, this.run.death]);

  /** Waits until the app has done all that it can without time passing. */
  async idle() {
    await this.unlessKilled(this.app.queue.idle().then(() => this.app.pictures.idle()));
    await nextTurn();
    return this;
  }

  /** Lets this much time pass, with nobody touching the phone. */
  async wait(ms) {
    const until = this.clock.elapsed + ms;
    await this.idle();
    while (this.clock.next(until)) await this.idle();
    this.clock.elapsed = until;
  }

  /** What the app does when the system says that the network is back. */
  reconnect() {
    this.offline = false;
    this.app.queue.wake();
    this.app.refreshAll();
    return this.idle();
  }

  at = ({ id }) => this.app.actionsFor(id);
  sees = ({ id }) => this.app.views.property(id);
  entries = () => this.app.queue.entries();
  sent = (path) => this.requests.filter((request) => request.path === path);
}
