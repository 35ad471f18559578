-- The API does not expose this schema, and no API role may use it.
create schema private;

-- The twin of foldText in src/domain/search.js. ICU keeps it independent of the database's locale.
create function private.fold_text(p_text text) returns text
language plpgsql immutable strict parallel safe set search_path = '' as $$
declare
  apostrophes constant text := '[`\u00b4\u02b9\u02bb\u02bc\u2018-\u201b\u2032]';
  quotes constant text := '[\u00ab\u00bb\u201c-\u201f\u2033]';
  dashes constant text := '[\u2010-\u2015\u2212]';
  accents constant text := '[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u0640\u064b-\u065f\u0670]';
  invisible constant text := '[\ufe00-\ufe0f\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]';
  spaces constant text := '[\t-\r \u0085\u1680\u2028\u2029]+';
  folded text := p_text;
begin
  folded := regexp_replace(folded, apostrophes, '''', 'g');
  folded := regexp_replace(folded, quotes, '"', 'g');
  folded := lower(normalize(folded, nfkd) collate "und-x-icu");
  folded := regexp_replace(folded, dashes, '-', 'g');
  folded := regexp_replace(folded, accents || '|' || invisible, '', 'g');
  folded := replace(replace(replace(replace(folded, 'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe'), 'þ', 'th');
  folded := translate(folded, E'łøđðħŧıς\u06cc\u06a9', E'loddhtiσ\u064a\u0643');
  return normalize(btrim(regexp_replace(folded, spaces, ' ', 'g')), nfc);
end;
$$;

-- What two addresses of one page have in common.
create function private.link_key(p_url text) returns text
language plpgsql immutable strict parallel safe set search_path = '' as $$
declare
  tracking constant text := '^(utm_[^=]*|(fb|g|d|y|tt|tw)clid|msclkid|[gw]braid|igshid|mc_[ce]id'
    || '|_ga|_gl|_hsenc|_hsmi|mkt_tok|gh_src|lever-source|trk)(=|$)';
  address constant text := split_part(regexp_replace(p_url, '^https?://', '', 'i'), '#', 1);
  page constant text := split_part(address, '?', 1);
  host constant text := split_part(page, '/', 1);
  fragment constant text := split_part(p_url, '#', 2);
  parameters text;
begin
  select string_agg(parameter, '&' order by parameter collate "C") into parameters
  from string_to_table(substr(address, length(page) + 2), '&') parameter
  where parameter <> '' and parameter !~* tracking;

  return concat(
    regexp_replace(lower(host collate "und-x-icu"), '^www\.|:443$', '', 'g'),
    rtrim(substr(page, length(host) + 1), '/'),
    '?' || parameters,
    -- A fragment such as #/jobs/42 is a route, not a place on the page.
    case when fragment ~ '[/!=][^/]' then '#' || rtrim(fragment, '/') end
  );
end;
$$;
