import { EMPTY_ANSWER, endingOf, withEvent } from '#rules/chat';

/**
 * Asks `request.question` and follows its answer. `show(live)` gets `{question, answer, hangUp}` as it grows, and
 * `undefined` once the stored turn says it all. The question has no `turn`, nor the answer an `id`, until the server
 * has accepted them, at which point `onAccepted` is called. `hangUp` is for after the server has been told to stop.
 */
export async function takeTurn({ request, onAccepted }, { stream, sync, show }) {
  const listening = new AbortController();
  const { signal } = listening;
  let live = {
    question: request.question,
    answer: { ...EMPTY_ANSWER, status: 'streaming' },
    hangUp: () => listening.abort(),
  };
  const update = (answer) => show((live = { ...live, answer: { ...live.answer, ...answer } }));

  function onEvent(event, data) {
    if (signal.aborted) return;
    if (event !== 'start') return update(withEvent(live.answer, event, data));
    live = { ...live, question: { ...live.question, turn: data.turn } };
    onAccepted?.();
    update({ id: data.answerId });
  }

  show(live);
  const ending = await endingOf(stream(request, onEvent, signal));

  // After a dropped stream, the server may have finished the answer or still be writing it.
  const { id } = live.answer;
  const stored = id && (await sync(request.threadId, live).catch(() => undefined));
  if (stored && (signal.aborted || stored.answer?.id === id || stored.question?.error)) show(undefined);
  else update(signal.aborted ? { status: 'failed', error: 'stopped' } : ending);
}
