create function public.list_favorites() returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  member constant uuid := private.require_member();
begin
  return private.items_json(array(
    select item.id
    from public.favorites favorite
    join public.opportunities item on item.id = favorite.opportunity_id
    where favorite.user_id = member and item.status <> 'draft'
    order by item.deadline, item.published_at desc, item.id
  ));
end;
$$;

-- Counts a member's applied batches. A request that the phone gave up on can still arrive after a
-- newer one; it then names an old version, and cannot undo the later tap.
create table private.favorite_versions (
  user_id uuid primary key references public.profiles on delete cascade,
  version integer not null
);

-- p_member names whose queue this is, so that it can never be applied under another session.
create function public.apply_favorite_changes(p_member uuid, p_changes jsonb, p_version integer)
returns json
language plpgsql security definer set search_path = '' as $$
declare
  latest integer;
  saves uuid[];
  removals uuid[];
begin
  -- The lock makes two devices of one member take turns.
  perform from public.profiles where id = p_member and id = auth.uid() for no key update;
  if not found then
    raise insufficient_privilege using message = 'Sign in as the member who made these changes.';
  end if;

  if p_changes is null or jsonb_array_length(p_changes) > 500 or exists (
    select from jsonb_to_recordset(p_changes) change (id uuid, saved boolean)
    where id is null or saved is null
  ) then
    raise invalid_parameter_value using message = 'Send up to 500 changes, each with id and saved.';
  end if;

  latest := coalesce((select version from private.favorite_versions where user_id = p_member), 0);
  if p_version is distinct from latest then
    return json_build_object('applied', false, 'version', latest);
  end if;
  insert into private.favorite_versions values (p_member, latest + 1)
  on conflict (user_id) do update set version = excluded.version;

  select array_agg(id) filter (where saved), array_agg(id) filter (where not saved)
  into saves, removals
  from (
    select distinct on (id) id, saved
    from rows from (jsonb_to_recordset(p_changes) as (id uuid, saved boolean)) with ordinality
    order by id, ordinality desc
  ) last_changes;

  -- The lock waits out a delete in progress and skips that item, where the foreign key would fail.
  insert into public.favorites (user_id, opportunity_id)
  select p_member, id from public.opportunities
  where id = any (saves) and status = 'published'
  for key share
  on conflict do nothing;

  delete from public.favorites where user_id = p_member and opportunity_id = any (removals);

  return json_build_object('applied', true, 'version', latest + 1, 'dropped', array(
    select id from unnest(saves) id
    where not exists (select from public.favorites where user_id = p_member and opportunity_id = id)
  ));
end;
$$;

revoke all on function public.list_favorites, public.apply_favorite_changes from public, anon;
grant execute on function public.list_favorites, public.apply_favorite_changes to authenticated;
