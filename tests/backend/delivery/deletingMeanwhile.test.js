import { withConnection } from '../../../scripts/lib/database.js';
import { waitFor } from '../../../scripts/lib/waitFor.js';
import { insertItems, instance, sql } from '../../support/backend.js';
import { addCrowd, clearEverything, countRows, idsOf } from '../helpers.js';
import { createNotices } from './steps.js';

const DELETE = 'delete from opportunities where id = $1';

async function createAllNotices() {
  while ((await createNotices()).more);
}

afterAll(clearEverything);

test('a bulk delete that crosses a batch of notices fails neither, and the rest are told', async () => {
  await clearEverything();
  await addCrowd(1);
  const [first, second, kept] = idsOf(await insertItems([{}, {}, {}]));
  await sql(
    `insert into private.notice_jobs (item_ids, kind)
     select array[id], 'new_item' from unnest($1::uuid[]) id`,
    [[first, second, kept]],
  );

  await withConnection(instance, async (connection) => {
    async function finishDeleting() {
      await waitFor('the batch to meet the delete', () => countRows('pg_locks where not granted'));
      await connection.query(DELETE, [first]);
      await connection.query('commit');
    }
    await connection.query('begin');
    await connection.query(DELETE, [second]);
    await Promise.all([createAllNotices(), finishDeleting()]);
  });

  expect(await sql('select opportunity_id as id from notices')).toEqual([{ id: kept }]);
});
