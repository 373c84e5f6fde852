import { addAgent, agentsOf, proposal, RAIL_SCOUT } from '../support/agents.js';
import { button, expect, field, heading, inspect, send, tab, test, text } from '../support/app.js';
import { fillForm, startForm, submitForm } from '../support/builder.js';
import { modelRequests, standIn } from '../support/standIn.js';

const LONG_ROLE = 'You cook with whatever is in the cupboard, and waste nothing. '.repeat(25).slice(0, 1500);
const preview = (page) => page.getByRole('group', { name: 'Preview' });

async function tellGuide(page, message) {
  await tab(page, 'Chat').click();
  await send(page, message);
}

test('four taps and one sentence make an agent, which then answers', async ({ app, member }) => {
  const whole = JSON.stringify(
    proposal(RAIL_SCOUT, {
      reply: 'Here is a first draft: **Rail Scout**. Should it offer night trains to save on hotels?',
      suggestions: ['Yes, often', 'Day trains only'],
    }).object,
  );
  const cut = whole.indexOf('"role":');
  await standIn.script('ai', { deltas: [whole.slice(0, cut), { hold: 'rest' }, whole.slice(cut)] });
  await app.goto('/agents');

  await button(app, /^Create an agent/).click();
  await inspect(app, 'builder-empty');
  await app.keyboard.type('Cheap train trips in Europe. I hate flying.');
  await button(app, 'Send').click();
  await expect(preview(app)).toContainText('Rail Scout');
  await inspect(app, 'builder-streaming');
  await standIn.release('rest');
  await expect(button(app, 'Day trains only')).toBeVisible();
  await inspect(app, 'builder-chat');
  expect(await agentsOf(member)).toEqual([]);
  await button(app, 'Review and create').click();
  await inspect(app, 'builder-form');
  await submitForm(app);
  expect(await agentsOf(member)).toMatchObject([{ ...RAIL_SCOUT, visibility: 'private' }]);
  await inspect(app, 'agent-own');

  await button(app, 'Start chat').click();
  await inspect(app, 'thread-opening');
  await send(app, 'Vienna, three days');
  await expect(text(app, 'replies for Rail Scout')).toBeVisible();
  await expect(text(app, RAIL_SCOUT.opener)).toHaveCount(1);
  await inspect(app, 'thread-agent');
});

