import { DrizzleQueryError } from "drizzle-orm";
import pg from "pg";

const FOREIGN_KEY_VIOLATION = "23503";

/** The row of a statement that always returns one. */
export function getSingleRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error("expected 1 row, received 0");
  return row;
}

export function isForeignKeyViolation(error: unknown): boolean {
  return (
    error instanceof DrizzleQueryError &&
    error.cause instanceof pg.DatabaseError &&
    error.cause.code === FOREIGN_KEY_VIOLATION
  );
}
