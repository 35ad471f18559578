-- Not checked against the links that are already stored, so their items still open and archive.
alter table public.links add constraint link_fits check (char_length(url) <= 2048) not valid;

-- Text that is not validly encoded stands for itself.
create function private.percent_decoded(p_text text) returns text
language plpgsql immutable strict set search_path = '' as $$
begin
  if strpos(p_text, '%') = 0 or p_text ~ '%(?![0-9a-fA-F]{2})' then
    return p_text;
  end if;
  begin
    return (
      select convert_from(
        string_agg(coalesce(decode(part[1], 'hex'), convert_to(part[2], 'utf8')), '' order by place),
        'utf8'
      )
      from regexp_matches(p_text, '%(..)|([^%]+)', 'g') with ordinality found (part, place)
    );
  exception when character_not_in_repertoire then
    return p_text;
  end;
end;
$$;

-- One label of a host, by RFC 3492, section 6.2. A label that is not punycode stands for itself.
create function private.punycode_decoded(p_label text) returns text
language plpgsql immutable strict set search_path = '' as $$
declare
  parts constant text[] := regexp_match(p_label, '^xn--(?:([a-z0-9-]+)-)?([a-z0-9]{1,59})$');
  decoded text := coalesce(parts[1], '');
  code integer := 128;
  bias integer := 72;
  damping integer := 700;
  place integer := 0;
  delta integer := 0;
  weight integer := 1;
  level integer := 36;
  letter text;
  digit integer;
  threshold integer;
begin
  if parts is null then
    return p_label;
  end if;
  foreach letter in array string_to_array(parts[2], null) loop
    digit := strpos('abcdefghijklmnopqrstuvwxyz0123456789', letter) - 1;
    threshold := least(greatest(level - bias, 1), 26);
    delta := delta + digit * weight;
    if digit >= threshold then
      weight := weight * (36 - threshold);
      level := level + 36;
      continue;
    end if;

    code := code + (place + delta) / (length(decoded) + 1);
    place := (place + delta) % (length(decoded) + 1) + 1;
    decoded := overlay(decoded placing chr(code) from place for 0);

    delta := delta / damping;
    delta := delta + delta / length(decoded);
    bias := 0;
    while delta > 455 loop
      delta := delta / 35;
      bias := bias + 36;
    end loop;
    bias := bias + 36 * delta / (delta + 38);
    damping := 2;
    delta := 0;
    weight := 1;
    level := 36;
  end loop;
  return case when level = 36 then decoded else p_label end;
exception when data_exception or program_limit_exceeded then
  return p_label;
end;
$$;

-- What two addresses of one page have in common: the twin of src/domain/item/linkKey.js. The index
-- runs it for whoever writes a link, and they may not use the helpers in this schema.
create or replace function private.link_key(p_url text) returns text
language plpgsql immutable strict security definer set search_path = '' as $$
declare
  -- A "ref" or "source" with a digit in it may be the number of the job itself.
  incidental constant text := '^((utm_[^=]*|(fb|g|d|y|tt|tw)clid|msclkid|[gw]braid|igshid|mc_[ce]id'
    || '|_ga|_gl|_hsenc|_hsmi|mkt_tok|gh_src|lever-[^=]*|trk|usp|lang|language|locale|hl)(=|$)'
    || '|(ref|referrer|source|src)(=[^0-9]*)?$)';
  -- Links from before the limit may be of any length.
  url constant text := left(p_url, 2048);
  address constant text := split_part(regexp_replace(url, '^https?://', '', 'i'), '#', 1);
  page constant text := split_part(address, '?', 1);
  query constant text := substr(address, length(page) + 2);
  fragment constant text := private.percent_decoded(split_part(url, '#', 2));
  host text := split_part(page, '/', 1);
  path constant text := private.percent_decoded(substr(page, length(host) + 1));
  parameters text;
begin
  host := regexp_replace(lower(host collate "und-x-icu"), '^www\.|:443$', '', 'g');
  if strpos(host, 'xn--') > 0 then
    select string_agg(private.punycode_decoded(label), '.' order by place) into host
    from string_to_table(host, '.') with ordinality labels (label, place);
  end if;
  if query <> '' then
    select string_agg(parameter, '&' order by parameter collate "C") into parameters
    from string_to_table(query, '&') written, private.percent_decoded(written) parameter
    where parameter <> '' and parameter !~* incidental;
  end if;

  return concat(
    host,
    regexp_replace(rtrim(path, '/'), '/(apply|application)$', ''),
    '?' || parameters,
    -- "#/jobs/a" is a route and "#job-17" one entry of many; "#apply" is only a place on the page.
    case when fragment ~ '[/!=][^/]|[0-9]' then '#' || rtrim(fragment, '/') end
  );
end;
$$;

reindex index public.links_by_page;

create or replace function public.find_link_duplicates(p_urls text[], p_except_id uuid default null)
returns json
language plpgsql stable security definer set search_path = '' as $$
begin
  perform private.require_editor();
  perform private.require_within('The list of links', cardinality(p_urls), 1000);
  perform private.require_within('A link', max(char_length(url)), 2048) from unnest(p_urls) url;
  return to_json(array(
    select json_build_object('url', asked.url, 'title', min(item.title))
    from unnest(p_urls) with ordinality asked (url, place)
    join public.links link on private.link_key(link.url) = private.link_key(asked.url)
    join public.opportunities item on item.id = link.opportunity_id
    where item.id is distinct from p_except_id
    group by asked.url
    order by min(asked.place)
  ));
end;
$$;
