alter table public.opportunities add column search_organizer text
  generated always as (coalesce(private.fold_text(organizer), '')) stored;

-- Thai, Lao, Tibetan, Burmese, Khmer, Chinese and Japanese put no spaces between words.
create function private.unspaced_letters() returns text
language sql immutable parallel safe set search_path = '' as $$
  select '\u0e00-\u109f\u1780-\u17ff\u2e80-\u9fff\uf900-\ufaff\U00020000-\U0003ffff';
$$;

create function private.begins_unspaced(p_word text) returns boolean
language plpgsql immutable strict parallel safe set search_path = '' as $$
begin
  return p_word ~ ('^[' || private.unspaced_letters() || ']');
end;
$$;

-- A word begins after a space, a sign, an emoji or a letter of an unspaced script.
create function private.word_break() returns text
language sql immutable parallel safe set search_path = '' as $$
  select '[ -/:-@\[-`{-~\u00a1-\u00bf\u060c\u061b\u061f\u0964\u2000-\u2bff\U0001f000-\U0001faff'
    || private.unspaced_letters() || ']';
$$;

-- The twin of wordPattern in src/domain/feed/related.js.
create function private.word_pattern(p_word text) returns text
language plpgsql immutable strict parallel safe set search_path = '' as $$
begin
  return concat(
    case when not private.begins_unspaced(p_word) then '(?:^|' || private.word_break() || ')' end,
    (
      select string_agg(regexp_replace(letter, '[$()*+.?\[\\\]^{|}]', '\\\&'), '[ -]*')
      from string_to_table(p_word, null) letter
    )
  );
end;
$$;

-- What the index knows of an item. Unlike pg_trgm's trigrams, these keys serve two-letter terms,
-- signs, and words typed together or apart. For a course called "AI lab" they are:
--   'aila', 'ilab', 'lab', 'ab', 'b'      each run of four characters, less spaces and hyphens
--   ' a', ' ai', ' ail', ' aila', ' l'…   the first one to four from where a word begins
--   '-course'                             its category; a bare '-' would say that it has a hyphen
create function private.search_keys(p_text text, p_category public.opportunity_category)
returns tsvector
language plpgsql immutable strict parallel safe security definer cost 1000
set search_path = '' as $$
declare
  solid constant text := translate(p_text, ' -', '');
  keys text[] := array(
    select substr(solid, place, 4) from generate_series(1, char_length(solid)) place
  );
  word text;
  word_at integer := 1;
  opening text;
begin
  foreach word in array string_to_array(
    translate(regexp_replace(p_text, private.word_break(), E'\\&\n', 'g'), ' -', ''), E'\n'
  ) loop
    opening := ' ' || substr(solid, word_at, 4);
    keys := keys || array[left(opening, 2), left(opening, 3), left(opening, 4), opening];
    word_at := word_at + char_length(word);
  end loop;
  if strpos(p_text, '-') > 0 then
    keys := array_append(keys, '-');
  end if;
  return array_to_tsvector(keys || ('-' || p_category));
end;
$$;

-- As the text of a tsquery, keys that every item holding the term has.
create function private.term_keys(p_term text, p_begins_word boolean) returns text
language plpgsql immutable strict parallel safe set search_path = '' as $$
declare
  -- Keys only narrow a search, and more than this would narrow it no further.
  solid constant text := left(translate(p_term, ' -', ''), 40);
  size constant integer := char_length(solid);
  is_opening constant boolean := p_begins_word and not private.begins_unspaced(solid);
  keys text;
begin
  if size = 0 then
    return null;
  end if;
  keys := array_to_tsvector(array[case when is_opening then ' ' else '' end || left(solid, 4)]);
  -- Each key overlaps the one before, so that the same words in another order are not let through.
  for place in 4 .. size - 1 by 3 loop
    keys := concat(keys, '&', array_to_tsvector(array[substr(solid, least(place, size - 3), 4)]));
  end loop;
  return keys || case when size < 4 and not is_opening then ':*' else '' end;
end;
$$;

-- How to find the titles that hold a term. Within the term, a word begins after each space.
create function private.title_keys(p_term text) returns text
language plpgsql immutable strict parallel safe set search_path = '' as $$
declare
  keys text := coalesce(private.term_keys(p_term, false), '-');
  word text;
begin
  foreach word in array (string_to_array(p_term, ' '))[2:10] loop
    keys := keys || coalesce('&' || private.term_keys(left(word, 4), true), '');
  end loop;
  return keys;
end;
$$;

-- How to find the items that have each of the words, and those that have them run together.
-- The index slows down with every common key, so this names as few as narrow the search well.
create function private.related_keys(p_words text[]) returns tsquery[]
language plpgsql immutable strict parallel safe set search_path = '' as $$
declare
  solid constant text := array_to_string(p_words, '');
  letters_used constant integer := case when cardinality(p_words) > 2 then 4 else 40 end;
  each_word text;
  together text := private.term_keys(left(solid, 4), true);
  word text;
  seam integer := 0;
begin
  foreach word in array p_words[:10] loop
    each_word := concat_ws('&', each_word, private.term_keys(left(word, letters_used), true));
    if seam > 0 and char_length(solid) > 4 then
      together := together || '&'
        || private.term_keys(right(left(solid, greatest(seam + 2, 4)), 4), false);
    end if;
    seam := seam + char_length(word);
  end loop;
  if cardinality(p_words) = 1 then
    return array[each_word];
  end if;
  return array[each_word, together];
end;
$$;

-- Folding leaves no backtick, so no match runs from the title on into the organizer.
-- Every search reads the whole pending list, so it is kept short.
create index feed_search on public.opportunities
  using gin (private.search_keys(search_title || '`' || search_organizer, category))
  with (gin_pending_list_limit = 512) where status = 'published';
-- ANALYZE would work out the keys of 30,000 rows, for figures that the planner does not use.
alter index public.feed_search alter column 1 set statistics 0;

-- The index calls it as whoever writes an item.
grant execute on function private.search_keys to authenticated, service_role;
