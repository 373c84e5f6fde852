-- Files and links that members have analysed: the upload, the text that was read from it, and what the AI made of it.

create table public.file_assets (
  id uuid primary key,
  user_id uuid not null default auth.uid() references public.users on delete cascade,
  kind text not null,
  format text not null,
  name text not null check (char_length(name) between 1 and 255),
  url text check (url ~ '^https?://' and char_length(url) <= 4000),
  -- In bytes. They are stored in parts of 6 MiB, at `<storage key>/0`, `/1` and so on.
  size integer not null default 0,
  parts integer not null generated always as (ceil(size / 6291456.0)) stored,
  storage_key text not null generated always as (user_id::text || '/' || id::text) stored,
  char_count integer not null default 0 check (char_count <= 1000000),
  duration_sec integer check (duration_sec <= 10800),
  status text not null default 'uploading' check (status in ('uploading', 'processing', 'ready', 'failed')),
  error text check (error ~ '^[a-z_]{1,40}$'),
  progress real not null default 0,
  stage text not null default 'uploading',
  created_at timestamptz not null default now(),
  check ((kind = 'link') = (url is not null)),
  check (size between 0 and case when kind in ('audio', 'video') then 500 else 25 end * 1048576),
  check (case kind
    when 'document' then format in ('pdf', 'docx', 'doc', 'xlsx', 'xls', 'csv', 'tsv', 'txt', 'md')
    when 'audio' then format in ('mp3', 'wav', 'm4a')
    when 'video' then format in ('mp4', 'mov')
    when 'link' then format in ('html', 'pdf')
    else false end)
);

create index file_assets_by_member on public.file_assets (user_id, created_at desc);
create trigger drop_job after delete on public.file_assets for each row execute function private.drop_job();

create table public.file_analyses (
  file_id uuid primary key references public.file_assets on delete cascade,
  intro text not null,
  mindmap jsonb not null,
  key_points text[] not null
);

-- Level 0, joined in order, is a file's text. While it is summarised, each further level has notes on the one below.
create table public.file_passages (
  file_id uuid not null references public.file_assets on delete cascade,
  level integer not null,
  n integer not null,
  text text not null,
  folded text not null,
  -- For a recording, the same words as a list of `{startMs, endMs, text}`.
  subtitles jsonb,
  primary key (file_id, level, n)
);

-- Notes are of no use once the analysis is ready, and after a refusal nothing is kept.
create function private.drop_passages() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  delete from public.file_passages where file_id = new.id and (level > 0 or new.error = 'refused');
  return null;
end $$;

create trigger drop_passages after update on public.file_assets for each row
  when (new.status = 'ready' or new.error = 'refused') execute function private.drop_passages();

alter table public.file_assets enable row level security;
alter table public.file_analyses enable row level security;
alter table public.file_passages enable row level security;

create policy "A member has their own files" on public.file_assets to authenticated
  using (user_id = (select auth.uid()));
create policy "A member reads the analyses of their files" on public.file_analyses for select to authenticated
  using (exists (select from public.file_assets f where f.id = file_id));
create policy "A member reads the text of their files" on public.file_passages for select to authenticated
  using (level = 0 and exists (select from public.file_assets f where f.id = file_id));

revoke all on public.file_assets, public.file_analyses, public.file_passages from anon, authenticated;
grant select, delete, insert (id, kind, format, name, url, size) on public.file_assets to authenticated;
grant select on public.file_analyses, public.file_passages to authenticated;
grant all on public.file_assets, public.file_analyses, public.file_passages to service_role;

insert into storage.buckets (id, name, public, file_size_limit, allowed_mime_types)
values ('files', 'files', false, 6291456, array['application/octet-stream']);

create policy "Members add the parts of a file that they are uploading" on storage.objects for insert to authenticated
  with check (bucket_id = 'files' and name in (
    select f.storage_key || '/' || generate_series(0, f.parts - 1) from public.file_assets f
    where f.stage = 'uploading'));
