import * as z from 'zod';
import {
  agentText,
  BLANK_TEXT,
  CATEGORIES,
  pickFields,
  sameValue,
  TEXT_FIELDS,
  tidyList,
} from '../_shared/rules/agent.js';
import { Failure } from '../_shared/rules/failure.js';

const MOST_SUGGESTIONS = 4;
const PREVIEW_FIELDS = ['name', 'tagline', 'category', 'abilities'];

// Limits are checked later, and only on the fields that really change.
const anyValues = z.object({
  name: z.string(),
  tagline: z.string(),
  category: z.enum(CATEGORIES),
  abilities: z.array(z.string()),
  role: z.string(),
  opener: z.string(),
  starters: z.array(z.string()),
});

const roleEdits = z.array(
  z.object({ action: z.enum(['append', 'replace', 'rewrite']), find: z.string().optional(), text: z.string() }),
);

export const isFirstDraft = (draft) => draft.role.trim() === '';

function patchSchema({ draft, rework }) {
  if (rework) return anyValues.pick({ [rework.field]: true });
  if (isFirstDraft(draft)) return anyValues;
  // With no `role` to fill in, a model cannot overwrite one by echoing it back shortened.
  return anyValues.omit({ role: true }).extend({ roleEdits }).partial();
}

/** What the model is asked for. The patch comes before the reply, so that the preview fills in first. */
export const proposalSchema = (request) =>
  z.object({
    concerns: z.array(z.enum(TEXT_FIELDS)),
    patch: patchSchema(request),
    reply: z.string().trim().min(1),
    suggestions: z.array(z.string()).transform((all) => tidyList(all).slice(0, MOST_SUGGESTIONS)),
  });

/** The fields that a proposal may write: those that the request concerns, and in a first draft the blank ones. */
function openFields(concerns, { draft, rework }) {
  if (rework) return [rework.field];
  const isBlank = (field) => field === 'role' || sameValue(draft[field], BLANK_TEXT[field]);
  return TEXT_FIELDS.filter((field) => concerns.includes(field) || (isFirstDraft(draft) && isBlank(field)));
}

function editRole(role, { action, find, text }) {
  if (action === 'rewrite') return text;
  if (action === 'append') return `${role}${role.includes('\n') ? '\n' : ' '}${text.trim()}`;
  const parts = find ? role.split(find) : [];
  if (parts.length < 2) throw new Failure('bad_reply', 'the passage to replace is not in the role');
  return parts.join(text);
}

/** The fields that a proposal really changes, each within its limits. Anything less throws `bad_reply`. */
export function changesFrom({ concerns, patch }, request) {
  const { draft, rework } = request;
  const drafting = !rework && isFirstDraft(draft);
  const values = { ...patch };
  if (patch.roleEdits?.length > 0) values.role = patch.roleEdits.reduce(editRole, draft.role);
  for (const list of ['abilities', 'starters']) values[list] &&= tidyList(values[list]);

  // A first message that describes no agent, such as a greeting, fills in only what it names.
  const fields = drafting && !values.role.trim() ? concerns : openFields(concerns, request);
  const given = fields.filter((field) => values[field] !== undefined);
  if (given.length === 0 && fields.length > 0) throw new Failure('bad_reply', 'the patch has none of its fields');

  const changed = given.filter((field) => !sameValue(values[field], draft[field]));
  const mustFit = rework || drafting ? given : changed;
  const broken = mustFit.find((field) => !agentText.shape[field].safeParse(values[field]).success);
  if (broken) throw new Failure('bad_reply', `the proposed ${broken} is outside its limits`);
  return pickFields(values, changed);
}

/** What the preview card may show of a proposal that is still arriving. */
export function previewOf({ concerns = [], patch = {} }, request) {
  const ready = (field) => PREVIEW_FIELDS.includes(field) && agentText.shape[field].safeParse(patch[field]).success;
  return pickFields(patch, openFields(concerns, request).filter(ready));
}
