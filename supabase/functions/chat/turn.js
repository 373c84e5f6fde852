import { backend, dataOf } from '../_shared/backend.js';
import { report } from '../_shared/http.js';
import { EMPTY_ANSWER, withEvent } from '../_shared/rules/chat.js';
import { codeOf, Failure } from '../_shared/rules/failure.js';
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

  async function save(ending) {
    const request = { ...answer, text: storable(answer.text), answerId, leaseSeconds: LEASE_SECONDS, ...ending };
    const { open } = await dataOf(backend.rpc('save_answer', { request }));
    if (!open) unwanted.abort(new Failure('interrupted'));
  }

  function emit(event, data) {
    answer = withEvent(answer, event, data);
    send(event, data);
  }

  const renewal = setInterval(() => save().catch(report), SAVE_EVERY_MS);
  try {
    await produce(emit, unwanted.signal).finally(() => clearInterval(renewal));
    await save({ final: true });
  } catch (error) {
    await save({ final: true, error: codeOf(error) });
    throw error;
  }
}
