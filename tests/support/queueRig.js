// A phone for the queue's unit tests: the real queue and its real storage code, over a disk
// and a network whose every step the test decides. tests/flows runs it against Supabase.
import { setImmediate } from 'node:timers/promises';
import { createStore } from 'zustand/vanilla';
import { isSaved } from '../../src/domain/favorites/favorites.js';
import { createFavoriteDisk } from '../../src/state/favorites/favoriteDisk.js';
import { NO_FAVORITES, openFavoriteQueue } from '../../src/state/favorites/favoriteQueue.js';
import { anItem } from './items.js';

/** Moves Jest's fake clock on, and lets every promise that can go on do so. */
export function pass(ms = 0) {
  jest.advanceTimersByTime(ms);
  return setImmediate();
}

export class QueueRig {
  online = true;
  slowDisk = false;
  unavailable = new Set();
  /** Requests that are out, oldest first. */
  requests = [];
  /** Every batch that ever left the phone. */
  writes = [];
  diskSteps = [];
  dropped = [];
  files = {};
  accounts = {};
  versions = {};
  /** Requests that the phone has stopped waiting for. They can still reach the server. */
  abandoned = [];

  serverOf = (member = this.member) => (this.accounts[member] ??= new Set());
  storedQueue = (member = this.member) => Object.keys(this.files[`${member}/queue`] ?? {});
  heart = (id) => isSaved(this.store.getState(), id);

  #folder(name) {
    const values = (this.files[name] ??= {});
    const write = async (changes) => {
      if (this.slowDisk) await new Promise((resolve) => this.diskSteps.push(resolve));
      for (const [key, value] of Object.entries(changes)) {
        if (value === undefined) delete values[key];
        else values[key] = value;
      }
    };
    return {
      write,
      cache: write,
      read: async (key) => values[key],
      readAll: async () => JSON.parse(JSON.stringify(values)),
      folder: (child) => this.#folder(`${name}/${child}`),
    };
  }

  #request(work) {
    if (!this.online) return Promise.reject({ kind: 'offline' });
    return new Promise((resolve, reject) => {
      let result;
      const end = () => this.requests.splice(this.requests.indexOf(request), 1);
      const request = {
        arrive: () => (result ??= work()),
        answer() {
          end();
          resolve(request.arrive());
          return pass();
        },
        fail: (kind = 'offline') => {
          this.abandoned.push(...end());
          reject({ kind });
          return pass();
        },
      };
      this.requests.push(request);
    });
  }

  #apply(member, changes, version) {
    const latest = this.versions[member] ?? 0;
    if (version !== latest) return { applied: false, version: latest };
    this.versions[member] = latest + 1;
    const saved = this.serverOf(member);
    for (const change of changes) {
      if (!change.saved) saved.delete(change.id);
      else if (!this.unavailable.has(change.id)) saved.add(change.id);
    }
    const refused = changes.filter((change) => change.saved && !saved.has(change.id));
    return { applied: true, version: latest + 1, dropped: refused.map(({ id }) => id) };
  }

  async #open(member) {
    this.member = member;
    this.queue = await openFavoriteQueue({
      store: this.store,
      disk: createFavoriteDisk({
        queueFolder: this.#folder(`${member}/queue`),
        cacheFolder: this.#folder(`${member}/cache`),
      }),
      server: {
        isReachable: () => this.online,
        loadAll: () => this.#request(() => [...this.serverOf(member)].map((id) => anItem({ id }))),
        send: (changes, version) => {
          if (this.online) this.writes.push({ member, changes });
          return this.#request(() => this.#apply(member, changes, version));
        },
      },
      onDropped: (items) => this.dropped.push(...items),
    });
  }

  /** Kills the app, with whatever it had under way, and starts it. */
  start(member = this.member ?? 'first') {
    jest.clearAllTimers();
    this.abandoned.push(...this.requests.splice(0));
    this.diskSteps = [];
    this.store = createStore(() => NO_FAVORITES);
    return this.#open(member).then(() => this.wake());
  }

  async switchTo(member) {
    await Promise.all([this.queue.close(), this.finishDisk()]);
    await this.#open(member);
    await this.wake();
  }

  wake() {
    this.queue.send();
    return pass();
  }

  refresh() {
    this.queue.refresh();
    return this.requests.at(-1);
  }

  tap(id, options) {
    this.queue.set(anItem({ id }), !this.heart(id), options);
    return pass();
  }

  async finishDisk() {
    while (this.diskSteps.length) {
      this.diskSteps.shift()();
      await pass();
    }
  }

  async answerAll() {
    while (this.requests.length) await this.requests[0].answer();
  }
}
