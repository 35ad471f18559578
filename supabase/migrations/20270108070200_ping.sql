-- How the app tells its own server from a Wi-Fi portal or a proxy that answers in its place.
create function public.ping() returns json
language sql immutable set search_path = '' as $$
  select json '{"service": "foothold"}';
$$;

revoke all on function public.ping from public;
grant execute on function public.ping to anon, authenticated, service_role;
