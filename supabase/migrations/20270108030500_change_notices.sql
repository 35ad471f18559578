-- The dates that savers last heard of, for an item that was edited while archived.
create table private.dates_before_archiving (
  item_id uuid primary key references public.opportunities on delete cascade,
  deadline date,
  starts_on date
);

-- The twin of tellsSavers in src/domain/notices/changeNotices.js. A move is no news while the item
-- is archived, so it is told when the item is back.
create function private.queue_date_change() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  known private.dates_before_archiving;
  known_start date;
  new_start constant date := case when new.deadline is null then new.starts_on end;
begin
  if new.status = 'archived' then
    insert into private.dates_before_archiving values (old.id, old.deadline, old.starts_on)
    on conflict do nothing;
    return null;
  end if;

  delete from private.dates_before_archiving where item_id = old.id returning * into known;
  if not found then
    known := (old.id, old.deadline, old.starts_on);
  end if;
  known_start := case when known.deadline is null then known.starts_on end;

  if (known.deadline, known_start) is distinct from (new.deadline, new_start)
    and not (
      private.is_over(known.deadline, old.end_date) and private.is_over(new.deadline, new.end_date)
    )
    and exists (select from public.favorites where opportunity_id = new.id)
  then
    insert into private.notice_jobs
      (item_ids, kind, deadline, start_date, previous_deadline, previous_start_date)
    values (array[new.id], 'deadline_changed', new.deadline, new_start, known.deadline, known_start);
  end if;
  return null;
end;
$$;

create trigger queue_date_change after update on public.opportunities
  for each row when (
    old.status <> 'draft' and (old.deadline, old.starts_on) is distinct from (new.deadline, new.starts_on)
    or old.status = 'archived' and new.status = 'published'
  )
  execute function private.queue_date_change();

create function private.queue_withdrawal() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if not private.is_over(old.deadline, old.end_date)
    and exists (select from public.favorites where opportunity_id = new.id)
  then
    insert into private.notice_jobs (item_ids, kind) values (array[new.id], 'withdrawn');
  end if;
  return null;
end;
$$;

create trigger queue_withdrawal after update of status on public.opportunities
  for each row when (old.status = 'published' and new.status = 'archived')
  execute function private.queue_withdrawal();

create function private.take_back_withdrawal() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  -- Waits for a batch that still takes the item for archived.
  perform private.lock_delivery();
  delete from private.notice_jobs where kind = 'withdrawn' and item_ids = array[new.id];
  delete from public.notices where opportunity_id = new.id and kind = 'withdrawn' and read_at is null;
  return null;
end;
$$;

create trigger take_back_withdrawal after update of status on public.opportunities
  for each row when (old.status = 'archived' and new.status = 'published')
  execute function private.take_back_withdrawal();
