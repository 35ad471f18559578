import { randomUUID } from 'node:crypto';
import {
  callFunction,
  createMember,
  insertItem,
  instance,
  operator,
  startPushGateway,
} from '../../support/backend.js';
import {
  clearEverything,
  countRows,
  dataOf,
  deliveryFinished,
  idsOf,
  inDays,
  noticesOf,
  publish,
  raceWith,
  readItem,
  registerDevice,
  setPrefs,
  times,
  today,
  updateItem,
} from '../helpers.js';

const OVER = 'This item is already over. Change its dates to publish.';

let editor;
let draft;
let gateway;

beforeEach(async () => {
  await clearEverything();
  editor = await createMember({ editor: true });
  draft = await insertItem({ title: 'Lab Intern', category: 'internship', status: 'draft' });
  gateway = await startPushGateway();
});
afterEach(() => gateway.close());

test('it answers with the published item', async () => {
  const stamps = { publishedAt: expect.any(String), updatedAt: expect.any(String) };
  expect(await publish(editor, draft)).toEqual({
    status: 200,
    body: { item: { ...draft, ...stamps, status: 'published' } },
  });
});

test('acceptance 7: the category switch decides the notice and the push; the push switch, the push', async () => {
  const [keen, uninterested, quiet] = await Promise.all(times(3, () => createMember()));
  const devices = [await registerDevice(keen), await registerDevice(keen)];
  await Promise.all([registerDevice(uninterested), registerDevice(quiet)]);
  await setPrefs(uninterested, { categories: ['course', 'grant'] });
  await setPrefs(quiet, { push_enabled: false });

  await publish(editor, draft);

  const notice = { kind: 'new_item', opportunityId: draft.id };
  expect(await noticesOf(keen)).toMatchObject([notice]);
  expect(await noticesOf(quiet)).toMatchObject([notice]);
  expect(await noticesOf(uninterested)).toEqual([]);
  await deliveryFinished();
  const payload = { ...notice, title: 'New internship', body: 'Lab Intern' };
  expect(gateway.sends).toHaveLength(2);
  for (const { token } of devices) expect(gateway.sends).toContainEqual({ token, payload });
});

test('five calls at once publish once and notify once', async () => {
  await registerDevice(editor);
  const replies = await Promise.all(times(5, () => publish(editor, draft)));
  await deliveryFinished();
  const item = await readItem(operator, draft);
  expect(replies).toEqual(times(5, () => ({ status: 200, body: { item } })));
  expect(await noticesOf(editor)).toHaveLength(1);
  expect(gateway.sends).toHaveLength(1);
});

test('a repeat, a restore and an extended deadline notify nobody, not even a newer member', async () => {
  await publish(editor, draft);
  await dataOf(updateItem(editor.client, draft, { deadline: inDays(-2) }));
  const newcomer = await createMember();

  await publish(editor, draft);
  for (const change of [
    { status: 'archived' },
    { status: 'published' },
    { deadline: inDays(13) },
  ]) {
    await dataOf(updateItem(editor.client, draft, change));
  }

  await deliveryFinished();
  expect(await countRows('notices')).toBe(1);
  expect(idsOf(await dataOf(newcomer.client.rpc('feed_page', { p_today: today })))).toEqual([
    draft.id,
  ]);
});

test('an account deleted at that moment does not fail it', async () => {
  const leaving = await createMember();
  const reply = await raceWith('delete from auth.users where id = $1', [leaving.id], () =>
    publish(editor, draft),
  );
  expect(reply.status).toBe(200);
  expect(await noticesOf(editor)).toHaveLength(1);
});

test('a guest gets 401 and a member 403, and the draft stays a draft', async () => {
  expect(await publish({}, draft)).toEqual({ status: 401, body: { error: 'Sign in to do this.' } });
  expect((await publish(await createMember(), draft)).status).toBe(403);
  expect(await readItem(editor.client, draft)).toEqual(draft);
});

test.each([
  [undefined],
  ['{broken'],
  ['null'],
  [{}],
  [{ opportunityId: 'seven' }],
  [{ opportunityId: [randomUUID()] }],
])('the body %j gets 400', async (body) => {
  expect(await callFunction('publish', { jwt: editor.jwt, body })).toEqual({
    status: 400,
    body: { error: expect.stringContaining('opportunityId') },
  });
});

test('an unknown item gets 404', async () => {
  expect((await publish(editor, { id: randomUUID() })).status).toBe(404);
});

test.each([
  [{ status: 'archived' }, 409, 'This item is archived. Restore it.'],
  [{ status: 'draft', description: '' }, 422, 'Add a description to publish.'],
  [{ status: 'draft', deadline: null }, 422, 'Add a deadline or a start date to publish.'],
  [{ status: 'draft', links: [] }, 422, 'Add a link to publish.'],
  [{ status: 'draft', deadline: inDays(-2) }, 422, OVER],
  [{ status: 'draft', deadline: null, startDate: inDays(-9), endDate: inDays(-2) }, 422, OVER],
])('an item with %j gets %i and stays as it is', async (fields, status, error) => {
  const item = await insertItem(fields);
  expect(await publish(editor, item)).toEqual({ status, body: { error } });
  expect(await readItem(editor.client, item)).toEqual(item);
  expect(await countRows('notices')).toBe(0);
});

test.each([
  ['closes today', { deadline: today }],
  ['has started and has no end', { deadline: null, startDate: inDays(-9) }],
  ['is rolling and has no dates', { deadline: null, rolling: true }],
])('a draft that %s can be published', async (_name, fields) => {
  const item = await insertItem({ ...fields, status: 'draft' });
  expect((await publish(editor, item)).body.item).toMatchObject({ ...fields, status: 'published' });
});

test("it answers a browser's preflight, and takes only POST", async () => {
  const url = `${instance.url}/functions/v1/publish`;
  const preflight = await fetch(url, { method: 'OPTIONS' });
  expect(preflight.headers.get('access-control-allow-headers')).toContain('authorization');
  expect((await fetch(url)).status).toBe(405);
});
