create or replace function public.save_opportunity(
  p_item jsonb,
  p_expected_updated_at timestamptz default null
) returns json
language plpgsql security definer set search_path = '' as $$
declare
  sent record;
  stored json;
  must_keep_link boolean;
begin
  perform private.require_editor();
  perform private.require_within('A link', max(char_length(link ->> 'url')), 2048)
  from jsonb_path_query(p_item, '$.links[*]') link;
  perform private.require_within('The item', char_length(p_item::text), 50000);

  select * into sent from jsonb_to_record(p_item) as (
    id uuid, title text, category public.opportunity_category, description text, organizer text,
    "startDate" date, "endDate" date, deadline date, rolling boolean, links jsonb
  );
  sent.description := coalesce(sent.description, '');

  if p_expected_updated_at is null then
    insert into public.opportunities
      (id, title, category, description, organizer, start_date, end_date, deadline, rolling)
    values (
      sent.id, sent.title, sent.category, sent.description, sent.organizer,
      sent."startDate", sent."endDate", sent.deadline, coalesce(sent.rolling, false)
    )
    on conflict (id) do nothing;
  else
    update public.opportunities set
      title = sent.title, category = sent.category, description = sent.description,
      organizer = sent.organizer, start_date = sent."startDate", end_date = sent."endDate",
      deadline = sent.deadline,
      -- Left out, it stays as it is until the item is given a deadline.
      rolling = coalesce(sent.rolling, rolling and sent.deadline is null)
    where id = sent.id and updated_at = p_expected_updated_at
    returning status <> 'draft' and exists (select from public.links where opportunity_id = sent.id)
    into must_keep_link;
  end if;

  if not found then
    stored := private.item_json(sent.id);
    return json_build_object(
      'outcome', case when stored is null then 'gone' else 'conflict' end, 'item', stored
    );
  end if;

  delete from public.links where opportunity_id = sent.id;
  insert into public.links (opportunity_id, label, url, position)
  select sent.id, link ->> 'label', link ->> 'url', place - 1
  from jsonb_array_elements(sent.links) with ordinality listed (link, place);
  if must_keep_link and not found then
    raise check_violation using message = 'A published item keeps at least one link.';
  end if;

  return json_build_object('outcome', 'saved', 'item', private.item_json(sent.id));
exception
  -- A missing title, an unknown category and 30 February break the rules like any other value.
  when data_exception or not_null_violation then
    raise check_violation using message = sqlerrm;
end;
$$;
