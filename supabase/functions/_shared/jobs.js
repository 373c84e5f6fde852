// Long jobs. Each invocation of a job's runner does one bounded step, then invokes the next.
import * as z from 'zod';
import { backend, dataOf } from './backend.js';
import { inBackground, report, serve } from './http.js';
import { Failure } from './rules/failure.js';
import { removeUnusedObjects } from './storage.js';

const RENEW_EVERY_MS = 4000;
const BACK_OFF_MS = 700;
// These may pass by themselves, so their step gets three tries. Any other code fails the job at once.
const PASSING = ['unknown', 'unavailable', 'bad_reply', 'cut_off', 'empty_reply'];

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** If the runner cannot be reached, the lease lapses and the job is revived. */
async function invoke({ runner, lease }) {
  const { error } = await backend.functions.invoke(runner, { body: { lease } });
  // The hosted platform limits calls between functions, and says when it will take the next.
  const wait = error?.context?.retryAfterMs;
  if (wait) await pause(wait).then(() => invoke({ runner, lease }));
}

export async function reviveJobs() {
  await Promise.all((await dataOf(backend.rpc('revive_jobs'))).map(invoke));
}

/**
 * Starts a job on a member's row, and returns at once. Calling it again while the job runs does nothing.
 *   table, id, member   the row, such as `public.songs`; `not_found` is thrown unless it is the member's
 *   from, status        the statuses that the job may start from, and the row's status while it runs
 *   runner              the function that calls `serveJob`
 *   minutes             the deadline
 *   cursor              where to begin; leave it out to go on from where a failed attempt stopped
 */
export async function startJob(request, rpc = 'begin_job') {
  const { error, lease } = await dataOf(backend.rpc(rpc, { request }));
  if (error) throw new Failure(error);
  inBackground(Promise.all([lease && invoke({ runner: request.runner, lease }), reviveJobs()]).catch(report));
}

async function runStep(runner, { lease, ...job }, step) {
  const unwanted = new AbortController();

  async function save(outcome) {
    const saved = await dataOf(backend.rpc('save_job', { request: { ...outcome, lease } }));
    if (saved.state !== 'running') unwanted.abort(new Failure('job_interrupted'));
    return saved;
  }

  const renewal = setInterval(() => save().catch(report), RENEW_EVERY_MS);
  try {
    const { waitMs = 0, ...outcome } = await step({ ...job, signal: unwanted.signal }).then(
      (result) => ({ cursor: job.cursor, ...result, done: result.done || undefined }),
      (error) => {
        const code = report(error);
        return { error: code, final: !PASSING.includes(code) };
      },
    );
    const { state, failures } = await save(outcome);
    // The step may have stored something for a row that was deleted meanwhile.
    if (state === 'lost') await removeUnusedObjects(job.member);
    if (state !== 'running') return;
    await pause(waitMs + failures * BACK_OFF_MS);
    await invoke({ runner, lease });
  } finally {
    clearInterval(renewal);
  }
}

/**
 * Serves the function `runner`. The async `step({id, member, cursor, signal})` must be safe to repeat, and stay under
 * 1.5 s of CPU and 200 MB. It returns `{done: true}`, which makes the row `ready`, or
 * `{cursor?, progress?, stage?, waitMs?}` to go on. A thrown Failure's code becomes the row's `error`.
 * The lease in the request is the caller's proof: it is unguessable and works once.
 */
export function serveJob(runner, step) {
  serve({ schema: z.object({ lease: z.guid() }), anyone: true }, async ({ body }) => {
    const [job] = await dataOf(backend.rpc('take_job', { request: body }));
    if (!job) throw new Failure('not_found');
    inBackground(runStep(runner, job, step).catch(report));
  });
}
