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

/** The names of the tables, and with `views` of the views too, in some schemas. */
export const relationsIn = (schemas, { views = false } = {}) =>
  inDatabase(async (sql) => {
    const found = await sql`
      select table_schema || '.' || table_name as name from information_schema.tables
      where table_schema in ${sql(schemas)} and (${views} or table_type = 'BASE TABLE') order by name`;
    return found.map(({ name }) => name);
  });

/** Every row that holds one of some ids, as JSON text, by table. Sign-ins and stored objects count too. */
export async function rowsNaming(ids) {
  const tables = await relationsIn(['public', 'private', 'storage', 'auth']);
  return inDatabase(async (sql) => {
    const found = {};
    for (const table of tables) {
      const rows = await sql`
        select line from ${sql(table)} t, cast(to_jsonb(t) as text) line where line ~ ${ids.join('|')} order by line`;
      if (rows.length > 0) found[table] = rows.map(({ line }) => line);
    }
    return found;
  });
}

/** The bucket of each of a member's stored objects. */
export const bucketsHolding = (member) =>
  inDatabase(async (sql) => {
    const found = await sql`select bucket_id from storage.objects where name like ${`${member.id}/%`} order by 1`;
    return found.map(({ bucket_id }) => bucket_id);
  });
