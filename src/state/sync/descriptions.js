import { hasDescription } from '../../domain/storage/storedShapes.js';
import { createLateShelf } from './shelf.js';

/** The favorites' descriptions and links. */
export function createDescriptions({ folder, onRead }) {
  const shelf = createLateShelf('cache/descriptions', hasDescription, { folder, onRead });
  const { read, store, follow, keepOnly } = shelf;

  /** One that belongs to another version of the item counts as missing. */
  const has = ({ id, updatedAt }) => shelf.get(id)?.updatedAt === updatedAt;

  return {
    read,
    store,
    follow,
    keepOnly,
    has,

    add({ id, updatedAt, description, links }) {
      if (!has({ id, updatedAt })) shelf.set(id, { updatedAt, description, links });
    },

    /** A short item with its description and links, or without the two if they are missing. */
    complete: ({ textBytes, ...item }) => (has(item) ? { ...item, ...shelf.get(item.id) } : item),
  };
}
