import { randomUUID } from 'node:crypto';
import {
  clearItems,
  createMember,
  guestClient,
  insertItem,
  operator,
  sql,
} from '../support/backend.js';
import { dataOf, errorCodeOf, favorite, readItem, REFUSED, today, updateItem } from './helpers.js';

const ROLES = ['guest', 'owner', 'other', 'editor'];
const people = {};

beforeAll(async () => {
  people.guest = { client: guestClient() };
  people.owner = await createMember();
  people.other = await createMember();
  people.editor = await createMember({ editor: true });
});

async function rolesThatCan(attempt) {
  const able = [];
  for (const role of ROLES) if (await attempt(people[role].client)) able.push(role);
  return able;
}

/** For each table: one row of the owner's or of a published item, a row to add, and a change. */
async function freshRows() {
  const mine = { user_id: people.owner.id };
  await clearItems();
  await sql('delete from device_tokens');
  const [item, unsaved] = [await insertItem(), await insertItem()];
  const pair = { ...mine, opportunity_id: item.id };
  await dataOf(operator.from('favorites').insert(pair));
  await dataOf(operator.from('notices').insert({ ...pair, kind: 'new_item' }));
  await dataOf(operator.from('device_tokens').insert({ ...mine, token: 'first', platform: 'ios' }));
  await dataOf(operator.from('notification_prefs').update({ push_enabled: true }).match(mine));

  return {
    profiles: {
      row: { id: mine.user_id },
      added: { id: randomUUID(), email: 'made-up@example.org', display_name: 'Made up' },
      change: { display_name: randomUUID() },
    },
    opportunities: {
      row: { id: item.id },
      added: { title: 'A new draft', category: 'grant' },
      change: { title: 'Renamed' },
    },
    links: {
      row: { opportunity_id: item.id },
      added: { opportunity_id: item.id, label: 'More', url: 'https://example.org', position: 1 },
      change: { label: 'Renamed' },
    },
    favorites: {
      row: pair,
      added: { ...mine, opportunity_id: unsaved.id },
      change: { stage: 'applied', note: 'Sent' },
    },
    notices: {
      row: pair,
      added: { ...pair, kind: 'deadline_soon' },
      change: { read_at: new Date().toISOString() },
    },
    notification_prefs: { row: mine, added: mine, change: { push_enabled: false } },
    device_tokens: {
      row: mine,
      added: { ...mine, token: 'second', platform: 'ios' },
      change: { token: 'changed' },
    },
  };
}

const WRITES = {
  insert: (table, { added }) => table.insert(added),
  update: (table, { row, change }) => table.update(change).match(row),
  delete: (table, { row }) => table.delete().match(row),
};

const [NOBODY, OWNER, EDITOR] = [[], ['owner'], ['editor']];

describe.each([
  ['profiles', { select: OWNER, insert: NOBODY, update: OWNER, delete: NOBODY }],
  ['opportunities', { select: ROLES, insert: EDITOR, update: EDITOR, delete: EDITOR }],
  ['links', { select: ROLES, insert: EDITOR, update: EDITOR, delete: EDITOR }],
  ['favorites', { select: OWNER, insert: OWNER, update: OWNER, delete: OWNER }],
  ['notices', { select: OWNER, insert: NOBODY, update: OWNER, delete: NOBODY }],
  ['notification_prefs', { select: OWNER, insert: NOBODY, update: OWNER, delete: NOBODY }],
  ['device_tokens', { select: OWNER, insert: OWNER, update: NOBODY, delete: OWNER }],
])('%s', (table, allowed) => {
  const contents = async () =>
    JSON.stringify(await sql(`select t::text from ${table} t order by 1`));

  test(`select: ${allowed.select}`, async () => {
    const { row } = (await freshRows())[table];
    const readers = await rolesThatCan(
      async (client) => (await client.from(table).select().match(row)).data?.length,
    );
    expect(readers).toEqual(allowed.select);
  });

  test.each(Object.keys(WRITES).map((verb) => [verb, allowed[verb]]))(
    '%s: %j',
    async (verb, roles) => {
      const writers = await rolesThatCan(async (client) => {
        const rows = (await freshRows())[table];
        const before = await contents();
        expect([undefined, REFUSED]).toContain(
          await errorCodeOf(WRITES[verb](client.from(table), rows)),
        );
        return (await contents()) !== before;
      });
      expect(writers).toEqual(roles);
    },
  );
});

describe.each([
  ['a draft', () => insertItem({ status: 'draft' }), EDITOR],
  [
    'an archived item that the owner saved',
    async () => {
      const item = await insertItem();
      await favorite(people.owner, item);
      await dataOf(updateItem(operator, item, { status: 'archived' }));
      return item;
    },
    ['owner', 'editor'],
  ],
])('%s', (_name, makeItem, readers) => {
  test(`shows, with its links, to ${readers} alone`, async () => {
    const item = await makeItem();
    const reads = (table, column) => async (client) =>
      (await dataOf(client.from(table).select().eq(column, item.id))).length;
    expect(await rolesThatCan(reads('opportunities', 'id'))).toEqual(readers);
    expect(await rolesThatCan(reads('links', 'opportunity_id'))).toEqual(readers);
    expect(await rolesThatCan((client) => readItem(client, item))).toEqual(readers);
  });

  test('is not unlocked by favoriting its id', async () => {
    const item = await makeItem();
    const { client, id } = people.other;
    const direct = client.from('favorites').insert({ user_id: id, opportunity_id: item.id });
    expect(await errorCodeOf(direct)).toBe(REFUSED);
    expect(await favorite(people.other, item)).toMatchObject({ dropped: [item.id] });
    expect(await readItem(client, item)).toBeNull();
  });
});

