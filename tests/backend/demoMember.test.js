import { loadLogins } from '../../dev/loadLogins.js';
import { EDITOR, MEMBER } from '../../dev/logins.js';
import { clearItems, insertItems, instance, sql } from '../support/backend.js';
import { inDays, rowsOf } from '../support/records.js';
import { insertSamples } from '../support/samples.js';

const insertListings = () =>
  insertItems(Array.from({ length: 12 }, (_, days) => ({ deadline: inDays(days) })));

afterEach(() =>
  sql('delete from auth.users where email = any ($1)', [[MEMBER.email, EDITOR.email]]),
);

test.each([
  ['the samples', insertSamples],
  ['other listings', insertListings],
])('with %s, the demo member has applications at several stages', async (_, insert) => {
  await clearItems();
  await insert();
  await loadLogins(instance, inDays(0));
  const [member] = await sql('select id from profiles where email = $1', [MEMBER.email]);
  const distinct = async (table, column) =>
    new Set((await rowsOf(table, member)).map((row) => row[column]));
  expect(await distinct('favorites', 'stage')).toEqual(
    new Set(['saved', 'applying', 'applied', 'accepted']),
  );
  expect(await distinct('notices', 'kind')).toEqual(
    new Set(['new_item', 'deadline_soon', 'deadline_changed']),
  );
});
