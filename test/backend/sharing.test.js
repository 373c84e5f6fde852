import { addAgent, agentsOf, changeAgent } from '../support/agents.js';
import { call, messagesOf, say } from '../support/functions.js';
import { dataOf, guest, newId, newMember, stack } from '../support/stack.js';

let ann;
let bob;
beforeEach(async () => {
  [ann, bob] = [await newMember(), await newMember()];
});

const byLink = (token) => dataOf(guest.rpc('agent_by_link', { token }));

describe('links', () => {
  test('a shared agent opens by its link, for guests too, and by nothing else', async () => {
    const agent = await addAgent(ann, { visibility: 'shared' });
    expect(agent.share_token).toMatch(/^[0-9a-f]{32}$/);
    expect(await byLink(agent.share_token)).toEqual([expect.not.objectContaining({ role: agent.role })]);
    expect(await byLink('guess')).toEqual([]);
    expect(await dataOf(bob.client.rpc('agent_by_id', { agent: agent.id }))).toEqual([]);
    expect((await say(bob, 'hi', { agentId: agent.id })).code).toBe('agent_removed');
    expect((await say(bob, 'hi', { shareToken: agent.share_token })).code).toBeUndefined();
  });

  test('made private and shared again: sends are refused, history stays, the old link stays dead', async () => {
    const agent = await addAgent(ann, { visibility: 'shared' });
    const link = { agentId: agent.id, shareToken: agent.share_token };
    const { threadId } = await say(bob, 'hi', link);

    for (const visibility of ['private', 'shared']) {
      await changeAgent(ann, agent, { visibility });
      expect((await say(bob, 'again', { threadId, ...link })).code).toBe('agent_removed');
      expect(await byLink(agent.share_token)).toEqual([]);
    }
    expect(await messagesOf(bob, threadId)).toHaveLength(2);

    const [{ share_token: shareToken }] = await agentsOf(ann);
    expect((await say(bob, 'with the new link', { threadId, shareToken })).code).toBeUndefined();
  });

  test("resetting the link ends earlier holders' access", async () => {
    const agent = await addAgent(ann, { visibility: 'shared' });
    const { threadId } = await say(bob, 'hi', { shareToken: agent.share_token });
    await dataOf(ann.client.rpc('reset_agent_link', { agent: agent.id }));

    expect((await say(bob, 'again', { threadId })).code).toBe('agent_removed');
    expect(await byLink((await agentsOf(ann))[0].share_token)).toHaveLength(1);
  });

  test('someone who came from the catalogue never learns the link, and loses access when it is unlisted', async () => {
    const agent = await addAgent(ann, { visibility: 'public' });
    const { threadId } = await say(bob, 'hi', { agentId: agent.id });
    expect(await dataOf(bob.client.from('threads').select())).toMatchObject([{ share_token: null }]);
    await changeAgent(ann, agent, { visibility: 'shared' });
    expect((await say(bob, 'again', { threadId })).code).toBe('agent_removed');
  });

  test("a deleted agent leaves other people's threads with their messages and its name", async () => {
    const agent = await addAgent(ann, { visibility: 'public' });
    const { threadId } = await say(bob, 'hi', { agentId: agent.id });
    await dataOf(ann.client.from('agents').delete().eq('id', agent.id));

    expect((await say(bob, 'again', { threadId })).code).toBe('agent_removed');
    expect(await messagesOf(bob, threadId)).toHaveLength(2);
    expect(await dataOf(bob.client.rpc('list_threads'))).toMatchObject([{ agent: null, agent_name: agent.name }]);
  });
});

describe('avatars', () => {
  const avatars = (member) => member.client.storage.from('avatars');
  const upload = (member, key) => avatars(member).upload(key, Buffer.from('picture'), { contentType: 'image/jpeg' });

  async function agentWithAvatar(fields) {
    const key = `${ann.id}/${newId()}`;
    await dataOf(upload(ann, key));
    return addAgent(ann, { avatar_key: key, ...fields });
  }

  async function seenBy(client, { id }, token) {
    const { result } = await call(client, 'avatars', { agents: [{ id, token }] });
    return result.paths[id] && (await fetch(stack.url + result.paths[id])).text();
  }

  test('whoever may see an agent sees its avatar, and nobody else', async () => {
    const agent = await agentWithAvatar();
    expect(await seenBy(ann.client, agent)).toBe('picture');
    expect(await seenBy(bob.client, agent)).toBeUndefined();

    const { share_token: token } = await changeAgent(ann, agent, { visibility: 'shared' });
    expect(await seenBy(guest, agent)).toBeUndefined();
    expect(await seenBy(guest, agent, token)).toBe('picture');

    await changeAgent(ann, agent, { visibility: 'public' });
    expect(await seenBy(guest, agent)).toBe('picture');
  });

  test("nobody lists, reads or writes another member's files", async () => {
    const { avatar_key: key } = await agentWithAvatar({ visibility: 'public' });
    for (const other of [bob, { client: guest }]) {
      expect((await avatars(other).list(ann.id)).data ?? []).toEqual([]);
      expect((await avatars(other).download(key)).error).toBeTruthy();
      expect((await upload(other, `${ann.id}/${newId()}`)).error).toBeTruthy();
    }
  });

  test("deleting a duplicate, or its avatar, leaves the original's avatar", async () => {
    const original = await agentWithAvatar();
    const copy = await addAgent(ann, { avatar_key: original.avatar_key });
    await changeAgent(ann, copy, { avatar_key: null });
    await dataOf(ann.client.from('agents').delete().eq('id', copy.id));
    await avatars(ann).remove([original.avatar_key]);
    expect(await seenBy(ann.client, original)).toBe('picture');
  });
});
