// One member's own data: an outbox over a replica. It is handed its disk and its server, so that
// tests and the benchmark run this very code.
import { shortItem } from '../../domain/favorites/favorites.js';
import { sharingRuns } from '../../domain/oneAtATime.js';
import { PROFILE, targetOf } from '../outbox/changeKinds.js';
import { createOutbox } from '../outbox/outbox.js';
import { createSender } from '../outbox/sender.js';
import { createDescriptions } from './descriptions.js';
import { createReplica } from './replica.js';
import { createSync } from './sync.js';
import { untilClosed } from './untilClosed.js';
import { FORMAT_1_NAMES, upgradeAccount } from './upgradeAccount.js';
import { createViews } from './views.js';

const NEEDED_AT_START = /^(queue\/|cache\/(account$|rows\/|notes\/))/;
const isReadAtStart = (name) => NEEDED_AT_START.test(name) || FORMAT_1_NAMES.test(name);

/**
 * `listeners` has `onChange({ ofFavorites })`, `onDiskFailure()`, `onItemsEdited(items)` and
 * `onRefused(refusals)`, which is awaited before the refused entries go.
 */
export async function openAccountData({ today, ...outside }) {
  const { folder, server, listeners, close } = untilClosed(outside);
  const stored = await upgradeAccount(folder, await folder.readMany(isReadAtStart));
  const status = { stalled: false, failed: false };
  const holdTimers = new Map();

  const onChange = (targets) => listeners.onChange({ ofFavorites: views.renew(targets) });

  function setStatus(name, value) {
    if (status[name] === value) return;
    status[name] = value;
    listeners.onChange({ ofFavorites: name === 'failed' });
  }

  const onStall = (stalled) => setStatus('stalled', stalled);
  const { onDiskFailure, onItemsEdited, onRefused } = listeners;
  const descriptions = createDescriptions({ folder, onRead: onChange });
  const replica = createReplica({ stored, folder, descriptions, onChange });
  const outbox = createOutbox({ stored, folder, onChange, onDiskFailure });
  const views = createViews({ outbox, replica, descriptions });
  const sender = createSender({ outbox, replica, server, onRefused, onStall });
  const { waitingItems } = views;
  const sync = createSync({ replica, descriptions, server, waitingItems, today, onItemsEdited });

  function endHold(target) {
    clearTimeout(holdTimers.get(target));
    holdTimers.delete(target);
  }

  function release(target) {
    endHold(target);
    outbox.release(target);
    sender.send();
  }

  /** `holdMs` keeps a change back so that it can be undone. `typingMs` waits for a pause. */
  function submit({ item, ...change }, { holdMs, typingMs } = {}) {
    const target = targetOf(change);
    const confirmed = target === PROFILE ? replica.profile() : replica.favorite(target);
    const hadNote = views.favorite(target)?.hasNote;
    outbox.add({ ...change, item: item && shortItem(item) }, confirmed, holdMs > 0);
    if (item?.description !== undefined && !confirmed) {
      descriptions.add(item);
      descriptions.store();
    }
    const isChanged = views.renew([target]);
    // A list shows whether there is a note, not its text.
    const isOnlyText = typingMs && hadNote === views.favorite(target)?.hasNote;
    listeners.onChange({ ofFavorites: isChanged && !isOnlyText });
    endHold(target);
    if (holdMs) holdTimers.set(target, setTimeout(release, holdMs, target));
    else sender.send(typingMs);
  }

  const refresh = sharingRuns(async () => {
    const wasComplete = replica.isComplete();
    setStatus('failed', false);
    setStatus('failed', !(await sync.fetchDifference().catch(() => false)));
    if (replica.isComplete() !== wasComplete) listeners.onChange({ ofFavorites: true });
    return !status.failed;
  });

  // What fails here is fetched after the next refresh, or when its favorite is opened.
  const fetchTexts = () => sync.fetchTexts().catch(() => {});

  return {
    submit,
    refresh,
    fetchTexts,
    status,
    send: () => sender.send(),
    favorite: views.favorite,
    favorites: views.favorites,
    countFavorites: views.countFavorites,
    profile: views.profile,
    waitingReads: views.waitingReads,
    unsent: outbox.count,
    isComplete: replica.isComplete,
    fetchWhole: sync.fetchWhole,
    isHeld: (target) => holdTimers.has(target),
    endHolds: () => [...holdTimers.keys()].forEach(release),

    /** Takes `[{ id, item }]` from whoever learned that items changed; null means gone. */
    takeItems(changes) {
      const news = changes.filter(
        ({ id, item }) =>
          replica.row(id) && (!item || item.updatedAt > replica.row(id).item.updatedAt),
      );
      news.forEach(({ item }) => item && replica.takeItem(item));
      if (news.length > 0) refresh().then(fetchTexts);
    },

    async close() {
      const storing = outbox.store();
      sender.stop();
      holdTimers.forEach((timer) => clearTimeout(timer));
      await close(storing);
    },
  };
}
