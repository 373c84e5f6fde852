-- Songs, their links and their files. The `song` function adds each row, once its lyrics have been screened.

-- Leaves out the same white space as JavaScript's \s, so that this agrees with the app's counter.
create function private.lyric_chars(lyrics jsonb) returns integer
language sql immutable set search_path = '' as $$
  select coalesce(sum(char_length(regexp_replace(part ->> 'text',
    '[\t-\r \u00a0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000\ufeff]', '', 'g'))), 0)::integer
  from jsonb_array_elements(lyrics) part
$$;

create table public.songs (
  id uuid primary key,
  user_id uuid not null references public.users on delete cascade,
  title text not null check (private.fits(title, 1, 80)),
  template_id text check (char_length(template_id) <= 30),
  style text not null check (char_length(style) between 1 and 30),
  lyrics jsonb not null check (jsonb_array_length(lyrics) <= 20),
  lyric_chars integer generated always as (private.lyric_chars(lyrics)) stored check (lyric_chars between 1 and 600),
  duration_sec integer check (duration_sec between 1 and 240),
  audio_key text,
  wave_key text,
  video_key text,
  status text not null default 'draft' check (status in ('draft', 'generating', 'ready', 'failed')),
  error text,
  progress real,
  stage text,
  stems_owned boolean not null default false,
  share_token text unique,
  created_at timestamptz not null default now()
);

create index songs_by_member on public.songs (user_id, created_at desc);
create trigger drop_job after delete on public.songs for each row execute function private.drop_job();

alter table public.songs enable row level security;
create policy "A song is its member's" on public.songs to authenticated using (user_id = (select auth.uid()));
revoke all on public.songs from anon, authenticated;
grant select, delete on public.songs to authenticated;
grant all on public.songs to service_role;

-- Turning a link off drops its token, so sharing again never revives an old link.
create function public.set_song_link(song uuid, shared boolean) returns table (share_token text)
language sql security definer set search_path = '' as $$
  update public.songs s set share_token = case when shared then coalesce(s.share_token, private.new_token()) end
  where s.id = song and s.user_id = auth.uid() and s.status = 'ready' returning s.share_token
$$;

revoke all on function public.set_song_link from public, anon;
grant execute on function public.set_song_link to authenticated;

-- Four minutes of 48 kHz stereo WAV are 46 MB.
insert into storage.buckets (id, name, public, file_size_limit, allowed_mime_types)
values ('songs', 'songs', false, 50000000, array['audio/mpeg', 'audio/wav', 'video/mp4']);

create policy "Members read their songs" on storage.objects for select to authenticated
  using (bucket_id = 'songs' and private.in_own_folder(name));
