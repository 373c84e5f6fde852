import { QUOTED_RULE, today } from '../prompting.js';
import { REFUSAL_RULE } from '../providers/opening.js';
import { isBuiltIn } from '../rules/agent.js';

const ASSISTANT =
  'You are Castlark, a helpful assistant for work, life, study and emotional questions. Be accurate, warm and direct.';

const HABITS = `Unless your role says otherwise:
- Answer in the language that the person writes in, in Markdown.
- Put code in a fenced block that names its language, and a formula between $ signs.
- For a trip, give a day-by-day plan. For each sight, say what it is, how long it takes and how to get there.
- Cite a numbered source as [1], and never invent one.`;

function persona({ name, role, abilities, opener }) {
  const skills = abilities.filter((ability) => !isBuiltIn(ability));
  return [
    `You are ${name}, an AI agent in the Castlark app. Your creator gave you this role:\n\n${role}`,
    skills.length > 0 && `Your skills:\n${skills.map((skill) => `- ${skill}`).join('\n')}`,
    opener.trim() && `You have already opened the conversation with this message, so do not repeat it:\n${opener}`,
  ];
}

/** The system message of every chat, real or trial. */
export function instructionsFor(agent) {
  return [...(agent ? persona(agent) : [ASSISTANT]), `Today is ${today()}.`, HABITS, QUOTED_RULE, REFUSAL_RULE]
    .filter(Boolean)
    .join('\n\n');
}
