import { countUpTo, nextCursor, selectFeed } from './feed.js';

const listKey = ({ today, view = 'closing', category, organizer, search }) =>
  JSON.stringify([today, view, category ?? null, organizer ?? null, search ?? '']);

/**
 * A set of items, given and kept from the most recently fetched. A list of them is sorted once, and
 * a page is then spliced into it, so a page costs the same however far down it lies.
 */
export function holdItems(items) {
  const byId = new Map();
  const lists = new Map();

  function putFirst(fetched) {
    for (const item of [...fetched].reverse()) {
      byId.delete(item.id);
      byId.set(item.id, item);
    }
  }

  /** What selectFeed gives, and the same array until something changes. */
  function list(criteria) {
    const key = listKey(criteria);
    if (!lists.has(key)) lists.set(key, selectFeed([...byId.values()], criteria));
    return lists.get(key);
  }

  putFirst(items);
  return {
    list,
    find: (id) => byId.get(id),
    count: () => byId.size,
    all: () => [...byId.values()].reverse(),

    /** Replaces one item; null removes it. */
    change(id, item) {
      if (item) byId.set(id, item);
      else byId.delete(id);
      lists.clear();
    },

    /** Drops and gives the items that belong within the page but are not on it: gone, or moved. */
    takePage(page, criteria, after) {
      const before = list(criteria);
      const last = nextCursor(page);
      const from = after ? countUpTo(before, after, criteria) : 0;
      const to = last ? countUpTo(before, last, criteria) : before.length;
      const replaced = before.slice(from, to);
      const missing = replaced.filter(({ id }) => !page.some((item) => item.id === id));
      const news = page.filter((item) => !replaced.includes(item));

      if (missing.length > 0 || news.length > 0) {
        lists.clear();
        // An edited item may also lie elsewhere in the list, which is then sorted afresh.
        if (!news.some(({ id }) => byId.has(id))) {
          const spliced = before
            .slice(0, from)
            .concat(selectFeed(page, criteria), before.slice(to));
          lists.set(listKey(criteria), spliced);
        }
      }
      missing.forEach(({ id }) => byId.delete(id));
      putFirst(page);
      return missing;
    },
  };
}
