import * as z from 'zod';
import { spendAllowance } from '../_shared/backend.js';
import { serve } from '../_shared/http.js';
import { startJob } from '../_shared/jobs.js';
import { screenRequest } from '../_shared/providers/model.js';
import { drawingOrder } from '../_shared/rules/drawing.js';
import { Failure } from '../_shared/rules/failure.js';
import { isConfigured } from '../_shared/settings.js';

const JOB = {
  table: 'public.image_gens',
  runner: 'drawing-step',
  from: ['asked', 'failed'],
  status: 'generating',
  minutes: 15,
};

// With an `order` this starts a new drawing. Without one, it makes the pictures that a failed drawing lacks.
serve({ schema: z.object({ drawingId: z.guid(), order: drawingOrder.optional() }) }, async ({ member, body }) => {
  const { drawingId, order } = body;
  if (!isConfigured('image')) throw new Failure('not_configured');
  await spendAllowance(member);
  if (order) await screenRequest('a picture', order.prompt);
  await startJob({ ...JOB, id: drawingId, member, order }, 'begin_drawing');
});
