drop function public.publish_opportunity, public.start_deadline_reminders, public.create_notices,
  public.claim_pushes, public.settle_pushes, private.advance_notice_job, private.next_recipients;

-- A notice keeps the dates that it speaks of. The start date counts only when there is no deadline.
alter table public.notices
  add column deadline date,
  add column start_date date,
  add column previous_deadline date,
  add column previous_start_date date;

create function private.reminder_lead_days() returns integer
language sql immutable
return 3;

-- An older reminder takes its item's deadline, unless that has plainly moved since.
update public.notices notice set deadline = item.deadline
from public.opportunities item
where item.id = notice.opportunity_id and notice.kind = 'deadline_soon'
  and item.deadline - (notice.created_at at time zone 'UTC')::date
    between 0 and private.reminder_lead_days();

create table private.delivery_state (
  only_row boolean primary key default true check (only_row),
  installed_at timestamptz not null default now(),
  -- The gateway is a secret of the Edge Functions, so they record here whether they have one.
  has_gateway boolean not null default false,
  reminders_ran_at timestamptz,
  pushes_held_until timestamptz,
  -- The item that today's pruning has come to; null when it is done.
  prune_from uuid
);
insert into private.delivery_state default values;

create function private.has_gateway() returns boolean
language sql stable
return (select has_gateway from private.delivery_state where only_row);

create function private.record_gateway(p_has_gateway boolean) returns void
language sql set search_path = '' as $$
  update private.delivery_state set has_gateway = p_has_gateway where has_gateway <> p_has_gateway;
$$;

-- Notices have one writer at a time, so they commit in the order of created_at. That lets one
-- timestamp say which notices were pushed, announced or shown.
create function private.lock_delivery() returns void
language sql set search_path = '' as $$
  select pg_advisory_xact_lock('private.notice_jobs'::regclass::oid::bigint);
$$;

-- Editors only ever add jobs, so a save never waits for a batch. Items that are published together
-- share a job, and so reach each member together.
alter table private.notice_jobs drop constraint notice_jobs_pkey;
alter table private.notice_jobs rename opportunity_id to item_ids;
alter table private.notice_jobs
  alter item_ids type uuid[] using array[item_ids],
  drop with_push,
  add id bigint generated always as identity primary key,
  add queued_at timestamptz not null default clock_timestamp(),
  add deadline date,
  add start_date date,
  add previous_deadline date,
  add previous_start_date date;
create index notice_jobs_in_turn on private.notice_jobs ((kind = 'new_item'), id);

update private.notice_jobs job set deadline = item.deadline
from public.opportunities item
where item.id = job.item_ids[1] and job.kind = 'deadline_soon';

-- One row a device: it is owed word of its member's notices from first_at to last_at. Which of them
-- are still worth a push is decided when it is due.
create table private.device_outbox (
  device_id uuid constraint push_outbox_by_device primary key,
  first_at timestamptz not null,
  last_at timestamptz not null,
  -- The last_at of the push that a worker is sending now.
  claimed_through timestamptz,
  attempts integer not null default 0,
  due_at timestamptz not null default now(),
  expires_at timestamptz not null default now() + interval '7 days'
);

-- A push used to expire 12 hours after its notice was made.
insert into private.device_outbox (device_id, first_at, last_at)
select device_id, min(expires_at) - interval '12 hours', max(expires_at) - interval '12 hours'
from private.push_outbox group by device_id;

drop table private.push_outbox;
alter table private.device_outbox rename to push_outbox;
create index push_outbox_in_turn on private.push_outbox (attempts, due_at);
