import { randomUUID } from 'node:crypto';
import {
  callFunction,
  createMember,
  insertItems,
  operator,
  sql,
  startPushGateway,
} from '../../support/backend.js';
import { addFavorites } from '../../support/records.js';
import {
  addCrowd,
  BROKEN_RULE,
  clearEverything,
  countRows,
  dataOf,
  deliveryFinished,
  errorCodeOf,
  idsOf,
  inDays,
  REFUSED,
  registerDevice,
  setPrefs,
  times,
} from '../helpers.js';

let editor;
let gateway;

beforeEach(async () => {
  await clearEverything();
  editor = await createMember({ editor: true });
  gateway = await startPushGateway();
});
afterEach(() => gateway.close());

const insertDrafts = (list) => insertItems(list.map((fields) => ({ status: 'draft', ...fields })));
const publishMany = (opportunityIds, options) =>
  callFunction('publish', { jwt: editor.jwt, body: { opportunityIds, ...options } });

test('200 items make a notice each and one push a member, even when sent twice at once', async () => {
  const crowd = await addCrowd(50);
  const { token } = await registerDevice(editor);
  await setPrefs(editor, { categories: ['grant'] });
  const ids = idsOf(await insertDrafts([{ category: 'grant' }, ...times(199, () => ({}))]));

  const replies = await Promise.all([publishMany(ids), publishMany(ids.toReversed())]);
  await deliveryFinished();

  expect(replies.map(({ body }) => idsOf(body.published))).toEqual([ids, ids.toReversed()]);
  expect(await countRows('notices')).toBe(50 * 200 + 1);
  expect(gateway.sends.map(({ token, payload }) => [token, payload.title]).sort()).toEqual(
    [[token, 'New grant'], ...crowd.map((id) => [id, '200 new opportunities'])].sort(),
  );
});

test('a batch that says more follow shares its push with the last, whoever works between', async () => {
  await registerDevice(editor);
  const [last, ...first] = idsOf(await insertDrafts([{}, {}, {}]));
  await publishMany(first, { more: true });
  expect((await dataOf(operator.rpc('claim_pushes', { p_limit: 10 }))).pushes).toEqual([]);
  await publishMany([last]);
  await deliveryFinished();
  expect(gateway.sends).toMatchObject([{ payload: { count: 3 } }]);
});

test('items that cannot be published are named with the reason, and the rest go', async () => {
  const faults = {
    description: { description: '' },
    date: { deadline: null },
    link: { links: [] },
    long_link: { links: [{ label: 'Lengthened', url: 'https://example.org/' }] },
    over: { deadline: inDays(-2) },
    archived: { status: 'archived' },
  };
  const [ready, ...unfit] = idsOf(await insertDrafts([{}, ...Object.values(faults)]));
  // As stored before links had a limit.
  await sql(`
    alter table links drop constraint link_fits;
    update links set url = url || repeat('a', 2048) where label = 'Lengthened';
    alter table links add constraint link_fits check (char_length(url) <= 2048) not valid`);
  const refusedIds = [...unfit, randomUUID()];

  const { status, body } = await publishMany([ready, ...refusedIds, ready]);

  expect(status).toBe(200);
  expect(body.published).toMatchObject([{ id: ready, status: 'published' }]);
  expect(body.refused).toEqual(
    [...Object.keys(faults), 'gone'].map((reason, index) => ({
      id: refusedIds[index],
      reason,
      message: expect.stringMatching(/^[A-Z].+\.$/),
    })),
  );
  expect(await sql('select opportunity_id as id from notices')).toEqual([{ id: ready }]);
});

test.each([
  ['no ids', []],
  ['text', randomUUID()],
  ['a wrong id', [randomUUID(), 'seven']],
  ['1,001 ids', times(1001, () => randomUUID())],
])('a batch of %s gets 400', async (_name, ids) => {
  expect(await publishMany(ids)).toEqual({
    status: 400,
    body: { error: 'Send 1 to 1000 ids of items as opportunityIds.' },
  });
});

test('an editor learns how many members a change touches, each counted once', async () => {
  const member = await createMember();
  await setPrefs(member, { categories: ['grant'] });
  const [draft, open, over] = await insertItems([
    { status: 'draft' },
    {},
    { deadline: inDays(-2) },
  ]);
  await addFavorites(member, [open, over]);
  await addFavorites(editor, [over]);
  const count = (values, { client } = editor) => client.rpc('count_audience', values);

  expect(await dataOf(count({ p_ids: idsOf([draft, open, over]) }))).toEqual({
    subscribers: 1,
    savers: 2,
    saversOfOpen: 1,
    saversByItem: { [open.id]: 1, [over.id]: 2 },
  });
  expect(await dataOf(count({ p_categories: ['grant'] }))).toMatchObject({ subscribers: 2 });
  expect(await errorCodeOf(count({ p_ids: times(10_001, () => open.id) }))).toBe(BROKEN_RULE);
  expect(await errorCodeOf(count({}, member))).toBe(REFUSED);
});
