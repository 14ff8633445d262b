// Importing this module adds triggers that record every committed row change in the test file's database.
import { database } from "../../support/harness.ts";

// Counting a refused sign-in is the purpose of `attempt_counters`.
const { rows: tables } = await database.execute(
  "select tablename from pg_tables where schemaname = 'public' and tablename <> 'attempt_counters'"
);

await database.execute(`
  create table write_log (table_name text);
  create function log_write() returns trigger language plpgsql as $$
    begin insert into write_log values (tg_table_name); return null; end
  $$`);

for (const { tablename } of tables) {
  await database.execute(
    `create trigger log_write after insert or update or delete on ${tablename} for each row execute function log_write()`
  );
}

/** Runs `operation`, and returns its result with the names of the tables that it changed. */
export async function recordWrites(operation) {
  await database.execute("delete from write_log");
  const result = await operation();
  const { rows } = await database.execute("select distinct table_name from write_log");
  return { result, changedTables: rows.map((row) => row.table_name) };
}