test('without a model, a plain interview checks each answer and makes the agent', async ({ app, member }) => {
  await app.goto('/new-agent');
  await send(app, 'Helps me practise job interviews');
  await expect(text(app, 'we will go step by step')).toBeVisible();
  await send(app, 'X');
  await expect(app.getByRole('alert')).toHaveText('Use at least 2 characters.');
  await expect(field(app, 'Message')).toHaveValue('X');
  await send(app, 'Mock Panel');
  await app.getByRole('checkbox', { name: 'Web search' }).click();
  await inspect(app, 'builder-interview');
  await send(app, 'Tough questions, diagrams');
  await button(app, 'Study').click();
  await button(app, /^Hi, I'm Mock Panel/).click();
  await inspect(app, 'builder-interview-done');
  await button(app, 'Review and create').click();
  await submitForm(app);
  expect(await agentsOf(member)).toMatchObject([
    {
      name: 'Mock Panel',
      role: 'Helps me practise job interviews',
      abilities: ['web_search', 'Tough questions', 'diagrams'],
      category: 'study',
      opener: "Hi, I'm Mock Panel. How can I help?",
    },
  ]);
});

test('renaming leaves a long role alone even if the model echoes a short one, and can be undone', async ({ app }) => {
  await standIn.script('ai', proposal({ name: 'Chef Bo', role: 'You cook things.' }, { concerns: ['name'] }));
  await startForm(app, { Name: 'Cook', Role: LONG_ROLE });
  await tellGuide(app, 'call it Chef Bo');
  await expect(button(app, 'Changed name')).toBeVisible();
  await button(app, 'Undo').click();
  await expect(preview(app)).not.toContainText('Chef Bo');
  await button(app, 'Redo').click();
  await tab(app, 'Form').click();
  await expect(field(app, 'Name')).toHaveValue('Chef Bo');
  await expect(field(app, 'Role')).toHaveValue(LONG_ROLE);
});

test('a hand edit made while the guide answers wins', async ({ app }) => {
  await standIn.script('ai', { ...proposal({ name: 'Guide Name', opener: 'Hungry?' }), hold: 'reply' });
  await startForm(app, { Name: 'Cook', Role: LONG_ROLE });
  await tellGuide(app, 'new name and greeting');
  await fillForm(app, { Name: 'My Name' });
  await standIn.release('reply');
  await expect(field(app, 'Opening message')).toHaveValue('Hungry?');
  await expect(field(app, 'Name')).toHaveValue('My Name');
  await tab(app, 'Chat').click();
  await expect(text(app, 'Kept your own edit: name.')).toBeVisible();
});

test('"Done" with a broken or over-limit patch shows no success and offers Retry', async ({ app }) => {
  await standIn.script(
    'ai',
    { text: '{"reply":"Done.","patch":{' },
    proposal({ name: 'N'.repeat(31) }),
    proposal({ name: 'Chef Bo' }),
  );
  await startForm(app, { Name: 'Cook', Role: LONG_ROLE });
  await tellGuide(app, 'rename it');
  for (const asked of [1, 2]) {
    await expect.poll(async () => (await modelRequests()).length).toBe(asked);
    await expect(app.getByRole('alert')).toContainText('nothing was changed');
    await expect(text(app, 'Done.')).toHaveCount(0);
    await expect(preview(app)).toContainText('Cook');
    await inspect(app, 'builder-error');
    await button(app, 'Retry').click();
  }
  await expect(preview(app)).toContainText('Chef Bo');
});

test('a late reply for one agent leaves the one opened since untouched', async ({ app, member }) => {
  const [first, second] = [await addAgent(member), await addAgent(member)];
  await standIn.script('ai', { ...proposal({ name: 'Renamed' }), hold: 'reply' });
  await app.goto(`/agents/${first.id}/edit`);
  await tellGuide(app, 'rename it');
  await button(app, 'Back').click();
  await tab(app, 'Agents').click();
  await tab(app, 'Mine').click();
  await button(app, new RegExp(`^${second.name}`)).click();
  await button(app, 'Edit').click();
  await standIn.release('reply');
  await expect.poll(() => app.evaluate(() => JSON.stringify(localStorage))).toContain('Renamed');
  await expect(field(app, 'Name')).toHaveValue(second.name);
  await app.goto(`/agents/${first.id}/edit`);
  await expect(field(app, 'Name')).toHaveValue('Renamed');
});

test('Enter that confirms Japanese input sends nothing', async ({ app }) => {
  await app.goto('/new-agent');
  await field(app, 'Message').click();
  const keyboard = await app.context().newCDPSession(app);
  await keyboard.send('Input.imeSetComposition', { text: 'りょこう', selectionStart: 4, selectionEnd: 4 });
  await keyboard.send('Input.dispatchKeyEvent', { type: 'rawKeyDown', key: 'Enter', windowsVirtualKeyCode: 229 });
  await keyboard.send('Input.insertText', { text: '旅行' });
  await expect(field(app, 'Message')).toHaveValue('旅行');
  expect(await modelRequests()).toEqual([]);
  await app.keyboard.press('Enter');
  await expect.poll(async () => (await modelRequests())[0]?.messages.at(-1).content).toBe('旅行');
});

test('a trial answer goes to the guide, and one tap asks again with the new role', async ({ app, member }) => {
  await standIn.script(
    'ai',
    { text: '**Vienna to Trieste**\n\nTake the morning train over the Semmering.' },
    proposal({ roleEdits: [{ action: 'replace', find: 'low-cost', text: 'overnight' }] }, { concerns: ['role'] }),
    { text: 'Take the night train.' },
  );
  await app.goto('/new-agent');
  await tab(app, 'Try it').click();
  await expect(heading(app, 'Try it before you save')).toBeVisible();
  await inspect(app, 'builder-trial-empty');
  await fillForm(app, { Name: 'Rail Scout', Role: RAIL_SCOUT.role });
  await tab(app, 'Try it').click();
  await send(app, 'Vienna, three days');
  await expect(text(app, 'Semmering')).toBeVisible();
  await inspect(app, 'builder-trial');
  await button(app, 'Tell the guide what to change').click();
  await send(app, 'Prefer sleepers');
  await expect(app.getByRole('deletion')).toHaveText('low-cost');
  await expect(app.getByRole('insertion')).toHaveText('overnight');
  await inspect(app, 'builder-diff');
  await button(app, 'Ask the same again').click();
  await expect(text(app, 'Take the night train.')).toBeVisible();

  const [, toGuide, again] = await modelRequests();
  expect(toGuide.messages.at(-1).content).toMatch(/Vienna, three days.*Semmering.*Prefer sleepers/s);
  expect(again.messages).toMatchObject([
    { content: expect.stringContaining('overnight train trips') },
    { content: 'Vienna, three days' },
  ]);
  expect((await member.client.from('threads').select()).data).toEqual([]);
});
