import { clearItems, createMember, insertItem, operator, sql } from '../../support/backend.js';
import { BROKEN_RULE, dataOf, errorCodeOf, publish, readItem, updateItem } from '../helpers.js';

const storedStart = async ({ id }) =>
  (await dataOf(operator.from('opportunities').select('start_date').eq('id', id).single()))
    .start_date;

let editor;

async function change(item, changes) {
  await dataOf(updateItem(editor.client, item, changes));
  return readItem(editor.client, item);
}

beforeAll(async () => {
  await clearItems();
  editor = await createMember({ editor: true });
});

test('publishing gives an undated rolling item a start date that no Item shows', async () => {
  const draft = await insertItem({ rolling: true, status: 'draft' });
  expect(await storedStart(draft)).toBeNull();
  await publish(editor, draft);
  const item = await readItem(editor.client, draft);
  expect(item).toMatchObject({ status: 'published', rolling: true, startDate: null });
  expect(await storedStart(item)).toBe(new Date(item.publishedAt).toISOString().slice(0, 10));
});

test('that date stays hidden through edits, until an editor enters one, even the same', async () => {
  const item = await insertItem({ rolling: true, publishedAt: '2027-01-05T10:00:00Z' });
  for (const changes of [{ title: 'Renamed' }, { status: 'archived' }, { status: 'published' }]) {
    expect((await change(item, changes)).startDate).toBeNull();
  }
  expect((await change(item, { start_date: '2027-01-05' })).startDate).toBe('2027-01-05');
  expect((await change(item, { start_date: null })).startDate).toBeNull();
});

test('an end date is never refused for coming before that date', async () => {
  const item = await insertItem({ rolling: true, publishedAt: '2027-01-05T10:00:00Z' });
  expect(await change(item, { end_date: '2027-01-01' })).toMatchObject({
    startDate: null,
    endDate: '2027-01-01',
  });
});

test('a rolling item has no deadline, and needs a date to stop rolling', async () => {
  const item = await insertItem({ rolling: true });
  for (const changes of [{ deadline: '2027-02-01' }, { rolling: false }]) {
    expect(await errorCodeOf(updateItem(editor.client, item, changes))).toBe(BROKEN_RULE);
  }
  await change(item, { rolling: false, deadline: '2027-02-01' });
  expect(await storedStart(item)).toBeNull();
});

test.each([
  ['day - 1', 'null', true],
  ['day', 'null', false],
  ['null', 'day - 1', true],
  ['day', 'day - 1', false],
  ['null', 'null', false],
])(
  'with `day` the date furthest behind, deadline %s and end %s is over: %s',
  async (deadline, end, over) => {
    const rows = await sql(`
    select private.is_over(${deadline}, ${end}) as over
    from cast(now() at time zone 'Etc/GMT+12' as date) as day`);
    expect(rows).toEqual([{ over }]);
  },
);
