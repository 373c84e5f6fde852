import { addAgent, agentsOf, changeAgent, RAIL_SCOUT } from '../support/agents.js';
import { button, expect, field, heading, inspect, radio, send, tab, test, text } from '../support/app.js';
import { startForm, submitForm } from '../support/builder.js';
import { newMember, uniqueWord } from '../support/stack.js';
import { standIn, toolCall } from '../support/standIn.js';

async function search(page, words) {
  await page.goto('/agents');
  await field(page, 'Search agents').fill(words);
}

test('a private agent is absent from another account’s search until it is public @check-11', async ({
  app,
  device,
}) => {
  const name = `Scout ${uniqueWord()}`;
  await startForm(app, { Name: name, Role: RAIL_SCOUT.role });
  await submitForm(app);
  const other = await device(await newMember());
  await search(other, name);
  await expect(heading(other, 'No agents match')).toBeVisible();
  await inspect(other, 'agents-no-match');

  await button(app, /^Visibility/).click();
  await radio(app, /^Public/).click();
  await expect(radio(app, /^Public/)).toBeChecked();
  await search(other, name);
  await expect(button(other, new RegExp(`^${name}.*Life · 0 uses`))).toBeVisible();
});

test('the catalogue filters, pages as one scrolls, and shows a failure as one', async ({ device }) => {
  const page = await device();
  await page.route('**/search_agents', (route) => route.fulfill({ status: 500, json: {} }));
  await page.goto('/');
  await expect(page.getByRole('alert')).toContainText('not answering');
  await expect(text(page, 'No agents')).toHaveCount(0);
  await inspect(page, 'agents-error');
  await page.unroute('**/search_agents');
  await button(page, 'Retry').click();
  await expect(button(page, /use/).first()).toBeVisible();
  await inspect(page, 'agents');

  await page.mouse.move(200, 600);
  await Promise.all([
    page.waitForRequest((request) => request.postData()?.includes('"after":{')),
    page.mouse.wheel(0, 3000),
  ]);
  await page.mouse.wheel(0, -9000);
  await radio(page, 'Role-play').click();
  await expect(button(page, /use/).first()).toContainText('Role-play');
  await tab(page, 'Mine').click();
  await expect(heading(page, 'No agents of your own yet')).toBeVisible();
  await inspect(page, 'agents-mine-empty');
});

test('a link opens for a guest, and stays dead once the agent has been private', async ({ app, device, member }) => {
  const agent = await addAgent(member, { visibility: 'shared' });
  await app.goto(`/agents/${agent.id}`);
  await button(app, /^Visibility/).click();
  await button(app, 'Copy link').click();
  await inspect(app, 'agent-sharing');
  const link = await app.evaluate(() => navigator.clipboard.readText());

  const [page, friend] = [await device(), await newMember()];
  await page.goto(link);
  await expect(heading(page, agent.name)).toBeVisible();
  await expect(page.locator('body')).not.toContainText('Never suggest flights');
  await expect(button(page, 'Edit')).toHaveCount(0);
  await inspect(page, 'agent-shared');
  await button(page, 'Start chat').click();
  await field(page, 'E-mail').fill(friend.email);
  await field(page, 'Password').fill(friend.password);
  await button(page, 'Sign in').click();
  await button(page, 'Start chat').click();
  await send(page, 'From Prague');
  await expect(text(page, 'and start again.')).toBeVisible();

  // Revoke access while the request is in flight. Any earlier, a refetch of the thread could disable Send.
  await page.route('**/functions/v1/chat', async (route) => {
    await changeAgent(member, agent, { visibility: 'private' });
    await changeAgent(member, agent, { visibility: 'shared' });
    await route.continue();
  });
  await send(page, 'Still there?');
  await expect(text(page, 'Agent removed. You can still read')).toBeVisible();
  await expect(text(page, 'From Prague')).toBeVisible();
  await expect(field(page, 'Message')).toHaveValue('Still there?');
  await inspect(page, 'thread-agent-removed');
  await page.goto(link);
  await expect(heading(page, 'This agent is not available')).toBeVisible();
  await inspect(page, 'agent-gone');
});

test('Reset link shows a new link', async ({ app, member }) => {
  const agent = await addAgent(member, { visibility: 'shared' });
  await app.goto(`/agents/${agent.id}`);
  await button(app, /^Visibility/).click();
  await button(app, 'Reset link').click();
  await button(app, 'Make a new link').click();
  await expect(text(app, agent.share_token)).toHaveCount(0);
  await expect(text(app, (await agentsOf(member))[0].share_token)).toBeVisible();
});

test('a reported agent is hidden from the reporter', async ({ app }) => {
  const agent = await addAgent(await newMember(), { visibility: 'public' });
  await search(app, agent.name);
  await button(app, new RegExp(`^${agent.name}`)).click();
  await button(app, 'Report').click();
  await radio(app, 'Spam').click();
  await inspect(app, 'agent-report');
  await button(app, 'Report and hide').click();
  await expect(heading(app, 'No agents match')).toBeVisible();
});

test('an agent’s abilities show their work and their results in the thread', async ({ app, member }) => {
  const agent = await addAgent(member, { abilities: ['web_search', 'draw', 'diagrams'] });
  await standIn.script('search', { hold: 'results' });
  await standIn.script(
    'ai',
    toolCall('web_search', { query: 'fares' }),
    toolCall('draw', { prompt: 'A train', ratio: '16:9' }),
    { object: { refused: false } },
    toolCall('show_chart', {
      kind: 'bar',
      title: 'Fares in euros',
      labels: ['Trieste', 'Graz'],
      series: [{ name: 'Saver', values: [29, 12] }],
    }),
    { text: 'Saver fares start at €12 [1].' },
  );
  await app.goto(`/agents/${agent.id}`);
  await button(app, RAIL_SCOUT.starters[0]).click();
  await expect(text(app, 'Searching the web…')).toBeVisible();
  await standIn.release('results');
  await expect(text(app, 'Saver fares start')).toBeVisible();
  await expect(app.getByRole('link', { name: /Sample source 1/ })).toBeVisible();
  await expect(app.getByRole('figure', { name: 'Fares in euros' })).toBeVisible();
  await expect(app.getByRole('img', { name: 'A picture that the agent drew' })).toBeVisible();
  await inspect(app, 'thread-abilities');
});
