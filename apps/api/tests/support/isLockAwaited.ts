/** True while a query on the test's own database waits for a lock. */
export async function isLockAwaited(database) {
  const { rowCount } = await database.execute(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'"
  );
  return rowCount > 0;
}
