import { DEV_LOGIN } from '../../dev/logins.js';
import { button, expect, field, heading, inspect, send, tab, test, text } from '../support/app.js';
import { dataOf, mailedCode, restartBackend, service, uniqueWord } from '../support/stack.js';

async function enter(page, way, { email, password }) {
  await tab(page, way).click();
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, way).click();
}

async function enterMailedCode(page, email) {
  await expect.poll(() => mailedCode(email)).toBeTruthy();
  await field(page, 'Code').fill(await mailedCode(email));
  await button(page, 'Continue').click();
}

const newLogin = () => ({ ...DEV_LOGIN, email: `${uniqueWord()}@castlark.test` });

test('a new account sends "hello" and gets a thread with a finished answer @check-01', async ({ device }) => {
  const page = await device();
  const login = newLogin();
  await page.goto('/');
  await expect(heading(page, 'Agents')).toBeVisible();
  await tab(page, 'Me').click();
  await inspect(page, 'me-guest');
  await button(page, 'Sign in').click();
  await inspect(page, 'sign-in');
  await enter(page, 'Create account', login);
  await tab(page, 'Chat').click();
  await expect(heading(page, 'Start a conversation')).toBeVisible();
  await inspect(page, 'chats-empty');

  await button(page, 'New chat').click();
  await send(page, 'hello');
  await expect(text(page, 'and start again.')).toBeVisible();
  await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(button(page, /^hello Sample answer/)).toBeVisible();

  await page.reload();
  await expect(button(page, /^hello/)).toBeVisible();
  await inspect(page, 'chats');
  expect(await dataOf(service.from('users').select().eq('display_name', login.email.split('@')[0]))).toHaveLength(1);
});

test('a wrong password, a wrong code and an unreachable service each have their own error', async ({
  device,
  member,
}) => {
  const page = await device();
  await page.goto('/sign-in');
  await enter(page, 'Sign in', { ...member, password: 'not the one' });
  await expect(page.getByRole('alert')).toContainText('Wrong e-mail or password.');
  await inspect(page, 'sign-in-error');

  await page.route('**/auth/**', (route) => route.abort());
  await button(page, 'Retry').click();
  await expect(page.getByRole('alert')).toContainText('cannot be reached');
  await page.unroute('**/auth/**');

  await button(page, 'Forgot password?').click();
  await button(page, 'Send me a code').click();
  await field(page, 'Code').fill('000 000');
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('That code is wrong or has expired.');
  await expect(button(page, 'Retry')).toBeVisible();
  await inspect(page, 'sign-in-code');
  await enterMailedCode(page, member.email);
  await tab(page, 'Me').click();
  await expect(text(page, member.email)).toBeVisible();
});

test('a guest who sends is asked to sign in, and comes back to their typing', async ({ device, member }) => {
  const page = await device();
  await page.goto('/');
  await button(page, /^Create an agent/).click();
  await send(page, 'A coach for my first marathon');
  await enter(page, 'Sign in', member);
  await expect(field(page, 'Message')).toHaveValue('A coach for my first marathon');
});

test('signing out clears the lists and hides the drafts from the next account', async ({ app, member }) => {
  await app.goto('/chat');
  await send(app, 'my private question');
  await expect(text(app, 'and start again.')).toBeVisible();
  await app.goto('/new-agent');
  await field(app, 'Message').fill('my private draft');
  await app.goto('/me');
  await button(app, 'Sign out').click();
  await expect(heading(app, 'Agents')).toBeVisible();
  await expect.poll(() => app.evaluate(() => JSON.stringify(localStorage))).not.toContain('my private question');

  for (const [way, login, count] of [
    ['Create account', newLogin(), 0],
    ['Sign in', member, 1],
  ]) {
    await tab(app, 'Me').click();
    await button(app, 'Sign in').click();
    await enter(app, way, login);
    await tab(app, 'Chat').click();
    await expect(count ? button(app, /^my private question/) : heading(app, 'Start a conversation')).toBeVisible();
    await tab(app, 'Agents').click();
    await expect(button(app, 'Resume')).toHaveCount(count);
    await tab(app, 'Me').click();
    await button(app, 'Sign out').click();
    await expect(heading(app, 'Agents')).toBeVisible();
  }
});

test.describe('with e-mail confirmation on', () => {
  test.beforeAll(() => restartBackend({ confirmEmail: true }));
  test.afterAll(() => restartBackend());

  test('a new account is confirmed by its mailed code', async ({ device }) => {
    const page = await device();
    const login = newLogin();
    await page.goto('/sign-in');
    await enter(page, 'Create account', login);
    await enterMailedCode(page, login.email);
    await tab(page, 'Me').click();
    await expect(text(page, login.email)).toBeVisible();
  });
});
