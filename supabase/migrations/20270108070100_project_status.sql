-- What `npm run project:check` reads. The schemas of pg_cron, Vault and the CLI may each be absent.
create function public.project_status() returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  migrations json;
  jobs json;
  secrets json;
begin
  if to_regclass('supabase_migrations.schema_migrations') is not null then
    select json_agg(version) into migrations from supabase_migrations.schema_migrations;
  end if;

  if to_regclass('cron.job') is not null then
    select json_object_agg(job.jobname, json_build_object(
      'active', job.active,
      'lastRun', (
        select json_build_object(
          'at', start_time, 'failed', status = 'failed', 'message', return_message
        )
        from cron.job_run_details
        where jobid = job.jobid and status in ('succeeded', 'failed')
        order by runid desc limit 1
      )
    )) into jobs
    from cron.job where job.jobname is not null;
  end if;

  -- Of the key, only whether it has a secret key's form.
  if to_regclass('vault.decrypted_secrets') is not null then
    select json_build_object(
      'projectUrl', max(decrypted_secret) filter (where name = 'project_url'),
      'hasSecretKey', bool_or(name = 'secret_key' and decrypted_secret ~ '^(sb_secret_|eyJ)\S+$')
    ) into secrets
    from vault.decrypted_secrets where name in ('project_url', 'secret_key');
  end if;

  return (
    select json_build_object(
      'now', now(),
      'migrations', coalesce(migrations, '[]'),
      'jobs', coalesce(jobs, '{}'),
      'vault', coalesce(secrets, '{}'),
      'editors', (select count(*) from public.profiles where is_editor),
      'hasGateway', has_gateway,
      'installedAt', installed_at,
      'remindersRanAt', reminders_ran_at,
      'noticesWaitingSince', (select min(queued_at) from private.notice_jobs),
      'pushesWaitingSince', (select min(first_at) from private.push_outbox)
    )
    from private.delivery_state
  );
end;
$$;

revoke all on function public.project_status from public, anon, authenticated;
grant execute on function public.project_status to service_role;
