create type public.favorite_stage as enum ('saved', 'applying', 'applied', 'accepted', 'declined');

-- Up to 20 of { id, text, done }, each with its own id.
create function private.is_checklist(p_steps jsonb) returns boolean
language plpgsql immutable set search_path = '' as $$
begin
  if jsonb_typeof(p_steps) <> 'array' then
    return false;
  end if;
  return jsonb_array_length(p_steps) <= 20 and jsonb_array_length(p_steps) = (
    select count(distinct step -> 'id')
    from jsonb_array_elements(p_steps) step
    where step = jsonb_build_object(
        'id', step ->> 'id', 'text', step ->> 'text', 'done', coalesce(step -> 'done' = 'true', false)
      )
      and char_length(step ->> 'id') between 1 and 36
      and char_length(step ->> 'text') <= 100 and step ->> 'text' ~ '\S'
  );
end;
$$;

revoke all on function private.is_checklist from public, anon;
-- A constraint runs with the caller's rights.
grant execute on function private.is_checklist to authenticated, service_role;

alter table public.favorites
  add column stage public.favorite_stage not null default 'saved',
  add column note text not null default '' check (char_length(note) <= 2000),
  -- What a second device wrote, when the two texts together would not fit in the note.
  add column other_note text not null default '' check (char_length(other_note) <= 10000),
  -- The spell of typing that wrote the note, which may go on over its own text.
  add column note_edit text check (char_length(note_edit) <= 36),
  add column steps jsonb not null default '[]' check (steps = '[]' or private.is_checklist(steps)),
  add column changed_at timestamptz not null default now();

grant insert (stage, note, steps), update (stage, note, other_note, steps)
  on public.favorites to authenticated;

-- An application goes on after its item is archived, so only a new row needs a published item.
drop policy "Members own their favorites, and add published items only" on public.favorites;
create policy "Members own their favorites" on public.favorites
  to authenticated using (user_id = (select auth.uid()));
create policy "Members add published items only" on public.favorites
  as restrictive for insert to authenticated with check (private.is_published(opportunity_id));

alter table public.notification_prefs
  add column alarm_days smallint[] not null default '{7,1,0}'
    check (alarm_days <@ '{14,7,1,0}' and cardinality(alarm_days) <= 4),
  add column alarm_hour smallint not null default 9 check (alarm_hour between 0 and 23);
