import { button, expect, field, heading, inspect, sheet, test, text } from '../support/app.js';
import { dataOf, newId } from '../support/stack.js';
import { DOWN, modelRequests, standIn } from '../support/standIn.js';
import { editByHand, generateWriting, REPORT_FIELDS, versionTexts } from '../support/writings.js';

const OPENING = 'Platform team, week 2\n\nSearch is live, and the backlog of bugs is the smallest since autumn.';
const REST = '\n\nDone\n- Shipped search <beta> & its index\n- Fixed 14 bugs\n\nNext week\n- 开始做账单功能';
const REPORT = OPENING + REST;
const SHORT = 'Search shipped, and 14 bugs are fixed.';

const editor = (page) => field(page, 'Text');

async function fillReport(page) {
  await field(page, 'Title').fill(REPORT_FIELDS.title);
  await field(page, 'Done this week').fill(REPORT_FIELDS.done);
}

async function openReport(page, member) {
  const { id } = await generateWriting(member, { text: REPORT });
  await page.goto(`/writings/${id}`);
  await expect(editor(page)).toHaveValue(REPORT);
  return id;
}

async function revertTo(page, n) {
  await button(page, /^Version \d+ of/).click();
  await button(sheet(page), new RegExp(`^Version ${n}`)).click();
  await expect(sheet(page)).toBeHidden();
}

test('a weekly report is shortened and reverted, and both versions are kept @check-10', async ({ app }) => {
  await standIn.script('ai', { deltas: [OPENING, { hold: 'rest' }, REST] }, { text: SHORT });
  await app.goto('/create');
  await button(app, /^Writing/).click();
  await expect(text(app, 'Pick a template')).toBeVisible();
  await inspect(app, 'writing-templates');
  await button(app, /^Weekly report/).click();
  await inspect(app, 'writing-form-empty');
  await button(app, 'Generate').click();
  await expect(text(app, 'Fill this in.')).toHaveCount(2);
  await inspect(app, 'writing-form-errors');
  await fillReport(app);
  await button(app, 'Generate').click();

  await expect(editor(app)).toHaveValue(OPENING);
  await expect(button(app, 'Shorten')).toBeDisabled();
  await inspect(app, 'writing-streaming');
  await standIn.release('rest');
  await expect(editor(app)).toHaveValue(REPORT);

  await button(app, 'Shorten').click();
  await button(app, 'Version 2 of 2').click();
  await inspect(app, 'writing-versions');
  await button(sheet(app), /^Version 1/).click();
  await expect(button(app, 'Version 1 of 2')).toBeVisible();
  await expect(editor(app)).toHaveValue(REPORT);
  await inspect(app, 'writing');
  await button(app, 'Copy').click();
  await expect.poll(() => app.evaluate(() => navigator.clipboard.readText())).toBe(REPORT);

  await app.reload();
  await expect(button(app, 'Version 1 of 2')).toBeVisible();
  await revertTo(app, 2);
  await expect(editor(app)).toHaveValue(SHORT);
  await app.evaluate(() => {
    navigator.share = async (content) => (window.sharedText = content.text);
  });
  await button(app, 'Share').click();
  expect(await app.evaluate(() => window.sharedText)).toBe(SHORT);

  await app.goto('/new-writing/weekly_report');
  await expect(field(app, 'Title')).toHaveValue('');
});

test('an action starts from the text as edited, and one that fails or is refused adds nothing', async ({
  app,
  member,
}) => {
  const id = await openReport(app, member);
  await standIn.script('ai', { text: '[[DECLINED]]' }, { deltas: ['Half a sen'], drop: true }, { text: 'And more.' });
  await editor(app).fill('My own words.');
  await button(app, 'Rewrite').click();
  await expect(text(app, "This request can't be completed")).toBeVisible();
  expect((await modelRequests()).at(-1).messages[1].content).toContain('My own words.');

  await button(app, 'Continue').click();
  await expect(text(app, 'The service is not answering right now.')).toBeVisible();
  await expect(editor(app)).toHaveValue('My own words.');
  await inspect(app, 'writing-error');
  await button(app, 'Retry').click();
  await expect(button(app, 'Version 2 of 2')).toBeEnabled();

  await editor(app).press('ControlOrMeta+End');
  await editor(app).pressSequentially(' The end.');
  await revertTo(app, 1);
  await expect(editor(app)).toHaveValue('My own words.');
  expect(await versionTexts(member, id)).toEqual(['My own words.', 'My own words.\n\nAnd more. The end.']);
});

test('typing survives being offline, a restart, and an edit from another device', async ({ app, member }) => {
  const id = await openReport(app, member);
  await editor(app).fill('长'.repeat(50_001));
  await expect(text(app, 'Use at most 50,000 characters.')).toBeVisible();
  await expect(button(app, 'Shorten')).toBeDisabled();

  await app.context().setOffline(true);
  await editor(app).fill('Typed on the train.');
  await expect(text(app, 'Kept on this device')).toBeVisible();
  await expect(button(app, 'Shorten')).toBeDisabled();
  await inspect(app, 'writing-offline');
  await app.goto('about:blank');

  await editByHand(member, id, { text: 'Typed at the desk.' });
  await app.context().setOffline(false);
  await app.goto(`/writings/${id}`);
  await expect(button(app, 'Version 2 of 2')).toBeVisible();
  await expect(editor(app)).toHaveValue('Typed on the train.');

  await editor(app).fill('Typed on the train, then left.');
  await button(app, 'Back').click();
  await expect.poll(() => versionTexts(member, id)).toEqual(['Typed at the desk.', 'Typed on the train, then left.']);
});

test("a guest's form outlasts signing in, a failure and a restart", async ({ device, member }) => {
  const page = await device();
  await page.goto('/new-writing/weekly_report');
  await fillReport(page);
  await button(page, 'Generate').click();
  await field(page, 'E-mail').fill(member.email);
  await page.getByLabel('Password', { exact: true }).fill(member.password);
  await button(page, 'Sign in').click();

  await standIn.script('ai', DOWN, DOWN, { text: REPORT });
  await button(page, 'Generate').click();
  await expect(heading(page, 'Nothing was written')).toBeVisible();
  await inspect(page, 'writing-unwritten');
  expect(await dataOf(member.client.from('writings').select())).toEqual([]);

  await page.goto('/new-writing/weekly_report');
  await expect(field(page, 'Done this week')).toHaveValue(REPORT_FIELDS.done);
  await page.context().setOffline(true);
  await expect(button(page, 'Generate')).toBeDisabled();
  await inspect(page, 'writing-form-offline');
  await page.context().setOffline(false);
  await button(page, 'Generate').click();
  await button(page, 'Retry').click();
  await expect(button(page, 'Version 1 of 1')).toBeVisible();

  await page.goto('/library');
  await button(page, /^Platform team, week 2/).click();
  await expect(editor(page)).toHaveValue(REPORT);
  await page.goto(`/writings/${newId()}`);
  await expect(heading(page, 'This no longer exists')).toBeVisible();
  await inspect(page, 'writing-gone');
});
