import { readFileSync } from 'node:fs';
import { setTimeout as pause } from 'node:timers/promises';
import { connect } from '../../dev/lib/supabase.js';
import { stageTestProject, testSupabase } from '../../dev/lib/testBackend.js';
import { DEV_LOGIN } from '../../dev/logins.js';

if (!process.env.TEST_STACK) throw new Error('Run this through npm: test:backend, test:e2e or bench.');

export const stack = JSON.parse(process.env.TEST_STACK);
export const guest = connect(stack.url, stack.anonKey);
export const service = connect(stack.url, stack.serviceKey);

export const newId = () => crypto.randomUUID();

/** A word that no other test uses. */
export const uniqueWord = () => `x${newId().slice(0, 8)}`;

export async function dataOf(call) {
  const { data, error } = await call;
  if (error) throw new Error(error.message);
  return data;
}

/** A new account, with a `client` that is signed in to it. */
export async function newMember() {
  const login = { ...DEV_LOGIN, email: `${uniqueWord()}@castlark.test` };
  const client = connect(stack.url, stack.anonKey);
  const { user, session } = await dataOf(client.auth.signUp(login));
  return { id: user.id, client, session, ...login };
}

/** Restarts the backend with its data. Call it again with no changes to put things back. */
export async function restartBackend({ secrets, confirmEmail } = {}) {
  stageTestProject({ confirmEmail });
  await (await testSupabase()).start({ ...stack.secrets, ...secrets });
}

/** The latest sign-in code mailed to an address: from Mailpit on the Docker stack, or the emulator's log. */
export async function mailedCode(email) {
  if (stack.mailbox.startsWith('http')) {
    const { messages } = await (await fetch(`${stack.mailbox}/api/v1/search?query=to:${email}`)).json();
    return /\b\d{6}\b/.exec(messages[0]?.Snippet)?.[0];
  }
  const mails = readFileSync(stack.mailbox, 'utf8').split(email).slice(1);
  return mails.map((mail) => /code[^\d\n]*(\d{6})\b/i.exec(mail)?.[1]).findLast(Boolean);
}

/** Resolves to the first truthy value that `look()` gives. */
export async function eventually(look, withinMs = 45_000) {
  for (const deadline = Date.now() + withinMs; Date.now() < deadline; await pause(50)) {
    const found = await look();
    if (found) return found;
  }
  throw new Error(`Still waiting after ${withinMs} ms for ${look}`);
}

/** A row once its long job has ended, in `ready` or `failed`. */
export const afterJob = (table, id) =>
  eventually(
    async () => (await dataOf(service.from(table).select().eq('id', id).in('status', ['ready', 'failed'])))[0],
  );
