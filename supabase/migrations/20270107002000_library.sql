-- The Library: all that a member has made, as one list; and the stored objects that nothing needs any more.

create view private.library (kind, source, id, user_id, title, status, error, progress, created_at) as
  select 'file', tableoid, id, user_id, name, status, error, progress, created_at from public.file_assets
  union all select 'deck', tableoid, id, user_id, title, status, error, progress, created_at from public.decks
  union all select 'drawing', tableoid, id, user_id, prompt, status, error, progress, created_at from public.image_gens
  union all select 'song', tableoid, id, user_id, title, status, error, progress, created_at from public.songs
  union all select 'writing', tableoid, id, user_id, title, 'ready', null, 1::real, created_at from public.writings;

-- The caller's items, newest first, 30 a page.
create function public.list_library(of_kind text default null, skip integer default 0)
returns table (kind text, id uuid, title text, status text, error text, progress real, created_at timestamptz)
language sql stable security definer set search_path = '' as $$
  select l.kind, l.id, left(l.title, 100), l.status, l.error, coalesce(l.progress, 0), l.created_at
  from private.library l
  where l.user_id = (select auth.uid()) and (of_kind is null or l.kind = of_kind)
  order by l.created_at desc, l.id offset skip limit 30
$$;

create function public.remove_from_library(item uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
  home regclass;
begin
  for home in select source from private.library where id = item and user_id = auth.uid() loop
    execute format('delete from %s where id = $1', home) using item;
  end loop;
end $$;

-- Objects can be removed only through the Storage API, so the functions ask for them here, a batch at a time.
create function public.unused_objects(member uuid) returns table (bucket text, key text)
language sql stable security definer set search_path = '' as $$
  with needed (id) as (
    select id::text from private.library where user_id = member
    union all
    select split_part(r.content ->> 'avatar_key', '/', 2)
    from public.agents a join public.agent_revisions r on r.agent_id = a.id where a.owner_id = member
    union all
    select unnest(m.image_ids)::text
    from public.threads t join public.messages m on m.thread_id = t.id where t.user_id = member)
  select o.bucket_id, o.name from storage.buckets b join storage.objects o on o.bucket_id = b.id
  where o.name collate "C" > member || '/' and o.name collate "C" < member || '0'
    and not exists (select from needed where needed.id = split_part(o.name, '/', 2))
    -- Avatars and photos are uploaded before the row that names them is saved, so a fresh one is spared.
    and (b.id not in ('avatars', 'pictures') or o.created_at < now() - interval '1 minute'
      or not exists (select from public.users u where u.id = member))
  limit 200
$$;

revoke all on function public.list_library, public.remove_from_library, public.unused_objects
  from public, anon, authenticated;
grant execute on function public.list_library, public.remove_from_library to authenticated;
grant execute on function public.unused_objects to service_role;
