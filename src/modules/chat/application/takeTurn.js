import { EMPTY_ANSWER, endingOf, withEvent } from '#rules/chat';

/**
 * Asks one question and follows its answer. `show(live)` gets `{request, number, answer}` as it grows, and
 * `undefined` once the stored turn says it all. `number` is missing until the server has the question, at which
 * point `onAccepted` is called.
 */
export async function takeTurn({ request, number, onAccepted }, { stream, sync, show }) {
  let live = { request, number, answer: { ...EMPTY_ANSWER, status: 'streaming' } };
  let answerId;
  const update = (change) => show((live = { ...live, ...change }));
  show(live);

  const ending = await endingOf(
    stream(request, (event, data) => {
      if (event !== 'start') return update({ answer: withEvent(live.answer, event, data) });
      answerId = data.answerId;
      onAccepted?.();
      update({ number: data.turn });
    }),
  );

  // After a dropped stream, the server may have finished the answer or still be writing it.
  const stored = answerId && (await sync(request.threadId, live.number).catch(() => undefined));
  if (stored && (stored.answer?.id === answerId || stored.question?.error)) show(undefined);
  else update({ answer: { ...live.answer, ...ending } });
}
