import { WRITING_ACTIONS } from '../../supabase/functions/_shared/rules/writing.js';
import { WRITING_TEMPLATES } from '../../supabase/functions/_shared/rules/writingTemplates.js';
import { dataOf, eventually, guest, newId, newMember, restartBackend } from '../support/stack.js';
import { DOWN, modelRequests, standIn } from '../support/standIn.js';
import {
  addVersions,
  editByHand,
  followUp,
  generateWriting,
  REPORT_FIELDS,
  versionTexts,
} from '../support/writings.js';

let ann;
let id;
beforeEach(async () => {
  ann = await newMember();
  ({ id } = await generateWriting(ann, { text: 'First.' }));
});

const lastPrompt = async () => (await modelRequests()).at(-1).messages.map(({ content }) => content);
const writingsOf = (member) => dataOf(member.client.from('writings').select());
const revert = (member, version) => dataOf(member.client.rpc('revert_writing', { writing: id, version }));
const untilAskedAgain = () => eventually(async () => (await modelRequests()).length === 2);

test('each template sends its brief and every field, filled to the limit', async () => {
  for (const template of WRITING_TEMPLATES) {
    const fields = Object.fromEntries(
      template.fields.map(({ name, limits }) => [name, name + '😀'.repeat(limits.max - name.length)]),
    );
    const { text, result } = await generateWriting(ann, { text: '写好了 <b>&' }, { templateId: template.id, fields });
    expect([text, result.text, [...result.title].length]).toEqual(['写好了 <b>&', '写好了 <b>&', 80]);
    const [system, notes] = await lastPrompt();
    expect(system).toContain(template.brief);
    expect(Object.values(fields).filter((value) => !notes.includes(value))).toEqual([]);
  }
});

test('each action starts from the edited text and adds a version, and reverting keeps them all', async () => {
  await editByHand(ann, id, { text: 'Mine.' });
  for (const action of WRITING_ACTIONS) {
    await followUp(ann, id, { text: action }, { action });
    expect((await lastPrompt())[1]).toBe('<quoted>\nMine.\n</quoted>');
  }
  expect(await writingsOf(ann)).toMatchObject([{ current_version: 6, fields: REPORT_FIELDS }]);

  const { text, versions } = await revert(ann, 1);
  expect(text).toBe('Mine.');
  expect(versions.map(({ action }) => action)).toEqual(['generate', ...WRITING_ACTIONS]);
  expect(await versionTexts(ann, id)).toEqual([
    'Mine.',
    'rewrite',
    'Mine.\n\ncontinue',
    'expand',
    'shorten',
    'summarize',
  ]);
  expect(await revert(ann, 7)).toMatchObject({ currentVersion: 1 });
});

test.each([
  ['refused', { deltas: ['[[DECL', 'INED]]'] }],
  ['refused', { text: 'It began', finish: 'content_filter' }],
  ['unavailable', DOWN],
  ['unavailable', { raw: { body: '<html>' } }],
  ['unavailable', { text: 'It began', drop: true }],
  ['cut_off', { text: 'It began', finish: 'length' }],
  ['empty_reply', { text: '\0' }],
  ['writing_too_long', { deltas: ['x'.repeat(50_001), { hold: 'never' }] }],
])('a reply that ends as %s adds no version and no writing (%#)', async (code, reply) => {
  expect((await followUp(ann, id, reply)).code).toBe(code);
  expect((await generateWriting(ann, reply)).code).toBe(code);
  expect(await writingsOf(ann)).toMatchObject([{ id, current_version: 1 }]);
  expect(await versionTexts(ann, id)).toEqual(['First.']);
});

test('a request that is sent again adds one version, whether the first has ended or not', async () => {
  const versionId = newId();
  const first = followUp(ann, id, { text: 'Slow.', hold: 'slow' }, { versionId });
  await untilAskedAgain();
  await followUp(ann, id, { text: 'Quick.' }, { versionId });
  await standIn.release('slow');
  expect((await first).result.text).toBe('Quick.');
  expect((await followUp(ann, id, DOWN, { versionId })).result.text).toBe('Quick.');
  expect(await versionTexts(ann, id)).toEqual(['First.', 'Quick.']);
});

