// One member's own data: an outbox over a replica. It is handed its disk and its server, so that
// tests and the benchmark run this very code.
import { shortItem } from '../../domain/favorites/favorites.js';
import { once, sharingRuns } from '../../domain/oneAtATime.js';
import { targetOf } from '../outbox/changeKinds.js';
import { createHolds } from '../outbox/holds.js';
import { createOutbox } from '../outbox/outbox.js';
import { createSender } from '../outbox/sender.js';
import { createDescriptions } from './descriptions.js';
import { createReplica } from './replica.js';
import { createSync } from './sync.js';
import { untilClosed } from './untilClosed.js';
import { FORMAT_1_NAMES, upgradeAccount } from './upgradeAccount.js';
import { createViews } from './views.js';

const NEEDED_AT_START = /^(queue\/|cache\/(account$|rows\/))/;
const TEXTS = /^cache\/(notes|descriptions)\//;
const isReadAtStart = (name) => NEEDED_AT_START.test(name) || FORMAT_1_NAMES.test(name);
const isFollowed = (name) => NEEDED_AT_START.test(name) || TEXTS.test(name);

/**
 * `listeners` has `onChange({ ofFavorites })`, `onDiskFailure()`, `onItemsEdited(items)` and
 * `onRefused(refusals)`, which is awaited before the refused entries go.
 */
export async function openAccountData({ today, ...outside }) {
  // Another browser tab may have written while a request was out.
  const { folder, server, listeners, close } = untilClosed(outside, { afterCall: followTabs });
  const stored = await upgradeAccount(folder, await folder.readMany(isReadAtStart));
  const status = { stalled: false, failed: false };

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
  const { waitingItems } = views;
  // The first paint needs none of these three.
  const sender = once(() =>
    createSender({ outbox, replica, server, followTabs, onRefused, onStall }),
  );
  const sync = once(() =>
    createSync({ replica, descriptions, server, waitingItems, today, onItemsEdited }),
  );
  const holds = once(() => createHolds({ outbox, followTabs, onEnd: () => sender().send() }));

  // An Undo ends with the run that offered it. In a browser, that may be a tab that is still open.
  for (const target of outbox.targets().filter(outbox.holdOf)) {
    if (folder.isShared) holds().renew(target, { isOwn: false });
    else outbox.release(target);
  }

  /** Takes what other browser tabs have stored, so that this one never acts on an older state. */
  async function followTabs() {
    const changed = await folder.readChanges(isFollowed);
    if (changed.names.length === 0) return;
    const targets = outbox.follow(changed);
    targets.forEach((target) => holds().renew(target, { isOwn: false }));
    views.renew([...targets, ...descriptions.follow(changed), ...replica.follow(changed)]);
    listeners.onChange({ ofFavorites: true });
  }

  /** `holdMs` keeps a change back so that it can be undone. `typingMs` waits for a pause. */
  function submit({ item, ...change }, { holdMs, typingMs } = {}) {
    const target = targetOf(change);
    const confirmed = replica.confirmed(target);
    const hadNote = views.favorite(target)?.hasNote;
    outbox.add({ ...change, item: item && shortItem(item), holdMs }, confirmed);
    if (item?.description !== undefined && !confirmed) {
      descriptions.add(item);
      descriptions.store();
    }
    const isChanged = views.renew([target]);
    // A list shows whether there is a note, not its text.
    const isOnlyText = typingMs && hadNote === views.favorite(target)?.hasNote;
    listeners.onChange({ ofFavorites: isChanged && !isOnlyText });
    holds().renew(target, { isOwn: true });
    if (!holdMs) sender().send(typingMs);
  }

  const refresh = sharingRuns(async () => {
    const wasComplete = replica.isComplete();
    setStatus('failed', false);
    setStatus('failed', !(await sync().fetchDifference()));
    if (replica.isComplete() !== wasComplete) listeners.onChange({ ofFavorites: true });
    return !status.failed;
  });

  const fetchTexts = () => sync().fetchTexts();

  return {
    submit,
    refresh,
    fetchTexts,
    followTabs,
    status,
    send: () => sender().send(),
    favorite: views.favorite,
    favorites: views.favorites,
    countFavorites: views.countFavorites,
    profile: views.profile,
    waitingReads: views.waitingReads,
    unsent: outbox.count,
    isComplete: replica.isComplete,
    readNotes: replica.readNotes,
    fetchWhole: (ids) => sync().fetchWhole(ids),
    isHeld: (target) => outbox.holdOf(target) > 0,
    endHolds: () => holds().endOwn(),

    takeItems(changes) {
      if (replica.takeItems(changes)) refresh().then(fetchTexts);
    },

    async close() {
      const storing = outbox.store();
      sender().stop();
      holds().stop();
      await close(storing);
    },
  };
}
