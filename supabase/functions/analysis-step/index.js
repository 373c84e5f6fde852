import { serveJob } from '../_shared/jobs.js';
import { analysisStep } from './step.js';

serveJob('analysis-step', analysisStep);
