create type public.opportunity_category as enum
  ('course', 'event', 'internship', 'grant', 'olympiad', 'scholarship');
create type public.opportunity_status as enum ('draft', 'published', 'archived');
create type public.notice_kind as enum ('new_item', 'deadline_soon');
create type public.device_platform as enum ('ios', 'android');

create table public.profiles (
  id uuid primary key references auth.users on delete cascade,
  email text not null,
  display_name text not null check (char_length(display_name) <= 60 and display_name ~ '\S'),
  place text check (char_length(place) <= 80),
  is_editor boolean not null default false,
  created_at timestamptz not null default now()
);

create table public.opportunities (
  id uuid primary key default gen_random_uuid(),
  title text not null check (char_length(title) <= 140 and char_length(btrim(title)) >= 3),
  category public.opportunity_category not null,
  description text not null default '' check (char_length(description) <= 5000),
  organizer text check (char_length(organizer) <= 100),
  -- The bounds keep out what Postgres takes as a date and the app cannot show, such as infinity.
  start_date date check (start_date between '1000-01-01' and '2999-12-31'),
  end_date date check (end_date between '1000-01-01' and '2999-12-31'),
  deadline date check (deadline between '1000-01-01' and '2999-12-31'),
  status public.opportunity_status not null default 'draft',
  published_at timestamptz,
  created_by uuid default auth.uid() references public.profiles on delete set null,
  updated_at timestamptz not null default now(),
  search_title text generated always as (private.fold_text(title)) stored,
  constraint ends_after_start check (end_date >= start_date),
  constraint published_has_description check (status = 'draft' or description ~ '\S'),
  constraint published_has_date check (status = 'draft' or coalesce(deadline, start_date) is not null)
);
create index opportunities_by_author on public.opportunities (created_by);

create table public.links (
  id uuid primary key default gen_random_uuid(),
  opportunity_id uuid not null references public.opportunities on delete cascade,
  label text not null check (char_length(label) <= 40 and label ~ '\S'),
  url text not null check (
    url ~ '^https://[^./?#:@\\]+(\.[^./?#:@\\]+)+\.?(:[0-9]+)?([/?#]|$)' and url !~ '[\s\u00a0]'
  ),
  -- With the unique pair below, this also caps an item at five links.
  position integer not null check (position between 0 and 4),
  unique (opportunity_id, position)
);

create table public.favorites (
  user_id uuid not null default auth.uid() references public.profiles on delete cascade,
  opportunity_id uuid not null references public.opportunities on delete cascade,
  created_at timestamptz not null default now(),
  primary key (user_id, opportunity_id)
);
create index favorites_by_item on public.favorites (opportunity_id, user_id) include (created_at);

create table public.notices (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references public.profiles on delete cascade,
  opportunity_id uuid not null references public.opportunities on delete cascade,
  kind public.notice_kind not null,
  created_at timestamptz not null default now(),
  read_at timestamptz,
  unique (opportunity_id, kind, user_id)
);

create table public.notification_prefs (
  user_id uuid primary key references public.profiles on delete cascade,
  push_enabled boolean not null default true,
  categories public.opportunity_category[] not null
    default enum_range(null::public.opportunity_category)
    check (cardinality(categories) <= 6 and array_position(categories, null) is null),
  deadline_reminders boolean not null default true
);

create table public.device_tokens (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null default auth.uid() references public.profiles on delete cascade,
  token text not null unique check (octet_length(token) between 1 and 2048),
  platform public.device_platform not null,
  updated_at timestamptz not null default now()
);
create index device_tokens_by_member on public.device_tokens (user_id) include (id);
