-- Long jobs. Each works on one row, its subject, whose table has the columns
--   id uuid, user_id uuid, status text, error text, progress real, stage text
-- Members read those; the cursor and the lease stay here.

create table private.jobs (
  subject text not null,
  id uuid not null,
  user_id uuid not null references auth.users on delete cascade,
  -- The Edge Function that does its steps.
  runner text not null,
  cursor jsonb not null,
  -- Whoever holds this may do the next step. It is null once the job has failed, which keeps the cursor for Retry.
  lease uuid unique,
  lease_until timestamptz,
  failures integer not null default 0,
  -- A job without a deadline is never given up.
  deadline timestamptz,
  primary key (subject, id)
);

create index jobs_by_lapse on private.jobs (lease_until) where lease is not null;
create index jobs_by_member on private.jobs (user_id);
alter table private.jobs enable row level security;

create function private.lease_end() returns timestamptz
language sql stable as $$ select now() + interval '12 seconds' $$;

-- Copies the keys that `state` has to the job's subject. False if the subject is gone.
create function private.show_job(job private.jobs, state jsonb) returns boolean
language plpgsql set search_path = '' as $$
declare
  shown integer;
begin
  execute format('update %s set status = coalesce($2 ->> ''status'', status), error = $2 ->> ''error'',
    progress = coalesce(($2 ->> ''progress'')::real, progress), stage = coalesce($2 ->> ''stage'', stage)
    where id = $1', job.subject::regclass) using job.id, state;
  get diagnostics shown = row_count;
  return shown > 0;
end $$;

-- Starts a job, or resumes a failed one. A subject in none of the statuses `from` is left as it is.
create function public.begin_job(request jsonb) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  status text;
  job private.jobs;
begin
  execute format('select status from %s where id = $1 and user_id = $2 for update', (request ->> 'table')::regclass)
    into status using (request ->> 'id')::uuid, (request ->> 'member')::uuid;
  if status is null then
    return jsonb_build_object('error', 'not_found');
  elsif not request -> 'from' ? status then
    return '{}';
  end if;

  insert into private.jobs as j (subject, id, user_id, runner, cursor, lease, lease_until, deadline)
  values (request ->> 'table', (request ->> 'id')::uuid, (request ->> 'member')::uuid, request ->> 'runner',
    coalesce(request -> 'cursor', '{}'), gen_random_uuid(), private.lease_end(),
    now() + (request ->> 'minutes')::real * interval '1 minute')
  on conflict (subject, id) do update set
    user_id = excluded.user_id, runner = excluded.runner, cursor = coalesce(request -> 'cursor', j.cursor),
    lease = excluded.lease, lease_until = excluded.lease_until, deadline = excluded.deadline, failures = 0
  returning * into job;
  perform private.show_job(job, jsonb_build_object('status', request -> 'status',
    'progress', case when request ? 'cursor' or job.cursor = '{}' then 0 end));
  return jsonb_build_object('lease', job.lease);
end $$;

-- Swaps a lease for a new one, so that an invocation that arrives twice does its step once.
create function public.take_job(request jsonb) returns table (id uuid, member uuid, cursor jsonb, lease uuid)
language sql security definer set search_path = '' as $$
  update private.jobs set lease = gen_random_uuid(), lease_until = private.lease_end()
  where lease = (request ->> 'lease')::uuid returning id, user_id, cursor, lease
$$;

-- Renews a lease, and records whichever of `cursor`, `progress`, `stage`, `done` and `error` is given.
-- Answers with the job's `state`: running, ended, or lost to a deletion or another holder.
create function public.save_job(request jsonb) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  job private.jobs;
  failure text;
  shown jsonb := request - 'error' - 'cursor';
begin
  -- A deletion locks the subject and then the job. Any other order here could deadlock with it.
  select * into job from private.jobs where lease = (request ->> 'lease')::uuid;
  if found then
    execute format('select from %s where id = $1 for no key update', job.subject::regclass) using job.id;
  end if;

  update private.jobs set
    cursor = coalesce(request -> 'cursor', cursor), lease_until = private.lease_end(),
    failures = case when request ? 'error' then failures + 1 when request ? 'cursor' then 0 else failures end
  where lease = (request ->> 'lease')::uuid returning * into job;
  if not found then
    return '{"state": "lost"}';
  end if;

  if request ? 'done' then
    shown := '{"status": "ready", "progress": 1}';
  elsif job.deadline is not null and (job.deadline < now() or job.failures >= 3 or request -> 'final' = 'true') then
    failure := case when job.deadline < now() then 'timed_out' else request ->> 'error' end;
    shown := jsonb_build_object('status', 'failed', 'error', failure);
    update private.jobs set lease = null where lease = job.lease;
  end if;

  if not private.show_job(job, shown) or request ? 'done' then
    delete from private.jobs where (subject, id) = (job.subject, job.id);
  end if;
  return jsonb_build_object('failures', job.failures,
    'state', case when request ? 'done' or failure is not null then 'ended' else 'running' end);
end $$;

-- Counts a failure against each job whose function has died, and hands out new leases for those that go on.
create function public.revive_jobs() returns table (runner text, lease uuid)
language plpgsql security definer set search_path = '' as $$
declare
  lapsed uuid;
begin
  for lapsed in
    select j.lease from private.jobs j where j.lease is not null and j.lease_until < now()
    order by j.lease_until limit 10 for update skip locked
  loop
    perform public.save_job(jsonb_build_object('lease', lapsed, 'error', 'job_interrupted'));
    return query update private.jobs j set lease = gen_random_uuid() where j.lease = lapsed returning j.runner, j.lease;
  end loop;
end $$;

-- Every subject's table has this as an `after delete` trigger.
create function private.drop_job() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  delete from private.jobs where subject = tg_table_schema || '.' || tg_table_name and id = old.id;
  return null;
end $$;

revoke all on function public.begin_job, public.take_job, public.save_job, public.revive_jobs
  from public, anon, authenticated;
grant execute on function public.begin_job, public.take_job, public.save_job, public.revive_jobs to service_role;
