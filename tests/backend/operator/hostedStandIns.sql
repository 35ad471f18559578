-- As much of a hosted project as the migrations lean on.
create role anon;
create role authenticated;
create role service_role;

create schema extensions;

create schema auth;
create table auth.users (id uuid primary key, email text, raw_user_meta_data jsonb);
create function auth.uid() returns uuid language sql stable return null::uuid;

create schema vault;
create table vault.secrets (name text unique, secret text);
create view vault.decrypted_secrets as select name, secret as decrypted_secret from vault.secrets;
create function vault.create_secret(new_secret text, new_name text) returns void
language sql as 'insert into vault.secrets values (new_name, new_secret)';

-- A hosted project installs these as its superuser, on behalf of the role that asks.
create extension pg_cron;
create extension pg_net with schema extensions;

create role postgres login createdb createrole bypassrls;
alter database postgres owner to postgres;
grant usage on schema auth, cron, extensions, net, vault to postgres;
grant all on auth.users, cron.job_run_details to postgres;
grant select on cron.job to postgres;
grant all on all functions in schema cron to postgres;
grant all on all tables in schema net, vault to postgres;
grant all on all sequences in schema net to postgres;
