import { isFlag, isText, listOf, orNull, shaped } from '../../domain/shapes.js';
import {
  isFavoriteRow,
  isNotes,
  isProfile,
  isProgress,
} from '../../domain/storage/accountShapes.js';
import { hasDescription } from '../../domain/storage/storedShapes.js';

const { isInteger } = Number;
const hasNotes = shaped({ notes: orNull(isNotes) });

const isComparison = shaped({
  version: isInteger,
  profile: isProfile,
  buckets: listOf(isInteger),
  stamps: listOf(shaped([isText, isInteger])),
  sum: isInteger,
  more: isFlag,
});

const isFavoritePage = shaped({
  favorites: listOf(
    (row) => isFavoriteRow(row) && hasNotes(row) && orNull(hasDescription)(row.text),
  ),
});

const isOldVersion = shaped({ applied: (applied) => applied === false, version: isInteger });

const isAppliedBatch = shaped({
  version: isInteger,
  profile: isProfile,
  refused: listOf(shaped({ index: isInteger, reason: isText })),
  favorites: listOf((row) => isProgress(row) && hasNotes(row) && isText(row.id)),
});

/** The three calls that keep a member's data in step. `call` works as `callAsMember` does. */
export function createAccountDataService(memberId, call) {
  const rpc = (name, args, expect) =>
    call(memberId, (client) => client.rpc(name, args), { expect });
  return {
    compare: (sums, skip) => rpc('compare_account', { p_sums: sums, p_skip: skip }, isComparison),

    load: (ids, withDescriptions) =>
      rpc(
        'get_favorites',
        { p_ids: ids, p_with_descriptions: withDescriptions },
        isFavoritePage,
      ).then(({ favorites }) => favorites),

    send: (changes, version) =>
      rpc(
        'apply_changes',
        { p_member: memberId, p_changes: changes, p_version: version },
        (reply) => isAppliedBatch(reply) || (isOldVersion(reply) && reply.version !== version),
      ),
  };
}
