-- Rows as release 1.0.0 allowed them, awkward ones included.
insert into auth.users (id, email) values
  ('00000000-0000-0000-0000-0000000000a1', 'reader@example.org'),
  ('00000000-0000-0000-0000-0000000000a2', 'collector@example.org');
update profiles set place = 'Алматы' where email = 'reader@example.org';
update notification_prefs set categories = '{grant}', push_enabled = false
where user_id = '00000000-0000-0000-0000-0000000000a1';

insert into opportunities (title, category, description, status, deadline, start_date) values
  ('Closing soon', 'grant', 'Text', 'published', current_date + 3, null),
  ('Closed long ago', 'course', '<p>Text</p>', 'published', '1000-01-01', null),
  ('No deadline', 'event', repeat('学', 5000), 'published', null, current_date - 30),
  (E'Withdrawn \u202e\u0007', 'olympiad', 'Text', 'archived', current_date + 9, null),
  ('Bare draft', 'internship', '', 'draft', null, null);
insert into links (opportunity_id, label, url, position)
select id, 'Apply', 'https://example.org/' || repeat(md5(title), 100), 4
from opportunities where category in ('grant', 'olympiad');

insert into favorites (user_id, opportunity_id)
select '00000000-0000-0000-0000-0000000000a1', id from opportunities where status <> 'draft';
insert into private.favorite_versions values ('00000000-0000-0000-0000-0000000000a1', 7);
insert into notices (user_id, opportunity_id, kind)
select user_id, opportunity_id, unnest(enum_range(null::notice_kind)) from favorites;
insert into device_tokens (user_id, token, platform) select id, email, 'ios' from profiles;

insert into private.notice_jobs (opportunity_id, kind, with_push)
select id, 'new_item', true from opportunities where category = 'grant';
insert into private.push_outbox (device_id, opportunity_id, kind)
select device.id, opportunity_id, kind from device_tokens device join notices using (user_id);

-- One member is past the limit on favorites, which 1.0.0 did not have.
with many as (
  insert into opportunities (title, category, description, status, deadline)
  select 'Item ' || number, 'scholarship', 'Text', 'published', current_date + 50
  from generate_series(1, 5001) number
  returning id
)
insert into favorites (user_id, opportunity_id)
select '00000000-0000-0000-0000-0000000000a2', id from many;
