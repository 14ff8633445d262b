import { resourceTags, type ResourceTag } from "@rueda/shared/schemas/changes";
import { eq, sql } from "drizzle-orm";

import { prepareQuery, type Executor } from "../../../database/connection.ts";
import { getSingleRow } from "../../../database/rows.ts";
import { users } from "../../accounts/index.ts";

/** Each query finds a row that the user in `users` can read. */
const rowQueriesByTag: Partial<Record<ResourceTag, string>> = {
  Booking: "select from bookings where user_id = users.id",
  Crew: "select from event_duties where user_id = users.id",
  Notification: "select from notifications where user_id = users.id",
  RoomAssignment: `
    select where users.role = 'staff' union all
    select from bookings join room_assignments on booking_id = bookings.id where user_id = users.id`,
  Transfer: "select from booking_transfers where from_user_id = users.id or to_user_id = users.id",
  Waitlist: "select from waitlist_entries where user_id = users.id"
};

export const personalTags = resourceTags.filter((tag) => tag in rowQueriesByTag);

const selectEmptyTags = prepareQuery("select_empty_tags", (executor) => {
  const cases = Object.entries(rowQueriesByTag).map(
    ([tag, query]) => `case when not exists (${query}) then '${tag}' end`
  );
  return executor
    .select({ tags: sql<ResourceTag[]>`array_remove(array[${sql.raw(cases.join())}], null)` })
    .from(users)
    .where(eq(users.id, sql.placeholder("userId")));
});

/** The personal resources of which the user has no record, so that a client need not request them. */
export async function listEmptyTags(executor: Executor, userId: string): Promise<ResourceTag[]> {
  return getSingleRow(await selectEmptyTags(executor).execute({ userId })).tags;
}
