-- Stored objects that no row needs any more. The `tidy` function removes them through the Storage API.

create function public.unused_objects(member uuid) returns table (bucket text, key text)
language sql stable security definer set search_path = '' as $$
  with needed (bucket, id) as (
    select 'avatars', split_part(r.content ->> 'avatar_key', '/', 2)
    from public.agents a join public.agent_revisions r on r.agent_id = a.id where a.owner_id = member
    union all
    select 'pictures', unnest(m.image_ids)::text
    from public.threads t join public.messages m on m.thread_id = t.id where t.user_id = member)
  select o.bucket_id, o.name from storage.objects o
  where o.bucket_id in ('avatars', 'pictures') and o.name collate "C" > member || '/' and o.name collate "C" < member || '0'
    and not exists (select from needed n where (n.bucket, n.id) = (o.bucket_id, split_part(o.name, '/', 2)))
    -- A fresh upload is spared: the row that will point to it may still be on its way.
    and (o.created_at < now() - interval '1 minute' or not exists (select from public.users where id = member))
  limit 200
$$;

revoke all on function public.unused_objects from public, anon, authenticated;
grant execute on function public.unused_objects to service_role;
