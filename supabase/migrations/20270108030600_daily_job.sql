-- Queues today's reminders, and starts today's pruning.
create function public.start_daily_job() returns void
language sql security definer set search_path = '' as $$
  insert into private.notice_jobs (item_ids, kind, deadline)
  select array[id], 'deadline_soon', deadline from public.opportunities
  where status = 'published' and private.is_closing(deadline);

  update private.delivery_state
  set reminders_ran_at = now(), prune_from = '00000000-0000-0000-0000-000000000000'
  where only_row;
$$;

-- Removes one batch of new-item notices whose item closed over 90 days ago. An archived item has
-- been closed at least since its last change. Call it until "more" is false.
create function public.prune_notices() returns json
language plpgsql security definer set search_path = '' as $$
declare
  room integer := 10000;
  cutoff constant date := private.earliest_today() - 90;
  first_id constant uuid := (select prune_from from private.delivery_state);
  item_id uuid;
  removed integer;
begin
  if first_id is null then
    return json_build_object('more', false);
  end if;

  for item_id in
    select id from public.opportunities
    where id >= first_id and least(
      coalesce(deadline, end_date), case when status = 'archived' then updated_at::date end
    ) < cutoff
    order by id
  loop
    delete from public.notices where id = any (array(
      select id from public.notices where opportunity_id = item_id and kind = 'new_item'
      limit room for update skip locked
    ));
    get diagnostics removed = row_count;
    room := room - greatest(removed, 1);
    exit when room = 0;
  end loop;

  update private.delivery_state set prune_from = case when room = 0 then item_id end where only_row;
  return json_build_object('more', room = 0);
end;
$$;

revoke all on function public.start_daily_job, public.prune_notices from public, anon, authenticated;
grant execute on function public.start_daily_job, public.prune_notices to service_role;
