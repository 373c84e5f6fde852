// Each screen that loads something, while it loads, once that has failed, offline, and after Retry.
import { button, expect, inspect, test, text } from '../support/app.js';
import { fillAccount } from '../support/belongings.js';
import { newMember } from '../support/stack.js';

/** Each screen's path, and some words that show it has loaded. */
const SCREENS = {
  chats: () => ['/chats', 'Plan my trip'],
  thread: ({ threadId }) => [`/chat/${threadId}`, 'Sample answer.'],
  agents: () => ['/agents', /\d uses?/],
  agent: ({ agent }) => [`/agents/${agent.id}`, agent.tagline],
  'agent-link': ({ agent }) => [`/a/${agent.share_token}`, agent.tagline],
  'agent-edit': ({ agent }) => [`/agents/${agent.id}/edit`, 'Opening message'],
  'agent-history': ({ agent }) => [`/agents/${agent.id}/history`, 'Current'],
  library: () => ['/library', 'Night Train'],
  file: ({ file }) => [`/files/${file.id}`, 'Key points'],
  writing: ({ writing }) => [`/writings/${writing.id}`, 'Shorten'],
  drawing: ({ drawing }) => [`/drawings/${drawing.id}`, drawing.prompt],
  deck: ({ deck }) => [`/slides/${deck.id}`, 'Export'],
  song: ({ song }) => [`/songs/${song.id}`, 'Carry me far'],
  'song-link': ({ songToken }) => [`/s/${songToken}`, 'Carry me far'],
  purchases: () => ['/purchases', 'Night Train'],
};

const BACKEND = /\/(rest|functions|storage)\/v1\//;

let member, things;
test.beforeAll(async () => {
  member = await newMember();
  things = await fillAccount(member);
});

for (const [name, describe] of Object.entries(SCREENS)) {
  test(`${name} shows that it loads, why it failed, and that it is offline, and then recovers`, async ({ device }) => {
    const [path, loaded] = describe(things);
    const app = await device(member);
    let fail;
    const failing = new Promise((resolve) => (fail = resolve));
    await app.route(BACKEND, (route) => failing.then(() => route.abort()));
    await Promise.all([app.waitForRequest(/\/rest\/v1\/|song-link/), app.goto(path)]);
    await expect(app.getByRole('heading').first()).toBeVisible();
    await expect(app.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await inspect(app, `state-${name}-loading`);

    fail();
    await expect(app.getByRole('alert')).toContainText('Castlark cannot be reached.');
    await inspect(app, `state-${name}-error`);

    await app.context().setOffline(true);
    await expect(text(app, 'You are offline.')).toBeVisible();
    await button(app, 'Retry').click();
    await expect(text(app, 'Not on this device yet')).toBeVisible();
    await inspect(app, `state-${name}-offline`);

    await app.unroute(BACKEND);
    await app.context().setOffline(false);
    await expect(text(app, loaded).first()).toBeVisible();
    await expect(app.getByRole('alert')).toHaveCount(0);
  });
}
