import { REPORT_DETAILS_LIMIT, REPORT_REASONS } from '../../../src/domain/item/reports.js';
import {
  clearItems,
  createMember,
  guestClient,
  insertItem,
  insertItems,
  sql,
} from '../../support/backend.js';
import { remove } from '../../support/records.js';
import { BROKEN_RULE, countRows, dataOf, errorCodeOf, idsOf, REFUSED, times } from '../helpers.js';

let editor;
let member;
let other;
beforeAll(async () => {
  [editor, member, other] = await Promise.all([
    createMember({ editor: true }),
    createMember(),
    createMember(),
  ]);
});
beforeEach(clearItems);

const call = (name, parameters) => dataOf(editor.client.rpc(name, parameters));
const tryReport = ({ client }, { id }, reason = 'dead_link', details) =>
  client.rpc('report_problem', { p_id: id, p_reason: reason, p_details: details });
const report = async (...given) => (await dataOf(tryReport(...given))).outcome;
const reportsOn = async ({ id }) => (await call('item_reports', { p_id: id })).reports;
const resolve = async (item, entry) =>
  (await call('resolve_report', { p_id: item.id, p_report_id: entry.id })).reports;

test('editors see what was reported and how often, and nothing of who sent it', async () => {
  const [item] = await insertItems([{}, {}]);
  await Promise.all([report(member, item), report(other, item)]);
  expect(await reportsOn(item)).toEqual([
    {
      id: expect.any(String),
      reason: 'dead_link',
      details: '',
      count: 2,
      sentAt: expect.any(String),
    },
  ]);
  expect(idsOf(await call('editor_page', { p_only: 'reported' }))).toEqual([item.id]);
  expect(await call('editor_counts')).toMatchObject({
    reported: 1,
    reportsByItem: { [item.id]: 2 },
  });
  expect(
    await sql(
      "select has_table_privilege('authenticated', 'private.reports', 'select') as readable",
    ),
  ).toEqual([{ readable: false }]);
});

test('a member has one open report on an item: the latest', async () => {
  const item = await insertItem();
  await Promise.all(Object.keys(REPORT_REASONS).map((reason) => report(member, item, reason)));
  await report(member, item, 'wrong_date', 'It is the 15th');
  expect(await reportsOn(item)).toMatchObject([
    { reason: 'wrong_date', details: 'It is the 15th', count: 1 },
  ]);
});

test('ten a day are taken, sent together or resolved meanwhile, and a repeat costs nothing', async () => {
  const items = await insertItems(times(12, () => ({})));
  const outcomes = await Promise.all(items.map((item) => report(member, item)));
  const [taken, resolved, ...rest] = items.filter((item, index) => outcomes[index] === 'sent');
  const refused = items[outcomes.indexOf('limit')];
  expect(rest).toHaveLength(8);

  await resolve(resolved, (await reportsOn(resolved))[0]);
  expect([await report(member, refused), await report(member, taken)]).toEqual(['limit', 'sent']);
  await sql("update private.reports set created_at = now() - interval '25 hours'");
  expect(await report(member, refused)).toBe('sent');
});

test('resolving leaves open a report that came after the editor looked', async () => {
  const item = await insertItem();
  await report(member, item);
  const [seen] = await reportsOn(item);
  await report(other, item);
  const stillOpen = await resolve(item, seen);
  expect(stillOpen).toMatchObject([{ count: 1 }]);
  expect(await resolve(item, seen)).toEqual(stillOpen);
  expect(await resolve(item, stillOpen[0])).toEqual([]);
});

test('only a member can report, only a published item, and within the length limit', async () => {
  const [item, draft, archived] = await insertItems([
    {},
    { status: 'draft' },
    { status: 'archived' },
  ]);
  const longest = '🎓'.repeat(REPORT_DETAILS_LIMIT.max);
  expect(await errorCodeOf(tryReport({ client: guestClient() }, item))).toBe(REFUSED);
  expect([await report(member, draft), await report(member, archived)]).toEqual(['gone', 'gone']);
  expect(await errorCodeOf(tryReport(member, item, 'other', `${longest}!`))).toBe(BROKEN_RULE);
  expect(await report(member, item, 'other', longest)).toBe('sent');
});

test('a report goes with its item, and with its sender’s account', async () => {
  const [leaver, items] = await Promise.all([createMember(), insertItems([{}, {}])]);
  await Promise.all(items.map((item) => report(leaver, item)));
  await remove(items[0]);
  expect(await countRows('private.reports')).toBe(1);
  await sql('delete from auth.users where id = $1', [leaver.id]);
  expect(await countRows('private.reports')).toBe(0);
});
