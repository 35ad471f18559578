-- A device finds what changed by two times: its favorite's and its item's. Every write moves one.
create function private.stamp_favorite() returns trigger
language plpgsql set search_path = '' as $$
begin
  new.changed_at := clock_timestamp();
  return new;
end;
$$;

create trigger stamp_favorite before update on public.favorites
  for each row when (old is distinct from new) execute function private.stamp_favorite();

create function private.stamp_linked_items() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  update public.opportunities set updated_at = clock_timestamp()
  where id = any (array(select opportunity_id from changed_links))
    -- An item that this transaction wrote is new to everyone else already.
    and not xmin = pg_current_xact_id()::xid;
  return null;
end;
$$;

create trigger stamp_items_on_insert after insert on public.links
  referencing new table as changed_links execute function private.stamp_linked_items();
create trigger stamp_items_on_update after update on public.links
  referencing new table as changed_links execute function private.stamp_linked_items();
create trigger stamp_items_on_move after update on public.links
  referencing old table as changed_links execute function private.stamp_linked_items();
create trigger stamp_items_on_delete after delete on public.links
  referencing old table as changed_links execute function private.stamp_linked_items();

revoke all on function private.stamp_favorite, private.stamp_linked_items
  from public, anon, authenticated;
