-- One turn of a chat, as the `chat` function opens and closes it.

create table private.agent_uses (
  agent_id uuid not null references public.agents on delete cascade,
  user_id uuid not null references public.users on delete cascade,
  primary key (agent_id, user_id)
);

create index agent_uses_by_member on private.agent_uses (user_id);
alter table private.agent_uses enable row level security;

create function private.count_use() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into private.agent_uses values (new.agent_id, new.user_id) on conflict do nothing;
  if found then
    update public.agents set use_count = use_count + 1 where id = new.agent_id;
  end if;
  return null;
end $$;

create trigger count_use after insert on public.threads
  for each row when (new.agent_id is not null) execute function private.count_use();

-- Whether a message counts as said. Part of an answer does if the person stopped it or the model ran out of room.
create function private.stands(m public.messages) returns boolean
language sql immutable as $$
  select case when m.error is null then m.status = 'done' else m.error in ('stopped', 'cut_off') and m.text <> '' end
$$;

-- The latest standing messages before a turn that fit in `budget` characters, oldest first.
create function private.history(thread uuid, before_turn integer, budget integer) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return (
    select coalesce(jsonb_agg(jsonb_build_object(
      'turn', turn, 'role', role, 'text', text, 'photoId', case when role = 'user' then image_ids[1] end,
      'urls', jsonb_path_query_array(sources, '$[*].url')
    ) order by turn, created_at), '[]')
    from (
      select *, sum(char_length(text)) over (order by turn desc, created_at desc) as used
      from public.messages m
      where thread_id = thread and turn < before_turn and private.stands(m)
      order by turn desc, created_at desc limit 100) recent
    where used <= budget);
end $$;

-- All that precedes the model call, in one round trip: allowance, access, the question, a row for the answer, and
-- the context. It returns the agent's role, so only the service role may run it.
-- Asking again with a known message id answers that question anew.
create function public.begin_turn(request jsonb) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  member constant uuid := request ->> 'member';
  thread_key constant uuid := request ->> 'threadId';
  refusal constant text := public.spend_allowance(member, (request ->> 'perMinute')::integer);
  photo_id constant uuid := request ->> 'photoId';
  token text := request ->> 'shareToken';
  thread public.threads;
  agent public.agents;
  file public.file_assets;
  question public.messages;
  answer_id uuid;
begin
  if refusal is not null then
    return jsonb_build_object('error', refusal);
  end if;

  -- The allowance row is locked until commit, so one member's turns pass here one at a time.
  select * into thread from public.threads where id = thread_key;
  select * into question from public.messages where id = (request ->> 'messageId')::uuid;
  if thread.user_id <> member or question.thread_id <> thread_key or question.role <> 'user' then
    return jsonb_build_object('error', 'not_found');
  end if;

  if thread.agent_name is not null or (thread.id is null and request ->> 'agentId' is not null) then
    select * into agent from public.agents
    where id = case when thread.id is null then (request ->> 'agentId')::uuid else thread.agent_id end;
  elsif thread.id is null and token is not null then
    select * into agent from public.agents where share_token = token;
  end if;
  if coalesce(thread.agent_name, case when thread.id is null then coalesce(request ->> 'agentId', token) end) is not null
    and not private.may_see(agent, member, token) then
    return jsonb_build_object('error', 'agent_removed');
  end if;
  -- A public agent's link is kept only by someone who holds it: it would outlast the agent's leaving the catalogue.
  token := case when agent.visibility = 'shared' or token = agent.share_token then agent.share_token end;

  if request ->> 'fileId' is not null then
    select * into file from public.file_assets where id = (request ->> 'fileId')::uuid and user_id = member;
    if file.status is distinct from 'ready' then
      return jsonb_build_object('error', case when found then 'file_not_ready' else 'not_found' end);
    end if;
  end if;
  if photo_id is not null then
    perform from storage.objects where bucket_id = 'pictures' and name = member || '/' || photo_id;
    if not found then
      return jsonb_build_object('error', 'not_found');
    end if;
  end if;

  insert into public.threads as t (id, user_id, agent_id, agent_name, share_token, file_id, file_name, title)
  values (thread_key, member, agent.id, agent.name, token, file.id, file.name, request ->> 'title')
  on conflict (id) do update set
    updated_at = now(), agent_name = excluded.agent_name, share_token = coalesce(excluded.share_token, t.share_token),
    file_id = coalesce(excluded.file_id, t.file_id), file_name = coalesce(excluded.file_name, t.file_name)
  where t.user_id = member
  returning * into thread;
  if not found then
    return jsonb_build_object('error', 'not_found');
  end if;

  if question.id is null then
    insert into public.messages (id, thread_id, turn, role, text, search_mode, image_ids)
    select (request ->> 'messageId')::uuid, thread_key, coalesce(max(turn), 0) + 1, 'user',
      request ->> 'text', request ->> 'searchMode', array_remove(array[photo_id], null)
    from public.messages where thread_id = thread_key
    returning * into question;
  else
    update public.messages set error = null, search_mode = request ->> 'searchMode' where id = question.id;
    delete from public.messages m
    where thread_id = thread_key and turn = question.turn and role = 'assistant' and not private.stands(m);
  end if;

  insert into public.messages (thread_id, turn, role, search_mode, status, lease_until)
  values (thread_key, question.turn, 'assistant', request ->> 'searchMode', 'streaming',
    now() + make_interval(secs => (request ->> 'leaseSeconds')::integer))
  returning id into answer_id;

  return jsonb_build_object(
    'answerId', answer_id,
    'turn', question.turn,
    'question', jsonb_build_object('role', 'user', 'text', question.text, 'photoId', question.image_ids[1]),
    'file', case when thread.file_name is not null then jsonb_build_object('id', thread.file_id) end,
    'history', private.history(thread_key, question.turn, (request ->> 'historyChars')::integer),
    'agent', case when agent.id is not null then private.agent_content(agent) end);
