import { localToday, shiftDay } from '../../src/domain/dates.js';
import { sql } from './backend.js';

export const inDays = (days) => shiftDay(localToday(), days);

const ids = (items) => items.map(({ id }) => id);

export const addFavorites = (member, items) =>
  sql('insert into favorites (user_id, opportunity_id) select $1, unnest($2::uuid[])', [
    member.id,
    ids(items),
  ]);

export const addNotices = (member, items, { kind = 'new_item', daysAgo = 0, read = false } = {}) =>
  sql(
    `insert into notices (user_id, opportunity_id, kind, created_at, read_at)
     select $1, unnest($2::uuid[]), $3, now() - make_interval(days => $4), case when $5 then now() end`,
    [member.id, ids(items), kind, daysAgo, read],
  );

export const archive = (item) =>
  sql("update opportunities set status = 'archived' where id = $1", [item.id]);

export const remove = (item) => sql('delete from opportunities where id = $1', [item.id]);

export const rowsOf = (table, member) =>
  sql(`select * from ${table} where user_id = $1`, [member.id]);

export const favoriteIds = async (member) =>
  (await rowsOf('favorites', member)).map((row) => row.opportunity_id);

/** Ends every session of the member on the server, the app's among them. */
export const revokeSessions = (member) => member.client.auth.signOut({ scope: 'global' });
