import { pickFields, sameValue } from '#rules/agent';
import { BLANK_FIELDS, changesBetween, fieldsOf } from './draft';

// A new agent that is already there, untouched, is this draft's own earlier attempt, whose reply was lost.
const startingPoint = ({ base }, theirs) => base ?? (theirs.revision === 1 ? fieldsOf(theirs) : BLANK_FIELDS);

/**
 * Moves a draft onto the agent as it is saved now. Fields that the draft left alone follow the saved agent.
 * A field that both changed is listed in `conflicts`, and stays one until `settle` is told which to keep.
 */
export function rebase(draft, theirs) {
  const base = startingPoint(draft, theirs);
  const edited = changesBetween(base, draft.fields).map(({ field }) => field);
  const conflicts = edited.filter(
    (field) => ![base, draft.fields].some((ours) => sameValue(ours[field], theirs[field])),
  );
  return {
    base: { ...fieldsOf(theirs), ...pickFields(base, conflicts) },
    fields: { ...fieldsOf(theirs), ...pickFields(draft.fields, edited) },
    conflicts,
  };
}

/** Ends conflicts. `choices` says `mine` or `theirs` for each field. */
export function settle(draft, theirs, choices) {
  const { base, fields } = rebase(draft, theirs);
  const asked = Object.keys(choices);
  const yielded = asked.filter((field) => choices[field] === 'theirs');
  return { base: { ...base, ...pickFields(theirs, asked) }, fields: { ...fields, ...pickFields(theirs, yielded) } };
}
