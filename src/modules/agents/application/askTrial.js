import { EMPTY_ANSWER, endingOf, TRIAL_HISTORY_MOST, withEvent } from '#rules/chat';

const historyOf = (turns) =>
  turns
    .filter(({ answer, askedAgain }) => answer.status === 'done' && !askedAgain)
    .flatMap(({ question, answer }) => [
      { role: 'user', text: question },
      { role: 'assistant', text: answer.text, urls: answer.sources.map(({ url }) => url) },
    ])
    .slice(-TRIAL_HISTORY_MOST);

/** An earlier answer to the same question stays on screen for comparison, but the model does not see it. */
const withoutAnswersTo = (question, turns) =>
  turns
    .filter((turn) => turn.question !== question || turn.answer.status === 'done')
    .map((turn) => (turn.question === question ? { ...turn, askedAgain: true } : turn));

/** Asks an unsaved `agent` a question. `show` gets the trial's turns, each `{agent, question, answer}`, as they grow. */
export async function askTrial({ agent, turns, question, again }, { stream, show }) {
  const earlier = again ? withoutAnswersTo(question, turns) : turns;
  let answer;
  function update(next) {
    answer = next;
    show([...earlier, { agent, question, answer }]);
  }

  update({ ...EMPTY_ANSWER, status: 'streaming' });
  const ending = await endingOf(
    stream({ agent, history: historyOf(earlier), text: question }, (event, data) =>
      update(withEvent(answer, event, data)),
    ),
  );
  update({ ...answer, ...ending });
}
