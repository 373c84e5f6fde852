-- Slide decks. A member edits the outline directly; everything else is written by the functions.

-- An outline is a list of `{id, title, bullets, scene}` in their order. `scene` describes a picture that would suit.
create function private.outline_fits(slides jsonb) returns boolean
language sql immutable set search_path = ''
return (
  select count(distinct slide ->> 'id') = count(*) and bool_and(coalesce(
    case when jsonb_typeof(slide -> 'bullets') = 'array' then
      slide - array['id', 'title', 'bullets', 'scene'] = '{}'
      and slide ->> 'id' ~ '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'
      and jsonb_typeof(slide -> 'title') = 'string' and private.fits(slide ->> 'title', 1, 100)
      and jsonb_typeof(slide -> 'scene') = 'string' and char_length(slide ->> 'scene') <= 200
      and not slide @? 'strict $.bullets[*] ? (@.type() != "string")'
      and private.list_fits(array(select jsonb_array_elements_text(slide -> 'bullets')), 6, 160)
    end, false))
  from jsonb_array_elements(slides) slide);

create table public.decks (
  id uuid primary key,
  user_id uuid not null references public.users on delete cascade,
  source_file_id uuid references public.file_assets on delete set null,
  audience text not null default '' check (char_length(audience) <= 100),
  occasion text not null default 'report'
    check (occasion in ('report', 'launch', 'pitch', 'lesson', 'conference', 'celebration')),
  template_id text check (template_id in ('boardroom', 'spotlight', 'journal', 'meadow', 'confetti')),
  slides jsonb not null check (private.outline_fits(slides)),
  title text not null generated always as (slides -> 0 ->> 'title') stored,
  pages integer not null generated always as (jsonb_array_length(slides)) stored check (pages between 5 and 30),
  -- By slide id: `{key, width, height, source}`, or null where the member took the picture away.
  pictures jsonb not null default '{}',
  -- Rises with every change to what the slides show, so that a device knows when its downloads are out of date.
  revision integer not null default 1,
  status text not null default 'outline' check (status in ('outline', 'rendering', 'ready', 'failed')),
  error text,
  progress real,
  stage text,
  created_at timestamptz not null default now(),
  constraint rendered_with_a_template check (status = 'outline' or template_id is not null)
);

create index decks_by_member on public.decks (user_id, created_at desc);
create index decks_by_file on public.decks (source_file_id) where source_file_id is not null;

alter table public.decks enable row level security;
create policy "A deck is its member's" on public.decks to authenticated using (user_id = (select auth.uid()));
revoke all on public.decks from anon, authenticated;
grant select, delete, update (slides) on public.decks to authenticated;
grant all on public.decks to service_role;

create trigger drop_job after delete on public.decks for each row execute function private.drop_job();

create function private.revise_deck() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if (new.slides, new.template_id, new.pictures) is distinct from (old.slides, old.template_id, old.pictures) then
    new.revision := old.revision + 1;
  end if;
  return new;
end $$;

create trigger revise before update on public.decks for each row execute function private.revise_deck();

-- `request` is {deckId, pictures, replace}. Adds those pictures, and drops any whose slide has left the outline.
-- Returns the keys of the objects that the deck no longer shows.
create function public.place_deck_pictures(request jsonb) returns table (key text)
language plpgsql security definer set search_path = '' as $$
declare
  offered constant jsonb := request -> 'pictures';
  deck public.decks;
  kept jsonb;
begin
  select * into deck from public.decks where id = (request ->> 'deckId')::uuid for update;
  select coalesce(jsonb_object_agg(p.key, p.value), '{}') into kept
  from jsonb_each(case when request -> 'replace' = 'true' then deck.pictures || offered else offered || deck.pictures end) p
  where deck.slides @> jsonb_build_array(jsonb_build_object('id', p.key));
  update public.decks set pictures = kept where id = deck.id;

  return query
    select p.value ->> 'key' from unnest(array[deck.pictures, offered]) known, jsonb_each(known) p where p.value ? 'key'
    except select p.value ->> 'key' from jsonb_each(kept) p;
end $$;

revoke all on function public.place_deck_pictures from public, anon, authenticated;
grant execute on function public.place_deck_pictures to service_role;

-- A deck's pictures and exports, at `<member id>/<deck id>/<name>`.
insert into storage.buckets (id, name, public, file_size_limit, allowed_mime_types)
values ('decks', 'decks', false, 52428800,
  array['image/jpeg', 'application/pdf', 'application/vnd.openxmlformats-officedocument.presentationml.presentation']);

create policy "Members read their decks' files" on storage.objects for select to authenticated
  using (bucket_id = 'decks' and private.in_own_folder(name));