test('edits from two devices are both kept, and a repeated edit goes where it went before', async () => {
  const [phone, laptop] = [newId(), newId()];
  await editByHand(ann, id, { id: phone, text: 'Phone' });
  await editByHand(ann, id, { id: phone, text: 'Phone, more' });
  await editByHand(ann, id, { id: laptop, text: 'Laptop' });
  expect(await editByHand(ann, id, { id: laptop, text: 'null' })).toMatchObject({ currentVersion: 2, revision: 2 });
  expect(await versionTexts(ann, id)).toEqual(['Phone, more', 'null']);
});

test('limits hold for fields, texts and versions', async () => {
  const unfit = [{ title: ' ' }, { title: 'x'.repeat(201) }, { blockers: 'x'.repeat(4001) }, { done: 7 }];
  for (const more of [{ templateId: 'sonnet' }, ...unfit.map((each) => ({ fields: { ...REPORT_FIELDS, ...each } }))]) {
    expect((await generateWriting(ann, undefined, more)).code).toBe('invalid');
  }
  expect((await followUp(ann, id, undefined, { from: 2 })).code).toBe('not_found');
  for (const text of [' ', '😀'.repeat(50_001)]) await expect(editByHand(ann, id, { text })).rejects.toThrow(/check/);

  await editByHand(ann, id, { text: '😀'.repeat(50_000) });
  expect((await followUp(ann, id, undefined, { action: 'continue' })).code).toBe('writing_too_long');
  await addVersions(id, 199, 'More.');
  expect((await followUp(ann, id)).code).toBe('too_many_versions');
  expect(await modelRequests()).toHaveLength(1);
});

test("a writing is its member's alone, and even they cannot remove a version", async () => {
  const ben = await newMember();
  expect((await generateWriting({ client: guest })).code).toBe('unauthenticated');
  await expect(dataOf(guest.rpc('writing_by_id', { writing: id }))).rejects.toThrow(/permission denied/);

  expect((await followUp(ben, id)).code).toBe('not_found');
  expect((await generateWriting(ben, undefined, { writingId: id })).code).toBe('not_found');
  expect(await dataOf(ben.client.rpc('writing_by_id', { writing: id }))).toBeNull();
  expect([await revert(ben, 1), await editByHand(ben, id, { text: 'Ben' })]).toEqual([null, null]);
  expect([await writingsOf(ben), await versionTexts(ben, id)]).toEqual([[], []]);
  await ben.client.from('writings').delete().eq('id', id);

  await expect(dataOf(ann.client.from('writing_versions').delete().eq('writing_id', id))).rejects.toThrow(/denied/);
  expect(await versionTexts(ann, id)).toEqual(['First.']);
});

test('a writing that is deleted during an action stays deleted', async () => {
  const rewriting = followUp(ann, id, { text: 'Late.', hold: 'late' });
  await untilAskedAgain();
  await dataOf(ann.client.from('writings').delete().eq('id', id));
  await standIn.release('late');
  expect((await rewriting).code).toBe('not_found');
  expect(await writingsOf(ann)).toEqual([]);
});

describe('under other settings', () => {
  afterAll(() => restartBackend());

  test('a slow model and a spent allowance each end in their reason', async () => {
    await restartBackend({ secrets: { SERVICE_TIMEOUT_SECONDS: '1', RATE_LIMIT_PER_MINUTE: '1' } });
    const ben = await newMember();
    expect((await generateWriting(ben, { deltas: ['It began', { hold: 'never' }] })).code).toBe('unavailable');
    expect((await generateWriting(ben)).code).toBe('rate_limited');
    expect(await writingsOf(ben)).toEqual([]);
  });
});
