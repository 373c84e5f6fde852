import { addFile } from '../support/files.js';
import { dataOf, newMember, service } from '../support/stack.js';

test('a text is analysed, and its matching passages are found', async () => {
  const ann = await newMember();
  const file = await addFile(ann, `${'Nothing happened that day. '.repeat(4000)}The vault code is 7291.`);
  expect(file).toMatchObject({ status: 'ready', error: null });
  const [row] = await dataOf(
    service
      .from('file_assets')
      .select('name, status, analysis:file_analyses(intro, keyPoints:key_points)')
      .match({ id: file.id, user_id: ann.id }),
  );
  expect(row.analysis.keyPoints).toHaveLength(2);
  const passages = await dataOf(
    service.rpc('match_passages', { file: file.id, terms: ['vault', 'a "b", c', 'null'], budget: 6000 }),
  );
  expect(passages.at(-1)).toContain('7291');
  expect(await dataOf(service.rpc('match_passages', { file: file.id, terms: [], budget: 6000 }))).toHaveLength(6);
  expect(await dataOf(ann.client.rpc('report_upload', { file: file.id }))).toBeNull();
});
