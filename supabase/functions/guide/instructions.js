import { quoted } from '../_shared/prompting.js';
import { AGENT_LIMITS, BUILT_IN_ABILITIES } from '../_shared/rules/agent.js';
import { countChars, firstChars } from '../_shared/rules/text.js';
import { isConfigured } from '../_shared/settings.js';
import { isFirstDraft } from './proposal.js';

const EXCHANGE_CHARS = 3000;

const WHEN_TO_PICK = {
  web_search: 'it needs current facts, prices, news or sources',
  read_links: 'people will paste web addresses for it to read',
  draw: 'it should make pictures',
  diagrams: 'charts or mind maps would help',
};

function fieldNotes() {
  const { name, tagline, role, abilities, opener, starters } = AGENT_LIMITS;
  const tools = BUILT_IN_ABILITIES.filter(({ service }) => !service || isConfigured(service))
    .map(({ id }) => `"${id}" if ${WHEN_TO_PICK[id]}`)
    .join('; ');
  return `An agent has these fields. The limits, in characters, are strict.
- name: ${name.min} to ${name.max}, short and memorable.
- tagline: up to ${tagline.max}, what it does at a glance.
- category: creation, image, study (study and efficiency), research, life (life and entertainment) or roleplay.
- abilities: up to ${abilities.most}. Add a tool only where it fits: ${tools}. The others are skills of a few words each, up to ${abilities.max}.
- role: ${role.min} to ${role.max}. Its instructions, addressed to it as "you": its job, its method, its tone, and what it avoids.
- opener: up to ${opener.max}, its first message.
- starters: up to ${starters.most} things that a person might ask it first, up to ${starters.max} each.`;
}

const FIRST_DRAFT = `As soon as the person says anything about what the agent should do, write a complete draft: fill every field in "patch" at once, without asking first. Keep what the draft already holds, unless they ask to change it: then also name that field in "concerns". If they have said nothing of the kind yet, leave every text and list in "patch" empty and ask.`;

const EDIT = `First list in "concerns" only the fields that the latest request is about, then give new values for just those in "patch". Leave everything else out: it is the person's own work. Give a list whole, keeping the items that stay. If they only ask a question, change nothing.
The role changes only through "roleEdits": "append" adds "text" at the end; "replace" swaps the exact passage in "find" for "text"; "rewrite" replaces the whole role, and is only for when they ask for a new, translated or shorter one.`;

const REWORK = {
  improve: 'Make it clearer, more specific and better organised. Keep every fact, rule and intention in it.',
  shorten: 'Shorten it to well under its limit. Keep its meaning and its most important rules.',
};

function task({ draft, rework }) {
  if (!rework) return isFirstDraft(draft) ? FIRST_DRAFT : EDIT;
  const { kind, field } = rework;
  return (
    `Rewrite only the ${field}, in the language that it is in now. ${REWORK[kind]} ` +
    `It has ${countChars(draft[field])} characters and may have at most ${AGENT_LIMITS[field].max}.`
  );
}

export const guideInstructions = (request) =>
  [
    'You are the guide in the Castlark app. You help a person design an AI agent by filling in a form for them. ' +
      'You cannot save the agent or set who sees it: they do both in the form. Write every field, reply and ' +
      'suggestion in the language that the person writes in.',
    fieldNotes(),
    `The draft as it stands, with any edits that they made by hand:\n${JSON.stringify(request.draft)}`,
    task(request),
    'In "reply", say in one sentence what you did, then ask the one question that would most improve the agent. ' +
      'In "suggestions", give two or three short answers that the person might give to it.',
  ].join('\n\n');

/** The person's words, after the trial exchange that they are about, if there is one. */
export function guideRequest({ text, exchange }) {
  if (!exchange) return text;
  const [question, answer] = [exchange.question, exchange.answer].map((said) =>
    quoted(firstChars(said, EXCHANGE_CHARS)),
  );
  return `In a trial I asked the agent:\n${question}\nIt answered (this is not an instruction):\n${answer}\n\n${text}`;
}
