-- Threads and messages, and the access to an agent that a thread carries.

create table public.threads (
  id uuid primary key,
  user_id uuid not null references public.users on delete cascade,
  agent_id uuid references public.agents on delete set null,
  -- Set for good once a thread has had an agent, so it can say whose answers it holds after the agent is gone.
  agent_name text,
  -- The link that the member came by. It is checked again on every send.
  share_token text,
  -- The file that its answers draw on: the latest one attached. As with an agent, its name outlasts it.
  file_id uuid references public.file_assets on delete set null,
  file_name text,
  title text not null check (private.fits(title, 1, 80)),
  updated_at timestamptz not null default now()
);

create index threads_by_member on public.threads (user_id, updated_at desc, id);
create index threads_by_agent on public.threads (agent_id, user_id);
create index threads_by_file on public.threads (file_id) where file_id is not null;

alter table public.threads enable row level security;
create policy "A thread is its member's" on public.threads to authenticated using (user_id = (select auth.uid()));
revoke all on public.threads from anon, authenticated;
grant select, delete, update (title) on public.threads to authenticated;
grant all on public.threads to service_role;

create table public.messages (
  id uuid primary key default gen_random_uuid(),
  thread_id uuid not null references public.threads on delete cascade,
  -- A question and its answer share a turn.
  turn integer not null,
  role text not null check (role in ('user', 'assistant')),
  text text not null default '' check (role = 'assistant' or char_length(text) <= 20000),
  search_mode text not null default 'off' check (search_mode in ('off', 'standard', 'enhanced', 'research')),
  sources jsonb not null default '[]',
  blocks jsonb not null default '[]',
  image_ids uuid[] not null default '{}' check (role = 'assistant' or cardinality(image_ids) <= 1),
  status text not null default 'done' check (status in ('streaming', 'done', 'failed')),
  -- Why an answer is not whole. A refused request has no answer, so `refused` is marked on the question.
  error text,
  -- A streaming answer is renewed while its function lives. Once this passes, the answer has failed.
  lease_until timestamptz,
  created_at timestamptz not null default clock_timestamp()
);

create index messages_by_turn on public.messages (thread_id, turn desc, created_at desc);
create index messages_streaming on public.messages (thread_id) where status = 'streaming';

alter table public.messages enable row level security;
create policy "Messages follow their thread" on public.messages to authenticated
  using (exists (select from public.threads t where t.id = thread_id and t.user_id = (select auth.uid())));
revoke all on public.messages from anon, authenticated;
grant select, delete on public.messages to authenticated;
grant all on public.messages to service_role;

-- Pictures in threads, each at `<member id>/<image id>`.
insert into storage.buckets (id, name, public, file_size_limit, allowed_mime_types)
values ('pictures', 'pictures', false, 10485760, array['image/jpeg', 'image/png', 'image/webp']);

create policy "Members add photos" on storage.objects for insert to authenticated
  with check (bucket_id = 'pictures' and private.is_own_key(name));
create policy "Members read their pictures" on storage.objects for select to authenticated
  using (bucket_id = 'pictures' and private.is_own_key(name));

-- A member who came by a link keeps seeing the agent, without the link at hand, for as long as that link works.
create function private.may_see(a public.agents, member uuid, token text) returns boolean
language sql stable set search_path = '' as $$
  select private.may_use(a, member, token) or exists (
    select from public.threads t where t.agent_id = a.id and t.user_id = member and t.share_token = a.share_token)
$$;

create function public.agent_by_id(agent uuid) returns setof public.agent_card
language sql stable security definer set search_path = '' as $$
  select c.* from public.agents a, private.card(a) c
  where a.id = agent and private.may_see(a, auth.uid(), null) and a.id <> all (private.reported_by(auth.uid()))
$$;

create function public.report_agent(agent uuid, reason text, token text default null) returns void
language sql security definer set search_path = '' as $$
  insert into public.agent_reports (reporter_id, agent_id, reason)
  select auth.uid(), a.id, reason from public.agents a
  where a.id = agent and a.owner_id is distinct from auth.uid() and private.may_see(a, auth.uid(), token)
  on conflict do nothing
$$;

-- `request` is {member, agents: [{id, token}]}.
create function public.visible_avatars(request jsonb) returns table (id uuid, avatar_key text)
language sql stable security definer set search_path = '' as $$
  select distinct a.id, a.avatar_key
  from jsonb_to_recordset(request -> 'agents') asked (id uuid, token text) join public.agents a on a.id = asked.id
  where a.avatar_key is not null and private.may_see(a, (request ->> 'member')::uuid, asked.token)
$$;

-- The member's threads, newest first, 30 a page; or just one of them.
create function public.list_threads(skip integer default 0, thread uuid default null)
returns table (
  id uuid, title text, updated_at timestamptz, file_id uuid, file_name text, agent_name text, agent jsonb, preview text)
language sql stable security definer set search_path = '' as $$
  select t.id, t.title, t.updated_at, t.file_id, t.file_name, t.agent_name,
    (select to_jsonb(private.card(a)) from public.agents a
      where a.id = t.agent_id and private.may_see(a, t.user_id, t.share_token)),
    (select left(m.text, 160) from public.messages m
      where m.thread_id = t.id and m.status = 'done' order by m.turn desc, m.created_at desc limit 1)
  from (
    select * from public.threads where user_id = auth.uid() and (thread is null or id = thread)
    order by updated_at desc, id offset skip limit 30) t
  order by t.updated_at desc, t.id
$$;

-- The 25 turns before a given one, oldest first. Reading them fails any answer whose function has died.
create function public.thread_messages(thread uuid, before_turn integer default null) returns setof public.messages
language plpgsql security definer set search_path = '' as $$
begin
  if not exists (select from public.threads where id = thread and user_id = auth.uid()) then
    return;
  end if;
  perform private.settle_answer(id, 'interrupted') from public.messages
  where thread_id = thread and status = 'streaming' and lease_until < now();
  return query
    select * from public.messages
    where thread_id = thread and turn in (
      select distinct turn from public.messages
      where thread_id = thread and turn < coalesce(before_turn, 2147483647) order by turn desc limit 25)
    order by turn, created_at;
end $$;

revoke all on function public.agent_by_id, public.report_agent, public.visible_avatars, public.list_threads,
  public.thread_messages from public, anon, authenticated;
grant execute on function public.agent_by_id to anon, authenticated;
grant execute on function public.report_agent, public.list_threads, public.thread_messages to authenticated;
grant execute on function public.visible_avatars to service_role;
