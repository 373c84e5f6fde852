import * as z from 'zod';
import { eventStream, serve } from '../_shared/http.js';
import { messageText, SEARCH_MODES } from '../_shared/rules/chat.js';
import { answerTurn } from './answer.js';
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
  photoId: z.guid().nullish(),
  fileId: z.guid().nullish(),
});

serve({ schema }, async ({ member, body }) => {
  const { answerId, turn, ...context } = await beginTurn(member, body);
  return eventStream(async (send) => {
    send('start', { answerId, turn });
    await recordAnswer(answerId, send, (emit, signal) =>
      answerTurn({ ...context, member, mode: body.searchMode, emit, signal }),
    );
  });
});
