import postgres from 'postgres';
import { stack } from './stack.js';

/** Runs `work(sql)` on the test database itself, for what no API shows or allows. */
export async function inDatabase(work) {
  const sql = postgres(stack.dbUrl, { max: 1, onnotice() {} });
  try {
    return await work(sql);
  } finally {
    await sql.end();
  }
}

/** Lets every job's lease run out now, as it would some seconds after its function died. */
export const lapseLeases = () =>
  inDatabase((sql) => sql`update private.jobs set lease_until = now() - interval '1 second'`);
