import * as z from 'zod';
import { serve } from '../_shared/http.js';
import { messageText, SEARCH_MODES } from '../_shared/rules/chat.js';
import { streamTurn } from './answer.js';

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

serve({ schema }, ({ member, body }) => streamTurn(member, body));
