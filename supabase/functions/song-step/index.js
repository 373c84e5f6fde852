import { serveJob } from '../_shared/jobs.js';
import { songStep } from './step.js';

serveJob('song-step', songStep);
