import { addAgent, changeAgent } from '../support/agents.js';
import { addDrawings, addPicture, fillLibrary } from '../support/belongings.js';
import { bucketsHolding, inDatabase } from '../support/database.js';
import { call, say } from '../support/functions.js';
import { purchasesOf } from '../support/songs.js';
import { dataOf, newMember } from '../support/stack.js';

let ann;
beforeEach(async () => {
  ann = await newMember();
});

const list = (request) => dataOf(ann.client.rpc('list_library', request));
const tidy = () => call(ann.client, 'tidy');

test('each kind is listed and filtered, and deleting it removes its files and no others', async () => {
  const items = Object.entries(await fillLibrary(ann));
  expect(await list()).toMatchObject(items.map(([kind, { id }]) => ({ kind, id, status: 'ready' })).reverse());

  const BUCKETS = { file: ['files'], deck: ['decks'], drawing: ['drawings'], song: ['songs', 'stems'], writing: [] };
  for (const [kind, { id }] of items) {
    const held = await bucketsHolding(ann);
    expect(held).toEqual(expect.arrayContaining(BUCKETS[kind]));
    expect(await list({ of_kind: kind })).toMatchObject([{ id }]);

    await dataOf(ann.client.rpc('remove_from_library', { item: id }));
    await tidy();
    expect(await list({ of_kind: kind })).toEqual([]);
    expect(await bucketsHolding(ann)).toEqual(held.filter((bucket) => !BUCKETS[kind].includes(bucket)));
  }
  expect(await purchasesOf(ann)).toMatchObject([{ status: 'verified', song_id: null }]);
});

test('pages of items from the same moment have no gap or repeat', async () => {
  await addDrawings(ann, 65, { created_at: new Date() });
  const pages = await Promise.all([0, 30, 60].map((skip) => list({ skip })));
  expect(pages.map(({ length }) => length)).toEqual([30, 30, 5]);
  expect(new Set(pages.flat().map(({ id }) => id)).size).toBe(65);
});

test('an avatar stays while a revision has it, a photo while a message has it, and a fresh upload is spared', async () => {
  const age = () =>
    inDatabase(
      (sql) => sql`update storage.objects set created_at = now() - interval '1 day' where name like ${`${ann.id}/%`}`,
    );
  const agent = await addAgent(ann, { avatar_key: (await addPicture(ann, 'avatars')).key });
  await changeAgent(ann, agent, { avatar_key: null });
  const { threadId } = await say(ann, 'Solve this', { photoId: (await addPicture(ann, 'pictures')).id });
  await age();
  await addPicture(ann, 'avatars');
  await tidy();
  expect(await bucketsHolding(ann)).toEqual(['avatars', 'avatars', 'pictures']);

  await dataOf(ann.client.from('agents').delete().eq('id', agent.id));
  await dataOf(ann.client.from('threads').delete().eq('id', threadId));
  await age();
  await tidy();
  expect(await bucketsHolding(ann)).toEqual([]);
});
