-- The twin of tellsSavers in src/domain/notices/changeNotices.js.
create function private.queue_date_change() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  old_start constant date := case when old.deadline is null then old.starts_on end;
  new_start constant date := case when new.deadline is null then new.starts_on end;
begin
  if (old.deadline, old_start) is distinct from (new.deadline, new_start)
    and not (
      private.is_over(old.deadline, old.end_date) and private.is_over(new.deadline, new.end_date)
    )
    and exists (select from public.favorites where opportunity_id = new.id)
  then
    insert into private.notice_jobs
      (item_ids, kind, deadline, start_date, previous_deadline, previous_start_date)
    values (array[new.id], 'deadline_changed', new.deadline, new_start, old.deadline, old_start);
  end if;
  return null;
end;
$$;

create trigger queue_date_change after update on public.opportunities
  for each row when (
    old.status <> 'draft' and new.status = 'published'
    and (old.deadline, old.starts_on) is distinct from (new.deadline, new.starts_on)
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
