// A phone remembers what it has announced as one time. That holds only while notices become visible
// in the order of their times.
import { withConnection } from '../../../scripts/lib/database.js';
import { clearItems, createMember, insertItems, instance, sql } from '../../support/backend.js';
import { dataOf } from '../helpers.js';

const CREATE_NOTICES = 'select create_notices(false)';
const queueNotice = (item) =>
  sql("insert into private.notice_jobs (item_ids, kind) values ($1, 'new_item')", [[item.id]]);

test('a notice that commits late is still announced', async () => {
  await clearItems();
  const [member, [early, late]] = await Promise.all([createMember(), insertItems([{}, {}])]);
  const newsAfter = (time) => dataOf(member.client.rpc('unannounced_notices', { p_after: time }));

  await withConnection(instance, async (slowWriter) => {
    await slowWriter.query('begin');
    await queueNotice(early);
    await sql(CREATE_NOTICES);
    await queueNotice(late);
    await slowWriter.query(CREATE_NOTICES);

    await expect(
      sql('set lock_timeout = 50; select private.lock_delivery()'),
    ).rejects.toMatchObject({ code: '55P03' });
    await withConnection(instance, async (overtaker) => {
      await overtaker.query('set lock_timeout = 50');
      const { rows } = await overtaker.query(CREATE_NOTICES);
      expect(rows).toEqual([{ create_notices: { reminders: 0, more: true } }]);
    });
    const announced = await newsAfter(null);
    expect(announced).toMatchObject({ count: 1, first: { opportunityId: early.id } });

    await slowWriter.query('commit');
    expect(await newsAfter(announced.newestAt)).toMatchObject({
      count: 1,
      first: { opportunityId: late.id },
    });
  });
});