end $$;

-- Ends a streaming answer, leaving its turn with one answer: a new one replaces the old only if it succeeded.
create function private.settle_answer(answer_id uuid, failure text) returns void
language plpgsql set search_path = '' as $$
declare
  answer public.messages;
  earlier uuid;
begin
  update public.messages
  set status = case when failure is null then 'done' else 'failed' end, error = failure, lease_until = null
  where id = answer_id and status = 'streaming' returning * into answer;
  select id into earlier from public.messages
  where thread_id = answer.thread_id and turn = answer.turn and role = 'assistant' and id <> answer.id;

  if failure is null then
    delete from public.messages where id = earlier;
  elsif earlier is not null or failure = 'refused' then
    delete from public.messages where id = answer.id;
    update public.messages set error = failure
    where earlier is null and thread_id = answer.thread_id and turn = answer.turn;
  end if;
end $$;

-- Stores an answer as far as it has come and renews its lease, or with `final` ends it.
-- `ended` says why the answer is no longer wanted: it was stopped, or its row was replaced, deleted or given up on.
create function public.save_answer(request jsonb) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  answer_id uuid;
  ended text;
begin
  -- A stopped answer is written too, since the person has seen more of it than was last stored.
  update public.messages set
    text = request ->> 'text', sources = request -> 'sources', blocks = request -> 'blocks',
    image_ids = array(select jsonb_array_elements_text(request -> 'imageIds')::uuid),
    lease_until = now() + make_interval(secs => (request ->> 'leaseSeconds')::integer)
  where id = (request ->> 'answerId')::uuid and (status = 'streaming' or error = 'stopped')
  returning id, error into answer_id, ended;
  if (request ->> 'final')::boolean then
    perform private.settle_answer(answer_id, request ->> 'error');
  end if;
  return jsonb_build_object('ended', case when answer_id is null then 'interrupted' else ended end);
end $$;

-- A function is not told when its listener hangs up, so Stop goes through the row, where its next save finds it.
create function public.stop_answer(answer uuid) returns void
language sql security definer set search_path = '' as $$
  select private.settle_answer(m.id, 'stopped')
  from public.messages m join public.threads t on t.id = m.thread_id
  where m.id = answer and t.user_id = auth.uid()
$$;

revoke all on function public.begin_turn, public.save_answer, public.stop_answer from public, anon, authenticated;
grant execute on function public.stop_answer to authenticated;
grant execute on function public.begin_turn, public.save_answer to service_role;
