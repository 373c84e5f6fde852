import * as z from 'zod';
import { serve } from '../_shared/http.js';
import { startJob } from '../_shared/jobs.js';

const JOB = { table: 'private.departures', runner: 'departure-step', from: ['asked'], status: 'removing' };

serve({ schema: z.object({ deleteAccount: z.literal(true) }) }, ({ member }) =>
  startJob({ ...JOB, id: member, member }, 'begin_departure'),
);
