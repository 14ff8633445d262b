import { sql, type SQL, type SQLWrapper } from "drizzle-orm";

/** Sums `value` over the rows that match `condition`. Unlike SQL's `sum`, it is 0 without rows. */
export function sumIntegers(value: SQLWrapper, condition: SQL = sql`true`): SQL<number> {
  return sql`coalesce(sum(${value}) filter (where ${condition}), 0)`.mapWith(Number);
}

export function countWhere(condition: SQL): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}
