// A draft is all that the builder keeps on the device for one agent:
//   id           the agent's id, made before the first save
//   base         the saved fields that the edit started from; null for a new agent
//   fields       the form
//   picture      `{id, uri}` of an avatar that is not uploaded yet
//   talk         the conversation with the guide (see talk.js)
//   interview    the plain questions still to ask, while no model answers (see interview.js)
//   exchange     a trial's `{question, answer}`, for the next message to the guide
//   typing, trialTyping   unsent text
import { agentText, BLANK_TEXT, pickFields, sameValue, TEXT_FIELDS, tidyList } from '#rules/agent';
import { problemWith } from '#rules/text';

const FIELDS = [...TEXT_FIELDS, 'avatarId', 'visibility'];
const FORM_ORDER = ['name', 'role', 'abilities', 'opener', 'tagline', 'starters'];

export const BLANK_FIELDS = { ...BLANK_TEXT, avatarId: null, visibility: 'private' };

export const fieldsOf = (agent) => pickFields(agent, FIELDS);

export function newDraft(id, agent) {
  const base = agent ? fieldsOf(agent) : null;
  return { id, base, fields: base ?? BLANK_FIELDS, talk: [], typing: '', trialTyping: '' };
}

/** The fields in which `after` differs from `before`, each as `{field, before, after}`. */
export const changesBetween = (before, after) =>
  FIELDS.filter((field) => field in after && !sameValue(before[field], after[field])).map((field) => ({
    field,
    before: before[field],
    after: after[field],
  }));

export const isWorthKeeping = ({ base, fields, talk, typing, trialTyping, exchange }) =>
  Boolean(talk.length || typing || trialTyping || exchange || changesBetween(base ?? BLANK_FIELDS, fields).length);

/** The fields as they are saved: texts exactly as typed, lists without blank or repeated rows. */
export const tidied = (fields) => ({
  ...fields,
  abilities: tidyList(fields.abilities),
  starters: tidyList(fields.starters),
});

export const problemOf = (field, value) => problemWith(agentText.shape[field], value);

/** The topmost field of the form that is outside its limits, if any. */
export const firstInvalid = (fields, among = FORM_ORDER) =>
  among.find((field) => problemOf(field, tidied(fields)[field]));
