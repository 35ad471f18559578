create function private.is_editor() returns boolean
language sql stable security definer set search_path = '' as $$
  select exists (select from public.profiles where id = auth.uid() and is_editor);
$$;

-- A policy on favorites cannot read opportunities itself, since their policy reads favorites.
create function private.is_published(p_id uuid) returns boolean
language sql stable security definer set search_path = '' as $$
  select exists (select from public.opportunities where id = p_id and status = 'published');
$$;

-- A deleted account's JWT stays valid until it expires, so the profile is the proof.
create function private.require_member() returns uuid
language plpgsql stable set search_path = '' as $$
begin
  if not exists (select from public.profiles where id = auth.uid()) then
    raise insufficient_privilege using message = 'Sign in to do this.';
  end if;
  return auth.uid();
end;
$$;

create function private.require_editor() returns void
language plpgsql stable set search_path = '' as $$
begin
  if not private.is_editor() then
    raise insufficient_privilege using message = 'Only editors can do this.';
  end if;
end;
$$;

create function private.can_see(p_id uuid, p_status public.opportunity_status) returns boolean
language plpgsql stable security definer set search_path = '' as $$
begin
  if p_status = 'published' or private.is_editor() then
    return true;
  end if;
  return p_status = 'archived'
    and exists (select from public.favorites where user_id = auth.uid() and opportunity_id = p_id);
end;
$$;

-- Policies, indexes and generated columns run these with the caller's rights.
grant execute on function private.is_editor, private.is_published, private.can_see,
  private.fold_text, private.link_key to authenticated, service_role;

alter table public.profiles enable row level security;
alter table public.opportunities enable row level security;
alter table public.links enable row level security;
alter table public.favorites enable row level security;
alter table public.notices enable row level security;
alter table public.notification_prefs enable row level security;
alter table public.device_tokens enable row level security;

-- Projects differ in what new tables are granted, so start from nothing.
revoke all on public.profiles, public.opportunities, public.links, public.favorites,
  public.notices, public.notification_prefs, public.device_tokens from anon, authenticated;
grant all on public.profiles, public.opportunities, public.links, public.favorites,
  public.notices, public.notification_prefs, public.device_tokens to service_role;

grant select, update (display_name, place) on public.profiles to authenticated;
create policy "Members own their profile" on public.profiles
  to authenticated using (id = (select auth.uid()));

grant select on public.opportunities to anon, authenticated;
grant
  insert (id, title, category, description, organizer, start_date, end_date, deadline, status, created_by),
  update (title, category, description, organizer, start_date, end_date, deadline, status),
  delete
  on public.opportunities to authenticated;
create policy "Guests read published items" on public.opportunities
  for select to anon using (status = 'published');
create policy "Members read what they may see" on public.opportunities
  for select to authenticated using (status = 'published' or private.can_see(id, status));
create policy "Editors add drafts" on public.opportunities
  for insert to authenticated
  with check ((select private.is_editor()) and status = 'draft' and created_by = (select auth.uid()));
create policy "Editors change items" on public.opportunities
  for update to authenticated using ((select private.is_editor()));
create policy "Editors delete items" on public.opportunities
  for delete to authenticated using ((select private.is_editor()));

grant select on public.links to anon, authenticated;
grant insert, update (label, url, position), delete on public.links to authenticated;
create policy "Links show with their item" on public.links
  for select to anon, authenticated
  using (exists (select from public.opportunities item where item.id = links.opportunity_id));
create policy "Editors write links" on public.links
  to authenticated using ((select private.is_editor()));

grant select, insert (user_id, opportunity_id), delete on public.favorites to authenticated;
create policy "Members own their favorites, and add published items only" on public.favorites
  to authenticated
  using (user_id = (select auth.uid()))
  with check (user_id = (select auth.uid()) and private.is_published(opportunity_id));

grant select, update (read_at) on public.notices to authenticated;
create policy "Members own their notices" on public.notices
  to authenticated using (user_id = (select auth.uid()));

grant select, update (push_enabled, categories, deadline_reminders)
  on public.notification_prefs to authenticated;
create policy "Members own their preferences" on public.notification_prefs
  to authenticated using (user_id = (select auth.uid()));

grant select, insert (user_id, token, platform), delete on public.device_tokens to authenticated;
create policy "Members own their devices" on public.device_tokens
  to authenticated using (user_id = (select auth.uid()));
