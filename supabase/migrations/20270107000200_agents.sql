-- Agents: their limits, links, revisions and avatars.

-- Limits count every code point; minimums leave out the white space around the text, as the app's form does.
create function private.fits(value text, shortest integer, longest integer) returns boolean
language sql immutable set search_path = '' as $$
  select char_length(value) <= longest and char_length(btrim(value,
    E' \t\n\r\f\u000b\u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a\u2028\u2029\u202f\u205f\u3000\ufeff'
  )) >= shortest
$$;

-- The body is bound when it is created, so members can pass the check without any right to this schema.
create function private.list_fits(items text[], most integer, longest integer) returns boolean
language sql immutable set search_path = ''
return cardinality(items) <= most and coalesce(array_ndims(items), 1) = 1
  and not exists (select from unnest(items) item where item is null or not private.fits(item, 1, longest));

create table public.agents (
  id uuid primary key default gen_random_uuid(),
  -- House agents have no owner.
  owner_id uuid default auth.uid() references public.users on delete cascade,
  name text not null check (private.fits(name, 2, 30)),
  avatar_key text,
  category text not null check (category in ('creation', 'image', 'study', 'research', 'life', 'roleplay')),
  role text not null check (private.fits(role, 10, 2000)),
  abilities text[] not null default '{}' check (private.list_fits(abilities, 10, 60)),
  opener text not null default '' check (char_length(opener) <= 500),
  tagline text not null default '' check (char_length(tagline) <= 120),
  starters text[] not null default '{}' check (private.list_fits(starters, 4, 120)),
  visibility text not null default 'private' check (visibility in ('private', 'shared', 'public')),
  share_token text unique,
  use_count integer not null default 0,
  revision integer not null default 1,
  created_at timestamptz not null default now(),
  updated_at timestamptz not null default now(),
  constraint avatar_is_the_owners check (avatar_key ~ ('^' || owner_id || '/[0-9a-f-]{36}$'))
);

create index agents_by_owner on public.agents (owner_id, updated_at desc, id);

alter table public.agents enable row level security;
create policy "An agent is its owner's" on public.agents to authenticated using (owner_id = (select auth.uid()));
revoke all on public.agents from anon, authenticated;
grant select, delete,
  insert (id, owner_id, name, avatar_key, category, role, abilities, opener, tagline, starters, visibility),
  update (name, avatar_key, category, role, abilities, opener, tagline, starters, visibility)
  on public.agents to authenticated;
grant all on public.agents to service_role;

create table public.agent_revisions (
  agent_id uuid not null references public.agents on delete cascade,
  revision integer not null,
  content jsonb not null,
  created_at timestamptz not null default now(),
  primary key (agent_id, revision)
);

alter table public.agent_revisions enable row level security;
create policy "History is the owner's" on public.agent_revisions for select to authenticated
  using (exists (select from public.agents a where a.id = agent_id and a.owner_id = (select auth.uid())));
revoke all on public.agent_revisions from anon, authenticated;
grant select on public.agent_revisions to authenticated;
grant all on public.agent_revisions to service_role;

-- What a revision holds. Visibility is left out, so that restoring one never publishes an agent.
create function private.agent_content(a public.agents) returns jsonb
language sql stable set search_path = '' as $$
  select jsonb_build_object('name', a.name, 'avatar_key', a.avatar_key, 'category', a.category, 'role', a.role,
    'abilities', a.abilities, 'opener', a.opener, 'tagline', a.tagline, 'starters', a.starters)
$$;

create function private.new_token() returns text
language sql set search_path = '' as $$ select replace(gen_random_uuid()::text, '-', '') $$;

create function private.stamp_agent() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  -- Going private drops the token, so sharing again never revives an old link.
  new.share_token := case when new.visibility <> 'private' and new.owner_id is not null
    then coalesce(new.share_token, private.new_token()) end;
  if tg_op = 'UPDATE' and private.agent_content(new) <> private.agent_content(old) then
    new.revision := old.revision + 1;
    new.updated_at := now();
  end if;
  return new;
end $$;

create trigger stamp before insert or update on public.agents for each row execute function private.stamp_agent();

create function private.keep_revision() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into public.agent_revisions (agent_id, revision, content)
  values (new.id, new.revision, private.agent_content(new));
  delete from public.agent_revisions where agent_id = new.id and revision <= new.revision - 20;
  return null;
end $$;

create trigger keep_first_revision after insert on public.agents
  for each row when (new.owner_id is not null) execute function private.keep_revision();
create trigger keep_next_revision after update on public.agents
  for each row when (new.revision <> old.revision) execute function private.keep_revision();

-- The one rule for who may see an agent's card and chat with it.
create function private.may_use(a public.agents, member uuid, token text) returns boolean
language sql immutable set search_path = '' as $$
  select coalesce(a.visibility = 'public' or a.owner_id = member or a.share_token = token, false)
$$;

create function public.reset_agent_link(agent uuid) returns void
language sql security definer set search_path = '' as $$
  update public.agents set share_token = private.new_token() where id = agent and owner_id = auth.uid()
$$;

-- An avatar never changes once stored, so copies and revisions share one object for as long as any needs it.
insert into storage.buckets (id, name, public, file_size_limit, allowed_mime_types)
values ('avatars', 'avatars', false, 524288, array['image/jpeg']);

-- True for `<member id>/<uuid>`, the only keys that a member may store.
create function private.is_own_key(key text) returns boolean
language sql stable set search_path = '' as $$
  select coalesce(key ~ ('^' || auth.uid() || '/[0-9a-f-]{36}$'), false)
$$;

create policy "Members add avatars" on storage.objects for insert to authenticated
  with check (bucket_id = 'avatars' and private.is_own_key(name));
create policy "Members read their avatars" on storage.objects for select to authenticated
  using (bucket_id = 'avatars' and private.is_own_key(name));

revoke all on function public.reset_agent_link from public, anon;
grant execute on function public.reset_agent_link to authenticated;
