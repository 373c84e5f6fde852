-- Members, and the allowance that limits how often each one generates.

-- Nothing in this schema is reachable through the API.
create schema private;

create table public.users (
  id uuid primary key references auth.users on delete cascade,
  auth_subject text not null generated always as (id::text) stored,
  display_name text not null check (char_length(display_name) between 1 and 64 and display_name ~ '\S'),
  created_at timestamptz not null default now()
);

alter table public.users enable row level security;
create policy "A member has their own row" on public.users to authenticated using (id = (select auth.uid()));
revoke all on public.users from anon, authenticated;
grant select, update (display_name) on public.users to authenticated;
grant all on public.users to service_role;

create function private.add_member() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into public.users (id, display_name)
  values (new.id, coalesce(nullif(left(split_part(new.email, '@', 1), 64), ''), 'Member'));
  return new;
end $$;

create trigger add_member after insert on auth.users for each row execute function private.add_member();

-- True for any key in the caller's own folder of a bucket.
create function private.in_own_folder(key text) returns boolean
language sql stable set search_path = '' as $$ select coalesce(starts_with(key, auth.uid() || '/'), false) $$;

create table private.allowances (
  user_id uuid primary key references public.users on delete cascade,
  opened_at timestamptz not null default now(),
  spent integer not null default 1
);
alter table private.allowances enable row level security;

-- Counts one generation. Returns the error code that stops it, or null.
create function public.spend_allowance(member uuid, per_minute integer) returns text
language plpgsql security definer set search_path = '' as $$
declare
  total integer;
begin
  insert into private.allowances as a (user_id) select id from public.users where id = member
  on conflict (user_id) do update set
    spent = case when a.opened_at > now() - interval '1 minute' then a.spent + 1 else 1 end,
    opened_at = case when a.opened_at > now() - interval '1 minute' then a.opened_at else now() end
  returning spent into total;
  return case when total is null then 'unauthenticated' when total > per_minute then 'rate_limited' end;
end $$;

revoke all on function public.spend_allowance from public, anon, authenticated;
grant execute on function public.spend_allowance to service_role;
