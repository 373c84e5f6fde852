import * as z from 'zod';
import { converse } from '../_shared/answer/converse.js';
import { spendAllowance } from '../_shared/backend.js';
import { eventStream, serve } from '../_shared/http.js';
import { withinBudget } from '../_shared/prompting.js';
import { agentTextOf, TRIAL_FIELDS } from '../_shared/rules/agent.js';
import { messageText, TRIAL_HISTORY_MOST } from '../_shared/rules/chat.js';
import { historyChars } from '../_shared/settings.js';

const schema = z.object({
  agent: agentTextOf(TRIAL_FIELDS),
  history: z
    .array(z.object({ role: z.enum(['user', 'assistant']), text: z.string(), urls: z.array(z.string()).optional() }))
    .max(TRIAL_HISTORY_MOST)
    .default([]),
  text: messageText,
});

serve({ schema, maxBytes: 1024 * 1024 }, async ({ member, body }) => {
  await spendAllowance(member);
  return eventStream((emit) =>
    converse({
      agent: body.agent,
      messages: [...withinBudget(body.history, historyChars()), { role: 'user', text: body.text }],
      // A trial stores nothing, so its pictures travel in the stream.
      showPicture: ({ type, base64 }) => emit('block', { type: 'picture', uri: `data:${type};base64,${base64}` }),
      emit,
    }),
  );
});
