import * as z from 'zod';
import { spendAllowance } from '../_shared/backend.js';
import { serve } from '../_shared/http.js';
import { STEMS } from '../_shared/rules/song.js';
import { order } from './order.js';
import { download, restore, verify } from './receipts.js';
import { STORE_NAMES } from './stores.js';

const ACTIONS = { order, verify, restore, download };

const store = z.enum(STORE_NAMES);
// It becomes part of a path at the store, so it can hold nothing that would change the path.
const transactionId = z.string().regex(/^\w[\w.-]{0,999}$/);

const schema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('order'), store, songId: z.guid() }),
  z.object({ action: z.literal('verify'), store, transactionId }),
  z.object({ action: z.literal('restore'), purchaseId: z.guid().optional() }),
  z.object({ action: z.literal('download'), purchaseId: z.guid(), stem: z.enum(STEMS) }),
]);

serve({ schema }, async ({ member, body }) => {
  await spendAllowance(member);
  return ACTIONS[body.action](member, body);
});
