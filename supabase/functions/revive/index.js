import { serve } from '../_shared/http.js';
import { reviveJobs } from '../_shared/jobs.js';

serve({ anyone: true }, reviveJobs);
