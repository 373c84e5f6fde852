import * as z from 'zod';
import { spendAllowance } from '../_shared/backend.js';
import { serve } from '../_shared/http.js';
import { startJob } from '../_shared/jobs.js';

const JOB = {
  table: 'public.file_assets',
  runner: 'analysis-step',
  from: ['uploading', 'failed'],
  status: 'processing',
  // A speech server without a graphics card may need as long as the recording lasts.
  minutes: 240,
};

serve({ schema: z.object({ fileId: z.guid() }) }, async ({ member, body }) => {
  await spendAllowance(member);
  await startJob({ ...JOB, id: body.fileId, member }, 'begin_analysis');
});
