import AsyncStorage from '@react-native-async-storage/async-storage';
import { settings } from '../../config/settings';

// The formats are in docs/offline.md. Changing one needs a new number and a migration.
const FORMAT = 1;
// With the server in the key, one project's items and session never reach another.
const ROOT = `foothold|${FORMAT}|${settings.url}|`;
const SESSION_KEY = `${ROOT}session`;

function parse(text, isValid) {
  try {
    const value = JSON.parse(text);
    return isValid(value) ? value : undefined;
  } catch {
    return undefined;
  }
}

/** JSON values under one key prefix. Reads never fail: what is damaged is absent. */
function folder(path) {
  const prefix = `${path}/`;
  const keys = async () =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

  /** Writes the named values; undefined removes one. */
  async function write(values) {
    const entries = Object.entries(values).map(([name, value]) => [
      prefix + name,
      JSON.stringify(value),
    ]);
    const kept = entries.filter(([, text]) => text !== undefined);
    const removed = entries.filter(([, text]) => text === undefined).map(([key]) => key);
    if (removed.length) await AsyncStorage.multiRemove(removed);
    if (kept.length) await AsyncStorage.multiSet(kept);
  }

  return {
    folder: (name) => folder(prefix + name),
    write,

    /** For copies of server data, which a full disk may drop without harm. */
    cache: (values) => write(values).catch(() => {}),

    read: (name, isValid) =>
      AsyncStorage.getItem(prefix + name).then(
        (text) => parse(text, isValid),
        () => undefined,
      ),

    async readAll(isValid) {
      const pairs = await keys()
        .then((found) => (found.length ? AsyncStorage.multiGet(found) : []))
        .catch(() => []);
      const entries = pairs.map(([key, text]) => [key.slice(prefix.length), parse(text, isValid)]);
      return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
    },

    async clear() {
      const found = await keys();
      if (found.length) await AsyncStorage.multiRemove(found);
    },
  };
}

const account = (memberId) => folder(`${ROOT}account/${memberId}`);

export const DiskService = {
  device: folder(`${ROOT}device`),
  account,
  accountCache: (memberId) => account(memberId).folder('cache'),
  sessionStorage: { storage: AsyncStorage, storageKey: SESSION_KEY },
  forgetSession: () => AsyncStorage.removeItem(SESSION_KEY),
};
