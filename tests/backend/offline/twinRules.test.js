// Rules that exist in both JavaScript and SQL. Each limit is read from the app and tried on the
// database, so neither can move alone. feedSearch.test.js does the same for the feed's order.
import { randomUUID } from 'node:crypto';
import { PROFILE_LIMITS } from '../../../src/domain/account/accountRules.js';
import { CATEGORIES } from '../../../src/domain/categories.js';
import { APPLICATION_LIMITS, STAGES } from '../../../src/domain/favorites/stages.js';
import { compareItems, MAX_SEARCH_LENGTH } from '../../../src/domain/feed/feed.js';
import { ITEM_LIMITS, MAX_LINKS } from '../../../src/domain/item/itemRules.js';
import { URL_LIMIT } from '../../../src/domain/item/links.js';
import { bucketOf } from '../../../src/domain/storage/buckets.js';
import { createMember, insertItem, insertItems, sql } from '../../support/backend.js';
import { addFavorites } from '../../support/records.js';
import { BROKEN_RULE, dataOf, errorCodeOf, idsOf, inDays, times, today } from '../helpers.js';

// Two units in JavaScript and four bytes, but one character to both sides.
const text = (length) => '🎓'.repeat(length);
const aLink = (fields) => ({ label: 'Apply', url: 'https://example.org', ...fields });
const aStep = (fields) => ({ id: randomUUID(), text: 'Essay', done: false, ...fields });

let member, saved;

beforeAll(async () => {
  [member, saved] = [await createMember(), await insertItem()];
  await addFavorites(member, [saved]);
});

const update = (table, column) => (fields) =>
  dataOf(member.client.from(table).update(fields).eq(column, member.id));
const [setProfile, setFavorite] = [update('profiles', 'id'), update('favorites', 'user_id')];

test.each([
  ['a title', ITEM_LIMITS.title, (size) => insertItem({ title: text(size) })],
  ['a description', ITEM_LIMITS.description, (size) => insertItem({ description: text(size) })],
  ['an organizer', ITEM_LIMITS.organizer, (size) => insertItem({ organizer: text(size) })],
  [
    'a label',
    ITEM_LIMITS.linkLabel,
    (size) => insertItem({ links: [aLink({ label: text(size) })] }),
  ],
  [
    'a link',
    URL_LIMIT,
    (size) => insertItem({ links: [aLink({ url: 'https://example.org/'.padEnd(size, 'a') })] }),
  ],
  ['the links', { max: MAX_LINKS }, (size) => insertItem({ links: times(size, () => aLink()) })],
  ['a name', PROFILE_LIMITS.displayName, (size) => setProfile({ display_name: text(size) })],
  ['a place', PROFILE_LIMITS.place, (size) => setProfile({ place: text(size) })],
  ['a note', { max: APPLICATION_LIMITS.note }, (size) => setFavorite({ note: text(size) })],
  [
    'a step',
    { min: 1, max: APPLICATION_LIMITS.step },
    (size) => setFavorite({ steps: [aStep({ text: text(size) })] }),
  ],
  [
    'a checklist',
    { max: APPLICATION_LIMITS.steps },
    (size) => setFavorite({ steps: times(size, () => aStep()) }),
  ],
  [
    'a search',
    { max: MAX_SEARCH_LENGTH },
    (size) => dataOf(member.client.rpc('feed_page', { p_today: today, p_search: text(size) })),
  ],
])('%s has the limits %j in the database too', async (_, { min, max }, store) => {
  for (const size of min ? [min, max] : [max]) await store(size);
  for (const size of min ? [min - 1, max + 1] : [max + 1]) {
    await expect(store(size)).rejects.toMatchObject({ code: BROKEN_RULE });
  }
});

test.each([
  ['favorite_stage', STAGES],
  ['opportunity_category', CATEGORIES],
])('%s has the app’s values, in its order', async (type, values) => {
  expect(await sql(`select enum_range(null::${type})::text[] as values`)).toEqual([{ values }]);
});

test('favorites have the same buckets and the same order on both sides', async () => {
  const reader = await createMember();
  const items = await insertItems(
    times(500, (index) => ({
      deadline: index % 7 ? inDays(index % 7) : null,
      startDate: inDays(30),
      publishedAt: `2026-01-01T10:00:00.${index % 3}00${index % 2}Z`,
    })),
  );
  await addFavorites(reader, items);

  const rows = await sql('select id, bucket from private.stamped_favorites where user_id = $1', [
    reader.id,
  ]);
  expect(rows.map(({ bucket }) => bucket)).toEqual(idsOf(rows).map(bucketOf));

  const page = (skip) => dataOf(reader.client.rpc('compare_account', { p_sums: [], p_skip: skip }));
  const { stamps: first } = await page(0);
  const listed = [...first, ...(await page(first.length)).stamps];
  expect(listed.map(([id]) => id)).toEqual(idsOf(items.sort(compareItems)));
});

test.each([
  [{ id: 'a' }],
  [[{ id: 'a', text: 'Essay' }]],
  [[aStep({ done: 'yes' })]],
  [[aStep({ text: ' ' })]],
  [[aStep({ extra: 'x' })]],
  [[aStep({ id: 'a' }), aStep({ id: 'a' })]],
])('%# a malformed checklist is refused', async (steps) => {
  await expect(setFavorite({ steps })).rejects.toMatchObject({ code: BROKEN_RULE });
});

test('in a batch, each malformed change is refused alone', async () => {
  const { id } = saved;
  const changes = [
    { kind: 'stage', id, value: 'won' },
    { kind: 'note', id, value: text(APPLICATION_LIMITS.note + 1) },
    { kind: 'note', id, value: null },
    { kind: 'step', id, step: 'a', value: '' },
    { kind: 'setting', id: 'isEditor', value: true },
    { kind: 'setting', id: 'alarmHour', value: 24 },
    { kind: 'alarmDay', id: '3', value: true },
    { kind: 'category', id: 'webinar', value: true },
    { kind: 'read', id, value: { opportunityId: 'no id' } },
    { kind: 'unknown', id, value: 1 },
    { kind: 'stage', id, value: 'applied' },
  ];
  await setFavorite({ note: '', steps: [] });
  const reply = await dataOf(
    member.client.rpc('apply_changes', { p_member: member.id, p_changes: changes, p_version: 0 }),
  );
  expect(reply.refused).toEqual(
    times(changes.length - 1, (index) => ({ index, reason: 'invalid' })),
  );
  expect(reply).toMatchObject({ favorites: [{ stage: 'applied' }], profile: { isEditor: false } });
});

test.each([
  ['compare_account', () => ({ p_sums: times(65, () => 0) }), BROKEN_RULE],
  ['get_favorites', () => ({ p_ids: times(501, () => saved.id) }), BROKEN_RULE],
  [
    'apply_changes',
    () => ({ p_member: member.id, p_changes: times(501, () => ({})), p_version: 0 }),
    '22023',
  ],
])('%s refuses an argument over its limit', async (name, makeArguments, code) => {
  expect(await errorCodeOf(member.client.rpc(name, makeArguments()))).toBe(code);
});
