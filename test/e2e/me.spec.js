import { addAgent } from '../support/agents.js';
import { button, expect, field, heading, inspect, tab, test, text } from '../support/app.js';
import { dataOf, guest, service } from '../support/stack.js';

test('a member changes their name and password, and signs in with the new one', async ({ app, member }) => {
  const password = `new ${member.password}`;
  await app.goto('/me');
  await button(app, 'Display name').click();
  await field(app, 'Display name').fill(' ');
  await button(app, 'Save').click();
  await expect(app.getByRole('alert')).toHaveText('Fill this in.');
  await inspect(app, 'me-name');
  await field(app, 'Display name').fill('Mei Lin');
  await button(app, 'Save').click();
  await expect(app.getByRole('dialog')).toHaveCount(0);
  await app.reload();
  await expect(text(app, 'Mei Lin')).toBeVisible();
  await inspect(app, 'me');

  await button(app, 'Set or change password').click();
  await field(app, 'New password').fill(password);
  await inspect(app, 'me-password');
  await button(app, 'Save').click();
  await button(app, 'Sign out').click();
  await expect(heading(app, 'Agents')).toBeVisible();
  await tab(app, 'Me').click();
  await button(app, 'Sign in').click();
  await field(app, 'E-mail').fill(member.email);
  await field(app, 'Password').fill(password);
  await button(app, 'Sign in').click();
  await expect(text(app, 'Mei Lin')).toBeVisible();
});

test('deleting the account asks once, and leaves nothing on the device or in the catalogue', async ({
  app,
  member,
}) => {
  const agent = await addAgent(member, { visibility: 'public' });
  await app.goto('/new-agent');
  await field(app, 'Message').fill('an unfinished thought');
  await app.goto('/me');
  await button(app, 'Delete account').click();
  await inspect(app, 'me-delete');
  await button(app, 'Delete everything').click();
  await expect(heading(app, 'Agents')).toBeVisible();
  await expect(app.getByRole('dialog')).toHaveCount(0);

  expect(await dataOf(guest.rpc('search_agents', { query: agent.name }))).toEqual([]);
  expect(await dataOf(service.from('users').select().eq('id', member.id))).toEqual([]);
  await expect.poll(() => app.evaluate(() => JSON.stringify(localStorage))).not.toContain(member.id);
});
