// The conversation with the guide. Each entry has a `role`, and:
//   the person's   `text`; and for the model an `id`, with maybe a `rework`, an `exchange` and a `failure`
//   the guide's    `text` from the model, or the key of one of the app's own `line`s; the `changes` that it made
import { GUIDE_HISTORY_MOST, pickFields, sameValue } from '#rules/agent';
import { changesBetween } from './draft';

/** What the model is reminded of: its own replies and what it was asked, without the plain interview. */
export const historyOf = (talk) =>
  talk
    .filter(({ role, id, text }) => (role === 'user' ? id : text))
    .slice(-GUIDE_HISTORY_MOST)
    .map(({ role, text }) => ({ role, text }));

/** Takes the guide's reply into a draft. A field that was edited by hand since `asked` was sent is `kept`. */
export function withGuideReply({ fields, talk }, asked, { changes, reply, suggestions }) {
  const proposed = Object.keys(changes);
  const kept = proposed.filter((field) => !sameValue(fields[field], asked[field]));
  const accepted = pickFields(
    changes,
    proposed.filter((field) => !kept.includes(field)),
  );
  const { rework, exchange } = talk.at(-1);
  const entry = {
    role: 'assistant',
    text: reply,
    suggestions,
    changes: changesBetween(fields, accepted),
    kept,
    rework,
    question: exchange?.question,
  };
  return { fields: { ...fields, ...accepted }, talk: [...talk, entry], interview: undefined };
}

const standingAt = (side, changes, fields) => changes.filter((change) => sameValue(fields[change.field], change[side]));

/** What can be done about some changes: `undo`, `redo`, or nothing once their fields have been changed again. */
export function reversalOf(changes, fields) {
  if (standingAt('after', changes, fields).length > 0) return 'undo';
  return standingAt('before', changes, fields).length > 0 ? 'redo' : undefined;
}

/** The fields after that undo or redo. A field that was changed again since is left as it is. */
export function reversed(changes, fields) {
  const [from, to] = reversalOf(changes, fields) === 'undo' ? ['after', 'before'] : ['before', 'after'];
  return {
    ...fields,
    ...Object.fromEntries(standingAt(from, changes, fields).map((change) => [change.field, change[to]])),
  };
}
