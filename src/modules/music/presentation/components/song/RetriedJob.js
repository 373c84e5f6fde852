import { JobStatus } from '@/shared/ui';

const RUNNING = ['generating', 'separating'];

/** An unfinished job with its `retrying` action. One that never began is offered Retry like one that failed. */
export function RetriedJob({ job, retrying, ...status }) {
  const shown =
    RUNNING.includes(job.status) || retrying.busy
      ? { progress: job.progress }
      : { status: 'failed', error: retrying.error ?? job.error ?? 'job_interrupted' };
  return <JobStatus {...status} job={shown} onRetry={retrying.run} />;
}
