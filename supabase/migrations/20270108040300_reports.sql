create type public.report_reason as enum ('dead_link', 'wrong_date', 'already_closed', 'other');

-- Out of the API's reach, so that no editor can learn who sent one.
create table private.reports (
  id uuid primary key default gen_random_uuid(),
  opportunity_id uuid not null references public.opportunities on delete cascade,
  user_id uuid not null references public.profiles on delete cascade,
  reason public.report_reason not null,
  details text not null,
  created_at timestamptz not null default clock_timestamp(),
  -- A resolved report stays for a while, since it still counts towards its sender's daily limit.
  resolved boolean not null default false
);
create unique index one_open_report on private.reports (opportunity_id, user_id) where not resolved;
create index reports_by_item on private.reports (opportunity_id);
create index reports_by_sender on private.reports (user_id, created_at);

-- A second report on an item takes the place of the first, so sending one twice is harmless.
create function public.report_problem(
  p_id uuid,
  p_reason public.report_reason,
  p_details text default null
) returns json
language plpgsql security definer set search_path = '' as $$
declare
  daily_limit constant integer := 10;
  member constant uuid := private.require_member();
begin
  perform private.require_within('The report', char_length(p_details), 300);
  -- One at a time for a member, or reports sent together would each pass the limit.
  perform pg_advisory_xact_lock(hashtextextended('report ' || member, 0));

  perform from public.opportunities where id = p_id and status = 'published' for key share;
  if not found then
    return json_build_object('outcome', 'gone');
  end if;
  if daily_limit <= (
    select count(*) from private.reports
    where user_id = member and created_at > now() - interval '24 hours'
      and (resolved or opportunity_id <> p_id)
  ) then
    return json_build_object('outcome', 'limit');
  end if;

  delete from private.reports where opportunity_id = p_id and user_id = member and not resolved;
  insert into private.reports (opportunity_id, user_id, reason, details)
  values (p_id, member, p_reason, coalesce(p_details, ''));
  return json_build_object('outcome', 'sent');
end;
$$;

-- Reports that say the same are one entry, which has the id of the latest.
create function public.item_reports(p_id uuid) returns json
language plpgsql stable security definer set search_path = '' as $$
begin
  perform private.require_editor();
  return json_build_object('reports', array(
    select json_build_object(
      'id', (array_agg(id order by created_at desc))[1],
      'reason', reason, 'details', details, 'count', count(*), 'sentAt', max(created_at)
    )
    from private.reports
    where opportunity_id = p_id and not resolved
    group by reason, details
    order by count(*) desc, max(created_at) desc
    limit 50
  ));
end;
$$;

-- Resolves an entry as the editor saw it: a report that came later stays open.
create function public.resolve_report(p_id uuid, p_report_id uuid) returns json
language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_editor();
  update private.reports report set resolved = true, details = ''
  from private.reports seen
  where seen.id = p_report_id and seen.opportunity_id = p_id and not seen.resolved
    and (report.opportunity_id, report.reason, report.details) = (p_id, seen.reason, seen.details)
    and report.created_at <= seen.created_at;
  delete from private.reports where resolved and created_at < now() - interval '24 hours';
  return public.item_reports(p_id);
end;
$$;

revoke all on function public.report_problem, public.item_reports, public.resolve_report
  from public, anon;
grant execute on function public.report_problem, public.item_reports, public.resolve_report
  to authenticated;
