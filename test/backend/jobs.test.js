// The mechanism that every long job shares, driven through drawings.
import { inDatabase, lapseLeases } from '../support/database.js';
import { draw, drawingBody, retryDrawing, untilAskedFor } from '../support/drawings.js';
import { call } from '../support/functions.js';
import { afterJob, dataOf, eventually, guest, newId, newMember, service } from '../support/stack.js';
import { DOWN, standIn } from '../support/standIn.js';

let ann;
beforeEach(async () => {
  ann = await newMember();
});

const rpc = (name, request) => dataOf(service.rpc(name, { request }));
const ended = (id) => afterJob('image_gens', id);
const rowOf = (id) => dataOf(ann.client.from('image_gens').select().eq('id', id).single());
const jobOf = async (id) => (await inDatabase((sql) => sql`select * from private.jobs where id = ${id}`))[0];
const picturesAsked = async () => (await standIn.requests('image')).length;

const JOB = { table: 'public.image_gens', runner: 'drawing-step', from: ['asked', 'failed'], status: 'generating' };

/** A job that no function is working on, as when the one that began it has died. */
async function unattendedJob(changes) {
  const { drawingId: id, order } = drawingBody();
  const request = { ...JOB, minutes: 5, id, member: ann.id, order, ...changes };
  return { id: request.id, ...(await rpc('begin_drawing', request)) };
}

test('starting twice at once does the work once, and an ended job leaves no trace', async () => {
  const body = drawingBody({ count: 2 });
  const answers = await Promise.all([call(ann.client, 'drawing', body), call(ann.client, 'drawing', body)]);
  expect(answers).toEqual([{ result: {} }, { result: {} }]);
  expect(await ended(body.drawingId)).toMatchObject({ status: 'ready', progress: 1, error: null });

  await retryDrawing(ann, body.drawingId);
  expect(await jobOf(body.drawingId)).toBeUndefined();
  expect(await picturesAsked()).toBe(2);
});

test('a lease works once, and only the service can obtain one', async () => {
  const { id, lease } = await unattendedJob();
  const answers = await Promise.all(
    [lease, lease, newId()].map((each) => call(guest, 'drawing-step', { lease: each })),
  );
  expect(answers.map(({ code }) => code).sort()).toEqual(['not_found', 'not_found', undefined]);
  expect(await ended(id)).toMatchObject({ status: 'ready' });
  expect(await picturesAsked()).toBe(1);

  for (const client of [guest, ann.client]) {
    await expect(dataOf(client.rpc('revive_jobs'))).rejects.toThrow(/permission denied/);
    await expect(dataOf(client.rpc('begin_job', { request: {} }))).rejects.toThrow(/permission denied/);
  }
});

test.each([
  ["the app's poll", () => call(guest, 'revive')],
  ["someone else's later job", async () => ended((await draw(await newMember())).id)],
])('%s revives a lapsed lease, and leaves a live one alone', async (name, nudge) => {
  const { id, lease } = await unattendedJob();
  await inDatabase((sql) => sql`update private.jobs set lease_until = now() + interval '1 hour' where id = ${id}`);
  await nudge();
  expect(await jobOf(id)).toMatchObject({ lease, failures: 0 });

  await lapseLeases();
  await nudge();
  expect(await ended(id)).toMatchObject({ status: 'ready', storage_keys: [expect.any(String)] });
  expect(await rpc('save_job', { lease, error: 'late', final: true })).toEqual({ state: 'lost' });
});

test('a step that waits on a slow server keeps its lease', async () => {
  await standIn.script('image', { hold: 'slow' });
  const { id } = await draw(ann);
  await untilAskedFor(1);
  const before = await jobOf(id);
  await eventually(async () => (await jobOf(id)).lease_until > before.lease_until);
  await standIn.release('slow');
  expect(await ended(id)).toMatchObject({ status: 'ready' });
  expect(await picturesAsked()).toBe(1);
});

test('a step gets three tries, counted afresh after each success', async () => {
  await standIn.script('image', DOWN, DOWN, {}, { ...DOWN, always: true });
  const { id } = await draw(ann, { count: 2 });
  expect(await ended(id)).toMatchObject({ status: 'failed', error: 'unavailable', progress: 0.5 });
  expect(await picturesAsked()).toBe(6);
});

test('a job whose function dies three times fails', async () => {
  const { id } = await unattendedJob();
  for (let death = 0; death < 3; death += 1) {
    expect(await rowOf(id)).toMatchObject({ status: 'generating' });
    await inDatabase((sql) => sql`update private.jobs set lease_until = now() - interval '1 second' where id = ${id}`);
    await dataOf(service.rpc('revive_jobs'));
  }
  expect(await rowOf(id)).toMatchObject({ status: 'failed', error: 'job_interrupted' });
});

test('the deadline stops a step that is still waiting, and Retry sets a new one', async () => {
  await standIn.script('image', { hold: 'never' });
  const { id } = await draw(ann);
  await untilAskedFor(1);
  await inDatabase((sql) => sql`update private.jobs set deadline = now() where id = ${id}`);
  expect(await ended(id)).toMatchObject({ status: 'failed', error: 'timed_out', storage_keys: [] });

  await retryDrawing(ann, id);
  expect(await ended(id)).toMatchObject({ status: 'ready', error: null });
});

test('Retry goes on from the cursor, unless it names another', async () => {
  const { id, lease } = await unattendedJob();
  await rpc('save_job', { lease, cursor: { page: 7 }, progress: 0.5 });
  await rpc('save_job', { lease, error: 'refused', final: true });
  expect(await rowOf(id)).toMatchObject({ status: 'failed', error: 'refused' });

  const [resumed] = await rpc('take_job', await unattendedJob({ id }));
  expect(resumed).toMatchObject({ id, member: ann.id, cursor: { page: 7 } });
  expect(await rowOf(id)).toMatchObject({ status: 'generating', error: null, progress: 0.5 });

  await rpc('save_job', { lease: resumed.lease, error: 'refused', final: true });
  const [restarted] = await rpc('take_job', await unattendedJob({ id, cursor: { page: 1 } }));
  expect(restarted.cursor).toEqual({ page: 1 });
  expect(await rowOf(id)).toMatchObject({ progress: 0 });
  await rpc('save_job', { lease: restarted.lease, done: true });
});

test('deleting the row mid-step ends the job, and removes what it had stored', async () => {
  await standIn.script('image', {}, { hold: 'second' });
  const { id } = await draw(ann, { count: 3 });
  await untilAskedFor(2);
  const objects = () => inDatabase((sql) => sql`select name from storage.objects where name like ${`%/${id}/%`}`);
  expect(await objects()).toHaveLength(1);

  await dataOf(ann.client.from('image_gens').delete().eq('id', id));
  expect(await jobOf(id)).toBeUndefined();
  await standIn.release('second');
  await eventually(async () => (await objects()).length === 0);
  expect(await picturesAsked()).toBe(2);
});

test('a deletion and a save at the same moment do not deadlock', async () => {
  const { id, lease } = await unattendedJob();
  let saving;
  await inDatabase((database) =>
    database.begin(async (sql) => {
      await sql`select from public.image_gens where id = ${id} for update`;
      saving = service.rpc('save_job', { request: { lease } }).then(({ data, error }) => error ?? data);
      await eventually(async () => (await sql`select pid from pg_locks where not granted`).length > 0);
      await sql`delete from public.image_gens where id = ${id}`;
    }),
  );
  expect(await saving).toEqual({ state: 'lost' });
});