create policy "Members read their files" on storage.objects for select to authenticated
  using (bucket_id = 'files' and private.in_own_folder(name));

create function private.missing_parts(f public.file_assets) returns integer[]
language sql stable set search_path = '' as $$
  select array(select n from generate_series(0, f.parts - 1) n where not exists (
    select from storage.objects o where o.bucket_id = 'files' and o.name = f.storage_key || '/' || n) order by n)
$$;

-- Records how far the caller's upload is, or the `failure` that stopped it. Returns the parts that are still missing.
create function public.report_upload(file uuid, failure text default null) returns integer[]
language sql security definer set search_path = '' as $$
  update public.file_assets f set
    status = case when failure is null then 'uploading' else 'failed' end, error = failure,
    progress = 1 - cardinality(private.missing_parts(f)) / greatest(f.parts, 1)::real
  where f.id = file and f.user_id = auth.uid() and f.stage = 'uploading'
  returning private.missing_parts(f)
$$;

-- `begin_job` for a file, once all of it has arrived.
create function public.begin_analysis(request jsonb) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  file public.file_assets;
begin
  select * into file from public.file_assets
  where id = (request ->> 'id')::uuid and user_id = (request ->> 'member')::uuid for update;
  if file.error = 'refused' then
    return '{"error": "refused"}';
  elsif private.missing_parts(file) <> '{}' then
    return '{"error": "upload_stopped"}';
  end if;
  update public.file_assets set stage = 'reading' where id = file.id and stage = 'uploading';
  return public.begin_job(request);
end $$;

create function public.put_passages(request jsonb) returns void
language sql security definer set search_path = '' as $$
  insert into public.file_passages (file_id, level, n, text, folded, subtitles)
  select (request ->> 'file')::uuid, (request ->> 'level')::integer, p.n, p.text, private.fold(p.text), p.subtitles
  from jsonb_to_recordset(request -> 'passages') p (n integer, text text, subtitles jsonb)
  on conflict (file_id, level, n) do update set
    text = excluded.text, folded = excluded.folded, subtitles = excluded.subtitles
$$;

-- Up to `budget` characters of a file, in order: its opening, which has the title or the column headings, then the
-- passages that hold the rarest of the `terms` with their neighbours, then passages from all through it.
create function public.match_passages(file uuid, terms text[], budget integer) returns text[]
language sql stable security definer set search_path = '' as $$
  with passages as materialized (
    -- Joining on nothing unpacks a compressed value once, instead of once for each term.
    select n, char_length(text) chars, folded || '' folded, count(*) over () total
    from public.file_passages where file_id = file and level = 0),
  search_terms as materialized (select distinct private.fold(term) term from unnest(terms) term),
  -- A union, not a join: before `file_passages` is analysed, the planner joins these with a quadratic nested loop.
  term_scores as (
    select n, chars, total, ln((total + 1) / count(*) over (partition by term)::real) rarity
    from passages, search_terms where strpos(folded, term) > 0
    union all
    select n, chars, total, 0 from passages),
  scored as (select n, chars, total, sum(rarity) score from term_scores group by n, chars, total),
  ranked as (
    select n, chars, total, greatest(score, 0.4 * max(score) over (order by n rows between 1 preceding and 1 following)) rank
    from scored),
  chosen as (
    select n, sum(chars) over (order by n > 0, round(rank) desc, (total - 1 - n) % greatest(total / 5, 1), n) used
    from ranked)
  select array(
    select (select p.text from public.file_passages p where (p.file_id, p.level, p.n) = (file, 0, c.n))
    from chosen c where c.used <= budget order by c.n)
$$;

revoke all on function public.report_upload, public.begin_analysis, public.put_passages, public.match_passages
  from public, anon, authenticated;
grant execute on function public.report_upload to authenticated;
grant execute on function public.begin_analysis, public.put_passages, public.match_passages to service_role;