test.each([
  ['owner', 'profiles', { is_editor: true }],
  ['owner', 'profiles', { email: 'someone-else@example.org' }],
  ['owner', 'favorites', { opportunity_id: randomUUID() }],
  ['owner', 'favorites', { user_id: randomUUID() }],
  ['owner', 'favorites', { changed_at: '2020-01-01T00:00:00Z' }],
  ['owner', 'notices', { kind: 'deadline_soon' }],
  ['owner', 'notices', { opportunity_id: randomUUID() }],
  ['editor', 'profiles', { is_editor: true }],
  ['editor', 'opportunities', { published_at: '2020-01-01T00:00:00Z' }],
  ['editor', 'opportunities', { created_by: null }],
])('the %s cannot change %s to %j', async (role, table, change) => {
  const { row } = (await freshRows())[table];
  expect(await errorCodeOf(people[role].client.from(table).update(change).match(row))).toBe(
    REFUSED,
  );
});

const MEMBERS = ['owner', 'other', 'editor'];

test.each([
  ['feed_page', ROLES, { p_today: today }],
  ['release_device', ROLES, { p_id: randomUUID(), p_token: 'unknown' }],
  ['list_favorites', MEMBERS, {}],
  ['compare_account', MEMBERS, { p_sums: [] }],
  ['get_favorites', MEMBERS, { p_ids: [] }],
  ['notices_page', MEMBERS, {}],
  ['folded_notices_page', MEMBERS, {}],
  ['unannounced_notices', MEMBERS, {}],
  ['unread_notice_count', MEMBERS, {}],
  ['set_category_alerts', MEMBERS, { p_category: 'grant', p_enabled: true }],
  ['register_device', MEMBERS, { p_token: 'shared', p_platform: 'ios' }],
  ['editor_page', EDITOR, { p_status: 'draft' }],
  ['editor_counts', EDITOR, { p_today: today }],
  ['archive_finished', EDITOR, { p_today: today }],
  ['save_opportunity', EDITOR, { p_item: { id: randomUUID(), title: 'Draft', category: 'event' } }],
  ['find_link_duplicates', EDITOR, { p_urls: ['https://example.org'] }],
  ['count_audience', EDITOR, {}],
  ['publish_opportunities', NOBODY, { p_ids: [], p_has_gateway: true }],
  ['start_daily_job', NOBODY, {}],
  ['create_notices', NOBODY, { p_has_gateway: true }],
  ['prune_notices', NOBODY, {}],
  ['claim_pushes', NOBODY, { p_limit: 1 }],
  ['settle_pushes', NOBODY, { p_done: [], p_gone: [], p_failed: [], p_untried: [] }],
])('%s answers %j and refuses the rest', async (name, allowed, parameters) => {
  const callers = await rolesThatCan(async (client) => {
    const code = await errorCodeOf(client.rpc(name, parameters));
    expect([undefined, REFUSED]).toContain(code);
    return !code;
  });
  expect(callers).toEqual(allowed);
});

test('every public table has row-level security, and no client can truncate one', async () => {
  const unguarded = await sql(`
    select relname from pg_class
    where relnamespace = 'public'::regnamespace and relkind = 'r' and (
      not relrowsecurity
      or has_table_privilege('anon', oid, 'truncate')
      or has_table_privilege('authenticated', oid, 'truncate')
    )`);
  expect(unguarded).toEqual([]);
});

test('no client can reach the private schema, and a guest only the feed’s functions', async () => {
  const [{ reaches, names }] = await sql(`
    select
      has_schema_privilege('anon', 'private', 'usage')
        or has_schema_privilege('authenticated', 'private', 'usage') as reaches,
      array(
        select proname::text from pg_proc
        where pronamespace = 'public'::regnamespace and has_function_privilege('anon', oid, 'execute')
        order by proname
      ) as names`);
  expect(reaches).toBe(false);
  expect(names).toEqual([
    'count_new_items',
    'feed_page',
    'get_opportunity',
    'ping',
    'release_device',
  ]);
});

describe('a note and a checklist', () => {
  const SECRET = 'Only mine';
  let item;

  beforeAll(async () => {
    item = await insertItem();
    const work = { note: SECRET, steps: [{ id: 'a', text: SECRET, done: false }] };
    await dataOf(
      people.owner.client.from('favorites').insert({ opportunity_id: item.id, ...work }),
    );
    for (const role of ['other', 'editor']) await favorite(people[role], item);
  });

  test.each([
    ['the table', (client) => client.from('favorites').select()],
    ['their item', (client) => client.from('opportunities').select('id,favorites(note,steps)')],
    ['get_favorites', (client) => client.rpc('get_favorites', { p_ids: [item.id] })],
    [
      'apply_changes',
      async (client) => {
        const { data } = await people.owner.client.rpc('compare_account', { p_sums: [] });
        return client.rpc('apply_changes', {
          p_member: people.owner.id,
          p_changes: [{ kind: 'saved', id: item.id, value: true }],
          p_version: data.version,
        });
      },
    ],
  ])('are read through %s by their owner alone', async (_, read) => {
    const reveals = async (client) => JSON.stringify(await read(client)).includes(SECRET);
    expect(await rolesThatCan(reveals)).toEqual(OWNER);
  });
});
