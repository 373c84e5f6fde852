import { RICH_ANSWER } from '../support/answers.js';
import { button, expect, field, heading, inspect, send, test, text } from '../support/app.js';
import { finished, holdAndChoose } from '../support/chat.js';
import { DOWN, standIn } from '../support/standIn.js';
import { addThread } from '../support/threads.js';

const clipboardOf = (page) => expect.poll(() => page.evaluate(() => navigator.clipboard.readText()));

/** Sorts by y coordinate, because FlashList recycles rows and their DOM order differs from their visual order. */
function getTextsInVisualOrder(locator) {
  return locator.evaluateAll((elements) =>
    elements
      .toSorted((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map((element) => element.textContent),
  );
}

test('an answer has tables, formulas and coloured code to copy, and fetches no picture', async ({ app }) => {
  await standIn.script('ai', { text: `${RICH_ANSWER}\n\n<b>Bold</b> ![a graph](${standIn.page('graph')})` });
  await app.goto('/chat');
  await send(app, 'Explain compound interest');
  await expect(text(app, 'x = (−b ± √(b² − 4ac))/(2a)')).toBeVisible();
  await expect(text(app, '<b>Bold</b> a graph')).toBeVisible();
  await expect(app.getByRole('cell', { name: '121' })).toBeVisible();
  await expect(text(app, /^def$/)).toHaveCSS('color', 'rgb(235, 178, 255)');
  await inspect(app, 'thread-markdown');

  await button(app, 'Copy').click();
  await clipboardOf(app).toMatch(/^def grow.*\n {4}return .*"euros"$/);
  expect(await standIn.requests('pages')).toEqual([]);
});

test('a long press copies a message', async ({ app, member }) => {
  await app.goto(`/chat/${await addThread(member, 1)}`);
  await holdAndChoose(text(app, 'Answer 1'), 'Copy');
  await clipboardOf(app).toBe('Answer 1');
});

test('the options button opens the message menu', async ({ app, member }) => {
  await app.goto(`/chat/${await addThread(member, 1)}`);
  await button(app, 'Options for this answer').click();
  await expect(button(app, 'Regenerate')).toBeVisible();
  await inspect(app, 'thread-menu');
});

test('a failed regeneration keeps the previous answer until a retry succeeds', async ({ app, member }) => {
  await standIn.script('ai', DOWN, { text: 'A better answer' });
  await app.goto(`/chat/${await addThread(member, 2)}`);

  await holdAndChoose(text(app, 'Answer 1'), 'Regenerate');
  await expect(app.getByRole('alert')).toContainText('not answering');
  await expect(text(app, 'Answer 1')).toBeVisible();
  await inspect(app, 'thread-kept');

  await button(app, 'Retry').click();
  await expect(text(app, 'A better answer')).toBeVisible();
  await finished(app);
  await app.reload();
  await expect(text(app, 'A better answer')).toBeVisible();
  await expect(text(app, 'Answer 1')).toHaveCount(0);
  const messages = text(app, /^(Question|Answer|A better) /);
  await expect
    .poll(() => getTextsInVisualOrder(messages))
    .toEqual(['Question 1', 'A better answer', 'Question 2', 'Answer 2']);
});

test('deleting a message removes only that message', async ({ app, member }) => {
  await app.goto(`/chat/${await addThread(member, 2)}`);

  await holdAndChoose(text(app, 'Question 2'), 'Delete');
  await button(app, 'Delete message').click();
  await expect(text(app, 'Question 2')).toHaveCount(0);

  await app.reload();
  const messages = text(app, /^(Question|Answer) /);
  await expect.poll(() => getTextsInVisualOrder(messages)).toEqual(['Question 1', 'Answer 1', 'Answer 2']);
});

test('Stop keeps the words so far, also for an answer that was asked before a restart', async ({ app }) => {
  await standIn.script('ai', ...['First half', 'Second half'].map((words) => ({ deltas: [words, { hold: 'never' }] })));
  await app.goto('/chat');
  await send(app, 'Tell me a story');
  await expect(text(app, 'First half')).toBeVisible();
  await button(app, 'Stop').click();
  await expect(text(app, 'You stopped this answer.')).toBeVisible();
  await expect(text(app, 'First half')).toBeVisible();

  await send(app, 'Go on');
  await expect(text(app, 'Second half')).toBeVisible();
  await app.reload();
  await expect(text(app, 'Second half')).toBeVisible();
  await inspect(app, 'thread-streaming');
  await button(app, 'Stop').click();
  await expect(text(app, 'You stopped this answer.')).toHaveCount(2);
});

test('a thread is renamed and deleted', async ({ app, member }) => {
  await app.goto(`/chat/${await addThread(member, 1)}`);
  await button(app, 'Options for this chat').click();
  await button(app, 'Rename').click();
  await field(app, 'Title').fill('a'.repeat(81));
  await expect(app.getByRole('alert')).toHaveText('Use at most 80 characters.');
  await field(app, 'Title').fill('Kyoto plans');
  await inspect(app, 'thread-rename');
  await button(app, 'Save').click();
  await expect(heading(app, 'Kyoto plans')).toBeVisible();
  await field(app, 'Message').fill('An unsent draft');

  await button(app, 'Options for this chat').click();
  await button(app, 'Delete').click();
  await button(app, 'Delete chat').click();
  await expect(heading(app, 'Start a conversation')).toBeVisible();
  await expect.poll(() => app.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Kyoto|Question 1|unsent/);
});

test('a thread of 2,000 messages opens at its end, pages back, and returns there for a new answer', async ({
  app,
  member,
}) => {
  await standIn.script('ai', { text: `${'A long paragraph.\n\n'.repeat(40)}The end.` });
  await app.goto(`/chat/${await addThread(member, 1000)}`);
  await expect(text(app, 'Answer 1000')).toBeInViewport();
  await text(app, 'Answer 1000').hover();
  await expect(async () => {
    await app.mouse.wheel(0, -1500);
    await expect(text(app, /^Question (9[0-4]|8\d)\d$/).first()).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [100] });
  expect(await text(app, /^Question/).count()).toBeLessThan(30);

  await send(app, 'One more');
  await expect(text(app, 'The end.')).toBeInViewport();
});

test('offline, Send is disabled and the draft survives reconnection and a restart @check-12', async ({
  app,
  member,
}) => {
  const threadId = await addThread(member, 1);
  await app.goto('/chats');
  await expect(button(app, /^A long chat/)).toBeVisible();
  await app.context().setOffline(true);
  await expect(text(app, 'You are offline')).toBeVisible();
  await inspect(app, 'chats-offline');

  await button(app, 'New chat').click();
  await field(app, 'Message').fill('For a new chat');
  await button(app, 'Back').click();
  await button(app, /^A long chat/).click();
  await field(app, 'Message').fill('For the old chat');
  await expect(text(app, 'You are offline')).toBeVisible();
  await expect(button(app, 'Send')).toBeDisabled();
  await inspect(app, 'thread-offline');

  await app.context().setOffline(false);
  await expect(text(app, 'Question 1')).toBeVisible();
  await expect(button(app, 'Send')).toBeEnabled();
  await app.goto('/chat');
  await expect(field(app, 'Message')).toHaveValue('For a new chat');
  await app.goto(`/chat/${threadId}`);
  await expect(field(app, 'Message')).toHaveValue('For the old chat');
});

test('with the backend unreachable, the list, a thread and a message each have Retry', async ({ app, member }) => {
  await addThread(member, 1);
  async function failsOnce(path, attempt, name) {
    await app.route(path, (route) => route.abort());
    await attempt();
    await expect(app.getByRole('alert')).toContainText('cannot be reached');
    await inspect(app, name);
    await app.unroute(path);
    await button(app, 'Retry').click();
  }
  await failsOnce('**/list_threads', () => app.goto('/chats'), 'chats-error');
  await failsOnce('**/thread_messages', () => button(app, /^A long chat/).click(), 'thread-error');
  await failsOnce('**/v1/chat', () => send(app, 'Still here'), 'thread-unsent');
  await expect(text(app, 'and start again.')).toBeVisible();
  await expect(text(app, 'Still here')).toHaveCount(1);
  await expect(field(app, 'Message')).toHaveValue('');
});
