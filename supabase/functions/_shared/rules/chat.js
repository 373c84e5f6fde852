import { codeOf } from './failure.js';
import { boundedText } from './text.js';

export const SEARCH_MODES = ['off', 'standard', 'enhanced', 'research'];
export const MESSAGE_LIMITS = { min: 1, max: 20000 };
export const TITLE_LIMITS = { min: 1, max: 80 };
export const TRIAL_HISTORY_MOST = 40;

export const messageText = boundedText(MESSAGE_LIMITS);
export const threadTitle = boundedText(TITLE_LIMITS);

export const EMPTY_ANSWER = { text: '', sources: [], blocks: [], imageIds: [] };

const EFFECTS = {
  delta: (answer, { text }) => ({ text: answer.text + text, activity: undefined }),
  activity: (answer, activity) => ({ activity }),
  sources: (answer, { sources }) => ({ sources }),
  block: (answer, block) => ({ blocks: [...answer.blocks, block] }),
  picture: (answer, { id }) => ({ imageIds: [...answer.imageIds, id] }),
};

/** An answer after one more event of its stream. The function stores, and the app shows, what this builds. */
export const withEvent = (answer, event, data) => ({ ...answer, ...EFFECTS[event]?.(answer, data) });

/** What the end of its stream adds to an answer. A refusal takes back whatever had been shown. */
export const endingOf = (stream) =>
  stream.then(
    () => ({ status: 'done' }),
    (error) => ({ status: 'failed', error: codeOf(error), ...(codeOf(error) === 'refused' && EMPTY_ANSWER) }),
  );
