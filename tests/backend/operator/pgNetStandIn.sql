-- pg_net's own signature, over a table in place of the network.
create schema net;
create table net.requests (id bigserial, url text, headers jsonb, body jsonb, timeout_ms integer);

create function net.http_post(
  url text,
  body jsonb default '{}',
  params jsonb default '{}',
  headers jsonb default '{"Content-Type": "application/json"}',
  timeout_milliseconds integer default 5000
) returns bigint language sql as $$
  insert into net.requests (url, headers, body, timeout_ms)
  values (url, headers, body, timeout_milliseconds) returning id;
$$;
