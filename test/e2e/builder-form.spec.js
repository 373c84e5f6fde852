import { samplePicture } from '../../dev/standin/samplePicture.js';
import { addAgent, agentsOf, changeAgent, proposal, RAIL_SCOUT } from '../support/agents.js';
import { button, expect, field, heading, inspect, radio, send, sheet, tab, test, text } from '../support/app.js';
import { fillForm, startForm, submitForm } from '../support/builder.js';
import { openFileChooser } from '../support/files.js';
import { standIn } from '../support/standIn.js';

const VALID = { Name: 'Rail Scout', Role: RAIL_SCOUT.role };
const ODD_ROLE = '  Say {{name}}, $& and $t(errors.unknown) 👩‍👩‍👧\n\n<b>"as is"</b> \\n 你好 ';

const loadedPictures = (page) =>
  page
    .locator('img')
    .evaluateAll((all) =>
      all
        .filter((each) => each.checkVisibility() && each.naturalWidth)
        .map((each) => [each.naturalWidth, each.naturalHeight]),
    );

async function openPhotos(page) {
  await button(page, 'Photo').click();
  return openFileChooser(button(page, 'Choose from photos'));
}

test('the form says what is missing, saves text exactly, and its agent answers', async ({ app, member }) => {
  await startForm(app, {});
  await button(app, 'Create agent').click();
  await expect(app.getByRole('alert')).toHaveText(['Fill this in.', 'Fill this in.']);
  await expect(field(app, 'Name')).toBeFocused();
  await inspect(app, 'builder-form-errors');

  await fillForm(app, { Name: '{{Echo}} $&', Role: ODD_ROLE });
  await app.getByRole('checkbox', { name: /^Diagrams/ }).click();
  await button(app, 'Add a skill in your own words').click();
  await app.keyboard.type('drawing tips');
  await button(app, 'Tagline and starters').click();
  await button(app, 'Add a question to start with').click();
  await app.keyboard.type('Say something');
  await inspect(app, 'builder-form-end');
  await submitForm(app);
  expect(await agentsOf(member)).toMatchObject([
    { name: '{{Echo}} $&', role: ODD_ROLE, abilities: ['diagrams', 'drawing tips'], starters: ['Say something'] },
  ]);
  await button(app, 'Say something').click();
  await expect(text(app, 'replies for {{Echo}} $&')).toBeVisible();
  await expect(field(app, 'Message')).toHaveAttribute('placeholder', 'Message {{Echo}} $&');
});

test('a role over the limit is kept whole, with a red counter and Shorten to fit', async ({ app }) => {
  const pasted = '🚆 Trains! '.repeat(300);
  await standIn.script('ai', proposal({ role: RAIL_SCOUT.role }));
  await startForm(app, { ...VALID, Role: pasted });
  await expect(text(app, '3,000/2,000')).toHaveCSS('color', 'rgb(255, 0, 80)');
  await inspect(app, 'builder-form-long');
  await button(app, 'Shorten to fit').click();
  await expect(field(app, 'Role')).toHaveValue(RAIL_SCOUT.role);
  await inspect(app, 'builder-form-shortened');
  await button(app, 'Undo').click();
  await expect(field(app, 'Role')).toHaveValue(pasted);
});

test('a cancelled picker, going offline and closing the app lose nothing', async ({ app }) => {
  await app.goto('/new-agent');
  await send(app, 'Helps me practise job interviews');
  await expect(text(app, 'What should it be called?')).toBeVisible();
  await field(app, 'Message').fill('half a na');
  await app.context().setOffline(true);
  await fillForm(app, { 'Opening message': 'Take a seat.' });
  await (await openPhotos(app)).element().dispatchEvent('cancel');
  await inspect(app, 'builder-offline');
  await app.close();

  await app.context().setOffline(false);
  const page = await app.context().newPage();
  await page.goto('/agents');
  await expect(button(page, /use/).first()).toBeVisible();
  await inspect(page, 'agents-draft');
  await button(page, 'Resume').click();
  await expect(text(page, 'What should it be called?')).toBeVisible();
  await expect(field(page, 'Message')).toHaveValue('half a na');
  await tab(page, 'Form').click();
  await expect(field(page, 'Role')).toHaveValue('Helps me practise job interviews');
  await expect(field(page, 'Opening message')).toHaveValue('Take a seat.');

  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await button(sheet(page), 'Discard').click();
  await expect(button(page, 'Resume')).toHaveCount(0);
});

