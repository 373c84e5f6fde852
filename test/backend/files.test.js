import { PART_BYTES } from '../../supabase/functions/_shared/rules/files.js';
import { addFile, addFileRow, analyse, uploadFile, uploadPart } from '../support/files.js';
import { call } from '../support/functions.js';
import { dataOf, guest, newId, newMember } from '../support/stack.js';

const MB = 1024 * 1024;

let ann;
let bob;
beforeAll(async () => {
  [ann, bob] = await Promise.all([newMember(), newMember()]);
});

test('a file, its text, its analysis and its parts are its member’s alone', async () => {
  const file = await addFile(ann, 'The vault code is 7291.');
  const key = `${file.storage_key}/0`;
  const seenBy = (client) =>
    Promise.all([
      client.from('file_assets').select().eq('id', file.id),
      client.from('file_analyses').select().eq('file_id', file.id),
      client.from('file_passages').select().eq('file_id', file.id),
      client.storage.from('files').download(key),
      client.rpc('match_passages', { file: file.id, terms: ['vault'], budget: 1000 }),
    ]).then((replies) => replies.map(({ data }) => Boolean(data?.length ?? data?.size)));

  expect(await seenBy(ann.client)).toEqual([true, true, true, true, false]);
  expect(await seenBy(bob.client)).not.toContain(true);
  expect(await seenBy(guest)).not.toContain(true);
  expect((await call(bob.client, 'analysis', { fileId: file.id })).code).toBe('not_found');
  expect((await call(guest, 'analysis', { fileId: file.id })).code).toBe('unauthenticated');
  expect((await call(guest, 'analysis-step', { lease: newId() })).code).toBe('not_found');

  await bob.client.from('file_assets').delete().eq('id', file.id);
  expect((await seenBy(ann.client))[0]).toBe(true);
  await ann.client.from('file_assets').delete().eq('id', file.id);
  expect((await seenBy(ann.client)).slice(0, 3)).toEqual([false, false, false]);
});

test.each([
  ['a status', { status: 'ready' }],
  ['an unknown format', { format: 'exe' }],
  ['a format of another kind', { format: 'mp3' }],
  ['a document over 25 MB', { size: 25 * MB + 1 }],
  ['a video over 500 MB', { kind: 'video', format: 'mp4', size: 500 * MB + 1 }],
  ['a link that is not a web address', { kind: 'link', format: 'html', url: 'mailto:ann@castlark.test' }],
])('a member cannot create a file with %s', (name, fields) =>
  expect(addFileRow(ann, fields)).rejects.toThrow(/permission denied|check constraint/),
);

test('a member cannot write what the server owns', async () => {
  const file = await uploadFile(ann, 'Some text');
  const attempts = await Promise.all([
    ann.client.from('file_assets').update({ status: 'ready' }).eq('id', file.id),
    ann.client.from('file_assets').insert({ id: newId(), user_id: bob.id, kind: 'document', format: 'txt', name: 'a' }),
    ann.client.from('file_analyses').insert({ file_id: file.id, intro: 'a', mindmap: {}, key_points: [] }),
    ann.client.rpc('put_passages', { request: { file: file.id, level: 0, passages: [] } }),
    ann.client.rpc('begin_analysis', { request: {} }),
  ]);
  for (const { error } of attempts) expect(error.message).toMatch('permission denied');
});

test('an upload takes only its own parts, knows which are missing, and is analysed once it is whole', async () => {
  const file = await addFileRow(ann, { kind: 'audio', format: 'mp3', size: 2 * PART_BYTES + 1 });
  const report = (member, failure) => dataOf(member.client.rpc('report_upload', { file: file.id, failure }));
  const row = () => dataOf(ann.client.from('file_assets').select().eq('id', file.id).single());

  await uploadPart(ann, `${file.storage_key}/1`, 'part');
  await expect(uploadPart(ann, `${file.storage_key}/3`, 'one too many')).rejects.toThrow();
  await expect(uploadPart(ann, `${ann.id}/${newId()}/0`, 'no such file')).rejects.toThrow();
  await expect(uploadPart(bob, `${file.storage_key}/0`, 'not his')).rejects.toThrow();
  await expect(analyse(ann, file)).rejects.toThrow('upload_stopped');

  expect(await report(ann, 'unreachable')).toEqual([0, 2]);
  expect(await report(bob)).toBeNull();
  expect(await row()).toMatchObject({ status: 'failed', error: 'unreachable', progress: expect.closeTo(1 / 3) });
  await report(ann);
  expect(await row()).toMatchObject({ status: 'uploading', error: null });
});

test('an analysed file cannot be set back to uploading', async () => {
  const file = await addFile(ann, 'Some text');
  await ann.client.rpc('report_upload', { file: file.id, failure: 'unreachable' });
  expect(await analyse(ann, file)).toEqual(file);
});
