import { createMember, insertItems, sql } from './backend.js';
import { rowsOf } from './records.js';

/** A new member who has saved the items. Each may carry its `stage`, `note` and `steps`. */
export async function memberWithFavorites(list) {
  const member = await createMember();
  const items = await insertItems(list.map(({ stage, note, steps, ...item }) => item));
  const rows = list.map(({ stage = 'saved', note = '', steps = [] }, index) => ({
    id: items[index].id,
    stage,
    note,
    steps: steps.map((step, place) => ({ id: `step-${place}`, done: false, ...step })),
  }));
  await sql(
    `insert into favorites (user_id, opportunity_id, stage, note, steps)
     select $1, * from jsonb_to_recordset($2) as (id uuid, stage favorite_stage, note text, steps jsonb)`,
    [member.id, JSON.stringify(rows)],
  );
  return { member, items };
}

/** The member's only favorite, as the server has it. */
export const storedApplication = async (member) => (await rowsOf('favorites', member))[0];
