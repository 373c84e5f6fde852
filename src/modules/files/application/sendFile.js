import { PART_BYTES } from '#rules/files';

// One part travels while the next is read, and no more than these are ever in memory.
const LANES = 2;

/**
 * Uploads the parts of a file that the backend lacks, then starts its analysis.
 * `backend` has `report()`, which records the progress and gives the missing parts, `putPart` and `analyse`.
 */
export async function sendFile(content, backend) {
  const waiting = await backend.report();

  async function lane() {
    try {
      while (waiting.length > 0) {
        const part = waiting.shift();
        await backend.putPart(part, await content.read(part * PART_BYTES, (part + 1) * PART_BYTES));
        await backend.report();
      }
    } finally {
      // A lane that fails stops the others.
      waiting.length = 0;
    }
  }

  const lanes = Array.from({ length: LANES }, lane);
  // A part that is still on its way is waited for, or a quick Retry would send it twice.
  await Promise.allSettled(lanes);
  await Promise.all(lanes);
  await backend.analyse();
}
