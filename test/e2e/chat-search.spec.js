import { addAgent } from '../support/agents.js';
import { ARRANGEMENT } from '../support/answers.js';
import { button, expect, inspect, radio, send, test, text } from '../support/app.js';
import { finished, pageOpenedBy } from '../support/chat.js';
import { DOWN, standIn, toolCall } from '../support/standIn.js';

const figure = (page, name) => page.getByRole('figure', { name });

test('a standard search shows source cards, and a card or its number opens the page @check-02', async ({ app }) => {
  await standIn.script('ai', { text: 'The rover has a new sample [2].' });
  await app.goto('/chat');
  await inspect(app, 'thread-empty');
  await radio(app, 'Standard').click();
  await send(app, 'latest Mars mission news');
  await expect(text(app, 'The rover has')).toBeVisible();
  await finished(app);
  await inspect(app, 'thread-sources');

  expect(await pageOpenedBy(app.getByRole('link', { name: /^Sample source 1/ }))).toBe(standIn.page('sample-1'));
  expect(await pageOpenedBy(app.getByRole('link', { name: '[2]' }))).toBe(standIn.page('sample-2'));
  await app.reload();
  await expect(radio(app, 'Standard')).toBeChecked();
});

test('research shows each stage, then an outline, a mind map and a chart @check-03', async ({ app }) => {
  await standIn.script(
    'ai',
    { hold: 'Planning', object: { queries: ['What do they cost to run?', 'What do they cost to fit?'] } },
    { hold: 'Writing', text: '## Running costs\nA heat pump is cheaper to run [1].' },
    { hold: 'Making the outline', object: ARRANGEMENT },
  );
  await standIn.script('search', { hold: 'Searching' });
  await standIn.script('pages', { hold: 'Reading', html: '<p>€840 a year against €1,150.50.</p>' });
  await app.goto('/chats');
  await button(app, 'Compare heat pumps and boilers').click();
  await expect(radio(app, 'Research')).toBeChecked();
  await button(app, 'Send').click();

  for (const stage of ['Planning', 'Searching', 'Reading', 'Writing', 'Making the outline']) {
    await expect(text(app, new RegExp(`^${stage}.*…$`))).toBeVisible();
    if (stage === 'Reading') await inspect(app, 'thread-researching');
    await standIn.release(stage);
  }
  await finished(app);
  await expect(button(app, 'Options for this answer')).toBeInViewport();
  await inspect(app, 'thread-research-end');

  await app.reload();
  await expect(figure(app, 'Outline')).toContainText('A boiler is cheaper to fit');
  await expect(figure(app, 'Mind map')).toContainText('Efficient');
  await expect(figure(app, 'Yearly cost')).toContainText('Gas boiler: 1,150.5');
  await inspect(app, 'thread-research');
});

test('a search that is down can be retried, and one with no sources is offered again without search', async ({
  app,
}) => {
  await standIn.script('search', DOWN, { results: [] });
  await app.goto('/chat');
  await radio(app, 'Standard').click();
  await send(app, 'zzqx');
  await expect(app.getByRole('alert')).toContainText('not answering');
  await inspect(app, 'thread-search-down');

  await button(app, 'Retry').click();
  await expect(text(app, 'No sources found')).toBeVisible();
  await inspect(app, 'thread-no-sources');
  await button(app, 'Answer without search').click();
  await expect(text(app, 'and start again.')).toBeVisible();
  await expect(text(app, 'No sources found')).toHaveCount(0);
});

test('charts have a readable axis for negative, small and large figures', async ({ app, member }) => {
  const agent = await addAgent(member, { abilities: ['diagrams'] });
  const labels = ['2024', 'First half of 2025', '2026'];
  const chart = (kind, ...lists) =>
    toolCall('show_chart', { kind, title: kind, labels, series: lists.map((values) => ({ name: 'Change', values })) });
  await standIn.script(
    'ai',
    chart('line', [0.2, -0.15, 0.55], [0.1, 0.3, 0]),
    chart('bar', [4e6, -2e6, 1e6], [1e6, 2e6, 5e6]),
    { text: 'Here.' },
  );
  await app.goto(`/chat?agentId=${agent.id}`);
  await send(app, 'Chart these');
  await expect(text(figure(app, 'line'), /^-0.2$/)).toBeVisible();
  await expect(text(figure(app, 'bar'), /^6M$/)).toBeVisible();
  await finished(app);
  await inspect(app, 'thread-charts');
});
