create function private.create_member() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  given_name constant text :=
    btrim(regexp_replace(new.raw_user_meta_data ->> 'display_name', '\s+', ' ', 'g'));
  mailbox constant text := split_part(new.email, '@', 1);
begin
  insert into public.profiles (id, email, display_name)
  values (new.id, new.email, left(coalesce(nullif(given_name, ''), mailbox), 60));
  insert into public.notification_prefs (user_id) values (new.id);
  return null;
end;
$$;

create trigger create_member after insert on auth.users
  for each row execute function private.create_member();

create function private.copy_email() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  update public.profiles set email = new.email where id = new.id;
  return null;
end;
$$;

create trigger copy_email after update of email on auth.users
  for each row when (new.email <> old.email) execute function private.copy_email();

-- One statement on the stored list, so that quick changes to several switches all land.
create function public.set_category_alerts(p_category public.opportunity_category, p_enabled boolean)
returns json
language plpgsql security definer set search_path = '' as $$
declare
  member constant uuid := private.require_member();
  chosen json;
begin
  update public.notification_prefs
  set categories = array(
    select category from unnest(enum_range(null::public.opportunity_category)) category
    where case when category = p_category then p_enabled else category = any (categories) end
  )
  where user_id = member
  returning to_json(categories) into chosen;
  return chosen;
end;
$$;

-- A token that changes hands gets a new id, which voids the last owner's receipt and waiting pushes.
create function public.register_device(p_token text, p_platform public.device_platform) returns uuid
language plpgsql security definer set search_path = '' as $$
declare
  member constant uuid := private.require_member();
  receipt uuid;
begin
  insert into public.device_tokens as known (user_id, token, platform)
  values (member, p_token, p_platform)
  on conflict (token) do update set
    id = case when known.user_id = member then known.id else excluded.id end,
    user_id = member,
    platform = p_platform,
    updated_at = now()
  returning id into receipt;
  return receipt;
end;
$$;

-- Open to guests: the id is a receipt only the owner saw, so a phone that signed out offline can
-- finish the removal later.
create function public.release_device(p_id uuid, p_token text) returns boolean
language plpgsql security definer set search_path = '' as $$
begin
  delete from public.device_tokens where id = p_id and token = p_token;
  return found;
end;
$$;

revoke all on function public.set_category_alerts, public.register_device, public.release_device
  from public, anon;
grant execute on function public.set_category_alerts, public.register_device to authenticated;
grant execute on function public.release_device to anon, authenticated;
