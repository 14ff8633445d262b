import { confirmedStatuses } from "@rueda/shared/rules/bookingBalance";

/** Builds SQL about one version of the changed row. `row` is the trigger's `old` or `new`. */
export type RowSql = (row: string) => string;

// An audience is a query that selects names. `audienceRepository.ts` relates those names to users.

export const everyone: RowSql = () => "select 'everyone'";

/** Everyone who calls `GET /me/changes`. No socket is notified. */
export const availabilityReaders: RowSql = () => "select 'availability'";

export const staff: RowSql = () => "select 'staff'";

/** The holders of a confirmed booking for the row's event. */
export const participants: RowSql = (row) => `select 'participants:' || ${row}.event_id`;

/** The users who have `duty` at the row's event. */
export function selectCrew(duty: "cash" | "door" | "bus"): RowSql {
  return (row) => `select '${duty}:' || ${row}.event_id`;
}

export function selectUser(userIdColumn: string): RowSql {
  return (row) => `select 'user:' || ${row}.${userIdColumn}`;
}

/** The `audience` of each row of `table` whose `relatedColumn` equals the changed row's `column`. */
export function selectRelated(
  { table, relatedColumn = "id", column }: { table: string; relatedColumn?: string; column: string },
  audience: RowSql
): RowSql {
  return (row) => `
    select related.* from ${table}, lateral (${audience(table)}) related
    where ${table}.${relatedColumn} = ${row}.${column}`;
}

export function selectWhen(condition: RowSql, audience: RowSql): RowSql {
  return (row) => `select * from (${audience(row)}) audience where ${condition(row)}`;
}

export const isConfirmed: RowSql = (row) => `(${row}.status = any('{${confirmedStatuses.join()}}')) is true`;
