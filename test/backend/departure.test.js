import { addAgent } from '../support/agents.js';
import { addPicture, fillAccount } from '../support/belongings.js';
import { bucketsHolding, lapseLeases, relationsIn, rowsNaming } from '../support/database.js';
import { draw, untilAskedFor } from '../support/drawings.js';
import { call, messagesOf, say } from '../support/functions.js';
import { dataOf, eventually, guest, newMember, service } from '../support/stack.js';
import { standIn } from '../support/standIn.js';

let ann;
beforeEach(async () => {
  ann = await newMember();
});

const depart = () => call(ann.client, 'departure', { deleteAccount: true });
const signInGone = () => eventually(async () => !(await rowsNaming([ann.id]))['auth.users']);

test('deleting an account leaves no row, object or sign-in of it', async () => {
  const { threadId, ...things } = await fillAccount(ann);
  const traces = [ann.id, ann.email, threadId, ...Object.values(things).flatMap(({ id }) => id ?? [])];
  expect(Object.keys(await rowsNaming(traces))).toEqual(expect.arrayContaining(await relationsIn(['public'])));

  expect(await depart()).toEqual({ result: {} });
  await signInGone();
  expect(await rowsNaming(traces)).toEqual({});
  expect((await ann.client.auth.signInWithPassword(ann)).error).not.toBeNull();
});

test("public agents go at once, and other people's threads keep their messages", async () => {
  const bob = await newMember();
  const agent = await addAgent(ann, { visibility: 'public' });
  const { threadId } = await say(bob, 'Hello', { agentId: agent.id });

  await depart();
  expect(await dataOf(guest.rpc('search_agents', { query: agent.name }))).toEqual([]);
  expect(await messagesOf(bob, threadId)).toMatchObject([{ text: 'Hello' }, { status: 'done' }]);
  expect(await say(bob, 'Still there?', { threadId })).toMatchObject({ code: 'agent_removed' });
});

test("a deletion whose function died is finished by anyone's visit, however many objects there are", async () => {
  for (let count = 0; count < 205; count += 1) await addPicture(ann, 'pictures');
  const job = { table: 'private.departures', runner: 'departure-step', from: ['asked'], status: 'removing' };
  await dataOf(service.rpc('begin_departure', { request: { ...job, id: ann.id, member: ann.id } }));
  expect(await bucketsHolding(ann)).toHaveLength(205);

  await lapseLeases();
  await call(guest, 'revive');
  await signInGone();
  expect(await rowsNaming([ann.id])).toEqual({});
});

test('neither a token that still works nor a job that was running stores anything afterwards', async () => {
  await standIn.script('image', { hold: 'drawn' });
  await draw(ann);
  await untilAskedFor(1);
  await depart();
  await signInGone();
  await standIn.release('drawn');

  await expect(addPicture(ann, 'avatars')).rejects.toThrow();
  await expect(addAgent(ann)).rejects.toThrow();
  expect(await say(ann, 'Hello')).toMatchObject({ code: 'unauthenticated' });
  await eventually(async () => Object.keys(await rowsNaming([ann.id])).length === 0);
});

test('a guest, and a request that does not confirm, delete nothing', async () => {
  expect(await call(guest, 'departure', { deleteAccount: true })).toMatchObject({ code: 'unauthenticated' });
  expect(await call(ann.client, 'departure', {})).toMatchObject({ code: 'invalid' });
  expect(await dataOf(ann.client.from('users').select())).toHaveLength(1);
});
