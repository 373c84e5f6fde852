-- Writings and their versions. The AI adds versions; a member edits any of them in place, and none is ever removed.

create table public.writings (
  id uuid primary key,
  user_id uuid not null references public.users on delete cascade,
  title text not null check (private.fits(title, 1, 80)),
  template_id text not null,
  fields jsonb not null default '{}',
  current_version integer not null default 1,
  created_at timestamptz not null default now()
);

create index writings_by_member on public.writings (user_id, created_at desc);

alter table public.writings enable row level security;
create policy "A writing is its member's" on public.writings to authenticated using (user_id = (select auth.uid()));
revoke all on public.writings from anon, authenticated;
grant select, delete on public.writings to authenticated;
grant all on public.writings to service_role;

create table public.writing_versions (
  writing_id uuid not null references public.writings on delete cascade,
  n integer not null check (n between 1 and 200),
  id uuid not null default gen_random_uuid(),
  text text not null check (private.fits(text, 1, 50000)),
  action text not null check (action in ('generate', 'rewrite', 'continue', 'expand', 'shorten', 'summarize')),
  at timestamptz not null default now(),
  -- How often it has been edited by hand, and the id that a device gave the latest of those edits.
  revision integer not null default 0,
  edit_id uuid,
  primary key (writing_id, n),
  unique (writing_id, id)
);

alter table public.writing_versions enable row level security;
create policy "Versions follow their writing" on public.writing_versions for select to authenticated
  using (exists (select from public.writings w where w.id = writing_id and w.user_id = (select auth.uid())));
revoke all on public.writing_versions from anon, authenticated;
grant select on public.writing_versions to authenticated;
grant all on public.writing_versions to service_role;

-- A writing as the app shows it: the whole text of the current version, and the opening of each.
create function private.writing_view(writing uuid, member uuid) returns jsonb
language sql stable set search_path = '' as $$
  select jsonb_build_object('title', w.title, 'currentVersion', c.n, 'text', c.text, 'revision', c.revision,
    'versions', (
      select jsonb_agg(jsonb_build_object(
        'id', v.id, 'n', v.n, 'action', v.action, 'at', v.at, 'edited', v.revision > 0, 'opening', left(v.text, 100)
      ) order by v.n) from public.writing_versions v where v.writing_id = w.id))
  from public.writings w join public.writing_versions c on (c.writing_id, c.n) = (w.id, w.current_version)
  where w.id = writing and w.user_id = member
$$;

-- Makes a text the newest and current version, unless its id is already there. The caller has locked the writing.
create function private.append_version(writing uuid, version_id uuid, words text, made_by text) returns void
language sql set search_path = '' as $$
  with added as (
    insert into public.writing_versions (writing_id, n, id, text, action)
    select writing, coalesce(max(n), 0) + 1, version_id, words, made_by
    from public.writing_versions where writing_id = writing
    on conflict do nothing returning n)
  update public.writings set current_version = added.n from added where id = writing
$$;

-- What the AI needs for a version: the `text` of version `from`, if one is named. For a version that an earlier
-- attempt has stored it answers with the `written` writing, and for one that cannot be made with an `error`.
create function public.writing_source(request jsonb) returns jsonb
language sql stable security definer set search_path = '' as $$
  select case
    when bool_or(w.user_id <> (request ->> 'member')::uuid) then '{"error": "not_found"}'
    when bool_or(v.id = (request ->> 'versionId')::uuid) then jsonb_build_object('written',
      private.writing_view((request ->> 'writingId')::uuid, (request ->> 'member')::uuid))
    when count(*) >= 200 then '{"error": "too_many_versions"}'
    when not request ? 'from' then '{}'
    when bool_or(v.n = (request ->> 'from')::integer)
      then jsonb_build_object('text', max(v.text) filter (where v.n = (request ->> 'from')::integer))
    else '{"error": "not_found"}' end
  from public.writings w join public.writing_versions v on v.writing_id = w.id
  where w.id = (request ->> 'writingId')::uuid
$$;

-- Stores what the AI wrote. A writing comes into being with its first version, so a failure leaves no row.
create function public.add_writing_version(request jsonb) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  member constant uuid := request ->> 'member';
  writing constant uuid := request ->> 'writingId';
begin
  if request ->> 'action' = 'generate' then
    insert into public.writings (id, user_id, title, template_id, fields)
    values (writing, member, request ->> 'title', request ->> 'templateId', request -> 'fields')
    on conflict do nothing;
  end if;
  perform from public.writings where id = writing and user_id = member for update;
  if found then
    perform private.append_version(writing, (request ->> 'versionId')::uuid, request ->> 'text', request ->> 'action');
  end if;
  return private.writing_view(writing, member);
end $$;

create function public.writing_by_id(writing uuid) returns jsonb
language sql stable security definer set search_path = '' as $$ select private.writing_view(writing, auth.uid()) $$;

create function public.revert_writing(writing uuid, version integer) returns jsonb
language sql security definer set search_path = '' as $$
  update public.writings w set current_version = v.n from public.writing_versions v
  where w.id = writing and w.user_id = auth.uid() and (v.writing_id, v.n) = (writing, version);
  select private.writing_view(writing, auth.uid());
$$;

-- `edit` is {id, n, revision, text}: new words for version n, typed over that revision of it. If another device has
-- edited the version since, they become a version of their own, so that neither edit is lost.
create function public.edit_writing(writing uuid, edit jsonb) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  edit_key constant uuid := edit ->> 'id';
  base public.writing_versions;
  target uuid;
begin
  select v.* into base from public.writings w join public.writing_versions v on v.writing_id = w.id
  where w.id = writing and w.user_id = auth.uid() and v.n = (edit ->> 'n')::integer for update;
  if not found then
    return private.writing_view(writing, auth.uid());
  end if;

  -- An edit that arrives again, because its reply was lost, goes where it went before.
  select id into target from public.writing_versions where writing_id = writing and edit_id = edit_key;
  if target is null and base.revision = (edit ->> 'revision')::integer then
    target := base.id;
  elsif target is null then
    target := gen_random_uuid();
    perform private.append_version(writing, target, base.text, base.action);
  end if;

  with edited as (
    update public.writing_versions set text = edit ->> 'text', revision = revision + 1, edit_id = edit_key
    where writing_id = writing and id = target returning n)
  update public.writings set current_version = edited.n from edited where id = writing;
  return private.writing_view(writing, auth.uid());
end $$;

revoke all on function public.writing_source, public.add_writing_version, public.writing_by_id, public.revert_writing,
  public.edit_writing from public, anon, authenticated;
grant execute on function public.writing_by_id, public.revert_writing, public.edit_writing to authenticated;
grant execute on function public.writing_source, public.add_writing_version to service_role;
