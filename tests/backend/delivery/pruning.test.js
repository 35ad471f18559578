import { waitFor } from '../../../scripts/lib/waitFor.js';
import { insertItems, operator, sql } from '../../support/backend.js';
import {
  addCrowd,
  callAsOperator,
  clearEverything,
  countRows,
  dataOf,
  inDays,
  times,
} from '../helpers.js';

beforeEach(clearEverything);

const notifyEveryone = (kind) =>
  sql(
    `insert into notices (user_id, opportunity_id, kind)
     select profiles.id, opportunities.id, $1 from profiles, opportunities`,
    [kind],
  );

const pruningFinished = () =>
  waitFor('pruning', () => countRows('private.delivery_state where prune_from is null'));

test('the daily job removes new-item notices 90 days after their item closed, and no others', async () => {
  await addCrowd(1);
  const longAgo = inDays(-93);
  await insertItems([
    { title: 'Closed', deadline: longAgo },
    { title: 'Ended', deadline: null, startDate: longAgo, endDate: longAgo },
    { title: 'Archived', status: 'archived' },
    { title: 'Archived lately', status: 'archived' },
    { title: 'Closed lately', deadline: inDays(-88) },
    { title: 'Only started', deadline: null, startDate: longAgo },
  ]);
  await sql("update opportunities set updated_at = $1 where title <> 'Archived lately'", [longAgo]);
  await notifyEveryone('new_item');
  await notifyEveryone('deadline_soon');

  await callAsOperator('deadline-reminders');
  await pruningFinished();

  const kept =
    await sql(`select title from notices join opportunities on opportunities.id = opportunity_id
    where kind = 'new_item' order by title`);
  expect(kept.map(({ title }) => title)).toEqual([
    'Archived lately',
    'Closed lately',
    'Only started',
  ]);
  expect(await countRows("notices where kind = 'deadline_soon'")).toBe(6);
});

test('it goes in batches, and picks up inside an item', async () => {
  await addCrowd(150);
  await insertItems(times(70, () => ({ deadline: inDays(-100) })));
  await notifyEveryone('new_item');
  await dataOf(operator.rpc('start_daily_job'));

  expect(await dataOf(operator.rpc('prune_notices'))).toEqual({ more: true });
  expect(await countRows('notices')).toBe(500);
  await callAsOperator('continue-delivery');
  await pruningFinished();
  expect(await countRows('notices')).toBe(0);
});
