// The device's copy of what the server has for one member: the profile and the favorites.
import { shortItem } from '../../domain/favorites/favorites.js';
import { isFavoriteRow, isNotes, isProfile } from '../../domain/storage/accountShapes.js';
import { BUCKETS, NO_STAMP } from '../../domain/storage/buckets.js';
import { jsonBytes } from '../../domain/storage/cacheBudget.js';
import { KINDS, PROFILE } from '../outbox/changeKinds.js';
import { createLateShelf, createShelf } from './shelf.js';

const NO_NOTES = { note: '', otherNote: '' };

const isAccount = ({ version, profile }) =>
  Number.isInteger(version) && (!profile || isProfile(profile));

export function createReplica({ stored, folder, descriptions, onChange }) {
  const rows = createShelf('cache/rows', isFavoriteRow);
  const notes = createLateShelf('cache/notes', isNotes, { folder, onRead: onChange });
  rows.fill(stored);
  // `total` is how many rows there should be, so that lost ones are not taken for an empty list.
  let { version = 0, profile, total } = stored.get('cache/account', isAccount) ?? {};

  // A reply may have been read before a batch or another tab wrote, so it leaves their targets alone.
  const writtenAt = new Map();
  let writes = 0;
  const isOutdated = (target, askedAt) => writtenAt.get(target) > askedAt;

  const hasNotes = (row) =>
    row.noteTag === undefined || row.noteTag === notes.get(row.item.id)?.tag;

  function setRow(id, row) {
    if (total !== undefined) total += Boolean(row) - Boolean(rows.get(id));
    rows.set(id, row);
    if (row?.noteTag === undefined) notes.set(id, undefined);
  }

  function setFavorite({ item, stage, steps, stamp, notes: written, text }) {
    const noted = written && { noteTag: written.tag, noteBytes: jsonBytes(written) };
    const row = { item, stage, steps, stamp, ...noted };
    setRow(item.id, row);
    if (!hasNotes(row)) notes.set(item.id, written);
    if (text) descriptions.add({ ...item, ...text });
  }

  function setProfile(fetched) {
    if (JSON.stringify(fetched) === JSON.stringify(profile)) return;
    profile = fetched;
    onChange([PROFILE]);
  }

  const store = () =>
    Promise.all([
      folder.cache({ ...rows.takeWrites(), 'cache/account': { version, profile, total } }),
      notes.store(),
    ]);

  function favorite(id) {
    const row = rows.get(id);
    if (!row) return undefined;
    const hasNote = row.noteTag !== undefined;
    const { note, otherNote } = hasNote ? (hasNotes(row) ? notes.get(id) : {}) : NO_NOTES;
    const { stage, steps } = row;
    return { item: descriptions.complete(row.item), stage, steps, note, otherNote, hasNote };
  }

  return {
    store,
    hasNotes,
    favorite,
    readNotes: notes.read,
    row: rows.get,
    rows: rows.values,
    size: rows.size,
    keepNotes: notes.keepOnly,
    profile: () => profile,
    version: () => version,
    setVersion: (latest) => (version = latest),
    isComplete: () => rows.size() >= total,

    /** The moment to give as `askedAt` with the reply to a request that is made now. */
    now: () => writes,

    sums: () =>
      BUCKETS.map((bucket) =>
        [...rows.open(bucket).values()].reduce((sum, { stamp }) => sum + stamp, 0),
      ),

    /** What a change to the target starts from. */
    confirmed: (target) =>
      target === PROFILE
        ? profile
        : rows.get(target) && { ...favorite(target), noteTag: rows.get(target).noteTag },

    takeAccount(reply, askedAt) {
      if (isOutdated(PROFILE, askedAt)) return;
      version = reply.version;
      setProfile(reply.profile);
    },

    /** Of the ids that were asked for, one that did not come is no longer a favorite. */
    takeFavorites(ids, favorites, askedAt) {
      const fetched = new Map(favorites.map((favorite) => [favorite.item.id, favorite]));
      for (const id of ids.filter((each) => !isOutdated(each, askedAt))) {
        if (fetched.has(id)) setFavorite(fetched.get(id));
        else setRow(id, undefined);
      }
      onChange(ids);
    },

    /** Ends a comparison: in these buckets, the server has only the listed ids. */
    keepListed(buckets, listed, askedAt) {
      const gone = buckets
        .flatMap((bucket) => [...rows.open(bucket).keys()])
        .filter((id) => !listed.has(id) && !isOutdated(id, askedAt));
      gone.forEach((id) => setRow(id, undefined));
      total = rows.size();
      onChange(gone);
    },

    /** Whether another tab has stored the result of a later batch than this reply's. */
    isPast: (reply, askedAt) => isOutdated(PROFILE, askedAt) && version > reply.version,

    /** The reply holds no items: each is the row's, or the one that its entry carries. */
    takeBatchReply(reply, batch) {
      writes += 1;
      const saved = new Map(reply.favorites.map((taken) => [taken.id, taken]));
      const entries = batch.filter(({ kind }) => !KINDS[kind].target);
      for (const { id, item: tapped } of entries) {
        const taken = saved.get(id);
        const item = rows.get(id)?.item ?? tapped;
        if (taken && !item) continue;
        writtenAt.set(id, writes);
        if (!taken) setRow(id, undefined);
        else if (item.updatedAt === taken.updatedAt) setFavorite({ ...taken, item });
        else setFavorite({ ...taken, item, stamp: NO_STAMP });
      }
      writtenAt.set(PROFILE, writes);
      version = reply.version;
      setProfile(reply.profile);
      return store();
    },

    /** Takes `[{ id, item }]` from whoever fetched them; null means gone. Gives whether any is news. */
    takeItems(changes) {
      const news = changes.filter(
        ({ id, item }) => rows.get(id) && (!item || item.updatedAt > rows.get(id).item.updatedAt),
      );
      for (const { id, item } of news.filter((change) => change.item)) {
        setRow(id, { ...rows.get(id), item: shortItem(item), stamp: NO_STAMP });
        descriptions.add(item);
        onChange([id]);
      }
      return news.length > 0;
    },

    /** Takes what another tab has stored, and gives the targets that changed. */
    follow(changed) {
      const targets = rows.follow(changed);
      const account = changed.get('cache/account', isAccount);
      if (account?.version > version) targets.push(PROFILE);
      if (account) ({ version, profile, total } = account);
      writes += 1;
      targets.forEach((target) => writtenAt.set(target, writes));
      return [...targets, ...notes.follow(changed), ...(account ? [PROFILE] : [])];
    },
  };
}
