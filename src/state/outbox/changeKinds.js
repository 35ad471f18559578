// A change is `{ kind, id, value }`: it sets one field, so two devices do not undo each other.
import { CATEGORIES } from '../../domain/categories.js';
import { hasWork } from '../../domain/favorites/favorites.js';
import { APPLICATION_LIMITS } from '../../domain/favorites/stages.js';
import { countCharacters } from '../../domain/text.js';

export const PROFILE = 'profile';
export const NOTICES = 'notices';

const findStep = (favorite, { step }) => favorite?.steps.find(({ id }) => id === step);

const withStep = (favorite, { step }, fields) => ({
  steps: favorite.steps.map((other) => (other.id === step ? { ...other, ...fields } : other)),
});

const toggled = (list, entry, on) => [
  ...list.filter((other) => other !== entry),
  ...(on ? [entry] : []),
];

/**
 * - `target`: what the change belongs to, where that is not the favorite with its id.
 * - `read(target, change)`: the field's value. A favorite that is not saved is undefined.
 * - `patch(target, change)`: the fields that show while the change waits.
 * - `carry(context)`: what else the server needs, given the `previous` entry for this field, the
 *   target's `waiting` entries and the `confirmed` target.
 * - `rebase(newer, taken)`: how a newer entry changes once the server has taken its forerunner.
 * - `isReady(change)`: false keeps it on the device.
 */
export const KINDS = {
  saved: {
    read: (favorite) => Boolean(favorite),
    patch: () => ({}),
    // The server keeps a favorite whose work the device has not seen, since no Undo was offered for it.
    carry({ previous, waiting, confirmed }) {
      const isWorkWaiting = waiting.some(({ kind, seen }) => seen || kind !== 'saved');
      if (!isWorkWaiting && !(confirmed && hasWork(confirmed))) return {};
      const { edit } = waiting.find(({ kind }) => kind === 'note') ?? previous?.seen ?? {};
      return { seen: { noteTag: confirmed?.noteTag, edit } };
    },
  },
  stage: {
    read: (favorite) => favorite?.stage ?? 'saved',
    patch: (_, { value }) => ({ stage: value }),
  },
  note: {
    read: (favorite) => (favorite ? favorite.note : ''),
    patch: ({ otherNote }, { value }) => ({ note: value, hasNote: Boolean(value || otherNote) }),
    carry: ({ previous, confirmed }) =>
      previous ? { base: previous.base, edit: previous.edit } : { base: confirmed?.note ?? '' },
    rebase: (newer, taken) => newer.edit === taken.edit && { base: taken.value },
    isReady: ({ value }) => countCharacters(value) <= APPLICATION_LIMITS.note,
  },
  otherNote: {
    read: (favorite) => favorite?.otherNote,
    patch: ({ note }) => ({ otherNote: '', hasNote: note !== '' }),
  },
  step: {
    read: (favorite, change) => findStep(favorite, change)?.text ?? null,
    patch(favorite, change) {
      const { step: id, value: text } = change;
      if (text === null) return { steps: favorite.steps.filter((step) => step.id !== id) };
      if (findStep(favorite, change)) return withStep(favorite, change, { text });
      return { steps: [...favorite.steps, { id, text, done: false }] };
    },
  },
  stepDone: {
    read: (favorite, change) => findStep(favorite, change)?.done ?? false,
    patch: (favorite, change) => withStep(favorite, change, { done: change.value }),
  },
  setting: {
    target: PROFILE,
    read: (profile, { id }) => profile?.[id],
    patch: (_, { id, value }) => ({ [id]: value }),
  },
  category: {
    target: PROFILE,
    read: (profile, { id }) => profile?.categories.includes(id),
    patch({ categories }, { id, value }) {
      const chosen = toggled(categories, id, value);
      return { categories: CATEGORIES.filter((category) => chosen.includes(category)) };
    },
  },
  alarmDay: {
    target: PROFILE,
    read: (profile, { id }) => profile?.alarmDays.includes(Number(id)),
    patch: ({ alarmDays }, { id, value }) => ({
      alarmDays: toggled(alarmDays, Number(id), value).sort((a, b) => b - a),
    }),
  },
  // The list of notices shows a mark by itself.
  read: { target: NOTICES, read: () => undefined },
};

export const targetOf = (change) => KINDS[change.kind].target ?? change.id;

export const isFavoriteTarget = (target) => target !== PROFILE && target !== NOTICES;

export const isRemoval = ({ kind, value }) => kind === 'saved' && !value;

/** Names the field, in memory and on the disk. A heart's name is the one that format 1 gave it. */
export const keyOf = ({ kind, id, step }) =>
  ['queue', kind !== 'saved' && kind, id, step].filter(Boolean).join('/');
