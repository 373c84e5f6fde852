import * as z from 'zod';
import { spendAllowance } from '../_shared/backend.js';
import { eventStream, serve } from '../_shared/http.js';
import { alternating, withinBudget } from '../_shared/prompting.js';
import { completeObject } from '../_shared/providers/model.js';
import { CATEGORIES, GUIDE_HISTORY_MOST, GUIDE_TEXT_MAX, REWORDABLE_FIELDS } from '../_shared/rules/agent.js';
import { messageText } from '../_shared/rules/chat.js';
import { boundedText } from '../_shared/rules/text.js';
import { historyChars } from '../_shared/settings.js';
import { guideInstructions, guideRequest } from './instructions.js';
import { changesFrom, previewOf, proposalSchema } from './proposal.js';

// A draft may be over its limits: shortening it is one of the guide's jobs.
const loose = boundedText({ max: GUIDE_TEXT_MAX });

const schema = z.object({
  draft: z.object({
    name: loose,
    tagline: loose,
    category: z.enum(CATEGORIES),
    abilities: z.array(loose).max(20),
    role: loose,
    opener: loose,
    starters: z.array(loose).max(20),
  }),
  history: z
    .array(z.object({ role: z.enum(['user', 'assistant']), text: loose }))
    .max(GUIDE_HISTORY_MOST)
    .default([]),
  text: messageText,
  rework: z.object({ kind: z.enum(['improve', 'shorten']), field: z.enum(REWORDABLE_FIELDS) }).optional(),
  exchange: z.object({ question: loose, answer: loose }).optional(),
});

serve({ schema, maxBytes: 1024 * 1024 }, async ({ member, body }) => {
  await spendAllowance(member);
  return eventStream(async (emit) => {
    const proposal = await completeObject({
      name: 'agent_guide',
      schema: proposalSchema(body),
      system: guideInstructions(body),
      messages: alternating([
        ...withinBudget(body.history, historyChars()),
        { role: 'user', text: guideRequest(body) },
      ]),
      onPartial: (partial) => emit('preview', previewOf(partial, body)),
    });
    // The reply is held until the changes pass, so "Done" is never shown for a change that did not happen.
    return { changes: changesFrom(proposal, body), reply: proposal.reply, suggestions: proposal.suggestions };
  });
});
