import { backend, dataOf } from '../_shared/backend.js';
import { report } from '../_shared/http.js';
import { EMPTY_ANSWER, endingOf, withEvent } from '../_shared/rules/chat.js';
import { Failure } from '../_shared/rules/failure.js';
import { firstChars, oneLine, storable } from '../_shared/rules/text.js';
import { historyChars, perMinute } from '../_shared/settings.js';

const TITLE_CHARS = 60;
const SAVE_EVERY_MS = 1500;
const LEASE_SECONDS = 15;

/** Stores the question and returns what is needed to answer it, in one database call. */
export async function beginTurn(member, body) {
  const request = {
    ...body,
    member,
    title: firstChars(oneLine(body.text), TITLE_CHARS),
    perMinute: perMinute(),
    historyChars: historyChars(),
    leaseSeconds: LEASE_SECONDS,
  };
  const turn = await dataOf(backend.rpc('begin_turn', { request }));
  if (turn.error) throw new Failure(turn.error);
  return turn;
}

/**
 * Runs `produce(emit, signal)`, passing its events on and keeping the answer's row in step with them.
 * The signal fires once the row is no longer wanted.
 */
export async function recordAnswer(answerId, send, produce) {
  const unwanted = new AbortController();
  let answer = EMPTY_ANSWER;

  async function save(more) {
    const request = { ...answer, text: storable(answer.text), answerId, leaseSeconds: LEASE_SECONDS, ...more };
    const { ended } = await dataOf(backend.rpc('save_answer', { request }));
    if (ended) unwanted.abort(new Failure(ended));
  }

  function emit(event, data) {
    answer = withEvent(answer, event, data);
    send(event, data);
  }

  let renewing;
  const renewal = setInterval(() => (renewing = save().catch(report)), SAVE_EVERY_MS);
  const work = produce(emit, unwanted.signal).finally(() => clearInterval(renewal));
  const ending = await endingOf(work);
  // A renewal that arrived after the last save would find the answer ended, and take it for lost.
  await renewing;
  await save({ final: true, ...ending });
  unwanted.signal.throwIfAborted();
  await work;
}
