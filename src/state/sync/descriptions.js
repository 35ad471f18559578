import { hasDescription } from '../../domain/storage/storedShapes.js';
import { createShelf } from './shelf.js';

const PATH = 'cache/descriptions';

/** The favorites' descriptions and links. They are most of the bytes, so the start does not read them. */
export function createDescriptions({ folder, onRead }) {
  const shelf = createShelf(PATH, hasDescription);
  let reading;

  const read = () =>
    (reading ??= folder
      .readMany((name) => name.startsWith(`${PATH}/`))
      .then((stored) => {
        shelf.fill(stored);
        if (stored.names.length > 0) onRead();
      }));

  /** One that belongs to another version of the item counts as missing. */
  const has = ({ id, updatedAt }) => shelf.get(id)?.updatedAt === updatedAt;

  return {
    read,
    has,
    keepOnly: shelf.keepOnly,

    add({ id, updatedAt, description, links }) {
      if (!has({ id, updatedAt })) shelf.set(id, { updatedAt, description, links });
    },

    /** A short item with its description and links, or without the two if they are missing. */
    complete: ({ textBytes, ...item }) => (has(item) ? { ...item, ...shelf.get(item.id) } : item),

    /** Gives whether the disk took them. */
    store: () => read().then(() => folder.cache(shelf.takeWrites())),
  };
}
