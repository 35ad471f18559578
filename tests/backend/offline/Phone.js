// The app's real outbox, replica and storage code against the local Supabase, over a disk and a
// network whose every step the test can decide. Needs Jest's fake timers.
import { setImmediate } from 'node:timers/promises';
import { MemoryStorage } from '../../../scripts/lib/memoryStorage.js';
import { createDisk } from '../../../src/services/device/disk/createDisk.js';
import { dataApiError } from '../../../src/services/supabase/connection/failedReplies.js';
import { createAccountDataService } from '../../../src/services/supabase/AccountDataService.js';
import { openAccountData } from '../../../src/state/sync/openAccountData.js';
import { today } from '../helpers.js';

const never = () => new Promise(() => {});

/** Moves the fake clock on, and lets every promise that can go on do so. */
export function pass(ms = 0) {
  jest.advanceTimersByTime(ms);
  return setImmediate();
}

export class Phone {
  online = true;
  storage = new MemoryStorage();
  isBrowser = false;
  /** On a slow disk, each write waits in `diskSteps` until the test lets it happen. */
  slowDisk = false;
  brokenDisk = false;
  diskSteps = [];
  diskReads = 0;
  /** Requests that are out, oldest first. */
  requests = [];
  /** Requests that the phone has stopped waiting for. They can still reach the server. */
  abandoned = [];
  /** Every request that ever left the phone. */
  log = [];
  refusals = [];
  editedItems = [];
  diskWarnings = 0;
  listChanges = 0;

  static async of(member, settings) {
    const phone = Object.assign(new Phone(), settings);
    await phone.start(member);
    await phone.sync();
    phone.log = [];
    return phone;
  }

  /** Starts the app again over the same storage, as a browser does. No event tells it of our writes. */
  async openTab() {
    const { storage, online } = this;
    const tab = Object.assign(new this.constructor(), { storage, online, isBrowser: true });
    await tab.start(this.member);
    return tab;
  }

  calls = (name) => this.log.filter((request) => request.name === name).map(({ args }) => args);
  batches = () => this.calls('apply_changes').map((args) => args.p_changes);
  fetchedIds = () => this.calls('get_favorites').flatMap((args) => args.p_ids);

  storedKeys = (path, { id } = this.member) =>
    [...this.storage.values.keys()].filter((key) => key.startsWith(`account/${id}/${path}`));

  #storageFor(run) {
    const read = (name) => (keys) => {
      this.diskReads += 1;
      return this.storage[name](keys);
    };
    const write = (name) => async (values) => {
      if (this.slowDisk && run === this.run) await new Promise((go) => this.diskSteps.push(go));
      if (run !== this.run) await never();
      if (this.brokenDisk) throw new Error('The disk failed.');
      await this.storage[name](values);
    };
    return Object.fromEntries([
      ...['getAllKeys', 'getItem', 'multiGet'].map((name) => [name, read(name)]),
      ...['multiSet', 'multiRemove'].map((name) => [name, write(name)]),
    ]);
  }

  #request({ client }, { name, args }, isExpected) {
    if (!this.online) return Promise.reject({ kind: 'offline' });
    return new Promise((resolve, reject) => {
      let arrival;
      const end = () => this.requests.splice(this.requests.indexOf(request), 1);
      const request = {
        name,
        args,
        arrive: () => (arrival ??= Promise.resolve(client.rpc(name, args))),
        async answer() {
          const { data, error, status } = await request.arrive();
          end();
          if (!error) expect([name, isExpected(data)]).toEqual([name, true]);
          if (error) reject(dataApiError(status, error));
          else resolve(data);
          await pass();
        },
        fail: (kind = 'offline') => {
          this.abandoned.push(...end());
          reject({ kind });
          return pass();
        },
        loseReply: () => request.arrive().then(() => request.fail()),
      };
      this.requests.push(request);
      this.log.push(request);
    });
  }

  async #open(member) {
    const { run } = this;
    const call = (_, build, { expect }) =>
      run === this.run
        ? this.#request(member, build({ rpc: (name, args) => ({ name, args }) }), expect)
        : never();
    this.member = member;
    this.data = await openAccountData({
      folder: this.disk.account(member.id),
      today: () => today,
      server: {
        ...createAccountDataService(member.id, call),
        isReachable: () => this.online,
        whenIdle: async () => {},
      },
      listeners: {
        onChange: ({ ofFavorites }) => (this.listChanges += Number(ofFavorites)),
        onDiskFailure: () => (this.diskWarnings += 1),
        onItemsEdited: (items) => this.editedItems.push(...items),
        onRefused: (refusals) => this.refusals.push(...refusals),
      },
    });
    this.readsBeforePaint = this.diskReads;
    await Promise.all([this.data.readNotes(), this.wake()]);
  }

  /** Kills the app, with whatever it had under way, and starts it. */
  start(member = this.member) {
    this.run = {};
    this.abandoned.push(...this.requests.splice(0));
    this.diskSteps = [];
    this.diskReads = 0;
    this.disk = createDisk(this.#storageFor(this.run), '', { isShared: this.isBrowser });
    return this.#open(member);
  }

  async switchTo(member) {
    const signingOut = this.data.close().then(() => this.disk.accountCache(this.member.id).clear());
    await Promise.all([signingOut, this.finishDisk()]);
    await this.#open(member);
  }

  wake() {
    this.data.send();
    return pass();
  }

  async reconnect() {
    this.online = true;
    await this.wake();
    await this.answerAll();
  }

  /** Starts a refresh, and gives its first request. */
  async refresh() {
    this.data.refresh();
    await pass();
    return this.requests.at(-1);
  }

  async sync() {
    this.data.refresh().then(this.data.fetchTexts);
    await this.answerAll();
  }

  submit(change, options) {
    this.data.submit(change, options);
    return pass();
  }

  heart = ({ id }) => Boolean(this.data.favorite(id));

  tap = (item, options) =>
    this.submit({ kind: 'saved', id: item.id, value: !this.heart(item), item }, options);

  edit = (item, kind, value, more) =>
    this.submit({ kind, id: item.id, value, item, edit: String(Math.random()), ...more });

  async finishDisk() {
    for (await pass(); this.diskSteps.length > 0; await pass()) this.diskSteps.shift()();
  }

  async answerAll() {
    for (await this.finishDisk(); this.requests.length > 0; await this.finishDisk()) {
      await this.requests[0].answer();
    }
  }
}
