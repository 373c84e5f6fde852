import { serveJob } from '../_shared/jobs.js';
import { stemsStep } from './step.js';

serveJob('stems-step', stemsStep);
