-- Drawings: a prompt, and the pictures that a long job makes of it.

create table public.image_gens (
  id uuid primary key,
  user_id uuid not null references public.users on delete cascade,
  prompt text not null check (private.fits(prompt, 1, 2000)),
  ratio text not null default '1:1' check (ratio in ('1:1', '3:4', '16:9')),
  image_count integer not null default 1 check (image_count between 1 and 4),
  storage_keys text[] not null default '{}',
  status text not null default 'asked' check (status in ('asked', 'generating', 'ready', 'failed')),
  error text,
  progress real,
  stage text,
  created_at timestamptz not null default now()
);

create index image_gens_by_member on public.image_gens (user_id, created_at desc);
create trigger drop_job after delete on public.image_gens for each row execute function private.drop_job();

-- Members cannot insert or update, so every stored prompt has had its verdict.
alter table public.image_gens enable row level security;
create policy "A drawing is its member's" on public.image_gens to authenticated using (user_id = (select auth.uid()));
revoke all on public.image_gens from anon, authenticated;
grant select, delete on public.image_gens to authenticated;
grant all on public.image_gens to service_role;

-- Each picture is at `<member id>/<drawing id>/<picture id>.<extension>`.
insert into storage.buckets (id, name, public, file_size_limit, allowed_mime_types)
values ('drawings', 'drawings', false, 10485760, array['image/jpeg', 'image/png', 'image/webp']);

create policy "Members read their drawings" on storage.objects for select to authenticated
  using (bucket_id = 'drawings' and private.in_own_folder(name));

-- `request` is that of `begin_job`, with an `order` for a new drawing. One transaction, so that no row lacks its job.
create function public.begin_drawing(request jsonb) returns jsonb
language sql security definer set search_path = '' as $$
  insert into public.image_gens (id, user_id, prompt, ratio, image_count)
  select (request ->> 'id')::uuid, (request ->> 'member')::uuid, asked.prompt, asked.ratio, asked.count
  from jsonb_to_record(request -> 'order') asked (prompt text, ratio text, count integer)
  where request ? 'order'
  on conflict do nothing;
  select public.begin_job(request);
$$;

-- Answers with the share of the pictures that now exist, or null if this one is not needed any more.
create function public.add_drawing_picture(drawing uuid, key text) returns real
language sql security definer set search_path = '' as $$
  update public.image_gens set storage_keys = array_append(storage_keys, key)
  where id = drawing and cardinality(storage_keys) < image_count
  returning cardinality(storage_keys)::real / image_count
$$;

revoke all on function public.begin_drawing, public.add_drawing_picture from public, anon, authenticated;
grant execute on function public.begin_drawing, public.add_drawing_picture to service_role;
