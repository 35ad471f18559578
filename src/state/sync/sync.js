// Brings the replica up to date by fetching only what differs. docs/offline.md has the protocol.
import { compareFavoriteItems } from '../../domain/favorites/favorites.js';
import { sharingRuns } from '../../domain/oneAtATime.js';
import { planFavoriteTexts } from '../../domain/storage/cacheBudget.js';

// How many favorites one request asks for: it starts small, and follows the speed of the link.
const ROW_PAGES = { first: 20, largest: 500, withDescriptions: false };
const DESCRIPTION_PAGES = { first: 2, largest: 100, withDescriptions: true };
const QUICK_PAGE_MS = 500;
const SLOW_PAGE_MS = 3000;
const MOST_COMPARISONS = 3;

export function createSync({ replica, descriptions, server, waitingItems, today, onItemsEdited }) {
  const edited = new Set();

  async function fetchPage(ids, withDescriptions) {
    const askedAt = replica.now();
    const favorites = await server.load(ids, withDescriptions);
    for (const { item } of favorites) {
      const known = replica.row(item.id)?.item;
      if (known && known.updatedAt !== item.updatedAt) edited.add(item.id);
    }
    replica.takeFavorites(ids, favorites, askedAt);
    const news = favorites.filter(({ item }) => descriptions.has(item) && edited.delete(item.id));
    if (news.length > 0) onItemsEdited(news.map(({ item }) => descriptions.complete(item)));
  }

  /** Stops early once `afterPage` gives false. */
  async function fetchInPages(ids, { first, largest, withDescriptions }, afterPage) {
    for (let done = 0, size = first; done < ids.length;) {
      await server.whenIdle();
      const startedAt = Date.now();
      await fetchPage(ids.slice(done, (done += size)), withDescriptions);
      const tookMs = Date.now() - startedAt;
      if (tookMs < QUICK_PAGE_MS) size = Math.min(size * 4, largest);
      if (tookMs > SLOW_PAGE_MS) size = Math.ceil(size / 2);
      if (!(await afterPage())) return;
    }
  }

  function planTexts() {
    const unconfirmed = waitingItems().filter(({ id }) => !replica.row(id));
    const day = today();
    const rows = [...replica.rows(), ...unconfirmed.map((item) => ({ item }))];
    return planFavoriteTexts(rows.sort((a, b) => compareFavoriteItems(a.item, b.item, day)));
  }

  async function storeRows() {
    await replica.readNotes();
    replica.keepNotes(planTexts().notes);
    return replica.store();
  }

  /** Gives false if the favorites changed between its pages, so that one may have been left out. */
  async function compare() {
    const startedAt = replica.now();
    const sums = replica.sums();
    const listed = new Map();
    let reply;
    for (let skip = 0; !reply || reply.more; skip += reply.stamps.length) {
      if (reply) await server.whenIdle();
      const askedAt = replica.now();
      reply = await server.compare(sums, skip);
      replica.takeAccount(reply, askedAt);
      reply.stamps.forEach(([id, stamp]) => listed.set(id, stamp));
      const differing = reply.stamps.filter(([id, stamp]) => replica.row(id)?.stamp !== stamp);
      const ids = differing.map(([id]) => id);
      await fetchInPages(ids, ROW_PAGES, storeRows);
    }
    const isExact = [...listed.values()].reduce((sum, stamp) => sum + stamp, 0) === reply.sum;
    if (isExact) replica.keepListed(reply.buckets, listed, startedAt);
    await replica.store();
    return isExact;
  }

  const hasDescription = (row) => descriptions.has(row.item);
  const isWhole = (row) => replica.hasNotes(row) && hasDescription(row);
  const lacking = (has, ids) => ids.filter((id) => replica.row(id) && !has(replica.row(id)));

  async function storeWithinBudget() {
    const plan = planTexts();
    replica.keepNotes(plan.notes);
    descriptions.keepOnly(plan.descriptions);
    await Promise.all([replica.store(), descriptions.store()]);
    return plan;
  }

  const readTexts = () => Promise.all([replica.readNotes(), descriptions.read()]);

  async function fetchDifference() {
    for (let tries = 0; tries < MOST_COMPARISONS; tries += 1) if (await compare()) return true;
    return false;
  }

  async function fetchTexts() {
    await server.whenIdle();
    await readTexts();
    const plan = await storeWithinBudget();
    await fetchInPages(lacking(replica.hasNotes, plan.notes), ROW_PAGES, replica.store);
    // A full disk ends this, or every start would download them all again.
    const ids = lacking(hasDescription, plan.descriptions);
    await fetchInPages(ids, DESCRIPTION_PAGES, descriptions.store);
  }

  return {
    /** Gives whether the replica is up to date. */
    fetchDifference: () => fetchDifference().catch(() => false),

    /**
     * Fetches the missing notes and descriptions that the budget has room for. What fails is
     * fetched after the next refresh, or when its favorite is opened.
     */
    fetchTexts: sharingRuns(() => fetchTexts().catch(() => {})),

    /** Fetches all that these favorites lack. What the budget has no room for stays in memory. */
    async fetchWhole(ids) {
      await readTexts();
      await fetchInPages(lacking(isWhole, ids), DESCRIPTION_PAGES, storeWithinBudget);
    },
  };
}
