import { createMember, insertItems, sql } from '../../support/backend.js';
import { archive } from '../../support/records.js';
import { dataOf, idsOf, readAllPages, times, titlesOf } from '../helpers.js';
import { applyMarks, unreadCount } from './steps.js';

let member;
beforeEach(async () => {
  member = await createMember();
});

/** Adds a notice of a new item for each of the minutes, and gives the items. */
async function notifyAt(minutes, kind = 'new_item') {
  const items = await insertItems(minutes.map(() => ({})));
  await sql(
    `insert into notices (user_id, opportunity_id, kind, created_at)
     select $1, id, $2, timestamptz '2027-01-01 09:00Z' + make_interval(mins => minute)
     from unnest($3::uuid[], $4::int[]) given (id, minute)`,
    [member.id, kind, idsOf(items), minutes],
  );
  return items;
}

const cursor = (last) => ({ p_before_created_at: last?.createdAt, p_before_id: last?.id });

async function readAll(name, valuesAfter) {
  const pages = await readAllPages((last) => dataOf(member.client.rpc(name, valuesAfter(last))));
  return pages.flat();
}

const readList = () =>
  readAll('folded_notices_page', (last) => ({
    ...cursor(last),
    p_folded_since: last?.foldedSince,
  }));

const openFold = (fold) =>
  readAll('notices_page', (last = { ...fold, id: 'f'.repeat(32) }) => ({
    ...cursor(last),
    p_new_since: fold.foldedSince,
  }));

const outline = (list) => list.map((entry) => entry.count ?? entry.kind);

test.each([
  [[0, 0, 0, 0], times(4, () => 'new_item')],
  [[0, 0, 0, 0, 0], [5]],
  [[0, 3, 5, 8, 10], [5]],
  [[0, 3, 5, 8, 11], times(5, () => 'new_item')],
  [
    [0, 1, 2, 3, 4, 13],
    ['new_item', 5],
  ],
  [
    [0, 20, 20, 20, 20, 20, 60, 60, 60, 60, 60, 60],
    [6, 5, 'new_item'],
  ],
])('new items at the minutes %j are listed as %j', async (minutes, expected) => {
  await notifyAt(minutes);
  expect(outline(await readList())).toEqual(expected);
});

test('a batch of 200 buries no reminder, reminders never fold, and the badge counts notices', async () => {
  await notifyAt(
    times(5, () => 0),
    'deadline_soon',
  );
  const [read, hidden] = await notifyAt(times(200, () => 1));
  await applyMarks(member, { opportunityId: read.id, kind: 'new_item' });
  await archive(hidden);

  const list = await readList();
  expect(outline(list)).toEqual([199, ...times(5, () => 'deadline_soon')]);
  const contents = (await openFold(list[0])).map(({ item }) => item);
  expect(list[0]).toMatchObject({ unread: 198, titles: titlesOf(contents.slice(0, 3)) });
  expect(await unreadCount(member)).toBe(203);
});

test('each notice shows once, though a fold reaches back over the end of its page', async () => {
  const items = [
    ...(await notifyAt(times(90, (index) => Math.floor(index ** 2 / 20)))),
    ...(await notifyAt([500, 501, 502, 508, 509])),
    ...(await notifyAt(
      times(45, () => 505),
      'deadline_soon',
    )),
  ];
  const shown = [];
  for (const entry of await readList()) {
    const notices = entry.count ? await openFold(entry) : [entry];
    expect(notices).toHaveLength(entry.count ?? 1);
    shown.push(...notices.map(({ item }) => item.id));
  }
  expect(shown.sort()).toEqual(idsOf(items).sort());
});

test('"Mark all read" covers a fold’s contents, but not what came after it was shown', async () => {
  await notifyAt(times(30, (index) => index % 5));
  const [fold] = await readList();
  await notifyAt([6]);
  await applyMarks(member, { upTo: fold.createdAt });
  expect(await readList()).toMatchObject([{ count: 31, unread: 1 }]);
});
