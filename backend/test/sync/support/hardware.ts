const MB = 1024 * 1024;

/** What survives a restart. Its key-value part has the limits of AsyncStorage on Android. */
export class Disk {
  keys = new Map();
  files = new Map();
  /** While true, every write fails. */
  full = false;
  #bytes = 0;

  #needRoom() {
    if (this.full) throw new Error('database or disk is full');
  }

  #sizeOf = (key) => (this.keys.has(key) ? Buffer.byteLength(key + this.keys.get(key)) : 0);

  storage = {
    getAllKeys: () => [...this.keys.keys()],
    multiGet: (keys) =>
      keys.map((key) => {
        if (this.#sizeOf(key) > 2 * MB) throw new Error('Row too big to fit into CursorWindow');
        return [key, this.keys.get(key) ?? null];
      }),
    multiSet: (pairs) => {
      this.#needRoom();
      const growth = pairs.reduce((sum, [key, value]) => sum + Buffer.byteLength(key + value) - this.#sizeOf(key), 0);
      if (this.#bytes + growth > 6 * MB) throw new Error('database or disk is full');
      this.#bytes += growth;
      for (const [key, value] of pairs) this.keys.set(key, value);
    },
    multiRemove: (keys) => {
      for (const key of keys) {
        this.#bytes -= this.#sizeOf(key);
        this.keys.delete(key);
      }
    },
  };

  /** A file's address is its bytes in base64, which is also what a picker gives in these tests. */
  fileSystem = {
    write: (path, content) => {
      this.#needRoom();
      this.files.set(path, content);
    },
    keep: (path, uri) => this.fileSystem.write(path, Buffer.from(uri, 'base64')),
    readText: (path) => this.files.get(path),
    uri: (path) => this.files.get(path) && Buffer.from(this.files.get(path)).toString('base64'),
    list: (folder) => this.under(folder).filter((path) => !path.includes('/', folder.length + 1)),
    remove: (path) => void this.files.delete(path),
    removeFolder: (folder) => this.under(folder).forEach((path) => this.files.delete(path)),
  };

  under = (folder) => [...this.files.keys()].filter((path) => path.startsWith(`${folder}/`));

  /** Everything stored, as text. */
  text = () => [...this.keys.values(), ...this.files.values()].join('\n');
}

/** Timers run only in `next`. `errorMs` is how wrong the time of day is. */
export class TestClock {
  elapsed = 0;
  errorMs = 0;
  timers = new Set();

  now = () => Date.now() + this.elapsed + this.errorMs;

  after = (ms, then) => {
    const timer = { at: this.elapsed + ms, then };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  };

  /** Runs the earliest timer that is due by `until`. Returns whether there was one. */
  next(until = Infinity) {
    const [timer] = [...this.timers].sort((a, b) => a.at - b.at);
    if (!timer || timer.at > until) return false;
    this.timers.delete(timer);
    this.elapsed = Math.max(this.elapsed, timer.at);
    timer.then();
    return true;
  }
}
