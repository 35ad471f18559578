// One field for each kind of change: how to change it, what a phone shows, and what the server has.
import { KINDS } from '../../../src/state/outbox/changeKinds.js';
import { sql } from '../../support/backend.js';

/** Read from the tables, so that it does not rest on the calls under test. */
export async function serverState({ id }) {
  const [state] = await sql(
    `select profile.*, prefs.push_enabled, prefs.alarm_days, prefs.categories::text[],
       (select json_object_agg(opportunity_id, favorites) from favorites where user_id = $1) as favorites,
       array(select opportunity_id from notices where user_id = $1 and read_at is not null) as read
     from profiles profile join notification_prefs prefs on user_id = id where id = $1`,
    [id],
  );
  return { ...state, favorites: state.favorites ?? {} };
}

export const savedIds = async (member) => Object.keys((await serverState(member)).favorites);

export const favoriteOn = async (member, { id }) => (await serverState(member)).favorites[id];

/** `values[0]` is what a new account starts with. `read` works on both sides' favorites. */
const ofFavorite = (kind, item, values, read, more) => ({
  kind,
  values,
  set: (phone, value, options) =>
    phone.submit({ kind, id: item.id, item, value, edit: String(Math.random()), ...more }, options),
  shown: ({ data }) => read(data.favorite(item.id)),
  stored: ({ favorites }) => read(favorites[item.id]),
});

const ofProfile = (kind, id, values, shown, stored) => ({
  kind,
  values,
  set: (phone, value) => phone.submit({ kind, id, value }),
  shown: ({ data }) => shown(data.profile()),
  stored,
});

const stepOf = (favorite, step) => favorite?.steps.find(({ id }) => id === step);

export const field = {
  saved: (item) => ofFavorite('saved', item, [false, true], Boolean),
  stage: (item) => ofFavorite('stage', item, ['saved', 'applying', 'applied'], (it) => it?.stage),
  note: (item) => ofFavorite('note', item, ['', 'Ask Dana', 'Essay\n\nTwo'], (it) => it?.note),
  step: (item, step) =>
    ofFavorite('step', item, [null, 'Essay', 'CV'], (it) => stepOf(it, step)?.text ?? null, {
      step,
    }),
  stepDone: (item, step) =>
    ofFavorite('stepDone', item, [false, true], (it) => stepOf(it, step)?.done, { step }),
  otherNote: (item) => ({
    ...ofFavorite('otherNote', item, ['Spare', ''], (it) => it?.otherNote ?? it?.other_note, {
      base: 'Spare',
    }),
    isOneWay: true,
  }),
  setting: (id, column, values) =>
    ofProfile(
      'setting',
      id,
      values,
      (profile) => profile[id],
      (state) => state[column],
    ),
  category(id) {
    const isOn = ({ categories }) => categories.includes(id);
    return ofProfile('category', id, [true, false], isOn, isOn);
  },
  alarmDay: (days) =>
    ofProfile(
      'alarmDay',
      String(days),
      [true, false],
      (profile) => profile.alarmDays.includes(days),
      (state) => state.alarm_days.includes(days),
    ),
  // The list of notices shows a read mark, so there is no `shown` here.
  read: ({ id }) => ({
    kind: 'read',
    values: [false, true],
    isOneWay: true,
    set: (phone) =>
      phone.submit({ kind: 'read', id, value: { opportunityId: id, kind: 'new_item' } }),
    stored: ({ read }) => read.includes(id),
  }),
};

/** Throws unless the fields cover every kind, so that a new kind cannot go untested. */
export function coveringEveryKind(fields) {
  expect(new Set(fields.map(({ kind }) => kind))).toEqual(new Set(Object.keys(KINDS)));
  return fields;
}

/** Puts the account where the fields start: these items saved, with a step `cv` and a notice each. */
export const resetAccount = ({ id }, items) =>
  sql(`
    delete from favorites where user_id = '${id}';
    delete from notices where user_id = '${id}';
    update profiles set display_name = 'Ada', place = null where id = '${id}';
    update notification_prefs set push_enabled = default, categories = default, alarm_days = default
    where user_id = '${id}';
    insert into favorites (user_id, opportunity_id, other_note, steps)
    select '${id}', unnest('{${items.map((item) => item.id)}}'::uuid[]), 'Spare',
      '[{"id": "cv", "text": "CV", "done": false}]';
    insert into notices (user_id, opportunity_id, kind)
    select user_id, opportunity_id, 'new_item' from favorites where user_id = '${id}'`);
