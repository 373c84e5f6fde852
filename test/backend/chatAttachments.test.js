import { addFile, uploadFile } from '../support/files.js';
import { messagesOf, say } from '../support/functions.js';
import { recordedChat } from '../support/recorded.js';
import { dataOf, guest, newId, newMember } from '../support/stack.js';
import { modelRequests, standIn } from '../support/standIn.js';

let ann;
beforeEach(async () => {
  ann = await newMember();
});

const lastMessages = async () => (await modelRequests()).at(-1).messages;
const lastPrompt = async () => (await lastMessages()).at(-1).content;
const threadsOf = ({ client }) => dataOf(client.rpc('list_threads'));

describe('a photo', () => {
  const BYTES = Buffer.from('a photo');
  const SEEN = { type: 'image_url', image_url: { url: `data:image/jpeg;base64,${BYTES.toString('base64')}` } };
  const upload = (client, key) => client.storage.from('pictures').upload(key, BYTES, { contentType: 'image/jpeg' });

  async function addPhoto() {
    const photoId = newId();
    await dataOf(upload(ann.client, `${ann.id}/${photoId}`));
    return photoId;
  }

  test('reaches the model with a request for a worked solution, and stays for follow-ups', async () => {
    const photoId = await addPhoto();
    const { threadId } = await say(ann, 'Solve this', { photoId });
    expect(await lastPrompt()).toEqual([
      SEEN,
      { type: 'text', text: expect.stringMatching(/worked solution.*key knowledge.*Solve this$/s) },
    ]);
    expect((await messagesOf(ann, threadId))[0].image_ids).toEqual([photoId]);

    await say(ann, 'And part b?', { threadId });
    expect((await lastMessages())[1].content).toEqual([SEEN, { type: 'text', text: 'Solve this' }]);
  });

  test('that the model cannot see says so, and does not spoil the next question', async () => {
    await standIn.script('ai', { when: 'image_url', always: true, raw: recordedChat('error-image') });
    const { threadId, code } = await say(ann, 'Solve this', { photoId: await addPhoto() });
    expect(code).toBe('no_vision');
    expect((await say(ann, 'It says 2x = 6', { threadId })).code).toBeUndefined();
  });

  test("is its member's alone", async () => {
    const bob = await newMember();
    expect((await say(bob, 'What is this?', { photoId: await addPhoto() })).code).toBe('not_found');
    expect(await threadsOf(bob)).toEqual([]);
    for (const client of [bob.client, guest]) expect((await upload(client, `${ann.id}/${newId()}`)).error).toBeTruthy();
  });
});

describe('a file', () => {
  test.each([
    ['English', 'The board met and noted the usual reports.\n', 'The vault code is 7431.', 'What is the vault code?'],
    ['Chinese', '董事会举行了会议，并审阅了例行报告。\n', '保险库的密码是七四三一。', '保险库密码是多少？'],
  ])('of a million characters in %s gives the model a fact on its last page', async (script, line, fact, question) => {
    const file = await addFile(ann, fact.padStart(1_000_000, line));
    const { threadId } = await say(ann, question, { fileId: file.id });
    expect(await lastPrompt()).toContain(fact);
    expect((await lastPrompt()).length).toBeLessThan(10_000);

    await say(ann, 'Are you sure?', { threadId });
    expect(await lastPrompt()).toContain(fact);
  });

  test("must be the member's own and analysed, or nothing is stored", async () => {
    const bob = await newMember();
    const [ready, waiting] = [await addFile(ann, 'A secret'), await uploadFile(ann, 'Not read yet')];
    expect((await say(bob, 'What does it say?', { fileId: ready.id })).code).toBe('not_found');
    expect((await say(ann, 'What does it say?', { fileId: waiting.id })).code).toBe('file_not_ready');
    expect([...(await threadsOf(ann)), ...(await threadsOf(bob))]).toEqual([]);

    const { threadId } = await say(bob, 'hello');
    expect((await bob.client.from('threads').update({ file_id: ready.id }).eq('id', threadId)).error.code).toBe(
      '42501',
    );
  });

  test('can join a thread later, which outlives it and remembers its name', async () => {
    const { threadId } = await say(ann, 'hello');
    const file = await addFile(ann, 'The rent is 900.', 'lease.txt');
    await say(ann, 'How much?', { threadId, fileId: file.id });
    expect(await lastPrompt()).toMatch(/^<quoted>\nFile: lease.txt.*The rent is 900.\s*<\/quoted>/s);

    await dataOf(ann.client.from('file_assets').delete().eq('id', file.id));
    expect((await say(ann, 'And the deposit?', { threadId })).code).toBeUndefined();
    expect(await lastPrompt()).toContain('has been deleted');
    expect(await threadsOf(ann)).toMatchObject([{ file_id: null, file_name: 'lease.txt' }]);
  });
});
