// Converts what release 1.0.0 stored for an account (format 1). New values are written before old
// ones go, and every step can be repeated, so a kill or a full disk at any point loses no change.
import { shortItem } from '../../domain/favorites/favorites.js';
import { isFlag, isText, listOf, shaped } from '../../domain/shapes.js';
import { bucketOf, NO_STAMP } from '../../domain/storage/buckets.js';
import { isItem } from '../../domain/storage/storedShapes.js';
import { keyOf } from '../outbox/changeKinds.js';

export const FORMAT_1_NAMES = /^cache\/(favorites\/|favoritesVersion$|profile$|unsentReads$)/;

const NEW_SETTINGS = { alarmDays: [7, 1, 0], alarmHour: 9, hasGateway: false };

const isHeart = shaped({ saved: isFlag, item: isItem });
const isReadList = listOf(shaped({ opportunityId: isText, kind: isText }));
const isProfile = shaped({ displayName: isText, categories: listOf(isText) });

const valuesUnder = (stored, path, isValid) =>
  stored.names.flatMap((name) => (name.startsWith(path) && stored.get(name, isValid)) || []);

function inBuckets(path, items, toValue) {
  const buckets = {};
  for (const item of items) {
    (buckets[`${path}/${bucketOf(item.id)}`] ??= {})[item.id] = toValue(item);
  }
  return buckets;
}

/** A heart keeps its key and gets smaller, so this needs no room. Any of them may have gone out. */
function toEntries(hearts, reads) {
  const changes = [
    ...hearts.map(({ item, saved }) => ({
      kind: 'saved',
      id: item.id,
      value: saved,
      item: shortItem(item),
    })),
    ...reads.map((read) => ({
      kind: 'read',
      id: `${read.opportunityId}/${read.kind}`,
      value: read,
    })),
  ];
  return Object.fromEntries(
    changes.map((change) => [keyOf(change), { ...change, order: 0, sent: true }]),
  );
}

function toRows(stored, favorites) {
  if (stored.names.includes('cache/account')) return {};
  const profile = stored.get('cache/profile', isProfile);
  return {
    ...inBuckets('cache/rows', favorites, (item) => ({
      item: shortItem(item),
      stage: 'saved',
      steps: [],
      stamp: NO_STAMP,
    })),
    'cache/account': {
      version: stored.get('cache/favoritesVersion', Number.isInteger) ?? 0,
      profile: profile && { ...profile, ...NEW_SETTINGS },
    },
  };
}

/** Takes and gives what `folder.readMany` gives. The result is whole even if the disk fails. */
export async function upgradeAccount(folder, stored) {
  const oldNames = stored.names.filter((name) => FORMAT_1_NAMES.test(name));
  const hearts = valuesUnder(stored, 'queue/', isHeart);
  if (oldNames.length === 0 && hearts.length === 0) return stored;

  const favorites = valuesUnder(stored, 'cache/favorites/', isItem);
  const entries = toEntries(hearts, stored.get('cache/unsentReads', isReadList) ?? []);
  const rows = toRows(stored, favorites);
  const descriptions = inBuckets(
    'cache/descriptions',
    [...hearts.map(({ item }) => item), ...favorites],
    ({ updatedAt, description, links }) => ({ updatedAt, description, links }),
  );

  // The hearts are the only copy of their descriptions, so those are written first, and once.
  if (Object.keys(rows).length > 0) await folder.cache(descriptions);
  const isCached = await folder.cache(rows);
  const isQueued = await folder.cache(entries);
  if (isQueued && (isCached || (await folder.cache(rows)))) {
    await folder.cache(Object.fromEntries(oldNames.map((name) => [name, undefined])));
  }

  const converted = { ...entries, ...rows };
  return {
    names: [...new Set([...stored.names, ...Object.keys(converted)])],
    get: (name, isValid) => converted[name] ?? stored.get(name, isValid),
  };
}
