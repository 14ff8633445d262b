import { DrizzleQueryError } from "drizzle-orm";
import pg from "pg";

const FOREIGN_KEY_VIOLATION = "23503";
const UNIQUE_VIOLATION = "23505";
const LOCK_NOT_AVAILABLE = "55P03";
const QUERY_CANCELED = "57014";

/** The row of a statement that always returns one. */
export function getSingleRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error("expected 1 row, received 0");
  return row;
}

function getSqlState(error: unknown): string | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof pg.DatabaseError ? cause.code : undefined;
}

export function isForeignKeyViolation(error: unknown): boolean {
  return getSqlState(error) === FOREIGN_KEY_VIOLATION;
}

export function isUniqueViolation(error: unknown): boolean {
  return getSqlState(error) === UNIQUE_VIOLATION;
}

/** True when PostgreSQL cancelled the statement at its lock timeout or its statement timeout. */
export function isDatabaseTimeout(error: unknown): boolean {
  const sqlState = getSqlState(error);
  return sqlState === LOCK_NOT_AVAILABLE || sqlState === QUERY_CANCELED;
}
