import { addAgent } from '../support/agents.js';
import { inDatabase } from '../support/database.js';
import { call } from '../support/functions.js';
import { dataOf, eventually, newId, newMember } from '../support/stack.js';

test('deleting an account removes its sign-in and objects', async () => {
  const ann = await newMember();
  const key = `${ann.id}/${newId()}`;
  await dataOf(ann.client.storage.from('avatars').upload(key, 'picture', { contentType: 'image/jpeg' }));
  await addAgent(ann, { avatar_key: key, visibility: 'public' });
  expect(await call(ann.client, 'departure', { deleteAccount: true })).toEqual({ result: {} });
  await inDatabase(async (sql) => {
    await eventually(async () => (await sql`select from auth.users where id = ${ann.id}`).length === 0, 10000);
    expect(await sql`select from storage.objects where name = ${key}`).toHaveLength(0);
  });
});
