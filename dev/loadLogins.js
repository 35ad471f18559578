import { runSql } from '../scripts/lib/database.js';
import { signUpMember } from '../scripts/lib/supabaseClients.js';
import { loadApplications } from './loadApplications.js';
import { EDITOR, MEMBER } from './logins.js';

// The favorite that closes in 3 days gets no notice here: it is left for `npm run reminders:run`.
const ADD_NOTICES = `
  insert into notices (user_id, opportunity_id, kind, created_at, read_at)
  (
    select $1::uuid, id, 'new_item'::notice_kind, published_at,
      case when published_at < now() - interval '12 hours' then now() end
    from opportunities where status = 'published' order by published_at desc limit 7
  )
  union all
  select user_id, id, 'deadline_soon', now() - interval '1 day', null
  from favorites join opportunities on id = opportunity_id
  where user_id = $1 and deadline = $2::date + 2`;

const ADD_CHANGE_NOTICE = `
  insert into notices (user_id, opportunity_id, kind, deadline, previous_deadline)
  select user_id, id, 'deadline_changed', deadline, deadline + 8
  from favorites join opportunities on id = opportunity_id
  where user_id = $1 and status = 'published' and deadline > $2::date + 3
  order by deadline limit 1`;

/** Resolves the new account, or null when it was there already. */
async function createIfMissing(instance, login) {
  const known = await runSql(instance, 'select id from profiles where email = $1', [login.email]);
  return known.length > 0 ? null : signUpMember(instance, login);
}

export async function loadLogins(instance, today) {
  await createIfMissing(instance, EDITOR);
  const member = await createIfMissing(instance, MEMBER);
  if (!member) return;
  await loadApplications(instance, member, today);
  await runSql(instance, ADD_NOTICES, [member.id, today]);
  await runSql(instance, ADD_CHANGE_NOTICE, [member.id, today]);
}
