// Converts what release 1.0.0 stored for an account (format 1). New values are written before old
// ones go, and every step can be repeated, so a kill or a full disk at any point loses no change.
import { shortItem } from '../../domain/favorites/favorites.js';
import { isFlag, isText, listOf, shaped } from '../../domain/shapes.js';
import { bucketOf, BUCKETS, NO_STAMP } from '../../domain/storage/buckets.js';
import { isItem } from '../../domain/storage/storedShapes.js';
import { keyOf } from '../outbox/changeKinds.js';

export const FORMAT_1_NAMES = /^cache\/(favorites\/|favoritesVersion$|profile$|unsentReads$)/;

const NEW_SETTINGS = { alarmDays: [7, 1, 0], alarmHour: 9, hasGateway: false };

const isHeart = shaped({ saved: isFlag, item: isItem });
const isReadList = listOf(shaped({ opportunityId: isText, kind: isText }));
const isProfile = shaped({ displayName: isText, categories: listOf(isText) });

const byId = (items, toValue) => Object.fromEntries(items.map((item) => [item.id, toValue(item)]));

const toRow = (item) => ({ item: shortItem(item), stage: 'saved', steps: [], stamp: NO_STAMP });
const toDescription = ({ updatedAt, description, links }) => ({ updatedAt, description, links });

/** Any of them may have gone out. */
const toEntries = (changes) =>
  Object.fromEntries(changes.map((change) => [keyOf(change), { ...change, order: 0, sent: true }]));

// A step writes its `values`, then rewrites its `hearts` and removes its `oldNames`.

function readsStep(stored) {
  const reads = stored.get('cache/unsentReads', isReadList) ?? [];
  const toChange = (value) => ({ kind: 'read', id: `${value.opportunityId}/${value.kind}`, value });
  return { values: toEntries(reads.map(toChange)), oldNames: ['cache/unsentReads'] };
}

function profileStep(stored) {
  const profile = stored.get('cache/profile', isProfile);
  const account = {
    version: stored.get('cache/favoritesVersion', Number.isInteger) ?? 0,
    profile: profile && { ...profile, ...NEW_SETTINGS },
  };
  return {
    values: stored.names.includes('cache/account') ? {} : { 'cache/account': account },
    oldNames: ['cache/profile', 'cache/favoritesVersion'],
  };
}

/** Favorites move a bucket at a time, since a full device has no room for a second copy of all. */
function bucketSteps(stored, allHearts) {
  const allNames = stored.names.filter((name) => name.startsWith('cache/favorites/'));
  return BUCKETS.flatMap((bucket) => {
    const oldNames = allNames.filter((name) => bucketOf(name.split('/').at(-1)) === bucket);
    const taps = allHearts.filter(({ item }) => bucketOf(item.id) === bucket);
    if (oldNames.length + taps.length === 0) return [];

    // A heart keeps its key and gets smaller, so it needs no room.
    const hearts = toEntries(
      taps.map(({ item, saved }) => ({
        kind: 'saved',
        id: item.id,
        value: saved,
        item: shortItem(item),
      })),
    );
    const rowsName = `cache/rows/${bucket}`;
    if (stored.names.includes(rowsName)) return { values: {}, hearts, oldNames };

    const favorites = oldNames.flatMap((name) => stored.get(name, isItem) ?? []);
    const items = [...taps.map(({ item }) => item), ...favorites];
    const descriptions = { [`cache/descriptions/${bucket}`]: byId(items, toDescription) };
    return { values: { [rowsName]: byId(favorites, toRow) }, descriptions, hearts, oldNames };
  });
}

async function takeStep(folder, { values, descriptions = {}, hearts, oldNames }) {
  const hadRoom = await folder.cache({ ...descriptions, ...values });
  const doneWith = hadRoom || (await folder.cache(values)) ? oldNames : [];
  await folder.cache({
    ...hearts,
    ...Object.fromEntries(doneWith.map((name) => [name, undefined])),
  });
  if (!hadRoom) await folder.cache(descriptions);
}

/** Takes and gives what `folder.readMany` gives. The result is whole even if the disk fails. */
export async function upgradeAccount(folder, stored) {
  const hearts = stored.names
    .filter((name) => name.startsWith('queue/'))
    .flatMap((name) => stored.get(name, isHeart) ?? []);
  if (hearts.length === 0 && !stored.names.some((name) => FORMAT_1_NAMES.test(name))) return stored;

  // The buckets go first, so that descriptions and not favorites give way to the other two.
  const steps = [...bucketSteps(stored, hearts), profileStep(stored), readsStep(stored)];
  const converted = {};
  for (const step of steps) {
    await takeStep(folder, step);
    Object.assign(converted, step.values, step.hearts);
  }
  return {
    names: [...new Set([...stored.names, ...Object.keys(converted)])],
    get: (name, isValid) => converted[name] ?? stored.get(name, isValid),
  };
}
