import { confirmedStatuses } from "@rueda/shared/rules/bookingBalance";

/** Builds SQL about one version of the changed row. `row` is the trigger's `old` or `new`. */
export type RowSql = (row: string) => string;

// An audience is an array of names, or null. `audienceRepository.ts` relates those names to users.
// PL/pgSQL evaluates an expression without a subquery several times faster than a query.

export const everyone: RowSql = () => "array['everyone']";

/** Everyone who calls `GET /me/changes`. No socket is notified. */
export const availabilityReaders: RowSql = () => "array['availability']";

export const staff: RowSql = () => "array['staff']";

/** The holders of a confirmed booking for the row's event. */
export const participants: RowSql = (row) => `array['participants:' || ${row}.event_id]`;

/** The users who have `duty` at the row's event. */
export function selectCrew(duty: "cash" | "door" | "bus"): RowSql {
  return (row) => `array['${duty}:' || ${row}.event_id]`;
}

export function selectUser(userIdColumn: string): RowSql {
  return (row) => `array['user:' || ${row}.${userIdColumn}]`;
}

/** `userIdQuery` selects one column of user ids. */
export function selectUsers(userIdQuery: RowSql): RowSql {
  return (row) => `array(select 'user:' || user_id from (${userIdQuery(row)}) members (user_id))`;
}

/** The `audiences` of each row of `table` whose `relatedColumn` equals the changed row's `column`. */
export function selectRelated(
  { table, relatedColumn = "id", column }: { table: string; relatedColumn?: string; column: string },
  ...audiences: RowSql[]
): RowSql {
  return (row) => `array(
    select unnest(${joinAudiences(audiences, table)}) from ${table}
    where ${table}.${relatedColumn} = ${row}.${column})`;
}

export function selectWhen(condition: RowSql, audience: RowSql): RowSql {
  return (row) => `(case when ${condition(row)} then ${audience(row)} end)`;
}

export function joinAudiences(audiences: RowSql[], row: string): string {
  return audiences.map((audience) => audience(row)).join(" || ");
}

export const isConfirmed: RowSql = (row) => `(${row}.status = any('{${confirmedStatuses.join()}}')) is true`;
