import * as z from 'zod';
import { converse } from '../_shared/answer/converse.js';
import { eventStream, serve } from '../_shared/http.js';
import { messageText, SEARCH_MODES } from '../_shared/rules/chat.js';
import { storeObject } from '../_shared/storage.js';
import { beginTurn, recordAnswer } from './turn.js';

const schema = z.object({
  threadId: z.guid(),
  messageId: z.guid(),
  text: messageText,
  agentId: z.guid().nullish(),
  shareToken: z
    .string()
    .regex(/^[\w-]{1,64}$/)
    .nullish(),
  searchMode: z.enum(SEARCH_MODES).default('off'),
});

serve({ schema }, async ({ member, body }) => {
  const { answerId, turn, agent, history, question } = await beginTurn(member, body);
  return eventStream(async (send) => {
    send('start', { answerId, turn });
    await recordAnswer(answerId, send, (emit, signal) =>
      converse({
        agent,
        messages: [...history, { role: 'user', text: question }],
        showPicture: async (image) => emit('picture', { id: (await storeObject('pictures', member, image)).id }),
        emit,
        signal,
      }),
    );
  });
});
