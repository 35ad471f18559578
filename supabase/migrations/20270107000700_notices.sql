create index notices_newest on public.notices (user_id, created_at, id);
create index notices_unread on public.notices (user_id) where read_at is null;

create function public.notices_page(
  p_before_created_at timestamptz default null,
  p_before_id uuid default null
) returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  member constant uuid := private.require_member();
  before_time constant timestamptz := coalesce(p_before_created_at, 'infinity');
begin
  return to_json(array(
    select json_build_object(
      'id', id, 'kind', kind, 'opportunityId', opportunity_id, 'createdAt', created_at,
      'readAt', read_at, 'item', public.get_opportunity(opportunity_id)
    )
    from public.notices
    where user_id = member and (created_at, id) < (before_time, p_before_id)
    order by created_at desc, id desc
    limit 20
  ));
end;
$$;

create function public.unread_notice_count() returns integer
language plpgsql stable security definer set search_path = '' as $$
declare
  member constant uuid := private.require_member();
begin
  return (select count(*) from public.notices where user_id = member and read_at is null);
end;
$$;

revoke all on function public.notices_page, public.unread_notice_count from public, anon;
grant execute on function public.notices_page, public.unread_notice_count to authenticated;
