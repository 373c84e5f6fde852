-- Purchases of a song's stems, and the job that makes the stems of each verified one.

-- A row begins as an order. Its id is made by the server and travels with the payment, which ties a transaction to one song
-- and one member for good: no later row can have that id, even after this one is deleted.
create table public.stem_purchases (
  id uuid primary key,
  song_id uuid references public.songs on delete set null,
  user_id uuid not null references public.users on delete cascade,
  product_id text not null,
  store text check (store in ('apple', 'google')),
  transaction_id text check (char_length(transaction_id) between 1 and 1000),
  status text not null default 'pending' check (status in ('pending', 'verified', 'failed', 'refunded')),
  stem_keys text[] not null default '{}',
  created_at timestamptz not null default now(),
  unique (store, transaction_id)
);

create index stem_purchases_by_member on public.stem_purchases (user_id, created_at desc);
create index stem_purchases_by_song on public.stem_purchases (song_id);

create table public.stem_jobs (
  id uuid primary key references public.stem_purchases on delete cascade,
  song_id uuid not null references public.songs on delete cascade,
  user_id uuid not null references public.users on delete cascade,
  status text not null default 'waiting' check (status in ('waiting', 'separating', 'ready', 'failed')),
  error text,
  progress real,
  stage text
);

create index stem_jobs_by_member on public.stem_jobs (user_id);
create index stem_jobs_by_song on public.stem_jobs (song_id);
create trigger drop_job after delete on public.stem_jobs for each row execute function private.drop_job();

alter table public.stem_purchases enable row level security;
alter table public.stem_jobs enable row level security;
create policy "A purchase is its member's" on public.stem_purchases for select to authenticated
  using (user_id = (select auth.uid()));
create policy "A stem job is its member's" on public.stem_jobs for select to authenticated
  using (user_id = (select auth.uid()));

-- What the app shows. An order that never reached a store is left out.
create view public.purchases with (security_invoker) as
  select p.id, p.song_id, s.title, p.status, p.created_at, j.status as job_status, j.error, j.progress
  from public.stem_purchases p
  left join public.songs s on s.id = p.song_id
  left join public.stem_jobs j on j.id = p.id
  where p.transaction_id is not null;

revoke all on public.stem_purchases, public.stem_jobs, public.purchases from anon, authenticated;
grant select on public.stem_purchases, public.stem_jobs, public.purchases to authenticated;
grant all on public.stem_purchases, public.stem_jobs, public.purchases to service_role;

-- Records what a store says of a transaction: `{member, store, transactionId, orderId, state}`, where the state is
-- paid, pending or revoked. Returns the purchase, or nothing if the member has none that it can belong to.
create function public.settle_purchase(receipt jsonb) returns setof public.stem_purchases
language plpgsql security definer set search_path = '' as $$
declare
  purchase public.stem_purchases;
begin
  update public.stem_purchases set
    store = receipt ->> 'store', transaction_id = receipt ->> 'transactionId',
    created_at = case when transaction_id is null then now() else created_at end,
    stem_keys = case when receipt ->> 'state' = 'paid' then stem_keys else '{}' end,
    status = case
      -- Apple can reverse a refund. Google only forgets one, after 30 days.
      when status = 'refunded' and store = 'google' then 'refunded'
      when receipt ->> 'state' = 'paid' then 'verified'
      when status in ('verified', 'refunded') then 'refunded'
      when receipt ->> 'state' = 'pending' then 'pending'
      else 'failed' end
  where user_id = (receipt ->> 'member')::uuid and (
    (store, transaction_id) = (receipt ->> 'store', receipt ->> 'transactionId')
    or id::text = lower(receipt ->> 'orderId') and song_id is not null and status in ('pending', 'failed'))
  returning * into purchase;
  if not found then
    return;
  end if;

  if purchase.status = 'verified' and purchase.song_id is not null then
    insert into public.stem_jobs (id, song_id, user_id) values (purchase.id, purchase.song_id, purchase.user_id)
    on conflict do nothing;
  else
    delete from public.stem_jobs where id = purchase.id;
  end if;
  update public.songs s
  set stems_owned = exists (select from public.stem_purchases p where p.song_id = s.id and p.status = 'verified')
  where s.id = purchase.song_id;
  return next purchase;
end $$;

revoke all on function public.settle_purchase from public, anon, authenticated;
grant execute on function public.settle_purchase to service_role;

-- No policy opens this bucket: the `stems` function signs a stem only after asking the store again.
insert into storage.buckets (id, name, public, file_size_limit, allowed_mime_types)
values ('stems', 'stems', false, 10485760, array['audio/mpeg']);