test('two devices merge different fields, and are asked about the same one', async ({ app, device, member }) => {
  const agent = await addAgent(member);
  const other = await device(member);
  for (const page of [app, other]) await page.goto(`/agents/${agent.id}/edit`);
  await fillForm(app, { Name: 'From Here', 'Opening message': 'Greeting from here' });
  await fillForm(other, { Name: 'From There', Role: 'A role from the other device' });
  await submitForm(other, 'Save changes');

  await button(app, 'Save changes').click();
  await expect(sheet(app).getByRole('radiogroup')).toHaveCount(1);
  expect(await agentsOf(member)).toMatchObject([{ name: 'From There' }]);
  await radio(app, 'This device From Here').click();
  await inspect(app, 'builder-conflict');
  await submitForm(app, 'Save with these');
  expect(await agentsOf(member)).toMatchObject([
    { name: 'From Here', opener: 'Greeting from here', role: 'A role from the other device' },
  ]);
});

test('a double tap and a lost reply make one agent', async ({ app, member }) => {
  await startForm(app, VALID);
  await app.route('**/rest/v1/agents?select=*', async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    await route.fetch();
    return route.abort();
  });
  await button(app, 'Create agent').dblclick();
  await expect(app.getByRole('alert')).toContainText('cannot be reached');
  await field(app, 'Name').fill('Second Thought');
  await submitForm(app, 'Retry');
  expect(await agentsOf(member)).toMatchObject([{ name: 'Second Thought' }]);
});

test('a photo becomes a small square avatar that outlives a copy and returns with its revision', async ({
  app,
  member,
}) => {
  await startForm(app, VALID);
  await (await openPhotos(app)).setFiles({ name: 'wide.png', mimeType: 'image/png', buffer: samplePicture(1600, 900) });
  await expect.poll(() => loadedPictures(app)).toEqual([[384, 384]]);
  await submitForm(app);

  await button(app, 'Duplicate').click();
  await expect(heading(app, 'Rail Scout copy')).toBeVisible();
  await button(app, 'Delete').click();
  await inspect(app, 'agent-delete');
  await button(sheet(app), 'Delete').click();
  await expect(heading(app, 'Rail Scout')).toBeVisible();
  const [agent, ...others] = await agentsOf(member);
  expect(others).toEqual([]);
  await app.goto(`/agents/${agent.id}`);
  await expect.poll(() => loadedPictures(app)).toEqual([[384, 384]]);

  await changeAgent(member, agent, { avatar_key: null, name: 'Bare', visibility: 'shared' });
  await button(app, /^History/).click();
  await expect(button(app, /^Version 2/)).toBeVisible();
  await inspect(app, 'history');
  await button(app, /^Version 1/).click();
  await inspect(app, 'history-restore');
  await button(app, 'Restore this version').click();
  await expect(button(app, /^Version 3 · current/)).toBeVisible();
  expect(await agentsOf(member)).toMatchObject([
    { name: 'Rail Scout', avatar_key: agent.avatar_key, visibility: 'shared' },
  ]);
});

test('a generated avatar reaches a guest, and loads in a cached list once its URL has expired', async ({
  app,
  device,
  member,
}) => {
  const name = `Scout ${member.id.slice(0, 8)}`;
  await startForm(app, { ...VALID, Name: name });
  await button(app, 'Generate').click();
  await expect.poll(() => loadedPictures(app)).toHaveLength(1);
  await radio(app, /^Public/).click();
  await submitForm(app);

  const guest = await device();
  await guest.goto('/agents');
  await field(guest, 'Search agents').fill(name);
  await expect.poll(() => loadedPictures(guest)).toHaveLength(1);

  await app.goto('/agents');
  await tab(app, 'Mine').click();
  await expect.poll(() => loadedPictures(app)).toHaveLength(1);
  await inspect(app, 'agents-mine');
  const expired = await app.locator('img').first().getAttribute('src');
  await app.route(
    (url) => url.href === expired,
    (route) => route.fulfill({ status: 400 }),
  );
  await expect.poll(() => app.evaluate(() => localStorage.getItem('castlark:v1:cache'))).toContain('"mine"');
  // A URL that is signed within the same second is the same URL.
  await app.waitForTimeout(1100);
  await app.reload();
  await tab(app, 'Mine').click();
  await expect.poll(() => loadedPictures(app)).toHaveLength(1);
});
