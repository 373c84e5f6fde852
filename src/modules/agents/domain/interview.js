// The guide without a model: one plain question for each field. `draft.interview` lists those still to ask.
import { tidyList } from '#rules/agent';
import { oneLine } from '#rules/text';
import { abilityNamed, categoryNamed } from './choices';
import { changesBetween, problemOf } from './draft';

export const INTERVIEW_STEPS = ['role', 'name', 'abilities', 'category', 'opener'];

// A comma between digits belongs to a number.
const BETWEEN_SKILLS = /,(?!\d)|[;\n，、；]/;

const READERS = {
  role: (text) => text,
  name: (text) => oneLine(text),
  abilities: (text, fields, t) =>
    tidyList([...fields.abilities, ...text.split(BETWEEN_SKILLS).map((skill) => abilityNamed(skill, t))]),
  category: (text, fields, t) => categoryNamed(text, t),
  opener: (text) => text.trim(),
};

/** The `value` that an answer gives the field being asked for, and its `problem` if it has one. */
export function readAnswer({ interview: [step], fields }, text, t) {
  const value = READERS[step](text, fields, t);
  return { value, problem: value === undefined ? 'category' : problemOf(step, value) };
}

const asking = (talk, steps, more) => ({
  interview: steps,
  talk: [...talk, { role: 'assistant', line: steps[0] ?? 'done', ...more }],
});

function filling({ interview: [step, ...rest], fields, talk }, value) {
  const values = { [step]: value };
  return { fields: { ...fields, ...values }, ...asking(talk, rest, { changes: changesBetween(fields, values) }) };
}

/** Puts a checked answer into its field and asks the next question. */
export const withAnswer = (draft, text, value) =>
  filling({ ...draft, talk: [...draft.talk, { role: 'user', text }] }, value);

/** Asks for one field again. */
export const revisiting = ({ talk }, step) => asking(talk, [step]);

/** Takes over after the model failed to answer the last message. A first description becomes the role. */
export function beginInterview({ fields, talk, typing }) {
  const { text } = talk.at(-1);
  const noted = [...talk, { role: 'assistant', line: 'noModel' }];
  if (fields.role.trim() !== '') {
    return problemOf('name', fields.name)
      ? asking(noted, INTERVIEW_STEPS.slice(1))
      : asking(noted, [], { line: 'pick', unanswered: talk.at(-1) });
  }
  const interview = INTERVIEW_STEPS.filter((step) => step !== 'name' || problemOf(step, fields.name));
  const problem = problemOf('role', text);
  if (!problem) return filling({ interview, fields, talk: noted }, text);
  return { ...asking(noted, interview), typing: problem === 'too_long' ? text + typing : typing };
}
