/** A time in a recording, as 4:05 or 1:04:05. */
export const clockTime = (ms) =>
  new Date(ms)
    .toISOString()
    .slice(11, 19)
    .replace(/^(00:)?0?/, '');
