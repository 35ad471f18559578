import { cleanItem } from '../../domain/item/itemRules';
import { EditorService } from '../../services/supabase/EditorService';

const fingerprint = (item) => JSON.stringify([item.status, cleanItem(item)]);

/** Saves one item, new if there is no `original`, through any number of tries. */
export function createItemSaver(memberId, original) {
  const id = original?.id ?? EditorService.newId();
  let base = original;
  // Versions that a try with a lost reply may have left. Meeting one is no conflict.
  const ownVersions = new Set();

  async function store(content) {
    ownVersions.add(fingerprint({ ...content, status: base?.status ?? 'draft' }));
    const reply = await EditorService.save(memberId, { ...content, id }, base?.updatedAt);
    const metOwnVersion = reply.outcome === 'conflict' && ownVersions.has(fingerprint(reply.item));
    if (reply.outcome === 'saved' || metOwnVersion) base = reply.item;
    return metOwnVersion ? store(content) : reply;
  }

  async function move(status) {
    ownVersions.add(fingerprint({ ...base, status }));
    if (base.status === 'draft') return (await EditorService.publish(memberId, id)).item;
    await EditorService.setStatus(memberId, id, status);
    return { ...base, status };
  }

  return {
    id,

    /** Stores the content, then moves to `status` if given. Gives `{ outcome, item }`. */
    async save(content, status) {
      const reply = await store(content);
      if (reply.outcome !== 'saved' || !status || status === base.status) return reply;
      return { ...reply, item: await move(status) };
    },

    /** Agrees to write over another editor's version, or anew over none. */
    overwrite(theirs) {
      base = theirs;
    },
  };
}
