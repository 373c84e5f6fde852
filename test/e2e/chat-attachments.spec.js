import { samplePicture } from '../../dev/standin/samplePicture.js';
import { button, expect, field, inspect, send, test, text } from '../support/app.js';
import { addFile, selectFile } from '../support/files.js';
import { recordedChat } from '../support/recorded.js';
import { dataOf } from '../support/stack.js';
import { modelRequests, standIn } from '../support/standIn.js';

const lastPrompt = async () => (await modelRequests()).at(-1).messages.at(-1).content;

test('a photo is shrunk, kept with the draft and sent, and a model that cannot see it says so', async ({ app }) => {
  const photo = { name: 'homework.png', mimeType: 'image/png', buffer: samplePicture(2000, 1500) };
  await standIn.script('ai', { text: 'So $x = 3$.' }, { raw: recordedChat('error-image') });
  await app.goto('/chats');
  await button(app, 'Solve a question from a photo').click();
  await inspect(app, 'thread-attach');
  await selectFile(button(app, 'Take a photo'), photo);
  await expect(button(app, 'Remove the photo')).toBeVisible();
  await app.reload();
  await expect(button(app, 'Remove the photo')).toBeVisible();
  await inspect(app, 'thread-photo-draft');
  await button(app, 'Send').click();
  await expect(text(app, 'So x = 3.')).toBeVisible();
  await expect(button(app, 'Remove the photo')).toHaveCount(0);

  const [{ image_url: sent }] = await lastPrompt();
  const widthOf = async (url) => (await createImageBitmap(await (await fetch(url)).blob())).width;
  expect(await app.evaluate(widthOf, sent.url)).toBe(1280);

  await button(app, 'Attach').click();
  await selectFile(button(app, 'Choose from photos'), photo);
  await button(app, 'Send').click();
  await expect(app.getByRole('alert')).toContainText('cannot see pictures');
  await expect(app.getByRole('img', { name: 'Your photo' })).toHaveCount(2);
  await inspect(app, 'thread-photo');
});

test('an attached file holds Send back until it is analysed, and then informs the answer', async ({ app }) => {
  const analysis = { intro: 'A lease.', keyPoints: ['Rent'], mindmap: { label: 'Lease' } };
  await standIn.script('ai', { hold: 'analysis', object: analysis });
  await app.goto('/chat');
  await field(app, 'Message').fill('How much is the rent?');
  await button(app, 'Attach').click();
  await selectFile(button(app, 'Choose a file'), {
    name: 'lease.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('The rent is 900.'),
  });
  await expect(text(app, 'lease.txt')).toBeVisible();
  await expect(button(app, 'Send')).toBeDisabled();
  await inspect(app, 'thread-file-draft');

  await standIn.release('analysis');
  await button(app, 'Send').click();
  await expect(text(app, 'and start again.')).toBeVisible();
  await expect(button(app, 'Open file')).toBeVisible();
  expect(await lastPrompt()).toContain('The rent is 900.');
  await inspect(app, 'thread-file');
});

test('a chat that is opened for a file answers from it, and says when it is gone', async ({ app, member }) => {
  const file = await addFile(member, 'The deposit is 1,800.', 'lease.txt');
  await app.goto(`/chat?fileId=${file.id}`);
  await send(app, 'And the deposit?');
  await expect(text(app, 'and start again.')).toBeVisible();
  expect(await lastPrompt()).toContain('The deposit is 1,800.');

  await dataOf(member.client.from('file_assets').delete().eq('id', file.id));
  await app.reload();
  await expect(text(app, 'File removed')).toBeVisible();
  await expect(text(app, 'lease.txt')).toHaveCount(1);
});
