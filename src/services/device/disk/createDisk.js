import { oneAtATime } from '../../../domain/oneAtATime.js';
import { worthOf } from '../../../domain/storage/cacheBudget.js';
import { noticingChanges } from './noticingChanges.js';

function parse(text, isValid) {
  try {
    const value = JSON.parse(text);
    return isValid(value) ? value : undefined;
  } catch {
    return undefined;
  }
}

/** Folders of JSON values, under keys that start with `root`. `isShared` with other browser tabs. */
export function createDisk(asyncStorage, root, { isShared = false } = {}) {
  const storage = isShared ? noticingChanges(asyncStorage) : asyncStorage;
  // A write may be tried twice, and must not then overtake a later one.
  const inOrder = oneAtATime();
  const worth = (key) => worthOf(key.slice(root.length));
  const keysUnder = async (prefix) =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const remove = (keys) => keys.length > 0 && storage.multiRemove(keys);
  const getText = (key) => storage.getItem(key).catch(() => null);
  // On Android, one value that cannot be read fails the whole call.
  const getPairs = (keys) =>
    storage
      .multiGet(keys)
      .catch(() => Promise.all(keys.map(async (key) => [key, await getText(key)])));

  async function setMakingRoom(pairs) {
    try {
      if (pairs.length > 0) await storage.multiSet(pairs);
    } catch (error) {
      const keys = await keysUnder(root);
      const least = Math.min(...new Set(keys.map(worth)));
      if (pairs.some(([key]) => worth(key) <= least)) throw error;
      const cheapest = keys.filter((key) => worth(key) === least);
      await remove(cheapest.slice(0, Math.ceil(cheapest.length / 4)));
      await setMakingRoom(pairs);
    }
  }

  function folder(path) {
    const prefix = `${path}/`;
    const keyTest = (isWanted) => (key) =>
      key.startsWith(prefix) && isWanted(key.slice(prefix.length));

    function toValues(pairs) {
      const texts = new Map(pairs.map(([key, text]) => [key.slice(prefix.length), text]));
      return {
        names: [...texts.keys()],
        get: (name, isValid) => (texts.get(name) ? parse(texts.get(name), isValid) : undefined),
      };
    }

    /** Writes the named values; undefined removes one. Caches give way if there is no room. */
    function write(values) {
      const pairs = Object.entries(values).map(([name, value]) => [
        prefix + name,
        JSON.stringify(value),
      ]);
      const kept = pairs.filter(([, text]) => text !== undefined);
      const removed = pairs.filter(([, text]) => text === undefined).map(([key]) => key);
      return inOrder(() => setMakingRoom(kept).finally(() => remove(removed)));
    }

    return {
      isShared,
      folder: (name) => folder(prefix + name),
      write,

      /** For copies of server data, which a full disk may drop. Gives whether they were stored. */
      cache: (values) =>
        write(values).then(
          () => true,
          () => false,
        ),

      /** Reads never fail: what is damaged is absent. */
      read: async (name, isValid) => parse(await getText(prefix + name), isValid),

      /** Reads many values in one go. Each is parsed only when `get(name, isValid)` asks for it. */
      async readMany(isWanted = () => true) {
        const keys = (await storage.getAllKeys().catch(() => [])).filter(keyTest(isWanted));
        return toValues(keys.length > 0 ? await getPairs(keys) : []);
      },

      /** The same, for what another tab has written or removed since this one last saw it. */
      readChanges: async (isWanted) =>
        toValues(
          isShared
            ? await inOrder(() => storage.getChanged(keyTest(isWanted))).catch(() => [])
            : [],
        ),

      clear: () => inOrder(async () => remove(await keysUnder(prefix))),
    };
  }

  // A renewed token cannot be asked for twice, so one that the disk refuses is kept in memory.
  const unstored = new Map();
  const sessionItems = {
    async setItem(key, text) {
      unstored.set(key, text);
      await inOrder(() => setMakingRoom([[key, text]])).then(
        () => unstored.get(key) === text && unstored.delete(key),
        () => {},
      );
    },
    async getItem(key) {
      if (unstored.has(key)) await sessionItems.setItem(key, unstored.get(key));
      return unstored.get(key) ?? storage.getItem(key);
    },
    async removeItem(key) {
      unstored.delete(key);
      await inOrder(() => remove([key]));
    },
  };

  const sessionKey = `${root}session`;
  const account = (memberId) => folder(`${root}account/${memberId}`);
  return {
    device: folder(`${root}device`),
    account,
    accountCache: (memberId) => account(memberId).folder('cache'),
    sessionStorage: { storage: sessionItems, storageKey: sessionKey },
    forgetSession: () => sessionItems.removeItem(sessionKey),
  };
}
