-- Deleting an account: its rows go at once, then a job removes its objects, and last the sign-in itself.

create table private.departures (
  id uuid primary key references auth.users on delete cascade,
  user_id uuid generated always as (id) stored,
  status text not null default 'asked',
  error text,
  progress real,
  stage text
);
alter table private.departures enable row level security;

-- `request` is that of `begin_job`. One transaction, so that rows never go without a job to remove the rest.
create function public.begin_departure(request jsonb) returns jsonb
language sql security definer set search_path = '' as $$
  delete from public.users where id = (request ->> 'member')::uuid;
  insert into private.departures (id) select id from auth.users where id = (request ->> 'member')::uuid
  on conflict do nothing;
  select public.begin_job(request) - 'error';
$$;

-- Auth's log of sign-ins holds the e-mail address and outlives the user. It has no index by user, hence the timeout.
create function public.end_departure(member uuid) returns void
language sql security definer set search_path = '' set statement_timeout = '60s' as $$
  with gone as (delete from auth.users where id = member and id in (select id from private.departures) returning id)
  delete from auth.audit_log_entries where payload ->> 'actor_id' = (select id::text from gone)
$$;

-- A deleted member's token works until it expires. Foreign keys stop new rows; this stops new objects.
create policy "Only members store objects" on storage.objects as restrictive for insert to authenticated
  with check (exists (select from public.users where id = (select auth.uid())));

revoke all on function public.begin_departure, public.end_departure from public, anon, authenticated;
grant execute on function public.begin_departure, public.end_departure to service_role;
